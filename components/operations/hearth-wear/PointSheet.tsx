import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { RequiredField } from '@/components/operations/cooling/RequiredField';
import { TagFields } from '@/components/operations/cooling/TagFields';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { buildRecord } from '@/lib/core/records';
import { findNameError } from '@/lib/features/operations/cooling/roundStatus';
import { buildDatumDrawing } from '@/lib/features/operations/hearth-wear/buildDatumDrawing';
import { buildLiningRecord } from '@/lib/features/operations/hearth-wear/countedReadings';
import { getBuiltCarbon } from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import { POINT_INPUTS, WEAR_READING_INPUTS } from '@/lib/features/operations/hearth-wear/wearInputs';
import { PART_LABELS } from '@/lib/features/operations/hearth-wear/wearLabels';
import type { WearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { createPointRing, findDepthError } from '@/lib/features/operations/hearth-wear/wearSetupChecks';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { deleteRecord, saveRecords } from '@/lib/storage/records';
import { WEAR_CHANNELS } from '@/lib/storage/tables/operations/wearRounds';
import { HEARTH_PARTS, WEAR_POINTS_TABLE, type WearPoint } from '@/lib/storage/tables/operations/wearSetup';
import { useSetupWrite } from './useSetupWrite';
import { useWearWrite } from './wearQueries';

export type PointDraft = Omit<WearPoint, 'inputs'> & { inputs: InputValues<keyof WearPoint['inputs']> };

const TAG_LABELS = buildRecord(WEAR_CHANNELS, (channel) => WEAR_READING_INPUTS[channel].label);

const PAIR_ERROR =
  'The carbon at this point follows from both sensors. If the cold one has died, keep its depth and leave its readings empty.';

function completeDraft(draft: PointDraft): WearPoint | null {
  const { angleDeg, hotDepthMm, levelM, offsetM } = draft.inputs;
  const position = draft.part === 'wall' ? { levelM, offsetM: null } : { levelM: null, offsetM };
  if (angleDeg === null || hotDepthMm === null || (position.levelM ?? position.offsetM) === null) return null;
  return {
    ...draft,
    name: draft.name.trim(),
    inputs: { ...draft.inputs, ...position, angleDeg, hotDepthMm },
  };
}

export function PointSheet({
  records,
  initialDraft,
  onClose,
}: {
  records: WearRecords;
  initialDraft: PointDraft;
  onClose: () => void;
}): ReactElement {
  const { settings, points, histories, events } = records;
  const [draft, setDraft] = useState(initialDraft);
  const [pointCount, setPointCount] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const addition = useWearWrite(records.furnace, onClose);
  const correction = useSetupWrite(records, onClose);
  const patchDraft = (patch: Partial<PointDraft>): void => setDraft((current) => ({ ...current, ...patch }));
  const isNew = initialDraft.inputs.hotDepthMm === null;
  const { writeError, writeEntry } = isNew ? addition : correction;
  // Deleting a point must not take its wear away with it.
  const hasWear =
    Boolean(histories[draft.key]?.thinnest) || buildLiningRecord(events, draft.key).measurements.length > 0;
  const parts = HEARTH_PARTS.filter((part) => settings[part]);
  const lining = settings[draft.part];
  const point = completeDraft(draft);
  const ring = point ? createPointRing(point, pointCount ?? 1) : [];
  const nameError = [draft, ...ring].map((each) => findNameError(each, points)).find(Boolean) ?? null;
  const isPairDropped =
    draft.inputs.coldDepthMm === null &&
    initialDraft.inputs.coldDepthMm !== null &&
    typeof histories[draft.key]?.thinnest?.coldC === 'number';
  const error =
    nameError ?? (isPairDropped ? PAIR_ERROR : null) ?? (point && lining && findDepthError(point, lining));

  function bindField(key: keyof PointDraft['inputs']): Omit<NumberFieldProps, 'defaultValue'> {
    return {
      definition: POINT_INPUTS[key],
      value: draft.inputs[key],
      onChange: (value) =>
        setDraft((current) => ({ ...current, inputs: { ...current.inputs, [key]: value } })),
    };
  }

  function savePoints(): void {
    setIsSubmitted(true);
    if (point && !error) writeEntry((connection) => saveRecords(connection, WEAR_POINTS_TABLE, ring));
  }

  const positionKey = draft.part === 'wall' ? 'levelM' : 'offsetM';
  return (
    <EntrySheet
      title={isNew ? 'New points' : 'Edit point'}
      hasUnsavedInput={draft !== initialDraft}
      writeError={isSubmitted && error ? error : writeError}
      onClose={onClose}
      onSave={savePoints}
      onDelete={
        isNew || hasWear
          ? undefined
          : () => writeEntry((connection) => deleteRecord(connection, WEAR_POINTS_TABLE, draft.id))
      }
    >
      {hasWear && (
        <Notice
          tone="neutral"
          text="A change recalculates this point’s past readings, so use it only to correct a mistake. For a new thermocouple, add a point. One with readings cannot be deleted: its wear stays."
        />
      )}
      {isNew && parts.length > 1 && (
        <SegmentedControl
          label="Part"
          choices={parts.map((value) => ({ value, label: PART_LABELS[value] }))}
          value={draft.part}
          onChange={(part) => patchDraft({ part })}
        />
      )}
      <TextField
        label="Name"
        placeholder="Such as Level 3"
        value={draft.name}
        onChangeText={(name) => patchDraft({ name })}
        errorMessage={isSubmitted ? nameError : null}
      />
      <FieldGrid>
        <RequiredField
          key={positionKey}
          {...bindField(positionKey)}
          label={draft.part === 'wall' ? 'Level, from the taphole' : undefined}
          isSubmitted={isSubmitted}
        />
        <RequiredField {...bindField('angleDeg')} label="Angle, from taphole 1" isSubmitted={isSubmitted} />
      </FieldGrid>
      <Chart
        buildDrawing={(width) =>
          buildDatumDrawing(draft.part, lining?.datumOffsetMm ? 'shell' : 'coldFace', width)
        }
      />
      <FieldGrid>
        <NumberField {...bindField('coldDepthMm')} defaultValue={null} />
        <RequiredField {...bindField('hotDepthMm')} isSubmitted={isSubmitted} />
        <NumberField {...bindField('carbonMm')} defaultValue={lining && getBuiltCarbon(lining)} />
        {isNew && (
          <NumberField
            definition={POINT_INPUTS.pointCount}
            value={pointCount}
            defaultValue={1}
            onChange={setPointCount}
          />
        )}
      </FieldGrid>
      <AppText variant="caption" color="textSecondary">
        For a lone thermocouple, leave the cold sensor empty.
      </AppText>
      {(pointCount ?? 1) === 1 && (
        <TagFields labels={TAG_LABELS} tags={draft.tags} onChange={(tags) => patchDraft({ tags })} />
      )}
      {correction.reasonField}
    </EntrySheet>
  );
}
