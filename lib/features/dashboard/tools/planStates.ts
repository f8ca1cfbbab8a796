import { formatCount } from '@/lib/display/formatNumber';
import { compareUrgency, isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { describeGasAlert, listCurrentGasAdvice } from '@/lib/features/planners/blow-down/currentGas';
import { getGasBands } from '@/lib/features/planners/blow-down/gasLimits';
import { findPlanFurnace } from '@/lib/features/planners/common/planBasis';
import { summarizePlan } from '@/lib/features/planners/plans/summarizePlan';
import { countRecipes } from '@/lib/storage/tables/furnace/recipes';
import { listPlans, type Plan } from '@/lib/storage/tables/planners/plans';
import type { ToolAlert, ToolContext, ToolState, ToolStates } from './toolState';

/** Returns the most urgent gas advice of `plan`, or else its state if it is running. */
async function listPlanAlerts(
  { connection, furnaceBurden, nowMs }: ToolContext,
  plan: Plan,
): Promise<ToolAlert[]> {
  const route = `/plans/${plan.id}`;
  const gasAdvice =
    plan.kind === 'blowDown'
      ? listCurrentGasAdvice(plan, getGasBands(plan, furnaceBurden.furnace.topType), nowMs)
      : [];
  const gasStatus = describeGasAlert(gasAdvice);
  if (gasStatus)
    return [
      { tone: gasStatus.tone, title: `${gasStatus.label}: ${plan.name}`, text: gasAdvice[0].text, route },
    ];
  const planFurnace =
    plan.baseline && plan.state !== 'done' && (await findPlanFurnace(connection, plan.furnaceId));
  if (!planFurnace) return [];
  const { status, progress } = summarizePlan(plan, planFurnace, nowMs);
  return [{ tone: status.tone, title: plan.name, text: `${status.label} · ${progress}`, route }];
}

async function describePlannerState(context: ToolContext, plans: readonly Plan[]): Promise<ToolState> {
  if (plans.length === 0) return {};
  const alerts = (await Promise.all(plans.map((plan) => listPlanAlerts(context, plan)))).flat();
  const worst = alerts.sort(compareUrgency).at(0);
  return {
    status: worst && { tone: worst.tone, label: isAlarm(worst) ? 'Check' : 'Running' },
    reading: { value: formatCount(plans.length, 'plan'), note: plans[0].name },
    alerts,
  };
}

export async function readPlannerStates(context: ToolContext): Promise<ToolStates> {
  const { records } = await listPlans(context.connection, { furnaceId: context.furnaceBurden.furnace.id });
  const selectPlans = (kind: Plan['kind']): Plan[] => records.filter((plan) => plan.kind === kind);
  return {
    blowIn: await describePlannerState(context, selectPlans('blowIn')),
    blowDown: await describePlannerState(context, selectPlans('blowDown')),
  };
}

export async function readRecipeStates({ connection, furnaceBurden }: ToolContext): Promise<ToolStates> {
  const count = await countRecipes(connection, furnaceBurden.furnace.id);
  return count > 0 ? { recipes: { reading: { value: formatCount(count, 'recipe'), note: 'saved' } } } : {};
}
