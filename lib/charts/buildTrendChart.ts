import { scaleLinear } from 'd3-scale';
import { MS_PER_DAY } from '@/lib/core/constants';
import type { TimeRange } from '@/lib/core/timeRange';
import { formatHeading, formatQuantity } from '@/lib/display/formatNumber';
import { TONE_COLORS } from '@/lib/display/tokens';
import { createAxisScale, fitTextCenter, type Scale } from './axisScale';
import {
  buildDotsPath,
  buildPolylinePath,
  estimateTextWidth,
  truncateText,
  type Drawing,
  type Point,
  type Shape,
} from './drawing';
import { listTrendTicks } from './listTrendTicks';
import {
  decimateTrendPoints,
  findTrendExtent,
  sliceTrendPoints,
  type Trend,
  type TrendPoint,
  type TrendReferenceLine,
} from './trendModel';
import { formatTrendRange } from './trendRange';

/** The fixed part of a trend chart: everything but what moves with time. */
export interface TrendFrame {
  drawing: Drawing;
  range: TimeRange;
  /** The x of the plot's left edge in `drawing`. */
  plotLeft: number;
  plotWidth: number;
  yScale: Scale;
  /** The width of a bar, or 0 for a line. */
  barWidth: number;
}

const PLOT_TOP = 28;
const PLOT_HEIGHT = 132;
const TIME_AXIS_HEIGHT = 22;
const MIN_DAY_WIDTH_FOR_BARS = 3;
const MAX_BAR_WIDTH = 28;
/** The least mean distance between points at which each has a dot. */
const MIN_DOT_SPACING = 12;

/** Returns a domain around `values` that is at least ten of their last displayed digits wide. */
export function getTrendDomain(values: readonly number[], decimals: number): [number, number] {
  if (values.length === 0) return [0, 1];
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0.04 * (max - min), (10 ** (1 - decimals) - (max - min)) / 2);
  return [min >= 0 ? Math.max(0, min - padding) : min - padding, max + padding];
}

function describeTrend(
  { label, unit, decimals }: Trend,
  range: TimeRange,
  extent: readonly number[],
): string {
  const valuesText =
    extent.length === 0
      ? 'no values'
      : `from ${formatQuantity(extent[0], decimals, unit)} to ${formatQuantity(extent[1], decimals, unit)}`;
  return `Trend of ${label}, ${formatTrendRange(range)}: ${valuesText}`;
}

function listReferenceLines(
  { referenceLines = [] }: Trend,
  { startMs, endMs }: TimeRange,
): TrendReferenceLine[] {
  return referenceLines.filter(({ range }) => !range || (range.startMs < endMs && range.endMs > startMs));
}

/** Lays out the heading, value axis and band of `trend`. The axis fits the points in `range`. */
export function buildTrendFrame(trend: Trend, range: TimeRange, width: number): TrendFrame {
  const { label, unit, band } = trend;
  const bottom = PLOT_TOP + PLOT_HEIGHT;
  const dayCount = (range.endMs - range.startMs) / MS_PER_DAY;
  const hasBars = trend.hasBars && width / dayCount >= MIN_DAY_WIDTH_FOR_BARS;
  const extent = findTrendExtent(sliceTrendPoints(trend.points, range));
  const lines = listReferenceLines(trend, range);
  const values = [...extent, ...lines.map((line) => line.value), ...(band ? [band.min, band.max] : [])];
  const domain = getTrendDomain(hasBars && values.length > 0 ? [0, ...values] : values, trend.decimals);
  const axis = createAxisScale({ label, unit, domain }, [], [bottom, PLOT_TOP], false);
  const yScale = axis.scale.clamp(true);
  const ticks = values.length > 0 ? axis.ticks : [];
  const plotLeft = Math.max(0, ...ticks.map((tick) => estimateTextWidth(tick.text) + 8));
  const plotWidth = width - plotLeft;

  const shapes: Shape[] = [
    { kind: 'text', x: 0, y: 12, text: truncateText(formatHeading(label, unit), width) },
  ];
  if (band) {
    const [y, height] = [yScale(band.max), yScale(band.min) - yScale(band.max)];
    shapes.push({ kind: 'rect', x: plotLeft, y, width: plotWidth, height, radius: 4, fill: 'surfaceMuted' });
  }
  for (const { value, text } of ticks) {
    const y = yScale(value);
    shapes.push(
      { kind: 'line', x1: plotLeft, y1: y, x2: width, y2: y, stroke: 'border', opacity: 0.7 },
      { kind: 'text', x: plotLeft - 6, y: y + 4, text, anchor: 'end' },
    );
  }
  if (extent.length === 0) {
    const y = PLOT_TOP + PLOT_HEIGHT / 2;
    shapes.push({
      kind: 'text',
      x: plotLeft + plotWidth / 2,
      y,
      text: 'Nothing recorded',
      anchor: 'middle',
      fontSize: 14,
    });
  }
  return {
    drawing: {
      width,
      height: bottom + TIME_AXIS_HEIGHT,
      description: describeTrend(trend, range, extent),
      shapes,
    },
    range,
    plotLeft,
    plotWidth,
    yScale,
    barWidth: hasBars ? Math.min(MAX_BAR_WIDTH, (0.75 * plotWidth) / dayCount) : 0,
  };
}

