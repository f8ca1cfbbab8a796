import type { ReactElement } from 'react';
import { BurdenScreen } from '@/components/furnace/burden/BurdenScreen';
import { BurdenCostRow } from '@/components/furnace/burden-cost/BurdenCostRow';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

function BurdenContent(props: FurnaceProps): ReactElement {
  return <BurdenScreen {...props} ResultRows={BurdenCostRow} />;
}

export default function BurdenRoute(): ReactElement {
  return (
    <TrialScope title="Burden and charge">
      <FurnaceRoute title="Burden and charge" screen={BurdenContent} />
    </TrialScope>
  );
}
