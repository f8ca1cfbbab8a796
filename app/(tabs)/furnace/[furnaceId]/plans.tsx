import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { FurnacePlansScreen } from '@/components/plans/FurnacePlansScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function FurnacePlansRoute(): ReactElement {
  return (
    <PremiumGuard title="Planners">
      <FurnaceRoute title="Planners" screen={FurnacePlansScreen} />
    </PremiumGuard>
  );
}
