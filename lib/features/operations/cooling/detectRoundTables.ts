import type { Result } from '@/lib/core/result';
import {
  getCellText,
  isEmptyCell,
  isEmptyRow,
  transposeRows,
  type CellRow,
  type ProgressListener,
  type SourceTable,
} from '@/lib/import/cells';
import { findFileTables } from '@/lib/import/findFileTables';
import { IMPORT_LIMITS, type ImportFailure } from '@/lib/import/importFailure';
import { parseDateCell } from '@/lib/import/parseDateCell';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import {
  createHeadingMatcher,
  isRecognized,
  type HeadingMatch,
  type RoundImportSchema,
} from './roundImportSchema';
import { isRoundUnit } from './roundUnits';

/** A table with a row per item or per time, under one line of headings. */
export interface RoundTable {
  name: string;
  headings: string[];
  rows: CellRow[];
  /** Rows of a text file with more or fewer cells than the headings, whose values may be shifted. */
  unevenRows: CellRow[];
}

/** Three years of hourly rows, or of daily rows of 500 sensors. */
export const ROUND_IMPORT_LIMITS = { ...IMPORT_LIMITS, rowCount: 30_000, cellCount: 600_000 };
const MAX_TITLE_ROW_COUNT = 30;

type MatchHeading = (text: string) => HeadingMatch;

function holdsData(row: CellRow | undefined): boolean {
  return row !== undefined && row.some((cell) => isNumberCell(cell) || parseDateCell(cell) !== null);
}

function countUsedCells(row: CellRow): number {
  return row.reduce<number>((count, cell, index) => (isEmptyCell(cell) ? count : index + 1), 0);
}

/** Joins a row of units or channels to the headings above it. A heading that spans several channels is repeated. */
function joinSubheadings(
  headings: readonly string[],
  row: CellRow,
  matchHeading: MatchHeading,
): string[] | null {
  const texts = row.map(getCellText);
  const hasChannels = texts.some((text) => matchHeading(text).channel !== null);
  const hasUnits = texts.some((text) => text !== '' && isRoundUnit(text));
  if (
    holdsData(row) ||
    !(hasChannels || hasUnits) ||
    texts.some((text) => matchHeading(text).targets.length > 0)
  )
    return null;
  let spanningHeading = '';
  return Array.from({ length: Math.max(headings.length, texts.length) }, (_, index) => {
    const [heading = '', text = ''] = [headings[index], texts[index]];
    spanningHeading = heading || (hasChannels && text !== '' ? spanningHeading : '');
    return spanningHeading === text ? text : `${spanningHeading} ${text}`.trim();
  });
}

function detectTable(
  { name, isCounted }: SourceTable,
  rows: readonly CellRow[],
  matchHeading: MatchHeading,
): RoundTable | null {
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    let headings = row.map(getCellText);
    if (holdsData(row) || new Set(headings.filter(Boolean)).size < 2) continue;
    let bodyIndex = index + 1;
    for (; bodyIndex < rows.length; bodyIndex += 1) {
      const joinedHeadings = joinSubheadings(headings, rows[bodyIndex], matchHeading);
      if (!joinedHeadings) break;
      headings = joinedHeadings;
    }
    // A log whose headings are all unknown tags is still a table: the user matches them.
    const isDatedLog = rows[bodyIndex]?.some(parseDateCell) && rows[bodyIndex].some(isNumberCell);
    if (!isDatedLog && !headings.some((heading) => isRecognized(matchHeading(heading)))) continue;
    const columnCount = countUsedCells(headings);
    const isUneven = (bodyRow: CellRow): boolean =>
      Boolean(isCounted) && (bodyRow.length < columnCount || countUsedCells(bodyRow) > columnCount);
    const dataRows = rows.slice(bodyIndex).filter(holdsData);
    if (dataRows.length > 0)
      return {
        name,
        headings,
        rows: dataRows.filter((bodyRow) => !isUneven(bodyRow)),
        unevenRows: dataRows.filter(isUneven),
      };
  }
  return null;
}

/** Finds the table of each source. One whose times run across its columns is transposed first. */
function detectRoundTables(sources: readonly SourceTable[], schema: RoundImportSchema): RoundTable[] {
  const matchHeading = createHeadingMatcher(schema);
  return sources.flatMap((source) => {
    const rows = source.rows.filter((row) => !isEmptyRow(row));
    const dateRowIndex = rows
      .slice(0, MAX_TITLE_ROW_COUNT)
      .findIndex(
        (row) =>
          row.slice(1).some(parseDateCell) &&
          row.slice(1).every((cell) => isEmptyCell(cell) || parseDateCell(cell)),
      );
    const table = detectTable(source, rows, matchHeading);
    return (
      table ??
      (dateRowIndex >= 0
        ? detectTable(source, transposeRows(rows.slice(dateRowIndex)), matchHeading)
        : null) ??
      []
    );
  });
}

export function parseRoundFile(
  schema: RoundImportSchema,
  bytes: Uint8Array,
  fileName: string,
  onProgress?: ProgressListener,
): Promise<Result<RoundTable[], ImportFailure>> {
  return findFileTables(
    bytes,
    fileName,
    (sources) => detectRoundTables(sources, schema),
    onProgress,
    ROUND_IMPORT_LIMITS,
  );
}
