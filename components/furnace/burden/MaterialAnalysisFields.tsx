import type { PropsWithChildren, ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import { AshAnalysisFields, ShadowedValuesNotice } from './AnalysisFields';
import type { MaterialFields } from './useBurdenEditor';

interface MaterialFieldsProps {
  fields: MaterialFields;
  isCharged: boolean;
}

function OxideFields({
  fields,
  children,
}: PropsWithChildren<Pick<MaterialFieldsProps, 'fields'>>): ReactElement {
  return (
    <FieldGrid>
      <NumberField {...fields.fe} />
      <NumberField {...fields.sio2} />
      <NumberField {...fields.al2o3} />
      <NumberField {...fields.cao} />
      <NumberField {...fields.mgo} />
      <NumberField {...fields.c} />
      {children}
    </FieldGrid>
  );
}

export function OreFields({ fields, isCharged }: MaterialFieldsProps): ReactElement {
  return (
    <OxideFields fields={fields}>
      <NumberField {...fields.moisture} />
      {isCharged && <NumberField {...fields.chargeKg} />}
    </OxideFields>
  );
}

/** A coke or charcoal as its laboratory reports it, followed by what that makes of the fuel. */
export function FuelFields({ fields, isCharged }: MaterialFieldsProps): ReactElement {
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.ash} />
        <NumberField {...fields.volatileMatter} />
        <NumberField {...fields.s} />
        <NumberField {...fields.moisture} />
        {isCharged && <NumberField {...fields.chargeKg} />}
      </FieldGrid>
      <CollapsibleCard
        title="Ash analysis"
        summary={`SiO₂ ${formatInputEntry(fields.ashSio2)} % · Al₂O₃ ${formatInputEntry(fields.ashAl2o3)} %`}
      >
        <AshAnalysisFields fields={fields} />
      </CollapsibleCard>
      <ShadowedValuesNotice fields={fields} hasFixedCarbon />
      <Section title="Per cent of the fuel">
        <AppText variant="caption" color="textSecondary">
          An empty value follows the ash, the volatile matter and the ash analysis.
        </AppText>
        <OxideFields fields={fields} />
      </Section>
    </>
  );
}
