import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { Wizard } from './wizard';

/** The collapsed slag and charge inputs that both planners have. */
export function BurdenFieldGroups({ fields }: Pick<Wizard, 'fields'>): ReactElement {
  return (
    <>
      <CollapsibleCard
        title="Slag targets"
        summary={`Si ${formatInputEntry(fields.siPct)} % · B2 ${formatInputEntry(fields.b2)} · MgO ${formatInputEntry(fields.mgoPct)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.siPct} />
          <NumberField {...fields.b2} />
          <NumberField {...fields.mgoPct} />
          <NumberField {...fields.al2o3CeilingPct} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Slag bands"
        summary={`B2 ${formatInputEntry(fields.b2Min)} to ${formatInputEntry(fields.b2Max)} · Al₂O₃ up to ${formatInputEntry(fields.al2o3GreenMax)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.b2Min} />
          <NumberField {...fields.b2Max} />
          <NumberField {...fields.al2o3GreenMax} />
          <NumberField {...fields.al2o3AmberMax} />
          <NumberField {...fields.mgoMin} />
          <NumberField {...fields.mgoMax} />
          <NumberField {...fields.b2Margin} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Charge size and packing"
        summary={`${formatInputQuantity(fields.cokePerChargeT)} of coke · compression ${formatInputEntry(fields.compressionPct)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.cokePerChargeT} />
          <NumberField {...fields.stocklineDepthM} />
          <NumberField {...fields.cokeDensityTPerM3} />
          <NumberField {...fields.oreDensityTPerM3} />
          <NumberField {...fields.fluxDensityTPerM3} />
          <NumberField {...fields.compressionPct} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}

export function CombustionFieldGroup({ fields }: Pick<Wizard, 'fields'>): ReactElement {
  return (
    <CollapsibleCard
      title="Coke burning"
      summary={`O₂ ${formatInputEntry(fields.oxygenPct)} % · humidity ${formatInputQuantity(fields.humidityGPerNm3)}`}
    >
      <FieldGrid>
        <NumberField {...fields.oxygenPct} />
        <NumberField {...fields.humidityGPerNm3} />
        <NumberField {...fields.reductionCarbonTPerThm} />
      </FieldGrid>
    </CollapsibleCard>
  );
}
