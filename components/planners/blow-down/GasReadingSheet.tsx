import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError, floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { GAS_READING_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { createId } from '@/lib/storage/createId';
import { GAS_READING_KEYS, type GasReading, type GasReadingKey } from '@/lib/storage/tables/planners/plans';

interface GasReadingSheetProps {
  onSave: (reading: Omit<GasReading, 'furnaceId' | 'planId'>) => void;
  onClose: () => void;
}

export function GasReadingSheet({ onSave, onClose }: GasReadingSheetProps): ReactElement {
  const nowMs = useNow();
  // One id per sheet, so that a double tap on Save stores one reading.
  const [id] = useState(() => createId());
  const [values, setValues] = useState<InputValues<GasReadingKey>>({
    hydrogenPct: null,
    oxygenPct: null,
    topTempC: null,
  });
  const [pickedTime, setPickedTime] = useState<Date | null>(null);
  const timeMs = floorToMinute(pickedTime ?? nowMs);
  const timeError = findFutureTimeError(timeMs, nowMs);
  const isEmpty = GAS_READING_KEYS.every((key) => values[key] === null);
  return (
    <EntrySheet
      title="Top gas reading"
      hasUnsavedInput={!isEmpty}
      isInvalid={isEmpty || timeError !== null}
      onClose={onClose}
      onSave={() => onSave({ ...values, id, at: toIsoString(timeMs), enteredAt: toIsoString(nowMs) })}
    >
      <FieldGrid>
        {GAS_READING_KEYS.map((key) => (
          <NumberField
            key={key}
            definition={GAS_READING_INPUTS[key]}
            value={values[key]}
            defaultValue={null}
            onChange={(value) => setValues((current) => ({ ...current, [key]: value }))}
          />
        ))}
      </FieldGrid>
      <DateTimeField
        label="Measured at"
        modes={['date', 'time']}
        value={new Date(timeMs)}
        errorMessage={timeError}
        onChange={setPickedTime}
      />
    </EntrySheet>
  );
}
