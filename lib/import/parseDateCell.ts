import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { formatSerialDate } from '@/lib/import/parsers/sheetCells';
import { normalizeDigits } from '@/lib/inputs/normalizeDigits';
import { getCellText, type Cell } from './cells';
import { listVocabulary } from './vocabulary';
import { normalizeWords } from './wordPatterns';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ClockTime {
  /** The time since midnight. "24:00" is a whole day. */
  elapsedMs: number;
  /** The offset from UTC that the text states, or null. */
  offsetMs: number | null;
}

export interface DateCell {
  /** The UTC midnight of the date that the text names in each order in which it names one. */
  dayMsByOrder: Partial<Record<DateOrder, number>>;
  time: ClockTime | null;
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2069;
/** The serial numbers of 1990 and 2050, which a date shows as when it has lost its format. */
const SERIAL_RANGE = { min: 32_874, max: 54_789 };
const HALF_DAY_HOURS = 12;
/** The indexes of the year, month and day among the three parts of a date. */
const PART_INDEXES: Record<DateOrder, number[]> = {
  dayFirst: [2, 1, 0],
  monthFirst: [2, 0, 1],
  yearFirst: [0, 1, 2],
};
/** Captures three parts, of which one of the first two may be the name of a month, and the remaining text. */
const DATE_PATTERN =
  /^(\d{1,4}|\p{L}{3,10})[-/.年 ]+(?:de )?(\d\d?|\p{L}{3,10})[-/.,月 ]+(?:de )?(\d{4}|\d\d?)(?!\d)(?: ?日| ?г\.?)?(?:[T ,]+(.*))?$/u;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
/** A semicolon is a colon typed without Shift. */
const TIME_PATTERN =
  /^(\d\d?) ?[:;：.h时時] ?(\d\d)分?(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?|hrs?\.?)? ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/i;

const MONTHS = listVocabulary('months').flatMap(([number, names]) =>
  names.map((name) => ({ number: Number(number), name: normalizeWords(name) })),
);

function getMonthNumber(text: string): number {
  const name = normalizeWords(text);
  return MONTHS.find((month) => month.name.startsWith(name))?.number ?? NaN;
}

function findDayMs(parts: readonly string[], order: DateOrder): number | undefined {
  const [yearText, monthText, dayText] = PART_INDEXES[order].map((index) => parts[index]);
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const month = Number(monthText) || (/^\d/.test(monthText) ? NaN : getMonthNumber(monthText));
  if (!(year >= MIN_YEAR && year <= MAX_YEAR) || dayText.length > 2) return undefined;
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  return date.getUTCMonth() === month - 1 ? date.getTime() : undefined;
}

function parseOffset(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) * MS_PER_MINUTE;
}

function parseTime(text: string): ClockTime | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, secondText = 0, halfOfDay, zone] = match;
  let hour = Number(hourText);
  // "14:20PM" is already on the 24-hour clock.
  if (halfOfDay && hour <= HALF_DAY_HOURS)
    hour = (hour % HALF_DAY_HOURS) + (halfOfDay.toLowerCase() === 'p' ? HALF_DAY_HOURS : 0);
  const minutes = hour * MINUTES_PER_HOUR + Number(minuteText) + Number(secondText) / 60;
  if (Number(minuteText) >= MINUTES_PER_HOUR || minutes > 2 * HALF_DAY_HOURS * MINUTES_PER_HOUR) return null;
  return { elapsedMs: Math.round(minutes * MS_PER_MINUTE), offsetMs: zone ? parseOffset(zone) : null };
}

function getNormalizedText(cell: Cell): string {
  return /^\d[ -~]*\d$/.test(String(cell))
    ? String(cell)
    : normalizeDigits(getCellText(cell)).replace(/^'/, '');
}

/** Parses a time of day such as "21:15", "2:40 PM" or "3;35PM". A number is never one. */
export function parseTimeCell(cell: Cell): ClockTime | null {
  return typeof cell === 'number' ? null : parseTime(getNormalizedText(cell));
}

/** Parses a date with an optional time. It never guesses the order of day, month and year. */
export function parseDateCell(cell: Cell): DateCell | null {
  const match =
    typeof cell === 'number' ? null : DATE_PATTERN.exec(getNormalizedText(cell).replace(WEEKDAY_PATTERN, ''));
  if (!match) return null;
  const time = match[4] ? parseTime(match[4]) : null;
  if (match[4] && !time) return null;
  const parts = match.slice(1, 4);
  // A year of four digits, or a month by its name, leaves one order. It then holds whatever the file's is.
  const fixedOrder = findFixedOrder(parts);
  if (fixedOrder) {
    const dayMs = findDayMs(parts, fixedOrder);
    return dayMs === undefined
      ? null
      : { dayMsByOrder: { dayFirst: dayMs, monthFirst: dayMs, yearFirst: dayMs }, time };
  }
  const [dayFirst, monthFirst, yearFirst] = DATE_ORDERS.map((order) => findDayMs(parts, order));
  return (dayFirst ?? monthFirst ?? yearFirst) === undefined
    ? null
    : { dayMsByOrder: { dayFirst, monthFirst, yearFirst }, time };
}

/** Parses a cell of a date column, in which "20260203" and 46056 are dates too. */
export function parseColumnDate(cell: Cell): DateCell | null {
  const date = parseDateCell(cell);
  if (date || cell === '') return date;
  const serial = Number(cell);
  if (serial >= SERIAL_RANGE.min && serial <= SERIAL_RANGE.max)
    return parseDateCell(formatSerialDate(serial, false));
  return parseDateCell(getCellText(cell).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'));
}

function findFixedOrder([first, second]: readonly string[]): DateOrder | null {
  if (!/^\d/.test(first)) return 'monthFirst';
  if (first.length === 4) return 'yearFirst';
  return /^\d/.test(second) ? null : 'dayFirst';
}

/** Returns the first date inside `text`, such as a title, or null. */
export function findDateInText(text: string): string | null {
  const candidates = text.matchAll(
    /\d{1,4}[-/.年]\d\d?[-/.月]\d{1,4}日?|\d\d?[- ]\p{L}{3,10}[-, ]+\d{2,4}|\p{L}{3,10} \d\d?, \d{4}/gu,
  );
  return [...candidates].map(([candidate]) => candidate).find(parseDateCell) ?? null;
}
