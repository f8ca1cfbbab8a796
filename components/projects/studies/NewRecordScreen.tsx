import { router } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { SubmitButton } from '@/components/forms/FormScope';
import { TextField } from '@/components/forms/TextField';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Screen } from '@/components/ui/Screen';
import { nameSchema } from '@/lib/inputs/names';
import type { SqlConnection } from '@/lib/storage/database';

interface NewRecordScreenProps {
  /** What is created, in lower case. */
  noun: string;
  /** Applies while the name field is empty. */
  defaultName: string;
  hasInput: boolean;
  saveWithName: (connection: SqlConnection, name: string) => Promise<void>;
  /** The route that replaces this screen once the record is saved. */
  recordPath: string;
}

/** The frame of the screens that create a study and a repair plan. `children` precede the name field. */
export function NewRecordScreen({
  noun,
  defaultName,
  hasInput,
  saveWithName,
  recordPath,
  children,
}: PropsWithChildren<NewRecordScreenProps>): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [nameText, setNameText] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const name = nameSchema.safeParse(nameText.trim() || defaultName);

  // Navigation waits for the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (isSaved) router.replace(recordPath);
  }, [isSaved, recordPath]);

  async function submitRecord(): Promise<void> {
    if (name.success) setIsSaved(await writeDatabase((connection) => saveWithName(connection, name.data)));
  }

  return (
    <Screen
      title={`New ${noun}`}
      footer={
        <SubmitButton
          label={`Create ${noun}`}
          shouldFill
          isDisabled={!name.success}
          onPress={() => void submitRecord()}
        />
      }
    >
      {children}
      <TextField
        label="Name"
        placeholder={defaultName}
        value={nameText}
        onChangeText={setNameText}
        errorMessage={name.error?.issues[0].message}
      />
      <DiscardGuard
        hasUnsavedInput={(hasInput || nameText !== '') && !isSaved}
        message={`This ${noun} has not been created yet.`}
      />
    </Screen>
  );
}
