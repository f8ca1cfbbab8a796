import { isEmptyCell } from '@/lib/import/cells';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { isProductTitle, type ScannedRow, type Vocabulary } from './findTableRegions';

/** Consecutive rows that each start with a field, so that the materials run across. */
export interface ColumnSection {
  /** The text above the fields, nearest first. */
  titles: string[];
  /** The row of material names, if there is one, and the rows of fields below it. */
  rows: ScannedRow[];
}

function namesField({ texts }: ScannedRow, { matchLabel }: Vocabulary): boolean {
  return texts.some((text) => matchLabel(text).keys.length > 0);
}

/** A row of material names, or the title of one material. A row of sizes or dates is neither. */
function isHeading(row: ScannedRow, vocabulary: Vocabulary): boolean {
  if (row.numberCount > 0 || namesField(row, vocabulary)) return false;
  const [label, ...names] = row.texts;
  if (names.length > 0) return names.every((name) => !/^[\d<>+-]/.test(name));
  return isProductTitle(row) || vocabulary.findType(label) !== undefined;
}

/** Rows such as the supplier or the lot number can lie between the names and the first field. */
function findNameRowIndex(precedingRows: readonly ScannedRow[], { findType }: Vocabulary): number {
  const namesIndex = precedingRows.map(({ texts }) => texts.filter(findType).length > 1).lastIndexOf(true);
  const textIndex = precedingRows.map(({ numberCount }) => numberCount).lastIndexOf(0);
  return namesIndex >= 0 ? namesIndex : Math.max(0, textIndex);
}

/**
 * Returns whether the block of rows from `startIndex` to the next gap is about something other than
 * the materials of `section`: it repeats one of their fields, or has several values for only the first.
 */
function isOtherBlock(
  rows: readonly ScannedRow[],
  startIndex: number,
  section: ColumnSection,
  { matchLabel }: Vocabulary,
): boolean {
  const getKey = ({ texts }: ScannedRow): string | undefined => matchLabel(texts[0] ?? '').keys[0];
  let endIndex = startIndex + 1;
  while (endIndex < rows.length && !rows[endIndex].followsGap) endIndex += 1;
  const blockRows = rows.slice(startIndex, endIndex).filter((row) => row.numberCount > 0);
  const sectionKeys = new Set(section.rows.map(getKey).filter(Boolean));
  if (blockRows.some((row) => sectionKeys.has(getKey(row)))) return true;
  const firstIndex = Math.min(
    ...section.rows.filter((row) => row.numberCount > 0).map(({ cells }) => cells.findIndex(isNumberCell)),
  );
  const hasOneValue = ({ cells }: ScannedRow): boolean =>
    isNumberCell(cells[firstIndex] ?? '') && isEmptyCell(cells[firstIndex + 1]);
  return (
    blockRows.length > 1 &&
    blockRows.every(hasOneValue) &&
    section.rows.some((row) => row.numberCount > 1 && !hasOneValue(row))
  );
}

/** Splits `rows` at each heading, and each block about something else, that follows the values of a field. */
export function findColumnSections(rows: readonly ScannedRow[], vocabulary: Vocabulary): ColumnSection[] {
  const sections: ColumnSection[] = [];
  let section: ColumnSection | null = null;
  let precedingRows: ScannedRow[] = [];
  for (const [index, row] of rows.entries()) {
    if (
      section &&
      (isHeading(row, vocabulary) || (row.followsGap && isOtherBlock(rows, index, section, vocabulary)))
    )
      section = null;
    if (!section && namesField(row, vocabulary)) {
      section = {
        titles: precedingRows.map(({ texts }) => texts.join(' ')).reverse(),
        rows: precedingRows.slice(findNameRowIndex(precedingRows, vocabulary)),
      };
      sections.push(section);
      precedingRows = [];
    }
    (section?.rows ?? precedingRows).push(row);
  }
  return sections.filter((candidate) =>
    candidate.rows.some((row) => row.numberCount > 0 && namesField(row, vocabulary)),
  );
}
