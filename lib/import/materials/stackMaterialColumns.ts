import { getCellText, isEmptyCell, type Cell, type CellRow } from '@/lib/import/cells';
import { parseDateCell } from '@/lib/import/parseDateCell';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { Vocabulary } from './findTableRegions';
import { listTableStartIndexes } from './splitAdjacentTables';

/** A column that holds one constituent of one material. */
interface MaterialColumn {
  index: number;
  materialName: string;
  label: string;
}

/** A heading stands in one of the first rows of its sheet. */
const MAX_HEADER_INDEX = 20;
/** The boundary between a material and a constituent: punctuation, or a change from CJK to Latin letters. */
const BOUNDARY_PATTERN = /[_ :.-]+|[^ -~](?=[A-Za-z%])/g;

/** Splits "SINTER_Fe(T)%" or "Fe sinter" into its material and its constituent. */
function splitHeading(
  cell: Cell,
  index: number,
  { findType, matchLabel }: Vocabulary,
): MaterialColumn | null {
  if (typeof cell === 'number' || !findType(cell) || matchLabel(cell).keys.length > 0) return null;
  const text = getCellText(cell);
  const splits = [...text.matchAll(BOUNDARY_PATTERN)].map((boundary) => {
    const splitIndex = boundary.index + boundary[0].length;
    return [text.slice(0, splitIndex).replace(/[_ :.-]+$/, ''), text.slice(splitIndex)];
  });
  const [materialName, label] =
    [...splits, ...splits.map(([first, second]) => [second, first])].find(
      ([name, constituent]) => findType(name) && matchLabel(constituent).keys.length > 0,
    ) ?? [];
  return label
    ? { index, materialName: materialName.replaceAll('_', ' ').replace(/^\((.*)\)$/, '$1'), label }
    : null;
}

/** Lists the constituents of `header` that stand under a material's name in `groupRow`. */
function listGroupedColumns(
  header: CellRow,
  groupRow: CellRow,
  { findType, matchLabel }: Vocabulary,
): MaterialColumn[] {
  let materialName = '';
  const columns = header.flatMap((cell, index) => {
    if (!isEmptyCell(groupRow[index]))
      materialName = findType(groupRow[index]) ? getCellText(groupRow[index]) : '';
    return materialName && matchLabel(cell).keys.length > 0
      ? { index, materialName, label: getCellText(cell) }
      : [];
  });
  const materialCount = new Set(columns.map((column) => column.materialName)).size;
  // Tables that stand side by side have rows of their own, so each repeats its first heading.
  return materialCount > 1 && listTableStartIndexes(header).length <= 1 ? columns : [];
}

function stackRows(
  columns: readonly MaterialColumn[],
  bodyRows: readonly CellRow[],
  { matchLabel }: Vocabulary,
): CellRow[] {
  // Two materials may spell the heading of one constituent differently.
  const getFieldId = ({ label }: MaterialColumn): string =>
    `${matchLabel(label).keys[0]} ${matchLabel(label).unit ?? '%'}`;
  const fieldIds = [...new Set(columns.map(getFieldId))];
  const labels = fieldIds.map((id) => columns.find((column) => getFieldId(column) === id)?.label ?? '');
  const materials = [...new Set(columns.map((column) => column.materialName))].map((name) => ({
    name,
    indexes: fieldIds.map(
      (id) => columns.find((column) => column.materialName === name && getFieldId(column) === id)?.index,
    ),
  }));
  const isSample = (row: CellRow): boolean =>
    row.some(isNumberCell) &&
    !row.some((cell) => matchesWords(cell, 'summary') || matchesWords(cell, 'average'));
  // A sheet is filled downwards, so this puts the latest samples first.
  const rows = bodyRows
    .filter(isSample)
    .reverse()
    .flatMap((row) =>
      materials.map(({ name, indexes }) => [
        name,
        row.find(parseDateCell) ?? '',
        ...indexes.map((index) => row[index ?? -1] ?? ''),
      ]),
    );
  return [['Material', 'Date', ...labels], ...rows];
}

/**
 * Rewrites a table with one row for each day, and the materials side by side, as one with a row for
 * each material and day. Any other `rows` are returned as they are.
 */
export function stackMaterialColumns(rows: readonly CellRow[], vocabulary: Vocabulary): readonly CellRow[] {
  for (const [rowIndex, row] of rows.slice(0, MAX_HEADER_INDEX).entries()) {
    if (row.some(isNumberCell)) continue;
    const joinedColumns = row.flatMap((cell, index) => splitHeading(cell, index, vocabulary) ?? []);
    const isJoined = new Set(joinedColumns.map(({ label }) => label)).size > 1;
    const columns = isJoined ? joinedColumns : listGroupedColumns(row, rows[rowIndex - 1] ?? [], vocabulary);
    if (columns.length === 0) continue;
    const titleRows = rows.slice(0, isJoined ? rowIndex : rowIndex - 1);
    return [...titleRows, ...stackRows(columns, rows.slice(rowIndex + 1), vocabulary)];
  }
  return rows;
}
