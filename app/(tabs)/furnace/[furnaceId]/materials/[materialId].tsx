import type { ReactElement } from 'react';
import { MaterialScreen } from '@/components/furnace/burden/MaterialScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

export default function MaterialRoute(): ReactElement {
  return (
    <TrialScope title="Material">
      <FurnaceRoute title="Material" screen={MaterialScreen} />
    </TrialScope>
  );
}
