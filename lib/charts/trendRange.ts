import { add, addDays, differenceInCalendarDays, format, isFirstDayOfMonth, startOfDay } from 'date-fns';
import type { TimeRange } from '@/lib/core/timeRange';
import { formatDate, formatDay } from '@/lib/display/formatDate';

export type { TimeRange };

export type TrendSpan = 'week' | 'month' | 'year' | 'custom';

/** The days that a trend shows. Both ends are midnights on the phone's clock. */
export interface TrendRange extends TimeRange {
  span: TrendSpan;
}

const DURATION_UNITS = { week: 'weeks', month: 'months', year: 'years' } as const;

/** Returns the week, month or year that ends with the day of `lastDayMs`. */
export function createTrendRange(span: keyof typeof DURATION_UNITS, lastDayMs: number): TrendRange {
  const end = addDays(startOfDay(lastDayMs), 1);
  return { span, startMs: add(end, { [DURATION_UNITS[span]]: -1 }).getTime(), endMs: end.getTime() };
}

/** Returns the days from the earlier of two dates to the later, both included. */
export function createCustomTrendRange(firstDayMs: number, lastDayMs: number): TrendRange {
  return {
    span: 'custom',
    startMs: startOfDay(Math.min(firstDayMs, lastDayMs)).getTime(),
    endMs: addDays(startOfDay(Math.max(firstDayMs, lastDayMs)), 1).getTime(),
  };
}

export function countTrendDays({ startMs, endMs }: TimeRange): number {
  return differenceInCalendarDays(endMs, startMs);
}

/** Moves `range` by `dayCount` days, but forward only until it ends with the day of `nowMs`. */
export function panTrendRange(range: TrendRange, dayCount: number, nowMs: number): TrendRange {
  const shiftDays = Math.min(dayCount, Math.max(0, differenceInCalendarDays(nowMs, range.endMs) + 1));
  return {
    span: range.span,
    startMs: addDays(range.startMs, shiftDays).getTime(),
    endMs: addDays(range.endMs, shiftDays).getTime(),
  };
}

/** Returns the range before or after `range`. A calendar month stays a calendar month. */
export function stepTrendRange(range: TrendRange, direction: -1 | 1): TrendRange {
  const duration =
    range.span === 'custom'
      ? { days: direction * countTrendDays(range) }
      : { [DURATION_UNITS[range.span]]: direction };
  const [startMs, endMs] =
    direction === 1
      ? [range.endMs, add(range.endMs, duration).getTime()]
      : [add(range.startMs, duration).getTime(), range.startMs];
  return { span: range.span, startMs, endMs };
}

/** Returns `range` with its own length added on each side: what a `TrendChart` draws, so that it can be dragged. */
export function extendTrendRange({ startMs, endMs }: TimeRange): TimeRange {
  return { startMs: 2 * startMs - endMs, endMs: 2 * endMs - startMs };
}

/** Returns "January 2027" for a calendar month, and otherwise a text such as "6 Jan – 12 Jan 2027". */
export function formatTrendRange({ startMs, endMs }: TimeRange): string {
  if (isFirstDayOfMonth(startMs) && add(startMs, { months: 1 }).getTime() === endMs)
    return format(startMs, 'MMMM yyyy');
  const lastDay = new Date(endMs - 1);
  if (countTrendDays({ startMs, endMs }) === 1) return formatDate(lastDay);
  const isOneYear = new Date(startMs).getFullYear() === lastDay.getFullYear();
  return `${isOneYear ? formatDay(startMs) : formatDate(startMs)} – ${formatDate(lastDay)}`;
}
