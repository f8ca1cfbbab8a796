import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/core/constants';

/** A point or circuit that has been unread for longer is never green. */
export const MAX_READING_AGE_MS = MS_PER_DAY;

/** `nowMs` is the start of the current minute. */
export function isFutureTime(atMs: number, nowMs: number): boolean {
  return atMs >= nowMs + MS_PER_MINUTE;
}

export type ReadingAge = 'unread' | 'current' | 'overdue' | 'future';

/** Classifies the last of `readings`, which are oldest first. A future one was made under another clock. */
export function classifyReadingAge(readings: readonly { atMs: number }[], nowMs: number): ReadingAge {
  const last = readings.at(-1);
  if (!last) return 'unread';
  if (isFutureTime(last.atMs, nowMs)) return 'future';
  return nowMs - last.atMs > MAX_READING_AGE_MS ? 'overdue' : 'current';
}

/**
 * Returns the lists of readings whose alarms all apply at `nowMs`: the readings up to now and, if some are
 * dated later, all of them. Either clock may be the wrong one, so neither list clears the other's alarms.
 */
export function listClockViews<Reading extends { atMs: number }>(
  readings: readonly Reading[],
  nowMs: number,
): (readonly Reading[])[] {
  if (classifyReadingAge(readings, nowMs) !== 'future') return [readings];
  const pastReadings = readings.filter(({ atMs }) => !isFutureTime(atMs, nowMs));
  return pastReadings.length > 0 ? [pastReadings, readings] : [readings];
}
