import type { ReactElement } from 'react';
import { ProjectsTabScreen } from '@/components/dashboard/tools/ProjectsTabScreen';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';

export default function ProjectsRoute(): ReactElement {
  return (
    <PremiumGuard title="Projects" isTabRoot>
      <ProjectsTabScreen />
    </PremiumGuard>
  );
}
