import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/core/constants';
import {
  createWallTimeConverter,
  formatFurnaceDayTime,
} from '@/lib/features/operations/shifts/productionDays';
import type { Answers, Question } from '@/lib/import/columnMapping';
import type { ClockTime } from '@/lib/import/parseDateCell';
import { formatCalendarDay, formatIsoDay } from '@/lib/import/readDates';
import { ZONE_PATTERN } from './createHeadingMatcher';
import { inferDayStart, NOON_MS, type DatedTime } from './inferDayStart';
import type { LogContext } from './logEntries';

/** The time that a row states for its entry. */
export interface RowTime {
  dayMs: number;
  time: ClockTime;
  /** The date is in another cell than the time, so it may be a production day. */
  isDateApart: boolean;
}

export interface LogClock {
  /** Returns the moment at which the clock showed `laterMs` more than `rowTime`, in epoch milliseconds. */
  getTime: (rowTime: RowTime, laterMs?: number) => number;
  questions: Question[];
  /** How the dates and times are read. */
  notes: string[];
  /** The warning that the file's day is not the furnace's production day. */
  warning: string | null;
}

const ZONE_QUESTION_ID = 'timeZone';
const DAY_QUESTION_ID = 'productionDay';

function formatClockTime(elapsedMs: number): string {
  return new Date(elapsedMs + MS_PER_DAY).toISOString().slice(11, 16);
}

/** `offsetMs` is from the midnight of the date, and negative for the evening before. */
function describeDayStart(offsetMs: number): string {
  return `${formatClockTime(offsetMs)}${offsetMs < 0 ? ' on the evening before' : ''}`;
}

/** Returns when the furnace's own production day starts, from the midnight of its date. */
function getFurnaceDayOffset({ calendar }: LogContext): number {
  const { shiftStartMinute, isDayNamedByEnd } = calendar.changes.at(-1) ?? calendar.initialTimes;
  return shiftStartMinute * MS_PER_MINUTE - (isDayNamedByEnd && shiftStartMinute > 0 ? MS_PER_DAY : 0);
}

/**
 * Finds when each date of the file starts, from its midnight. A day that starts in the morning has that
 * day's date. One that starts in the evening may have either, which is asked unless the furnace's is the same.
 */
function findDayOffset(
  times: readonly DatedTime[],
  context: LogContext,
  answers: Answers,
): { offsetMs: number; questions: Question[] } {
  const furnaceOffsetMs = getFurnaceDayOffset(context);
  const furnaceStartMs = (furnaceOffsetMs + MS_PER_DAY) % MS_PER_DAY;
  const startMs = inferDayStart(times, furnaceStartMs);
  if (startMs === furnaceStartMs) return { offsetMs: furnaceOffsetMs, questions: [] };
  const example = times.find(({ elapsedMs }) => elapsedMs >= startMs);
  if (startMs < NOON_MS || !example) return { offsetMs: startMs, questions: [] };
  const formatDay = (dayMs: number): string => formatCalendarDay(formatIsoDay(dayMs));
  const question = {
    id: DAY_QUESTION_ID,
    text: `A row dated ${formatDay(example.dayMs)} says ${formatClockTime(example.elapsedMs)}. On which evening was that?`,
    choices: [
      { value: 'before', label: formatDay(example.dayMs - MS_PER_DAY) },
      { value: 'same', label: formatDay(example.dayMs) },
    ],
  };
  const isBefore = answers[DAY_QUESTION_ID] === 'before';
  return { offsetMs: isBefore ? startMs - MS_PER_DAY : startMs, questions: [question] };
}

/** Asks which applies where the heading names a local zone and the values are written as UTC. */
function askForZone(
  rowTimes: readonly RowTime[],
  headingZone: string | undefined,
  timeZone: string,
): Question[] {
  const example = rowTimes.find(({ time }) => time.offsetMs === 0);
  if (!example || !headingZone || /^(UTC|GMT)$/.test(headingZone)) return [];
  const wallMs = example.dayMs + example.time.elapsedMs;
  const choices = [
    { value: 'utc', label: formatFurnaceDayTime(wallMs, timeZone) },
    { value: 'local', label: formatFurnaceDayTime(wallMs, 'UTC') },
  ];
  const text = `The heading says ${headingZone}, but the times are written as UTC. What did the furnace’s clock show at the first one?`;
  return choices[0].label === choices[1].label ? [] : [{ id: ZONE_QUESTION_ID, text, choices }];
}

/** Works out the production day and the time zone of the `rowTimes` of a column headed `heading`. */
export function createLogClock(
  rowTimes: readonly RowTime[],
  heading: string,
  context: LogContext,
  answers: Answers,
): LogClock {
  const { timeZone } = context.calendar;
  const headingZone = ZONE_PATTERN.exec(heading)?.[1];
  const zoneQuestions = askForZone(rowTimes, headingZone, timeZone);
  const isOffsetIgnored = zoneQuestions.length > 0 && answers[ZONE_QUESTION_ID] === 'local';
  const defaultOffsetMs = headingZone === 'UTC' || headingZone === 'GMT' ? 0 : null;
  const getZoneOffset = ({ offsetMs }: ClockTime): number | null =>
    isOffsetIgnored ? null : (offsetMs ?? defaultOffsetMs);
  const datedTimes = rowTimes
    .filter((rowTime) => rowTime.isDateApart)
    .map(({ dayMs, time }) => ({ dayMs, elapsedMs: time.elapsedMs }));
  const { offsetMs, questions } = findDayOffset(datedTimes, context, answers);
  const convertWallTime = createWallTimeConverter(timeZone);
  const furnaceOffsetMs = getFurnaceDayOffset(context);

  function getTime({ dayMs, time, isDateApart }: RowTime, laterMs = 0): number {
    const isInProductionDay = isDateApart && offsetMs !== 0;
    const wallMs =
      dayMs +
      laterMs +
      (isInProductionDay
        ? offsetMs + ((time.elapsedMs - offsetMs + MS_PER_DAY) % MS_PER_DAY)
        : time.elapsedMs);
    const zoneOffsetMs = getZoneOffset(time);
    return zoneOffsetMs === null ? convertWallTime(wallMs) : wallMs - zoneOffsetMs;
  }

  const notes = [
    datedTimes.length > 0 &&
      (offsetMs === 0
        ? 'Each date is a calendar date.'
        : `Each date starts at ${describeDayStart(offsetMs)}.`),
    rowTimes.length > 0 &&
      (getZoneOffset(rowTimes[0].time) === null
        ? `Times are on the furnace’s clock (${timeZone}).`
        : `Times are converted to the furnace’s clock (${timeZone}).`),
  ];
  return {
    getTime,
    questions: [...questions, ...zoneQuestions],
    notes: notes.filter((note) => note !== false),
    warning:
      offsetMs === 0 || offsetMs === furnaceOffsetMs
        ? null
        : `The furnace’s production day starts at ${describeDayStart(furnaceOffsetMs)}, and the file’s at ${describeDayStart(offsetMs)}. Daily totals will differ from the file’s unless the shift times are the same.`,
  };
}
