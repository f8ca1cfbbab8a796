import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';
import { NewProjectScreen } from '@/components/projects/studies/NewProjectScreen';

export default function NewProjectRoute(): ReactElement {
  return (
    <PremiumGuard title="New study">
      <NewProjectScreen />
    </PremiumGuard>
  );
}
