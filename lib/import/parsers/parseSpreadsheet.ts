import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { createFailure, createSuccess } from '@/lib/core/result';
import {
  convertToSuperscript,
  isEmptyCell,
  type Cell,
  type ProgressListener,
  type SourceTable,
} from '@/lib/import/cells';
import type { ParseResult } from '@/lib/import/findFileTables';
import { IMPORT_LIMITS } from '@/lib/import/importFailure';
import { decodeXml, readArchiveEntry } from './archiveXml';
import { convertNumber, ERROR_CELL, expandSheet, getNumberStyle, type SparseSheet } from './sheetCells';

/** Rows read past the limit, to tell a longer table from a sheet with formatted empty rows. */
const LOOKAHEAD_ROW_COUNT = 200;
/** Matches an OpenDocument row, or a cell with content. It captures the attributes of either. */
const OPEN_DOCUMENT_PATTERN = /<(?:table:)?table-(?:row(\s[^>]*)?>|cell(\s[^>]*[^/])?>(?!<\/))/g;

/** An error and a formula without a result become text, so that neither is read as a blank. */
function convertCell({ t: type, v: value, f: formula, z: format }: CellObject, is1904: boolean): Cell {
  if (type === 'e') return ERROR_CELL;
  if (type === 'z' || value === undefined) return formula ? ERROR_CELL : '';
  if (typeof value !== 'number') return String(value);
  return convertNumber(value, getNumberStyle(String(format ?? '')), is1904);
}

function readSheet(worksheet: WorkSheet, is1904: boolean): SparseSheet {
  const sourceRows: CellObject[][] = worksheet['!data'] ?? [];
  const rows: Cell[][] = [];
  sourceRows.forEach((sourceRow, rowIndex) => {
    for (const [columnIndex, sourceCell] of Object.entries(sourceRow)) {
      const cell = convertCell(sourceCell, is1904);
      if (!isEmptyCell(cell)) (rows[rowIndex] ??= [])[Number(columnIndex)] = cell;
    }
  });
  return { rows, merges: worksheet['!merges'] ?? [] };
}

/** Counts the cells with content in OpenDocument `xml`. SheetJS makes an object for each repeat of each. */
function countOpenDocumentCells(xml: string): number {
  const getRepeatCount = (attributes = ''): number => Number(/-repeated="(\d+)"/.exec(attributes)?.[1] ?? 1);
  let [cellCount, rowRepeatCount] = [0, 1];
  for (const [tag, rowAttributes, cellAttributes] of xml.matchAll(OPEN_DOCUMENT_PATTERN)) {
    if (tag.includes('table-row')) rowRepeatCount = getRepeatCount(rowAttributes);
    else cellCount += rowRepeatCount * getRepeatCount(cellAttributes);
  }
  return cellCount;
}

function getOpenDocumentXml(content: Uint8Array | string): string {
  if (typeof content === 'string') return content;
  const isArchive = String.fromCharCode(content[0], content[1]) === 'PK';
  return decodeXml((isArchive && readArchiveEntry(content, 'content.xml')) || new Uint8Array());
}

/** SheetJS drops the tags of an HTML cell, which would join a raised mark to the number before it. */
function convertFootnoteMarks(html: string): string {
  return html.replace(/<sup>([^<]*)<\/sup>/gi, (_, mark: string) => convertToSuperscript(mark));
}

/** Reads the visible sheets of any spreadsheet's bytes, or of an HTML or XML spreadsheet's text, in one step. */
export async function parseSpreadsheet(
  content: Uint8Array | string,
  onProgress?: ProgressListener,
  limits = IMPORT_LIMITS,
): Promise<ParseResult> {
  await onProgress?.({ fraction: 0.3, message: 'Reading the sheets' });
  if (countOpenDocumentCells(getOpenDocumentXml(content)) > IMPORT_LIMITS.cellCount)
    return createFailure('formatLimit');
  let workbook: WorkBook;
  try {
    workbook = read(typeof content === 'string' ? convertFootnoteMarks(content) : content, {
      type: typeof content === 'string' ? 'string' : 'array',
      // Without `raw`, SheetJS reads the text "0,045" as 45.
      raw: true,
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetRows: limits.rowCount + LOOKAHEAD_ROW_COUNT,
    });
  } catch (error) {
    return createFailure(/password|encrypt/i.test(String(error)) ? 'passwordProtected' : 'unreadable');
  }
  const is1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  const visibleNames = workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);
  const tables: SourceTable[] = [];
  let freeCellCount = limits.cellCount;
  for (const name of visibleNames) {
    const expanded = expandSheet(readSheet(workbook.Sheets[name], is1904), freeCellCount);
    if (!expanded.isOk) return expanded;
    freeCellCount -= expanded.value.cellCount;
    tables.push({ name, rows: expanded.value.rows });
  }
  return createSuccess(tables);
}
