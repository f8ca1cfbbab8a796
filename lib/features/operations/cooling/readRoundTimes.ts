import { MS_PER_DAY } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import { convertFromWallTime } from '@/lib/display/timeZone';
import { getColumnCells, isEmptyCell, listColumnIndexes, type Cell, type CellRow } from '@/lib/import/cells';
import type { Answers, Question } from '@/lib/import/columnMapping';
import { parseDateCell, parseTimeCell } from '@/lib/import/parseDateCell';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { selectDateOrder } from '@/lib/import/readDates';
import type { RoundTable } from './detectRoundTables';

export interface RowTime {
  /** The start of the row's minute. */
  atMs: number;
  /** Equal for the rows of one calendar day. */
  day: string;
}

export interface TimeOptions {
  answers: Answers;
  timeZone: string;
  nowMs: number;
  /** The time that the user gave the rows that `needsTime` is about. */
  undatedMs: number;
}

export interface RoundTimes {
  /** The time of each row, or null for a row whose time is unreadable, in the future, or waits for an answer. */
  times: (RowTime | null)[];
  columnIndexes: number[];
  isDated: boolean;
  /** The table has no dates, or a row of today and no times, which could be before or after a typed round. */
  needsTime: boolean;
  questions: Question[];
}

const SAMPLE_ROW_COUNT = 40;

/** Returns the first column in which most of the filled cells pass `isMatch`, or −1. */
function findColumn(rows: readonly CellRow[], isMatch: (cell: Cell) => unknown): number {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return listColumnIndexes(sampleRows).findIndex((index) => {
    const cells = getColumnCells(sampleRows, index).filter((cell) => !isEmptyCell(cell));
    return cells.filter(isMatch).length > cells.length / 2;
  });
}

/** Returns the function from a day's UTC midnight and a clock time to the instant. It looks a day's offset up once. */
function createClock(timeZone: string): (dayMs: number, elapsedMs: number) => number {
  const midnights = new Map<number, number>();
  function getMidnight(dayMs: number): number {
    const midnightMs = midnights.get(dayMs) ?? convertFromWallTime(dayMs, timeZone);
    midnights.set(dayMs, midnightMs);
    return midnightMs;
  }
  return (dayMs, elapsedMs) =>
    getMidnight(dayMs + MS_PER_DAY) - getMidnight(dayMs) === MS_PER_DAY
      ? getMidnight(dayMs) + elapsedMs
      : convertFromWallTime(dayMs + elapsedMs, timeZone);
}

/** Reads the time of each row on the furnace's clock. An earlier date without a time is its midnight, so that it never looks fresher than it is. */
export function readRoundTimes(
  { rows }: RoundTable,
  { answers, timeZone, nowMs, undatedMs }: TimeOptions,
): RoundTimes {
  const dateIndex = findColumn(rows, parseDateCell);
  const timeIndex = findColumn(rows, (cell) => !isNumberCell(cell) && parseTimeCell(cell));
  const columnIndexes = [dateIndex, timeIndex].filter((index) => index >= 0);
  if (dateIndex < 0) {
    const time = { atMs: floorToMinute(undatedMs), day: '' };
    return { times: rows.map(() => time), columnIndexes, isDated: false, needsTime: true, questions: [] };
  }
  const cells = getColumnCells(rows, dateIndex);
  // A date that is written once holds for the rows below it.
  for (const [index, cell] of cells.entries())
    if (index > 0 && isEmptyCell(cell)) cells[index] = cells[index - 1];
  const datesByCell = new Map([...new Set(cells)].map((cell) => [cell, parseDateCell(cell)]));
  const dates = cells.map((cell) => datesByCell.get(cell) ?? null);
  const { order, questions } = selectDateOrder(cells, dates, answers, nowMs);
  const getInstant = createClock(timeZone);
  const hasTimes = timeIndex >= 0 || dates.some((date) => date?.time);
  let needsTime = false;
  const times = dates.map((date, index): RowTime | null => {
    const dayMs = order ? date?.dayMsByOrder[order] : undefined;
    const timeCell = rows[index][timeIndex] ?? '';
    const time = isEmptyCell(timeCell)
      ? (date?.time ?? { elapsedMs: 0, offsetMs: null })
      : parseTimeCell(timeCell);
    if (dayMs === undefined || !time) return null;
    const atMs = floorToMinute(
      time.offsetMs === null ? getInstant(dayMs, time.elapsedMs) : dayMs + time.elapsedMs - time.offsetMs,
    );
    if (atMs > nowMs) return null;
    const isUntimedToday = !hasTimes && nowMs - atMs < MS_PER_DAY;
    needsTime ||= isUntimedToday;
    return {
      atMs: isUntimedToday ? Math.max(atMs, floorToMinute(undatedMs)) : atMs,
      day: `${dayMs} ${time.offsetMs}`,
    };
  });
  return { times, columnIndexes, isDated: true, needsTime, questions };
}
