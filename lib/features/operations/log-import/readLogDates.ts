import { MS_PER_DAY } from '@/lib/core/constants';
import type { Cell } from '@/lib/import/cells';
import type { Answers, Question } from '@/lib/import/columnMapping';
import { mapInBatches, type FractionListener } from '@/lib/import/mapInBatches';
import { parseColumnDate, type ClockTime, type DateCell, type DateOrder } from '@/lib/import/parseDateCell';
import { formatCalendarDay, selectDateOrder } from '@/lib/import/readDates';
import { ROW_BATCH_SIZE } from './readLogValues';

/** A date on the clock of the file, as its UTC midnight, with the time that its cell holds. */
export interface LogDate {
  dayMs: number;
  time: ClockTime | null;
}

const SWAP_QUESTION_ID = 'swappedDates';
const MONTH_COUNT = 12;

const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)/;

/**
 * A spreadsheet that expects the other order converts "03/02/2026" to the wrong date, and leaves
 * "13/02/2026" as text. Asks about a column that looks like the result.
 */
function askAboutSwap(
  cells: readonly Cell[],
  dates: readonly (DateCell | null)[],
  order: DateOrder,
): Question | null {
  const getDayOfMonth = (index: number): number =>
    new Date(dates[index]?.dayMsByOrder[order] ?? NaN).getUTCDate();
  const indexes = [...cells.keys()].filter((index) => dates[index]);
  const isConverted = (index: number): boolean => ISO_DATE_PATTERN.test(String(cells[index]));
  const isSplitByDay = indexes.every((index) => isConverted(index) === getDayOfMonth(index) <= MONTH_COUNT);
  if (!isSplitByDay || indexes.every(isConverted)) return null;
  const example = indexes
    .map((index) => ISO_DATE_PATTERN.exec(String(cells[index])))
    .find((match) => match && match[2] !== match[3]);
  if (!example) return null;
  const [isoDay, year, month, day] = example;
  return {
    id: SWAP_QUESTION_ID,
    text: `The spreadsheet seems to have swapped day and month in some dates. Which date is ${formatCalendarDay(isoDay)} meant to be?`,
    choices: [
      { value: 'swapped', label: formatCalendarDay(`${year}-${day}-${month}`) },
      { value: 'kept', label: formatCalendarDay(isoDay) },
    ],
  };
}

/** Reads the date in each of `cells`, in the one order of day and month that the file or the user gives. */
export async function readLogDates(
  cells: readonly Cell[],
  answers: Answers,
  nowMs: number,
  onFraction?: FractionListener,
): Promise<{ dates: (LogDate | null)[]; order: DateOrder | null; questions: Question[] }> {
  const parsedDates = (
    await mapInBatches(cells, 2 * ROW_BATCH_SIZE, (batch) => batch.map(parseColumnDate), onFraction)
  ).flat();
  const { order, questions } = selectDateOrder(cells, parsedDates, answers, nowMs + MS_PER_DAY);
  const swapQuestion = order && askAboutSwap(cells, parsedDates, order);
  const isSwapped = swapQuestion && answers[SWAP_QUESTION_ID] === 'swapped';
  const dates = parsedDates.map((parsedDate, index) => {
    const date = isSwapped
      ? parseColumnDate(String(cells[index]).replace(ISO_DATE_PATTERN, '$1-$3-$2'))
      : parsedDate;
    const dayMs = order ? date?.dayMsByOrder[order] : undefined;
    return date && dayMs !== undefined ? { dayMs, time: date.time } : null;
  });
  return { dates, order, questions: swapQuestion ? [...questions, swapQuestion] : questions };
}
