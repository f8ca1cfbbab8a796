import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { FurnacePlansScreen } from '@/components/planners/plans/FurnacePlansScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function FurnacePlansRoute(): ReactElement {
  return (
    <PremiumGuard title="Planners">
      <FurnaceRoute title="Planners" screen={FurnacePlansScreen} />
    </PremiumGuard>
  );
}
