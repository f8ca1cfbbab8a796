import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { groupByTimeRange } from '@/lib/core/timeRange';
import { formatCount, formatNumber } from '@/lib/display/formatNumber';
import { judgeCasts, type SpecificationCount } from '@/lib/features/operations/analyses/castQuality';
import { readLoggedCasts, type LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import {
  readSpecification,
  type SpecificationHistory,
} from '@/lib/features/operations/analyses/specification';
import { readDayLog, resolveAllDays, type ResolvedDay } from '@/lib/features/operations/days/resolveDays';
import {
  addDaysToDay,
  countDays,
  findProductionDay,
  getMonth,
  getMonthDays,
  joinDays,
  type DayRange,
} from '@/lib/features/operations/shifts/productionDays';
import { readShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import {
  listMonthlyTargets,
  type MonthlyTarget,
  type TargetKey,
} from '@/lib/storage/tables/operations/monthlyTargets';

/** A production day with its casts. Every screen, report and export calculates its figures from these. */
export interface LogDay extends ResolvedDay {
  casts: LoggedCast[];
  specificationCount: SpecificationCount;
}

export interface LogPeriod {
  furnace: Furnace;
  range: DayRange;
  /** The days of `range` that have begun, oldest first. */
  days: LogDay[];
  /** The week before `range`. */
  earlierDays: ResolvedDay[];
  targets: MonthlyTarget[];
  specification: SpecificationHistory;
  nowMs: number;
}

export async function readLogPeriod(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  range: DayRange,
  nowMs = Date.now(),
): Promise<LogPeriod> {
  const { furnace } = furnaceBurden;
  const calendar = await readShiftCalendar(connection, furnace);
  const today = findProductionDay(calendar, nowMs).day;
  const log = await readDayLog(connection, furnace.id, calendar, {
    ...range,
    lastDay: range.lastDay < today ? range.lastDay : today,
  });
  const allDays = resolveAllDays(log, nowMs);
  const days = allDays.filter(({ day }) => day >= range.firstDay);
  const casts =
    days.length > 0 ? await readLoggedCasts(connection, furnace.id, joinDays(days), log.tappings) : [];
  const specification = await readSpecification(connection, furnaceBurden);
  return {
    furnace,
    range,
    days: groupByTimeRange(days, casts, ({ countedAtMs }) => countedAtMs).map((dayCasts, index) => ({
      ...days[index],
      casts: dayCasts,
      specificationCount: judgeCasts(dayCasts, specification),
    })),
    earlierDays: allDays.slice(0, allDays.length - days.length),
    targets: await listMonthlyTargets(
      connection,
      furnace.id,
      getMonth(range.firstDay),
      getMonth(range.lastDay),
    ),
    specification,
    nowMs,
  };
}

/** Returns whether anything at all was entered for `day`. */
export function isDayLogged({ record, tapped, delays, casts }: LogDay): boolean {
  return record !== null || tapped !== null || delays.length > 0 || casts.length > 0;
}

/** Returns the target of `key` on `day`. The month's output is shared equally among its days. */
export function getDayTarget(targets: readonly MonthlyTarget[], key: TargetKey, day: string): number | null {
  const month = getMonth(day);
  const target = targets.find((candidate) => candidate.month === month)?.values[key] ?? null;
  return target !== null && key === 'outputT' ? target / countDays(getMonthDays(month)) : target;
}

/** Returns the output of `days` in per cent of their target. A day without an output or a target is left out of both. */
export function calculateTargetShare(
  days: readonly LogDay[],
  targets: readonly MonthlyTarget[],
): number | null {
  const pairs = days.flatMap(({ output, day }) => {
    const targetT = getDayTarget(targets, 'outputT', day);
    return output && targetT !== null ? { outputT: output.massT, targetT } : [];
  });
  return divideOrNull(
    100 * sumBy(pairs, ({ outputT }) => outputT),
    sumBy(pairs, ({ targetT }) => targetT),
  );
}

/** Returns a text such as "2 of 27 days have no output recorded.", or null. */
export function describeMissingDays(days: readonly LogDay[]): string | null {
  const endedDays = days.filter(({ isRunning }) => !isRunning);
  const missingCount = endedDays.filter(({ output }) => !output).length;
  return missingCount === 0
    ? null
    : `${formatNumber(missingCount, 0)} of ${formatCount(endedDays.length, 'day')} ${missingCount === 1 ? 'has' : 'have'} no output recorded. Totals and targets leave ${missingCount === 1 ? 'it' : 'them'} out.`;
}

/** Reads the last `dayCount` ended production days and the running one. */
export async function readRecentPeriod(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  dayCount: number,
  nowMs = Date.now(),
): Promise<LogPeriod> {
  const { day } = findProductionDay(await readShiftCalendar(connection, furnaceBurden.furnace), nowMs);
  return readLogPeriod(
    connection,
    furnaceBurden,
    { firstDay: addDaysToDay(day, -dayCount), lastDay: day },
    nowMs,
  );
}

/** Returns a text that says how many of `days` the delay figures rest on, or null when that is all of them. */
export function describeDelayCoverage(days: readonly LogDay[]): string | null {
  const endedDays = days.filter(({ isRunning }) => !isRunning);
  const coveredCount = endedDays.filter(({ delayHours }) => delayHours).length;
  return coveredCount === endedDays.length
    ? null
    : `It counts only the ${formatNumber(coveredCount, 0)} of ${formatCount(endedDays.length, 'day')} with a delay, a cast or a day record. Record the days without a delay too.`;
}
