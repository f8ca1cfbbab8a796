import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColorStyles } from '@/components/ui/colorStyles';
import { buildTrendPlotShapes, createTimeScale, type TrendFrame } from '@/lib/charts/buildTrendChart';
import type { Point } from '@/lib/charts/drawing';
import type { Trend, TrendPoint } from '@/lib/charts/trendModel';
import { countTrendDays, extendTrendRange } from '@/lib/charts/trendRange';
import { DrawingView } from './DrawingView';

/** A drag that starts sideways pans the plot; one that starts vertically scrolls the screen. */
const ACTIVATION_DISTANCE = 10;
const SCRUB_DELAY_MS = 250;
const CURSOR_SIZE = 12;

interface TrendPlotProps {
  trend: Trend;
  frame: TrendFrame;
  scale: number;
  selectedPoint: TrendPoint | undefined;
  /** `touch` is measured from the plot's left edge, in the frame's coordinates. */
  onTouch: (touch: Point) => void;
  /** Called after a drag with the days that it moved forward. Without it, the plot cannot be dragged. */
  onPan?: (dayCount: number) => void;
}

function TrendCursor({
  frame,
  scale,
  point,
}: Pick<TrendPlotProps, 'frame' | 'scale'> & { point: TrendPoint }): ReactElement {
  const { background, border } = useColorStyles();
  const x = scale * createTimeScale(frame, frame.plotWidth)(point.atMs);
  const y = scale * frame.yScale(point.value);
  const [bottom, top] = frame.yScale.range().map((value) => scale * value);
  if (frame.barWidth > 0) {
    const width = scale * frame.barWidth;
    const zeroY = scale * frame.yScale(0);
    const box = {
      left: x - width / 2,
      top: Math.min(y, zeroY - 2),
      width,
      height: Math.max(2, Math.abs(zeroY - y)),
    };
    return <View style={[styles.bar, background.text, box]} />;
  }
  return (
    <>
      <View style={[styles.hairline, background.inputBorder, { left: x - 0.5, top, height: bottom - top }]} />
      <View
        style={[
          styles.dot,
          background.text,
          border.surface,
          { left: x - CURSOR_SIZE / 2, top: y - CURSOR_SIZE / 2 },
        ]}
      />
    </>
  );
}

/** The moving part of a `TrendChart`. It is drawn three windows wide, so that a drag only translates it. */
export function TrendPlot({
  trend,
  frame,
  scale,
  selectedPoint,
  onTouch,
  onPan,
}: TrendPlotProps): ReactElement {
  const { range, plotWidth } = frame;
  const windowWidth = scale * plotWidth;
  const dragX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragX.get() }] }));
  const [isDragging, setIsDragging] = useState(false);
  const shapes = buildTrendPlotShapes(trend, frame, extendTrendRange(range), plotWidth).filter(
    // Text is slow to lay out, and that of the windows on each side shows only during a drag.
    (shape) => isDragging || shape.kind !== 'text' || (shape.x >= plotWidth && shape.x <= 2 * plotWidth),
  );
  const drawing = { ...frame.drawing, width: 3 * plotWidth, shapes };

  function finishPan(distance: number): void {
    onPan?.(Math.round((-distance / windowWidth) * countTrendDays(range)));
    dragX.set(0);
    setIsDragging(false);
  }
  function touchPlot({ x, y }: Point): void {
    onTouch({ x: x / scale, y: y / scale });
  }

  const pan = Gesture.Pan()
    .withTestId('trend-pan')
    .enabled(onPan !== undefined)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ translationX }) => {
      dragX.set(Math.max(-windowWidth, Math.min(windowWidth, translationX)));
    })
    .onEnd(() => {
      scheduleOnRN(finishPan, dragX.get());
    });
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(SCRUB_DELAY_MS)
    .onStart(touchPlot)
    .onUpdate(touchPlot);
  const tap = Gesture.Tap()
    .withTestId('trend-tap')
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(touchPlot);

  return (
    <GestureDetector gesture={Gesture.Race(pan, scrub, tap)} touchAction="pan-y">
      <View
        aria-hidden
        collapsable={false}
        testID="trend-plot"
        style={[styles.window, { width: windowWidth }]}
      >
        <Animated.View style={[{ left: -windowWidth, width: 3 * windowWidth }, dragStyle]}>
          <DrawingView drawing={drawing} scale={scale} />
          {selectedPoint && <TrendCursor frame={frame} scale={scale} point={selectedPoint} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, bottom: 0, right: 0, overflow: 'hidden' },
  bar: { position: 'absolute', borderRadius: 2 },
  hairline: { position: 'absolute', width: 1 },
  dot: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    borderRadius: CURSOR_SIZE / 2,
    borderWidth: 2,
  },
});
