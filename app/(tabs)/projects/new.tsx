import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { NewProjectScreen } from '@/components/projects/NewProjectScreen';

export default function NewProjectRoute(): ReactElement {
  return (
    <PremiumGuard title="New study">
      <NewProjectScreen />
    </PremiumGuard>
  );
}
