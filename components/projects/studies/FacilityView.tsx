import { lazy, type ReactElement } from 'react';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { SceneViewport, type SceneViewportProps } from '@/components/viewport/SceneViewport';
import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import { frameFacility } from '@/lib/scenes/projects/studies/frameFacility';

const FacilityScene = lazy(() => import('./FacilityScene'));

const MAX_PICTURE_HEIGHT = 330;

/** The labelled block view of one unit of a facility. */
export function FacilityView({
  type,
  count,
  size,
  ...viewportProps
}: FacilitySize & Partial<SceneViewportProps>): ReactElement {
  const { pose, labels } = frameFacility({ type, count, size });
  const width = useContainerWidth();
  return (
    <SceneViewport
      description={`${FACILITY_LABELS[type].name} in 3D: ${labels.map((label) => label.title).join(', ')}`}
      height={Math.min(MAX_PICTURE_HEIGHT, 0.85 * width)}
      pose={pose}
      labels={labels}
      {...viewportProps}
    >
      <FacilityScene type={type} count={count} size={size} />
    </SceneViewport>
  );
}
