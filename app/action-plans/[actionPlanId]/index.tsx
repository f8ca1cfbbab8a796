import type { ReactElement } from 'react';
import { ActionPlanRoute } from '@/components/operations/action-plans/ActionPlanRoute';
import { ActionPlanScreen } from '@/components/operations/action-plans/ActionPlanScreen';

export default function ActionPlanStepsRoute(): ReactElement {
  return <ActionPlanRoute screen={ActionPlanScreen} />;
}
