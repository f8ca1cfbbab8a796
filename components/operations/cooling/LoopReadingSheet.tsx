import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NoteField } from '@/components/forms/NoteField';
import { NumberField } from '@/components/forms/NumberField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { ListCard } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError } from '@/lib/display/clockTime';
import { findMeterError } from '@/lib/features/operations/cooling/evaluateLoop';
import { LOOP_READING_INPUTS } from '@/lib/features/operations/cooling/waterSupplyInputs';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
import { LOOP_READINGS_TABLE, type StoredLoopReading } from '@/lib/storage/tables/operations/coolingRounds';
import { RequiredField } from './RequiredField';

export type LoopReadingDraft = Omit<StoredLoopReading, 'values'> & {
  values: InputValues<keyof StoredLoopReading['values']>;
};

interface LoopReadingSheetProps {
  /** The loop's recent readings, oldest first. */
  readings: readonly StoredLoopReading[];
  initialDraft: LoopReadingDraft;
  onClose: () => void;
}

function completeDraft(draft: LoopReadingDraft): StoredLoopReading | null {
  const { levelMm, makeUpTotalM3, supplyC, returnC, drainedM3 } = draft.values;
  if (levelMm === null || makeUpTotalM3 === null || supplyC === null || returnC === null) return null;
  return {
    ...draft,
    note: draft.note.trim(),
    values: { levelMm, makeUpTotalM3, supplyC, returnC, drainedM3 },
  };
}

export function LoopReadingSheet({ readings, initialDraft, onClose }: LoopReadingSheetProps): ReactElement {
  const nowMs = useNow();
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const patchDraft = (patch: Partial<LoopReadingDraft>): void =>
    setDraft((current) => ({ ...current, ...patch }));
  const setValue = (key: keyof LoopReadingDraft['values'], value: number | null): void =>
    setDraft((current) => ({ ...current, values: { ...current.values, [key]: value } }));
  const isNew = initialDraft.values.levelMm === null;
  const timeError = findFutureTimeError(draft.at, nowMs);
  const reading = completeDraft(draft);
  const meterError = reading && findMeterError(reading, readings);

  function saveReading(): void {
    setIsSubmitted(true);
    if (reading && !meterError)
      writeEntry((connection) => saveRecord(connection, LOOP_READINGS_TABLE, reading));
  }

  return (
    <EntrySheet
      title={isNew ? 'New reading' : 'Edit reading'}
      hasUnsavedInput={draft !== initialDraft}
      writeError={isSubmitted && meterError ? meterError : writeError}
      isInvalid={timeError !== null}
      onClose={onClose}
      onSave={saveReading}
      onDelete={
        isNew
          ? undefined
          : () => writeEntry((connection) => deleteRecord(connection, LOOP_READINGS_TABLE, draft.id))
      }
    >
      <FieldGrid>
        {(['levelMm', 'makeUpTotalM3', 'supplyC', 'returnC'] as const).map((key) => (
          <RequiredField
            key={key}
            definition={LOOP_READING_INPUTS[key]}
            value={draft.values[key]}
            isSubmitted={isSubmitted}
            onChange={(value) => setValue(key, value)}
          />
        ))}
        <NumberField
          definition={LOOP_READING_INPUTS.drainedM3}
          value={draft.values.drainedM3}
          defaultValue={0}
          onChange={(value) => setValue('drainedM3', value)}
        />
      </FieldGrid>
      <ListCard>
        <CheckboxRow
          title="H₂ is rising, or a tuyere is wet"
          isChecked={draft.hasLeakSigns}
          onChange={(hasLeakSigns) => patchDraft({ hasLeakSigns })}
        />
        <CheckboxRow
          title="The blast is off"
          isChecked={draft.isBlastOff}
          onChange={(isBlastOff) => patchDraft({ isBlastOff })}
        />
        <CheckboxRow
          title="Start the balance again"
          subtitle="After a repair, a refill or a new meter"
          isChecked={draft.isRestart}
          onChange={(isRestart) => patchDraft({ isRestart })}
        />
      </ListCard>
      <DateTimeField
        label="Read at"
        modes={['date', 'time']}
        value={new Date(draft.at)}
        onChange={(date) => patchDraft({ at: date.toISOString() })}
        errorMessage={timeError}
      />
      <NoteField value={draft.note} onChange={(note) => patchDraft({ note })} />
      <AuthorLine table={LOOP_READINGS_TABLE} id={draft.id} />
    </EntrySheet>
  );
}
