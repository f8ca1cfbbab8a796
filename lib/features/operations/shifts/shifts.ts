import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import type { TimeRange } from '@/lib/core/timeRange';
import { formatTime } from '@/lib/display/formatDate';
import { convertFromWallTime, convertToWallTime } from '@/lib/display/timeZone';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { listRecords, saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { SHIFT_PATTERNS_TABLE, type ShiftPattern } from '@/lib/storage/tables/operations/shiftPatterns';
import {
  readShiftSettings,
  SHIFT_SETTINGS_TABLE,
  type ShiftSettings,
} from '@/lib/storage/tables/operations/shiftSettings';

export type Shift = TimeRange;

export function formatShiftTimes({ startMs, endMs }: Shift): string {
  return `${formatTime(startMs)} to ${formatTime(endMs)}`;
}

export type ShiftTimes = Pick<ShiftSettings, 'shiftStartMinute' | 'shiftLengthH' | 'isDayNamedByEnd'>;

/** The times at which the shifts of one furnace change. */
export interface ShiftCalendar {
  timeZone: string;
  /** The times before the first of `changes`. */
  initialTimes: ShiftTimes;
  /** The changes of the times, oldest first. */
  changes: readonly ShiftPattern[];
}

export async function readShiftCalendar(
  connection: SqlConnection,
  { id, timeZone }: Furnace,
): Promise<ShiftCalendar> {
  const { shiftStartMinute, shiftLengthH, isDayNamedByEnd } = await readShiftSettings(connection, id);
  const changes = await listRecords(
    connection,
    SHIFT_PATTERNS_TABLE,
    `WHERE furnace_id = ? ORDER BY data ->> 'changedAt', id`,
    [id],
  );
  return { timeZone, initialTimes: { shiftStartMinute, shiftLengthH, isDayNamedByEnd }, changes };
}

export function getCurrentShiftTimes({ initialTimes, changes }: ShiftCalendar): ShiftTimes {
  const { shiftStartMinute, shiftLengthH, isDayNamedByEnd } = changes.at(-1) ?? initialTimes;
  return { shiftStartMinute, shiftLengthH, isDayNamedByEnd };
}

/**
 * Returns the starts of shifts from three days before
 * `atMs` to two days after it. A change of the times moves only the starts that come after it.
 */
function listShiftStarts({ timeZone, initialTimes, changes }: ShiftCalendar, atMs: number): number[] {
  const midnightMs = Math.floor(convertToWallTime(atMs, timeZone) / MS_PER_DAY) * MS_PER_DAY;
  const changeTimesMs = [-Infinity, ...changes.map(({ changedAt }) => Date.parse(changedAt)), Infinity];
  return [initialTimes, ...changes].flatMap(({ shiftStartMinute, shiftLengthH }, index) => {
    const [fromMs, untilMs] = changeTimesMs.slice(index, index + 2);
    if (untilMs < atMs - 4 * MS_PER_DAY || fromMs > atMs + 3 * MS_PER_DAY) return [];
    const intervalMs = shiftLengthH * MS_PER_HOUR;
    const firstWallMs = midnightMs - 3 * MS_PER_DAY + shiftStartMinute * MS_PER_MINUTE;
    return Array.from({ length: (6 * MS_PER_DAY) / intervalMs }, (_, count) =>
      convertFromWallTime(firstWallMs + count * intervalMs, timeZone),
    ).filter((startMs) => startMs > fromMs && startMs <= untilMs);
  });
}

/** Returns the shift that contains `atMs`. Shifts follow the furnace's clock, also across summer time. */
export function findShift(calendar: ShiftCalendar, atMs: number): Shift {
  const startsMs = listShiftStarts(calendar, atMs);
  const endIndex = startsMs.findIndex((startMs) => startMs > atMs);
  return { startMs: startsMs[endIndex - 1], endMs: startsMs[endIndex] };
}

/** Applies `times` from the end of the running shift, or with `isCorrection` to every past shift as well. */
export async function saveShiftTimes(
  connection: SqlConnection,
  furnaceId: string,
  times: ShiftTimes,
  isCorrection: boolean,
): Promise<void> {
  if (isCorrection) {
    await connection.runAsync('DELETE FROM shift_patterns WHERE furnace_id = ?', [furnaceId]);
    const settings = await readShiftSettings(connection, furnaceId);
    await saveRecord(connection, SHIFT_SETTINGS_TABLE, { ...settings, ...times });
  } else {
    await saveRecord(connection, SHIFT_PATTERNS_TABLE, {
      ...times,
      id: createId(),
      furnaceId,
      changedAt: new Date().toISOString(),
    });
  }
}
