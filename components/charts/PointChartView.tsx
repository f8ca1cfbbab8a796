import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Column } from '@/components/ui/Layout';
import type { Shape } from '@/lib/charts/drawing';
import { findNearestTarget, type PointChart } from '@/lib/charts/pointChart';
import { DrawingView, useChartSize } from './DrawingView';
import { TrendReadout } from './TrendReadout';

const MAX_TAP_DISTANCE = 10;
const RING_RADIUS = 6.5;

interface PointChartViewProps<Item> {
  /** At least one item, in the order of the chart's targets. The last is selected at first. */
  items: readonly Item[];
  buildChart: (width: number) => PointChart;
  describeItem: (item: Item) => { title: string; note?: string };
  onOpen: (item: Item) => void;
}

/** A chart in which a tap reads out the nearest item. */
export function PointChartView<Item>({
  items,
  buildChart,
  describeItem,
  onOpen,
}: PointChartViewProps<Item>): ReactElement {
  const { width, scale, measureWidth } = useChartSize();
  const [selection, setSelection] = useState<{ index: number; count: number } | null>(null);
  const chart = buildChart(width);
  const index = selection?.count === items.length ? selection.index : items.length - 1;
  const selectIndex = (nextIndex: number): void => setSelection({ index: nextIndex, count: items.length });
  const rings = chart.targets[index].map((point): Shape => ({
    kind: 'circle',
    ...point,
    radius: RING_RADIUS,
    stroke: 'text',
    strokeWidth: 1.5,
  }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => selectIndex(findNearestTarget(chart, { x: x / scale, y: y / scale })));

  return (
    <Column gap="sm">
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} onLayout={measureWidth}>
          <DrawingView
            drawing={{ ...chart.drawing, shapes: [...chart.drawing.shapes, ...rings] }}
            scale={scale}
          />
        </View>
      </GestureDetector>
      <TrendReadout
        {...describeItem(items[index])}
        index={index}
        count={items.length}
        onSelect={selectIndex}
        onOpen={() => onOpen(items[index])}
      />
    </Column>
  );
}
