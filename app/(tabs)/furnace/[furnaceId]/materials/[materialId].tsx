import type { ReactElement } from 'react';
import { MaterialScreen } from '@/components/burden/MaterialScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function MaterialRoute(): ReactElement {
  return <FurnaceRoute title="Material" screen={MaterialScreen} />;
}
