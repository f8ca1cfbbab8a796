import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { FormScope, SubmitButton } from './FormScope';
import { FieldError } from './InputBox';

interface EntrySheetProps {
  title: string;
  hasUnsavedInput: boolean;
  /** The sheet covers the app's failure banner, so it reports a failed write itself. */
  writeError?: string | null;
  /** Disables Save for an error that no number field holds. */
  isInvalid?: boolean;
  onClose: () => void;
  onSave?: () => void;
  onDelete?: () => void;
  onShow?: () => void;
}

/** An `EntrySheet` whose caller provides the `FormScope`, in order to read the form's state. */
export function EntrySheetFrame({
  title,
  hasUnsavedInput,
  writeError,
  isInvalid,
  onClose,
  onSave,
  onDelete,
  onShow,
  children,
}: PropsWithChildren<EntrySheetProps>): ReactElement {
  const [confirmation, setConfirmation] = useState<{
    message: string;
    confirmLabel: string;
    onConfirm: () => void;
  } | null>(null);

  function requestClose(): void {
    if (hasUnsavedInput)
      setConfirmation({ message: 'This entry is not saved.', confirmLabel: 'Discard', onConfirm: onClose });
    else onClose();
  }

  function requestDeletion(onConfirm: () => void): void {
    setConfirmation({
      message: 'This entry is removed from the log.',
      confirmLabel: 'Delete',
      onConfirm,
    });
  }

  const buttons = onSave && (
    <Row gap="sm" align="stretch">
      {onDelete && (
        <Button label="Delete" variant="danger" size="large" onPress={() => requestDeletion(onDelete)} />
      )}
      <SubmitButton label="Save" size="large" shouldFill isDisabled={isInvalid} onPress={onSave} />
    </Row>
  );
  const footer = (confirmation || buttons || writeError) && (
    <>
      <FieldError message={writeError} />
      {confirmation ? <Confirmation {...confirmation} onClose={() => setConfirmation(null)} /> : buttons}
    </>
  );

  return (
    <Sheet title={title} onClose={requestClose} onShow={onShow} footer={footer}>
      {children}
    </Sheet>
  );
}

/** A sheet with the form of one log entry. It asks before it discards input or deletes the entry. */
export function EntrySheet(props: PropsWithChildren<EntrySheetProps>): ReactElement {
  return (
    <FormScope>
      <EntrySheetFrame {...props} />
    </FormScope>
  );
}
