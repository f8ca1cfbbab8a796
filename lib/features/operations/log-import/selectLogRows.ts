import { getCellText, isEmptyRow, type Cell } from '@/lib/import/cells';
import type { Answers, MappedColumn, Question } from '@/lib/import/columnMapping';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { LogColumn, LogRow, LogTable } from './detectLogTables';
import { isValueCell } from './findLogHeader';
import type { RowFindings } from './logEntries';

const FURNACE_QUESTION_ID = 'furnace';
const MAX_FURNACE_COUNT = 12;
/** A longer text is a remark, which may mention a total without being one. */
const MAX_LABEL_LENGTH = 20;

/** Returns a test for a total or an average, which says so in a cell between `startIndex` and `endIndex`. */
function createSummaryTest(startIndex: number, endIndex: number): (row: LogRow) => boolean {
  const resultsByText = new Map<string, boolean>();
  const isSummaryLabel = (cell: Cell): boolean => {
    if (typeof cell === 'number' || cell.length > MAX_LABEL_LENGTH || /^[\d\s.,:/-]*$/.test(cell))
      return false;
    const result =
      resultsByText.get(cell) ?? (matchesWords(cell, 'summary') || matchesWords(cell, 'average'));
    resultsByText.set(cell, result);
    return result;
  };
  return ({ cells }) => cells.slice(startIndex, endIndex).some(isSummaryLabel);
}

/** Returns the rows of `table` that hold values of the user's furnace, and are not totals or repeated headings. */
export function selectLogRows(
  table: LogTable,
  columns: readonly (LogColumn & MappedColumn)[],
  valueKeys: readonly string[],
  answers: Answers,
  findings: RowFindings,
): { rows: LogRow[]; questions: Question[] } {
  const listIndexes = (keys: readonly string[]): number[] =>
    columns.filter(({ key }) => key !== null && keys.includes(key)).map(({ index }) => index);
  // Hourly readings to the left of the casts have a mean row of their own.
  const hasHourlyBlock = listIndexes(['openedAt']).length > 0 && listIndexes(['time']).length > 0;
  const startIndex = hasHourlyBlock ? Math.min(...listIndexes(['castNo', 'openedAt'])) : 0;
  const isSummary = createSummaryTest(
    startIndex,
    Math.max(startIndex + 1, Math.min(...listIndexes(valueKeys))),
  );
  const { cellCount } = table;
  const rows = table.rows.filter((row) => {
    const { cells } = row;
    if (!cells.some(isValueCell) || isSummary(row)) return false;
    if (!cellCount || (cells.length >= cellCount.min && isEmptyRow(cells.slice(cellCount.max)))) return true;
    findings.add(
      'The row does not have one cell for each heading, so it is left out. A comma inside a number does this.',
      row.number,
    );
    return false;
  });

  const [furnaceIndex] = listIndexes(['furnace']);
  let furnaceAbove = '';
  const furnaces =
    furnaceIndex === undefined
      ? []
      : rows.map(({ cells }) => (furnaceAbove = getCellText(cells[furnaceIndex]) || furnaceAbove));
  const names = [...new Set(furnaces)].filter(Boolean);
  if (names.length < 2) return { rows, questions: [] };
  const question = {
    id: FURNACE_QUESTION_ID,
    text: 'The file has several furnaces. Which is this one?',
    choices: names.slice(0, MAX_FURNACE_COUNT).map((name) => ({ value: name, label: name })),
  };
  return {
    rows: rows.filter((_, index) => furnaces[index] === answers[FURNACE_QUESTION_ID]),
    questions: [question],
  };
}
