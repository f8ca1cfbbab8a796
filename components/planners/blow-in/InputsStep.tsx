import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { FormImportButton } from '@/components/import/FormImportButton';
import { BasisNotice } from '@/components/planners/common/BasisNotice';
import { BurdenFieldGroups, CombustionFieldGroup } from '@/components/planners/common/BurdenFieldGroups';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { ResultPane } from '@/components/ui/ResultPane';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { BlowInStepProps } from './useBlowInWizard';

export function InputsStep({ wizard }: BlowInStepProps): ReactElement {
  const { fields, inputGroups } = wizard;
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard} />
      </ResultPane>
      <Section
        title="Blast and tuyeres"
        trailing={<FormImportButton title="Blow-in inputs" groups={inputGroups} />}
      >
        <FieldGrid>
          <NumberField {...fields.initialBlastNm3min} />
          <NumberField {...fields.blastRiseNm3min} />
          <NumberField {...fields.initialBlastTempC} />
          <NumberField {...fields.pluggedTuyereCount} />
        </FieldGrid>
        <CollapsibleCard
          title="Limits of the ramp"
          summary={`Up to ${formatInputQuantity(fields.maxBlastNm3min)} and ${formatInputQuantity(fields.maxBlastTempC)}`}
        >
          <FieldGrid>
            <NumberField {...fields.maxBlastNm3min} />
            <NumberField {...fields.maxBlastTempC} />
            <NumberField {...fields.blastTempRiseCPerH} />
            <NumberField {...fields.maxTuyereLoadPct} />
            <NumberField {...fields.tuyeresPerCast} />
          </FieldGrid>
        </CollapsibleCard>
        <CollapsibleCard
          title="Gas connection"
          summary={`O₂ below ${formatInputEntry(fields.gasOxygenLimitPct)} %, tested from hour ${formatInputEntry(fields.gasConnectionH)}`}
        >
          <FieldGrid>
            <NumberField {...fields.gasOxygenLimitPct} />
            <NumberField {...fields.gasConnectionH} />
          </FieldGrid>
        </CollapsibleCard>
        <CombustionFieldGroup fields={fields} />
      </Section>
      <Section title="Burden">
        <BurdenFieldGroups fields={fields} />
        <BasisNotice wizard={wizard} />
      </Section>
    </StepLayout>
  );
}
