import { getCellText, type CellRow } from '@/lib/import/cells';
import { matchesWords } from '@/lib/import/wordPatterns';
import { scanRow, type TableRegion, type Vocabulary } from './findTableRegions';

/** Returns the indexes at which the first "Material" or "Date" heading of `header` occurs. */
export function listTableStartIndexes(header: CellRow): number[] {
  const heading = header.find(
    (cell) => matchesWords(cell, 'nameHeader') || matchesWords(cell, 'sampleHeader'),
  );
  if (heading === undefined) return [];
  const isHeadingAt = (index: number): boolean => getCellText(header[index]) === getCellText(heading);
  // A merged heading repeats in neighboring cells.
  return [...header.keys()].filter((index) => isHeadingAt(index) && !isHeadingAt(index - 1));
}

/** Splits a `region` that holds tables side by side. Each takes the group heading above it as its title. */
export function splitAdjacentTables(region: TableRegion, { matchLabel }: Vocabulary): TableRegion[] {
  const [header] = region.headerRows;
  const startIndexes = listTableStartIndexes(header);
  const fieldKeys = header.flatMap((cell) => matchLabel(cell).keys.slice(0, 1));
  // One wide table may repeat its name column, but not its fields.
  const repeatsField = new Set(fieldKeys).size < fieldKeys.length;
  if (startIndexes.length < 2 || !repeatsField) return [region];
  return startIndexes.map((startIndex, tableIndex) => {
    const sliceRow = (row: CellRow): CellRow =>
      row.slice(tableIndex === 0 ? 0 : startIndex, startIndexes.at(tableIndex + 1));
    const groupRow = sliceRow(region.groupRow);
    return {
      titles:
        region.groupRow.length > 0
          ? [scanRow(groupRow).texts.join(' '), ...region.titles.slice(1)]
          : region.titles,
      groupRow,
      headerRows: region.headerRows.map(sliceRow),
      bodyRows: region.bodyRows.map(({ cells }) => scanRow(sliceRow(cells))),
    };
  });
}
