import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { createFailure, createSuccess } from '@/lib/core/result';
import {
  convertToSuperscript,
  isEmptyRow,
  listColumnIndexes,
  type Cell,
  type ProgressListener,
} from '@/lib/import/cells';
import type { ParseResult } from '@/lib/import/findFileTables';
import { IMPORT_LIMITS } from '@/lib/import/importFailure';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { scaleValue } from '@/lib/import/units';

/** Rows read past the limit, to tell a longer table from a sheet with formatted empty rows. */
const LOOKAHEAD_ROW_COUNT = 200;

function hasPercentFormat({ z: format }: CellObject): boolean {
  // A quoted or escaped per cent sign is a literal, which does not scale the value.
  return (
    typeof format === 'string' && format.includes('%') && format.replace(/"[^"]*"|[\\_*]./g, '').includes('%')
  );
}

/** A date, an error and a formula without a result become text, so that none is read as a number. */
function convertCell(cell: CellObject | undefined): Cell {
  if (!cell) return '';
  if (cell.t === 'e') return '#ERROR';
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? `=${cell.f}` : '';
  if (cell.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '#ERROR';
  if (typeof cell.v !== 'number') return String(cell.v);
  return hasPercentFormat(cell) ? `${scaleValue(cell.v, 100)}%` : cell.v;
}

/** Repeats a merged cell down its rows and, unless it is a number, across its columns. */
function fillMergedCells(rows: Cell[][], worksheet: WorkSheet): void {
  const columnCount = listColumnIndexes(rows).length;
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = rows[start.r]?.[start.c] ?? '';
    const lastColumnIndex = isNumberCell(cell) ? start.c : Math.min(end.c, columnCount - 1);
    for (const row of rows.slice(start.r, end.r + 1)) {
      while (row.length <= lastColumnIndex) row.push('');
      row.fill(cell, start.c, lastColumnIndex + 1);
    }
  }
}

function readRows(worksheet: WorkSheet): Cell[][] {
  const sparseRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  const rows = Array.from(sparseRows, (row) => Array.from(row ?? [], convertCell));
  while (rows.length > 0 && isEmptyRow(rows[rows.length - 1])) rows.pop();
  fillMergedCells(rows, worksheet);
  return rows;
}

/** SheetJS drops the tags of an HTML cell, which would join a raised mark to the number before it. */
function convertFootnoteMarks(html: string): string {
  return html.replace(/<sup>([^<]*)<\/sup>/gi, (_, mark: string) => convertToSuperscript(mark));
}

/** Reads the visible sheets of xlsx, xls or ods bytes, or of an HTML or XML spreadsheet's text. */
export async function parseSpreadsheet(
  content: Uint8Array | string,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  let workbook: WorkBook;
  await onProgress?.({ fraction: 0.3, message: 'Reading the sheets' });
  try {
    workbook = read(typeof content === 'string' ? convertFootnoteMarks(content) : content, {
      type: typeof content === 'string' ? 'string' : 'array',
      // Without `raw`, SheetJS reads the text "0,045" as 45.
      raw: true,
      dense: true,
      cellDates: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetRows: IMPORT_LIMITS.rowCount + LOOKAHEAD_ROW_COUNT,
    });
  } catch (error) {
    return createFailure(/password|encrypt/i.test(String(error)) ? 'passwordProtected' : 'unreadable');
  }
  const visibleNames = workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);
  return createSuccess(visibleNames.map((name) => ({ name, rows: readRows(workbook.Sheets[name]) })));
}
