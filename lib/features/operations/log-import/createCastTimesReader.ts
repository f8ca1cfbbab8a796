import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { MAX_CAST_HOURS } from '@/lib/features/operations/casts/casts';
import { getCellText, type Cell } from '@/lib/import/cells';
import { parseColumnDate, type DateOrder } from '@/lib/import/parseDateCell';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { LogClock, RowTime } from './createLogClock';
import type { LogRow } from './detectLogTables';
import type { CastTimes } from './logEntries';
import { parseLogTime } from './readRowTimes';
import type { RowReader } from './rowReader';

/** Returns the times of the cast that a row opens at `opening`, or why they cannot be used. */
export type CastTimesReader = (row: LogRow, opening: RowTime) => Result<CastTimes, string>;

const KEPT_VALUES = 'so only its weight and analysis are imported.';

/** Returns the number in "2", "TH-2" or "铁口2". */
export function parseTapholeNo(cell: Cell): number | null {
  return Number(/\d+/.exec(String(cell))?.[0]) || null;
}

export function createCastTimesReader(
  { getCell, getHeading, context }: RowReader,
  clock: LogClock,
  order: DateOrder | null,
): CastTimesReader {
  const { tapholeCount } = resolveFurnaceProfile(context.furnace);
  const hasTapholes = getHeading('tapholeNo') !== undefined && tapholeCount > 1;

  /** A time without a date is the first such time from the opening on, so a cast can cross midnight. */
  function readLaterTime(cell: Cell, opening: RowTime): number | null {
    const date = parseColumnDate(cell);
    const dayMs = order && date?.dayMsByOrder[order];
    if (date && dayMs)
      return clock.getTime({
        dayMs,
        time: date.time ?? { elapsedMs: 0, offsetMs: null },
        isDateApart: false,
      });
    const time = parseLogTime(cell);
    if (!time) return null;
    const durationMs = (time.elapsedMs - opening.time.elapsedMs + MS_PER_DAY) % MS_PER_DAY;
    return clock.getTime(opening, durationMs);
  }

  return (row, opening) => {
    const openedMs = clock.getTime(opening);
    const closedMs = readLaterTime(getCell(row, 'closedAt'), opening);
    if (closedMs === null) return createFailure(`The cast has no closing time, ${KEPT_VALUES}`);
    if (
      closedMs <= openedMs ||
      closedMs - openedMs > MAX_CAST_HOURS * MS_PER_HOUR ||
      closedMs > context.nowMs
    )
      return createFailure(
        `The cast does not close within ${MAX_CAST_HOURS} hours of its opening, ${KEPT_VALUES}`,
      );
    const tapholeNo = hasTapholes ? parseTapholeNo(getCell(row, 'tapholeNo')) : 1;
    if (tapholeNo === null || tapholeNo > tapholeCount)
      return createFailure(
        `The taphole is not a number from 1 to ${tapholeCount}, as in the furnace setup, ${KEPT_VALUES}`,
      );
    const slagMs = readLaterTime(getCell(row, 'slagStartedAt'), opening);
    const dryCell = getCell(row, 'isDry');
    return createSuccess({
      tapholeNo,
      openedMs,
      slagStartedMs: slagMs !== null && slagMs >= openedMs && slagMs <= closedMs ? slagMs : null,
      closedMs,
      isDry: matchesWords(dryCell, 'yes') || getCellText(dryCell) === '1',
    });
  };
}
