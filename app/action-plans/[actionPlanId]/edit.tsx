import type { ReactElement } from 'react';
import { ActionPlanRoute } from '@/components/operations/action-plans/ActionPlanRoute';
import { StepEditorScreen } from '@/components/operations/action-plans/StepEditorScreen';

export default function StepEditorRoute(): ReactElement {
  return <ActionPlanRoute screen={StepEditorScreen} />;
}
