import { area, curveLinear, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { formatHeading } from '@/lib/display/formatNumber';
import type { ColorName } from '@/lib/display/tokens';
import { createAxisScale, fitTextCenter, type ChartAxis, type Scale } from './axisScale';
import { buildLegend } from './buildLegend';
import { estimateTextWidth, type Drawing, type Point, type Shape } from './drawing';

interface ChartSeries {
  /** A series with a label appears in the legend. */
  label?: string;
  points: readonly Point[];
  color?: ColorName;
  curve?: keyof typeof CURVES;
  isFilled?: boolean;
  isDashed?: boolean;
  hasDots?: boolean;
}

/** A labelled, dashed reference line at `value` on `axis`. */
interface ChartMarker {
  axis: 'x' | 'y';
  value: number;
  label: string;
  color?: ColorName;
}

export interface LineChart {
  description: string;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  series: readonly ChartSeries[];
  markers?: readonly ChartMarker[];
  plotHeight?: number;
}

const CURVES = { linear: curveLinear, smooth: curveMonotoneX, step: curveStepAfter };
const DEFAULT_PLOT_HEIGHT = 120;
const TEXT_ROW_HEIGHT = 16;

function buildSeriesShapes(series: ChartSeries, xScale: Scale, yScale: Scale): Shape[] {
  const { color = 'primary', isDashed } = series;
  const curve = CURVES[series.curve ?? 'linear'];
  const points = series.points.map(({ x, y }): [number, number] => [xScale(x), yScale(y)]);
  const shapes: Shape[] = [];
  if (series.isFilled) {
    const d = area().curve(curve).y0(yScale.range()[0])(points) ?? '';
    shapes.push({ kind: 'path', d, fill: color, opacity: 0.12 });
  }
  shapes.push({
    kind: 'path',
    d: line().curve(curve)(points) ?? '',
    stroke: color,
    strokeWidth: 2.25,
    isDashed,
  });
  if (series.hasDots)
    shapes.push(...points.map(([x, y]): Shape => ({ kind: 'circle', x, y, radius: 3.5, fill: color })));
  return shapes;
}

/** Each x marker has its own label row above the plot, so that close markers do not overlap. */
function buildXMarkerShapes(marker: ChartMarker, rowIndex: number, xScale: Scale, yScale: Scale): Shape[] {
  const { label: text, color = 'text' } = marker;
  const [bottom, top] = yScale.range();
  const x = xScale(marker.value);
  const labelX = fitTextCenter(text, x, xScale.range()[1]);
  return [
    { kind: 'line', x1: x, y1: top, x2: x, y2: bottom, stroke: color, isDashed: true },
    {
      kind: 'text',
      x: labelX,
      y: top - 5 - rowIndex * TEXT_ROW_HEIGHT,
      text,
      color,
      isBold: true,
      anchor: 'middle',
    },
  ];
}

function buildYMarkerShapes(marker: ChartMarker, xScale: Scale, yScale: Scale): Shape[] {
  const { label: text, color = 'text' } = marker;
  const [left, right] = xScale.range();
  const y = yScale(marker.value);
  return [
    { kind: 'line', x1: left, y1: y, x2: right, y2: y, stroke: color, isDashed: true },
    { kind: 'text', x: left + 4, y: y - 4, text, color, isBold: true, fontSize: 11 },
  ];
}

/** Lays out `chart` with labelled axes, grid lines, markers and a legend. */
export function buildLineChart(chart: LineChart, width: number): Drawing {
  const { xAxis, yAxis, series, markers = [], plotHeight = DEFAULT_PLOT_HEIGHT } = chart;
  const points = series.flatMap((entry) => entry.points);
  const xMarkers = markers.filter((marker) => marker.axis === 'x');
  const yMarkers = markers.filter((marker) => marker.axis === 'y');

  const top = 26 + xMarkers.length * TEXT_ROW_HEIGHT;
  const bottom = top + plotHeight;
  const yValues = [0, ...points.map((point) => point.y), ...yMarkers.map((marker) => marker.value)];
  const { scale: yScale, ticks: yTicks } = createAxisScale(yAxis, yValues, [bottom, top], !yAxis.ticks);

  const left = Math.max(0, ...yTicks.map((tick) => estimateTextWidth(tick.text))) + 10;
  const right = width - 6;
  const xValues = [...points.map((point) => point.x), ...xMarkers.map((marker) => marker.value)];
  const { scale: xScale, ticks: xTicks } = createAxisScale(xAxis, xValues, [left, right], false);

  const legendTop = bottom + 2 * TEXT_ROW_HEIGHT + 8;
  const legendItems = series.flatMap(({ label, color = 'primary', isDashed }) =>
    label ? [{ label, color, isDashed }] : [],
  );
  const legend = buildLegend(legendItems, legendTop, width);

  const shapes: Shape[] = [
    { kind: 'text', x: 0, y: 12, text: formatHeading(yAxis.label, yAxis.unit ?? '') },
    ...yTicks.flatMap(({ value, text }): Shape[] => [
      { kind: 'line', x1: left, y1: yScale(value), x2: right, y2: yScale(value), stroke: 'border' },
      { kind: 'text', x: left - 8, y: yScale(value) + 4, text, anchor: 'end' },
    ]),
    ...xTicks.map(({ value, text }): Shape => ({
      kind: 'text',
      x: fitTextCenter(text, xScale(value), width),
      y: bottom + TEXT_ROW_HEIGHT + 1,
      text,
      anchor: 'middle',
    })),
    {
      kind: 'text',
      x: (left + right) / 2,
      y: bottom + 2 * TEXT_ROW_HEIGHT + 3,
      text: formatHeading(xAxis.label, xAxis.unit ?? ''),
      anchor: 'middle',
    },
    ...series.flatMap((entry) => buildSeriesShapes(entry, xScale, yScale)),
    ...xMarkers.flatMap((marker, index) => buildXMarkerShapes(marker, index, xScale, yScale)),
    ...yMarkers.flatMap((marker) => buildYMarkerShapes(marker, xScale, yScale)),
    ...legend.shapes,
  ];
  return { width, height: legendTop + legend.height, description: chart.description, shapes };
}

/** Returns the times from `startMs` to `endMs` whose local hour is a multiple of `stepHours`. */
export function listHourTicks(startMs: number, endMs: number, stepHours: number): number[] {
  return eachHourOfInterval({ start: startMs, end: endMs })
    .filter((hour) => hour.getTime() >= startMs && hour.getHours() % stepHours === 0)
    .map((hour) => hour.getTime());
}
