import type { BlowDownPurpose } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowInPurpose } from '@/lib/engine/planners/blow-in/blowInInputs';
import { getDefaultPlanName } from '@/lib/features/planners/common/planState';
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
    createdAt,
    updatedAt: createdAt,
  };
  return source.kind === 'blowIn'
    ? { ...source, ...draftFields, baseline: null, actualBlastByHour: {} }
    : { ...source, ...draftFields, gasReadings: [], lostSystems: [] };
}
