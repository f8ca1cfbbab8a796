import { MS_PER_DAY } from '@/lib/core/constants';
import { askForFields } from '@/lib/import/askForFields';
import { UNDECODED_CHARACTER, UNDECODED_TEXT_ADVICE, type Cell } from '@/lib/import/cells';
import {
  isAnswered,
  mapColumns,
  type MappedColumn,
  type Question,
  type ReadingChoices,
} from '@/lib/import/columnMapping';
import type { MaterialSchema } from '@/lib/import/importTarget';
import { inferNumberAnswers } from '@/lib/import/inferNumberAnswers';
import { findDateInText, parseColumnDate } from '@/lib/import/parseDateCell';
import { readColumn, type Reading } from '@/lib/import/readColumn';
import { readDates } from '@/lib/import/readDates';
import { findSourceConversion } from '@/lib/import/units';
import { matchesWords } from '@/lib/import/wordPatterns';
import { askPercentScale, askWeightUnit } from './askUnits';
import { isBlank } from './convertReadings';
import type { MaterialTable } from './detectMaterialTable';
import { findTableBasis, interpretRow, type ImportedMaterial } from './interpretRow';
import { getSourceDefinitions } from './sourceForms';

export interface TableReading {
  /** A column whose unit the user was asked for has that unit. */
  columns: MappedColumn[];
  questions: Question[];
  materials: ImportedMaterial[];
  /** What concerns the whole table. */
  warnings: string[];
}

/** Returns the date of each row: its own, or else that of a title such as "Date: 12.05.2026". */
function listDateCells({ rows, titles }: MaterialTable): Cell[] {
  const titleDates = titles.filter((title) => matchesWords(title, 'date')).map(findDateInText);
  const hasRowDates = rows.some(({ dateCell }) => parseColumnDate(dateCell));
  return rows.map(({ dateCell }) => (hasRowDates ? dateCell : (titleDates.find(Boolean) ?? '')));
}

/**
 * Reads the values of `table`, and lists what must be asked before they can all be read.
 * A date after `todayMs` is not taken as that of a sample.
 */
export function readMaterials(
  table: MaterialTable,
  schema: MaterialSchema,
  choices: ReadingChoices = { mapping: {}, answers: {} },
  todayMs = Infinity,
): TableReading {
  const definitions = getSourceDefinitions(schema);
  const materialColumns = table.columns.map((column) => ({
    ...column,
    cells: table.rows.map((row) => column.cells[row.cellIndex]),
  }));
  const asked = askForFields(materialColumns, definitions, choices);
  const { columns, questions } = mapColumns(asked.columns, definitions, choices);
  const fields = columns.flatMap((column) =>
    column.key === null ? [] : { key: column.key, definition: definitions[column.key], column },
  );
  // A weight in tonnes is never in the thousands, so its range decides what "12,500" is.
  const amountColumns = fields
    .filter(
      ({ definition: { unit }, column }) =>
        unit !== '%' && (findSourceConversion(column.unit, unit)?.factor ?? 1) <= 1,
    )
    .map(({ column }) => column);
  const inferredAnswers = inferNumberAnswers(amountColumns, columns);
  const answers = { ...inferredAnswers, ...choices.answers };
  const unitQuestions = [...askWeightUnit(fields, schema.weightKey, answers), ...askPercentScale(fields)];
  const findUnitQuestion = (columnId: string): Question | undefined =>
    unitQuestions.find((question) => question.fields.some((field) => field.column.id === columnId));
  const answeredColumns = columns.map((column) => {
    const question = findUnitQuestion(column.id);
    return question ? { ...column, unit: answers[question.id] ?? question.choices[1].value } : column;
  });

  const readingsByKey = answeredColumns.flatMap((column): [string, Reading[]][] => {
    if (column.key === null) return [];
    const result = readColumn(column, definitions[column.key], answers);
    questions.push(...result.questions.filter(({ id }) => !(id in inferredAnswers)));
    const unitQuestion = findUnitQuestion(column.id);
    const isPending = unitQuestion && !isAnswered(unitQuestion, answers);
    return [
      [
        column.key,
        result.readings.map((reading) => (isPending && !isBlank(reading) ? { kind: 'pending' } : reading)),
      ],
    ];
  });
  const dates = readDates(listDateCells(table), answers, todayMs);
  const basis = findTableBasis(columns, table.titles, (key) => definitions[key].unit === '%');
  const materials = table.rows.flatMap((row, rowIndex) => {
    const readings = Object.fromEntries(readingsByKey.map(([key, column]) => [key, column[rowIndex]]));
    const day = dates.days[rowIndex];
    const analyzedOn = day && Date.parse(day) <= todayMs + MS_PER_DAY ? day : undefined;
    return interpretRow({ ...row, readings, analyzedOn }, basis, schema) ?? [];
  });
  const hasUndecodedText = [...table.rows.map(({ name }) => name), ...columns.map(({ label }) => label)].some(
    (text) => text.includes(UNDECODED_CHARACTER),
  );
  return {
    columns: answeredColumns,
    questions: [
      ...asked.questions,
      ...questions,
      ...unitQuestions,
      ...(schema.hasDates ? dates.questions : []),
    ],
    materials,
    warnings: hasUndecodedText ? [`A name or heading ${UNDECODED_TEXT_ADVICE}.`] : [],
  };
}
