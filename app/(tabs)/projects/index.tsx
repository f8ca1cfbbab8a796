import type { ReactElement } from 'react';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';
import { ProjectsTabScreen } from '@/components/projects/studies/ProjectsTabScreen';

export default function ProjectsRoute(): ReactElement {
  return (
    <PremiumGuard title="Projects" isTabRoot>
      <ProjectsTabScreen />
    </PremiumGuard>
  );
}
