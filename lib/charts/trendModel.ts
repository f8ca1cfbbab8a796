import type { TimeRange } from '@/lib/core/timeRange';
import type { ColorName } from '@/lib/display/tokens';
import type { Unit } from '@/lib/display/unitTable';

export interface TrendPoint {
  atMs: number;
  /** The value in the trend's stored unit. */
  value: number;
  /** Marks a value that needs attention. */
  status?: 'amber' | 'red';
}

/** A dashed horizontal line, such as a target or a limit. */
export interface TrendReferenceLine {
  value: number;
  label?: string;
  color?: ColorName;
  /** The time range in which the limit applies. Default: always. */
  range?: TimeRange;
}

/** An event, drawn as a dashed vertical line. */
export interface TrendMark {
  atMs: number;
  label: string;
}

/** One figure over time. */
export interface Trend<Item extends TrendPoint = TrendPoint> {
  label: string;
  unit: Unit;
  decimals: number;
  /** The points, oldest first. A missing value has no point. */
  points: readonly Item[];
  /** The line breaks between two points that are further apart. */
  maxGapMs: number;
  /** Each point stands for a day, and its `atMs` is that day's noon on the phone's clock. */
  isDaily?: boolean;
  /** Draws daily points as bars from zero, while a day is wide enough for one. */
  hasBars?: boolean;
  /** The usual range, drawn as a grey band. */
  band?: { min: number; max: number };
  referenceLines?: readonly TrendReferenceLine[];
  marks?: readonly TrendMark[];
}

/** Returns the index of the first of `points` at or after `atMs`, or their count. */
function bisectPoints(points: readonly TrendPoint[], atMs: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (points[middle].atMs < atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns those of the sorted `points` that are in `range`. */
export function sliceTrendPoints<Item extends TrendPoint>(points: readonly Item[], range: TimeRange): Item[] {
  return points.slice(bisectPoints(points, range.startMs), bisectPoints(points, range.endMs));
}

/**
 * Splits `points` at each gap longer than `maxGapMs`, and keeps only the lowest and the highest point of
 * each interval of `columnMs`, in time order. A single spike therefore survives at any zoom.
 * A gap inside one column cannot be seen, and does not split.
 */
export function decimateTrendPoints(
  points: readonly TrendPoint[],
  columnMs: number,
  maxGapMs: number,
): TrendPoint[][] {
  const segments: TrendPoint[][] = [];
  let index = 0;
  while (index < points.length) {
    const first = points[index];
    if (index === 0 || first.atMs - points[index - 1].atMs > maxGapMs) segments.push([]);
    const columnEndMs = (Math.floor(first.atMs / columnMs) + 1) * columnMs;
    let lowest = first;
    let highest = first;
    for (index += 1; index < points.length && points[index].atMs < columnEndMs; index += 1) {
      const point = points[index];
      if (point.value < lowest.value) lowest = point;
      else if (point.value > highest.value) highest = point;
    }
    const extremes = lowest.atMs <= highest.atMs ? [lowest, highest] : [highest, lowest];
    segments[segments.length - 1].push(...(lowest === highest ? [lowest] : extremes));
  }
  return segments;
}

/** Returns the lowest and the highest value of `points`, or nothing for no points. */
export function findTrendExtent(points: readonly TrendPoint[]): number[] {
  if (points.length === 0) return [];
  let min = Infinity;
  let max = -Infinity;
  for (const { value } of points) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min, max];
}
