import { isEmptyRow, transposeRows, type CellRow, type SourceTable } from '@/lib/import/cells';
import { assignColumnIds, getHeaderSignature, type SourceColumn } from '@/lib/import/columnMapping';
import { createLabelMatcher } from '@/lib/import/createLabelMatcher';
import type { MaterialSchema } from '@/lib/import/importTarget';
import { IRON_OXIDES } from '@/lib/import/ironOxides';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import type { Advice } from '@/lib/reports/report';
import { buildColumns, type TableColumn } from './buildColumns';
import {
  findTableRegions,
  scanRow,
  splitAtHeadings,
  type TableRegion,
  type Vocabulary,
} from './findTableRegions';
import { listMaterialRows, type MaterialRow } from './listMaterialRows';
import { createTypeFinder, matchesWords } from './materialWords';

export interface MaterialTable {
  /** The sheet or file that it is in. */
  name: string;
  columns: SourceColumn[];
  rows: MaterialRow[];
}

const WATER_FIELD = { water: { label: 'H₂O', unit: '%' } };

/** H₂O is moisture, unless the table has a moisture column: then it is bound water. */
function resolveWaterColumn(columns: readonly TableColumn[]): readonly TableColumn[] {
  if (columns.some((column) => column.keys.includes('moisture'))) return columns;
  return columns.map((column) =>
    column.keys.includes('water') ? { ...column, keys: ['moisture'] } : column,
  );
}

/** Returns a function that reports a row whose cells may have shifted, as after an unquoted "46,000". */
function createCellCountCheck({ headerRows, bodyRows }: TableRegion): (cells: CellRow) => Advice[] {
  const headerCount = Math.max(...headerRows.map((row) => row.length));
  const dataRows = bodyRows.filter((row) => row.numberCount > 0);
  const hasTrailingSeparators = dataRows.every(
    ({ cells }) => cells.length === dataRows[0].cells.length && isEmptyRow(cells.slice(headerCount)),
  );
  return (cells) => {
    if (cells.length > headerCount && !hasTrailingSeparators) {
      const text = `This row has ${cells.length} cells under ${headerCount} headings, so its values may be in the wrong columns. A comma inside a number or a name does this. Correct the file.`;
      return [{ tone: 'red', text }];
    }
    const text = `This row has ${cells.length} cells under ${headerCount} headings. Check that each value is in its place.`;
    return cells.length < headerCount && !headerRows.every((row) => isEmptyRow(row.slice(cells.length)))
      ? [{ tone: 'amber', text }]
      : [];
  };
}

function buildTable(
  region: TableRegion,
  source: SourceTable,
  schema: MaterialSchema,
  vocabulary: Vocabulary,
): MaterialTable[] {
  const { findType } = vocabulary;
  const tableColumns = buildColumns(region, vocabulary);
  const columns = assignColumnIds(resolveWaterColumn(tableColumns.valueColumns));
  const titles = [...region.titles, ...(source.titles ?? [])];
  const nameHeader = tableColumns.nameColumn?.label;
  const isProductTable = [nameHeader, titles[0], source.name].some((title) => matchesWords(title, 'product'));
  const rows = listMaterialRows(region.bodyRows, tableColumns, {
    findType,
    titleType: isProductTable ? undefined : [nameHeader, ...titles].map(findType).find(Boolean),
    hasWeights: columns.some((column) => column.keys.includes(schema.weightKey)),
  });
  if (isProductTable && rows.every((row) => row.type === undefined)) return [];
  // A template that has no values yet is still a table.
  if (rows.length === 0 && !matchesWords(nameHeader, 'nameHeader')) return [];
  if (source.isCounted) {
    const checkCellCount = createCellCountCheck(region);
    for (const row of rows) row.findings.push(...checkCellCount(region.bodyRows[row.cellIndex].cells));
  }
  return [{ name: source.name, columns, rows }];
}

