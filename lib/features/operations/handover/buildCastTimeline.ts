import { scaleLinear } from 'd3-scale';
import { buildLegend } from '@/lib/charts/buildLegend';
import { listHourTicks } from '@/lib/charts/buildLineChart';
import type { Drawing, Shape } from '@/lib/charts/drawing';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatTime } from '@/lib/display/formatDate';
import { formatCount } from '@/lib/display/formatNumber';
import type { ColorName } from '@/lib/display/tokens';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import type { ShiftSummary } from './summarizeShift';

const LABEL_WIDTH = 40;
const RIGHT_MARGIN = 16;
const ROW_HEIGHT = 30;
const BAR_HEIGHT = 22;
const TICK_INTERVAL_COUNT = 4;
const LEGEND_ITEMS = [
  { label: 'Iron', color: 'hotMetal' },
  { label: 'Slag', color: 'slag' },
] as const;

/** Returns one row per taphole, with a bar for the time that iron ran and a stripe for slag. */
export function buildCastTimeline({ shift, asOfMs, casts, hearth }: ShiftSummary, width: number): Drawing {
  const { startMs, endMs } = shift;
  const rowCount = Math.max(hearth.settings.tapholeCount, ...casts.map((cast) => cast.tapholeNo));
  const getX = scaleLinear([startMs, endMs], [LABEL_WIDTH, width - RIGHT_MARGIN]).clamp(true);
  const getY = (tapholeNo: number): number => (tapholeNo - 1) * ROW_HEIGHT;
  const buildBar = (
    tapholeNo: number,
    fromMs: number,
    toMs: number,
    fill: ColorName,
    height = BAR_HEIGHT,
  ): Shape => ({
    kind: 'rect',
    x: getX(fromMs),
    y: getY(tapholeNo),
    width: Math.max(2, getX(toMs) - getX(fromMs)),
    height,
    radius: 3,
    fill,
  });

  const rows = listUnitNumbers(rowCount).flatMap((tapholeNo): Shape[] => [
    { kind: 'text', x: 0, y: getY(tapholeNo) + 15, text: `No. ${tapholeNo}` },
    buildBar(tapholeNo, startMs, endMs, 'surfaceMuted'),
  ]);
  const bars = casts.flatMap(({ tapholeNo, openedAt, slagStartedAt, closedAt }) => {
    const closedMs = closedAt ? Date.parse(closedAt) : asOfMs;
    const ironBar = buildBar(tapholeNo, Date.parse(openedAt), closedMs, 'hotMetal');
    return slagStartedAt
      ? [ironBar, buildBar(tapholeNo, Date.parse(slagStartedAt), closedMs, 'slag', BAR_HEIGHT / 2)]
      : ironBar;
  });
  const tickY = rowCount * ROW_HEIGHT + 8;
  const stepHours = Math.round((endMs - startMs) / MS_PER_HOUR / TICK_INTERVAL_COUNT);
  const ticks = listHourTicks(startMs, endMs, stepHours).map((timeMs): Shape => ({
    kind: 'text',
    x: getX(timeMs),
    y: tickY,
    text: formatTime(timeMs),
    anchor: 'middle',
  }));
  const legend = buildLegend(LEGEND_ITEMS, tickY + 6, width);
  return {
    width,
    height: tickY + 6 + legend.height,
    description: `Timeline of ${formatCount(casts.length, 'cast')} by taphole`,
    shapes: [...rows, ...bars, ...ticks, ...legend.shapes],
  };
}
