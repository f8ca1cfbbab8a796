import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import {
  ACTION_PLAN_EDITS_TABLE,
  type ActionPlanEdit,
  type PlanItem,
} from '@/lib/storage/tables/operations/actionPlanEdits';
import { findActionPlan, findCorrectionKind } from './actionPlans';

export const MAX_ITEM_COUNT = 40;
export const MAX_ITEM_LENGTH = 400;

export const PLAN_LIST_KEYS = ['steps', 'signs', 'prohibitions'] as const;
export type PlanListKey = (typeof PLAN_LIST_KEYS)[number];

export function createPlanEdit(id: string): ActionPlanEdit {
  return { id, details: null, steps: null, signs: null, prohibitions: null, isRevisionAcknowledged: true };
}

/** Returns a plan of the plant's own, with one blank step to type into. */
export function createPlantPlan(title: string): ActionPlanEdit {
  return {
    ...createPlanEdit(createId()),
    details: { title, hazard: '', keywords: '' },
    steps: [{ id: createId(), text: '' }],
  };
}

/** Returns one list of the built-in plan `planId`. It is empty for a plan of the plant's own. */
export function listOriginalItems(planId: string, listKey: PlanListKey): PlanItem[] {
  return (findActionPlan(planId)?.[listKey] ?? []).map((item, index) => ({
    id: String(index),
    ...(typeof item === 'string' ? { text: item } : item),
  }));
}

/** Returns one list as the editor shows it, blank items included. */
export function listPlanItems(edit: ActionPlanEdit, listKey: PlanListKey): PlanItem[] {
  const items = edit[listKey] ?? listOriginalItems(edit.id, listKey);
  if (listKey !== 'steps') return items;
  return items.map(({ id, text, correctionKind = findCorrectionKind(edit.id, text) }) => ({
    id,
    text,
    correctionKind,
  }));
}

export function updatePlanItems(
  edit: ActionPlanEdit,
  listKey: PlanListKey,
  update: (items: PlanItem[]) => PlanItem[],
): ActionPlanEdit {
  return { ...edit, [listKey]: update(listPlanItems(edit, listKey)) };
}

/** Returns `edit` with one list following the built-in plan again. */
export function restorePlanItems(edit: ActionPlanEdit, listKey: PlanListKey): ActionPlanEdit {
  const isRevisionAcknowledged = edit.isRevisionAcknowledged || listKey === 'steps';
  return { ...edit, [listKey]: null, isRevisionAcknowledged };
}

/** Returns `items` with the entries at `index` and `index + 1` exchanged. */
export function swapItems(items: PlanItem[], index: number): PlanItem[] {
  return [...items.slice(0, index), items[index + 1], items[index], ...items.slice(index + 2)];
}

async function findPlanEdit(connection: SqlConnection, planId: string): Promise<ActionPlanEdit | null> {
  const edit = await findRecord(connection, ACTION_PLAN_EDITS_TABLE, planId);
  return edit ?? (findActionPlan(planId) && createPlanEdit(planId));
}

/** Stores `edit`. One that changes nothing in its built-in plan is deleted instead. */
function savePlanEdit(connection: SqlConnection, edit: ActionPlanEdit): Promise<void> {
  const isEmpty = edit.details === null && PLAN_LIST_KEYS.every((listKey) => edit[listKey] === null);
  return isEmpty
    ? deleteRecord(connection, ACTION_PLAN_EDITS_TABLE, edit.id)
    : saveRecord(connection, ACTION_PLAN_EDITS_TABLE, edit);
}

export function selectPlanEdit(planId: string): RecordSource<ActionPlanEdit> {
  return {
    key: [ACTION_PLAN_EDITS_TABLE.name, planId],
    findValue: (connection) => findPlanEdit(connection, planId),
    saveValue: savePlanEdit,
  };
}
