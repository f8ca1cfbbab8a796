import type { SourceTable } from '@/lib/import/cells';
import { isNumberCell, isTextCell } from '@/lib/import/parseNumberCell';
import type { PdfCell, PdfLine } from './buildPdfLines';
import { measureOverlap } from './splitTightCells';

/** Titles and headers, followed by the lines that share their columns. It can span pages. */
interface Block {
  headLines: PdfLine[];
  bodyLines: PdfLine[];
}

interface Column {
  left: number;
  right: number;
  dataCells: PdfCell[];
  hasHeader: boolean;
}

/** Fewer text cells than this are a note or a page footer. */
const MIN_HEADER_CELL_COUNT = 3;
const ALIGNMENT_TOLERANCE_PT = 0.5;
const MAX_TITLE_COUNT = 8;

function splitBlocks(lines: readonly PdfLine[]): Block[] {
  const blocks: Block[] = [{ headLines: [], bodyLines: [] }];
  let textLines: PdfLine[] = [];
  for (const line of lines) {
    if (!line.isData) {
      textLines.push(line);
      continue;
    }
    const block = blocks[blocks.length - 1];
    const minCellCount = Math.min(
      MIN_HEADER_CELL_COUNT,
      Math.max(line.cells.length, block.headLines.at(-1)?.cells.length ?? 0),
    );
    const hasHeader = textLines.some(
      ({ cells }) => cells.filter((cell) => isTextCell(cell.text)).length >= minCellCount,
    );
    if (hasHeader) blocks.push({ headLines: textLines, bodyLines: [line] });
    else block.bodyLines.push(...textLines, line);
    textLines = [];
  }
  blocks[blocks.length - 1].bodyLines.push(...textLines);
  return blocks;
}

function widenColumn(column: Column, { left, right }: Column | PdfCell): void {
  column.left = Math.min(column.left, left);
  column.right = Math.max(column.right, right);
}

/** Widens the one column that `cell` overlaps, or starts a column. A cell across several returns null. */
function addCell(columns: Column[], cell: PdfCell): Column | null {
  const overlapped = columns.filter((column) => measureOverlap(column, cell) > 0);
  if (overlapped.length > 1) return null;
  const column = overlapped.at(0) ?? { left: cell.left, right: cell.right, dataCells: [], hasHeader: false };
  if (overlapped.length === 0) columns.push(column);
  widenColumn(column, cell);
  return column;
}

function isAlignedOnlyAt({ dataCells }: Column, edge: 'left' | 'right'): boolean {
  const isAligned = (side: typeof edge): boolean =>
    dataCells.every((cell) => Math.abs(cell[side] - dataCells[0][side]) < ALIGNMENT_TOLERANCE_PT);
  return isAligned(edge) && !isAligned(edge === 'left' ? 'right' : 'left');
}

/** Returns the neighbor of `column` at `offset` if it is a header without values. */
function findFreeHeader(columns: readonly Column[], column: Column, offset: number): Column | undefined {
  const neighbor: Column | undefined = columns[columns.indexOf(column) + offset];
  return neighbor?.dataCells.length === 0 ? neighbor : undefined;
}

/** Widens each of `valueColumns` over its free headers at `offsets`, and returns the remaining columns. */
function joinHeaders(
  columns: readonly Column[],
  valueColumns: readonly Column[],
  offsets: number[],
): Column[] {
  const joinedHeaders = new Set<Column>();
  for (const column of valueColumns) {
    for (const header of offsets.flatMap((offset) => findFreeHeader(columns, column, offset) ?? [])) {
      joinedHeaders.add(header);
      widenColumn(column, header);
    }
  }
  return columns.filter((column) => !joinedHeaders.has(column));
}

/**
 * Returns on which side of `valueColumns` their headers are. When nothing tells, it returns both
 * sides: the joined headers then match no field, and the user maps the column.
 */
function selectHeaderOffsets(columns: readonly Column[], valueColumns: readonly Column[]): number[] {
  if (valueColumns.some((column) => isAlignedOnlyAt(column, 'right'))) return [-1];
  if (valueColumns.some((column) => isAlignedOnlyAt(column, 'left'))) return [1];
  const offsets = [-1, 1].filter((offset) =>
    valueColumns.every((column) => findFreeHeader(columns, column, offset)),
  );
  return offsets.length === 1 ? offsets : [-1, 1];
}

/** Pairs each header with its values, which in a wide column overlap it only if both have the same alignment. */
function pairHeadersWithValues(allColumns: readonly Column[]): Column[] {
  const unheadedColumns = allColumns.filter((column) => !column.hasHeader);
  // Names are aligned left, and the first column can have its header only on its right.
  const leadingColumns = unheadedColumns.filter(
    (column) =>
      column === allColumns[0] ||
      column.dataCells.every((cell) => /^\p{L}/u.test(cell.text) && isTextCell(cell.text)),
  );
  const columns = joinHeaders(allColumns, leadingColumns, [1]);
  const valueColumns = unheadedColumns.filter((column) => !leadingColumns.includes(column));
  return joinHeaders(columns, valueColumns, selectHeaderOffsets(columns, valueColumns));
}

function findColumns({ headLines, bodyLines }: Block): Column[] {
  const sortFullestFirst = (lines: readonly PdfLine[]): PdfLine[] =>
    [...lines].sort((first, second) => second.cells.length - first.cells.length);
  const columns: Column[] = [];
  for (const cell of sortFullestFirst([...headLines].reverse()).at(0)?.cells ?? []) {
    columns.push({ left: cell.left, right: cell.right, dataCells: [], hasHeader: true });
  }
  for (const line of sortFullestFirst(bodyLines.filter(({ isData }) => isData))) {
    for (const cell of line.cells) addCell(columns, cell)?.dataCells.push(cell);
  }
  return pairHeadersWithValues(columns.sort((first, second) => first.left - second.left));
}

/** Assigns cells by position, because a blank cell has no text. A heading repeats over its columns. */
function buildRow({ cells, isData }: PdfLine, columns: readonly Column[]): string[] {
  if (columns.length === 0) return cells.map((cell) => cell.text);
  const row = columns.map(() => '');
  for (const cell of cells) {
    const overlaps = columns.map((column) => measureOverlap(column, cell));
    const nearestIndex = overlaps.indexOf(Math.max(...overlaps));
    overlaps.forEach((overlap, index) => {
      if (index !== nearestIndex && (isData || overlap <= 0 || isNumberCell(cell.text))) return;
      // Two numbers in one column must not read as one number with a thousands space.
      const separator = isNumberCell(row[index]) && isNumberCell(cell.text) ? ' / ' : ' ';
      row[index] = row[index] === '' ? cell.text : row[index] + separator + cell.text;
    });
  }
  return row;
}

/** Arranges the lines of a whole PDF as one table per header. */
export function buildPdfTables(lines: readonly PdfLine[], name: string): SourceTable[] {
  let startIndex = 0;
  return splitBlocks(lines).map((block) => {
    const columns = findColumns(block);
    const precedingLines = lines.slice(Math.max(0, startIndex - MAX_TITLE_COUNT), startIndex);
    const blockLines = [...block.headLines, ...block.bodyLines];
    startIndex += blockLines.length;
    return {
      name,
      // A number alone on its line is a page number.
      rows: blockLines
        .filter(({ cells }) => cells.length > 1 || !isNumberCell(cells[0].text))
        .map((line) => buildRow(line, columns)),
      titles: precedingLines.reverse().map(({ cells }) => cells.map((cell) => cell.text).join(' ')),
    };
  });
}
