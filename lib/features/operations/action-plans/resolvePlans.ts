import type { SqlConnection } from '@/lib/storage/database';
import { listReadableRecords, type RecordList } from '@/lib/storage/records';
import {
  ACTION_PLAN_EDITS_TABLE,
  type ActionPlanEdit,
  type PlanItem,
} from '@/lib/storage/tables/operations/actionPlanEdits';
import type { ActionPlan } from './actionPlan';
import { ACTION_PLANS, findActionPlan } from './actionPlans';
import { listOriginalItems, listPlanItems, type PlanListKey } from './planEdits';
import { GENERAL_SAFETY_NOTE } from './planPhrases';

/** The base of a plan that is not built in. */
export const EMPTY_PLAN: Omit<ActionPlan, 'id' | 'title'> = {
  origin: 'plant',
  hazard: '',
  safetyNote: GENERAL_SAFETY_NOTE,
  signs: [],
  keywords: '',
  steps: [],
  prohibitions: [],
  linkedPlanIds: [],
};

/** Returns the non-blank items of one list, or the original ones when it has none. */
function resolveItems(edit: ActionPlanEdit, listKey: PlanListKey): PlanItem[] {
  const items = listPlanItems(edit, listKey)
    .map((item) => ({ ...item, text: item.text.trim() }))
    .filter(({ text }) => text !== '');
  return items.length > 0 ? items : listOriginalItems(edit.id, listKey);
}

/** Returns whether two versions of a plan have the same signs, steps and prohibitions. */
export function hasSameLists(first: ActionPlan, second: ActionPlan): boolean {
  const serializeLists = ({ signs, steps, prohibitions }: ActionPlan): string =>
    JSON.stringify([signs, steps.map(({ text }) => text), prohibitions]);
  return serializeLists(first) === serializeLists(second);
}

/** Returns the plan that `edit` defines, or null for an edit of a plan that this release does not have. */
export function resolvePlan(edit: ActionPlanEdit): ActionPlan | null {
  const lists = {
    signs: resolveItems(edit, 'signs').map(({ text }) => text),
    steps: resolveItems(edit, 'steps').map(({ text, correctionKind = null }) => ({ text, correctionKind })),
    prohibitions: resolveItems(edit, 'prohibitions').map(({ text }) => text),
  };
  if (edit.details)
    return { ...EMPTY_PLAN, id: edit.id, ...edit.details, hazard: edit.details.hazard.trim(), ...lists };
  const original = findActionPlan(edit.id);
  if (!original) return null;
  const plan = { ...original, ...lists, isRevisionPending: !edit.isRevisionAcknowledged };
  return hasSameLists(plan, original) ? plan : { ...plan, origin: 'edited' };
}

/** Returns the plant's own plans by title, then every built-in plan with the plant's edits applied. */
export async function readActionPlans(connection: SqlConnection): Promise<RecordList<ActionPlan>> {
  const { records, unreadableCount } = await listReadableRecords(connection, ACTION_PLAN_EDITS_TABLE);
  const plans = records.flatMap((edit) => resolvePlan(edit) ?? []);
  const plantPlans = plans
    .filter(({ origin }) => origin === 'plant')
    .sort((first, second) => first.title.localeCompare(second.title));
  const builtInPlans = ACTION_PLANS.map((original) => plans.find(({ id }) => id === original.id) ?? original);
  return { records: [...plantPlans, ...builtInPlans], unreadableCount };
}
