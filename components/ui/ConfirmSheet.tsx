import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface ConfirmationProps {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function Confirmation({ message, confirmLabel, onConfirm, onClose }: ConfirmationProps): ReactElement {
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      <Column gap="sm">
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </Column>
    </>
  );
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  ...confirmation
}: ConfirmationProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
