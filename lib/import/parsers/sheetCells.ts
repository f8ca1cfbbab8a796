import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Cell } from '@/lib/import/cells';
import type { ImportFailure } from '@/lib/import/importFailure';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { scaleValue } from '@/lib/import/units';

/** What a number format makes of the stored number. */
export type NumberStyle = 'plain' | 'percent' | 'date';

/** A range of merged cells, by its first and last row and column index. */
export interface MergedRange {
  s: { r: number; c: number };
  e: { r: number; c: number };
}

/** The cells of a sheet that hold something. Both levels of `rows` have holes. */
export interface SparseSheet {
  rows: Cell[][];
  merges: readonly MergedRange[];
}

export const ERROR_CELL = '#ERROR';

const MS_PER_SECOND = 1000;
/** The serial number of 1 January 1970 in each of the two date systems. */
const UNIX_EPOCH_SERIALS = { 1900: 25_569, 1904: 24_107 };
/** A smaller serial number is a time of day or a duration. */
const MIN_DATE_SERIAL = 2;
/** Quoted and escaped text, and a color, condition or locale in brackets. `[h]` is an elapsed time. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general/gi;

export function getNumberStyle(format: string): NumberStyle {
  const codes = format.replace(FORMAT_LITERAL_PATTERN, '');
  if (codes.includes('%')) return 'percent';
  return /[ymdhs]/i.test(codes) ? 'date' : 'plain';
}

/** Returns "2026-02-03", "2026-02-03 14:50:00" or, for a time without a date, "14:50:00". */
export function formatSerialDate(serial: number, is1904: boolean): string {
  const elapsedMs = Math.round((serial * MS_PER_DAY) / MS_PER_SECOND) * MS_PER_SECOND;
  const text = new Date(elapsedMs - UNIX_EPOCH_SERIALS[is1904 ? 1904 : 1900] * MS_PER_DAY).toJSON();
  if (!text || serial < 0) return ERROR_CELL;
  if (serial < MIN_DATE_SERIAL) return Math.floor(elapsedMs / MS_PER_HOUR) + text.slice(13, 19);
  return elapsedMs % MS_PER_DAY === 0 ? text.slice(0, 10) : `${text.slice(0, 10)} ${text.slice(11, 19)}`;
}

/** A date and a percentage become text, so that neither is read as a plain number. */
export function convertNumber(value: number, style: NumberStyle, is1904: boolean): Cell {
  if (style === 'plain') return value;
  return style === 'percent' ? `${scaleValue(value, 100)}%` : formatSerialDate(value, is1904);
}

/** Repeats a merged cell down its rows and, unless it is a number, across its columns. */
function fillMergedCells(rows: Cell[][], merges: readonly MergedRange[], columnCount: number): void {
  for (const { s: start, e: end } of merges) {
    const cell = rows[start.r]?.[start.c] ?? '';
    if (cell === '') continue;
    const lastColumnIndex = isNumberCell(cell) ? start.c : Math.min(end.c, columnCount - 1);
    for (const row of rows.slice(start.r, end.r + 1)) {
      while (row.length <= lastColumnIndex) row.push('');
      row.fill(cell, start.c, lastColumnIndex + 1);
    }
  }
}

/** Returns the rows of `sheet` without holes, unless they would span more than `maxCellCount` cells. */
export function expandSheet(
  sheet: SparseSheet,
  maxCellCount: number,
): Result<{ rows: Cell[][]; cellCount: number }, ImportFailure> {
  const columnCount = sheet.rows.reduce((count, row) => Math.max(count, row.length), 0);
  const cellCount = sheet.rows.length * columnCount;
  if (cellCount > maxCellCount) return createFailure('cellLimit');
  const rows = Array.from(sheet.rows, (row = []) => {
    for (let index = 0; index < row.length; index += 1) row[index] ??= '';
    return row;
  });
  fillMergedCells(rows, sheet.merges, columnCount);
  return createSuccess({ rows, cellCount });
}
