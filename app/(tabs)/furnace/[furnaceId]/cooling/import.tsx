import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CoolingImportScreen } from '@/components/operations/cooling/CoolingImportScreen';

export default function CoolingImportRoute(): ReactElement {
  return <FurnaceRoute title="Import" screen={CoolingImportScreen} />;
}
