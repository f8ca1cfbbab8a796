import { format } from 'date-fns';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/core/constants';
import { isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import { toIsoString } from '@/lib/display/clockTime';
import { formatDate, formatDay } from '@/lib/display/formatDate';
import { convertFromWallTime, convertToWallTime } from '@/lib/display/timeZone';
import type { ShiftCalendar, ShiftTimes } from './shifts';

/** A production day runs from the start of one first shift to the next, on the furnace's clock. It has 23 or 25 hours when the clocks change. */
export interface ProductionDay extends TimeRange {
  /** The day's date, as "2027-01-12". */
  day: string;
}

/** Two dates as "2027-01-12", both included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** The days within which no zone changes its clocks twice, so that equal offsets hold in between. */
const OFFSET_PROBE_DAYS = 20;

function formatUtcDay(utcMs: number): string {
  return toIsoString(utcMs).slice(0, 10);
}

export function addDaysToDay(day: string, count: number): string {
  return formatUtcDay(Date.parse(day) + count * MS_PER_DAY);
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / MS_PER_DAY + 1;
}

/** Returns the month of `day`, as "2027-01". */
export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function getMonthDays(month: string): DayRange {
  const firstDay = `${month}-01`;
  return { firstDay, lastDay: addDaysToDay(`${getMonth(addDaysToDay(firstDay, 31))}-01`, -1) };
}

/** Returns noon of `day` on the phone's clock, which the date formatters and pickers show as that date in any zone. */
export function convertDayToDate(day: string): Date {
  return new Date(`${day}T12:00`);
}

/** The inverse of `convertDayToDate`. */
export function convertDateToDay(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns a text such as "Tue 12 Jan 2027". */
export function formatProductionDay(day: string): string {
  return `${format(convertDayToDate(day), 'EEE')} ${formatDate(convertDayToDate(day))}`;
}

export function formatMonth(month: string): string {
  return format(convertDayToDate(`${month}-01`), 'MMMM yyyy');
}

/** Returns the furnace's clock at `atMs`, such as "13:20", whatever the phone's zone. */
export function formatFurnaceTime(atMs: number, timeZone: string): string {
  return toIsoString(convertToWallTime(atMs, timeZone)).slice(11, 16);
}

/** Formats a date and time on the furnace's clock, such as "12 Jan 13:20". */
export function formatFurnaceDayTime(atMs: number, timeZone: string): string {
  const day = formatUtcDay(convertToWallTime(atMs, timeZone));
  return `${formatDay(convertDayToDate(day))} ${formatFurnaceTime(atMs, timeZone)}`;
}

/** Returns `convertFromWallTime` for ascending times. It asks the slow zone database only near a clock change. */
export function createWallTimeConverter(timeZone: string): (wallMs: number) => number {
  let span = { startMs: Infinity, endMs: -Infinity, offsetMs: 0, isConstant: false };
  return (wallMs) => {
    if (!isInTimeRange(wallMs, span)) {
      const [startMs, endMs] = [wallMs - MS_PER_DAY, wallMs + (OFFSET_PROBE_DAYS - 3) * MS_PER_DAY];
      const [offsetMs, endOffsetMs] = [startMs - MS_PER_DAY, endMs + MS_PER_DAY].map(
        (atMs) => convertToWallTime(atMs, timeZone) - atMs,
      );
      span = { startMs, endMs, offsetMs, isConstant: offsetMs === endOffsetMs };
    }
    return span.isConstant ? wallMs - span.offsetMs : convertFromWallTime(wallMs, timeZone);
  };
}

/**
 * Returns the production days of `range`. A change of the shift times moves only the starts of days that have begun
 * under neither the old times nor the new ones, so no past record changes its day. Naming days by their end skips one
 * date, which is then left out.
 */
export function listProductionDays(
  { timeZone, initialTimes, changes }: ShiftCalendar,
  range: DayRange,
): ProductionDay[] {
  const convertWallTime = createWallTimeConverter(timeZone);
  const getStart = (midnightMs: number, { shiftStartMinute, isDayNamedByEnd }: ShiftTimes): number =>
    convertWallTime(
      midnightMs +
        shiftStartMinute * MS_PER_MINUTE -
        (isDayNamedByEnd && shiftStartMinute > 0 ? MS_PER_DAY : 0),
    );
  const midnightsMs = Array.from(
    { length: Math.max(0, countDays(range)) + 2 },
    (_, index) => Date.parse(range.firstDay) + index * MS_PER_DAY,
  );
  const startsMs = midnightsMs.map((midnightMs) =>
    changes.reduce(
      (startMs, change) => {
        const changedStartMs = getStart(midnightMs, change);
        return Date.parse(change.changedAt) < Math.min(startMs, changedStartMs) ? changedStartMs : startMs;
      },
      getStart(midnightMs, initialTimes),
    ),
  );
  const getBoundary = (index: number): number => Math.min(startsMs[index], startsMs[index + 1]);
  return midnightsMs
    .slice(0, -2)
    .map((midnightMs, index) => ({
      day: formatUtcDay(midnightMs),
      startMs: getBoundary(index),
      endMs: getBoundary(index + 1),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** Returns the production day that contains `atMs`. */
export function findProductionDay(calendar: ShiftCalendar, atMs: number): ProductionDay {
  const date = formatUtcDay(atMs);
  const days = listProductionDays(calendar, {
    firstDay: addDaysToDay(date, -3),
    lastDay: addDaysToDay(date, 3),
  });
  return days.filter(({ endMs }) => endMs > atMs)[0];
}

/** Returns the time from the start of the first of `days` to the end of the last. */
export function joinDays(days: readonly TimeRange[]): TimeRange {
  return { startMs: days.at(0)?.startMs ?? 0, endMs: days.at(-1)?.endMs ?? 0 };
}

/** Returns the production day of `date`, or the running one for a date that has not begun at `nowMs`. */
export function getProductionDay(calendar: ShiftCalendar, date: string, nowMs: number): ProductionDay {
  const today = findProductionDay(calendar, nowMs);
  return date >= today.day
    ? today
    : listProductionDays(calendar, { firstDay: date, lastDay: addDaysToDay(date, 1) })[0];
}

/** Returns a text such as "Starts at 06:00, and takes the date of its start". */
export function describeDayTimes({ shiftStartMinute, isDayNamedByEnd }: ShiftTimes): string {
  return `Starts at ${formatFurnaceTime(shiftStartMinute * MS_PER_MINUTE, 'UTC')}, and takes the date of its ${isDayNamedByEnd ? 'end' : 'start'}`;
}
