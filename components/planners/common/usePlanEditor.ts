import { useRecordUpdate } from '@/components/storage/useRecord';
import type { OverrideKey } from '@/lib/engine/planners/common/overrides';
import type { PlanEvaluation } from '@/lib/features/planners/common/planEvaluation';
import {
  changeChecklist,
  editPlan,
  openStep,
  reopenPlan,
  setOverride,
  type ChecklistChange,
} from '@/lib/features/planners/common/planState';
import type { StepId } from '@/lib/features/planners/common/planSteps';
import type { UpdateValue } from '@/lib/storage/recordSource';
import { selectPlan, type Plan } from '@/lib/storage/tables/planners/plans';

/** The changes that a plan of either kind accepts. */
export interface PlanActions {
  openStep: (stepId: StepId) => void;
  setOverride: (key: OverrideKey, value: number | null) => void;
  setScheduledTime: (scheduledAt: string | null) => void;
  changeChecklist: (
    change: ChecklistChange,
    evaluation: Pick<PlanEvaluation, 'checklist' | 'findings'>,
  ) => void;
}

export interface PlanEditor<Item extends Plan> extends PlanActions {
  /** Changes the plan itself, which returns a done plan to ready. */
  editPlan: (getChanges: (current: Item) => Partial<Item>) => void;
  patchInputs: (patch: Partial<Item['inputs']>) => void;
  /** Records what happened at the furnace, which leaves the state as it is. */
  updateLog: UpdateValue<Item>;
}

function keepPlan<Item extends Plan>(plan: Item): Item {
  return plan;
}

/** `afterLog` is applied to the plan after each change of its log or checklist. */
export function usePlanEditor<Item extends Plan>(
  plan: Item,
  afterLog: (current: Item) => Item = keepPlan,
): PlanEditor<Item> {
  const updateRecord = useRecordUpdate(selectPlan(plan.id));
  // A plan never changes its kind.
  const updatePlan: UpdateValue<Item> = (update) => updateRecord((current) => update(current as Item));

  return {
    openStep: (stepId) => updatePlan((current) => openStep(current, stepId)),
    setOverride: (key, value) => updatePlan((current) => setOverride(current, key, value)),
    changeChecklist: (change, evaluation) =>
      updatePlan((current) => afterLog(changeChecklist(current, change, evaluation))),
    editPlan: (getChanges) => updatePlan((current) => editPlan(current, getChanges(current))),
    patchInputs: (patch) =>
      updatePlan((current) => ({ ...reopenPlan(current), inputs: { ...current.inputs, ...patch } })),
    setScheduledTime: (scheduledAt) => updatePlan((current) => ({ ...reopenPlan(current), scheduledAt })),
    updateLog: (update) => updatePlan((current) => afterLog(update(current))),
  };
}
