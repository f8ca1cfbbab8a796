import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { FormImportButton } from '@/components/import/FormImportButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { CollapsibleCard } from '@/components/ui/Section';
import { buildRecord, getKeys } from '@/lib/core/records';
import { buildProfileDrawing } from '@/lib/features/furnace/setup/buildProfileDrawing';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { listRangeAdvice } from '@/lib/features/furnace/setup/furnaceKinds';
import { PROFILE_METHOD_NOTES } from '@/lib/features/furnace/setup/profileMethod';
import {
  getFurnaceDefaults,
  resolveFurnaceProfile,
} from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { FormChange } from '@/lib/import/importTarget';
import { bindInputs } from '@/lib/inputs/inputEntries';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

const TOP_TYPE_CHOICES = [
  { value: 'bellless', label: 'Bell-less top' },
  { value: 'bell', label: 'Bell top' },
] as const;

const KEY_INPUT_IDS = [
  'innerVolumeM3',
  'hearthDiameterM',
  'tapholeToTuyereM',
  'ratedOutputTpd',
  'tuyereCount',
];

interface FurnaceFieldsProps {
  furnace: Furnace;
  onPatch: (patch: Partial<Furnace>) => void;
}

function findImportConflict(furnace: Furnace, changes: readonly FormChange[]): string | null {
  const inputs = buildRecord(getKeys(FURNACE_INPUTS), (key) => {
    const change = changes.find(({ binding }) => binding.definition === FURNACE_INPUTS[key]);
    return change ? change.value : furnace[key];
  });
  return findProfileConflict(resolveFurnaceProfile({ ...furnace, ...inputs }));
}

/** The inputs of a furnace, except its name, and the scale drawing that follows them. */
export function FurnaceFields({ furnace, onPatch }: FurnaceFieldsProps): ReactElement {
  const fields = bindInputs(FURNACE_INPUTS, furnace, getFurnaceDefaults(furnace), onPatch);
  const inputGroups = [{ id: `${furnace.id}/setup`, title: 'Furnace', bindings: Object.values(fields) }];
  const profile = resolveFurnaceProfile(furnace);
  const conflict = findProfileConflict(profile);
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.workingVolumeM3} />
        <NumberField {...fields.innerVolumeM3} />
      </FieldGrid>
      <AppText variant="caption" color="textSecondary">
        Enter either one. Working volume runs from the tuyeres to the stockline, inner volume from the
        taphole.
      </AppText>
      {listRangeAdvice(furnace).map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
      <FieldGrid>
        <NumberField {...fields.hearthDiameterM} />
        <NumberField {...fields.ratedOutputTpd} />
        <NumberField {...fields.tuyereCount} />
        <NumberField {...fields.tapholeCount} />
      </FieldGrid>
      <SegmentedControl
        label="Top type"
        choices={TOP_TYPE_CHOICES}
        value={furnace.topType}
        onChange={(topType) => onPatch({ topType })}
      />
      <CollapsibleCard title="More dimensions" summary="Profile, hearth and rated blast">
        <FieldGrid>
          <NumberField {...fields.bellyDiameterM} />
          <NumberField {...fields.throatDiameterM} />
          <NumberField {...fields.hearthHeightM} />
          <NumberField {...fields.boshHeightM} />
          <NumberField {...fields.bellyHeightM} />
          <NumberField {...fields.throatHeightM} />
          <NumberField {...fields.tapholeToTuyereM} />
          <NumberField {...fields.sumpDepthM} />
          <NumberField {...fields.hearthPorosity} />
          <NumberField {...fields.ratedBlastNm3min} />
        </FieldGrid>
      </CollapsibleCard>
      <FormImportButton
        title="Furnace dimensions"
        variant="row"
        groups={inputGroups}
        findConflict={(changes) => findImportConflict(furnace, changes)}
      />
      {!conflict && (
        <ResultGate>
          <Card>
            <Chart buildDrawing={(width) => buildProfileDrawing(profile, width)} />
            <ResultFooter
              inputGroups={inputGroups}
              keyInputIds={KEY_INPUT_IDS}
              methodNotes={PROFILE_METHOD_NOTES}
            />
          </Card>
        </ResultGate>
      )}
    </>
  );
}

/** A screen footer, because any of the dimensions can cause `conflict` and it must stay in view. */
export function ConflictNotice({ conflict }: { conflict: string }): ReactElement {
  return (
    <Column shouldFill>
      <Notice tone="red" title="Not saved yet" text={conflict} />
    </Column>
  );
}
