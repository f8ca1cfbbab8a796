import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import { calculateOverlap, type TimeRange } from '@/lib/core/timeRange';
import { getDelayClass, type DelayCause } from './delayCauses';

/** A time with less than the normal blast. */
export interface Slowdown extends TimeRange {
  /** The blast as a fraction of the normal one: 0 with the blast off. */
  flowFraction: number;
}

export interface DelayInterval extends Slowdown {
  cause: DelayCause;
  isBlastOff: boolean;
}

export interface DelaySummary {
  calendarH: number;
  blastOffH: number;
  /** The part of `blastOffH` with an external cause, during which the furnace counts as available. */
  externalOffH: number;
  /** The hours off blast that lose as much blast as the hours on reduced blast did. */
  equivalentH: number;
  /** Blast off plus equivalent hours. */
  lostHoursByCause: Partial<Record<DelayCause, number>>;
}

/**
 * Returns `intervals` cut so that none overlaps another, in time order. The form refuses an overlap, but two
 * phones can log one delay. Blast off takes precedence over reduced blast, and otherwise the earlier start.
 */
export function removeOverlaps<Interval extends Slowdown>(intervals: readonly Interval[]): Interval[] {
  const ordered = [...intervals].sort(
    (first, second) =>
      Math.sign(first.flowFraction) - Math.sign(second.flowFraction) || first.startMs - second.startMs,
  );
  const kept: Interval[] = [];
  for (const interval of ordered) {
    const pieces = kept.reduce(
      (remaining, { startMs, endMs }) =>
        remaining
          .flatMap((piece) => [
            { ...piece, endMs: Math.min(piece.endMs, startMs) },
            { ...piece, startMs: Math.max(piece.startMs, endMs) },
          ])
          .filter((piece) => piece.startMs < piece.endMs),
      interval.startMs < interval.endMs ? [interval] : [],
    );
    kept.push(...pieces);
  }
  return kept.sort((first, second) => first.startMs - second.startMs);
}

/**
 * Returns the hours of `intervals` inside `period`. Equivalent hours = Σ reduced hours × (1 − flow ÷ normal flow).
 * Evidence level: practice.
 */
export function summarizeDelays(intervals: readonly DelayInterval[], period: TimeRange): DelaySummary {
  const calendarH = (period.endMs - period.startMs) / MS_PER_HOUR;
  const summary: DelaySummary = {
    calendarH,
    blastOffH: 0,
    externalOffH: 0,
    equivalentH: 0,
    lostHoursByCause: {},
  };
  for (const interval of removeOverlaps(intervals)) {
    const { cause, isBlastOff, flowFraction } = interval;
    const lostH = (calculateOverlap(interval, period) / MS_PER_HOUR) * Math.max(0, 1 - flowFraction);
    if (lostH === 0) continue;
    summary[isBlastOff ? 'blastOffH' : 'equivalentH'] += lostH;
    if (isBlastOff && getDelayClass(cause) === 'external') summary.externalOffH += lostH;
    summary.lostHoursByCause[cause] = (summary.lostHoursByCause[cause] ?? 0) + lostH;
  }
  return summary;
}

/** Returns the sum of `summaries`, from which the ratios of a longer period follow. */
export function addDelaySummaries(summaries: readonly DelaySummary[]): DelaySummary {
  const total: DelaySummary = {
    calendarH: 0,
    blastOffH: 0,
    externalOffH: 0,
    equivalentH: 0,
    lostHoursByCause: {},
  };
  for (const { calendarH, blastOffH, externalOffH, equivalentH, lostHoursByCause } of summaries) {
    total.calendarH += calendarH;
    total.blastOffH += blastOffH;
    total.externalOffH += externalOffH;
    total.equivalentH += equivalentH;
    for (const cause of getKeys(lostHoursByCause))
      total.lostHoursByCause[cause] = (total.lostHoursByCause[cause] ?? 0) + (lostHoursByCause[cause] ?? 0);
  }
  return total;
}

/**
 * Returns the summary of `intervals` with `blastOffH` in place of their hours off blast. Fewer hours shorten
 * each stop in proportion, and further hours have the cause `other`.
 */
export function overrideBlastOffHours(
  intervals: readonly DelayInterval[],
  period: TimeRange,
  blastOffH: number,
): DelaySummary {
  const logged = summarizeDelays(intervals, period);
  const offH = Math.min(blastOffH, logged.calendarH);
  const keptFraction = Math.min(1, offH / (logged.blastOffH || 1));
  const shortened = removeOverlaps(intervals).map((interval) =>
    interval.isBlastOff ? { ...interval, flowFraction: 1 - keptFraction } : interval,
  );
  const extraH = Math.max(0, offH - logged.blastOffH);
  const extra = {
    calendarH: 0,
    blastOffH: extraH,
    externalOffH: 0,
    equivalentH: 0,
    lostHoursByCause: extraH > 0 ? { other: extraH } : {},
  };
  return addDelaySummaries([summarizeDelays(shortened, period), extra]);
}

export function getHoursOnBlast({ calendarH, blastOffH }: DelaySummary): number {
  return Math.max(0, calendarH - blastOffH);
}

export function getLostHours({ blastOffH, equivalentH }: DelaySummary): number {
  return blastOffH + equivalentH;
}

/** Returns (calendar hours − planned and internal blast off) ÷ calendar hours, in per cent. */
export function calculateAvailability(summary: DelaySummary): number | null {
  return divideOrNull(100 * (getHoursOnBlast(summary) + summary.externalOffH), summary.calendarH);
}

/** Returns hours on blast ÷ available hours, in per cent. */
export function calculateUtilization(summary: DelaySummary): number | null {
  const onBlastH = getHoursOnBlast(summary);
  return divideOrNull(100 * onBlastH, onBlastH + summary.externalOffH);
}

/** Returns the mean blast while on blast, for a furnace that blows `normalNm3min` outside its delays. */
export function calculateWindRate(summary: DelaySummary, normalNm3min: number): number | null {
  const onBlastH = getHoursOnBlast(summary);
  return divideOrNull(normalNm3min * Math.max(0, onBlastH - summary.equivalentH), onBlastH);
}

/** Returns when the furnace has blown as much since `fromMs` as `durationMs` at normal blast. `slowdowns` must not overlap. */
export function addBlastTime(fromMs: number, durationMs: number, slowdowns: readonly Slowdown[]): number {
  let endMs = fromMs + durationMs;
  for (const slowdown of slowdowns) {
    const startMs = Math.max(fromMs, slowdown.startMs);
    if (slowdown.endMs <= startMs || endMs <= startMs) continue;
    const slowMs = Math.min(slowdown.endMs - startMs, (endMs - startMs) / slowdown.flowFraction);
    endMs += slowMs * (1 - slowdown.flowFraction);
  }
  return endMs;
}

/** Returns the length of `range` without the parts that `stops` cover. `stops` must not overlap. */
export function calculateTimeOnBlast(range: TimeRange, stops: readonly TimeRange[]): number {
  return range.endMs - range.startMs - sumBy(stops, (stop) => calculateOverlap(stop, range));
}
