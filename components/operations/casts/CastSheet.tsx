import { useState, type ReactElement } from 'react';
import { DateTimeField, TimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { CastNumberField } from '@/components/operations/shifts/CastNumberField';
import { TapholeSelector } from '@/components/operations/shifts/TapholeSelector';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import { toIsoString } from '@/lib/display/clockTime';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import {
  findCastError,
  findDurationQuery,
  moveCastOpening,
  patchCast,
  saveCast,
  type CastError,
} from '@/lib/features/operations/casts/casts';
import { estimateDraftWeights } from '@/lib/features/operations/casts/castWeights';
import type { HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import type { HearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { bindInputs } from '@/lib/inputs/inputEntries';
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
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(CASTS_TABLE, initialCast.id, 'Cast', onClose);
  const [changes, setChanges] = useState<Partial<Cast>>({});
  const cast = { ...initialCast, ...changes };
  const { tapholeNo, openedAt, slagStartedAt, closedAt } = cast;
  const { data: error } = useDatabaseQuery(
    ['castError', cast.id, tapholeNo, openedAt, slagStartedAt, closedAt, nowMs],
    (connection) => findCastError(connection, cast, nowMs),
  );
  const getErrorMessage = (field: CastError['field']): string | null =>
    error?.field === field ? error.message : null;
  const times = `${openedAt}/${closedAt}`;
  const [confirmedTimes, setConfirmedTimes] = useState(times);
  const durationQuery =
    error || times === confirmedTimes ? null : findDurationQuery(cast, settings.maxCastMin);
  const patchDraft = (patch: Partial<Cast>): void => setChanges((current) => ({ ...current, ...patch }));
  const fields = bindInputs(CAST_INPUTS, cast, estimateDraftWeights(cast, log, settings, nowMs), patchDraft);

  return (
    <EntrySheet
      title={isNew ? 'Add a cast' : 'Edit cast'}
      hasUnsavedInput={Object.keys(changes).length > 0}
      writeError={writeError}
      isInvalid={Boolean(error || durationQuery)}
      onClose={onClose}
      onSave={() =>
        saveEntry((connection) =>
          isNew ? saveCast(connection, cast) : patchCast(connection, cast.id, changes),
        )
      }
      onDelete={isNew ? undefined : deleteEntry}
    >
      <TapholeSelector
        tapholeCount={Math.max(settings.tapholeCount, initialCast.tapholeNo)}
        value={tapholeNo}
        onChange={(value) => patchDraft({ tapholeNo: value })}
      />
      <DateTimeField
        label="Opened"
        modes={['date', 'time']}
        value={new Date(openedAt)}
        onChange={(date) => patchDraft(moveCastOpening(cast, date, nowMs))}
        errorMessage={getErrorMessage('openedAt')}
      />
      {LATER_TIME_FIELDS.map(({ field, label }) => (
        <TimeField
          key={field}
          label={label}
          value={cast[field] === null ? null : Date.parse(cast[field])}
          referenceMs={Date.parse(openedAt)}
          onChange={(timeMs) => patchDraft({ [field]: toIsoString(timeMs) })}
          onClear={() => patchDraft({ [field]: null })}
          errorMessage={getErrorMessage(field)}
        />
      ))}
      {durationQuery && (
        <Notice
          tone="amber"
          text={durationQuery}
          action={{
            label: 'It is right',
            accessibilityLabel: 'Confirm the duration',
            onPress: () => setConfirmedTimes(times),
          }}
        />
      )}
      {closedAt && (
        <>
          <SegmentedControl
            label="Cast ending"
            choices={ENDING_CHOICES}
            value={cast.isDry}
            onChange={(isDry) => patchDraft({ isDry })}
          />
          <FieldGrid>
            <NumberField {...fields.ironT} />
            <NumberField {...fields.slagT} />
          </FieldGrid>
        </>
      )}
      <CastNumberField value={cast.castNo} onChange={(castNo) => patchDraft({ castNo })} />
      <AuthorLine table={CASTS_TABLE} id={cast.id} />
    </EntrySheet>
  );
}
