import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import {
  BAND_INPUTS,
  findBandConflict,
  getBandDefaults,
  resolveSlagBands,
} from '@/lib/features/furnace/burden/bandInputs';
import { listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { SlagSummaryCard } from './SlagSummaryCard';
import { useBurdenEditor } from './useBurdenEditor';

export function BandsScreen(props: FurnaceProps): ReactElement {
  const { furnaceBurden, patchSection } = useBurdenEditor(props.furnaceBurden);
  const fields = bindInputs(
    BAND_INPUTS,
    furnaceBurden.burden.bands,
    { ...getBandDefaults(furnaceBurden.furnace.kind), mgoToAl2o3Min: 0, mgoToAl2o3Max: 1 },
    (patch) => patchSection('bands', patch),
  );
  const enteredFields = Object.values(fields).filter((field) => field.value !== null);
  const bandConflict = findBandConflict(resolveSlagBands(furnaceBurden));
  const outcome = evaluateBurden(furnaceBurden);
  return (
    <Screen
      title="Slag bands"
      subtitle={furnaceBurden.furnace.name}
      summary={outcome.isOk ? listSummaryFigures(outcome.value) : undefined}
    >
      <SlagSummaryCard title="Current slag" outcome={outcome} />
      {bandConflict && <Notice tone="amber" text={bandConflict} />}
      <FieldGrid>
        <NumberField {...fields.b2Min} />
        <NumberField {...fields.b2Max} />
        <NumberField {...fields.al2o3GreenMax} />
        <NumberField {...fields.al2o3AmberMax} />
        <NumberField {...fields.mgoMin} />
        <NumberField {...fields.mgoMax} />
        <NumberField {...fields.viscosityMinPaS} />
        <NumberField {...fields.viscosityMaxPaS} />
        <NumberField {...fields.b2Margin} />
        <NumberField {...fields.liquidusMaxC} />
      </FieldGrid>
      {enteredFields.length > 0 && (
        <Button
          label="Use the typical bands"
          variant="secondary"
          onPress={() => enteredFields.forEach((field) => field.onChange(null))}
        />
      )}
    </Screen>
  );
}
