import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_DAY } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import { formatCount } from '@/lib/display/formatNumber';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import { findProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { getCellText, isEmptyCell } from '@/lib/import/cells';
import type { Question } from '@/lib/import/columnMapping';
import { formatIsoDay } from '@/lib/import/readDates';
import type { DayValueKey } from '@/lib/storage/tables/operations/dayRecords';
import type { DayEntry, RowFindings } from './logEntries';
import { readLogDates } from './readLogDates';
import type { RowValues } from './readLogValues';
import { FUTURE_FINDING, NO_DATE_FINDING, type RowReader, type RowsReading } from './rowReader';

interface DayRow {
  rowNumber: number;
  values: DayEntry['values'];
}

const PERIOD_QUESTION_ID = 'rowPeriod';
const WEEK_MS = 7 * MS_PER_DAY;
const SPLIT_DAY_FINDING =
  'Several rows have this date, so it is left out. Readings by the hour or the shift cannot be imported as a day.';

/** What can really be 0 on a day of production. Any other zero is a value that was not measured. */
const ZERO_KEYS = new Set<DayValueKey>([
  'blastOffH',
  'oxygenNm3h',
  'oxygenEnrichmentPct',
  'sinterPct',
  'pelletPct',
  'lumpOrePct',
  'fluxKgPerThm',
  ...FUELS.filter((fuel) => fuel !== 'coke').flatMap((fuel) => [
    FUEL_DEFINITIONS[fuel].amountKey,
    FUEL_RATE_KEYS[fuel],
  ]),
]);

/** A stopped day keeps its output of 0, and has no rate per tonne. A fuel given both ways keeps its rate. */
function selectDayValues(rowValues: RowValues): DayEntry['values'] {
  const isStopped = rowValues.outputT === 0;
  const isRunning = !isStopped && Object.values(rowValues).some(Boolean);
  const values: DayEntry['values'] = isStopped ? { outputT: 0 } : {};
  for (const key of getKeys(DAY_INPUTS)) {
    const value = rowValues[key];
    if (value === undefined || (isStopped && DAY_INPUTS[key].unit === 'kg/t')) continue;
    if (value !== 0 || (isRunning && ZERO_KEYS.has(key))) values[key] = value;
  }
  for (const fuel of FUELS) {
    const [amountKey, rateKey] = [FUEL_DEFINITIONS[fuel].amountKey, FUEL_RATE_KEYS[fuel]];
    if (values[rateKey] !== undefined)
      delete values[values[rateKey] === 0 && values[amountKey] ? rateKey : amountKey];
  }
  return values;
}

/**
 * Returns the days that have one row, or equal ones. If most rows share their date with another, the
 * log is one of shifts or hours, and a date with a single row is only part of a day.
 */
function selectWholeDays(rowsByDay: ReadonlyMap<string, DayRow[]>, findings: RowFindings): DayEntry[] {
  const isSplit = (dayRows: readonly DayRow[]): boolean =>
    new Set(dayRows.map((row) => JSON.stringify(row.values))).size > 1;
  const countRows = (days: readonly DayRow[][]): number => sumBy(days, (dayRows) => dayRows.length);
  const allDays = [...rowsByDay.values()];
  const isLogOfParts = countRows(allDays.filter(isSplit)) > countRows(allDays) / 2;
  return [...rowsByDay].flatMap(([day, dayRows]) => {
    if (!isLogOfParts && !isSplit(dayRows)) return { day, values: dayRows[0].values };
    for (const { rowNumber } of dayRows) findings.add(SPLIT_DAY_FINDING, rowNumber);
    return [];
  });
}

/** Asks what a row covers if the dates are all a week or more apart. */
function askAboutPeriod(days: readonly DayEntry[]): Question[] {
  const timesMs = days.map(({ day }) => Date.parse(day)).sort((first, second) => first - second);
  const isSparse = timesMs.slice(1).every((timeMs, index) => timeMs - timesMs[index] >= WEEK_MS);
  if (days.length < 2 || !isSparse) return [];
  const choices = [
    { value: 'day', label: 'One day' },
    { value: 'longer', label: 'A week or a month' },
  ];
  return [
    { id: PERIOD_QUESTION_ID, text: 'The dates are a week or more apart. What does a row cover?', choices },
  ];
}

/** Reads rows that are each a production day. */
export async function readDayEntries(reader: RowReader): Promise<RowsReading> {
  const { rows, values, getCell, context, answers, findings, onDateFraction } = reader;
  // An undated row belongs to the date above it, unless it is an unlabeled total at the end.
  const dateCells = rows.map((row) => getCell(row, 'date'));
  for (let index = 1; index < rows.length - 1; index += 1) {
    if (isEmptyCell(dateCells[index])) dateCells[index] = dateCells[index - 1];
  }
  const { dates, questions } = await readLogDates(dateCells, answers, context.nowMs, onDateFraction);
  const today = findProductionDay(context.calendar, context.nowMs).day;
  const rowsByDay = new Map<string, DayRow[]>();
  rows.forEach((row, index) => {
    const dayValues = selectDayValues(values[index]);
    const date = dates[index];
    if (Object.keys(dayValues).length === 0) return;
    if (!date) return findings.add(NO_DATE_FINDING, row.number, getCellText(dateCells[index]));
    const day = formatIsoDay(date.dayMs);
    // A sheet for the whole month has zeros for the days that are still to come.
    if (day >= today && dayValues.outputT === 0) return;
    if (day > today) return findings.add(FUTURE_FINDING, row.number);
    const dayRows = rowsByDay.get(day) ?? [];
    dayRows.push({ rowNumber: row.number, values: dayValues });
    rowsByDay.set(day, dayRows);
  });

  const wholeDays = selectWholeDays(rowsByDay, findings);
  const periodQuestions = askAboutPeriod(wholeDays);
  const days = periodQuestions.length > 0 && answers[PERIOD_QUESTION_ID] === 'longer' ? [] : wholeDays;
  const stopCount = days.filter((day) => day.values.outputT === 0).length;
  const notes =
    stopCount > 0
      ? [
          `${formatCount(stopCount, 'day has', 'days have')} no output. The other zeros of such a day are left out.`,
        ]
      : [];
  return { casts: [], days, questions: [...questions, ...periodQuestions], notes, warnings: [] };
}
