import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import { getCellText } from '@/lib/import/cells';
import {
  isAnswered,
  mapColumns,
  type Answers,
  type ColumnMapping,
  type MappedColumn,
  type Question,
  type ReadingChoices,
  type SourceColumn,
} from '@/lib/import/columnMapping';
import type { MaterialSchema } from '@/lib/import/importTarget';
import { IRON_OXIDES, isIronOxide, type IronOxide } from '@/lib/import/ironOxides';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { readColumn, type Reading } from '@/lib/import/readColumn';
import { scaleValue } from '@/lib/import/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { validateInputValue } from '@/lib/inputs/validateInput';
import type { MaterialTable } from './detectMaterialTable';
import type { MaterialRow } from './listMaterialRows';

export interface ImportedMaterial extends MaterialRow {
  /** By field key. A field that the table has no column for is absent. */
  readings: Record<string, Reading>;
}

export interface TableReading {
  columns: MappedColumn[];
  questions: Question[];
  materials: ImportedMaterial[];
}

interface Field {
  key: string;
  definition: InputDefinition;
  column: SourceColumn;
}

/** A question whose answer is the unit of `fields`. */
interface UnitQuestion extends Question {
  fields: readonly Field[];
}

/** Pure magnetite, with all its iron expressed as Fe₂O₃, is 103.5 %. */
const MAX_IRON_OXIDE_PCT = 104;

function listFields(
  columns: readonly MappedColumn[],
  { definitions }: MaterialSchema,
  mapping: ColumnMapping,
): Field[] {
  const fields = columns.flatMap((column) =>
    column.key === null ? [] : { key: column.key, definition: definitions[column.key], column },
  );
  if (!definitions.fe) return fields;
  const oxideFields = getKeys(IRON_OXIDES).flatMap((key) => {
    const oxideColumns = columns.filter((column) => column.keys.includes(key) && mapping[column.id] !== null);
    const definition = { ...definitions.fe, label: IRON_OXIDES[key].label, min: 0, max: MAX_IRON_OXIDE_PCT };
    return oxideColumns.length === 1 ? { key, definition, column: oxideColumns[0] } : [];
  });
  return [...fields, ...oxideFields];
}

/** Asks about weights without a unit that are small enough to be tonnes. */
function askWeightUnit(fields: readonly Field[], weightKey: string, answers: Answers): UnitQuestion[] {
  const field = fields.find(
    ({ key, definition, column }) => key === weightKey && definition.unit === 'kg' && column.unit === null,
  );
  if (!field) return [];
  const cells = field.column.cells.filter((cell) => {
    const parsed = parseNumberCell(cell);
    return parsed.kind === 'number' && parsed.unit === null && parsed.value !== 0;
  });
  const { readings } = readColumn({ ...field.column, cells }, field.definition, answers);
  const canBeTonnes = (reading: Reading): boolean =>
    reading.kind === 'invalid' ||
    (reading.kind === 'value' && (reading.value ?? 0) * KG_PER_TONNE <= field.definition.max);
  if (cells.length === 0 || !readings.every(canBeTonnes)) return [];
  const choices = [
    { value: 't', label: 'Tonnes' },
    { value: 'kg', label: 'Kilograms' },
  ];
  return [
    {
      id: `unit:${field.column.id}`,
      text: `${field.column.label} has no unit. What is “${getCellText(cells[0])}” in?`,
      choices,
      fields: [field],
    },
  ];
}

/** Asks about an analysis in which no value exceeds 1, as when a per cent format has been lost. */
function askPercentScale(fields: readonly Field[]): UnitQuestion[] {
  const percentFields = fields.filter(
    ({ definition, column }) => definition.unit === '%' && (column.unit ?? '%').includes('%'),
  );
  let largestValue = 0;
  for (const cell of percentFields.flatMap((field) => field.column.cells)) {
    const parsed = parseNumberCell(cell);
    if (parsed.kind !== 'number') continue;
    if (parsed.unit !== null || typeof parsed.value !== 'number' || parsed.value > 1) return [];
    largestValue = Math.max(largestValue, parsed.value);
  }
  if (largestValue === 0) return [];
  const choices = [
    { value: 'fraction', label: `${scaleValue(largestValue, 100)} %` },
    { value: '%', label: `${largestValue} %` },
  ];
  return [
    {
      id: 'unit:percent',
      text: `No value in the analysis is above 1. What does ${largestValue} mean?`,
      choices,
      fields: percentFields,
    },
  ];
}

