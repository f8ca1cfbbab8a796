import type { BlowDownPurpose } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowInPurpose } from '@/lib/engine/planners/blow-in/blowInInputs';
import { createCopyName } from '@/lib/inputs/names';
import { createId } from '@/lib/storage/createId';
import { planSchema, type Plan } from '@/lib/storage/tables/planners/plans';

export type PlanScope =
  { kind: 'blowIn'; purpose?: BlowInPurpose } | { kind: 'blowDown'; purpose?: BlowDownPurpose };

const BLOW_IN_NAMES: Record<BlowInPurpose, string> = {
  new: 'Blow-in after reline',
  banked: 'Blow-in from banked',
  longStop: 'Blow-in after long stop',
};

const BLOW_DOWN_NAMES: Record<BlowDownPurpose, string> = {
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

/** Returns an unsaved draft with empty inputs. */
export function createPlan(furnaceId: string, scope: PlanScope, name?: string): Plan {
  const createdAt = new Date().toISOString();
  const plan = planSchema.parse({
    ...scope,
    id: createId(),
    furnaceId,
    name: '',
    createdAt,
    updatedAt: createdAt,
  });
  return { ...plan, name: name ?? getDefaultPlanName(plan) };
}

/** Returns an unsaved draft with the inputs and own checklist items of `source`, and none of its records. */
export function duplicatePlan(source: Plan): Plan {
  const createdAt = new Date().toISOString();
  const draftFields = {
    id: createId(),
    name: createCopyName(source.name),
    step: 1,
    state: 'draft' as const,
    checklist: source.checklist.filter((item) => item.isCustom).map((item) => ({ ...item, done: false })),
    createdAt,
    updatedAt: createdAt,
  };
  return source.kind === 'blowIn'
    ? { ...source, ...draftFields, baseline: null, actualBlastNm3min: [] }
    : { ...source, ...draftFields, gasReadings: [], lostSystems: [] };
}
