import { useState, type ReactElement } from 'react';
import { DateTimeField, TimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { TapholeSelector } from '@/components/operations/shifts/TapholeSelector';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { SegmentedControl } from '@/components/ui/Choices';
import { useNow } from '@/components/ui/useNow';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import { findCastError, saveCast, type CastError } from '@/lib/features/operations/casts/casts';
import { estimateDraftWeights } from '@/lib/features/operations/casts/castWeights';
import type { HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import type { HearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { deleteRecord } from '@/lib/storage/records';
import { CASTS_TABLE, type Cast } from '@/lib/storage/tables/operations/casts';

const ENDING_CHOICES = [
  { value: false, label: 'Not dry' },
  { value: true, label: 'Dry' },
];
const LATER_TIME_FIELDS = [
  { field: 'slagStartedAt', label: 'Slag started' },
  { field: 'closedAt', label: 'Closed' },
] as const;

interface CastSheetProps {
  initialCast: Cast;
  isNew: boolean;
  log: HearthLog;
  settings: HearthSettings;
  onClose: () => void;
}

export function CastSheet({ initialCast, isNew, log, settings, onClose }: CastSheetProps): ReactElement {
  const nowMs = useNow();
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const [cast, setCast] = useState(initialCast);
  const { tapholeNo, openedAt, slagStartedAt, closedAt } = cast;
  const { data: error } = useDatabaseQuery(
    ['castError', cast.id, tapholeNo, openedAt, slagStartedAt, closedAt, nowMs],
    (connection) => findCastError(connection, cast, nowMs),
  );
  const getErrorMessage = (field: CastError['field']): string | null =>
    error?.field === field ? error.message : null;
  const patchCast = (patch: Partial<Cast>): void => setCast((current) => ({ ...current, ...patch }));
  const fields = bindInputs(CAST_INPUTS, cast, estimateDraftWeights(cast, log, settings, nowMs), patchCast);

  return (
    <EntrySheet
      title={isNew ? 'Add a cast' : 'Edit cast'}
      hasUnsavedInput={cast !== initialCast}
      writeError={writeError}
      isInvalid={Boolean(error)}
      onClose={onClose}
      onSave={() => writeEntry((connection) => saveCast(connection, cast))}
      onDelete={
        isNew ? undefined : () => writeEntry((connection) => deleteRecord(connection, CASTS_TABLE, cast.id))
      }
    >
      <TapholeSelector
        tapholeCount={Math.max(settings.tapholeCount, initialCast.tapholeNo)}
        value={tapholeNo}
        onChange={(value) => patchCast({ tapholeNo: value })}
      />
      <DateTimeField
        label="Opened"
        modes={['date', 'time']}
        value={new Date(openedAt)}
        onChange={(date) => patchCast({ openedAt: toIsoString(floorToMinute(date)) })}
        errorMessage={getErrorMessage('openedAt')}
      />
      {LATER_TIME_FIELDS.map(({ field, label }) => (
        <TimeField
          key={field}
          label={label}
          value={cast[field] === null ? null : Date.parse(cast[field])}
          referenceMs={Date.parse(openedAt)}
          onChange={(timeMs) => patchCast({ [field]: toIsoString(timeMs) })}
          onClear={() => patchCast({ [field]: null })}
          errorMessage={getErrorMessage(field)}
        />
      ))}
      {closedAt && (
        <>
          <SegmentedControl
            label="Cast ending"
            choices={ENDING_CHOICES}
            value={cast.isDry}
            onChange={(isDry) => patchCast({ isDry })}
          />
          <FieldGrid>
            <NumberField {...fields.ironT} />
            <NumberField {...fields.slagT} />
          </FieldGrid>
        </>
      )}
    </EntrySheet>
  );
}
