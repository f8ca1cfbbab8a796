import type { ReactElement } from 'react';
import { MaterialScreen } from '@/components/furnace/burden/MaterialScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function MaterialRoute(): ReactElement {
  return <FurnaceRoute title="Material" screen={MaterialScreen} />;
}
