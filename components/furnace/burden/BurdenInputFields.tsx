import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { BurdenEditor } from './useBurdenEditor';

export function BurdenInputFields({ fields }: Pick<BurdenEditor, 'fields'>): ReactElement {
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.coalKgPerThm} />
        <NumberField {...fields.hotMetalSiPct} />
      </FieldGrid>
      <CollapsibleCard
        title="Coal analysis"
        summary={`C ${formatInputEntry(fields.coalC)} % · SiO₂ ${formatInputEntry(fields.coalSio2)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.coalC} />
          <NumberField {...fields.coalFe} />
          <NumberField {...fields.coalSio2} />
          <NumberField {...fields.coalAl2o3} />
          <NumberField {...fields.coalCao} />
          <NumberField {...fields.coalMgo} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Dust and hot metal"
        summary={`Dust ${formatInputQuantity(fields.dustKgPerThm)} · Fe ${formatInputEntry(fields.hotMetalFePct)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.hotMetalCPct} />
          <NumberField {...fields.hotMetalFePct} />
          <NumberField {...fields.feRecoveryPct} />
          <NumberField {...fields.otherSlagPct} />
          <NumberField {...fields.dustKgPerThm} />
          <NumberField {...fields.dustFe} />
          <NumberField {...fields.dustC} />
          <NumberField {...fields.dustSio2} />
          <NumberField {...fields.dustAl2o3} />
          <NumberField {...fields.dustCao} />
          <NumberField {...fields.dustMgo} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}
