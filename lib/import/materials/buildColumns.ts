import { getCellText, getColumnCells, listColumnIndexes, type CellRow } from '@/lib/import/cells';
import type { SourceColumn } from '@/lib/import/columnMapping';
import type { LabelMatch, LabelMatcher } from '@/lib/import/createLabelMatcher';
import { parseDateCell } from '@/lib/import/parseDateCell';
import { isNumberCell, isTextCell, parseNumberCell } from '@/lib/import/parseNumberCell';
import { isKnownUnit } from '@/lib/import/units';
import type { WordRole } from '@/lib/import/vocabulary';
import { matchesWords } from '@/lib/import/wordPatterns';
import { isUnitRow, scanRow, type TableRegion, type Vocabulary } from './findTableRegions';

export type MaterialColumn = Omit<SourceColumn, 'id'>;

export interface TableColumns {
  nameColumn?: MaterialColumn;
  typeColumn?: MaterialColumn;
  /** A column such as "Group", which gives the type of a material whose name does not. */
  groupColumn?: MaterialColumn;
  dateColumn?: MaterialColumn;
  availabilityColumn?: MaterialColumn;
  valueColumns: MaterialColumn[];
}

/** The rows that are enough to tell which column holds the names. */
const NAME_SAMPLE_SIZE = 50;
/** A group heading that matches one of these distinguishes its columns, so it is part of their labels. */
const LABEL_GROUP_PATTERNS = ['qualifier', 'wetBasis', 'dryBasis', 'ignitedBasis'] as const;

/** Matches the longest run of a column's header `parts` that the other parts do not contradict. */
function matchHeaderParts(
  parts: readonly string[],
  matchLabel: LabelMatcher,
): LabelMatch & { usedParts: readonly string[] } {
  for (let length = parts.length; length >= 1; length -= 1) {
    for (let start = parts.length - length; start >= 0; start -= 1) {
      const usedParts = parts.slice(start, start + length);
      const match = matchLabel(usedParts.join(' '));
      const isContradicted = parts.some(
        (part) =>
          !usedParts.includes(part) && (matchesWords(part, 'qualifier') || /^[/+±]|[/+±]$/.test(part)),
      );
      if (match.keys.length > 0 && !isContradicted) return { ...match, usedParts };
    }
  }
  return { keys: [], unit: null, usedParts: parts };
}

function buildColumn(
  region: TableRegion,
  index: number,
  unitRow: CellRow,
  matchLabel: LabelMatcher,
): MaterialColumn {
  const listParts = (rows: readonly CellRow[]): string[] => [
    ...new Set(
      getColumnCells(rows, index)
        .filter((cell) => parseNumberCell(cell).kind !== 'blank')
        .map(getCellText),
    ),
  ];
  const ownParts = listParts(region.headerRows);
  const parts = listParts([region.groupRow, ...region.headerRows]);
  const { keys, unit, usedParts } = matchHeaderParts(parts, matchLabel);
  const otherParts = keys.length > 0 ? parts.filter((part) => !usedParts.includes(part)) : parts;
  // Whatever a row of units holds is a unit, so an unknown one is refused and not ignored.
  const isUnit = (part: string): boolean =>
    isKnownUnit(part) || (keys.length > 0 && part === getCellText(unitRow[index]));
  const needsGroup =
    ownParts.every(isKnownUnit) ||
    LABEL_GROUP_PATTERNS.some((name) => matchesWords(region.groupRow[index], name));
  return {
    label: (needsGroup ? parts : ownParts).join(' '),
    keys,
    unit:
      unit ??
      otherParts.find(isUnit) ??
      otherParts.map((part) => matchLabel(part).unit).find(Boolean) ??
      null,
    cells: region.bodyRows.map((row) => row.cells[index] ?? ''),
  };
}

/** Prefers a header such as "Material", then the most material names, then any column of sample labels. */
function findNameColumn(
  columns: readonly MaterialColumn[],
  { findType }: Vocabulary,
): MaterialColumn | undefined {
  const firstFieldIndex = columns.findIndex((column) => column.keys.length > 0);
  const otherColumns = columns.filter((column) => column.keys.length === 0);
  const leadingColumns = columns.slice(0, Math.max(0, firstFieldIndex)).reverse();
  // Distinct names are counted, because a merged title repeats in every cell.
  const candidates = leadingColumns.length > 0 ? leadingColumns : otherColumns;
  const typeCounts = candidates.map(
    ({ cells }) => new Set(cells.slice(0, NAME_SAMPLE_SIZE).filter(findType)).size,
  );
  const maxTypeCount = Math.max(...typeCounts);
  return (
    otherColumns.find((column) => matchesWords(column.label, 'nameHeader')) ??
    (maxTypeCount > 1 ? candidates[typeCounts.indexOf(maxTypeCount)] : undefined) ??
    leadingColumns.find((column) =>
      column.cells.some((cell) => matchesWords(cell, 'valueLabel') || findType(cell)),
    ) ??
    leadingColumns.find((column) => matchesWords(column.label, 'sampleHeader')) ??
    candidates.find((column) => column.cells.some(isTextCell))
  );
}

function isSwitchColumn({ cells }: MaterialColumn): boolean {
  return cells.some(isTextCell) && cells.every((cell) => /^\s*(on|off)?\s*$/i.test(String(cell)));
}

/** Joins the header rows of `region` into one label per column, and finds the name and type columns. */
export function buildColumns(region: TableRegion, vocabulary: Vocabulary): TableColumns {
  const unitRow =
    region.headerRows
      .slice(1)
      .reverse()
      .find((row) => isUnitRow(scanRow(row))) ?? [];
  const columns = listColumnIndexes([region.groupRow, ...region.headerRows]).map((index) =>
    buildColumn(region, index, unitRow, vocabulary.matchLabel),
  );
  const findColumn = (role: WordRole): MaterialColumn | undefined =>
    columns.find(
      ({ keys, label }) =>
        keys.length === 0 && matchesWords(label, role) && !matchesWords(label, 'notMeasured'),
    );
  const [typeColumn, groupColumn] = [findColumn('typeHeader'), findColumn('groupHeader')];
  const availabilityColumn = findColumn('availabilityHeader') ?? columns.find(isSwitchColumn);
  const dateColumn =
    findColumn('date') ?? columns.find(({ cells }) => cells.slice(0, NAME_SAMPLE_SIZE).some(parseDateCell));
  const otherColumns = columns.filter(
    (column) => ![typeColumn, groupColumn, availabilityColumn].includes(column),
  );
  const nameColumn = findNameColumn(otherColumns, vocabulary);
  const shownNameColumn = nameColumn ?? typeColumn ?? groupColumn;
  const usages = new Map([
    [groupColumn, 'Type'],
    [availabilityColumn, 'In use'],
    [dateColumn, 'Date'],
  ]);
  return {
    nameColumn: shownNameColumn,
    typeColumn: nameColumn && typeColumn,
    groupColumn,
    dateColumn,
    availabilityColumn,
    valueColumns: columns
      .filter(
        (column) =>
          column !== typeColumn &&
          column !== shownNameColumn &&
          (column.label !== '' || column.cells.some(isNumberCell)),
      )
      .map((column) => ({ ...column, label: column.label || 'No heading', usage: usages.get(column) })),
  };
}
