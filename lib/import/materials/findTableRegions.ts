import { getCellText, isEmptyCell, isEmptyRow, type CellRow } from '@/lib/import/cells';
import type { LabelMatcher } from '@/lib/import/createLabelMatcher';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { isKnownUnit } from '@/lib/import/units';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { TypeFinder } from './createTypeFinder';

export interface Vocabulary {
  matchLabel: LabelMatcher;
  findType: TypeFinder;
}

/** A row with the summary of its cells that detection reads. */
export interface ScannedRow {
  cells: CellRow;
  /** The row's distinct texts. A merged cell counts once. */
  texts: string[];
  numberCount: number;
  /** Whether an empty row stands above it. */
  followsGap?: boolean;
}

export interface TableRegion {
  /** The text above the header, nearest first. */
  titles: string[];
  /** A row of group headings above the header, or an empty row. */
  groupRow: CellRow;
  headerRows: CellRow[];
  bodyRows: ScannedRow[];
}

const MAX_HEADER_ROW_COUNT = 4;

export function scanRow(cells: CellRow): ScannedRow {
  const texts = new Set<string>();
  let numberCount = 0;
  for (const cell of cells) {
    const { kind } = parseNumberCell(cell);
    if (kind === 'number') numberCount += 1;
    if (kind === 'text') texts.add(getCellText(cell));
  }
  return { cells, texts: [...texts], numberCount };
}

/** Scans the rows that hold something. */
export function scanRows(rows: readonly CellRow[]): ScannedRow[] {
  return rows
    .map((cells, index) => ({ ...scanRow(cells), followsGap: index > 0 && isEmptyRow(rows[index - 1]) }))
    .filter((row) => row.texts.length + row.numberCount > 0);
}

/** A header names two fields, or one field and the material, and has more fields than numbers. */
function isHeader({ texts, numberCount }: ScannedRow, { matchLabel }: Vocabulary): boolean {
  if (texts.length < 2 || texts.length <= numberCount) return false;
  const fieldCount = new Set(texts.flatMap((text) => matchLabel(text).keys.slice(0, 1))).size;
  return (
    fieldCount > numberCount && (fieldCount >= 2 || texts.some((text) => matchesWords(text, 'nameHeader')))
  );
}

/** Returns whether the row has headings of any kind, and is not a material with words for values. */
function hasHeadings({ texts, numberCount }: ScannedRow, { findType }: Vocabulary): boolean {
  if (numberCount > 0 || findType(texts[0]) || matchesWords(texts[0], 'note')) return false;
  return texts.filter((text) => !/^[\d<>#=]/.test(text)).length >= 3;
}

export function isUnitRow({ texts, numberCount }: ScannedRow): boolean {
  if (numberCount > 0) return false;
  return matchesWords(texts[0], 'unitLabel') || texts.some(isKnownUnit);
}

function continuesHeader(row: ScannedRow, vocabulary: Vocabulary): boolean {
  const namesField =
    row.numberCount === 0 && row.texts.some((text) => vocabulary.matchLabel(text).keys.length > 0);
  const hasSubheadings =
    row.numberCount === 0 &&
    row.texts.length > 1 &&
    row.texts.some((text) => matchesWords(text, 'limitLabel')) &&
    !vocabulary.findType(row.texts[0]);
  // A size class such as "+40 mm" is a number, so a second header row may hold numbers.
  return (
    namesField ||
    hasSubheadings ||
    isHeader(row, vocabulary) ||
    isUnitRow(row) ||
    hasHeadings(row, vocabulary)
  );
}

export function isProductTitle({ texts, numberCount }: ScannedRow): boolean {
  return numberCount === 0 && matchesWords(texts[0], 'product');
}

/** A title has one text that starts at the left edge of the table. */
function isGroupRow(row: ScannedRow, header: ScannedRow): boolean {
  const findStartIndex = ({ cells }: ScannedRow): number => cells.findIndex((cell) => !isEmptyCell(cell));
  return row.numberCount === 0 && (row.texts.length > 1 || findStartIndex(row) > findStartIndex(header));
}

/** Finds each header in `rows`, with the rows below it up to the next table of any kind. */
export function findTableRegions(rows: readonly ScannedRow[], vocabulary: Vocabulary): TableRegion[] {
  const endsBody = (row: ScannedRow): boolean =>
    isHeader(row, vocabulary) || hasHeadings(row, vocabulary) || isProductTitle(row);
  const regions: TableRegion[] = [];
  let index = 0;
  const takeRows = (shouldTake: (row: ScannedRow, takenCount: number) => boolean): ScannedRow[] => {
    const startIndex = index;
    while (index < rows.length && shouldTake(rows[index], index - startIndex)) index += 1;
    return rows.slice(startIndex, index);
  };

  while (index < rows.length) {
    const precedingRows = takeRows((row) => !isHeader(row, vocabulary)).reverse();
    const headerRows = takeRows(
      (row, count) => count === 0 || (count < MAX_HEADER_ROW_COUNT && continuesHeader(row, vocabulary)),
    );
    if (headerRows.length === 0) break;
    const bodyRows = takeRows((row) => matchesWords(row.texts[0], 'unitLabel') || !endsBody(row));
    // A certificate has its units after its results.
    const unitRows = bodyRows.filter(
      (row) =>
        row.numberCount === 0 && (matchesWords(row.texts[0], 'unitLabel') || isKnownUnit(row.texts[0] ?? '')),
    );
    regions.push({
      titles: precedingRows.map((row) => row.texts.join(' ')),
      groupRow:
        precedingRows.length > 0 && isGroupRow(precedingRows[0], headerRows[0]) ? precedingRows[0].cells : [],
      headerRows: [...headerRows, ...unitRows].map((row) => row.cells),
      bodyRows: bodyRows.filter((row) => !unitRows.includes(row)),
    });
  }
  return regions;
}
