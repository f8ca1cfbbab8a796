import type { UpdateValue } from '@/components/forms/useAutosave';
import { useUndoableAutosave } from '@/components/forms/useUndoableAutosave';
import type { OverrideKey } from '@/lib/engine/planners/common/overrides';
import {
  editPlan,
  openStep,
  reopenPlan,
  setChecklist,
  setOverride,
} from '@/lib/features/planners/common/planState';
import type { StepFindings, StepId } from '@/lib/features/planners/common/planSteps';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord, saveRecord } from '@/lib/storage/records';
import { PLANS_TABLE, type ChecklistItem, type Plan } from '@/lib/storage/tables/planners/plans';

/** The changes that a plan of either kind accepts. */
export interface PlanActions {
  openStep: (stepId: StepId) => void;
  setOverride: (key: OverrideKey, value: number | null) => void;
  setScheduledTime: (scheduledAt: string | null) => void;
  setChecklist: (checklist: ChecklistItem[], findings: StepFindings) => void;
}

export interface PlanEditor<Item extends Plan> extends PlanActions {
  /** Changes the plan itself, which returns a done plan to ready. */
  editPlan: (getChanges: (current: Item) => Partial<Item>) => void;
  patchInputs: (patch: Partial<Item['inputs']>) => void;
  /** Records what happened at the furnace, which leaves the state as it is. */
  updateLog: UpdateValue<Item>;
}

function savePlan(connection: SqlConnection, plan: Plan): Promise<void> {
  return saveRecord(connection, PLANS_TABLE, { ...plan, updatedAt: new Date().toISOString() });
}

/** Autosaves edits to `storedPlan`. */
export function usePlanEditor<Item extends Plan>(storedPlan: Item): [Item, PlanEditor<Item>] {
  const [plan, updatePlan] = useUndoableAutosave(
    storedPlan,
    savePlan,
    // A plan never changes its kind.
    (connection) => findRecord(connection, PLANS_TABLE, storedPlan.id) as Promise<Item | null>,
  );
  const editor: PlanEditor<Item> = {
    openStep: (stepId) => updatePlan((current) => openStep(current, stepId)),
    setOverride: (key, value) => updatePlan((current) => setOverride(current, key, value)),
    setChecklist: (checklist, findings) =>
      updatePlan((current) => setChecklist(current, checklist, findings)),
    editPlan: (getChanges) => updatePlan((current) => editPlan(current, getChanges(current))),
    patchInputs: (patch) =>
      updatePlan((current) => ({ ...reopenPlan(current), inputs: { ...current.inputs, ...patch } })),
    setScheduledTime: (scheduledAt) => updatePlan((current) => ({ ...reopenPlan(current), scheduledAt })),
    updateLog: updatePlan,
  };
  return [plan, editor];
}
