import { askForFields } from '@/lib/import/askForFields';
import type { ProgressListener } from '@/lib/import/cells';
import { mapColumns, type MappedColumn, type ReadingChoices } from '@/lib/import/columnMapping';
import type { FractionListener } from '@/lib/import/mapInBatches';
import { askLogUnit, inferLogNumberAnswers } from './askLogUnits';
import type { LogRow, LogTable } from './detectLogTables';
import { RowFindings, type LogContext, type RowFinding } from './logEntries';
import { LOG_FIELDS, LOG_INPUTS, type LogKind } from './logFields';
import { readCastEntries } from './readCastEntries';
import { readDayEntries } from './readDayEntries';
import { readLogValues } from './readLogValues';
import type { RowsReading } from './rowReader';
import { selectLogRows } from './selectLogRows';

export interface LogReading extends RowsReading {
  /** A column whose unit the user was asked for has that unit. */
  columns: MappedColumn[];
  findings: RowFinding[];
}

/** Reads `table` as entries of `kind`. They are not to be used until each of its questions is answered. */
export async function readLog(
  table: LogTable,
  kind: LogKind,
  context: LogContext,
  choices: ReadingChoices = { mapping: {}, answers: {} },
  onProgress?: ProgressListener,
): Promise<LogReading> {
  const definitions = LOG_INPUTS[kind];
  const findings = new RowFindings();
  const asked = askForFields(table.columnsByKind[kind], LOG_FIELDS[kind], choices);
  const mapped = mapColumns(asked.columns, LOG_FIELDS[kind], choices);
  const inferredAnswers = inferLogNumberAnswers(
    mapped.columns.filter(({ key }) => key !== null && key in definitions),
  );
  const answers = { ...inferredAnswers, ...choices.answers };
  const questions = [...asked.questions, ...mapped.questions];
  const columns = mapped.columns.map((column) => {
    const { key } = column;
    const question =
      key !== null && key in definitions
        ? askLogUnit(column, key, definitions[key], context.furnace, answers)
        : null;
    if (question) questions.push(question);
    return question ? { ...column, unit: answers[question.id] ?? question.choices[0].value } : column;
  });
  const columnsByKey = new Map(columns.map((column) => [column.key, column]));
  const reportBetween =
    (start: number, end: number): FractionListener =>
    (fraction) =>
      onProgress?.({ fraction: start + (end - start) * fraction, message: 'Checking the rows' });

  const { rows, questions: rowQuestions } = selectLogRows(
    table,
    columns,
    Object.keys(definitions),
    answers,
    findings,
  );
  const numbers = await readLogValues(rows, columns, definitions, answers, findings, reportBetween(0, 0.5));
  const reading = await (kind === 'days' ? readDayEntries : readCastEntries)({
    rows,
    values: numbers.values,
    getCell: (row: LogRow, key) => row.cells[columnsByKey.get(key)?.index ?? -1] ?? '',
    getHeading: (key) => columnsByKey.get(key)?.label,
    titleDate: table.titleDate,
    context,
    answers,
    findings,
    onDateFraction: reportBetween(0.5, 0.75),
    onBuildFraction: reportBetween(0.75, 1),
  });
  return {
    ...reading,
    columns,
    questions: [...rowQuestions, ...questions, ...numbers.questions, ...reading.questions].filter(
      ({ id }) => !(id in inferredAnswers),
    ),
    findings: findings.list(),
  };
}
