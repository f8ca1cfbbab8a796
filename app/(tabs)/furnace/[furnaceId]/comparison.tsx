import type { ReactElement } from 'react';
import { ComparisonScreen } from '@/components/furnace/periods/ComparisonScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function ComparisonRoute(): ReactElement {
  return <FurnaceRoute title="Compare periods" screen={ComparisonScreen} />;
}
