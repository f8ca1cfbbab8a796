import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { NewRepairPlanScreen } from '@/components/repairs/NewRepairPlanScreen';

export default function NewRepairPlanRoute(): ReactElement {
  return (
    <PremiumGuard title="New repair plan">
      <NewRepairPlanScreen />
    </PremiumGuard>
  );
}
