import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatCount } from '@/lib/display/formatNumber';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { findProductionDay, listProductionDays } from '@/lib/features/operations/shifts/productionDays';
import { getCellText, isEmptyCell, type Cell } from '@/lib/import/cells';
import type { Question } from '@/lib/import/columnMapping';
import { mapInBatches } from '@/lib/import/mapInBatches';
import { isTextCell } from '@/lib/import/parseNumberCell';
import { formatIsoDay } from '@/lib/import/readDates';
import { createCastTimesReader, parseTapholeNo } from './createCastTimesReader';
import { createLogClock, type RowTime } from './createLogClock';
import { joinCastRows, type EntryRow } from './joinCastRows';
import type { CastEntry, LogContext } from './logEntries';
import { ROW_BATCH_SIZE } from './readLogValues';
import { readMeasurements } from './readMeasurements';
import { readRowTimes, type RowDate } from './readRowTimes';
import { FUTURE_FINDING, NO_DATE_FINDING, type RowReader, type RowsReading } from './rowReader';

/** "104417-L-12" is ladle 12 of cast 104417, and "104417.0" is that cast exported as a decimal. */
const CAST_SUFFIX_PATTERN = /([\s-]+L[\s-]*\d+|\.0)$/i;
/** The ladles of one cast follow each other within this time. */
const MAX_LADLE_GAP_MS = 3 * MS_PER_HOUR;
const CASTS_QUESTION: Question = {
  id: 'rowsAreCasts',
  text: 'The rows have a start and an end, but no cast number, taphole, weight or analysis. What are they?',
  choices: [
    { value: 'casts', label: 'Casts' },
    { value: 'other', label: 'Delays or something else' },
  ],
};

function isTimed(date: RowDate | null): date is RowTime {
  return Boolean(date?.time);
}

function parseCastNo(cell: Cell): string | null {
  const text = typeof cell === 'number' ? String(cell) : getCellText(cell).replace(CAST_SUFFIX_PATTERN, '');
  return /\d/.test(text) ? text : null;
}

/** Returns a function that gives the middle of the production day with a date, or now if that is earlier. */
function createMiddayFinder({ calendar, nowMs }: LogContext): (dayMs: number) => number {
  const middaysByDay = new Map<number, number>();
  return (dayMs) => {
    if (!middaysByDay.has(dayMs)) {
      const day = formatIsoDay(dayMs);
      const [{ startMs, endMs } = { startMs: dayMs, endMs: dayMs }] = listProductionDays(calendar, {
        firstDay: day,
        lastDay: day,
      });
      middaysByDay.set(dayMs, Math.max(startMs, Math.min((startMs + endMs) / 2, nowMs)));
    }
    return middaysByDay.get(dayMs) ?? dayMs;
  };
}

/**
 * A day that has a separate weight takes its output from such weights alone. Returns `entries` with a
 * separate weight for each timed cast of such a day, so that the day's output includes it.
 */
function completeDayWeights(entries: CastEntry[], { calendar }: LogContext): CastEntry[] {
  const weighed = entries.filter(({ ironT }) => ironT !== null);
  const timedCasts = weighed.filter(({ times }) => times);
  if (timedCasts.length === 0 || timedCasts.length === weighed.length) return entries;
  const findDay = ({ atMs }: CastEntry): string => findProductionDay(calendar, atMs).day;
  const days = new Set(weighed.filter(({ times }) => !times).map(findDay));
  const weights = timedCasts
    .filter((entry) => days.has(findDay(entry)))
    .map((entry) => ({ ...entry, times: null, slagT: null, values: {} }));
  return [...entries, ...weights];
}

