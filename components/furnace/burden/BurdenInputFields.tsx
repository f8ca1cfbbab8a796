import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateFixedCarbon } from '@/lib/engine/furnace/burden/fuelAnalysis';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import { COAL_KEYS, DUST_KEYS, readStream } from '@/lib/storage/tables/furnace/burdenKeys';
import {
  AshAnalysisFields,
  FieldHeading,
  MinorElementFields,
  MinorElementQuery,
  ShadowedValuesNotice,
} from './AnalysisFields';
import { InjectantFields } from './InjectantFields';
import type { BurdenEditor } from './useBurdenEditor';

export function BurdenInputFields({ editor }: { editor: BurdenEditor }): ReactElement {
  const { fields, values } = editor;
  const coalFields = readStream(fields, COAL_KEYS);
  const fixedCarbonPct = calculateFixedCarbon({
    ash: values.coalAsh,
    volatileMatter: values.coalVolatileMatter,
  });
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.coalKgPerThm} />
        <NumberField {...fields.hotMetalSiPct} />
      </FieldGrid>
      <InjectantFields editor={editor} />
      <CollapsibleCard
        title="Coal analysis"
        summary={`C ${formatInputEntry(fields.coalC)} % · ash ${formatInputEntry(fields.coalAsh)} % · S ${formatInputEntry(fields.coalS)} %`}
      >
        <FieldGrid>
          <NumberField {...fields.coalC} />
          <NumberField {...fields.coalAsh} />
          <NumberField {...fields.coalVolatileMatter} />
          <NumberField {...fields.coalS} />
        </FieldGrid>
        <AppText variant="caption" color="textSecondary">
          {`Coal C is total carbon. Fixed carbon, ${formatQuantity(fixedCarbonPct, 1, '%')} here, leaves out the carbon in the volatile matter.`}
        </AppText>
        <ShadowedValuesNotice fields={coalFields} />
        <FieldHeading>Per cent of the ash</FieldHeading>
        <AshAnalysisFields fields={coalFields} />
        <FieldHeading>Per cent of the coal</FieldHeading>
        <FieldGrid>
          <NumberField {...fields.coalSio2} />
          <NumberField {...fields.coalAl2o3} />
          <NumberField {...fields.coalFe} />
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
      <CollapsibleCard
        title="Minor elements in coal and dust"
        summary="P, Mn, TiO₂, alkalis, zinc and vanadium"
      >
        <MinorElementFields fields={coalFields} isFuel />
        <MinorElementQuery fields={coalFields} />
        <Divider />
        <MinorElementFields fields={readStream(fields, DUST_KEYS)} />
      </CollapsibleCard>
    </>
  );
}
