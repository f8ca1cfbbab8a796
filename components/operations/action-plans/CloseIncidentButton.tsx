import { useState, type ReactElement } from 'react';
import { NoteField } from '@/components/forms/NoteField';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import {
  closeIncident,
  describeProgress,
  listIncidentSteps,
} from '@/lib/features/operations/action-plans/incidents';
import type { Incident } from '@/lib/storage/tables/operations/incidents';

interface CloseIncidentButtonProps {
  incident: Incident;
  onClosed?: () => void;
}

export function CloseIncidentButton({ incident, onClosed }: CloseIncidentButtonProps): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [note, setNote] = useState('');

  async function confirmClosing(): Promise<void> {
    setIsConfirming(false);
    if (!(await writeDatabase((connection) => closeIncident(connection, incident, note)))) return;
    showToast({ text: 'Saved in the incident history' });
    onClosed?.();
  }

  return (
    <>
      <Button
        label="Close incident"
        variant="secondary"
        size="large"
        shouldFill
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title="Close this incident?"
          onClose={() => setIsConfirming(false)}
          footer={<Button label="Close incident" size="large" onPress={() => void confirmClosing()} />}
        >
          <AppText color="textSecondary">
            {`${describeProgress(listIncidentSteps(incident))}. The steps and their times are kept in the history, and the boxes are cleared for next time.`}
          </AppText>
          <NoteField placeholder="Cause, damage, follow-up" value={note} onChange={setNote} isMultiline />
        </Sheet>
      )}
    </>
  );
}
