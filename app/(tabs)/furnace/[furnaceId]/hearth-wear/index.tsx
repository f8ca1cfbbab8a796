import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { HearthWearScreen } from '@/components/operations/hearth-wear/HearthWearScreen';

export default function HearthWearRoute(): ReactElement {
  return <FurnaceRoute title="Hearth wear" screen={HearthWearScreen} />;
}
