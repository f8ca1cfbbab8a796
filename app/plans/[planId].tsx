import type { ReactElement } from 'react';
import { PlanScreen } from '@/components/planners/plans/PlanScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function PlanRoute(): ReactElement {
  return (
    <PremiumGuard title="Planners">
      <PlanScreen />
    </PremiumGuard>
  );
}
