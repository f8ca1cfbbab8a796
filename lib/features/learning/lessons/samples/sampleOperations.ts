import { MS_PER_MINUTE } from '@/lib/core/constants';
import { calculateHearthLevel, type HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import type { Salamander } from '@/lib/engine/planners/blow-down/calculateSalamander';
import type { DescentPlan } from '@/lib/engine/planners/blow-down/planDescent';
import type { BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import type { HearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { evaluateBlowDownPlan } from '@/lib/features/planners/blow-down/evaluateBlowDownPlan';
import { evaluateBlowInPlan } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import { resolvePlanBasis, type PlanBasis } from '@/lib/features/planners/common/planBasis';
import { createPlan } from '@/lib/features/planners/plans/createPlan';
import { shiftSettingsSchema } from '@/lib/storage/tables/operations/shiftSettings';
import { cacheValue, unwrapResult } from './sampleResults';

const resolveSampleBasis = cacheValue((): PlanBasis => {
  const sample = createSampleFurnace();
  const furnaceId = sample.furnace.id;
  const shiftSettings = shiftSettingsSchema.parse({ id: furnaceId, furnaceId });
  return unwrapResult(resolvePlanBasis({ ...sample, shiftSettings }, null));
});

/** Returns the sample hearth `closedMin` minutes after a dry cast that ended at time 0. */
export function calculateSampleHearth(closedMin: number): { hearth: HearthSettings; level: HearthLevel } {
  const { hearth } = resolveSampleBasis();
  const noOutflow = { outflows: [], tappedTotal: null };
  const events = {
    dryTimesMs: [0],
    initialProductionTph: hearth.defaultProductionTph,
    rateChanges: [],
    iron: noOutflow,
    slag: noOutflow,
  };
  return { hearth, level: calculateHearthLevel(hearth, events, closedMin * MS_PER_MINUTE) };
}

export const planSampleBlowIn = cacheValue((): BlowInResult => {
  const basis = resolveSampleBasis();
  const plan = createPlan(basis.furnaceBurden.furnace.id, { kind: 'blowIn', purpose: 'new' });
  if (plan.kind !== 'blowIn') throw new Error(`Expected plan kind blowIn, got ${plan.kind}`);
  return unwrapResult(evaluateBlowInPlan(plan, basis).outcome);
});

export const planSampleBlowDown = cacheValue((): DescentPlan & { salamander: Salamander } => {
  const basis = resolveSampleBasis();
  const plan = createPlan(basis.furnaceBurden.furnace.id, { kind: 'blowDown', purpose: 'reline' });
  if (plan.kind !== 'blowDown') throw new Error(`Expected plan kind blowDown, got ${plan.kind}`);
  const result = unwrapResult(evaluateBlowDownPlan(plan, basis, 0).outcome);
  if (result.method !== 'descent' || !result.salamander)
    throw new Error(`Expected a descent with a salamander, got method ${result.method}`);
  return { ...result, salamander: result.salamander };
});
