import { transposeRows, type SourceTable } from '@/lib/import/cells';
import { assignColumnIds, getHeaderSignature, type SourceColumn } from '@/lib/import/columnMapping';
import { createLabelMatcher } from '@/lib/import/createLabelMatcher';
import type { MaterialSchema } from '@/lib/import/importTarget';
import { isNumberCell, parseNumberCell } from '@/lib/import/parseNumberCell';
import { splitSpacedRows } from '@/lib/import/splitSpacedRows';
import { isKnownUnit, normalizeUnit } from '@/lib/import/units';
import { isWholly, matchesWords } from '@/lib/import/wordPatterns';
import { buildColumns, type MaterialColumn } from './buildColumns';
import { createCellCountCheck } from './createCellCountCheck';
import { createGenericNameTest, createTypeFinder } from './createTypeFinder';
import { findColumnSections } from './findColumnSections';
import {
  findTableRegions,
  scanRow,
  scanRows,
  type ScannedRow,
  type TableRegion,
  type Vocabulary,
} from './findTableRegions';
import { listMaterialRows, type MaterialRow } from './listMaterialRows';
import { getSourceDefinitions } from './sourceForms';
import { splitAdjacentTables } from './splitAdjacentTables';
import { stackMaterialColumns } from './stackMaterialColumns';

export interface MaterialTable {
  /** The sheet or file that it is in. */
  name: string;
  /** The text above it that applies to all its columns, nearest first. */
  titles: string[];
  columns: SourceColumn[];
  rows: MaterialRow[];
}

interface SourceContext extends Vocabulary {
  source: SourceTable;
  weightKey: string;
}

const WATER_FIELD = { water: { label: 'H₂O', unit: '%' } } as const;
const HEADING_ROLES = ['nameHeader', 'sampleHeader', 'typeHeader', 'valueLabel', 'unitLabel'] as const;
const ORE_KEYS = ['sio2', 'al2o3', 'cao', 'mgo', 'al', 'ca', 'mg'];
/** A list without headings is read only if a number exceeds this, because percentages could be anything. */
const MAX_PERCENTAGE = 100;
const CHARGE_UNIT_PATTERN = /\/(charge|ch|batch)$/;
const WEIGHT_UNIT_PATTERN = /\b(?:weights?|quantities) (?:are )?(?:in |\()([^\s,;)]+)/i;

/** H₂O is moisture, unless the table has a moisture column: then it is bound water. */
function resolveWaterColumn(columns: readonly MaterialColumn[]): readonly MaterialColumn[] {
  if (columns.some((column) => column.keys.includes('moisture'))) return columns;
  return columns.map((column) =>
    column.keys.includes('water') ? { ...column, keys: ['moisture'] } : column,
  );
}

/** Beside ash, "V" is volatile matter and not vanadium. */
function resolveVolatileColumn(columns: readonly MaterialColumn[]): readonly MaterialColumn[] {
  const hasKey = (key: string): boolean => columns.some((column) => column.keys.includes(key));
  if (!hasKey('ash') || hasKey('volatileMatter')) return columns;
  return columns.map((column) =>
    column.keys.includes('v') ? { ...column, keys: ['volatileMatter'] } : column,
  );
}

/** Silicon without any other slag former is an analysis of hot metal. */
function isMetalAnalysis(columns: readonly MaterialColumn[]): boolean {
  const keys = columns.flatMap((column) => column.keys);
  return keys.includes('si') && !keys.some((key) => ORE_KEYS.includes(key));
}

/** Gives a weight column without a unit the unit of a title such as "All weights in lb". */
function resolveWeightUnit(
  columns: readonly MaterialColumn[],
  weightKey: string,
  titles: readonly string[],
): MaterialColumn[] {
  const unit = titles.flatMap((title) => WEIGHT_UNIT_PATTERN.exec(title)?.[1] ?? []).find(isKnownUnit);
  return columns.map((column) =>
    unit && column.unit === null && column.keys.includes(weightKey) ? { ...column, unit } : column,
  );
}

/** A column whose heading is only a unit such as "kg/charge" holds the weights. */
function resolveUnitColumn(columns: readonly MaterialColumn[], weightKey: string): MaterialColumn[] {
  return columns.map((column) =>
    isKnownUnit(column.label) && CHARGE_UNIT_PATTERN.test(normalizeUnit(column.label))
      ? { ...column, keys: [weightKey], unit: column.label }
      : column,
  );
}

/** Returns the table in `region`, or none for the analysis of a furnace product. */
function buildTable(region: TableRegion, context: SourceContext): MaterialTable[] {
  const { source, findType, weightKey } = context;
  const tableColumns = buildColumns(region, context);
  const titles = [...region.titles, ...(source.titles ?? [])];
  const columns = assignColumnIds(
    resolveWeightUnit(
      resolveUnitColumn(resolveVolatileColumn(resolveWaterColumn(tableColumns.valueColumns)), weightKey),
      weightKey,
      titles,
    ),
  );
  const nameHeader = tableColumns.nameColumn?.label;
  const isProductTable =
    isMetalAnalysis(columns) ||
    [nameHeader, ...titles.slice(0, 2), source.name].some((title) => matchesWords(title, 'product'));
  const rows = listMaterialRows(region.bodyRows, tableColumns, {
    findType,
    titleType: isProductTable ? undefined : findType([nameHeader, ...titles].find(findType)),
    hasWeights: columns.some((column) => column.keys.includes(weightKey)),
  });
  if (isProductTable && rows.every((row) => row.type === undefined)) return [];
  // A template that has no values yet is still a table.
  const isTable = columns.length > 0 && (rows.length > 0 || matchesWords(nameHeader, 'nameHeader'));
  if (!isTable) return [];
  // A group row is the first title, and "As received" in it applies only to the columns below it.
  const hasGroupRow = region.groupRow.length > 0;
  return [{ name: source.name, titles: titles.slice(hasGroupRow ? 1 : 0), columns, rows }];
}

