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

/** Splits `rows` at each heading that follows the values of a field. */
export function findColumnSections(rows: readonly ScannedRow[], vocabulary: Vocabulary): ColumnSection[] {
  const sections: ColumnSection[] = [];
  let section: ColumnSection | null = null;
  let precedingRows: ScannedRow[] = [];
  for (const row of rows) {
    if (section && isHeading(row, vocabulary)) section = null;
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
