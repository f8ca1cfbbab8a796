import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { RepairPlanScreen } from '@/components/repairs/RepairPlanScreen';

export default function RepairPlanRoute(): ReactElement {
  return (
    <PremiumGuard title="Repair plan">
      <RepairPlanScreen />
    </PremiumGuard>
  );
}
