import { appendUnit } from '@/lib/display/formatNumber';
import { createUnitLabel } from '@/lib/display/units';
import { getCellText, listColumnIndexes, type Cell } from '@/lib/import/cells';
import {
  mapColumns,
  type MappedColumn,
  type Question,
  type ReadingChoices,
  type SourceColumn,
} from '@/lib/import/columnMapping';
import type { FormChange } from '@/lib/import/importTarget';
import { isNumberCell, isTextCell } from '@/lib/import/parseNumberCell';
import type { RowSelection } from '@/lib/import/preview';
import { readColumn, type Reading } from '@/lib/import/readColumn';
import { isKnownUnit } from '@/lib/import/units';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { FormTable } from './detectFormTables';
import { getFormDefinitions, type FormField } from './formFields';

export interface FormRow {
  id: string;
  field: FormField;
  reading: Reading;
  /** The value and unit as the file has them. */
  sourceText: string;
}

export interface FormReading {
  columns: MappedColumn[];
  questions: Question[];
  rows: FormRow[];
}

const VALUE_QUESTION_ID = 'values';
const MAX_CHOICE_COUNT = 40;

/** Returns the cell indexes that could hold the values: the one headed "Value", or each with a number. */
function listValueIndexes({ columns, headings }: FormTable): number[] {
  const headedIndexes = headings.flatMap((heading, index) =>
    matchesWords(heading, 'valueLabel') ? index : [],
  );
  if (headedIndexes.length > 0) return headedIndexes;
  const rows = columns.filter((column) => column.keys.length > 0).map((column) => column.cells);
  return listColumnIndexes(rows).filter((index) => rows.some((cells) => isNumberCell(cells[index] ?? '')));
}

function askValueIndex({ columns, headings }: FormTable, indexes: readonly number[]): Question {
  const choices = indexes.slice(0, MAX_CHOICE_COUNT).map((index, position) => {
    const example = columns.find(({ keys, cells }) => keys.length > 0 && isNumberCell(cells[index] ?? ''));
    return {
      value: String(index),
      label: `${headings[index] || `Set ${position + 1}`}: ${getCellText(example?.cells[index])}`,
    };
  });
  return {
    id: VALUE_QUESTION_ID,
    text: 'The file has several values beside a label. Which set applies?',
    choices,
  };
}

/** A short word beside the value is its unit even if unknown, so that it is refused and not ignored. */
function findUnit(
  { cells, unit }: SourceColumn,
  valueIndex: number,
  headings: readonly string[],
): Cell | undefined {
  const unitIndex = headings.findIndex((heading) => matchesWords(heading, 'unitLabel'));
  if (unitIndex >= 0) return isTextCell(cells[unitIndex] ?? '') ? cells[unitIndex] : undefined;
  const neighbors = [
    cells[valueIndex + 1] ?? '',
    ...cells.slice(0, valueIndex),
    ...cells.slice(valueIndex + 2),
  ]
    .filter(isTextCell)
    .map(getCellText);
  return neighbors.find(isKnownUnit) ?? unit ?? neighbors.find((text) => /^\S{1,4}$|^\S+\/\S+$/.test(text));
}

/** Reads the value beside each label of `table`, in the order of `fields`. */
export function readForm(
  table: FormTable,
  fields: readonly FormField[],
  choices: ReadingChoices = { mapping: {}, answers: {} },
): FormReading {
  const valueIndexes = listValueIndexes(table);
  const valueQuestions = valueIndexes.length > 1 ? [askValueIndex(table, valueIndexes)] : [];
  const answer = choices.answers[VALUE_QUESTION_ID];
  if (valueQuestions.length > 0 && answer === undefined)
    return { columns: [], questions: valueQuestions, rows: [] };

  const valueIndex = Number(answer ?? valueIndexes.at(0) ?? 0);
  const entries = table.columns.map((column) => ({
    ...column,
    cells: [column.cells[valueIndex] ?? ''],
    unit:
      getCellText(findUnit(column, valueIndex, table.headings)) ||
      (column.unit ?? table.headingUnits[valueIndex] ?? null),
  }));
  const { columns, questions } = mapColumns(entries, getFormDefinitions(fields), choices);
  const rows = fields.flatMap((field) => {
    const column = columns.find(({ key }) => key === field.key);
    if (!column) return [];
    const result = readColumn(column, field.definition, choices.answers);
    questions.push(...result.questions);
    const valueText = getCellText(column.cells[0]) || 'blank';
    const sourceText = /\d$/.test(valueText)
      ? appendUnit(valueText, createUnitLabel(column.unit ?? ''))
      : valueText;
    return { id: field.key, field, reading: result.readings[0], sourceText };
  });
  return { columns, questions: [...valueQuestions, ...questions], rows };
}

/** Returns the values of the selected rows. A blank clears an input only if the user selects it. */
export function listSelectedValues(rows: readonly FormRow[], selection: RowSelection = {}): FormChange[] {
  return rows.flatMap(({ id, field, reading }) =>
    reading.kind === 'value' && (selection[id] ?? reading.value !== null)
      ? { binding: field, value: reading.value }
      : [],
  );
}
