import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { HandoverScreen } from '@/components/handover/HandoverScreen';

export default function HandoverRoute(): ReactElement {
  return <FurnaceRoute title="Shift handover" screen={HandoverScreen} />;
}
