import type { ReactElement } from 'react';
import { BlastScreen } from '@/components/furnace/heat-balance/BlastScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

export default function BlastRoute(): ReactElement {
  return (
    <TrialScope title="Blast and fuel">
      <FurnaceRoute title="Blast and fuel" screen={BlastScreen} />
    </TrialScope>
  );
}
