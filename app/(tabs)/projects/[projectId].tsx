import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { ProjectScreen } from '@/components/projects/ProjectScreen';

export default function ProjectRoute(): ReactElement {
  return (
    <PremiumGuard title="Feasibility study">
      <ProjectScreen />
    </PremiumGuard>
  );
}
