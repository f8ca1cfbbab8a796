import type { StatusLabel } from '@/lib/display/figures';
import { formatDate } from '@/lib/display/formatDate';
import { describeGasAlert, listCurrentGasAdvice } from '@/lib/features/planners/blow-down/currentGas';
import { evaluateBlowDownPlan } from '@/lib/features/planners/blow-down/evaluateBlowDownPlan';
import { getGasBands } from '@/lib/features/planners/blow-down/gasLimits';
import { evaluateBlowInPlan } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import { resolvePlanBasis, type PlanFurnace } from '@/lib/features/planners/common/planBasis';
import { STATE_LABELS } from '@/lib/features/planners/common/planState';
import { areStepsValid, PLAN_STEPS } from '@/lib/features/planners/common/planSteps';
import type { Plan } from '@/lib/storage/tables/planners/plans';

interface PlanSummary {
  status: StatusLabel;
  /** A few words on the progress of the plan. */
  progress: string;
}

/** Returns the status of `plan` for today's `furnace`. Gas readings count even without a valid burden. */
export function summarizePlan(plan: Plan, furnace: PlanFurnace, nowMs: number): PlanSummary {
  const basis = resolvePlanBasis(furnace, plan.baseline);
  if (!basis.isOk) {
    const gasAdvice =
      plan.kind === 'blowDown'
        ? listCurrentGasAdvice(plan, getGasBands(plan, furnace.furnace.topType), nowMs)
        : [];
    return { status: describeGasAlert(gasAdvice) ?? STATE_LABELS.draft, progress: 'burden needs correcting' };
  }
  const { findings, checklist, status } =
    plan.kind === 'blowIn'
      ? evaluateBlowInPlan(plan, basis.value)
      : evaluateBlowDownPlan(plan, basis.value, nowMs);
  if (!areStepsValid(findings))
    return { status, progress: plan.baseline ? 'needs attention' : 'needs correcting' };
  const progressByState = {
    draft: `step ${plan.step} of ${PLAN_STEPS[plan.kind].length}`,
    ready: `${checklist.filter((item) => item.done).length} of ${checklist.length} checks`,
    done: formatDate(plan.updatedAt),
  };
  return { status, progress: progressByState[plan.state].replaceAll(' ', '\u00A0') };
}
