import { useState, type ReactElement } from 'react';
import { ChecklistStep } from '@/components/planners/common/ChecklistStep';
import { TimelineModeSwitch } from '@/components/planners/common/TimelineModeSwitch';
import { WizardLayout } from '@/components/planners/common/WizardLayout';
import { listActualBlast, listPinnedForecast } from '@/lib/features/planners/blow-in/blowInBaseline';
import { buildBlowInReport } from '@/lib/features/planners/blow-in/buildBlowInReport';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { PLAN_STEPS } from '@/lib/features/planners/common/planSteps';
import type { BlowInPlan } from '@/lib/storage/tables/planners/plans';
import { BlastLog } from './BlastLog';
import { FillingStep } from './FillingStep';
import { InputsStep } from './InputsStep';
import { MatrixStep } from './MatrixStep';
import { PredictionStep } from './PredictionStep';
import { StartStep } from './StartStep';
import { TappingStep } from './TappingStep';
import { TimelineStep } from './TimelineStep';
import { useBlowInWizard } from './useBlowInWizard';

const STEP_COMPONENTS = {
  start: StartStep,
  inputs: InputsStep,
  filling: FillingStep,
  matrix: MatrixStep,
  timeline: TimelineStep,
  tapping: TappingStep,
  prediction: PredictionStep,
  checklist: ChecklistStep,
};

export function BlowInScreen({ plan, basis }: { plan: BlowInPlan; basis: PlanBasis }): ReactElement {
  const wizard = useBlowInWizard(plan, basis);
  const { evaluation, result } = wizard;
  const [isLogOpen, setIsLogOpen] = useState(plan.baseline !== null);
  const stepId = PLAN_STEPS.blowIn[plan.step - 1];
  const isLogShown = stepId === 'timeline' && isLogOpen;
  const Step = isLogShown ? BlastLog : STEP_COMPONENTS[stepId];
  return (
    <WizardLayout
      wizard={wizard}
      buildReport={result ? () => buildBlowInReport(plan, basis, evaluation, result) : null}
      pinnedFigures={
        isLogShown && plan.baseline ? listPinnedForecast(plan.baseline, listActualBlast(plan)) : undefined
      }
    >
      <Step
        wizard={wizard}
        modeSwitch={<TimelineModeSwitch logLabel="Actual" isLogOpen={isLogOpen} onChange={setIsLogOpen} />}
      />
    </WizardLayout>
  );
}
