import type { ComponentProps, ReactElement } from 'react';
import type { BurdenResultRows } from '@/components/furnace/burden/BurdenResults';
import { BurdenScreen } from '@/components/furnace/burden/BurdenScreen';
import { BurdenCostRow } from '@/components/furnace/burden-cost/BurdenCostRow';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';
import { MeasuredRows } from '@/components/operations/measurements/MeasuredRows';

function ResultRows(props: ComponentProps<BurdenResultRows>): ReactElement {
  return (
    <>
      <MeasuredRows {...props} />
      <BurdenCostRow {...props} />
    </>
  );
}

function BurdenContent(props: FurnaceProps): ReactElement {
  return <BurdenScreen {...props} ResultRows={ResultRows} />;
}

export default function BurdenRoute(): ReactElement {
  return (
    <TrialScope title="Burden and charge">
      <FurnaceRoute title="Burden and charge" screen={BurdenContent} />
    </TrialScope>
  );
}
