import type { ReactElement } from 'react';
import { NewProjectScreen } from '@/components/projects/studies/NewProjectScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function NewProjectRoute(): ReactElement {
  return (
    <PremiumGuard title="New study">
      <NewProjectScreen />
    </PremiumGuard>
  );
}
