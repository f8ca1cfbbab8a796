import type { ReactElement } from 'react';
import { ActionPlanRoute } from '@/components/action-plans/ActionPlanRoute';
import { ActionPlanScreen } from '@/components/action-plans/ActionPlanScreen';

export default function ActionPlanStepsRoute(): ReactElement {
  return <ActionPlanRoute screen={ActionPlanScreen} />;
}
