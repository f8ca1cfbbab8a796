import type { ReactElement } from 'react';
import { PremiumActiveScreen } from '@/components/system/premium/PremiumActiveScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function PremiumRoute(): ReactElement {
  return (
    <PremiumGuard title="Premium">
      <PremiumActiveScreen />
    </PremiumGuard>
  );
}
