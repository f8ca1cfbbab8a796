import type { Point } from '@/lib/charts/drawing';
import type { Trend, TrendPoint, TrendReferenceLine } from '@/lib/charts/trendModel';
import { createCustomTrendRange, createTrendRange, type TrendRange } from '@/lib/charts/trendRange';
import { MS_PER_DAY } from '@/lib/core/constants';
import { calculateCorrelation } from '@/lib/core/statistics';
import type { TimeRange } from '@/lib/core/timeRange';
import { formatCount, formatSignedNumber } from '@/lib/display/formatNumber';
import { ANALYSIS_VALIDITY_MS, calculateUsualRange } from '@/lib/engine/operations/analyses/thermalState';
import type { LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { getSpecificationAt, judgeValue, USUAL_KEYS } from '@/lib/features/operations/analyses/specification';
import { listLostHourBars } from '@/lib/features/operations/delays/delays';
import {
  convertDateToDay,
  convertDayToDate,
  getMonth,
  getMonthDays,
  type DayRange,
} from '@/lib/features/operations/shifts/productionDays';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';
import { getDayTarget, type LogDay, type LogPeriod } from './logDays';
import {
  calculateLogFigure,
  findFigureSource,
  getLogFigure,
  type FigureKey,
  type LogFigure,
} from './logFigures';

export interface FigurePoint extends TrendPoint {
  day: LogDay;
  /** The point's cast, in a trend by cast. */
  cast?: LoggedCast;
}

/** Consecutive days are at most 25 hours apart. */
const MAX_DAY_GAP_MS = 1.5 * MS_PER_DAY;

/** The day of the month before which the calendar month is too short for a trend. */
const MIN_CALENDAR_MONTH_DATE = 8;

/** Returns the month with which a trend opens on the production day `today`. */
export function createInitialTrendRange(today: string): TrendRange {
  const date = convertDayToDate(today);
  const lastDay = date.getDate() < MIN_CALENDAR_MONTH_DATE ? today : getMonthDays(getMonth(today)).lastDay;
  return createTrendRange('month', convertDayToDate(lastDay).getTime());
}

/** Returns the production days that a chart's `range` shows. */
export function convertToDayRange({ startMs, endMs }: TimeRange): DayRange {
  return { firstDay: convertDateToDay(startMs), lastDay: convertDateToDay(endMs - 1) };
}

export function selectDays(days: readonly LogDay[], { firstDay, lastDay }: DayRange): LogDay[] {
  return days.filter(({ day }) => day >= firstDay && day <= lastDay);
}

function listTargetLines({ targets }: LogPeriod, { targetKey }: LogFigure): TrendReferenceLine[] {
  return targets.flatMap(({ month }) => {
    const { firstDay, lastDay } = getMonthDays(month);
    const value = targetKey ? getDayTarget(targets, targetKey, firstDay) : null;
    const range = createCustomTrendRange(
      convertDayToDate(firstDay).getTime(),
      convertDayToDate(lastDay).getTime(),
    );
    return value === null ? [] : { value, range };
  });
}

/** Returns one point per day that has figure `key`. The running day's casts are not yet a day's count, and are left out. */
export function buildDailyTrend(
  key: FigureKey,
  period: LogPeriod,
  days: readonly LogDay[] = period.days,
): Trend<FigurePoint> {
  const figure = getLogFigure(key);
  const { label, unit, decimals, isTotal } = figure;
  const points = days.flatMap((day) => {
    const value = key === 'castCount' && day.isRunning ? null : calculateLogFigure(key, period, [day]);
    return value === null ? [] : { atMs: convertDayToDate(day.day).getTime(), value, day };
  });
  return {
    label,
    unit,
    decimals,
    points,
    maxGapMs: MAX_DAY_GAP_MS,
    isDaily: true,
    hasBars: isTotal,
    referenceLines: listTargetLines(period, figure),
  };
}

/** Returns one point per cast that has `sampleKey`, with their usual range. One outside the specification is amber. */
export function buildCastTrend(key: FigureKey, sampleKey: SampleKey, period: LogPeriod): Trend<FigurePoint> {
  const figure = getLogFigure(key);
  const points = period.days.flatMap((day) =>
    day.casts.flatMap((cast): FigurePoint[] => {
      const value = cast.values[sampleKey];
      if (value === undefined) return [];
      const isWithin =
        judgeValue(sampleKey, value, getSpecificationAt(period.specification, cast.atMs)) === 'within';
      return [{ atMs: cast.atMs, value, status: isWithin ? undefined : 'amber', day, cast }];
    }),
  );
  return {
    label: figure.label,
    unit: figure.unit,
    decimals: figure.decimals,
    points,
    // Slag and minor elements may be analysed only once a day.
    maxGapMs: USUAL_KEYS.some((usualKey) => usualKey === sampleKey)
      ? 2 * ANALYSIS_VALIDITY_MS
      : MAX_DAY_GAP_MS,
    band: calculateUsualRange(points.map(({ value }) => value)) ?? undefined,
    referenceLines: listTargetLines(period, figure),
  };
}

/** Returns the read-out's second line: the cast, or the day's main delay and the source of the figure. */
export function describeFigurePoint(key: FigureKey, { day, cast, status }: FigurePoint): string | undefined {
  if (cast)
    return [cast.castNo && `Cast ${cast.castNo}`, status && 'Outside the specification']
      .filter(Boolean)
      .join(' · ');
  const mainDelay = day.delayHours && listLostHourBars(day.delayHours).at(0);
  const source = findFigureSource(key, day);
  return [
    day.isRunning && 'So far',
    mainDelay && `${mainDelay.label}, ${mainDelay.valueText}`,
    source && `From ${source}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface FigurePair extends Point {
  day: LogDay;
}

/** Returns the days that have both figures. */
export function listFigurePairs(
  xKey: FigureKey,
  yKey: FigureKey,
  period: LogPeriod,
  days: readonly LogDay[],
): FigurePair[] {
  return days.flatMap((day) => {
    const [x, y] = [xKey, yKey].map((key) => calculateLogFigure(key, period, [day]));
    return x === null || y === null || day.isRunning ? [] : { x, y, day };
  });
}

/** The fewest days from which a correlation is stated. */
const MIN_CORRELATION_COUNT = 10;

export function describeCorrelation(pairs: readonly Point[]): string {
  const correlation = pairs.length < MIN_CORRELATION_COUNT ? null : calculateCorrelation(pairs);
  const count = `One dot per day, ${formatCount(pairs.length, 'day')}.`;
  return correlation === null
    ? count
    : `${count} Correlation ${formatSignedNumber(correlation, 2)}: moving together does not show which is the cause.`;
}
