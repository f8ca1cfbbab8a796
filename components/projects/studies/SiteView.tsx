import { lazy, type ReactElement } from 'react';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { SceneViewport, type SceneViewportProps } from '@/components/viewport/SceneViewport';
import type { SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import { describeSiteLayout } from '@/lib/features/projects/studies/buildSitePlan';
import { getSitePose, listSiteLabels } from '@/lib/features/projects/studies/frameSite';

const SiteScene = lazy(() => import('./SiteScene'));

const MAX_PICTURE_HEIGHT = 390;

interface SiteViewProps extends Partial<SceneViewportProps> {
  layout: SiteLayout;
  /** The plot that the camera flies to. Null shows the whole site. */
  focusedType: FacilityType | null;
}

export function SiteView({ layout, focusedType, ...viewportProps }: SiteViewProps): ReactElement {
  const width = useContainerWidth();
  return (
    <SceneViewport
      description={describeSiteLayout(layout)}
      height={Math.min(MAX_PICTURE_HEIGHT, width)}
      pose={getSitePose(layout, focusedType)}
      poseKey={focusedType ?? 'site'}
      labels={listSiteLabels(layout, focusedType)}
      {...viewportProps}
    >
      <SiteScene layout={layout} focusedType={focusedType} />
    </SceneViewport>
  );
}
