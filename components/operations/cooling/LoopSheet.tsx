import { useState, type ReactElement } from 'react';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { compareNames, findNameError } from '@/lib/features/operations/cooling/roundStatus';
import { LOOP_INPUTS } from '@/lib/features/operations/cooling/waterSupplyInputs';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { deleteWaterLoop } from '@/lib/storage/tables/operations/coolingRounds';
import {
  updateCoolingSettings,
  type CoolingSettings,
  type StoredWaterLoop,
} from '@/lib/storage/tables/operations/coolingSetup';
import { RequiredField } from './RequiredField';

export type LoopDraft = Pick<StoredWaterLoop, 'id' | 'name'> & InputValues<keyof typeof LOOP_INPUTS>;

export function LoopSheet({
  settings,
  initialDraft,
  onClose,
}: {
  settings: CoolingSettings;
  initialDraft: LoopDraft;
  onClose: () => void;
}): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const patchDraft = (patch: Partial<LoopDraft>): void => setDraft((current) => ({ ...current, ...patch }));
  const isNew = initialDraft.volumeM3 === null;
  const nameError = findNameError(draft, settings.loops);

  function saveLoop(): void {
    const { volumeM3, tankAreaM2 } = draft;
    setIsSubmitted(true);
    if (nameError || volumeM3 === null || tankAreaM2 === null) return;
    const loop = { ...draft, name: draft.name.trim(), volumeM3, tankAreaM2 };
    const replaceLoop = (current: CoolingSettings): CoolingSettings => ({
      ...current,
      loops: [...current.loops.filter(({ id }) => id !== loop.id), loop].sort(compareNames),
    });
    writeEntry((connection) => updateCoolingSettings(connection, settings.furnaceId, replaceLoop));
  }

  return (
    <EntrySheet
      title={isNew ? 'New loop' : 'Edit loop'}
      hasUnsavedInput={draft !== initialDraft}
      writeError={writeError}
      onClose={onClose}
      onSave={saveLoop}
      onDelete={
        isNew
          ? undefined
          : () => writeEntry((connection) => deleteWaterLoop(connection, settings.furnaceId, draft.id))
      }
    >
      <TextField
        label="Name"
        value={draft.name}
        onChangeText={(name) => patchDraft({ name })}
        errorMessage={isSubmitted ? nameError : null}
      />
      <FieldGrid>
        {(['volumeM3', 'tankAreaM2'] as const).map((key) => (
          <RequiredField
            key={key}
            definition={LOOP_INPUTS[key]}
            value={draft[key]}
            isSubmitted={isSubmitted}
            onChange={(value) => patchDraft({ [key]: value })}
          />
        ))}
        <NumberField
          definition={LOOP_INPUTS.normalLossKgPerH}
          value={draft.normalLossKgPerH}
          defaultValue={0}
          onChange={(normalLossKgPerH) => patchDraft({ normalLossKgPerH })}
        />
      </FieldGrid>
      {!isNew && (
        <AppText variant="caption" color="textSecondary">
          A change applies to every past balance. Deleting the loop deletes its readings too.
        </AppText>
      )}
    </EntrySheet>
  );
}
