import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';
import { NewRepairPlanScreen } from '@/components/projects/repairs/NewRepairPlanScreen';

export default function NewRepairPlanRoute(): ReactElement {
  return (
    <PremiumGuard title="New repair plan">
      <NewRepairPlanScreen />
    </PremiumGuard>
  );
}
