import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { DAYS_PER_MONTH } from '@/lib/core/constants';
import { formatDate } from '@/lib/display/formatDate';
import { formatCount } from '@/lib/display/formatNumber';

/** Returns the local calendar date of `date` as it is stored, such as "2027-01-09". */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight on `day` of a schedule whose day 0 is the ISO date `startDate`. */
export function getScheduleDate(startDate: string, day: number): Date {
  return addDays(parseISO(startDate), day);
}

export function getScheduleDay(startDate: string, date: Date): number {
  return differenceInCalendarDays(date, parseISO(startDate));
}

export function formatScheduleDay(startDate: string, day: number): string {
  return formatDate(getScheduleDate(startDate, day));
}

/** Returns "45 days", or above `maxDayCount` "14 months" or "5.5 months". */
export function formatDayCount(dayCount: number, maxDayCount: number): string {
  if (dayCount <= maxDayCount) return formatCount(dayCount, 'day');
  const months = roundToDecimals(dayCount / DAYS_PER_MONTH, 1);
  return `${months} ${months === 1 ? 'month' : 'months'}`;
}
