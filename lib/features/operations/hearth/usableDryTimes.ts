import { MS_PER_HOUR } from '@/lib/core/constants';
import type { TimeRange } from '@/lib/core/timeRange';
import { floorToMinute } from '@/lib/display/clockTime';
import { calculateTimeOnBlast } from '@/lib/engine/operations/delays/summarizeDelays';
import { BALANCE_WINDOW_MS, listDryEntries, listDryTimes, listEntryTimes, type HearthLog } from './hearthLog';

/** A longer time on blast without an entry means that casts were probably not recorded. */
export const STALE_AFTER_MS = 4 * MS_PER_HOUR;

/** Returns the end of the last gap in the entries of `log` up to `atMs`, or −Infinity without a gap. */
function findLastGapEnd(log: HearthLog, atMs: number, stops: readonly TimeRange[]): number {
  const timesMs = [...listEntryTimes(log).filter((timeMs) => timeMs <= atMs), atMs];
  return Math.max(
    ...timesMs.filter(
      (timeMs, index) =>
        index > 0 &&
        calculateTimeOnBlast({ startMs: timesMs[index - 1], endMs: timeMs }, stops) > STALE_AFTER_MS,
    ),
  );
}

/** Returns the dry times that a balance at `atMs` can start from: recent, and with no gap in the log since. */
export function listUsableDryTimes(log: HearthLog, atMs: number, stops: readonly TimeRange[] = []): number[] {
  const gapEndMs = findLastGapEnd(log, atMs, stops);
  // Typing a dry time states that no cast is missing between that time and the entry.
  const vouchedTimesMs = listDryEntries(log)
    .filter(({ enteredAt }) => Date.parse(enteredAt) >= gapEndMs)
    .map(({ at }) => floorToMinute(at));
  return listDryTimes(log)
    .filter((timeMs) => timeMs >= atMs - BALANCE_WINDOW_MS)
    .filter((timeMs) => timeMs >= gapEndMs || vouchedTimesMs.includes(timeMs));
}
