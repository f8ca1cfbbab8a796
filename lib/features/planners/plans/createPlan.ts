import type { BlowDownPurpose } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowInPurpose } from '@/lib/engine/planners/blow-in/blowInInputs';
import { getDefaultPlanName, PLAN_NUMBER_PATTERN } from '@/lib/features/planners/common/planState';
import { createCopyName } from '@/lib/inputs/names';
import { createId } from '@/lib/storage/createId';
import {
  planSchema,
  type BlowDownPlan,
  type BlowInPlan,
  type Plan,
} from '@/lib/storage/tables/planners/plans';

export type PlanScope =
  | { kind: 'blowIn'; purpose?: BlowInPurpose; inputs?: Partial<BlowInPlan['inputs']> }
  | {
      kind: 'blowDown';
      purpose?: BlowDownPurpose;
      inputs?: Partial<BlowDownPlan['inputs']>;
      options?: Partial<BlowDownPlan['options']>;
    };

/** Returns an unsaved draft with empty inputs. */
export function createPlan(furnaceId: string, scope: PlanScope, name?: string): Plan {
  const createdAt = new Date().toISOString();
  const storedPlan = planSchema.parse({
    ...scope,
    id: createId(),
    furnaceId,
    name: '',
    createdAt,
    updatedAt: createdAt,
  });
  const plan = storedPlan.kind === 'blowIn' ? storedPlan : { ...storedPlan, gasReadings: [] };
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
    ticks: {},
    baseline: null,
    createdAt,
    updatedAt: createdAt,
  };
  return source.kind === 'blowIn'
    ? { ...source, ...draftFields, actualBlastByHour: {} }
    : { ...source, ...draftFields, gasReadings: [], lostSystems: [] };
}

/** Returns `plan` with a number after its name, higher than that of any of the furnace's `otherPlans`. */
export function numberPlanName(plan: Plan, otherPlans: readonly Plan[]): Plan {
  const numbers = otherPlans.map(({ name }) => Number(PLAN_NUMBER_PATTERN.exec(name)?.[0] ?? 1));
  return numbers.length === 0 ? plan : { ...plan, name: `${plan.name} ${Math.max(...numbers) + 1}` };
}
