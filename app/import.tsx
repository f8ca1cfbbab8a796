import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/import/ImportScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function ImportRoute(): ReactElement {
  return (
    <PremiumGuard title="Import">
      <ImportScreen />
    </PremiumGuard>
  );
}
