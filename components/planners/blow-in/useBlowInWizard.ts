import { useMemo } from 'react';
import { usePlanEditor, type PlanEditor } from '@/components/planners/common/usePlanEditor';
import type { Wizard } from '@/components/planners/common/wizard';
import type { BlowInInputKey } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { listMatrixAdvice } from '@/lib/features/planners/blow-in/blowInCharging';
import { BLOW_IN_METHOD_NOTES } from '@/lib/features/planners/blow-in/blowInContent';
import { BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import {
  evaluateBlowInPlan,
  listBlowInInputKeys,
  type BlowInEvaluation,
} from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { bindInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import type { BlowInPlan } from '@/lib/storage/tables/planners/plans';

export interface BlowInWizard extends Wizard {
  plan: BlowInPlan;
  editor: PlanEditor<BlowInPlan>;
  evaluation: BlowInEvaluation;
  result: BlowInResult | undefined;
  fields: Record<BlowInInputKey, InputBinding>;
}

export interface BlowInStepProps {
  wizard: BlowInWizard;
}

export function useBlowInWizard(plan: BlowInPlan, basis: PlanBasis): BlowInWizard {
  const editor = usePlanEditor(plan);
  const matrixAdvice = useMemo(() => listMatrixAdvice(plan.matrix, basis), [plan.matrix, basis]);
  const evaluation = evaluateBlowInPlan(plan, basis, matrixAdvice);
  const fields = bindInputs(BLOW_IN_INPUTS, plan.inputs, evaluation.defaults, editor.patchInputs);
  return {
    plan,
    editor,
    basis,
    evaluation,
    fields,
    result: evaluation.outcome.isOk ? evaluation.outcome.value : undefined,
    inputGroups: [
      {
        id: plan.id,
        title: 'Blow-in',
        bindings: listBlowInInputKeys(plan.purpose).map((key) => fields[key]),
      },
    ],
    methodNotes: BLOW_IN_METHOD_NOTES,
  };
}
