import { useState, type ReactElement } from 'react';
import { ChecklistStep } from '@/components/planners/common/ChecklistStep';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { TimelineModeSwitch } from '@/components/planners/common/TimelineModeSwitch';
import { WizardLayout } from '@/components/planners/common/WizardLayout';
import { ResultPane } from '@/components/ui/ResultPane';
import { useNow } from '@/components/ui/useNow';
import { buildBlowDownReport } from '@/lib/features/planners/blow-down/buildBlowDownReport';
import { listGasFigures } from '@/lib/features/planners/blow-down/currentGas';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { PLAN_STEPS } from '@/lib/features/planners/common/planSteps';
import type { BlowDownPlan } from '@/lib/storage/tables/planners/plans';
import { BurdenStep } from './BurdenStep';
import { GasLog, GasStatus } from './GasLog';
import { PurposeStep } from './PurposeStep';
import { TappingStep } from './TappingStep';
import { TimelineStep } from './TimelineStep';
import { useBlowDownWizard } from './useBlowDownWizard';

const STEP_COMPONENTS = {
  purpose: PurposeStep,
  burden: BurdenStep,
  timeline: TimelineStep,
  tapping: TappingStep,
  checklist: ChecklistStep,
};

export function BlowDownScreen({ plan, basis }: { plan: BlowDownPlan; basis: PlanBasis }): ReactElement {
  const wizard = useBlowDownWizard(plan, basis);
  const { evaluation, result } = wizard;
  const nowMs = useNow();
  const [isLogOpen, setIsLogOpen] = useState(plan.gasReadings.length > 0);
  const stepId = PLAN_STEPS.blowDown[plan.step - 1];
  const isLogShown = stepId === 'timeline' && isLogOpen;
  const Step = STEP_COMPONENTS[stepId];
  const modeSwitch = (
    <TimelineModeSwitch logLabel="Gas readings" isLogOpen={isLogOpen} onChange={setIsLogOpen} />
  );
  return (
    <WizardLayout
      wizard={wizard}
      buildReport={result ? () => buildBlowDownReport(plan, basis, evaluation, result) : null}
      pinnedFigures={isLogShown ? listGasFigures(plan, evaluation.gasBands, nowMs) : undefined}
    >
      {isLogShown ? (
        <StepLayout wizard={wizard}>
          <ResultPane>
            {modeSwitch}
            <GasStatus plan={plan} gasBands={evaluation.gasBands} />
          </ResultPane>
          <GasLog plan={plan} editor={wizard.editor} gasBands={evaluation.gasBands} />
        </StepLayout>
      ) : (
        <Step wizard={wizard} modeSwitch={modeSwitch} />
      )}
    </WizardLayout>
  );
}
