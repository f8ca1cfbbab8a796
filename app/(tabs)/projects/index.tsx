import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { ProjectsTabScreen } from '@/components/projects/ProjectsTabScreen';

export default function ProjectsRoute(): ReactElement {
  return (
    <PremiumGuard title="Projects" isTabRoot>
      <ProjectsTabScreen />
    </PremiumGuard>
  );
}