/** Reads rows that are each a cast, a ladle or a sample. */
export async function readCastEntries(reader: RowReader): Promise<RowsReading> {
  const { rows, values, getCell, getHeading, context, answers, findings } = reader;
  const hasCastTimes = getHeading('openedAt') !== undefined && getHeading('closedAt') !== undefined;
  // Beside the times of casts, a column "Time" belongs to hourly readings that share their rows.
  const timeKeys = hasCastTimes ? ['openedAt', 'closedAt'] : ['time', 'closedAt', 'openedAt'];
  const { rowDates, order, questions } = await readRowTimes(reader, timeKeys);
  const timeHeading = [...timeKeys, 'date'].map(getHeading).find(Boolean) ?? '';
  const clock = createLogClock(rowDates.filter(isTimed), timeHeading, context, answers);
  const readCastTimes = createCastTimesReader(reader, clock, order);
  const findMidday = createMiddayFinder(context);
  const entries: EntryRow[] = [];
  let estimateCount = 0;
  let above: { dayMs: number; atMs: number; castNo: string | null } | null = null;

  function readRow(index: number): void {
    const [row, date] = [rows[index], rowDates[index]];
    const measurements = readMeasurements(values[index], row.number, findings);
    const castCell = getCell(row, 'castNo');
    const castNo = parseCastNo(castCell);
    const isOpened = hasCastTimes && !isEmptyCell(getCell(row, 'openedAt'));
    const hasAnalysis = Object.keys(measurements.values).length > 0;
    if (!isOpened && measurements.ironT === null && !hasAnalysis) return;
    const hasOwnLabel = isTimed(date) || castNo !== null || !isEmptyCell(getCell(row, 'date'));
    if (!date || !hasOwnLabel)
      return findings.add(NO_DATE_FINDING, row.number, getCellText(getCell(row, 'date')));
    if (castNo === null && isTextCell(castCell) && !isOpened && measurements.ironT === null)
      return findings.add(
        'The sample is not that of a numbered cast, so the row is left out.',
        row.number,
        getCellText(castCell),
      );

    const castTimes = isOpened && isTimed(date) ? readCastTimes(row, date) : null;
    if (castTimes?.isOk === false) findings.add(castTimes.error, row.number);
    const times = castTimes?.isOk ? castTimes.value : null;
    // A row without a time stays beside the one above it, and so in the same production day.
    const atMs =
      times?.closedMs ??
      (isTimed(date)
        ? clock.getTime(date)
        : above?.dayMs === date.dayMs
          ? above.atMs
          : findMidday(date.dayMs));
    if (atMs > context.nowMs) return findings.add(FUTURE_FINDING, row.number);
    // A cast number is often written on the cast's first ladle only.
    const isNextLadle = !isOpened && isEmptyCell(castCell) && measurements.ironT !== null && isTimed(date);
    const castNoAbove = above && Math.abs(atMs - above.atMs) <= MAX_LADLE_GAP_MS ? above.castNo : null;
    above = { dayMs: date.dayMs, atMs, castNo: isNextLadle ? castNoAbove : castNo };
    if (
      measurements.ironT !== null &&
      measurements.ironT === values[index].estimatedIronT &&
      !values[index].ironT
    )
      estimateCount += 1;
    const tapholeNo = parseTapholeNo(getCell(row, 'tapholeNo'));
    entries.push({
      entry: { atMs, isUntimed: !isTimed(date), castNo: above.castNo, tapholeNo, times, ...measurements },
      rowNumber: row.number,
    });
  }

  await mapInBatches(
    rows,
    2 * ROW_BATCH_SIZE,
    (batch, startIndex) => batch.forEach((_, offset) => readRow(startIndex + offset)),
    reader.onBuildFraction,
  );
  const joined = joinCastRows(entries, answers, findings);
  const isUnconfirmed =
    joined.entries.length > 0 &&
    joined.entries.every(
      (entry) => !(entry.castNo ?? entry.tapholeNo ?? entry.ironT) && Object.keys(entry.values).length === 0,
    );
  const casts =
    isUnconfirmed && answers[CASTS_QUESTION.id] === 'other'
      ? []
      : completeDayWeights(joined.entries, context);
  const untimedCount = casts.filter((entry) => entry.isUntimed).length;
  const hasTimedCasts = casts.some(({ times }) => times);
  const notes = [
    untimedCount > 0 && `${formatCount(untimedCount, 'row has', 'rows have')} a date and no time.`,
    estimateCount > 0 &&
      `${formatCount(estimateCount, 'cast is', 'casts are')} not weighed, so the file’s estimate is used.`,
    casts.some(({ times, ironT }) => !times && ironT !== null) &&
      'Weights without opening and closing times count as output. They do not drain the hearth.',
    hasTimedCasts &&
      getHeading('isDry') === undefined &&
      'The file does not say which casts ran dry, so none counts as dry.',
    hasTimedCasts &&
      getHeading('tapholeNo') === undefined &&
      resolveFurnaceProfile(context.furnace).tapholeCount > 1 &&
      'The file names no taphole, so each cast is logged on taphole 1.',
  ];
  return {
    casts,
    days: [],
    questions: [
      ...(isUnconfirmed ? [CASTS_QUESTION] : []),
      ...questions,
      ...clock.questions,
      ...joined.questions,
    ],
    notes: [...clock.notes, ...notes.filter((note) => note !== false)],
    warnings: clock.warning ? [clock.warning] : [],
  };
}
