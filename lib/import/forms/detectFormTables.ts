import {
  getCellText,
  isEmptyRow,
  listColumnIndexes,
  transposeRows,
  type CellRow,
  type SourceTable,
} from '@/lib/import/cells';
import { assignColumnIds, type SourceColumn } from '@/lib/import/columnMapping';
import { createLabelMatcher, normalizeLabel, type LabelMatcher } from '@/lib/import/createLabelMatcher';
import { isNumberCell, isTextCell } from '@/lib/import/parseNumberCell';
import { isKnownUnit } from '@/lib/import/units';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { FormField } from './formFields';

export interface FormTable {
  /** The sheet or file that it is in. */
  name: string;
  /** One per labeled row. Its `cells` are those to the right of the label. */
  columns: SourceColumn[];
  /** The heading above each of those cells, or ''. */
  headings: string[];
  /** The unit that each heading states. */
  headingUnits: (string | null)[];
}

/** Splits a typed line such as "Hearth diameter: 10.5 m", with or without its colon, into its label and value. */
function splitLabeledValue(row: CellRow): CellRow {
  const texts = new Set(row.map(getCellText).filter(Boolean));
  const [line = ''] = texts.size === 1 ? texts : [];
  const match = /^([^:=]+)[:=](.+)$/.exec(line) ?? /^(.+?) (\d.*)$/.exec(line);
  return match ? [match[1], match[2].trim()] : row;
}

/** Returns the labeled rows of the columns from `labelIndex` up to `endIndex`. */
function listEntries(
  rows: readonly CellRow[],
  labelIndex: number,
  endIndex: number | undefined,
  fields: readonly FormField[],
  matchLabel: LabelMatcher,
): Omit<SourceColumn, 'id'>[] {
  const groupsByKey = new Map(fields.map((field) => [field.key, normalizeLabel(field.groupTitle)]));
  const groups = new Set(groupsByKey.values());
  let group: string | undefined;
  return rows.flatMap((row) => {
    const label = row[labelIndex] ?? '';
    const cells = row.slice(labelIndex + 1, endIndex);
    const { keys, unit } = matchLabel(label);
    const isEntry = keys.length > 0 || (isTextCell(label) && cells.some(isNumberCell));
    // A group title stands to the left of its labels or on a row above them.
    const titles = row
      .slice(0, isEntry ? labelIndex : labelIndex + 1)
      .map((cell) => normalizeLabel(getCellText(cell)));
    group = titles.find((title) => groups.has(title)) ?? group;
    if (!isEntry) return [];
    const groupKeys = keys.filter((key) => groupsByKey.get(key) === group);
    return { label: getCellText(label), keys: groupKeys.length > 0 ? groupKeys : keys, unit, cells };
  });
}

/** Joins the cells of a row that is longer than its headings, so that an unquoted "10,5" is not read as 10. */
function rejectShiftedCells(cells: CellRow, headings: readonly string[]): CellRow {
  if (headings.length === 0 || cells.length <= headings.length || cells.filter(isNumberCell).length < 2)
    return cells;
  return headings.map((heading) => (matchesWords(heading, 'unitLabel') ? '' : cells.join(' | ')));
}

function buildTable(
  { name, isCounted }: SourceTable,
  rows: readonly CellRow[],
  fields: readonly FormField[],
  matchLabel: LabelMatcher,
): FormTable {
  const hasLabel = (row: CellRow, index: number): boolean => matchLabel(row[index] ?? '').keys.length > 0;
  const labelCounts = listColumnIndexes(rows).map(
    (index) => new Set(rows.filter((row) => hasLabel(row, index)).map((row) => row[index])).size,
  );
  // Of two adjacent columns with labels, the one with fewer holds group titles or symbols.
  const labelIndexes = labelCounts.flatMap((count, index) =>
    count >= (labelCounts[index - 1] ?? 0) && count > (labelCounts[index + 1] ?? 0) ? index : [],
  );
  if (labelIndexes.length === 0) return { name, columns: [], headings: [], headingUnits: [] };
  const entries = labelIndexes.flatMap((index, position) =>
    listEntries(rows, index, labelIndexes[position + 1], fields, matchLabel),
  );
  const headingRows = rows
    .slice(
      0,
      rows.findIndex((row) => hasLabel(row, labelIndexes[0])),
    )
    .map((row) => row.slice(labelIndexes[0] + 1, labelIndexes[1]))
    .filter((cells) => cells.some(isTextCell) && !cells.some(isNumberCell));
  const headings = (headingRows.at(-1) ?? []).map(getCellText);
  const checkedEntries = isCounted
    ? entries.map((entry) => ({ ...entry, cells: rejectShiftedCells(entry.cells, headings) }))
    : entries;
  const headingUnits = headings.map((heading) => (isKnownUnit(heading) ? heading : matchLabel(heading).unit));
  return { name, columns: assignColumnIds(checkedEntries), headings, headingUnits };
}

/** Counts the recognized labels. One with a value counts more than any number without. */
function scoreTable({ columns }: FormTable): number {
  const recognized = columns.filter((column) => column.keys.length > 0);
  return (
    recognized.filter((column) => column.cells.some(isNumberCell)).length +
    recognized.length / (recognized.length + 1)
  );
}

/** Returns the tables of labels and values that name any of `fields`, best first. Labels may run across. */
export function detectFormTables(sources: readonly SourceTable[], fields: readonly FormField[]): FormTable[] {
  const matchLabel = createLabelMatcher(
    Object.fromEntries(
      fields.map(({ key, groupTitle, definition }) => [
        key,
        { ...definition, aliases: [...(definition.aliases ?? []), `${groupTitle} ${definition.label}`] },
      ]),
    ),
  );
  const compareScores = (first: FormTable, second: FormTable): number =>
    scoreTable(second) - scoreTable(first);
  return sources
    .map((source) => {
      const rows = source.rows.filter((row) => !isEmptyRow(row)).map(splitLabeledValue);
      return [rows, transposeRows(rows)]
        .map((layout) => buildTable(source, layout, fields, matchLabel))
        .sort(compareScores)[0];
    })
    .filter((table) => scoreTable(table) > 0)
    .sort(compareScores);
}
