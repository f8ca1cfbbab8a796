import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { BasisNotice } from '@/components/planners/common/BasisNotice';
import { BurdenFieldGroups } from '@/components/planners/common/BurdenFieldGroups';
import { FillingView } from '@/components/planners/common/FillingView';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { SlagCheckBars } from '@/components/planners/common/SlagCheckBars';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { Divider } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { CollapsibleCard } from '@/components/ui/Section';
import { LIGHT_CHARGE_ID } from '@/lib/engine/planners/blow-down/lightCharge';
import { buildChargeTable, describeChargingStart } from '@/lib/features/planners/blow-down/blowDownFigures';
import { checkRecipeSlag } from '@/lib/features/planners/common/planChecks';
import { StartNotice } from './StartNotice';
import type { BlowDownStepProps } from './useBlowDownWizard';

function BurdenBasis({ wizard }: BlowDownStepProps): ReactElement {
  return (
    <>
      <StartNotice wizard={wizard} />
      <BurdenFieldGroups fields={wizard.fields} />
      <BasisNotice wizard={wizard} />
    </>
  );
}

function BankingBurden({ wizard }: BlowDownStepProps): ReactElement {
  const { fields, result } = wizard;
  const filling = result?.method === 'bank' ? result.filling : undefined;
  return (
    <FillingView
      wizard={wizard}
      filling={filling}
      purpose="banked"
      lastSection={<BurdenBasis wizard={wizard} />}
    >
      <FieldGrid>
        <PlanOverrideField wizard={wizard} quantity="bankingCokeRatio" result={filling?.bankingCokeRatio} />
        <PlanOverrideField wizard={wizard} quantity="leadTimeH" result={result?.leadTimeH} />
        <NumberField {...fields.cokeAllowancePct} />
        <NumberField {...fields.blankVolumePct} />
        <NumberField {...fields.fluxedBlankVolumePct} />
      </FieldGrid>
    </FillingView>
  );
}

function LightBurden({ wizard }: BlowDownStepProps): ReactElement {
  const { plan, basis, fields } = wizard;
  const { values } = wizard.evaluation;
  const result = wizard.result?.method === 'bank' ? undefined : wizard.result;
  const charge = result?.charge;
  const checks = charge && checkRecipeSlag(charge.recipe, values);
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard}>
          <Divider />
          {checks && <SlagCheckBars checks={checks} />}
        </StepResults>
      </ResultPane>
      <FieldGrid>
        <PlanOverrideField wizard={wizard} quantity="oreReductionPct" result={charge?.oreReductionPct} />
        <PlanOverrideField wizard={wizard} quantity="cokeKgPerThm" result={charge?.cokeKgPerThm} />
        <NumberField {...fields.coalReplacementRatio} />
        <NumberField {...fields.cokeAllowancePct} />
        <PlanOverrideField wizard={wizard} quantity="leadTimeH" result={result?.leadTimeH} />
        {wizard.strategy.method === 'descent' && <NumberField {...fields.coverCokeT} />}
      </FieldGrid>
      <ResultPane>
        {result && (
          <ResultGate isSecondary>
            <Notice tone="info" text={describeChargingStart(result, plan.scheduledAt)} />
            <DataTable {...buildChargeTable(result.charge, values.cokePerChargeT, basis)} />
          </ResultGate>
        )}
      </ResultPane>
      {basis.availableFluxes.length > 0 && (
        <CollapsibleCard title="Flux" summary="Solved for the slag targets">
          <FieldGrid>
            {basis.availableFluxes.map(({ id, name }) => (
              <PlanOverrideField
                key={id}
                wizard={wizard}
                quantity="fluxKgPerT"
                target={LIGHT_CHARGE_ID}
                materialId={id}
                label={name}
                result={charge?.recipe.fluxKgPerT[id]}
              />
            ))}
          </FieldGrid>
        </CollapsibleCard>
      )}
      <BurdenBasis wizard={wizard} />
    </StepLayout>
  );
}

export function BurdenStep({ wizard }: BlowDownStepProps): ReactElement {
  return wizard.strategy.method === 'bank' ? (
    <BankingBurden wizard={wizard} />
  ) : (
    <LightBurden wizard={wizard} />
  );
}
