import { getKeys } from '@/lib/core/records';
import { formatCount } from '@/lib/display/formatNumber';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import { findProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { getCellText } from '@/lib/import/cells';
import { formatIsoDay } from '@/lib/import/readDates';
import type { DayValueKey } from '@/lib/storage/tables/operations/dayRecords';
import type { DayEntry } from './logEntries';
import { readLogDates } from './readLogDates';
import type { RowValues } from './readLogValues';
import { FUTURE_FINDING, NO_DATE_FINDING, type RowReader, type RowsReading } from './rowReader';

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

/** Reads rows that are each a production day. */
export async function readDayEntries(reader: RowReader): Promise<RowsReading> {
  const { rows, values, getCell, context, answers, findings, onDateFraction } = reader;
  const dateCells = rows.map((row) => getCell(row, 'date'));
  const { dates, questions } = await readLogDates(dateCells, answers, context.nowMs, onDateFraction);
  const today = findProductionDay(context.calendar, context.nowMs).day;
  const rowsByDay = new Map<string, { rowNumber: number; values: DayEntry['values'] }[]>();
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

  const days = [...rowsByDay].flatMap(([day, dayRows]) => {
    if (new Set(dayRows.map((row) => JSON.stringify(row.values))).size === 1)
      return { day, values: dayRows[0].values };
    for (const { rowNumber } of dayRows)
      findings.add(
        'Several rows have this date, so it is left out. Readings by the hour or the shift cannot be imported as a day.',
        rowNumber,
      );
    return [];
  });
  const stopCount = days.filter((day) => day.values.outputT === 0).length;
  const notes =
    stopCount > 0
      ? [
          `${formatCount(stopCount, 'day has', 'days have')} no output. The other zeros of such a day are left out.`,
        ]
      : [];
  return { casts: [], days, questions, notes, warnings: [] };
}
