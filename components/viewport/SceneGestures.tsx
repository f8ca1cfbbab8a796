import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point } from '@/lib/charts/drawing';
import type { CameraChange, ViewportSize } from '@/lib/scenes/cameraPose';

const DEGREES_PER_DP = 0.45;
/** A drag that starts sideways rotates the scene; one that starts vertically scrolls the screen. */
const ACTIVATION_DISTANCE = 8;
const DOUBLE_TAP_ZOOM = 2;

interface SceneGesturesProps {
  size: ViewportSize;
  isEnabled: boolean;
  onAdjust: (change: CameraChange) => void;
  onTap?: (point: Point) => void;
}

/** One finger rotates. Two fingers zoom about their midpoint and pan, and a double tap zooms in on its point. */
export function SceneGestures({
  size,
  isEnabled,
  onAdjust,
  onTap,
  children,
}: PropsWithChildren<SceneGesturesProps>): ReactElement {
  const convertToFractions = (x: number, y: number): Point => ({ x: x / size.width, y: y / size.height });
  const rotate = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onChange(({ changeX, changeY }) =>
      onAdjust({ azimuthDeg: -changeX * DEGREES_PER_DP, elevationDeg: changeY * DEGREES_PER_DP }),
    );
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onAdjust({ pan: convertToFractions(changeX, changeY) }));
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onAdjust({ zoom: scaleChange, focus: convertToFractions(focalX, focalY) }),
    );
  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => onAdjust({ zoom: DOUBLE_TAP_ZOOM, focus: convertToFractions(x, y) }));
  const tap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => onTap?.({ x, y }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(rotate, pan, pinch, Gesture.Exclusive(doubleTap, tap))}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
