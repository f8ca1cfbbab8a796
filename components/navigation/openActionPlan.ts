import { router } from 'expo-router';

/** The `furnaceId` route parameter of a plan that is followed for no furnace. */
export const NO_FURNACE_ID = 'none';

/** Opens a plan for `furnaceId`. Without one, the plan opens on the selected furnace. */
export function openActionPlan(actionPlanId: string, furnaceId: string | null = null): void {
  router.push({ pathname: `/action-plans/${actionPlanId}`, params: furnaceId ? { furnaceId } : {} });
}
