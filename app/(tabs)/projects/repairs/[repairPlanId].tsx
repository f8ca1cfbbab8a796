import type { ReactElement } from 'react';
import { RepairPlanScreen } from '@/components/projects/repairs/RepairPlanScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function RepairPlanRoute(): ReactElement {
  return (
    <PremiumGuard title="Repair plan">
      <RepairPlanScreen />
    </PremiumGuard>
  );
}
