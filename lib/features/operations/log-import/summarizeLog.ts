import type { Trend } from '@/lib/charts/trendModel';
import { MS_PER_DAY } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import type { Figure, TableData } from '@/lib/display/figures';
import { formatCount, formatHeading, formatNumber, formatValue } from '@/lib/display/formatNumber';
import { convertToWallTime } from '@/lib/display/timeZone';
import {
  convertDayToDate,
  formatFurnaceDayTime,
  formatFurnaceTime,
  type DayRange,
} from '@/lib/features/operations/shifts/productionDays';
import { formatCalendarDay, formatIsoDay } from '@/lib/import/readDates';
import type { LogImport } from '@/lib/storage/tables/operations/logImports';
import type { CastEntry, DayEntry, LogEntries, RowFinding } from './logEntries';
import { LOG_INPUTS } from './logFields';

type Counts = LogImport['counts'];

const COUNT_NAMES: Record<keyof Counts, string> = {
  casts: 'cast',
  samples: 'sample',
  weights: 'weight',
  days: 'day',
};
/** The figures by which an engineer recognizes a log, most telling first. */
const LEADING_KEYS = ['outputT', 'siPct', 'temperatureC', 'ironT', 'cokeKgPerThm'];
/** The labels of the fields whose own are too long for a column. */
const SHORT_LABELS: Partial<Record<string, string>> = { temperatureC: 'Temp', ironT: 'Iron' };
const MAX_EXAMPLE_LENGTH = 30;
const EXAMPLE_ROW_COUNT = 4;
const EXAMPLE_COLUMN_COUNT = 2;

/** Returns the first and last date of `entries`, which must not be empty, on the furnace's clock. */
export function findLogDays({ casts, days }: LogEntries, timeZone: string): DayRange {
  const timesMs = casts.map(({ atMs, times }) => times?.openedMs ?? atMs);
  const extremesMs =
    casts.length === 0
      ? []
      : [
          timesMs.reduce((first, second) => Math.min(first, second)),
          casts.reduce((last, { atMs }) => Math.max(last, atMs), 0),
        ];
  const dates = [
    ...days.map(({ day }) => day),
    ...extremesMs.map((atMs) => formatIsoDay(convertToWallTime(atMs, timeZone))),
  ].sort();
  return { firstDay: dates[0], lastDay: dates[dates.length - 1] };
}

export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  return [...new Set([firstDay, lastDay])].map(formatCalendarDay).join(' to ');
}

/** Returns a text such as "3 casts and 6 samples". */
export function describeCounts(counts: Counts): string {
  const texts = getKeys(COUNT_NAMES).flatMap((key) =>
    counts[key] > 0 ? formatCount(counts[key], COUNT_NAMES[key]) : [],
  );
  return texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}` : texts.join('');
}

export function listCountFigures(added: Counts, knownCount: number): Figure[] {
  const figures = getKeys(COUNT_NAMES).flatMap((key) =>
    added[key] > 0 ? { label: `New ${COUNT_NAMES[key]}s`, value: formatNumber(added[key], 0) } : [],
  );
  return knownCount > 0
    ? [...figures, { label: 'Already logged', value: formatNumber(knownCount, 0) }]
    : figures;
}

export function describeFinding({ text, count, firstRowNumber, example }: RowFinding): {
  title: string;
  text: string;
} {
  const firstRow =
    formatNumber(firstRowNumber, 0) + (example ? `: “${example.slice(0, MAX_EXAMPLE_LENGTH)}”` : '');
  return {
    title: count === 1 ? `Row ${firstRow}` : `${formatCount(count, 'row')}, from row ${firstRow}`,
    text,
  };
}

function getValue(entry: CastEntry | DayEntry, key: string): number | null {
  const values: Partial<Record<string, number>> = entry.values;
  return key === 'ironT' && 'ironT' in entry ? entry.ironT : (values[key] ?? null);
}

/** Lists the fields that `entries` have a value for, the leading ones first. */
function listFilledKeys({ casts, days }: LogEntries): string[] {
  const keys = new Set([...LEADING_KEYS, ...Object.keys(LOG_INPUTS[days.length > 0 ? 'days' : 'casts'])]);
  return [...keys].filter((key) =>
    (days.length > 0 ? days : casts).some((entry) => getValue(entry, key) !== null),
  );
}

/** Returns the most telling figure of `entries` over time, or null if they have no numbers. */
export function buildLogTrend(entries: LogEntries): Trend | null {
  const [key] = listFilledKeys(entries);
  if (!key) return null;
  const isDaily = entries.days.length > 0;
  const { label, unit, decimals } = LOG_INPUTS[isDaily ? 'days' : 'casts'][key];
  const points = [
    ...entries.days.map((entry) => ({
      atMs: convertDayToDate(entry.day).getTime(),
      value: getValue(entry, key),
    })),
    ...entries.casts.map((entry) => ({ atMs: entry.atMs, value: getValue(entry, key) })),
  ]
    .filter((point): point is { atMs: number; value: number } => point.value !== null)
    .sort((first, second) => first.atMs - second.atMs);
  return { label, unit, decimals, points, maxGapMs: 1.5 * MS_PER_DAY, isDaily, hasBars: key === 'outputT' };
}

function describeCastTime({ atMs, times, isUntimed, castNo }: CastEntry, timeZone: string): string {
  const start = formatFurnaceDayTime(times?.openedMs ?? atMs, timeZone);
  const time = times
    ? `${start}–${formatFurnaceTime(times.closedMs, timeZone)}`
    : isUntimed
      ? start.replace(/ \S+$/, '')
      : start;
  return castNo === null ? time : `${castNo}\n${time}`;
}

/** Returns the first rows as they will be logged, for the user to hold against the file. */
export function buildExampleTable(entries: LogEntries, timeZone: string): TableData {
  const isDaily = entries.days.length > 0;
  const definitions = LOG_INPUTS[isDaily ? 'days' : 'casts'];
  const filledKeys = listFilledKeys(entries);
  const keys = filledKeys.includes('ironT') ? [...new Set(['ironT', ...filledKeys])] : filledKeys;
  const shownKeys = keys.slice(0, EXAMPLE_COLUMN_COUNT);
  const formatValues = (entry: CastEntry | DayEntry): string[] =>
    shownKeys.map((key) =>
      formatValue(getValue(entry, key), definitions[key].decimals, definitions[key].unit),
    );
  return {
    columns: [
      { label: isDaily ? 'Day' : 'Cast and time', weight: 1.7 },
      ...shownKeys.map((key) => ({
        label: formatHeading(SHORT_LABELS[key] ?? definitions[key].label, definitions[key].unit),
        isNumeric: true,
      })),
    ],
    rows: [
      ...entries.days
        .slice(0, EXAMPLE_ROW_COUNT)
        .map((entry) => [formatCalendarDay(entry.day), ...formatValues(entry)]),
      ...entries.casts
        .slice(0, EXAMPLE_ROW_COUNT)
        .map((entry) => [describeCastTime(entry, timeZone), ...formatValues(entry)]),
    ],
  };
}
