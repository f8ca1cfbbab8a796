import { z } from 'zod';
import { convertProse } from '@/lib/display/convertProse';
import type { StatusLabel } from '@/lib/display/figures';
import { isSameOverrideKey, type OverrideKey } from '@/lib/engine/planners/common/overrides';
import type { BlowDownPlan, BlowInPlan, Plan } from '@/lib/storage/tables/planners/plans';
import { areStepsValid, PLAN_STEPS, type StepFindings, type StepId } from './planSteps';
import { STANDARD_CHECKS, type CheckId } from './standardChecks';

const MAX_ITEM_LENGTH = 200;
/** Matches the number that tells plans with a default name apart. */
export const PLAN_NUMBER_PATTERN = / \d{1,3}$/;

export const STATE_LABELS: Record<Plan['state'], StatusLabel> = {
  draft: { tone: 'neutral', label: 'Draft' },
  ready: { tone: 'info', label: 'Ready' },
  done: { tone: 'green', label: 'Done' },
};

/** A plan is a draft until the user reaches its checklist, and whenever a step is invalid. */
export function resolvePlanState(plan: Plan, findings: StepFindings): Plan['state'] {
  return areStepsValid(findings) ? plan.state : 'draft';
}

/** Returns the label of the plan's state. A started plan is never shown as a draft. */
export function describePlanState(plan: Plan, findings: StepFindings): StatusLabel {
  const state = resolvePlanState(plan, findings);
  if (!plan.baseline || state === 'done') return STATE_LABELS[state];
  return areStepsValid(findings) ? { tone: 'info', label: 'Running' } : { tone: 'red', label: 'Over limit' };
}

export function openStep<Item extends Plan>(plan: Item, stepId: StepId): Item {
  const stepIds: readonly StepId[] = PLAN_STEPS[plan.kind];
  const state = stepId === 'checklist' && plan.state === 'draft' ? 'ready' : plan.state;
  return { ...plan, step: stepIds.indexOf(stepId) + 1, state };
}

/** Returns a done plan to ready, as every edit does. */
export function reopenPlan<Item extends Plan>(plan: Item): Item {
  return plan.state === 'done' ? { ...plan, state: 'ready' } : plan;
}

/** Returns a key that differs between plans whose overrides mean different things. */
function getScopeKey(plan: Plan): string {
  return plan.kind === 'blowDown' && plan.purpose === 'longStop' && plan.options.isBanked
    ? 'banked'
    : plan.purpose;
}

/** Applies `changes`. A default name follows the purpose, and each purpose has its own overrides. */
export function editPlan<Item extends Plan>(plan: Item, changes: Partial<Item>): Item {
  const edited: Item = { ...reopenPlan(plan), ...changes };
  if (getScopeKey(edited) === getScopeKey(plan)) return edited;
  const hasDefaultName = plan.name.replace(PLAN_NUMBER_PATTERN, '') === getDefaultPlanName(plan);
  return {
    ...edited,
    name: hasDefaultName
      ? plan.name.replace(getDefaultPlanName(plan), getDefaultPlanName(edited))
      : plan.name,
    overrides: plan.overridesByScope[getScopeKey(edited)] ?? [],
    overridesByScope: { ...plan.overridesByScope, [getScopeKey(plan)]: plan.overrides },
  };
}

/** Replaces the calculated value at `key` with `value`. Null resets it. */
export function setOverride<Item extends Plan>(plan: Item, key: OverrideKey, value: number | null): Item {
  const others = plan.overrides.filter((override) => !isSameOverrideKey(override, key));
  return { ...reopenPlan(plan), overrides: value === null ? others : [...others, { ...key, value }] };
}

export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
  isCustom: boolean;
}

/** Returns the standard checks `checkIds` with their ticks, followed by the user's own. */
export function listChecklistItems(
  { ticks, customChecks }: Plan,
  checkIds: readonly CheckId[],
): ChecklistItem[] {
  const customItems = Object.entries(customChecks)
    .flatMap(([id, check]) => (check ? { id, ...check } : []))
    .sort((first, second) => first.position - second.position)
    .map(({ id, text }) => ({ id, text, done: ticks[id] ?? false, isCustom: true }));
  const standardItems = checkIds
    .map((id) => ({ id, text: convertProse(STANDARD_CHECKS[id]), done: ticks[id] ?? false, isCustom: false }))
    .filter(({ text }) => !customItems.some((item) => item.text === text));
  return [...standardItems, ...customItems];
}

export type ChecklistChange = Partial<Pick<Plan, 'ticks' | 'customChecks'>>;

/** Merges `change` into the checklist. The plan is done when every item is ticked and every step is valid. */
export function changeChecklist<Item extends Plan>(
  plan: Item,
  change: ChecklistChange,
  { checklist, findings }: { checklist: readonly ChecklistItem[]; findings: StepFindings },
): Item {
  const edited = {
    ...plan,
    ticks: { ...plan.ticks, ...change.ticks },
    customChecks: { ...plan.customChecks, ...change.customChecks },
  };
  const standardIds = checklist.filter((item) => !item.isCustom).map((item) => item.id);
  const isTicked = [...standardIds, ...listChecklistItems(edited, []).map((item) => item.id)].every(
    (id) => edited.ticks[id],
  );
  return { ...edited, state: isTicked && areStepsValid(findings) ? 'done' : 'ready' };
}

/** Returns the rule for the text of an item that is added to `checklist`. */
export function createItemTextSchema(checklist: readonly ChecklistItem[]): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Type what is to be checked.')
    .max(MAX_ITEM_LENGTH, `Use ${MAX_ITEM_LENGTH} characters or fewer.`)
    .refine((text) => !checklist.some((item) => item.text === text), 'This item is already on the list.');
}

const BLOW_IN_NAMES: Record<BlowInPlan['purpose'], string> = {
  new: 'Blow-in after reline',
  banked: 'Blow-in from banked',
  longStop: 'Blow-in after long stop',
};

const BLOW_DOWN_NAMES: Record<BlowDownPlan['purpose'], string> = {
  reline: 'Blow-down for reline',
  hearth: 'Blow-down, hearth repair',
  stack: 'Blow-down, stack repair',
  tuyere: 'Planned stop',
  longStop: 'Long stoppage',
};

/** Returns the name that `plan` has until the user renames it. */
export function getDefaultPlanName(plan: Plan): string {
  return plan.kind === 'blowIn' ? BLOW_IN_NAMES[plan.purpose] : BLOW_DOWN_NAMES[plan.purpose];
}
