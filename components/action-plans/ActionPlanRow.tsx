import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { ActionPlan } from '@/lib/features/action-plans/actionPlan';
import { ACTION_PLAN_ICONS } from './actionPlanIcons';
import { openActionPlan } from './openActionPlan';

export function ActionPlanRow({
  plan,
  furnaceId,
}: {
  plan: ActionPlan;
  furnaceId?: string | null;
}): ReactElement {
  return (
    <ListRow
      icon={ACTION_PLAN_ICONS[plan.id]}
      title={plan.title}
      subtitle={plan.signs[0]}
      onPress={() => openActionPlan(plan.id, furnaceId)}
    />
  );
}
