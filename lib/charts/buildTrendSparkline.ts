import { scaleLinear } from 'd3-scale';
import type { ColorName } from '@/lib/display/tokens';
import { getTrendDomain } from './buildTrendChart';
import { buildPolylinePath, type Drawing, type Shape } from './drawing';
import { decimateTrendPoints, findTrendExtent, type Trend } from './trendModel';

const HEIGHT = 28;
const INSET = 4;

/** Lays out `trend` without axes: its line, its last point, and its last reference line. */
export function buildTrendSparkline(trend: Trend, width: number, color: ColorName = 'primary'): Drawing {
  const { points } = trend;
  const drawing = { width, height: HEIGHT, description: `Trend of ${trend.label}` };
  const lastPoint = points.at(-1);
  if (!lastPoint) return { ...drawing, shapes: [] };

  const reference = trend.referenceLines?.at(-1);
  const values = [...findTrendExtent(points), ...(reference ? [reference.value] : [])];
  const yScale = scaleLinear(getTrendDomain(values, trend.decimals), [HEIGHT - INSET, INSET]);
  const spanMs = Math.max(1, lastPoint.atMs - points[0].atMs);
  const xScale = scaleLinear([lastPoint.atMs - spanMs, lastPoint.atMs], [INSET, width - INSET]);
  const d = decimateTrendPoints(points, (2 * spanMs) / width, trend.maxGapMs)
    .map((segment) =>
      buildPolylinePath(segment.map(({ atMs, value }) => ({ x: xScale(atMs), y: yScale(value) }))),
    )
    // A round cap makes a dot of a segment with one point.
    .map((path) => `${path}h0.1`)
    .join('');
  const shapes: Shape[] = [
    { kind: 'path', d, stroke: color, strokeWidth: points.length > width ? 1 : 1.5 },
    { kind: 'circle', x: width - INSET, y: yScale(lastPoint.value), radius: 3, fill: color },
  ];
  if (reference) {
    const y = yScale(reference.value);
    shapes.unshift({
      kind: 'line',
      x1: INSET,
      y1: y,
      x2: width - INSET,
      y2: y,
      stroke: 'rangeBand',
      isDashed: true,
    });
  }
  return { ...drawing, shapes };
}
