import type { ReactElement } from 'react';
import { ActionPlanRoute } from '@/components/action-plans/ActionPlanRoute';
import { StepEditorScreen } from '@/components/action-plans/StepEditorScreen';

export default function StepEditorRoute(): ReactElement {
  return <ActionPlanRoute screen={StepEditorScreen} />;
}
