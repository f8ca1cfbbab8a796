import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';
import { RepairPlanScreen } from '@/components/projects/repairs/RepairPlanScreen';

export default function RepairPlanRoute(): ReactElement {
  return (
    <PremiumGuard title="Repair plan">
      <RepairPlanScreen />
    </PremiumGuard>
  );
}