/** Returns the scale from time to x on which the frame's range starts at `originX`. */
export function createTimeScale({ range, plotWidth }: TrendFrame, originX: number): Scale {
  return scaleLinear([range.startMs, range.endMs], [originX, originX + plotWidth]);
}

function buildBarShapes(
  points: readonly TrendPoint[],
  xScale: Scale,
  { yScale, barWidth }: TrendFrame,
): Shape[] {
  return points.map(({ atMs, value, status }) => ({
    kind: 'rect',
    x: xScale(atMs) - barWidth / 2,
    y: Math.min(yScale(value), yScale(0) - 1),
    width: barWidth,
    height: Math.max(1, Math.abs(yScale(0) - yScale(value))),
    radius: Math.min(3, barWidth / 3),
    fill: status ? TONE_COLORS[status].foreground : 'primary',
    opacity: 0.85,
  }));
}

function buildLineShapes(
  trend: Trend,
  points: readonly TrendPoint[],
  xScale: Scale,
  frame: TrendFrame,
): Shape[] {
  const columnMs = (frame.range.endMs - frame.range.startMs) / frame.plotWidth;
  const projectPoint = ({ atMs, value }: TrendPoint): Point => ({ x: xScale(atMs), y: frame.yScale(value) });
  const segments = decimateTrendPoints(points, columnMs, trend.maxGapMs).map((segment) =>
    segment.map(projectPoint),
  );
  const spacing = frame.plotWidth / sliceTrendPoints(points, frame.range).length;
  const dots = segments.filter((segment) => spacing >= MIN_DOT_SPACING || segment.length === 1).flat();
  const isDense = spacing < 2;
  const statusShapes = (['amber', 'red'] as const).map((status): Shape => {
    const markedPoints = points.filter((point) => point.status === status);
    const d = buildDotsPath(
      decimateTrendPoints(markedPoints, columnMs, Infinity).flat().map(projectPoint),
      isDense ? 1.5 : 3.5,
    );
    return { kind: 'path', d, fill: TONE_COLORS[status].foreground };
  });
  const shapes: Shape[] = [
    {
      kind: 'path',
      d: segments.map(buildPolylinePath).join(''),
      stroke: 'primary',
      strokeWidth: isDense ? 1.25 : 2,
    },
    { kind: 'path', d: buildDotsPath(dots, isDense ? 1.5 : 2.5), fill: 'primary' },
    ...statusShapes,
  ];
  return shapes.filter((shape) => shape.kind === 'path' && shape.d !== '');
}

/** Returns dashed vertical lines for `marks`. A label that would overlap a later mark's is left out. */
export function buildMarkShapes(
  marks: readonly { x: number; label: string }[],
  [left, right]: readonly number[],
  [bottom, top]: readonly number[],
): Shape[] {
  let freeRight = right;
  return [...marks]
    .sort((first, second) => second.x - first.x)
    .flatMap(({ x, label }): Shape[] => {
      const line: Shape = {
        kind: 'line',
        x1: x,
        y1: top,
        x2: x,
        y2: bottom,
        stroke: 'inputBorder',
        isDashed: true,
      };
      const text = truncateText(label, right - left, 11);
      const textWidth = estimateTextWidth(text, 11);
      const textRight = Math.min(right, Math.max(x + 4, left + textWidth));
      if (textRight > freeRight) return [line];
      freeRight = textRight - textWidth - 6;
      return [line, { kind: 'text', x: textRight, y: top - 3, text, fontSize: 11, anchor: 'end' }];
    });
}

