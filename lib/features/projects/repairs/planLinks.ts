import { createPlan } from '@/lib/features/planners/plans/createPlan';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Plan } from '@/lib/storage/tables/planners/plans';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';

export const PLAN_LINKS = [
  { kind: 'blowDown', field: 'blowDownPlanId', label: 'Blow-down plan' },
  { kind: 'blowIn', field: 'blowInPlanId', label: 'Blow-in plan' },
] as const;

export type PlanLink = (typeof PLAN_LINKS)[number];

export interface LinkTargets {
  furnaces: Furnace[];
  plans: Plan[];
}

/** Returns an unsaved plan of `kind` whose purpose suits `scope`. A repair keeps the old hearth and its coke. */
export function createLinkedPlan(furnaceId: string, scope: RepairPlan['scope'], kind: Plan['kind']): Plan {
  const isHearthKept = scope === 'repair';
  return createPlan(
    furnaceId,
    kind === 'blowDown'
      ? { kind, purpose: isHearthKept ? 'stack' : 'reline' }
      : { kind, purpose: isHearthKept ? 'longStop' : 'new' },
  );
}

/** Returns one line for each link that `repairPlan` has. */
export function describeLinks(repairPlan: RepairPlan, { furnaces, plans }: LinkTargets): string[] {
  return [
    ...furnaces.filter(({ id }) => id === repairPlan.furnaceId).map(({ name }) => `Furnace: ${name}`),
    ...PLAN_LINKS.flatMap(({ field, label }) =>
      plans.filter(({ id }) => id === repairPlan[field]).map(({ name }) => `${label}: ${name}`),
    ),
  ];
}
