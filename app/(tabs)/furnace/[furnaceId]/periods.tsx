import type { ReactElement } from 'react';
import { SavedPeriodsScreen } from '@/components/furnace/periods/SavedPeriodsScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function SavedPeriodsRoute(): ReactElement {
  return <FurnaceRoute title="Saved periods" screen={SavedPeriodsScreen} />;
}
