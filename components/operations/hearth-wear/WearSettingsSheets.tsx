import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { getKeys } from '@/lib/core/records';
import { findFutureTimeError } from '@/lib/display/clockTime';
import { DEFAULT_WATER_C } from '@/lib/engine/operations/hearth-wear/wearLimits';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  getDefaultRadius,
  getDefaultWearLimits,
} from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import { HEARTH_WEAR_INPUTS } from '@/lib/features/operations/hearth-wear/wearInputs';
import {
  LIMIT_GROUPS,
  listGroupLimits,
  WEAR_LIMIT_INPUTS,
} from '@/lib/features/operations/hearth-wear/wearLimitInputs';
import type { WearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { findLimitError } from '@/lib/features/operations/hearth-wear/wearSetupChecks';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
import { WEAR_EVENTS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import {
  TAPHOLE_ANGLE_KEYS,
  updateWearSettings,
  type WearSettings,
} from '@/lib/storage/tables/operations/wearSetup';
import { useSetupWrite } from './useSetupWrite';

interface SettingsSheetProps {
  records: WearRecords;
  onClose: () => void;
}

type InputKey = keyof WearSettings['inputs'];

/** Holds edits of the settings' inputs until they are saved. Only the edited ones are stored. */
function useInputPatch({ settings }: WearRecords): {
  patch: Partial<WearSettings['inputs']>;
  inputs: WearSettings['inputs'];
  bindField: (key: InputKey) => Pick<NumberFieldProps, 'value' | 'onChange'>;
} {
  const [patch, setPatch] = useState<Partial<WearSettings['inputs']>>({});
  const inputs = { ...settings.inputs, ...patch };
  return {
    patch,
    inputs,
    bindField: (key) => ({
      value: inputs[key],
      onChange: (value) => setPatch((current) => ({ ...current, [key]: value })),
    }),
  };
}

export function WearLimitsSheet({ records, onClose }: SettingsSheetProps): ReactElement {
  const { furnace, settings } = records;
  const { patch, inputs, bindField } = useInputPatch(records);
  const [isConfirmed, setIsConfirmed] = useState(settings.isConfirmed);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const defaults = getDefaultWearLimits(records);
  const error = findLimitError({ furnace, settings: { ...settings, inputs } });

  function saveLimits(): void {
    setIsSubmitted(true);
    if (!error)
      writeEntry((connection) =>
        updateWearSettings(connection, furnace.id, (current) => ({
          ...current,
          isConfirmed,
          inputs: { ...current.inputs, ...patch },
        })),
      );
  }

  return (
    <EntrySheet
      title="Limits"
      hasUnsavedInput={getKeys(patch).length > 0 || isConfirmed !== settings.isConfirmed}
      writeError={isSubmitted && error ? error : writeError}
      onClose={onClose}
      onSave={saveLimits}
    >
      <ListCard>
        <CheckboxRow
          title="These limits are our plant’s"
          subtitle="They start as typical values. Nothing is green until you have checked them."
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
        />
      </ListCard>
      {LIMIT_GROUPS.filter(({ parts }) => parts.some((part) => settings[part])).map((group) => (
        <FieldGrid key={group.title}>
          {listGroupLimits(group).map(({ level, key }) => (
            <NumberField
              key={key}
              definition={WEAR_LIMIT_INPUTS[key]}
              {...bindField(key)}
              defaultValue={defaults[group.parts[0]][group.kind][level] ?? null}
            />
          ))}
        </FieldGrid>
      ))}
    </EntrySheet>
  );
}

export function CampaignSheet({ records, onClose }: SettingsSheetProps): ReactElement {
  const nowMs = useNow();
  const { furnace, settings, events } = records;
  const { patch, bindField } = useInputPatch(records);
  const storedAt = events.find(({ kind }) => kind === 'blowIn')?.at ?? null;
  const [blowInAt, setBlowInAt] = useState(storedAt);
  const { writeError, writeEntry, reasonField } = useSetupWrite(records, onClose);
  const timeError = blowInAt && findFutureTimeError(blowInAt, nowMs);

  async function saveCampaign(connection: SqlConnection): Promise<void> {
    const id = `${furnace.id}/blow-in`;
    await updateWearSettings(connection, furnace.id, (current) => ({
      ...current,
      inputs: { ...current.inputs, ...patch },
    }));
    if (blowInAt)
      await saveRecord(connection, WEAR_EVENTS_TABLE, {
        id,
        furnaceId: furnace.id,
        kind: 'blowIn',
        at: blowInAt,
        note: '',
      });
    else await deleteRecord(connection, WEAR_EVENTS_TABLE, id);
  }

  return (
    <EntrySheet
      title="Campaign and geometry"
      hasUnsavedInput={getKeys(patch).length > 0 || blowInAt !== storedAt}
      writeError={writeError}
      isInvalid={Boolean(timeError)}
      onClose={onClose}
      onSave={() => writeEntry(saveCampaign)}
    >
      <DateTimeField
        label="Lining first blown in"
        modes={['date']}
        value={blowInAt ? new Date(blowInAt) : null}
        onChange={(date) => setBlowInAt(date.toISOString())}
        onClear={() => setBlowInAt(null)}
        errorMessage={timeError}
      />
      <AppText variant="caption" color="textSecondary">
        Only a point whose readings reach back to this date needs no past high. It is the day on which this
        carbon first held iron, not the last restart.
      </AppText>
      <FieldGrid>
        <NumberField
          definition={HEARTH_WEAR_INPUTS.waterC}
          {...bindField('waterC')}
          defaultValue={DEFAULT_WATER_C}
        />
        {settings.wall && (
          <NumberField
            definition={HEARTH_WEAR_INPUTS.radiusM}
            {...bindField('radiusM')}
            defaultValue={getDefaultRadius(furnace, settings.wall)}
          />
        )}
        {TAPHOLE_ANGLE_KEYS.slice(0, resolveFurnaceProfile(furnace).tapholeCount - 1).map((key) => (
          <NumberField
            key={key}
            definition={HEARTH_WEAR_INPUTS[key]}
            {...bindField(key)}
            defaultValue={null}
          />
        ))}
      </FieldGrid>
      {reasonField}
    </EntrySheet>
  );
}