/** Returns Fe from the iron oxides of a row, or undefined if it has no Fe₂O₃. FeO alone is not all the iron. */
function deriveIron(
  readings: Partial<Record<string, Reading>>,
  definition: InputDefinition,
): Reading | undefined {
  const isGiven = (oxide: IronOxide): boolean => !isBlank(readings[oxide]);
  if (!isGiven('totalFerricOxide') && !isGiven('ferricOxide')) return undefined;
  const oxides: IronOxide[] = isGiven('totalFerricOxide')
    ? ['totalFerricOxide']
    : ['ferricOxide', 'ferrousOxide'];
  const terms: { label: string; fePct: number }[] = [];
  for (const oxide of oxides.filter(isGiven)) {
    const reading = readings[oxide];
    if (reading?.kind !== 'value') return reading;
    terms.push({
      label: IRON_OXIDES[oxide].label,
      fePct: IRON_OXIDES[oxide].feFraction * (reading.value ?? 0),
    });
  }
  const value = roundToDecimals(
    sumBy(terms, (term) => term.fePct),
    2,
  );
  const source = terms.map((term) => term.label).join(' and ');
  return validateInputValue(definition, value).isOk
    ? { kind: 'value', value, note: `Fe is calculated from ${source}.` }
    : { kind: 'invalid', message: `Fe from ${source} would be ${value} %, which is out of range.` };
}

function isBlank(reading: Reading | undefined): boolean {
  return reading === undefined || (reading.kind === 'value' && reading.value === null);
}

/** A row of blanks or zeros is a placeholder. A single zero is a value, such as a weight of 0. */
function isPlaceholder({ readings }: ImportedMaterial): boolean {
  const givenReadings = Object.values(readings).filter((reading) => !isBlank(reading));
  return (
    givenReadings.length !== 1 &&
    givenReadings.every((reading) => reading.kind === 'value' && reading.value === 0)
  );
}

/** Reads the values of `table`, and lists what must be asked before they can all be read. */
export function readMaterials(
  table: MaterialTable,
  schema: MaterialSchema,
  choices: ReadingChoices = { mapping: {}, answers: {} },
): TableReading {
  const { answers } = choices;
  const materialColumns = table.columns.map((column) => ({
    ...column,
    cells: table.rows.map((row) => column.cells[row.cellIndex]),
  }));
  const { columns, questions } = mapColumns(materialColumns, schema.definitions, choices);
  const fields = listFields(columns, schema, choices.mapping);
  const unitQuestions = [...askWeightUnit(fields, schema.weightKey, answers), ...askPercentScale(fields)];

  const fieldReadings = fields.map((field): Reading[] => {
    const unitQuestion = unitQuestions.find((question) => question.fields.includes(field));
    const unit = (unitQuestion && answers[unitQuestion.id]) ?? field.column.unit;
    const result = readColumn({ ...field.column, unit }, field.definition, answers);
    questions.push(...result.questions);
    if (!unitQuestion || isAnswered(unitQuestion, answers)) return result.readings;
    return result.readings.map((reading) => (isBlank(reading) ? reading : { kind: 'pending' }));
  });

  let hasDerivedIron = false;
  const materials = table.rows.map((row, rowIndex) => {
    const readings: Record<string, Reading> = {};
    const oxideReadings: Record<string, Reading> = {};
    fields.forEach(({ key }, fieldIndex) => {
      (isIronOxide(key) ? oxideReadings : readings)[key] = fieldReadings[fieldIndex][rowIndex];
    });
    const derivedIron = isBlank(readings.fe) ? deriveIron(oxideReadings, schema.definitions.fe) : undefined;
    hasDerivedIron ||= derivedIron !== undefined;
    return { ...row, readings: derivedIron ? { ...readings, fe: derivedIron } : readings };
  });
  const oxideColumns = fields.filter(({ key }) => isIronOxide(key)).map(({ column }) => column);
  return {
    columns: columns.map((column) => ({
      ...column,
      isIronSource: hasDerivedIron && oxideColumns.includes(column),
    })),
    questions: [...questions, ...unitQuestions],
    materials: materials.filter((material) => !isPlaceholder(material)),
  };
}
