import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { ComparisonScreen } from '@/components/furnace/periods/ComparisonScreen';

export default function ComparisonRoute(): ReactElement {
  return <FurnaceRoute title="Compare periods" screen={ComparisonScreen} />;
}
