import { createPlan } from '@/lib/features/planners/plans/createPlan';
import { MAX_NAME_LENGTH } from '@/lib/inputs/names';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Plan } from '@/lib/storage/tables/planners/plans';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import { evaluateRepairPlan } from './evaluateRepairPlan';

export const PLAN_LINKS = [
  { kind: 'blowDown', field: 'blowDownPlanId', label: 'Blow-down plan' },
  { kind: 'blowIn', field: 'blowInPlanId', label: 'Blow-in plan' },
] as const;

export type PlanLink = (typeof PLAN_LINKS)[number];

export interface LinkTargets {
  furnaces: Furnace[];
  plans: Plan[];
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

/** The longest outage with a hot hearth. After it, the furnace is refilled. Evidence level: practice. */
const MAX_HOT_HEARTH_DAYS = 7;

function createScopedPlan(
  furnaceId: string,
  { scope }: RepairPlan,
  kind: Plan['kind'],
  outageDays: number,
): Plan {
  const isHearthHot = scope === 'repair' && outageDays <= MAX_HOT_HEARTH_DAYS;
  if (kind === 'blowIn')
    return createPlan(
      furnaceId,
      isHearthHot
        ? { kind, purpose: 'longStop', inputs: { stopDays: outageDays } }
        : { kind, purpose: 'new' },
    );
  const inputs = { outageDays };
  if (scope !== 'repair') return createPlan(furnaceId, { kind, purpose: 'reline', inputs });
  return createPlan(
    furnaceId,
    isHearthHot
      ? { kind, purpose: 'stack', inputs }
      : { kind, purpose: 'longStop', inputs, options: { isBanked: false } },
  );
}

/** Returns an unsaved plan of `kind` that fits the scope and the outage of `repairPlan`, and is named after it. */
export function createLinkedPlan(furnaceId: string, repairPlan: RepairPlan, kind: Plan['kind']): Plan {
  const { schedule } = evaluateRepairPlan(repairPlan);
  const outageDays = Math.max(1, schedule.isOk ? schedule.value.outageDays : 0);
  const name = `${kind === 'blowIn' ? 'Blow-in' : 'Blow-down'}: ${repairPlan.name}`.slice(0, MAX_NAME_LENGTH);
  return { ...createScopedPlan(furnaceId, repairPlan, kind, outageDays), name };
}
