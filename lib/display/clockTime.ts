import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { HOURS_PER_DAY, MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { formatDate, formatTime } from './formatDate';
import { formatCount, formatQuantity } from './formatNumber';

type Timestamp = string | number | Date;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns the start of the minute of `timestamp` in epoch milliseconds: the resolution of a time picker. */
export function floorToMinute(timestamp: Timestamp): number {
  return Math.floor(new Date(timestamp).getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function toIsoString(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString();
}

/** Returns "45 min", "2 h 5 min" or "3 days", rounded down. A negative duration is "0 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MS_PER_MINUTE));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours >= 2 * HOURS_PER_DAY) return formatCount(Math.floor(hours / HOURS_PER_DAY), 'day');
  if (hours === 0) return formatQuantity(minutes, 0, 'min');
  const hoursText = formatQuantity(hours, 0, 'h');
  return minutes === 0 ? hoursText : `${hoursText} ${formatQuantity(minutes, 0, 'min')}`;
}

/** Returns "just now" or a text such as "2 h 5 min ago". After the clock is set back, the age is unknown. */
export function formatAge(timestamp: Timestamp, nowMs: number): string {
  const ageMs = nowMs - floorToMinute(timestamp);
  if (ageMs < -MS_PER_MINUTE) return 'ahead of the clock';
  return ageMs < MS_PER_MINUTE ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** Returns "today", "yesterday", "tomorrow" or the date. */
export function formatRelativeDay(timestamp: Timestamp, nowMs: number): string {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(timestamp, nowMs)] ?? formatDate(timestamp);
}

/** Returns "13:20" for today, and otherwise a text such as "13:20 yesterday". */
export function formatRelativeTime(timestamp: Timestamp, nowMs: number): string {
  const isToday = differenceInCalendarDays(timestamp, nowMs) === 0;
  return isToday ? formatTime(timestamp) : `${formatTime(timestamp)} ${formatRelativeDay(timestamp, nowMs)}`;
}

/** Returns the message for a `timestamp` in a later minute than `nowMs`, or null. */
export function findFutureTimeError(timestamp: Timestamp, nowMs: number): string | null {
  if (floorToMinute(timestamp) <= nowMs) return null;
  return `${formatRelativeTime(timestamp, nowMs)} is in the future. It is ${formatTime(nowMs)} now.`;
}

/**
 * Returns the occurrence of the time of day of `time` that is nearest to `referenceMs`. In the hour that
 * repeats when summer time ends, an occurrence after `latestMs` gives way to its earlier twin.
 */
export function findNearestOccurrence(time: Date, referenceMs: number, latestMs = Infinity): number {
  const timeOfDay = { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 };
  const occurrencesMs = [-1, 0, 1].flatMap((dayOffset) => {
    const firstMs = set(addDays(referenceMs, dayOffset), timeOfDay).getTime();
    const clockShiftMin =
      new Date(firstMs + 2 * MS_PER_HOUR).getTimezoneOffset() - new Date(firstMs).getTimezoneOffset();
    const secondMs = firstMs + clockShiftMin * MS_PER_MINUTE;
    return secondMs <= latestMs && formatTime(secondMs) === formatTime(firstMs)
      ? [firstMs, secondMs]
      : [firstMs];
  });
  return occurrencesMs.sort(
    (first, second) => Math.abs(first - referenceMs) - Math.abs(second - referenceMs),
  )[0];
}
