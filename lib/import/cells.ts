/** A number is a spreadsheet's stored value; all other content is text. An empty cell is ''. */
export type Cell = string | number;
export type CellRow = readonly Cell[];

/** What every parser yields: a sheet, a Word table or a block of a PDF. */
export interface SourceTable {
  name: string;
  rows: readonly CellRow[];
  /** Text that precedes `rows` in the document, nearest first. */
  titles?: readonly string[];
  /** Whether a cell's column is known only by counting, so that a missing or extra cell shifts the rest. */
  isCounted?: boolean;
  /** Whether only spaces separate the cells, so that a blank cell leaves no trace. */
  isSpaced?: boolean;
}

export interface ReadProgress {
  /** 0 to 1. */
  fraction: number;
  message: string;
}

/** Awaited between steps. It can yield to the UI, and rejects to cancel the read. */
export type ProgressListener = (progress: ReadProgress) => Promise<void>;

/** What the decoder puts in place of a byte from a legacy code page, such as a Windows-1252 dash. */
export const UNDECODED_CHARACTER = '\uFFFD';
export const UNDECODED_TEXT_ADVICE =
  'holds a character that could not be read. Save the file as “CSV UTF-8” or xlsx';

/** Returns the text of `cell` on one line, without invisible characters. */
export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '')
    .replace(/[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isEmptyCell(cell: Cell | undefined): boolean {
  return typeof cell !== 'number' && !cell?.trim();
}

export function isEmptyRow(row: CellRow): boolean {
  return row.every(isEmptyCell);
}

export function listColumnIndexes(rows: readonly CellRow[]): number[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  return Array.from({ length: columnCount }, (_, index) => index);
}

export function getColumnCells(rows: readonly CellRow[], columnIndex: number): Cell[] {
  return rows.map((row) => row[columnIndex] ?? '');
}

/** Returns the non-empty columns of `rows` as rows. */
export function transposeRows(rows: readonly CellRow[]): CellRow[] {
  const usedIndexes = new Set<number>();
  for (const row of rows) row.forEach((cell, index) => isEmptyCell(cell) || usedIndexes.add(index));
  return [...usedIndexes].sort((first, second) => first - second).map((index) => getColumnCells(rows, index));
}

/** Replaces digits with superscripts, so that a raised footnote mark cannot extend a number. */
export function convertToSuperscript(text: string): string {
  return text.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]);
}
