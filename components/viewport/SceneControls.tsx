import MoveVertical from 'lucide-react-native/icons/move-vertical';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ELEVATION_LIMITS_DEG, NO_ADJUSTMENT, ZOOM_LIMITS } from '@/lib/scenes/cameraPose';
import type { SceneCamera } from './useCameraFlight';

const ROTATION_STEP_DEG = 30;
const TILT_STEP_DEG = 20;
const ZOOM_STEP = 1.4;

/** The button equivalents of the drag and pinch gestures. Tilt wraps from the top view to the side view. */
export function SceneControls({ camera }: { camera: SceneCamera }): ReactElement {
  const { pose, adjustment, adjustCamera, resetCamera } = camera;
  const isTopView = Math.round(pose.elevationDeg) >= ELEVATION_LIMITS_DEG.max;
  return (
    <Row style={styles.bar}>
      <IconButton
        label="Rotate left"
        icon={RotateCw}
        onPress={() => adjustCamera({ azimuthDeg: ROTATION_STEP_DEG })}
      />
      <IconButton
        label="Rotate right"
        icon={RotateCcw}
        onPress={() => adjustCamera({ azimuthDeg: -ROTATION_STEP_DEG })}
      />
      <IconButton
        label="Tilt"
        icon={MoveVertical}
        onPress={() => adjustCamera({ elevationDeg: isTopView ? -ELEVATION_LIMITS_DEG.max : TILT_STEP_DEG })}
      />
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        isDisabled={adjustment.zoom <= ZOOM_LIMITS.min}
        onPress={() => adjustCamera({ zoom: 1 / ZOOM_STEP })}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        isDisabled={adjustment.zoom >= ZOOM_LIMITS.max}
        onPress={() => adjustCamera({ zoom: ZOOM_STEP })}
      />
      <IconButton
        label="Reset view"
        icon={Scan}
        isDisabled={adjustment === NO_ADJUSTMENT}
        onPress={resetCamera}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-evenly' },
});
