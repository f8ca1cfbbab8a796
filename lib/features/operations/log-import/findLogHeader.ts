import {
  getCellText,
  isEmptyCell,
  isEmptyRow,
  listColumnIndexes,
  type Cell,
  type CellRow,
} from '@/lib/import/cells';
import { findDateInText, parseDateCell, parseTimeCell } from '@/lib/import/parseDateCell';
import { isNumberCell } from '@/lib/import/parseNumberCell';

export interface LogHeader {
  /** The texts above each column, from the top down. */
  partsByColumn: string[][];
  /** The text of each row above the headings. */
  titles: string[];
  /** The index of the first row below the headings. */
  bodyIndex: number;
}

const MAX_HEADER_INDEX = 30;
const MAX_GROUP_ROW_COUNT = 2;
const MAX_SUBHEADING_ROW_COUNT = 2;

export function isValueCell(cell: Cell): boolean {
  return isNumberCell(cell) || parseDateCell(cell) !== null || parseTimeCell(cell) !== null;
}

export function listTexts(row: CellRow): string[] {
  return [...new Set(row.map(getCellText).filter(Boolean))];
}

/** A title has one text that starts in the first column of the table, or holds a date. */
function isGroupRow(row: CellRow, header: CellRow): boolean {
  const texts = listTexts(row);
  const findStartIndex = (cells: CellRow): number => cells.findIndex((cell) => !isEmptyCell(cell));
  if (
    texts.length === 0 ||
    row.some(isValueCell) ||
    texts.some((text) => /[:：]/.test(text) || findDateInText(text))
  )
    return false;
  return texts.length > 1 || findStartIndex(row) > findStartIndex(header);
}

/** Repeats each group heading over the columns after it, as a merged cell would. */
function spreadGroupHeadings(row: CellRow, rowBelow: CellRow, columnIndexes: readonly number[]): string[] {
  let heading = '';
  return columnIndexes.map((index) => {
    heading = getCellText(row[index]) || (isEmptyCell(rowBelow[index]) ? '' : heading);
    return heading;
  });
}

/** Finds the row with the most headings that `isKnown` accepts, or else the most texts, and the heading rows around it. */
export function findLogHeader(
  rows: readonly CellRow[],
  isKnown: (heading: string) => boolean,
): LogHeader | null {
  const scores = rows.slice(0, MAX_HEADER_INDEX).map((row) => {
    const texts = row.some(isValueCell) ? [] : listTexts(row);
    return texts.filter(isKnown).length + texts.length / (texts.length + 1);
  });
  const headerIndex = scores.indexOf(Math.max(...scores));
  if (!(scores[headerIndex] > 0)) return null;
  let [startIndex, bodyIndex] = [headerIndex, headerIndex + 1];
  while (
    headerIndex - startIndex < MAX_GROUP_ROW_COUNT &&
    isGroupRow(rows[startIndex - 1] ?? [], rows[headerIndex])
  )
    startIndex -= 1;
  const isSubheading = (row: CellRow = []): boolean =>
    !isEmptyRow(row) && !row.some(isValueCell) && isGroupRow(row, rows[headerIndex]);
  while (bodyIndex - headerIndex <= MAX_SUBHEADING_ROW_COUNT && isSubheading(rows[bodyIndex])) bodyIndex += 1;

  const headerRows = rows.slice(startIndex, bodyIndex);
  const columnIndexes = listColumnIndexes(rows.slice(startIndex, bodyIndex + 1));
  const textRows = headerRows.map((row, index) =>
    spreadGroupHeadings(row, headerRows[index + 1] ?? [], columnIndexes),
  );
  return {
    partsByColumn: columnIndexes.map((index) => listTexts(textRows.map((row) => row[index]))),
    titles: rows.slice(0, startIndex).map((row) => listTexts(row).join(' ')),
    bodyIndex,
  };
}
