import type { Advice } from '@/lib/display/figures';
import { isEmptyRow, type CellRow } from '@/lib/import/cells';
import type { ScannedRow } from './findTableRegions';

/** Returns a function that reports a row whose cells may have shifted, as after an unquoted "46,000". */
export function createCellCountCheck(
  headerRows: readonly CellRow[],
  bodyRows: readonly ScannedRow[],
  isSpaced = false,
): (row: ScannedRow) => Advice[] {
  const headerCount = Math.max(...headerRows.map((row) => row.length));
  const dataRows = bodyRows.filter((row) => row.numberCount > 0);
  const hasTrailingSeparators =
    dataRows.length > 1 &&
    dataRows.every(
      ({ cells }) => cells.length === dataRows[0].cells.length && isEmptyRow(cells.slice(headerCount)),
    );

  return ({ cells, texts }) => {
    if (cells.length === headerCount) return [];
    const finding = `The row “${texts[0] ?? cells[0]}” has ${cells.length} cells under ${headerCount} headings.`;
    if (isSpaced)
      return [
        {
          tone: 'red',
          text: `${finding} Spaces do not show which value is which. Type a dash for each blank, or import the file itself.`,
        },
      ];
    if (cells.length < headerCount) {
      const lacksCells = !headerRows.every((row) => isEmptyRow(row.slice(cells.length)));
      return lacksCells ? [{ tone: 'amber', text: `${finding} Check that each value is in its place.` }] : [];
    }
    const text = `${finding} A comma inside a number or a name shifts the values after it. Correct the file.`;
    return hasTrailingSeparators ? [] : [{ tone: 'red', text }];
  };
}
