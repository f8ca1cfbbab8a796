import { MS_PER_DAY } from '@/lib/core/constants';
import { formatDate } from '@/lib/display/formatDate';
import { getCellText, type Cell } from './cells';
import type { Answers, Question } from './columnMapping';
import { DATE_ORDERS, parseColumnDate, type DateCell, type DateOrder } from './parseDateCell';

const DATE_ORDER_QUESTION_ID = 'dateOrder';

/** Returns the date of the UTC midnight `dayMs`, such as "2026-02-03". */
export function formatIsoDay(dayMs: number): string {
  return new Date(dayMs).toISOString().slice(0, 10);
}

/** Returns `isoDay` for the user. It is the same day in every time zone. */
export function formatCalendarDay(isoDay: string): string {
  return formatDate(new Date(`${isoDay}T12:00:00`));
}

/**
 * Finds the order of day, month and year in which the most `dates` exist and are not after `todayMs`.
 * If several orders do equally well and disagree on a date, `order` is null until the question is answered.
 */
export function selectDateOrder(
  cells: readonly Cell[],
  dates: readonly (DateCell | null)[],
  answers: Answers,
  todayMs = Infinity,
): { order: DateOrder | null; questions: Question[] } {
  const validCounts = DATE_ORDERS.map(
    (order) => dates.filter((date) => (date?.dayMsByOrder[order] ?? NaN) <= todayMs + MS_PER_DAY).length,
  );
  const orders = DATE_ORDERS.filter((_, index) => validCounts[index] === Math.max(...validCounts));
  const listDays = (date: DateCell | null): (number | undefined)[] =>
    orders.map((order) => date?.dayMsByOrder[order]);
  const differsFromFirst = (date: DateCell | null, order: DateOrder): boolean =>
    date?.dayMsByOrder[order] !== date?.dayMsByOrder[orders[0]];
  const ambiguousIndexes = orders
    .slice(1)
    .map((order) => dates.findIndex((date) => differsFromFirst(date, order)));
  if (ambiguousIndexes.every((index) => index < 0)) return { order: orders[0], questions: [] };

  const distinctIndex = dates.findIndex((date) => new Set(listDays(date)).size === orders.length);
  const exampleIndex = distinctIndex >= 0 ? distinctIndex : Math.max(...ambiguousIndexes);
  const question = {
    id: DATE_ORDER_QUESTION_ID,
    text: `Which date is “${getCellText(cells[exampleIndex])}”?`,
    choices: listDays(dates[exampleIndex]).flatMap((dayMs, index, days) =>
      dayMs === undefined || days.indexOf(dayMs) < index
        ? []
        : { value: orders[index], label: formatCalendarDay(formatIsoDay(dayMs)) },
    ),
  };
  return { order: orders.find((order) => order === answers[question.id]) ?? null, questions: [question] };
}

/** Returns the ISO date in each of `cells`. It is null for a cell without one, and while a question is open. */
export function readDates(
  cells: readonly Cell[],
  answers: Answers,
  todayMs?: number,
): { days: (string | null)[]; questions: Question[] } {
  const dates = cells.map(parseColumnDate);
  const { order, questions } = selectDateOrder(cells, dates, answers, todayMs);
  const days = dates.map((date) => {
    const dayMs = order ? date?.dayMsByOrder[order] : undefined;
    return dayMs === undefined ? null : formatIsoDay(dayMs);
  });
  return { days, questions };
}
