import { buildLineChart, listHourTicks, type LineChart } from '@/lib/charts/buildLineChart';
import type { Drawing, Point } from '@/lib/charts/drawing';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { interpolateLinear } from '@/lib/core/interpolation';
import { formatTime } from '@/lib/display/formatDate';
import type { HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import { HEARTH_AMBER_FRACTION, HEARTH_RED_FRACTION } from '@/lib/engine/operations/hearth/liquidHeight';
import type { HearthSample } from '@/lib/engine/operations/hearth/simulateHearth';

const MAX_LEVEL_PCT = 100;
const MIN_TICK_SPACING = 64;

/** Returns `points` with a point added wherever the line crosses `value` on `axis`. */
function insertCrossings(points: Point[], axis: keyof Point, value: number): Point[] {
  return points.flatMap((point, index) => {
    const next = points.at(index + 1);
    if (!next || (point[axis] - value) * (next[axis] - value) >= 0) return point;
    const fraction = (value - point[axis]) / (next[axis] - point[axis]);
    const crossing = {
      x: interpolateLinear(point.x, next.x, fraction),
      y: interpolateLinear(point.y, next.y, fraction),
    };
    return [point, { ...crossing, [axis]: value }];
  });
}

/** Returns the level from `startMs` to `endMs`, with the part after `level.atMs` as a projection. */
export function buildLevelChart(
  level: HearthLevel,
  tuyereHeightM: number,
  { startMs, endMs }: { startMs: number; endMs: number },
  width: number,
): Drawing {
  function listVisiblePoints(samples: HearthSample[]): Point[] {
    const points = samples.map(({ atMs, topLevelM }) => ({ x: atMs, y: (100 * topLevelM) / tuyereHeightM }));
    const splitPoints = insertCrossings(insertCrossings(points, 'x', startMs), 'x', endMs);
    return insertCrossings(splitPoints, 'y', MAX_LEVEL_PCT)
      .filter(({ x }) => x >= startMs && x <= endMs)
      .map(({ x, y }) => ({ x, y: Math.min(y, MAX_LEVEL_PCT) }));
  }

  const stepHours = Math.ceil(((endMs - startMs) / MS_PER_HOUR) * (MIN_TICK_SPACING / width));
  const history = { points: listVisiblePoints(level.history), isFilled: true };
  const projectedPoints = listVisiblePoints(level.projection);
  // The projection ends at the top of the chart, where a flat line would suggest that the level stops rising.
  const overflowIndex = projectedPoints.findIndex(({ y }) => y === MAX_LEVEL_PCT);
  const projection = {
    label: 'If nothing more is logged',
    points: overflowIndex > 0 ? projectedPoints.slice(0, overflowIndex + 1) : projectedPoints,
    isDashed: true,
  };
  const hasProjection = endMs > level.atMs;
  const limits: LineChart['markers'] = [
    { axis: 'y', value: 100 * HEARTH_AMBER_FRACTION, label: 'Amber', color: 'warning' },
    { axis: 'y', value: 100 * HEARTH_RED_FRACTION, label: 'Danger', color: 'danger' },
  ];
  return buildLineChart(
    {
      description: `Chart of the hearth level from ${formatTime(startMs)} to ${formatTime(endMs)}`,
      xAxis: {
        label: 'Time',
        domain: [startMs, endMs],
        ticks: listHourTicks(startMs, endMs, stepHours),
        formatTick: formatTime,
      },
      yAxis: { label: 'Top of slag, % of tuyere height', domain: [0, MAX_LEVEL_PCT], ticks: [0, 35, 70, 90] },
      series: hasProjection ? [{ ...history, label: 'Estimate' }, projection] : [history],
      markers: hasProjection ? [...limits, { axis: 'x', value: level.atMs, label: 'Now' }] : limits,
    },
    width,
  );
}
