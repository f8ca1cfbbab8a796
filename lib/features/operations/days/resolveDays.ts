import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { extendTimeRange, groupByOverlap, groupByTimeRange } from '@/lib/core/timeRange';
import { toIsoString } from '@/lib/display/clockTime';
import { FUELS, type Fuel, type FuelUse } from '@/lib/engine/operations/days/fuels';
import { calculateRecentRate, RECENT_DAY_COUNT } from '@/lib/engine/operations/days/outputRates';
import {
  addDelaySummaries,
  getHoursOnBlast,
  getLostHours,
  overrideBlastOffHours,
  removeOverlaps,
  summarizeDelays,
  type DelayInterval,
  type DelaySummary,
} from '@/lib/engine/operations/delays/summarizeDelays';
import { isDelayUnconfirmed, toDelayInterval } from '@/lib/features/operations/delays/delays';
import {
  addDaysToDay,
  findProductionDay,
  joinDays,
  listProductionDays,
  type DayRange,
  type ProductionDay,
} from '@/lib/features/operations/shifts/productionDays';
import { readShiftCalendar, type ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import type { SqlConnection } from '@/lib/storage/database';
import { listRecords } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { DAY_RECORDS_TABLE, type DayRecord } from '@/lib/storage/tables/operations/dayRecords';
import { listDelays, type Delay } from '@/lib/storage/tables/operations/delays';
import { resolveDayFuel } from './dayFuels';
import { readTappings, summarizeTapping, type TappedOutput, type Tappings } from './tappings';

/** The stored records of consecutive production days, and of the week before them. */
export interface DayLog {
  range: DayRange;
  /** The production days, oldest first, from a week before `range`. */
  days: ProductionDay[];
  records: DayRecord[];
  delays: Delay[];
  tappings: Tappings;
}

export interface FilledOutput {
  massT: number;
  source: 'casts' | 'ladles' | 'charges' | 'stop';
}

/** One production day with everything that its records give. An unknown value is null, never 0. */
export interface ResolvedDay extends ProductionDay {
  isRunning: boolean;
  record: DayRecord | null;
  tapped: TappedOutput | null;
  output: FilledOutput | { massT: number; source: 'entered' } | null;
  /** What `output` would be without an entered value. */
  filledOutput: FilledOutput | null;
  /** The delays that overlap the day. */
  delays: Delay[];
  /** The lost hours, or null for a day without any entry. It covers only the elapsed part of a running day. */
  delayHours: DelaySummary | null;
  /** The hours off blast in the delay log. */
  loggedOffH: number;
  fuels: Record<Fuel, FuelUse>;
  /** The output per hour on blast of the 7 days before. */
  recentRateTph: number | null;
}

/** A cast that closes in a day can have opened, and a sample can be taken, this long outside it. */
export const DAY_MARGIN_MS = 18 * MS_PER_HOUR;

const UNKNOWN_FUELS = buildRecord(FUELS, (): FuelUse => ({ dryT: null, kgPerThm: null }));

export async function readDayLog(
  connection: SqlConnection,
  furnaceId: string,
  calendar: ShiftCalendar,
  range: DayRange,
): Promise<DayLog> {
  const firstDay = addDaysToDay(range.firstDay, -RECENT_DAY_COUNT);
  const days = listProductionDays(calendar, { ...range, firstDay });
  const times = joinDays(days);
  return {
    range,
    days,
    records: await listRecords(
      connection,
      DAY_RECORDS_TABLE,
      'WHERE furnace_id = ? AND day BETWEEN ? AND ?',
      [furnaceId, firstDay, range.lastDay],
    ),
    delays: await listDelays(connection, furnaceId, toIsoString(times.startMs), toIsoString(times.endMs)),
    tappings: await readTappings(connection, furnaceId, extendTimeRange(times, DAY_MARGIN_MS)),
  };
}

function fillOutput(
  record: DayRecord | null,
  tapped: TappedOutput | null,
  isRunning: boolean,
  isStopped: boolean,
): FilledOutput | null {
  // The casts or charges so far are only a part of the output, which would count against a whole day's target.
  if (isRunning) return null;
  if (tapped?.isComplete) return { massT: tapped.massT, source: tapped.source };
  const hmPerChargeT = record?.isBurdenUsed ? record.burden?.hmPerChargeT : null;
  const chargeCount = record?.values.chargeCount ?? null;
  if (hmPerChargeT && chargeCount !== null) return { massT: chargeCount * hmPerChargeT, source: 'charges' };
  return isStopped && !tapped ? { massT: 0, source: 'stop' } : null;
}

function resolveDay(
  day: ProductionDay,
  record: DayRecord | null,
  tappings: Tappings,
  touchingDelays: readonly (DelayInterval & { delay: Delay })[],
  nowMs: number,
): Omit<ResolvedDay, 'recentRateTph'> {
  const isRunning = nowMs < day.endMs;
  const elapsed = { startMs: day.startMs, endMs: Math.min(day.endMs, nowMs) };
  // A delay that ends as the day starts touches it without being part of it.
  const delays = touchingDelays.filter(({ startMs, endMs }) => endMs > day.startMs || startMs === endMs);
  const loggedHours = summarizeDelays(delays, elapsed);
  const tapped = summarizeTapping(
    day,
    tappings,
    removeOverlaps(delays).filter(({ isBlastOff }) => isBlastOff),
  );
  const isStopped =
    getHoursOnBlast(loggedHours) === 0 && !delays.some(({ delay }) => isDelayUnconfirmed(delay, nowMs));
  const filledOutput = fillOutput(record, tapped, isRunning, isStopped);
  const { outputT = null, blastOffH = null } = record?.values ?? {};
  const output = outputT === null ? filledOutput : { massT: outputT, source: 'entered' as const };
  // An import says nothing about delays unless it has their hours.
  const isDelayLogKept =
    delays.length > 0 || tapped?.source === 'casts' || (record !== null && !record.importId);
  const knownHours = isDelayLogKept ? loggedHours : null;
  return {
    ...day,
    isRunning,
    record,
    tapped,
    output,
    filledOutput,
    delays: delays.map(({ delay }) => delay),
    delayHours: blastOffH === null ? knownHours : overrideBlastOffHours(delays, elapsed, blastOffH),
    loggedOffH: loggedHours.blastOffH,
    fuels: record
      ? buildRecord(FUELS, (fuel) => resolveDayFuel(fuel, record, output && output.massT))
      : UNKNOWN_FUELS,
  };
}

/** Returns the hours on blast of the whole of `day`. A day without a delay log counts as on blast throughout. */
export function getDayHoursOnBlast({
  startMs,
  endMs,
  delayHours,
}: Pick<ResolvedDay, 'startMs' | 'endMs' | 'delayHours'>): number {
  return Math.max(0, (endMs - startMs) / MS_PER_HOUR - (delayHours?.blastOffH ?? 0));
}

/** Returns the days of `log` that have begun by `nowMs`, the week before its range included. */
export function resolveAllDays(
  { days: allDays, records, delays, tappings }: DayLog,
  nowMs: number,
): ResolvedDay[] {
  const days = allDays.filter(({ startMs }) => startMs <= nowMs);
  const recordsByDay = new Map(records.map((record) => [record.day, record]));
  const delaysByDay = groupByOverlap(
    days,
    delays.map((delay) => ({ ...toDelayInterval(delay, nowMs), delay })),
  );
  const castsByDay = groupByOverlap(days, tappings.casts);
  const ladlesByDay = groupByTimeRange(days, tappings.ladles, ({ atMs }) => atMs);
  const resolvedDays = days.map((day, index) =>
    resolveDay(
      day,
      recordsByDay.get(day.day) ?? null,
      { casts: castsByDay[index], ladles: ladlesByDay[index] },
      delaysByDay[index],
      nowMs,
    ),
  );
  // A forgotten delay would make the hours on blast, and so the rate, wrong.
  const outputs = resolvedDays.map((day) =>
    day.output && !day.delays.some((delay) => isDelayUnconfirmed(delay, nowMs))
      ? { outputT: day.output.massT, onBlastH: getDayHoursOnBlast(day) }
      : [],
  );
  return resolvedDays.map((day, index) => ({
    ...day,
    recentRateTph: calculateRecentRate(outputs.slice(Math.max(0, index - RECENT_DAY_COUNT), index).flat()),
  }));
}

/** Returns the days in the range of `log` that have begun by `nowMs`. */
export function resolveDays(log: DayLog, nowMs: number): ResolvedDay[] {
  return resolveAllDays(log, nowMs).filter(({ day }) => day >= log.range.firstDay);
}

/** Reads the production day that contains `atMs`, and the week before it, oldest first. */
export async function readRecentDays(
  connection: SqlConnection,
  furnace: Furnace,
  atMs: number,
  nowMs = atMs,
): Promise<ResolvedDay[]> {
  const calendar = await readShiftCalendar(connection, furnace);
  const { day } = findProductionDay(calendar, atMs);
  return resolveAllDays(
    await readDayLog(connection, furnace.id, calendar, { firstDay: day, lastDay: day }),
    Math.max(atMs, nowMs),
  );
}

export interface LostOutput {
  massT: number;
  /** Some lost hours have no rate to go with them, so `massT` is a lower bound. */
  isPartial: boolean;
}

/** Returns the lost hours of `days` at each day's recent rate, or else its own. It is null when no lost hour has a rate. */
export function calculateLostOutput(days: readonly ResolvedDay[]): LostOutput | null {
  const losses = days.flatMap((day) => {
    const lostH = day.delayHours ? getLostHours(day.delayHours) : 0;
    const ownRateTph =
      day.output?.massT && !day.isRunning ? divideOrNull(day.output.massT, getDayHoursOnBlast(day)) : null;
    const rateTph = day.recentRateTph ?? ownRateTph;
    return lostH > 0 ? [rateTph === null ? null : lostH * rateTph] : [];
  });
  const isUnknown =
    losses.length > 0 ? losses.every((lossT) => lossT === null) : days.every(({ delayHours }) => !delayHours);
  return isUnknown ? null : { massT: sumBy(losses, (lossT) => lossT ?? 0), isPartial: losses.includes(null) };
}

/** Returns the delay hours of those of `days` that have a delay log, or null when none has. */
export function sumDelayHours(days: readonly ResolvedDay[]): DelaySummary | null {
  const summaries = days.flatMap(({ delayHours }) => delayHours ?? []);
  return summaries.length > 0 ? addDelaySummaries(summaries) : null;
}
