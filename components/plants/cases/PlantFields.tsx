import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { COKE_INPUTS, getCokeDefaults } from '@/lib/features/plants/cases/cokeInputs';
import { getPelletDefaults, PELLET_INPUTS } from '@/lib/features/plants/cases/pelletInputs';
import { SINTER_DEFAULTS, SINTER_INPUTS } from '@/lib/features/plants/cases/sinterInputs';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { PlantEditor } from './usePlantEditor';

type FieldsProps = Pick<PlantEditor, 'plantCase' | 'patchInputs'>;

function SinterFields({ plantCase, patchInputs }: FieldsProps): ReactElement {
  const fields = bindInputs(SINTER_INPUTS, plantCase.inputs, SINTER_DEFAULTS, patchInputs);
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.targetB2} />
        <NumberField {...fields.targetMgoPct} />
        <NumberField {...fields.breezeKgPerT} />
        <NumberField {...fields.returnFinesPct} />
      </FieldGrid>
      <CollapsibleCard
        title="Machine"
        summary={`${formatInputQuantity(fields.strandAreaM2)} · bed ${formatInputQuantity(fields.bedDepthMm)}`}
      >
        <FieldGrid>
          <NumberField {...fields.strandAreaM2} />
          <NumberField {...fields.strandWidthM} />
          <NumberField {...fields.bedDepthMm} />
          <NumberField {...fields.flameFrontMmPerMin} />
          <NumberField {...fields.bulkDensityTPerM3} />
          <NumberField {...fields.operatingDays} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Firing and energy"
        summary={`FeO ${formatInputEntry(fields.productFeoPct)} % · moisture ${formatInputEntry(fields.mixMoisturePct)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.productFeoPct} />
          <NumberField {...fields.mixMoisturePct} />
          <NumberField {...fields.ignitionGjPerT} />
          <NumberField {...fields.electricityKwhPerT} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}

function CokeFields({ plantCase, patchInputs }: FieldsProps): ReactElement {
  const fields = bindInputs(COKE_INPUTS, plantCase.inputs, getCokeDefaults(plantCase), patchInputs);
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.ovenCount} />
        <NumberField {...fields.dryChargeT} />
        <NumberField {...fields.cycleH} />
        <NumberField {...fields.furnaceCokePct} />
      </FieldGrid>
      <CollapsibleCard
        title="By-products and energy"
        summary={`Gas ${formatInputQuantity(fields.gasNm3PerT)} · tar ${formatInputEntry(fields.tarPct)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.gasNm3PerT} />
          <NumberField {...fields.gasHeatingValueMjPerNm3} />
          <NumberField {...fields.tarPct} />
          <NumberField {...fields.benzolPct} />
          <NumberField {...fields.underfiringGjPerT} />
          <NumberField {...fields.electricityKwhPerT} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Ash analysis"
        summary={`SiO₂ ${formatInputEntry(fields.ashSio2Pct)} % · Al₂O₃ ${formatInputEntry(fields.ashAl2o3Pct)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.ashSio2Pct} />
          <NumberField {...fields.ashAl2o3Pct} />
          <NumberField {...fields.ashCaoPct} />
          <NumberField {...fields.ashMgoPct} />
          <NumberField {...fields.ashFe2o3Pct} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Coke specification"
        summary={`Ash ≤ ${formatInputEntry(fields.maxAshPct)} % · CSR ≥ ${formatInputEntry(fields.minCsr)}`}
      >
        <FieldGrid>
          <NumberField {...fields.maxAshPct} />
          <NumberField {...fields.maxSulfurPct} />
          <NumberField {...fields.minCsr} />
          <NumberField {...fields.maxCri} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}

function PelletFields({ plantCase, patchInputs }: FieldsProps): ReactElement {
  const fields = bindInputs(PELLET_INPUTS, plantCase.inputs, getPelletDefaults(plantCase), patchInputs);
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.targetB2} />
        <NumberField {...fields.targetMgoPct} />
        <NumberField {...fields.bentoniteKgPerT} />
        <NumberField {...fields.solidFuelKgPerT} />
      </FieldGrid>
      <CollapsibleCard
        title="Machine"
        summary={`${formatInputQuantity(fields.grateAreaM2)} · grate factor ${formatInputEntry(fields.grateFactorTPerM2D)}`}
      >
        <FieldGrid>
          <NumberField {...fields.grateAreaM2} />
          <NumberField {...fields.grateFactorTPerM2D} />
          <NumberField {...fields.operatingDays} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Firing and energy"
        summary={`${formatInputQuantity(fields.heatGjPerT)} · ${formatInputEntry(fields.electricityKwhPerT)} kWh/t`}
      >
        <FieldGrid>
          <NumberField {...fields.heatGjPerT} />
          <NumberField {...fields.electricityKwhPerT} />
          <NumberField {...fields.ballMoisturePct} />
          <NumberField {...fields.productFeoPct} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}

const FIELDS_BY_PLANT = { sinter: SinterFields, coke: CokeFields, pellet: PelletFields };

export function PlantFields(props: FieldsProps): ReactElement {
  const Fields = FIELDS_BY_PLANT[props.plantCase.plant];
  return <Fields {...props} />;
}
