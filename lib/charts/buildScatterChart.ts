import { formatCount, formatHeading } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { createAxisScale, fitTextCenter } from './axisScale';
import { getTrendDomain } from './buildTrendChart';
import { buildDotsPath, estimateTextWidth, truncateText, type Point, type Shape } from './drawing';
import type { PointChart } from './pointChart';

interface ScatterAxis {
  label: string;
  unit: Unit;
  decimals: number;
}

const PLOT_TOP = 26;
const PLOT_HEIGHT = 170;
/** The point count above which dots are drawn smaller and fainter, to show their density. */
const MAX_SPARSE_COUNT = 100;

/** Lays out one dot per entry of `points`. Both axes fit the data. */
export function buildScatterChart(
  xAxis: ScatterAxis,
  yAxis: ScatterAxis,
  points: readonly Point[],
  width: number,
): PointChart {
  const bottom = PLOT_TOP + PLOT_HEIGHT;
  const createScale = (
    axis: ScatterAxis,
    values: number[],
    range: [number, number],
  ): ReturnType<typeof createAxisScale> =>
    createAxisScale({ ...axis, domain: getTrendDomain(values, axis.decimals) }, [], range, false);
  const y = createScale(
    yAxis,
    points.map((point) => point.y),
    [bottom, PLOT_TOP],
  );
  const left = Math.max(0, ...y.ticks.map(({ text }) => estimateTextWidth(text))) + 8;
  const x = createScale(
    xAxis,
    points.map((point) => point.x),
    [left + 4, width - 6],
  );
  const dots = points.map((point) => ({ x: x.scale(point.x), y: y.scale(point.y) }));
  const isSparse = points.length <= MAX_SPARSE_COUNT;
  const xTickWidth = Math.max(...x.ticks.map(({ text }) => estimateTextWidth(text))) + 8;
  const xTickStep = Math.ceil((xTickWidth * x.ticks.length) / (width - left));
  const shapes: Shape[] = [
    { kind: 'text', x: 0, y: 12, text: truncateText(formatHeading(yAxis.label, yAxis.unit), width) },
    ...y.ticks.flatMap(({ value, text }): Shape[] => [
      { kind: 'line', x1: left, y1: y.scale(value), x2: width, y2: y.scale(value), stroke: 'border' },
      { kind: 'text', x: left - 6, y: y.scale(value) + 4, text, anchor: 'end' },
    ]),
    ...x.ticks
      .filter((_, index) => index % xTickStep === 0)
      .flatMap(({ value, text }): Shape[] => [
        { kind: 'line', x1: x.scale(value), y1: PLOT_TOP, x2: x.scale(value), y2: bottom, stroke: 'border' },
        {
          kind: 'text',
          x: fitTextCenter(text, x.scale(value), width),
          y: bottom + 17,
          text,
          anchor: 'middle',
        },
      ]),
    {
      kind: 'text',
      x: width,
      y: bottom + 36,
      text: truncateText(formatHeading(xAxis.label, xAxis.unit), width),
      anchor: 'end',
    },
    {
      kind: 'path',
      d: buildDotsPath(dots, isSparse ? 3.5 : 2),
      fill: 'primary',
      opacity: isSparse ? 0.8 : 0.55,
    },
  ];
  const description = `${yAxis.label} against ${xAxis.label}, ${formatCount(points.length, 'point')}`;
  return { drawing: { width, height: bottom + 42, description, shapes }, targets: dots.map((dot) => [dot]) };
}
