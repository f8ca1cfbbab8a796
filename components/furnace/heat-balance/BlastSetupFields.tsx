import type { ReactElement, ReactNode } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import type { FlameMethod } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { BlastEditor } from './useBlastEditor';

/** The inputs that rarely change, in collapsed groups. */
export function BlastSetupFields({
  editor,
  flameMethod,
  rangeButton,
}: {
  editor: BlastEditor;
  flameMethod: FlameMethod | undefined;
  rangeButton: ReactNode;
}): ReactElement {
  const { fields, bandFields, ores } = editor;
  const burdenFields = editor.burdenEditor.fields;
  const [flameMin, flameMax] =
    flameMethod === 'raceway'
      ? [bandFields.racewayMinC, bandFields.racewayMaxC]
      : [bandFields.flameMinC, bandFields.flameMaxC];
  const isCalibrated = editor.settings.baseline !== null;
  return (
    <Section title="More inputs">
      <CollapsibleCard
        title="Tuyeres and blast"
        summary={`${formatInputEntry(fields.openTuyereCount)} × ${formatInputQuantity(fields.tuyereDiameterMm)} · ${formatInputQuantity(fields.blastPressureKpa)}`}
      >
        <FieldGrid>
          <NumberField {...fields.openTuyereCount} />
          <NumberField {...fields.tuyereDiameterMm} />
          <NumberField {...fields.blastPressureKpa} />
          <NumberField {...fields.oxygenPurityPct} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Heat and efficiency"
        summary={`Hot metal ${formatInputQuantity(fields.hotMetalTemperatureC)}`}
      >
        <FieldGrid>
          <NumberField {...fields.hotMetalTemperatureC} />
          <NumberField {...fields.reserveZoneC} />
        </FieldGrid>
        {isCalibrated ? (
          <AppText variant="caption" color="textSecondary">
            Shaft efficiency and heat losses come from your calibration.
          </AppText>
        ) : (
          <FieldGrid>
            <NumberField {...fields.lowerHeatLossMjPerThm} />
            <NumberField {...fields.upperHeatLossMjPerThm} />
            <NumberField {...fields.shaftEfficiencyPct} />
          </FieldGrid>
        )}
      </CollapsibleCard>
      <CollapsibleCard
        title="Fuel analysis"
        summary={`Coal C ${formatInputEntry(burdenFields.coalC)} % · H ${formatInputEntry(fields.coalHPct)} %`}
      >
        <FieldGrid>
          <NumberField {...burdenFields.coalC} />
          <NumberField {...fields.coalHPct} />
          <NumberField {...fields.coalOPct} />
          <NumberField {...fields.coalNPct} />
          <NumberField {...fields.coalAshPct} />
          <NumberField {...fields.coalMoisturePct} />
          <NumberField {...fields.cokeHPct} />
          <NumberField {...fields.cokeNPct} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard title="FeO and bound water" summary="For each iron-bearing material">
        {ores.map(({ material, fields: oreFields }) => (
          <Column key={material.id} gap="sm">
            <AppText variant="button">{material.name}</AppText>
            <FieldGrid>
              <NumberField {...oreFields.feo} accessibilityLabel={`${material.name} FeO`} />
              <NumberField {...oreFields.boundWater} accessibilityLabel={`${material.name} bound water`} />
            </FieldGrid>
          </Column>
        ))}
      </CollapsibleCard>
      <CollapsibleCard
        title="Green ranges"
        summary={`${flameMethod === 'raceway' ? 'Raceway' : 'Flame'} ${formatInputEntry(flameMin)} to ${formatInputQuantity(flameMax)}`}
      >
        {rangeButton}
        <FieldGrid>
          {' '}
          <NumberField {...bandFields.flameMinC} />
          <NumberField {...bandFields.flameMaxC} />
          <NumberField {...bandFields.racewayMinC} />
          <NumberField {...bandFields.racewayMaxC} />
          <NumberField {...bandFields.topGasMinC} />
          <NumberField {...bandFields.topGasMaxC} />
          <NumberField {...bandFields.velocityMinMPerS} />
          <NumberField {...bandFields.velocityMaxMPerS} />
          <NumberField {...bandFields.utilizationMinPct} />
          <NumberField {...bandFields.boshGasIndexMaxMPerMin} />
          <NumberField {...bandFields.coldTopGasMarginC} />
          <NumberField {...bandFields.hotTopGasMarginC} />
          <NumberField {...bandFields.flameMarginC} />
        </FieldGrid>
      </CollapsibleCard>
    </Section>
  );
}
