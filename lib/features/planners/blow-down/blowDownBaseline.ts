import { resolveFurnaceBurden, type PlanBasis } from '@/lib/features/planners/common/planBasis';
import type { CheckId } from '@/lib/features/planners/common/standardChecks';
import type { BlowDownPlan } from '@/lib/storage/tables/planners/plans';

/** A tick on one of these says that the furnace has left its normal burden. */
const CHARGED_CHECK_IDS: CheckId[] = ['coalReplacedBy', 'stopBurdenCharged', 'bankingBurdenCharged'];

/** Stores the furnace in `plan`, so that later edits of its burden do not change the plan. */
export function startBlowDown(plan: BlowDownPlan, basis: PlanBasis, startedAt: string): BlowDownPlan {
  const { ironFlowTPerMin, residualSlagM } = basis.hearth;
  const furnaceBurden = resolveFurnaceBurden(basis.furnaceBurden);
  return {
    ...plan,
    baseline: plan.baseline ?? { startedAt, furnaceBurden, casting: { ironFlowTPerMin, residualSlagM } },
  };
}

/** Returns whether the log or the checklist of `plan` shows that it is being carried out. */
export function hasStartEvidence({ gasReadings, lostSystems, ticks }: BlowDownPlan): boolean {
  return gasReadings.length > 0 || lostSystems.length > 0 || CHARGED_CHECK_IDS.some((id) => ticks[id]);
}