/** Returns the series, reference lines, marks and time labels of `trend` in `drawnRange`. */
export function buildTrendPlotShapes(
  trend: Trend,
  frame: TrendFrame,
  drawnRange: TimeRange,
  originX: number,
): Shape[] {
  const { range, plotWidth, yScale } = frame;
  const xScale = createTimeScale(frame, originX);
  const points = sliceTrendPoints(trend.points, drawnRange);
  const isDrawn = (atMs: number): boolean => atMs >= drawnRange.startMs && atMs < drawnRange.endMs;
  const isShown = (atMs: number): boolean => atMs >= range.startMs && atMs < range.endMs;

  const lineShapes = listReferenceLines(trend, drawnRange).flatMap((line): Shape[] => {
    const { startMs, endMs } = line.range ?? drawnRange;
    const { color = 'text', label } = line;
    const [x1, x2] = [Math.max(startMs, drawnRange.startMs), Math.min(endMs, drawnRange.endMs)].map(xScale);
    const y = yScale(line.value);
    const shape: Shape = { kind: 'line', x1, y1: y, x2, y2: y, stroke: color, isDashed: true, opacity: 0.8 };
    const x = originX + plotWidth - 2;
    return label
      ? [shape, { kind: 'text', x, y: y - 4, text: label, color, fontSize: 11, anchor: 'end' }]
      : [shape];
  });
  const marks = (trend.marks ?? []).filter(({ atMs }) => isShown(atMs));
  const tickShapes = listTrendTicks(range, drawnRange, plotWidth, trend.isDaily)
    .filter(({ atMs }) => isDrawn(atMs))
    .map(({ atMs, text }): Shape => {
      // Each label stays inside the window that holds its time, so that none is cut at rest.
      const windowLeft =
        originX + plotWidth * Math.floor((atMs - range.startMs) / (range.endMs - range.startMs));
      const x = windowLeft + fitTextCenter(text, xScale(atMs) - windowLeft, plotWidth);
      return { kind: 'text', x, y: yScale.range()[0] + 17, text, anchor: 'middle' };
    });
  return [
    ...buildMarkShapes(
      marks.map(({ atMs, label }) => ({ x: xScale(atMs), label })),
      xScale.range(),
      yScale.range(),
    ),
    ...(frame.barWidth > 0
      ? buildBarShapes(points, xScale, frame)
      : buildLineShapes(trend, points, xScale, frame)),
    ...lineShapes,
    ...tickShapes,
  ];
}

/** Lays out `trend` over `range` as one drawing, for a report. */
export function buildTrendChart(trend: Trend, range: TimeRange, width: number): Drawing {
  const frame = buildTrendFrame(trend, range, width);
  const plotShapes = buildTrendPlotShapes(trend, frame, range, frame.plotLeft);
  return { ...frame.drawing, shapes: [...frame.drawing.shapes, ...plotShapes] };
}

/** The distance within which a touch prefers the point at its own height, such as a spike. */
const TOUCH_RADIUS = 8;

/** Returns the point of `points` that a touch at `touch`, measured from the plot's left edge, selects. */
export function findTouchedPoint<Item extends TrendPoint>(
  points: readonly Item[],
  frame: TrendFrame,
  touch: Point,
): Item | undefined {
  const xScale = createTimeScale(frame, 0);
  let touchedPoint: Item | undefined;
  let leastDistance = Infinity;
  for (const point of points) {
    const dx = Math.abs(xScale(point.atMs) - touch.x);
    const isNear = frame.barWidth === 0 && dx <= TOUCH_RADIUS;
    const distance = isNear ? Math.hypot(dx, frame.yScale(point.value) - touch.y) : frame.drawing.width + dx;
    if (distance < leastDistance) [touchedPoint, leastDistance] = [point, distance];
  }
  return touchedPoint;
}
