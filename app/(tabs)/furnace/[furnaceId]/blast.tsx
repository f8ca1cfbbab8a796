import type { ReactElement } from 'react';
import { BlastScreen } from '@/components/furnace/heat-balance/BlastScreen';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';
import { BlastRangeButton } from '@/components/operations/measurements/RangeButtons';

function BlastContent(props: FurnaceProps): ReactElement {
  return <BlastScreen {...props} rangeButton={<BlastRangeButton {...props} />} />;
}

export default function BlastRoute(): ReactElement {
  return (
    <TrialScope title="Blast and fuel">
      <FurnaceRoute title="Blast and fuel" screen={BlastContent} />
    </TrialScope>
  );
}
