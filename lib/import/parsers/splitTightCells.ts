import type { PdfCell, PdfLine, PdfText } from './buildPdfLines';

/** A header has at most a row of units between it and its values. */
const MAX_HEADER_DISTANCE = 2;
/** The rows around a line in which a full row of values is looked for. */
const NEIGHBOR_COUNT = 12;
const MAX_WORDS_PER_COLUMN = 3;
/** The share of the columns that a header has a heading for. */
const MIN_HEADER_COVERAGE = 0.75;

/** Returns the width that two ranges share, which is negative for the gap between them. */
export function measureOverlap(first: Omit<PdfText, 'text'>, second: Omit<PdfText, 'text'>): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns one cell for each of `columns` that the words of `cell` stand over, or null if a word spans two. */
function splitCell(cell: PdfCell, columns: readonly PdfCell[]): PdfCell[] | null {
  const wordsByColumn = new Map<number, PdfText[]>();
  for (const word of cell.words) {
    const overlaps = columns.map((column) => measureOverlap(column, word));
    if (overlaps.filter((overlap) => overlap > 0).length > 1) return null;
    const columnIndex = overlaps.indexOf(Math.max(...overlaps));
    wordsByColumn.set(columnIndex, [...(wordsByColumn.get(columnIndex) ?? []), word]);
  }
  if (columns.filter((column) => measureOverlap(column, cell) > 0).length < 2) return [cell];
  const wordGroups = [...wordsByColumn.values()];
  if (wordGroups.some((words) => words.length > MAX_WORDS_PER_COLUMN)) return null;
  return wordGroups.map((words) => ({
    text: words.map(({ text }) => text).join(' '),
    left: words[0].left,
    right: words[words.length - 1].right,
    words,
  }));
}

/**
 * Splits the cells that were joined because their columns are only a space apart. The fullest row of
 * values nearby shows the columns. A title, whose words do not line up with them, is left whole.
 */
export function splitTightCells(lines: readonly PdfLine[]): PdfLine[] {
  return lines.map((line, index) => {
    const isNearValues = lines.slice(index, index + MAX_HEADER_DISTANCE + 1).some(({ isData }) => isData);
    if (!isNearValues || line.cells.every(({ words }) => words.length === 1)) return line;
    // Another table may begin or end at the next line of text.
    const listRun = (run: readonly PdfLine[]): readonly PdfLine[] => {
      const endIndex = run.findIndex(({ isData }) => !isData);
      return endIndex < 0 ? run : run.slice(0, endIndex);
    };
    const startIndex = index + lines.slice(index).findIndex(({ isData }) => isData);
    const neighbors = [
      ...listRun(lines.slice(startIndex, startIndex + NEIGHBOR_COUNT)),
      ...listRun(lines.slice(Math.max(0, startIndex - NEIGHBOR_COUNT), startIndex).reverse()),
    ];
    const columns = neighbors.reduce((fullest, other) =>
      other.cells.length > fullest.cells.length ? other : fullest,
    ).cells;
    const splits = line.cells.map((cell) => splitCell(cell, columns));
    const cells = splits.flatMap((split, cellIndex) => split ?? line.cells[cellIndex]);
    const isTableRow =
      line.isData || (!splits.includes(null) && cells.length >= MIN_HEADER_COVERAGE * columns.length);
    return isTableRow ? { ...line, cells } : line;
  });
}
