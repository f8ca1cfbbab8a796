import { useIsFocused } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { lazy, Suspense, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { ThemeContext } from '@/components/ui/theme';
import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { DARK_COLORS, RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import type { CameraPose, ViewportSize } from '@/lib/scenes/cameraPose';
import { findTappedLabel, layOutLabels } from '@/lib/scenes/layOutLabels';
import { SceneBackdrop } from './SceneBackdrop';
import { SceneControls } from './SceneControls';
import { SceneErrorBoundary } from './SceneErrorBoundary';
import { SceneGestures } from './SceneGestures';
import { SceneLabels, type SceneLabelOptions } from './SceneLabels';
import { useCameraFlight } from './useCameraFlight';
import { useIsOnScreen } from './useIsOnScreen';

const SceneCanvas = lazy(() => import('./SceneCanvas'));

export interface SceneViewportProps extends SceneLabelOptions {
  /** What a screen reader announces for the picture. */
  description: string;
  pose: CameraPose;
  /** A change of this value flies the camera to `pose` in `flightDurationMs`. */
  poseKey?: string;
  flightDurationMs?: number;
  /** The camera flies from here to `pose` when the viewport opens. */
  initialPose?: CameraPose;
  /** The height of the picture, without the 48 dp control bar. */
  height: number;
  caption?: string;
  /** Whether the scene moves with `useSceneFrame`. It adds the pause button. */
  isAnimated?: boolean;
  /** Lets the caller control playback, and removes the pause button. */
  isPaused?: boolean;
  /** Whether the viewport has gestures and a control bar. */
  isInteractive?: boolean;
}

/** The frame of every 3D scene. `children` is a `lazy` component, so that three loads on first use. */
export function SceneViewport({
  description,
  pose,
  poseKey,
  flightDurationMs = 900,
  initialPose,
  height,
  caption,
  isAnimated = false,
  isPaused,
  isInteractive = true,
  children,
  ...labelOptions
}: PropsWithChildren<SceneViewportProps>): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const camera = useCameraFlight(pose, poseKey, isMotionReduced ? 0 : flightDurationMs, initialPose);
  const [width, setWidth] = useState(0);
  const [isPlayRequested, setIsPlayRequested] = useState<boolean | null>(null);
  const isPlaying = isAnimated && !isPaused && (isPlayRequested ?? !isMotionReduced);
  const pictureRef = useRef<View>(null);
  const isOnScreen = useIsOnScreen(pictureRef, isPlaying && isFocused);
  const size: ViewportSize = { width, height };

  return (
    <ThemeContext value="dark">
      <View style={styles.frame}>
        <SceneErrorBoundary>
          <View
            ref={pictureRef}
            testID="scene-picture"
            style={{ height }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            <SceneBackdrop />
            <SceneGestures
              size={size}
              isEnabled={isInteractive}
              onAdjust={camera.adjustCamera}
              onTap={
                labelOptions.onSelectLabel &&
                ((point) => {
                  const { labels = [], labelLayout = 'pins' } = labelOptions;
                  const label = findTappedLabel(
                    layOutLabels(labels, labelLayout, camera.pose, size, 1),
                    point,
                  );
                  if (label) labelOptions.onSelectLabel?.(label.id);
                })
              }
            >
              <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
                <View style={styles.canvas}>
                  {isFocused && width > 0 && (
                    <Suspense fallback={<LoadingState />}>
                      <SceneCanvas pose={camera.pose} isPlaying={isPlaying && isOnScreen}>
                        {children}
                      </SceneCanvas>
                    </Suspense>
                  )}
                </View>
              </View>
              {width > 0 && !camera.isFlying && (
                <SceneLabels {...labelOptions} pose={camera.pose} size={size} />
              )}
            </SceneGestures>
            {caption ? (
              <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.caption}>
                {caption}
              </AppText>
            ) : null}
            {isAnimated && isPaused === undefined && (
              <View style={styles.playback}>
                <IconButton
                  label={isPlaying ? 'Pause animation' : 'Play animation'}
                  icon={isPlaying ? Pause : Play}
                  color="text"
                  onPress={() => setIsPlayRequested(!isPlaying)}
                />
              </View>
            )}
          </View>
          {isInteractive && <SceneControls camera={camera} />}
        </SceneErrorBoundary>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: DARK_COLORS.surface },
  // The native canvas claims every touch that reaches it.
  canvas: { flex: 1, pointerEvents: 'none' },
  caption: {
    position: 'absolute',
    top: 15,
    left: SPACING.lg,
    right: TOUCH_TARGET.regular,
    pointerEvents: 'none',
  },
  playback: { position: 'absolute', top: 0, right: 0 },
});
