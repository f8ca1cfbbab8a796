import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { NoteField } from '@/components/forms/NoteField';
import { ChoiceField } from '@/components/operations/cooling/ChoiceField';
import { RequiredField } from '@/components/operations/cooling/RequiredField';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/Choices';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError, floorToMinute, toIsoString } from '@/lib/display/clockTime';
import type { WearPointEvaluation } from '@/lib/features/operations/hearth-wear/evaluateWear';
import type { WearSetup } from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import { MEASURED_CARBON_INPUT } from '@/lib/features/operations/hearth-wear/wearInputs';
import { createId } from '@/lib/storage/createId';
import { saveRecord } from '@/lib/storage/records';
import { WEAR_EVENTS_TABLE, type WearEvent } from '@/lib/storage/tables/operations/wearRounds';
import type { WearPoint } from '@/lib/storage/tables/operations/wearSetup';
import { useWearWrite } from './wearQueries';

export type PointEventKind = 'measurement' | 'repair' | 'exclusion';
type Exclusion = Extract<WearEvent, { kind: 'exclusion' }>;
type Scope = 'point' | 'sector' | 'all';

export const POINT_EVENT_TITLES: Record<PointEventKind, string> = {
  measurement: 'Record a measured thickness',
  repair: 'Record a repair',
  exclusion: 'Exclude readings',
};
const EXPLANATIONS: Record<PointEventKind, string> = {
  measurement: 'A measured thickness can only lower the remaining carbon.',
  repair:
    'Readings before the repair stop counting. Record one only where carbon was replaced: grouting and titanium bring none back.',
  exclusion: 'Exclude only what a check of the sensor has disproved. A rising reading is real until then.',
};
const SCOPE_CHOICES: Choice<Scope>[] = [
  { value: 'point', label: 'This point' },
  { value: 'sector', label: 'Its sector' },
  { value: 'all', label: 'Every point' },
];
const SENSOR_CHOICES: Choice<Exclusion['sensors']>[] = [
  { value: 'all', label: 'Everything' },
  { value: 'hot', label: 'Hot sensor' },
  { value: 'cold', label: 'Cold sensor' },
];

interface WearEventSheetProps {
  kind: PointEventKind;
  setup: WearSetup;
  evaluation: WearPointEvaluation;
  onClose: () => void;
}

/** Records a measurement, a repair or an exclusion. An exclusion starts at the reading that sets the carbon. */
export function WearEventSheet({
  kind,
  setup,
  evaluation: { point, model, history },
  onClose,
}: WearEventSheetProps): ReactElement {
  const nowMs = useNow();
  const [initialDraft] = useState(() => {
    const at = toIsoString((kind === 'exclusion' && history.thinnest?.atMs) || Date.now());
    return {
      at,
      until: at,
      scope: 'point' as Scope,
      sensors: 'all' as Exclusion['sensors'],
      carbonMm: null as number | null,
      isRebuilt: false,
      note: '',
    };
  });
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { writeError, writeEntry } = useWearWrite(setup.furnace, onClose);
  const patchDraft = (patch: Partial<typeof draft>): void =>
    setDraft((current) => ({ ...current, ...patch }));
  const { at, until, scope, sensors, carbonMm, isRebuilt } = draft;
  const note = draft.note.trim();
  const timeError = findFutureTimeError(at, nowMs);
  const orderError = floorToMinute(until) < floorToMinute(at) ? 'The end is before the start.' : null;
  const untilError = kind === 'exclusion' ? (findFutureTimeError(until, nowMs) ?? orderError) : null;
  const isNoteMissing = kind !== 'measurement' && note === '';

  function buildEvent(): WearEvent | null {
    const isInScope = ({ id, inputs }: WearPoint): boolean =>
      scope === 'all' || id === point.id || (scope === 'sector' && inputs.angleDeg === point.inputs.angleDeg);
    const event = {
      id: createId(),
      furnaceId: point.furnaceId,
      at,
      note,
      pointKeys: setup.points.filter(isInScope).map(({ key }) => key),
    };
    if (kind === 'exclusion') return { ...event, kind, until, sensors };
    if (kind === 'repair' && isRebuilt) return { ...event, kind, carbonMm: null };
    return carbonMm === null ? null : { ...event, kind, carbonMm };
  }

  function saveEvent(): void {
    const event = buildEvent();
    setIsSubmitted(true);
    if (event && !isNoteMissing) writeEntry((connection) => saveRecord(connection, WEAR_EVENTS_TABLE, event));
  }

  return (
    <EntrySheet
      title={POINT_EVENT_TITLES[kind]}
      hasUnsavedInput={draft !== initialDraft}
      writeError={isSubmitted && isNoteMissing ? 'Enter the reason. It is kept in the history.' : writeError}
      isInvalid={timeError !== null || untilError !== null}
      onClose={onClose}
      onSave={saveEvent}
    >
      <AppText color="textSecondary">{EXPLANATIONS[kind]}</AppText>
      {kind === 'repair' && (
        <ListCard>
          <SwitchRow
            title="Rebuilt to its full thickness"
            isChecked={isRebuilt}
            onChange={(value) => patchDraft({ isRebuilt: value })}
          />
        </ListCard>
      )}
      {kind !== 'exclusion' && !isRebuilt && (
        <RequiredField
          definition={MEASURED_CARBON_INPUT}
          value={carbonMm}
          isSubmitted={isSubmitted}
          onChange={(value) => patchDraft({ carbonMm: value })}
        />
      )}
      <DateTimeField
        label={kind === 'exclusion' ? 'From' : 'When'}
        modes={['date', 'time']}
        value={new Date(at)}
        onChange={(date) => patchDraft({ at: date.toISOString() })}
        errorMessage={timeError}
      />
      {kind === 'exclusion' && (
        <DateTimeField
          label="Until"
          modes={['date', 'time']}
          value={new Date(until)}
          onChange={(date) => patchDraft({ until: date.toISOString() })}
          errorMessage={untilError}
        />
      )}
      {kind === 'exclusion' && model.coldDepthM !== null && (
        <ChoiceField
          label="Exclude"
          choices={SENSOR_CHOICES}
          value={sensors}
          onChange={(value) => patchDraft({ sensors: value })}
        />
      )}
      {kind !== 'measurement' && (
        <ChoiceField
          label="Applies to"
          choices={SCOPE_CHOICES}
          value={scope}
          onChange={(value) => patchDraft({ scope: value })}
        />
      )}
      <NoteField
        label={kind === 'measurement' ? 'Note' : 'Reason'}
        placeholder={kind === 'measurement' ? 'Optional' : 'What was found or done'}
        value={draft.note}
        onChange={(value) => patchDraft({ note: value })}
      />
    </EntrySheet>
  );
}
