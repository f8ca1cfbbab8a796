import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { SavedPeriodsScreen } from '@/components/periods/SavedPeriodsScreen';

export default function SavedPeriodsRoute(): ReactElement {
  return <FurnaceRoute title="Saved periods" screen={SavedPeriodsScreen} />;
}
