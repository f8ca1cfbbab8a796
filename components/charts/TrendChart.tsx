import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { buildTrendFrame, findTouchedPoint } from '@/lib/charts/buildTrendChart';
import { sliceTrendPoints, type Trend, type TrendPoint } from '@/lib/charts/trendModel';
import { panTrendRange, type TrendRange } from '@/lib/charts/trendRange';
import { formatDate, formatDateTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { DrawingView, useChartSize } from './DrawingView';
import { TrendPlot } from './TrendPlot';
import { TrendReadout } from './TrendReadout';

interface TrendChartProps<Item extends TrendPoint> {
  /** Give it the points of `extendTrendRange(range)`, so that a drag reveals them. */
  trend: Trend<Item>;
  range: TrendRange;
  /** Receives the range after a drag. Without it, the chart cannot be dragged. */
  onRangeChange?: (range: TrendRange) => void;
  /** Returns the read-out's second line. */
  describePoint?: (point: Item) => string | undefined;
  /** Opens the record of a point. */
  onOpen?: (point: Item) => void;
}

/** One figure over time, for a card. A tap or a held finger reads out a point, and a drag moves the range. */
export function TrendChart<Item extends TrendPoint>({
  trend,
  range,
  onRangeChange,
  describePoint,
  onOpen,
}: TrendChartProps<Item>): ReactElement {
  const { width, scale, measureWidth } = useChartSize();
  const [selection, setSelection] = useState<TrendPoint | undefined>();
  const frame = buildTrendFrame(trend, range, width);
  const points = sliceTrendPoints(trend.points, range);
  const touchedIndex = points.findIndex(
    ({ atMs, value }) => atMs === selection?.atMs && (trend.isDaily || value === selection.value),
  );
  const index = touchedIndex < 0 ? points.length - 1 : touchedIndex;
  const point = points.at(index);
  const formatPointTime = trend.isDaily ? formatDate : formatDateTime;

  return (
    <Column gap="sm">
      <View onLayout={measureWidth}>
        <DrawingView drawing={frame.drawing} scale={scale} />
        <TrendPlot
          trend={trend}
          frame={frame}
          scale={scale}
          selectedPoint={point}
          onTouch={(touch) => setSelection(findTouchedPoint(points, frame, touch))}
          onPan={onRangeChange && ((dayCount) => onRangeChange(panTrendRange(range, dayCount, Date.now())))}
        />
      </View>
      {point && (
        <TrendReadout
          title={`${formatPointTime(point.atMs)} · ${formatQuantity(point.value, trend.decimals, trend.unit)}`}
          note={describePoint?.(point)}
          index={index}
          count={points.length}
          onSelect={(nextIndex) => setSelection(points[nextIndex])}
          onOpen={onOpen && (() => onOpen(point))}
        />
      )}
    </Column>
  );
}
