import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { ActionPlan } from '@/lib/features/operations/action-plans/actionPlan';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';

export interface ActionPlanProps {
  plan: ActionPlan;
}

/** Passes the plan of the route's `actionPlanId` to `screen`. An unknown id leads to the list of plans. */
export function ActionPlanRoute({
  screen: PlanScreen,
}: {
  screen: ComponentType<ActionPlanProps>;
}): ReactElement {
  const { actionPlanId } = useLocalSearchParams<{ actionPlanId: string }>();
  const plan = findActionPlan(actionPlanId);
  return plan ? <PlanScreen key={plan.id} plan={plan} /> : <Redirect href="/action-plans" />;
}