/** Finds the tables that have their fields down a column and one material in each further column. */
function findTransposedTables(
  section: TableRegion['bodyRows'],
  source: SourceTable,
  schema: MaterialSchema,
  vocabulary: Vocabulary,
): MaterialTable[] {
  const firstFieldIndex = section.findIndex(
    (row) => row.numberCount > 0 && row.texts.some((text) => vocabulary.matchLabel(text).keys.length > 0),
  );
  if (firstFieldIndex < 0) return [];
  // The names are in the nearest row without values, or else in the row above the first field.
  const textRowIndex = section
    .slice(0, firstFieldIndex)
    .map((row) => row.numberCount === 0)
    .lastIndexOf(true);
  const startIndex = Math.max(0, textRowIndex);
  const titles = section
    .slice(0, startIndex + 1)
    .reverse()
    .map((row) => row.texts.join(' '));
  const rows = section.slice(startIndex);
  const checkCellCount = createCellCountCheck({
    titles,
    groupRow: [],
    headerRows: rows.slice(0, Math.max(1, firstFieldIndex - startIndex)).map((row) => row.cells),
    bodyRows: rows,
  });
  const shiftedRow =
    source.isCounted && rows[0].cells.length > 1
      ? rows
          .flatMap((row) => (row.numberCount > 0 ? checkCellCount(row.cells) : []))
          .find((finding) => finding.tone === 'red')
      : undefined;
  const transposedSource = {
    ...source,
    isCounted: false,
    titles: [
      ...titles.filter((title) => matchesWords(title, 'product')),
      ...titles,
      ...(source.titles ?? []),
    ],
  };
  return findTableRegions(transposeRows(rows.map((row) => row.cells)).map(scanRow), vocabulary)
    .flatMap((region) => buildTable(region, transposedSource, schema, vocabulary))
    .map((table) => ({
      ...table,
      // Titles and notes turn into columns without values.
      columns: table.columns.filter((column) => column.keys.length > 0 || column.cells.some(isNumberCell)),
      rows: table.rows.map((row) => (shiftedRow ? { ...row, findings: [...row.findings, shiftedRow] } : row)),
    }));
}

/** Joins consecutive tables that repeat one header, as on each page of a PDF. */
function joinRepeatedTables(tables: readonly MaterialTable[]): MaterialTable[] {
  const joinedTables: MaterialTable[] = [];
  for (const table of tables) {
    const previous = joinedTables.at(-1);
    if (
      previous?.name !== table.name ||
      getHeaderSignature(previous.columns) !== getHeaderSignature(table.columns)
    ) {
      joinedTables.push({ ...table });
      continue;
    }
    const offset = previous.columns[0].cells.length;
    previous.rows = previous.rows.concat(
      table.rows.map((row) => ({ ...row, cellIndex: row.cellIndex + offset })),
    );
    previous.columns = previous.columns.map((column, index) => ({
      ...column,
      cells: column.cells.concat(table.columns[index].cells),
    }));
  }
  return joinedTables;
}

/** The best table has the most recognized fields for the most kinds of material. */
function scoreTable({ columns, rows }: MaterialTable): number {
  const fieldCount = columns.filter(
    (column) => column.keys.length > 0 && column.cells.some(isNumberCell),
  ).length;
  return fieldCount * (new Set(rows.map((row) => row.type).filter(Boolean)).size + Math.min(rows.length, 1));
}

/**
 * Returns the candidates for the material table of a file, best first. The header may be under titles,
 * on several rows or down a column. `readMaterials` turns a candidate's cells into values.
 */
export function detectMaterialTable(
  sources: readonly SourceTable[],
  schema: MaterialSchema,
): MaterialTable[] {
  const vocabulary = {
    matchLabel: createLabelMatcher({ ...schema.definitions, ...IRON_OXIDES, ...WATER_FIELD }),
    findType: createTypeFinder(schema.types),
  };
  const tables = sources.flatMap((source) => {
    const rows = source.rows.map(scanRow).filter((row) => row.texts.length + row.numberCount > 0);
    return [
      ...findTableRegions(rows, vocabulary).flatMap((region) =>
        buildTable(region, source, schema, vocabulary),
      ),
      ...splitAtHeadings(rows, vocabulary).flatMap((section) =>
        findTransposedTables(section, source, schema, vocabulary),
      ),
    ];
  });
  return joinRepeatedTables(tables.filter((table) => table.columns.length > 0))
    .map((table) => ({ table, score: scoreTable(table) }))
    .sort((first, second) => second.score - first.score)
    .filter(({ table }, index) => index === 0 || table.rows.length > 0)
    .map(({ table }) => table);
}
