import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { ComparisonScreen } from '@/components/periods/ComparisonScreen';

export default function ComparisonRoute(): ReactElement {
  return <FurnaceRoute title="Compare periods" screen={ComparisonScreen} />;
}
