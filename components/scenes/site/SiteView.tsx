import { lazy, type ReactElement } from 'react';
import { SceneViewport, type SceneViewportProps } from '@/components/scenes/SceneViewport';
import type { SiteLayout } from '@/lib/engine/project/calculateSiteLayout';
import type { FacilityType } from '@/lib/engine/project/facilityTypes';
import { describeSiteLayout } from '@/lib/features/projects/buildSitePlan';
import { getSitePose, listSiteLabels } from './frameSite';

const SiteScene = lazy(() => import('./SiteScene'));

const PICTURE_HEIGHT = 390;

interface SiteViewProps extends Partial<SceneViewportProps> {
  layout: SiteLayout;
  /** The plot that the camera flies to. Null shows the whole site. */
  focusedType: FacilityType | null;
}

export function SiteView({ layout, focusedType, ...viewportProps }: SiteViewProps): ReactElement {
  return (
    <SceneViewport
      description={describeSiteLayout(layout)}
      height={PICTURE_HEIGHT}
      pose={getSitePose(layout, focusedType)}
      poseKey={focusedType ?? 'site'}
      labels={focusedType ? [] : listSiteLabels(layout)}
      {...viewportProps}
    >
      <SiteScene layout={layout} />
    </SceneViewport>
  );
}
