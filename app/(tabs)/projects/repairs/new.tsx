import type { ReactElement } from 'react';
import { NewRepairPlanScreen } from '@/components/projects/repairs/NewRepairPlanScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function NewRepairPlanRoute(): ReactElement {
  return (
    <PremiumGuard title="New repair plan">
      <NewRepairPlanScreen />
    </PremiumGuard>
  );
}
