import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { SavedPeriodsScreen } from '@/components/furnace/periods/SavedPeriodsScreen';

export default function SavedPeriodsRoute(): ReactElement {
  return <FurnaceRoute title="Saved periods" screen={SavedPeriodsScreen} />;
}
