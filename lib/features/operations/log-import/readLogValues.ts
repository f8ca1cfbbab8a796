import { MS_PER_MINUTE } from '@/lib/core/constants';
import { getCellText, type Cell } from '@/lib/import/cells';
import type { Answers, MappedColumn, Question } from '@/lib/import/columnMapping';
import { mapInBatches, type FractionListener } from '@/lib/import/mapInBatches';
import { parseTimeCell } from '@/lib/import/parseDateCell';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { readColumn } from '@/lib/import/readColumn';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';
import type { LogColumn, LogRow } from './detectLogTables';
import type { RowFindings } from './logEntries';

/** The numbers of one row in their stored units, by field key. A zero is kept even where no measurement is 0. */
export type RowValues = Partial<Record<string, number>>;

export const ROW_BATCH_SIZE = 2000;

/** Returns a duration such as "1:30" as "90 min", and any other cell as it is. */
function convertDuration(cell: Cell): Cell {
  const time = String(cell).includes(':') ? parseTimeCell(cell) : null;
  return time ? `${Math.round(time.elapsedMs / MS_PER_MINUTE)} min` : cell;
}

/** Reads the numeric `columns` of each of `rows`. A value that cannot be read is left out and reported. */
export async function readLogValues(
  rows: readonly LogRow[],
  columns: readonly (LogColumn & MappedColumn)[],
  definitions: InputDefinitions<string>,
  answers: Answers,
  findings: RowFindings,
  onFraction?: FractionListener,
): Promise<{ values: RowValues[]; questions: Question[] }> {
  const fields = columns.flatMap((column) =>
    column.key !== null && column.key in definitions ? { key: column.key, column } : [],
  );

  const questions = new Map<string, Question>();

  function readBatch(batch: readonly LogRow[]): RowValues[] {
    const values = batch.map((): RowValues => ({}));
    for (const { key, column } of fields) {
      const definition = definitions[key];
      const sourceCells = batch.map((row) => row.cells[column.index] ?? '');
      const cells = definition.unit === 'h' ? sourceCells.map(convertDuration) : sourceCells;
      const result = readColumn({ ...column, cells }, definition, answers);
      for (const question of result.questions) {
        if (!questions.has(question.id)) questions.set(question.id, question);
      }
      const fault = `“${column.label}” is not a number from ${describeRange(getInputRule(definition))}, so that value is left out.`;
      result.readings.forEach((reading, index) => {
        if (reading.kind === 'value' && reading.value !== null) values[index][key] = reading.value;
        if (reading.kind !== 'invalid') return;
        const parsed = parseNumberCell(cells[index]);
        if (parsed.kind === 'number' && parsed.value === 0) values[index][key] = 0;
        // A tare holds a word for iron that went to the pit, and the net weight is then all that counts.
        else if (key !== 'tareT' && key !== 'grossT')
          findings.add(fault, batch[index].number, getCellText(cells[index]));
      });
    }
    return values;
  }

  const batches = await mapInBatches(rows, ROW_BATCH_SIZE, readBatch, onFraction);
  return { values: batches.flat(), questions: [...questions.values()] };
}
