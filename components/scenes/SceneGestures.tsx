import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CameraAdjustment } from '@/lib/scenes/cameraPose';

const DEGREES_PER_DP = 0.45;
/** A drag that starts sideways rotates the scene; one that starts vertically scrolls the screen. */
const ACTIVATION_DISTANCE = 8;

interface SceneGesturesProps {
  description: string;
  isEnabled: boolean;
  onAdjust: (change: Partial<CameraAdjustment>) => void;
}

export function SceneGestures({
  description,
  isEnabled,
  onAdjust,
  children,
}: PropsWithChildren<SceneGesturesProps>): ReactElement {
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onChange(({ changeX, changeY }) =>
      onAdjust({ azimuthDeg: -changeX * DEGREES_PER_DP, elevationDeg: changeY * DEGREES_PER_DP }),
    );
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .runOnJS(true)
    .onChange(({ scaleChange }) => onAdjust({ zoom: scaleChange }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="img"
        aria-label={description}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.canvas}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The native canvas claims every touch that reaches it.
  canvas: { flex: 1, pointerEvents: 'none' },
});
