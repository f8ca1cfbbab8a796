import { buildRecord } from '@/lib/core/records';
import { isEmptyCell, isEmptyRow, type Cell, type CellRow, type SourceTable } from '@/lib/import/cells';
import { assignColumnIds, getHeaderSignature, type SourceColumn } from '@/lib/import/columnMapping';
import { findDateInText, parseColumnDate, parseDateCell, parseTimeCell } from '@/lib/import/parseDateCell';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { splitSpacedRows } from '@/lib/import/splitSpacedRows';
import { createHeadingMatcher, type HeadingMatch, type HeadingMatcher } from './createHeadingMatcher';
import { findLogHeader, isValueCell, listTexts } from './findLogHeader';
import { LOG_INPUTS, LOG_KINDS, type LogKind } from './logFields';

/** A column of a log, whose `cells` are only a sample of those that hold something. */
export interface LogColumn extends SourceColumn {
  index: number;
}

export interface LogRow {
  /** The row's number in the spreadsheet. */
  number: number;
  cells: CellRow;
}

export interface LogTable {
  /** The sheet or file that it is in. */
  name: string;
  /** The likelier kind of the table's rows. */
  kind: LogKind;
  columnsByKind: Record<LogKind, LogColumn[]>;
  rows: LogRow[];
  /** The date above the headings, for rows without one. */
  titleDate: string | null;
  /** The number of cells that a row must have, where its columns are known only by counting. */
  cellCount: { min: number; max: number } | null;
}

type MatchedColumn = LogColumn & HeadingMatch;

