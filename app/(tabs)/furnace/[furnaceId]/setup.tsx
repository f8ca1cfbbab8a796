import type { ReactElement } from 'react';
import { FurnaceSetupScreen } from '@/components/furnace/FurnaceSetupScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function FurnaceSetupRoute(): ReactElement {
  return <FurnaceRoute title="Furnace setup" screen={FurnaceSetupScreen} />;
}
