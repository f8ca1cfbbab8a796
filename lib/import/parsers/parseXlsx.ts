import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { isEmptyCell, type Cell, type ProgressListener, type SourceTable } from '@/lib/import/cells';
import type { ParseResult } from '@/lib/import/findFileTables';
import type { ImportFailure, ImportLimits } from '@/lib/import/importFailure';
import { decodeXml, listElements, readArchiveEntry, unescapeXml } from './archiveXml';
import { readRichText, readXlsxWorkbook, type XlsxWorkbook } from './readXlsxWorkbook';
import { convertNumber, ERROR_CELL, expandSheet, type MergedRange, type SparseSheet } from './sheetCells';

/** The XML that is read between two reports of progress. */
const SLICE_BYTE_COUNT = 200_000;
const TAG_END_BYTE = '>'.charCodeAt(0);
const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);
/** Matches the start of a row, or a whole cell. It captures their attributes, and the content of the cell. */
const ROW_OR_CELL_PATTERN = /<row\b([^>]*)>|<c\b([^>]*?)(?:\/>|>(.*?)<\/c>)/gs;

function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= FIRST_LETTER_CODE; index += 1)
    columnNumber = columnNumber * LETTER_COUNT + reference.charCodeAt(index) - FIRST_LETTER_CODE + 1;
  return columnNumber - 1;
}

/** Returns the value of the attribute that starts with `prefix`, such as ` r=`, or ''. */
function getAttribute(attributes: string, prefix: string): string {
  const prefixIndex = attributes.indexOf(prefix);
  if (prefixIndex < 0) return '';
  const quoteIndex = prefixIndex + prefix.length;
  return attributes.slice(quoteIndex + 1, attributes.indexOf(attributes[quoteIndex], quoteIndex + 1));
}

/** An error and a formula without a result become text, so that neither is read as a blank. */
function readCell(attributes: string, content: string, workbook: XlsxWorkbook): Cell {
  const type = getAttribute(attributes, ' t=');
  if (type === 'inlineStr') return readRichText(content);
  if (type === 'e') return ERROR_CELL;
  const endIndex = content.lastIndexOf('</v>');
  const text = endIndex < 0 ? '' : content.slice(content.lastIndexOf('>', endIndex) + 1, endIndex);
  if (type === 'str' || type === 'd') return unescapeXml(text);
  if (text === '') return content.includes('<f') ? ERROR_CELL : '';
  if (type === 's') return workbook.sharedStrings[Number(text)] ?? ERROR_CELL;
  if (type === 'b') return String(text === '1');
  const style = workbook.numberStyles[Number(getAttribute(attributes, ' s='))] ?? 'plain';
  return convertNumber(Number(text), style, workbook.is1904);
}

function listMerges(xml: string): MergedRange[] {
  return listElements(xml, 'mergeCell').map(({ ref = '' }) => {
    const [s, e = s] = ref
      .split(':')
      .map((reference) => ({ r: Number(reference.replace(/\D/g, '')) - 1, c: getColumnIndex(reference) }));
    return { s, e };
  });
}

async function readSheet(
  sheetBytes: Uint8Array,
  workbook: XlsxWorkbook,
  maxRowCount: number,
  reportProgress: (fraction: number) => Promise<void> | undefined,
): Promise<Result<SparseSheet, ImportFailure>> {
  const rows: Cell[][] = [];
  let [rowIndex, columnIndex, startIndex] = [-1, -1, 0];
  let unreadXml = '';
  while (startIndex < sheetBytes.length) {
    await reportProgress(startIndex / sheetBytes.length);
    const endIndex = sheetBytes.indexOf(TAG_END_BYTE, startIndex + SLICE_BYTE_COUNT) + 1 || sheetBytes.length;
    const xml = unreadXml + decodeXml(sheetBytes.subarray(startIndex, endIndex));
    const rowsEndIndex = Math.max(0, xml.lastIndexOf('</row>'));
    for (const match of xml.slice(0, rowsEndIndex).matchAll(ROW_OR_CELL_PATTERN)) {
      // A row or cell without a reference follows the previous one.
      const reference = getAttribute(match[1] ?? match[2], ' r=');
      if (match[1] !== undefined) {
        rowIndex = reference ? Number(reference) - 1 : rowIndex + 1;
        columnIndex = -1;
        continue;
      }
      columnIndex = reference ? getColumnIndex(reference) : columnIndex + 1;
      const cell = match[3] ? readCell(match[2], match[3], workbook) : '';
      if (isEmptyCell(cell)) continue;
      if (rowIndex >= maxRowCount) return createFailure('rowLimit');
      (rows[rowIndex] ??= [])[columnIndex] = cell;
    }
    unreadXml = xml.slice(rowsEndIndex);
    startIndex = endIndex;
  }
  return createSuccess({ rows, merges: listMerges(unreadXml) });
}

/**
 * Reads the visible sheets of an xlsx file in slices. SheetJS reads a workbook in one call, which for
 * a long log holds the thread for many seconds, with no progress and no way to cancel.
 */
export async function parseXlsx(
  bytes: Uint8Array,
  limits: ImportLimits,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  const workbook = readXlsxWorkbook(bytes);
  if (workbook.sheets.length === 0) return createFailure('unreadable');
  const tables: SourceTable[] = [];
  let freeCellCount = limits.cellCount;
  for (const [sheetIndex, { name, path }] of workbook.sheets.entries()) {
    const sheetBytes = readArchiveEntry(bytes, path);
    if (!sheetBytes) return createFailure('unreadable');
    const sheet = await readSheet(sheetBytes, workbook, limits.rowCount, (fraction) =>
      onProgress?.({
        fraction: 0.1 + (0.8 * (sheetIndex + fraction)) / workbook.sheets.length,
        message: `Reading “${name}”`,
      }),
    );
    const expanded = sheet.isOk ? expandSheet(sheet.value, freeCellCount) : sheet;
    if (!expanded.isOk) return expanded;
    freeCellCount -= expanded.value.cellCount;
    tables.push({ name, rows: expanded.value.rows });
  }
  return createSuccess(tables);
}
