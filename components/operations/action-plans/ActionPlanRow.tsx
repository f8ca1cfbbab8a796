import type { ReactElement } from 'react';
import { openActionPlan } from '@/components/navigation/openActionPlan';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ActionPlan, ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';
import { getActionPlanIcon } from './actionPlanIcons';
import { useActionPlans } from './useActionPlans';

interface LinkProps {
  furnaceId?: string | null;
  /** Default: the plan's first sign. */
  subtitle?: string;
}

export function ActionPlanRow({ plan, furnaceId, subtitle }: LinkProps & { plan: ActionPlan }): ReactElement {
  return (
    <ListRow
      icon={getActionPlanIcon(plan.id)}
      title={plan.title}
      subtitle={subtitle ?? plan.signs[0]}
      onPress={() => openActionPlan(plan.id, furnaceId)}
    />
  );
}

export function ActionPlanLinks({
  actionPlanIds,
  ...link
}: LinkProps & { actionPlanIds: readonly ActionPlanId[] }): ReactElement {
  const { plans: allPlans } = useActionPlans();
  const plans = actionPlanIds.flatMap((id) => findActionPlan(id, allPlans) ?? []);
  return (
    <ListCard>
      {plans.map((plan) => (
        <ActionPlanRow key={plan.id} plan={plan} {...link} />
      ))}
    </ListCard>
  );
}
