import type { ReactElement } from 'react';
import { PlanScreen } from '@/components/plans/PlanScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function PlanRoute(): ReactElement {
  return (
    <PremiumGuard title="Planners">
      <PlanScreen />
    </PremiumGuard>
  );
}
