import type { ReactElement } from 'react';
import { StockScreen } from '@/components/furnace/burden/StockScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

export default function StockRoute(): ReactElement {
  return (
    <TrialScope title="Stock">
      <FurnaceRoute title="Stock" screen={StockScreen} />
    </TrialScope>
  );
}
