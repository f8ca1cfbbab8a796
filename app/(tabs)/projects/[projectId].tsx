import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';
import { ProjectScreen } from '@/components/projects/studies/ProjectScreen';

export default function ProjectRoute(): ReactElement {
  return (
    <PremiumGuard title="Feasibility study">
      <ProjectScreen />
    </PremiumGuard>
  );
}