const SAMPLE_CELL_COUNT = 200;
const FURNACE_NAME_PATTERN = /^\s*((BF|AF|ДП)[ #-]*\d\d?|\d\d?[#号號]?高炉)\s*$/i;
const DATE_KEYS = ['date', 'time', 'openedAt'];

/** Returns cells that hold something, from rows spread over the table. */
function sampleCells(rows: readonly LogRow[], index: number): Cell[] {
  const cells: Cell[] = [];
  const step = Math.max(1, Math.floor(rows.length / SAMPLE_CELL_COUNT));
  for (let rowIndex = 0; rowIndex < rows.length;) {
    const cell = rows[rowIndex].cells[index];
    if (!isEmptyCell(cell)) cells.push(cell);
    rowIndex += isEmptyCell(cell) ? 1 : step;
  }
  return cells;
}

/** Returns whether a column holds dates. Under a date heading, one date or bare number is enough. */
function holdsDates({ keys, cells }: SourceColumn): boolean {
  return keys.length > 0
    ? cells.some(parseColumnDate)
    : cells.filter(parseDateCell).length > cells.length / 2;
}

/** Removes a field from each column that names it less plainly than another column does. */
function dropWeakerMatches(columns: readonly MatchedColumn[]): MatchedColumn[] {
  const isOutranked = (column: MatchedColumn, key: string): boolean =>
    columns.some(
      (other) =>
        other.keys.join() === column.keys.join() &&
        other.keys.includes(key) &&
        (other.keys.length === 1 || other.unit === column.unit) &&
        other.cells.length > 0 &&
        other.otherSegmentCount < column.otherSegmentCount,
    );
  return columns.map((column) => ({
    ...column,
    keys: column.keys.filter((key) => !isOutranked(column, key)),
  }));
}

/** Settles by its cells what a column is: "Slag" holds times or tonnes, and "BF 1" and "BF 2" are furnaces. */
function resolveByCells(column: MatchedColumn): MatchedColumn {
  const { keys, cells } = column;
  if (keys.includes('slagStartedAt') && keys.includes('slagT'))
    return {
      ...column,
      keys: [cells.some((cell) => String(cell).includes(':')) ? 'slagStartedAt' : 'slagT'],
    };
  const isFurnaceName = (cell: Cell): boolean => FURNACE_NAME_PATTERN.test(String(cell));
  const holdsFurnaces = keys.length === 0 && cells.filter(isFurnaceName).length > cells.length / 2;
  return holdsFurnaces ? { ...column, keys: ['furnace'] } : column;
}

/** Marks the first column that holds dates as the date, where no heading names one. */
function addDateColumn(columns: readonly MatchedColumn[]): LogColumn[] {
  const hasDates = columns.some(
    (column) =>
      column.keys.includes('date') ||
      (column.keys.some((key) => DATE_KEYS.includes(key)) && holdsDates(column)),
  );
  const dateColumn = hasDates
    ? undefined
    : columns.find((column) => column.keys.length === 0 && holdsDates(column));
  return columns.map((column) => (column === dateColumn ? { ...column, keys: ['date'] } : column));
}

function selectKind({ casts, days }: Record<LogKind, LogColumn[]>): LogKind {
  const hasKey = (key: string): boolean => casts.some(({ keys }) => keys.includes(key));
  if (hasKey('castNo') || hasKey('openedAt') || hasKey('grossT')) return 'casts';
  const countInputs = (columns: LogColumn[], kind: LogKind): number =>
    columns.filter(({ keys }) => keys.some((key) => key in LOG_INPUTS[kind])).length;
  const dateCells = days.find(({ keys }) => keys.includes('date'))?.cells ?? [];
  const hasTimes = hasKey('time') || dateCells.some((cell) => parseDateCell(cell)?.time);
  const hasOutput = days.some(({ keys }) => keys.includes('outputT'));
  const hasDistinctDates = new Set(dateCells).size === dateCells.length;
  if (!hasTimes && hasOutput && hasDistinctDates) return 'days';
  const isDaily = !hasTimes && (hasOutput || hasDistinctDates);
  const excessCount = countInputs(days, 'days') - countInputs(casts, 'casts');
  return excessCount > 0 || (excessCount === 0 && isDaily) ? 'days' : 'casts';
}

/** Ends `rows` at the headings of another table, provided that no date or time of this one follows them. */
function removeTrailingTables(rows: readonly LogRow[], columns: readonly LogColumn[]): LogRow[] {
  const indexes = columns
    .filter(({ keys }) => keys.some((key) => DATE_KEYS.includes(key)))
    .map(({ index }) => index);
  let endIndex = rows.length;
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex -= 1) {
    const { cells } = rows[rowIndex];
    if (indexes.some((index) => parseDateCell(cells[index] ?? '') ?? parseTimeCell(cells[index] ?? '')))
      break;
    if (!cells.some(isValueCell) && listTexts(cells).length > 2) endIndex = rowIndex;
  }
  return rows.slice(0, endIndex);
}

function buildTable(source: SourceTable, matchers: Record<LogKind, HeadingMatcher>): LogTable | null {
  const isKnown = (heading: string): boolean =>
    LOG_KINDS.some((kind) => matchers[kind]([heading]).keys.length > 0);
  const isField = (heading: string): boolean =>
    matchers.casts([heading]).otherSegmentCount === 0 && isKnown(heading);
  const {
    rows: sourceRows,
    isCounted,
    isSpaced,
  } = splitSpacedRows(source, { isField: () => false, isHeading: isField });
  const header = findLogHeader(sourceRows, isKnown);
  if (!header) return null;
  const allRows = sourceRows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ number, cells }) => number > header.bodyIndex && !isEmptyRow(cells));
  const columns = assignColumnIds(
    header.partsByColumn.map((parts, index) => ({
      label: parts.join(' ') || 'No heading',
      index,
      cells: sampleCells(allRows, index),
    })),
  );
  const columnsByKind = buildRecord(LOG_KINDS, (kind) =>
    addDateColumn(
      dropWeakerMatches(
        columns.map((column) =>
          resolveByCells({ ...column, ...matchers[kind](header.partsByColumn[column.index]) }),
        ),
      ),
    ),
  );
  const kind = selectKind(columnsByKind);
  const titleDate =
    [...header.titles.reverse(), ...(source.titles ?? []).slice(0, -1)].map(findDateInText).find(Boolean) ??
    null;
  const listKeyed = (...keys: string[]): LogColumn[] =>
    columnsByKind[kind].filter((column) => column.keys.some((key) => keys.includes(key)));
  const hasOwnDates = listKeyed(...DATE_KEYS).some(
    (column) => column.keys.includes('date') || holdsDates(column),
  );
  const hasTitleDate =
    kind === 'casts' && titleDate !== null && listKeyed('time', 'openedAt', 'castNo').length > 0;
  if (!(hasOwnDates || hasTitleDate) || !columns.some(({ cells }) => cells.some(isNumberCell))) return null;
  const headingCount = sourceRows[header.bodyIndex - 1].length;
  return {
    name: source.name,
    kind,
    columnsByKind,
    rows: removeTrailingTables(allRows, columnsByKind[kind]),
    titleDate,
    cellCount: isCounted ? { min: isSpaced ? headingCount : 0, max: headingCount } : null,
  };
}

/** Returns the logs in `sources`, with the one that has the most known values first. The pages of a PDF are joined. */
export function detectLogTables(sources: readonly SourceTable[]): LogTable[] {
  const matchers = buildRecord(LOG_KINDS, createHeadingMatcher);
  const getSignature = (table: LogTable): string =>
    `${table.name} ${table.titleDate} ${getHeaderSignature(table.columnsByKind.casts)}`;
  const tablesBySignature = new Map<string, LogTable>();
  for (const table of sources.flatMap((source) => buildTable(source, matchers) ?? [])) {
    const earlier = tablesBySignature.get(getSignature(table));
    tablesBySignature.set(
      getSignature(table),
      earlier ? { ...earlier, rows: earlier.rows.concat(table.rows) } : table,
    );
  }
  // Readings by the hour have many values, and none of them can be imported.
  const countValues = ({ kind, columnsByKind }: LogTable): number =>
    kind === 'days' && columnsByKind.days.some(({ cells }) => cells.some((cell) => parseDateCell(cell)?.time))
      ? 0
      : columnsByKind[kind].filter(({ keys, cells }) => keys.length > 0 && cells.length > 0).length;
  return [...tablesBySignature.values()].sort((first, second) => countValues(second) - countValues(first));
}