/** Finds the tables that have a row for each material. */
function findRowTables(rows: readonly ScannedRow[], context: SourceContext): MaterialTable[] {
  const regions = findTableRegions(rows, context).flatMap((region) => splitAdjacentTables(region, context));
  return regions.flatMap((region) => {
    const tables = buildTable(region, context);
    if (!context.source.isCounted) return tables;
    const checkCellCount = createCellCountCheck(region.headerRows, region.bodyRows, context.source.isSpaced);
    for (const row of tables.flatMap((table) => table.rows))
      row.findings.push(...checkCellCount(region.bodyRows[row.cellIndex]));
    return tables;
  });
}

/** Finds the tables that have a column for each material, by transposing them. */
function findColumnTables(rows: readonly ScannedRow[], context: SourceContext): MaterialTable[] {
  return findColumnSections(rows, context).flatMap((section) => {
    const transposedRows = transposeRows(section.rows.map((row) => row.cells)).map(scanRow);
    const tables = findTableRegions(transposedRows, context)
      .flatMap((region) => buildTable({ ...region, titles: section.titles }, context))
      // Notes have become columns without values.
      .map((table) => ({
        ...table,
        columns: table.columns.filter(({ keys, cells }) => keys.length > 0 || cells.some(isNumberCell)),
      }));
    if (!context.source.isCounted) return tables;
    const [firstRow, ...otherRows] = section.rows.filter((row) => row.cells.length > 1);
    const checkCellCount = createCellCountCheck([firstRow.cells], otherRows, context.source.isSpaced);
    const findings = otherRows.filter((row) => row.numberCount > 0).flatMap(checkCellCount);
    for (const row of tables.flatMap((table) => table.rows)) row.findings.push(...findings);
    return tables;
  });
}

/** Finds a list of names with one amount each and no headings. The user is asked whether those are weights or prices. */
function findBareList(
  rows: readonly ScannedRow[],
  context: SourceContext,
  { definitions, weightKey }: MaterialSchema,
): MaterialTable[] {
  const isEntry = ({ cells, texts, numberCount }: ScannedRow): boolean =>
    cells.length === 2 && texts.length === 1 && numberCount === 1;
  const isMaterialAmount = ({ cells: [name, amount] }: ScannedRow): boolean => {
    const parsed = parseNumberCell(amount);
    if (parsed.kind !== 'number' || !context.findType(name)) return false;
    return (typeof parsed.value === 'number' ? parsed.value : parsed.value.groupedValue) > MAX_PERCENTAGE;
  };
  // A line of one text is a title or a greeting, and a row of several is a header.
  const entries = rows.filter(({ texts, numberCount }) => numberCount > 0 || texts.length > 1);
  const keys = [weightKey, 'pricePerT'];
  if (!keys.every((key) => key in definitions) || !entries.every(isEntry) || !entries.some(isMaterialAmount))
    return [];
  return findRowTables([scanRow(['Material', definitions[weightKey].label]), ...entries], context).map(
    (table) => ({
      ...table,
      columns: assignColumnIds(table.columns.map((column) => ({ ...column, label: 'No heading', keys }))),
    }),
  );
}

function statesBasis({ titles }: MaterialTable): boolean {
  return titles.some((title) => matchesWords(title, 'ashBasis') || matchesWords(title, 'wetBasis'));
}

/** Joins consecutive tables that repeat one header, as on each page of a PDF. */
function joinRepeatedTables(tables: readonly MaterialTable[]): MaterialTable[] {
  const joinedTables: MaterialTable[] = [];
  for (const table of tables) {
    const previous = joinedTables.at(-1);
    if (
      previous?.name !== table.name ||
      statesBasis(table) !== statesBasis(previous) ||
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
    matchLabel: createLabelMatcher({ ...getSourceDefinitions(schema), ...WATER_FIELD }),
    findType: createTypeFinder(schema.types),
  };
  const isGenericName = createGenericNameTest(schema.types);
  const typeLabels = new Set(schema.types?.map(({ label }) => label.toLowerCase()));
  const isField = (text: string): boolean => vocabulary.matchLabel(text).keys.length > 0;
  // A heading with a wildcard, such as "*名称*", would otherwise include the fields after it.
  const hasFieldWord = (text: string): boolean => text.split(' ').some(isField);
  const spacedVocabulary = {
    isField,
    isHeading: (text: string) =>
      HEADING_ROLES.some(
        (role) => isWholly(text, role) && !hasFieldWord(text) && !matchesWords(text, 'serialHeader'),
      ) ||
      isWholly(text, 'serialHeader') ||
      typeLabels.has(text.toLowerCase()) ||
      (!text.includes(' ') && isGenericName(text)),
  };
  const tables = sources.flatMap((unsplitSource) => {
    const source = splitSpacedRows(unsplitSource, spacedVocabulary);
    const rows = scanRows(stackMaterialColumns(source.rows, vocabulary));
    const context = { ...vocabulary, source, weightKey: schema.weightKey };
    const headedTables = [...findRowTables(rows, context), ...findColumnTables(rows, context)];
    return headedTables.length > 0 ? headedTables : findBareList(rows, context, schema);
  });
  return joinRepeatedTables(tables)
    .map((table) => ({ table, score: scoreTable(table) }))
    .sort((first, second) => second.score - first.score)
    .filter(({ table }, index) => index === 0 || table.rows.length > 0)
    .map(({ table }) => table);
}
