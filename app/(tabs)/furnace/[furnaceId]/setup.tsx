import type { ReactElement } from 'react';
import { FurnaceSetupScreen } from '@/components/furnace/burden/FurnaceSetupScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function FurnaceSetupRoute(): ReactElement {
  return <FurnaceRoute title="Furnace setup" screen={FurnaceSetupScreen} />;
}
