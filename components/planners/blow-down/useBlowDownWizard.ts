import { usePlanEditor, type PlanEditor } from '@/components/planners/common/usePlanEditor';
import type { Wizard } from '@/components/planners/common/wizard';
import { useNow } from '@/components/ui/useNow';
import type { BlowDownInputKey, BlowDownOptions } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowDownResult } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import { selectStrategy, type BlowDownStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { hasStartEvidence, startBlowDown } from '@/lib/features/planners/blow-down/blowDownBaseline';
import { BLOW_DOWN_METHOD_NOTES } from '@/lib/features/planners/blow-down/blowDownContent';
import { listBlowDownInputKeys } from '@/lib/features/planners/blow-down/blowDownDefaults';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import {
  evaluateBlowDownPlan,
  type BlowDownEvaluation,
} from '@/lib/features/planners/blow-down/evaluateBlowDownPlan';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { bindInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import type { BlowDownPlan } from '@/lib/storage/tables/planners/plans';

export interface BlowDownWizard extends Wizard {
  plan: BlowDownPlan;
  editor: PlanEditor<BlowDownPlan>;
  evaluation: BlowDownEvaluation;
  strategy: BlowDownStrategy;
  result: BlowDownResult | undefined;
  fields: Record<BlowDownInputKey, InputBinding>;
  patchOptions: (patch: Partial<BlowDownOptions>) => void;
}

export interface BlowDownStepProps {
  wizard: BlowDownWizard;
}

export function useBlowDownWizard(plan: BlowDownPlan, basis: PlanBasis): BlowDownWizard {
  const editor = usePlanEditor(plan, (current) =>
    hasStartEvidence(current) ? startBlowDown(current, basis, new Date().toISOString()) : current,
  );
  const evaluation = evaluateBlowDownPlan(plan, basis, useNow());
  const fields = bindInputs(BLOW_DOWN_INPUTS, plan.inputs, evaluation.defaults, editor.patchInputs);
  const strategy = selectStrategy(plan);
  return {
    plan,
    editor,
    basis,
    evaluation,
    strategy,
    fields,
    result: evaluation.outcome.isOk ? evaluation.outcome.value : undefined,
    inputGroups: [
      { id: plan.id, title: 'Blow-down', bindings: listBlowDownInputKeys(plan).map((key) => fields[key]) },
    ],
    methodNotes: BLOW_DOWN_METHOD_NOTES[strategy.method],
    patchOptions: (patch) => editor.editPlan((current) => ({ options: { ...current.options, ...patch } })),
  };
}
