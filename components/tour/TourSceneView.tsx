import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChargingView } from '@/components/charging/ChargingView';
import { InteriorView } from '@/components/interior/InteriorView';
import { SiteView } from '@/components/scenes/site/SiteView';
import { getInteriorPose } from '@/lib/features/interior/interiorCamera';
import { createTourModels } from '@/lib/features/tour/createTourModels';
import type { TourScene } from '@/lib/features/tour/tourSteps';

const FLIGHT_DURATION_MS = 2200;
/** The height of the header, captions, tool button and controls. */
const RESERVED_HEIGHT = 424;
const MIN_SCENE_HEIGHT = 210;

export function TourSceneView({ scene, isPaused }: { scene: TourScene; isPaused: boolean }): ReactElement {
  const [{ layout, charging, interior }] = useState(createTourModels);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = Math.max(MIN_SCENE_HEIGHT, windowHeight - insets.top - insets.bottom - RESERVED_HEIGHT);
  const viewportProps = { height, isPaused, isInteractive: false, flightDurationMs: FLIGHT_DURATION_MS };

  switch (scene.kind) {
    case 'site':
      return <SiteView {...viewportProps} layout={layout} focusedType={scene.facilityType} />;
    case 'charging':
      return <ChargingView {...viewportProps} charging={charging} />;
    case 'interior':
      return <InteriorView {...viewportProps} interior={interior} scenarioId={null} />;
    case 'hearth':
      return (
        <InteriorView
          {...viewportProps}
          interior={interior}
          scenarioId={null}
          pose={getInteriorPose(interior.model, 'hearth')}
          poseKey="hearth"
          labels={[]}
        />
      );
  }
}
