import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldError } from '@/components/forms/InputBox';
import { NoteField } from '@/components/forms/NoteField';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { Column } from '@/components/ui/Layout';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError } from '@/lib/display/clockTime';
import { TAPHOLE_INPUTS } from '@/lib/features/operations/tapholes/tapholeInputs';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { saveRecord } from '@/lib/storage/records';
import {
  addTapholeLog,
  TAPHOLE_LOGS_TABLE,
  type TapholeLog,
} from '@/lib/storage/tables/operations/tapholeLogs';

const MEASUREMENT_KEYS = ['lengthM', 'drillTimeMin'] as const;
type MeasurementKey = (typeof MEASUREMENT_KEYS)[number];

/** A new check starts with empty measurements. */
export type TapholeDraft = Omit<TapholeLog, MeasurementKey> & InputValues<MeasurementKey>;

export function TapholeSheet({
  initialDraft,
  onClose,
}: {
  initialDraft: TapholeDraft;
  onClose: () => void;
}): ReactElement {
  const nowMs = useNow();
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    TAPHOLE_LOGS_TABLE,
    initialDraft.id,
    'Check',
    onClose,
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isNew = initialDraft.lengthM === null;
  const timeError = findFutureTimeError(draft.at, nowMs);
  const patchDraft = (patch: Partial<TapholeDraft>): void =>
    setDraft((current) => ({ ...current, ...patch }));

  function saveCheck(): void {
    const { lengthM, drillTimeMin } = draft;
    setIsSubmitted(true);
    if (lengthM === null || drillTimeMin === null) return;
    const log = { ...draft, lengthM, drillTimeMin, note: draft.note.trim() };
    saveEntry((connection) =>
      isNew ? addTapholeLog(connection, log) : saveRecord(connection, TAPHOLE_LOGS_TABLE, log),
    );
  }

  return (
    <EntrySheet
      title={`${isNew ? 'New' : 'Edit'} check, taphole ${draft.tapholeNo}`}
      hasUnsavedInput={draft !== initialDraft}
      writeError={writeError}
      isInvalid={timeError !== null}
      onClose={onClose}
      onSave={saveCheck}
      onDelete={isNew ? undefined : deleteEntry}
    >
      <FieldGrid>
        {MEASUREMENT_KEYS.map((key) => (
          <Column key={key} gap="xs">
            <NumberField
              definition={TAPHOLE_INPUTS[key]}
              value={draft[key]}
              defaultValue={null}
              onChange={(value) => patchDraft({ [key]: value })}
            />
            {isSubmitted && draft[key] === null && (
              <FieldError message={`Enter the ${TAPHOLE_INPUTS[key].label.toLowerCase()}.`} />
            )}
          </Column>
        ))}
      </FieldGrid>
      <DateTimeField
        label="Drilled at"
        modes={['date', 'time']}
        value={new Date(draft.at)}
        onChange={(date) => patchDraft({ at: date.toISOString(), supersededBy: undefined })}
        errorMessage={timeError}
      />
      <NoteField value={draft.note} onChange={(note) => patchDraft({ note })} />
      <AuthorLine table={TAPHOLE_LOGS_TABLE} id={draft.id} />
    </EntrySheet>
  );
}
