import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { FieldError } from '@/components/forms/InputBox';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { abridgeNames } from '@/lib/features/operations/cooling/roundStatus';
import type { DatabaseOperation } from '@/lib/storage/database';

interface RoundScreenProps {
  title: string;
  subtitle: string;
  hasUnsavedInput: boolean;
  /** Why the round cannot be saved. It is shown once Save has been pressed. */
  errorMessage: string | null;
  saveRound: DatabaseOperation<unknown>;
  /** The deletion of a stored round. `errorMessage` says why it cannot be deleted yet. */
  deletion?: { message: string; errorMessage?: string | null; deleteRound: DatabaseOperation<unknown> };
}

function RoundFooter({
  message,
  onSave,
  onDelete,
}: {
  message: string | null;
  onSave: () => void;
  onDelete?: () => void;
}): ReactElement {
  const invalidLabels = useInvalidFieldLabels();
  const [isBlocked, setIsBlocked] = useState(false);
  if (isBlocked && invalidLabels.length === 0) setIsBlocked(false);

  function requestSave(): void {
    // Leaving the field shows the query that it holds back while it is typed in.
    Keyboard.dismiss();
    if (invalidLabels.length > 0) setIsBlocked(true);
    else onSave();
  }

  return (
    <Column gap="sm" shouldFill>
      <FieldError message={isBlocked ? `Check ${abridgeNames(invalidLabels)}.` : message} />
      <Row gap="sm" align="stretch">
        {onDelete && <Button label="Delete" variant="danger" size="large" onPress={onDelete} />}
        <Button label="Save" size="large" shouldFill onPress={requestSave} />
      </Row>
    </Column>
  );
}

/** The frame of a round's form. It asks before it discards input or deletes the round, and goes back once that is stored. */
export function RoundScreen({
  title,
  subtitle,
  hasUnsavedInput,
  errorMessage,
  saveRound,
  deletion,
  children,
}: PropsWithChildren<RoundScreenProps>): ReactElement {
  const [isStored, setIsStored] = useState(false);
  const [request, setRequest] = useState<'save' | 'delete' | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { writeError, writeEntry } = useEntryWrite(() => setIsStored(true));
  useEffect(() => {
    if (isStored) navigateBack();
  }, [isStored]);

  function requestSave(): void {
    setRequest('save');
    if (!errorMessage) writeEntry(saveRound);
  }

  function requestDeletion(): void {
    setRequest('delete');
    setIsConfirming(!deletion?.errorMessage);
  }

  function confirmDeletion(operation: DatabaseOperation<unknown>): void {
    setIsConfirming(false);
    writeEntry(operation);
  }

  const requestError = request && (request === 'save' ? errorMessage : deletion?.errorMessage);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <RoundFooter
          message={requestError ?? writeError}
          onSave={requestSave}
          onDelete={deletion && requestDeletion}
        />
      }
    >
      {children}
      <DiscardGuard hasUnsavedInput={hasUnsavedInput && !isStored} message="These readings are not saved." />
      {isConfirming && deletion && (
        <ConfirmSheet
          title="Delete this round?"
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={() => confirmDeletion(deletion.deleteRound)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
