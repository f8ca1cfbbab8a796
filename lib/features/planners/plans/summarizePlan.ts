import { formatDate } from '@/lib/display/formatDate';
import { evaluateBlowDownPlan } from '@/lib/features/planners/blow-down/evaluateBlowDownPlan';
import { evaluateBlowInPlan } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import { getBaseline, resolvePlanBasis, type PlanFurnace } from '@/lib/features/planners/common/planBasis';
import { areStepsValid, PLAN_STEPS } from '@/lib/features/planners/common/planSteps';
import type { Plan } from '@/lib/storage/tables/planners/plans';

/** Returns the state of `plan` for today's `furnace`, and a few words on its progress. */
export function summarizePlan(plan: Plan, furnace: PlanFurnace): { state: Plan['state']; progress: string } {
  const basis = resolvePlanBasis(furnace, getBaseline(plan));
  if (!basis.isOk) return { state: 'draft', progress: 'burden needs correcting' };
  const { findings, checklist } =
    plan.kind === 'blowIn' ? evaluateBlowInPlan(plan, basis.value) : evaluateBlowDownPlan(plan, basis.value);
  if (!areStepsValid(findings)) return { state: 'draft', progress: 'needs correcting' };

  const progressByState = {
    draft: `step ${plan.step} of ${PLAN_STEPS[plan.kind].length}`,
    ready: `${checklist.filter((item) => item.done).length} of ${checklist.length} checks`,
    done: formatDate(plan.updatedAt),
  };
  return { state: plan.state, progress: progressByState[plan.state].replaceAll(' ', '\u00A0') };
}
