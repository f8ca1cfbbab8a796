import type { ReactElement } from 'react';
import { ComparisonScreen } from '@/components/furnace/periods/ComparisonScreen';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ComparisonFillRow } from '@/components/operations/measurements/CalculatorFillRows';

function ComparisonContent(props: FurnaceProps): ReactElement {
  return (
    <ComparisonScreen
      {...props}
      logRows={(['base', 'compared'] as const).map((side) => (
        <ComparisonFillRow key={side} {...props} side={side} />
      ))}
    />
  );
}

export default function ComparisonRoute(): ReactElement {
  return <FurnaceRoute title="Compare periods" screen={ComparisonContent} />;
}
