import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChargingView } from '@/components/furnace/charging/ChargingView';
import { InteriorView, LABEL_COLUMN_SHIFT } from '@/components/furnace/interior/InteriorView';
import { SiteView } from '@/components/projects/studies/SiteView';
import { getChargingPose } from '@/lib/features/furnace/charging/chargingCamera';
import { getInteriorPose, listZoneLabels } from '@/lib/features/furnace/interior/interiorCamera';
import { createTourModels } from '@/lib/features/learning/tour/createTourModels';
import type { TourScene } from '@/lib/features/learning/tour/tourSteps';
import { getSitePose } from '@/lib/features/projects/studies/frameSite';

const FLIGHT_DURATION_MS = 2200;
/** The height of the header, captions, tool button and controls. */
const RESERVED_HEIGHT = 424;
const MIN_SCENE_HEIGHT = 210;
/** Shows the closed side of the furnace top from further away. */
const OUTSIDE_VIEW = { azimuthDeg: 110, zoom: 0.6 };
const HEARTH_ZONE_IDS = ['deadman', 'raceway', 'slag', 'iron'];

export function TourSceneView({ scene, isPaused }: { scene: TourScene; isPaused: boolean }): ReactElement {
  const [{ layout, charging, interior }] = useState(createTourModels);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = Math.max(MIN_SCENE_HEIGHT, windowHeight - insets.top - insets.bottom - RESERVED_HEIGHT);
  const viewportProps = { height, isPaused, isInteractive: false, flightDurationMs: FLIGHT_DURATION_MS };

  // A scene opens with a flight that continues from the neighboring step, which has another scene.
  switch (scene.kind) {
    case 'site':
      return (
        <SiteView
          {...viewportProps}
          layout={layout}
          focusedType={scene.facilityType}
          initialPose={scene.facilityType ? getSitePose(layout, 'blastFurnace') : undefined}
        />
      );
    case 'charging':
      return (
        <ChargingView
          {...viewportProps}
          charging={charging}
          initialPose={{ ...getChargingPose(charging), ...OUTSIDE_VIEW }}
        />
      );
    case 'interior':
      return (
        <InteriorView
          {...viewportProps}
          interior={interior}
          scenarioId={null}
          initialPose={{ ...getInteriorPose(interior.model, 'top'), zoom: 1.5 }}
        />
      );
    case 'hearth':
      return (
        <InteriorView
          {...viewportProps}
          interior={interior}
          scenarioId={null}
          pose={{ ...getInteriorPose(interior.model, 'hearth'), leftShift: LABEL_COLUMN_SHIFT }}
          poseKey="hearth"
          labels={listZoneLabels(interior).filter(({ id }) => HEARTH_ZONE_IDS.includes(id))}
        />
      );
  }
}
