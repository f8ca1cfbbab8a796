import { useState, type ReactElement } from 'react';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { NoteField } from '@/components/forms/NoteField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { DANGER_SIGN_LABELS } from '@/lib/features/operations/hearth-wear/wearLabels';
import { createId } from '@/lib/storage/createId';
import { saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import {
  DANGER_SIGNS,
  WEAR_EVENTS_TABLE,
  type DangerSign,
  type WearEvent,
} from '@/lib/storage/tables/operations/wearRounds';

/** Records what is seen on the shell. Any sign is the stop level until it is cleared here. */
export function SignsSheet({
  furnace,
  initialSigns,
  onClose,
}: {
  furnace: Furnace;
  initialSigns: DangerSign[];
  onClose: () => void;
}): ReactElement {
  const [signs, setSigns] = useState(initialSigns);
  const [note, setNote] = useState('');
  const { writeError, writeEntry } = useEntryWrite(onClose);

  function saveSigns(): void {
    if (signs.length + initialSigns.length === 0) return onClose();
    const event: WearEvent = {
      id: createId(),
      furnaceId: furnace.id,
      kind: 'signs',
      at: new Date().toISOString(),
      signs,
      note: note.trim(),
    };
    writeEntry((connection) => saveRecord(connection, WEAR_EVENTS_TABLE, event));
  }

  return (
    <EntrySheet
      title="Danger signs"
      hasUnsavedInput={signs !== initialSigns || note !== ''}
      writeError={writeError}
      onClose={onClose}
      onSave={saveSigns}
    >
      <Notice
        tone="red"
        text="Get everyone clear first. Any of these is the stop level, whatever the thermocouples say."
      />
      <ListCard>
        {DANGER_SIGNS.map((sign) => (
          <CheckboxRow
            key={sign}
            title={DANGER_SIGN_LABELS[sign]}
            isChecked={signs.includes(sign)}
            onChange={(isChecked) =>
              setSigns(DANGER_SIGNS.filter((other) => (other === sign ? isChecked : signs.includes(other))))
            }
          />
        ))}
      </ListCard>
      <NoteField label="Where" value={note} onChange={setNote} />
    </EntrySheet>
  );
}
