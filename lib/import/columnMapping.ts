import { findConversion, getUnitLabel } from '@/lib/display/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { getCellText, type Cell } from './cells';
import { normalizeLabel, type LabelMatch } from './createLabelMatcher';
import { isNumberCell, parseNumberCell } from './parseNumberCell';
import { findSourceConversion } from './units';

/** A labeled series of cells: a column of a material table, or a row of a form. */
export interface SourceColumn extends LabelMatch {
  /** The same in every file with the same headers. */
  id: string;
  label: string;
  cells: readonly Cell[];
  /** What it is read as, where that is something other than a field, such as "Date". */
  usage?: string;
}

export interface MappedColumn extends SourceColumn {
  /** The field that it fills, or null. */
  key: string | null;
}

/** A field that holds something other than a quantity, such as a date. */
export interface TextField extends Pick<InputDefinition, 'label' | 'unit' | 'aliases'> {
  description: string;
}

/** What the columns of a table can fill, by field key. */
export type FieldDefinitions = Record<string, InputDefinition | TextField>;

/** The field key by column id, as the user set it. Null leaves the column out. */
export type ColumnMapping = Record<string, string | null>;

/** Something that the file leaves open. Apply waits until it has an answer. */
export interface Question {
  id: string;
  text: string;
  choices: { value: string; label: string }[];
}

/** The chosen value by question id. */
export type Answers = Partial<Record<string, string>>;

export interface ReadingChoices {
  mapping: ColumnMapping;
  answers: Answers;
}

const TIE_QUESTION_PREFIX = 'column:';
const IRON_OXIDE_KEYS = ['feo', 'fe2o3', 'totalFe2o3'];

export function assignColumnIds<Column extends { label: string }>(
  columns: readonly Column[],
): (Column & { id: string })[] {
  const counts = new Map<string, number>();
  return columns.map((column) => {
    const name = normalizeLabel(column.label);
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return { ...column, id: `${name}#${counts.get(name)}` };
  });
}

/** Returns the text that identifies tables with the same headers. */
export function getHeaderSignature(columns: readonly Pick<SourceColumn, 'id'>[]): string {
  return columns.map((column) => column.id).join(' ');
}

/** Returns whether `column` may fill the field `key`: its unit converts, and it is no iron oxide for Fe. */
export function canMapColumn(column: SourceColumn, key: string, definitions: FieldDefinitions): boolean {
  if (
    !Object.hasOwn(definitions, key) ||
    (key === 'fe' && column.keys.some((other) => IRON_OXIDE_KEYS.includes(other)))
  )
    return false;
  return (
    'description' in definitions[key] || findSourceConversion(column.unit, definitions[key].unit) !== null
  );
}

/** Gives each field at most one column. The user's mapping comes first; a tie becomes a question. */
export function mapColumns<Column extends SourceColumn>(
  sourceColumns: readonly Column[],
  definitions: FieldDefinitions,
  { mapping, answers }: ReadingChoices,
): { columns: (Column & MappedColumn)[]; questions: Question[] } {
  const keysByColumnId = new Map<string | undefined, string>();
  const questions: Question[] = [];
  const getDetectedKey = (column: SourceColumn): string | null => {
    const keys = column.keys.filter((key) => canMapColumn(column, key, definitions));
    return keys.length === 1 && !(column.id in mapping) ? keys[0] : null;
  };
  const detectedKeys = sourceColumns.map(getDetectedKey);

  for (const [key, { label }] of Object.entries(definitions)) {
    const chosen = sourceColumns.find(
      (column) => mapping[column.id] === key && canMapColumn(column, key, definitions),
    );
    const detected = sourceColumns.filter((_, index) => detectedKeys[index] === key);
    const filled = detected.filter((column) => column.cells.some(isNumberCell));
    if (chosen || filled.length <= 1) {
      keysByColumnId.set((chosen ?? filled.at(0) ?? detected.at(0))?.id, key);
      continue;
    }
    const id = TIE_QUESTION_PREFIX + key;
    const choices = filled.map((column) => ({
      value: column.id,
      label: `${column.label}: ${getCellText(column.cells.find(isNumberCell))}`,
    }));
    questions.push({ id, text: `The file gives ${label} more than once. Which one applies?`, choices });
    keysByColumnId.set(filled.find((column) => column.id === answers[id])?.id, key);
  }
  return {
    columns: sourceColumns.map((column) => ({ ...column, key: keysByColumnId.get(column.id) ?? null })),
    questions,
  };
}

export function isAnswered(question: Question, answers: Answers): boolean {
  return question.choices.some((choice) => choice.value === answers[question.id]);
}

/** Returns `mapping` with `columnId` as the only column that the user assigned to `key`. */
export function assignColumn(mapping: ColumnMapping, columnId: string, key: string | null): ColumnMapping {
  const entries = Object.entries(mapping).map(([id, assignedKey]) => [
    id,
    assignedKey === key ? null : assignedKey,
  ]);
  return { ...Object.fromEntries(entries), [columnId]: key };
}

/** Returns the mapping to remember: the user's assignments, and the columns chosen in a tie. */
export function getMappingWithAnswers({ mapping, answers }: ReadingChoices): ColumnMapping {
  const answeredEntries = Object.entries(answers)
    .filter(([questionId]) => questionId.startsWith(TIE_QUESTION_PREFIX))
    .map(([questionId, columnId]) => [columnId, questionId.slice(TIE_QUESTION_PREFIX.length)] as const)
    .filter(([, key]) => !Object.values(mapping).includes(key));
  return { ...Object.fromEntries(answeredEntries), ...mapping };
}

/** Explains each column that names a field and still fills none. */
export function listMappingWarnings(
  columns: readonly MappedColumn[],
  definitions: FieldDefinitions,
): string[] {
  return columns.flatMap((column) => {
    const keys = column.keys.filter((key) => Object.hasOwn(definitions, key));
    if (column.key !== null || keys.length === 0 || !column.cells.some(isNumberCell)) return [];
    const mappableCount = keys.filter((key) => canMapColumn(column, key, definitions)).length;
    if (mappableCount > 1)
      return `“${column.label}” is left out, because it could be ${mappableCount} different inputs. Match it above.`;
    const unit = getUnitLabel(definitions[keys[0]].unit) || 'a plain number';
    const isPrice = findConversion(definitions[keys[0]].unit)?.quantity === 'price';
    return mappableCount === 0
      ? `“${column.label}” is left out, because ${column.unit} does not convert to ${unit}.${isPrice ? ' The currency is set with the prices, under Least-cost burden.' : ''}`
      : [];
  });
}

/** Says, for each column with a value that has no unit, in which of the user's units it is read. */
export function listAssumedUnits(columns: readonly MappedColumn[], definitions: FieldDefinitions): string[] {
  const lacksUnit = (cell: Cell): boolean => {
    const parsed = parseNumberCell(cell);
    return parsed.kind === 'number' && parsed.unit === null;
  };
  return columns.flatMap(({ key, label, unit, cells }) => {
    const storedUnit = key === null ? undefined : definitions[key]?.unit;
    if (unit !== null || !storedUnit || !findConversion(storedUnit) || !cells.some(lacksUnit)) return [];
    return `“${label}” is read in ${getUnitLabel(storedUnit)}.`;
  });
}
