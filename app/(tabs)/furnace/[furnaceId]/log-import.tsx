import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { LogImportScreen } from '@/components/operations/log-import/LogImportScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function LogImportRoute(): ReactElement {
  return (
    <PremiumGuard title="Import">
      <FurnaceRoute title="Import" screen={LogImportScreen} />
    </PremiumGuard>
  );
}
