import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { SubmitButton } from '@/components/forms/FormScope';
import { TextField } from '@/components/forms/TextField';
import { ConflictNotice, FurnaceFields } from '@/components/furnace/setup/FurnaceFields';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/ToastProvider';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { nameSchema } from '@/lib/inputs/names';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

export function NewFurnaceScreen(): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();
  const [emptyFurnace] = useState(() => createFurnace());
  const [furnace, setFurnace] = useState(emptyFurnace);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const parsedName = nameSchema.safeParse(furnace.name);
  const conflict = findProfileConflict(resolveFurnaceProfile(furnace));

  // Navigation waits for the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (isSaved) router.dismissTo('/furnace');
  }, [isSaved]);

  function patchFurnace(patch: Partial<Furnace>): void {
    setFurnace((current) => ({ ...current, ...patch }));
  }

  async function submitFurnace(): Promise<void> {
    setIsSubmitted(true);
    if (!parsedName.success) {
      showToast({ text: 'Check the furnace name.' });
      return;
    }
    const furnaceBurden = createStartingBurden({ ...furnace, name: parsedName.data });
    setIsSaved(await writeDatabase((connection) => addFurnace(connection, furnaceBurden)));
  }

  return (
    <Screen
      title="New furnace"
      footer={
        conflict ? (
          <ConflictNotice conflict={conflict} />
        ) : (
          <SubmitButton label="Create furnace" shouldFill onPress={() => void submitFurnace()} />
        )
      }
    >
      <TextField
        label="Furnace name"
        placeholder="For example, BF 2"
        value={furnace.name}
        onChangeText={(name) => patchFurnace({ name })}
        errorMessage={isSubmitted ? parsedName.error?.issues[0].message : null}
      />
      <FurnaceFields furnace={furnace} onPatch={patchFurnace} />
      <DiscardGuard
        hasUnsavedInput={furnace !== emptyFurnace && !isSaved}
        message="This furnace has not been created yet."
      />
    </Screen>
  );
}
