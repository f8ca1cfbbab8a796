import type { SqlConnection } from '@/lib/storage/database';
import { findRecord, saveRecord } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import {
  ACTION_PLAN_EDITS_TABLE,
  type ActionPlanEdit,
} from '@/lib/storage/tables/operations/actionPlanEdits';
import type { ActionPlan } from './actionPlan';

export const MAX_STEP_COUNT = 40;
export const MAX_STEP_LENGTH = 400;

/** Returns the plant's edit of `plan`, or an unsaved one with the original steps. */
export async function readPlanEdit(connection: SqlConnection, plan: ActionPlan): Promise<ActionPlanEdit> {
  const edit = await findRecord(connection, ACTION_PLAN_EDITS_TABLE, plan.id);
  return (
    edit ?? {
      id: plan.id,
      isCorrectionAcknowledged: true,
      steps: plan.steps.map((text, index) => ({ id: String(index), text })),
    }
  );
}

/** Returns the non-blank steps of `edit`, or the original steps when it has none, so that a plan is never empty. */
export function resolvePlanSteps(plan: ActionPlan, edit: ActionPlanEdit): readonly string[] {
  const steps = edit.steps.map((step) => step.text.trim()).filter((text) => text !== '');
  return steps.length > 0 ? steps : plan.steps;
}

export function hasEditedSteps(plan: ActionPlan, steps: readonly string[]): boolean {
  return steps.length !== plan.steps.length || steps.some((text, index) => text !== plan.steps[index]);
}

/** Returns `steps` with the entries at `index` and `index + 1` exchanged. */
export function swapSteps(steps: ActionPlanEdit['steps'], index: number): ActionPlanEdit['steps'] {
  return [...steps.slice(0, index), steps[index + 1], steps[index], ...steps.slice(index + 2)];
}

export function selectPlanEdit(plan: ActionPlan): RecordSource<ActionPlanEdit> {
  return {
    key: [ACTION_PLAN_EDITS_TABLE.name, plan.id],
    findValue: (connection) => readPlanEdit(connection, plan),
    saveValue: (connection, edit) => saveRecord(connection, ACTION_PLAN_EDITS_TABLE, edit),
  };
}
