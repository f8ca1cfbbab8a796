import type { ReactElement } from 'react';
import { PremiumActiveScreen } from '@/components/premium/PremiumActiveScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function PremiumRoute(): ReactElement {
  return (
    <PremiumGuard title="Premium">
      <PremiumActiveScreen />
    </PremiumGuard>
  );
}
