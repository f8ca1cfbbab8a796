import { roundToStep } from '@/lib/core/arithmetic';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { formatDayTime, formatTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';

/** Returns the epoch milliseconds `timeH` after `originAt`, to the nearest minute. */
function addPlanHours(originAt: string, timeH: number): number {
  return Date.parse(originAt) + roundToStep(timeH * MS_PER_HOUR, MS_PER_MINUTE);
}

/** Returns a text such as "12 Oct 03:20", or undefined for a plan without a clock time. */
export function formatClockTime(originAt: string | null, timeH: number): string | undefined {
  return originAt === null ? undefined : formatDayTime(addPlanHours(originAt, timeH));
}

/** Formats a plan time as `formatClockTime` does, without the date. */
export function formatTimeOfDay(originAt: string | null, timeH: number): string | undefined {
  return originAt === null ? undefined : formatTime(addPlanHours(originAt, timeH));
}

/** Returns "21.4 h", followed by the clock time in brackets when the plan has one. */
export function formatPlanTime(originAt: string | null, timeH: number): string {
  const hoursText = formatQuantity(timeH, 1, 'h');
  return originAt === null ? hoursText : `${hoursText} (${formatClockTime(originAt, timeH)})`;
}
