import { getCellText, isEmptyCell, type Cell } from '@/lib/import/cells';
import type { Question } from '@/lib/import/columnMapping';
import { parseColumnDate, parseTimeCell, type ClockTime, type DateOrder } from '@/lib/import/parseDateCell';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import type { RowTime } from './createLogClock';
import { readLogDates } from './readLogDates';
import type { RowReader } from './rowReader';

/** The date of a row, and its time if it has one. */
export type RowDate = Omit<RowTime, 'time'> & { time: ClockTime | null };

/** The rows that are enough to tell whether a column of times holds dates too. */
const SAMPLE_ROW_COUNT = 100;

/** Parses a cell of a time column, in which 1430 is a time too. */
export function parseLogTime(cell: Cell): ClockTime | null {
  return cell === '' ? null : parseTimeCell(String(cell).replace(/^(\d\d?)(\d\d)$/, '$1:$2'));
}

/**
 * Returns the date and time of each row, from the first of `timeKeys` that it has a cell for. A row
 * with an empty date cell has the date of the row above it, or else that of the title.
 */
export async function readRowTimes(
  { rows, getCell, getHeading, titleDate, answers, context, findings, onDateFraction }: RowReader,
  timeKeys: readonly string[],
): Promise<{ rowDates: (RowDate | null)[]; order: DateOrder | null; questions: Question[] }> {
  const timeCells = rows.map(
    (row) => timeKeys.map((key) => getCell(row, key)).find((cell) => !isEmptyCell(cell)) ?? '',
  );
  const hasDatesInTimes = timeCells.slice(0, SAMPLE_ROW_COUNT).some(parseColumnDate);
  const dateCells = rows.map((row, index) =>
    hasDatesInTimes && timeCells[index] !== '' && !parseLogTime(timeCells[index])
      ? timeCells[index]
      : getCell(row, 'date'),
  );
  const needsTitle = getHeading('date') === undefined && !hasDatesInTimes;
  const { dates, order, questions } = await readLogDates(
    needsTitle ? [titleDate ?? ''] : dateCells,
    answers,
    context.nowMs,
    onDateFraction,
  );
  let dateAbove = needsTitle ? dates[0] : null;
  const rowDates = rows.map((row, index): RowDate | null => {
    const hasOwnDate = !isEmptyCell(dateCells[index]);
    const date = hasOwnDate ? dates[index] : dateAbove;
    // A full date and time belongs to its own row only.
    if (hasOwnDate) dateAbove = date?.time || dateCells[index] === timeCells[index] ? null : date;
    if (!date) return null;
    if (hasOwnDate && dateCells[index] === timeCells[index]) return { ...date, isDateApart: false };
    const time = parseLogTime(timeCells[index]);
    if (!time && !date.time && parseNumberCell(timeCells[index]).kind !== 'blank')
      findings.add(
        'The time cannot be read, so the row is imported with its date only.',
        row.number,
        getCellText(timeCells[index]),
      );
    return { dayMs: date.dayMs, time: time ?? date.time, isDateApart: time !== null };
  });
  const timedCount = dates.filter((date) => date?.time).length;
  // A spreadsheet gives midnight as the date alone, which among dates with times is not a missing time.
  const fillMidnight = (date: RowDate | null): RowDate | null =>
    date && { ...date, time: date.time ?? { elapsedMs: 0, offsetMs: null } };
  return {
    rowDates: timedCount > dates.length / 2 ? rowDates.map(fillMidnight) : rowDates,
    order,
    questions,
  };
}
