import { router } from 'expo-router';

/** Opens a plan for `furnaceId`. Without one, the plan opens on its open incident or the selected furnace. */
export function openActionPlan(actionPlanId: string, furnaceId: string | null = null): void {
  router.push({ pathname: `/action-plans/${actionPlanId}`, params: furnaceId ? { furnaceId } : {} });
}
