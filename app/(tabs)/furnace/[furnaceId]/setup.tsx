import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { FurnaceSetupScreen } from '@/components/furnace/setup/FurnaceSetupScreen';

export default function FurnaceSetupRoute(): ReactElement {
  return <FurnaceRoute title="Furnace setup" screen={FurnaceSetupScreen} />;
}
