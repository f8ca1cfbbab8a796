import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { WearImportScreen } from '@/components/operations/hearth-wear/WearImportScreen';

export default function WearImportRoute(): ReactElement {
  return <FurnaceRoute title="Import" screen={WearImportScreen} />;
}
