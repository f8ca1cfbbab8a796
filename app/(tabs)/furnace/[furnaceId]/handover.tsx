import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { HandoverScreen } from '@/components/operations/handover/HandoverScreen';

export default function HandoverRoute(): ReactElement {
  return <FurnaceRoute title="Shift handover" screen={HandoverScreen} />;
}
