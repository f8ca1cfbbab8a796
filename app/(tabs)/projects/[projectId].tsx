import type { ReactElement } from 'react';
import { ProjectScreen } from '@/components/projects/studies/ProjectScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function ProjectRoute(): ReactElement {
  return (
    <PremiumGuard title="Feasibility study">
      <ProjectScreen />
    </PremiumGuard>
  );
}
