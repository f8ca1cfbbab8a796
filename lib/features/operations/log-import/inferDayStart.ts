import { sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';

/** A date in one cell and a time of day in another. */
export interface DatedTime {
  dayMs: number;
  elapsedMs: number;
}

export const NOON_MS = 12 * MS_PER_HOUR;
const EVENING_MS = 18 * MS_PER_HOUR;
/** More rows than this add nothing to the evidence. */
const MAX_ROW_COUNT = 2000;
/** A day that does not start at midnight shows on at least this share of the dates; mistyped times show on fewer. */
const MIN_EVIDENCE_SHARE = 0.25;

/** Returns the time from each row to the next if each date starts `startMs` after midnight. The log may run either way. */
function listSteps(times: readonly DatedTime[], startMs: number): number[] {
  const positions = times.map(
    ({ dayMs, elapsedMs }) => dayMs + ((elapsedMs - startMs + MS_PER_DAY) % MS_PER_DAY),
  );
  const direction = times[0].dayMs > times[times.length - 1].dayMs ? -1 : 1;
  return positions.slice(1).map((position, index) => direction * (position - positions[index]));
}

/** Counts the rows that are out of order if each date starts `startMs` after midnight. */
function countDisorder(times: readonly DatedTime[], startMs: number): number {
  return listSteps(times, startMs).filter((step) => step < 0).length;
}

/**
 * Returns the time of day at which each date of a log starts, from the order of its rows: 0 if they are
 * calendar dates. Of equally good times it takes the latest whole hour, or `preferredMs` if that is in
 * the same half of the day. The rows of a night shift thus never pass for the end of a morning's day.
 */
export function inferDayStart(allTimes: readonly DatedTime[], preferredMs: number): number {
  const times = allTimes.slice(0, MAX_ROW_COUNT);
  if (times.length === 0) return 0;
  // A report of one evening may bear the next day's date, although none of its rows shows that.
  if (times.every(({ dayMs, elapsedMs }) => dayMs === times[0].dayMs && elapsedMs >= EVENING_MS)) {
    const firstMs = Math.min(...times.map(({ elapsedMs }) => elapsedMs));
    return preferredMs >= NOON_MS && preferredMs <= firstMs ? preferredMs : firstMs - (firstMs % MS_PER_HOUR);
  }
  const hoursMs = Array.from(
    { length: HOURS_PER_DAY - 1 },
    (_, index) => (HOURS_PER_DAY - 1 - index) * MS_PER_HOUR,
  );
  const candidates = [...hoursMs, preferredMs];
  const counts = candidates.map((startMs) => countDisorder(times, startMs));
  const leastCount = Math.min(...counts);
  const dateCount = new Set(times.map(({ dayMs }) => dayMs)).size;
  const calendarCount = countDisorder(times, 0);
  // Rows in no order of time, as when they are sorted by taphole, show nothing.
  const isOrdered = leastCount <= times.length * MIN_EVIDENCE_SHARE;
  const isEvident = calendarCount - leastCount >= Math.max(1, MIN_EVIDENCE_SHARE * dateCount);
  if (!isOrdered || !isEvident) return 0;
  // A start that is wrong by some hours can keep the order too, but moves a row by a whole day.
  const orderedStarts = candidates.filter((_, index) => counts[index] === leastCount);
  const spansMs = orderedStarts.map((startMs) => sumBy(listSteps(times, startMs), Math.abs));
  const bestStarts = orderedStarts.filter((_, index) => spansMs[index] === Math.min(...spansMs));
  const [latestMs] = bestStarts;
  const isPreferred = bestStarts.includes(preferredMs) && preferredMs >= NOON_MS === latestMs >= NOON_MS;
  return isPreferred ? preferredMs : latestMs;
}
