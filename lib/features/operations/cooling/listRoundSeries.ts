import { getCellText, isEmptyCell, type CellRow } from '@/lib/import/cells';
import { isNumberCell, isTextCell } from '@/lib/import/parseNumberCell';
import type { RoundTable } from './detectRoundTables';
import {
  createHeadingMatcher,
  type HeadingMatch,
  type RoundImportSchema,
  type RoundTarget,
} from './roundImportSchema';

/** The cells of one sensor, with the rows that they come from. */
export interface RoundSeries {
  /** The heading or the row's name, without its unit. It may be empty. */
  name: string;
  /** The matching channels. The list is empty when the name is unknown or identifies no sensor. */
  targets: { itemKey: string; channel: string }[];
  /** Whether its column says which channel it is, so that matching the name to an item is enough. */
  hasChannel: boolean;
  columnIndex: number;
  unit: string | null;
  rowIndexes: number[];
}

const UNIT_HEADING_PATTERN = /^(units?|uom)$/i;

/** Returns the text column, or the two adjacent ones, that name the most items. */
function findNameColumns(
  rows: readonly CellRow[],
  indexes: readonly number[],
  matchHeading: (text: string) => HeadingMatch,
): number[] {
  const candidates = [
    ...indexes.map((index) => [index]),
    ...indexes.slice(1).map((index, position) => [indexes[position], index]),
  ];
  const counts = candidates.map(
    (candidate) =>
      [...new Set(listRowNames(rows, candidate))].filter((name) => matchHeading(name).targets.length > 0)
        .length,
  );
  if (Math.max(0, ...counts) > 0) return candidates[counts.indexOf(Math.max(...counts))];
  return indexes.filter((index) => rows.some((row) => isTextCell(row[index] ?? ''))).slice(0, 1);
}

/** The first of two name columns, such as a zone, may be written once for several rows. */
function listRowNames(rows: readonly CellRow[], [firstIndex, secondIndex]: readonly number[]): string[] {
  let groupName = '';
  return rows.map((row) => {
    if (firstIndex === undefined) return '';
    if (secondIndex === undefined) return getCellText(row[firstIndex]);
    groupName = getCellText(row[firstIndex]) || groupName;
    return `${groupName} ${getCellText(row[secondIndex])}`.trim();
  });
}

/** Splits `table` into series, and returns the headings of the other columns that hold numbers. */
export function listRoundSeries(
  { headings, rows }: RoundTable,
  timeIndexes: readonly number[],
  schema: RoundImportSchema,
): { series: RoundSeries[]; ignoredHeadings: string[] } {
  const matchHeading = createHeadingMatcher(schema);
  const itemsByKey = new Map(schema.items.map((item) => [item.key, item]));
  const columns = headings.flatMap((heading, index) =>
    timeIndexes.includes(index) ? [] : { ...matchHeading(heading), heading, index },
  );
  const hasNumbers = (columnIndex: number, rowIndexes: readonly number[]): boolean =>
    rowIndexes.some((rowIndex) => isNumberCell(rows[rowIndex][columnIndex] ?? ''));
  const allRowIndexes = rows.map((_, index) => index);

  function resolveTargets(
    targets: readonly RoundTarget[],
    columnChannel: string | null,
  ): RoundSeries['targets'] {
    return targets.flatMap(({ itemKey, channel: ownChannel }) => {
      const item = itemsByKey.get(itemKey);
      const channel = ownChannel ?? columnChannel ?? (item?.hasOneSensor ? item.channels[0] : null);
      const isConsistent = columnChannel === null || channel === columnChannel;
      return channel && isConsistent && item?.channels.includes(channel) ? { itemKey, channel } : [];
    });
  }

  const valueColumns = columns.filter(({ channel, isValue }) => channel !== null || isValue);
  if (valueColumns.length === 0 || columns.some(({ targets }) => targets.length > 0)) {
    const ownTargets = columns.flatMap(({ targets }) => resolveTargets(targets, null));
    const listCommonTargets = (channel: string): RoundSeries['targets'] =>
      [...new Set(ownTargets.map(({ itemKey }) => itemKey))]
        .filter(
          (itemKey) => !ownTargets.some((target) => target.itemKey === itemKey && target.channel === channel),
        )
        .map((itemKey) => ({ itemKey, channel }));
    const series = columns
      .filter(({ index, targets }) => targets.length > 0 || hasNumbers(index, allRowIndexes))
      .map(({ name, targets, channel, unit, index }) => ({
        name,
        targets:
          channel !== null && channel === schema.commonChannel
            ? listCommonTargets(channel)
            : resolveTargets(targets, null),
        hasChannel: false,
        columnIndex: index,
        unit,
        rowIndexes: allRowIndexes,
      }));
    return { series, ignoredHeadings: [] };
  }

  const unitIndex = columns.find(({ heading }) => UNIT_HEADING_PATTERN.test(heading))?.index;
  const otherColumns = columns.filter(
    (column) => !valueColumns.includes(column) && column.index !== unitIndex,
  );
  const nameIndexes = findNameColumns(
    rows,
    otherColumns.map(({ index }) => index),
    matchHeading,
  );
  const rowIndexesByName = new Map<string, number[]>();
  for (const [rowIndex, name] of listRowNames(rows, nameIndexes).entries()) {
    if (!rowIndexesByName.has(name)) rowIndexesByName.set(name, []);
    rowIndexesByName.get(name)?.push(rowIndex);
  }
  const series = [...rowIndexesByName].flatMap(([text, rowIndexes]) => {
    const { name, targets, unit: nameUnit } = matchHeading(text);
    const rowUnit = unitIndex === undefined ? null : getCellText(rows[rowIndexes[0]][unitIndex]) || null;
    return valueColumns
      .filter(({ index }) => rowIndexes.some((rowIndex) => !isEmptyCell(rows[rowIndex][index])))
      .map(({ channel, unit, index }) => ({
        name,
        targets: resolveTargets(targets, channel),
        hasChannel: channel !== null && targets.length === 0,
        columnIndex: index,
        unit: unit ?? rowUnit ?? nameUnit,
        rowIndexes,
      }));
  });
  const ignoredColumns = otherColumns.filter(
    ({ index }) => !nameIndexes.includes(index) && hasNumbers(index, allRowIndexes),
  );
  return { series, ignoredHeadings: ignoredColumns.map(({ heading }) => heading) };
}
