import type { ReactElement } from 'react';
import { BandsScreen } from '@/components/furnace/burden/BandsScreen';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { SlagRangeButton } from '@/components/operations/measurements/RangeButtons';

function BandsContent(props: FurnaceProps): ReactElement {
  return <BandsScreen {...props} rangeButton={<SlagRangeButton {...props} />} />;
}

export default function BandsRoute(): ReactElement {
  return <FurnaceRoute title="Slag bands" screen={BandsContent} />;
}
