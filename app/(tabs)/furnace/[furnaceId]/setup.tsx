import type { ReactElement } from 'react';
import { SendFurnaceCard } from '@/components/dashboard/sharing/SharingActions';
import { FurnaceSetupScreen } from '@/components/furnace/burden/FurnaceSetupScreen';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';

function SetupContent(props: FurnaceProps): ReactElement {
  return (
    <FurnaceSetupScreen {...props}>
      <SendFurnaceCard furnace={props.furnaceBurden.furnace} />
    </FurnaceSetupScreen>
  );
}

export default function FurnaceSetupRoute(): ReactElement {
  return <FurnaceRoute title="Furnace setup" screen={SetupContent} />;
}
