import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { FormImportButton } from '@/components/import/FormImportButton';
import { BurdenFieldGroups, CombustionFieldGroup } from '@/components/plans/BurdenFieldGroups';
import { StepResults } from '@/components/plans/StepResults';
import { Notice } from '@/components/ui/Notice';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { describeFurnace } from '@/lib/features/furnace/describeFurnace';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import type { BlowInStepProps } from './useBlowInWizard';

export function InputsStep({ wizard }: BlowInStepProps): ReactElement {
  const { plan, fields, inputGroups } = wizard;
  const { furnace } = wizard.basis.furnaceBurden;
  const source = plan.baseline ? 'as they were at light-up' : 'and follow its setup and burden';
  return (
    <>
      <StepResults wizard={wizard} />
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
          summary={`Up to ${formatInputEntry(fields.maxBlastNm3min)} Nm³/min and ${formatInputEntry(fields.maxBlastTempC)} °C`}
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
        <Notice
          tone="neutral"
          text={`The profile and materials are those of ${furnace.name} (${describeFurnace(furnace)}) ${source}.`}
        />
      </Section>
    </>
  );
}
