import { roundToDecimals } from '@/lib/core/arithmetic';
import { formatCount } from '@/lib/display/formatNumber';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { listProductionDays } from '@/lib/features/operations/shifts/productionDays';
import { getCellText, isEmptyCell, type Cell } from '@/lib/import/cells';
import { mapInBatches } from '@/lib/import/mapInBatches';
import { isTextCell } from '@/lib/import/parseNumberCell';
import { formatIsoDay } from '@/lib/import/readDates';
import { SAMPLE_KEYS } from '@/lib/storage/tables/operations/castSamples';
import { createCastTimesReader, parseTapholeNo } from './createCastTimesReader';
import { createLogClock, type RowTime } from './createLogClock';
import type { CastEntry, LogContext, RowFindings } from './logEntries';
import { ROW_BATCH_SIZE, type RowValues } from './readLogValues';
import { readRowTimes, type RowDate } from './readRowTimes';
import { FUTURE_FINDING, NO_DATE_FINDING, type RowReader, type RowsReading } from './rowReader';

/** "104417-L-12" is ladle 12 of cast 104417. */
const LADLE_SUFFIX_PATTERN = /[\s-]+L[\s-]*\d+$/i;
const WEIGHT_DECIMALS = 3;

function isTimed(date: RowDate | null): date is RowTime {
  return Boolean(date?.time);
}

function parseCastNo(cell: Cell): string | null {
  const text = typeof cell === 'number' ? String(cell) : getCellText(cell).replace(LADLE_SUFFIX_PATTERN, '');
  return /\d/.test(text) ? text : null;
}

/** No analysis and no weight is 0, so a zero is a value that was not measured. */
function readMeasurements(values: RowValues): Pick<CastEntry, 'ironT' | 'slagT' | 'values'> {
  const { ironT, grossT = 0, tareT = 0, estimatedIronT, slagT } = values;
  const netT = tareT > 0 && grossT > tareT ? roundToDecimals(grossT - tareT, WEIGHT_DECIMALS) : null;
  const sample: CastEntry['values'] = {};
  for (const key of SAMPLE_KEYS) if (values[key]) sample[key] = values[key];
  return { ironT: ironT || netT || estimatedIronT || null, slagT: slagT || null, values: sample };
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

/** The rows of one cast, such as its ladles, each repeat its times. Casts on one taphole must not overlap. */
function separateCasts(
  entries: readonly { entry: CastEntry; rowNumber: number }[],
  findings: RowFindings,
): void {
  const timedRows = entries
    .flatMap(({ entry, rowNumber }) => (entry.times ? { entry, rowNumber, times: entry.times } : []))
    .sort((first, second) => first.times.openedMs - second.times.openedMs);
  const latestByTaphole = new Map<number, (typeof timedRows)[number]>();
  for (const row of timedRows) {
    const { entry, times } = row;
    const latest = latestByTaphole.get(times.tapholeNo);
    if (!latest || latest.times.closedMs <= times.openedMs) {
      latestByTaphole.set(times.tapholeNo, row);
      continue;
    }
    entry.times = null;
    if (latest.times.openedMs === times.openedMs && latest.entry.castNo === entry.castNo) {
      // A merged cell repeats the weight of the whole cast.
      if (entry.ironT !== null && entry.ironT !== latest.entry.ironT)
        latest.entry.ironT = (latest.entry.ironT ?? 0) + entry.ironT;
      entry.ironT = null;
    } else
      findings.add(
        'The cast overlaps another on its taphole, so only its weight and analysis are imported.',
        row.rowNumber,
      );
  }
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
  const entries: { entry: CastEntry; rowNumber: number }[] = [];
  let estimateCount = 0;
  let above: { dayMs: number; atMs: number } | null = null;

  function readRow(index: number): void {
    const [row, date] = [rows[index], rowDates[index]];
    const measurements = readMeasurements(values[index]);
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
    above = { dayMs: date.dayMs, atMs };
    if (
      measurements.ironT !== null &&
      measurements.ironT === values[index].estimatedIronT &&
      !values[index].ironT
    )
      estimateCount += 1;
    const tapholeNo = parseTapholeNo(getCell(row, 'tapholeNo'));
    entries.push({
      entry: { atMs, isUntimed: !isTimed(date), castNo, tapholeNo, times, ...measurements },
      rowNumber: row.number,
    });
  }

  await mapInBatches(
    rows,
    2 * ROW_BATCH_SIZE,
    (batch, startIndex) => batch.forEach((_, offset) => readRow(startIndex + offset)),
    reader.onBuildFraction,
  );
  separateCasts(entries, findings);
  const casts = entries.map(({ entry }) => entry);
  const untimedCount = casts.filter((entry) => entry.isUntimed).length;
  const hasTimedCasts = casts.some(({ times }) => times);
  const notes = [
    untimedCount > 0 && `${formatCount(untimedCount, 'row has', 'rows have')} a date and no time.`,
    estimateCount > 0 &&
      `${formatCount(estimateCount, 'cast is', 'casts are')} not weighed, so the file’s estimate is used.`,
    casts.some(({ times, ironT }) => !times && ironT !== null) &&
      'Weights without opening and closing times count as output, and do not change the hearth level.',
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
    questions: [...questions, ...clock.questions],
    notes: [...clock.notes, ...notes.filter((note) => note !== false)],
    warnings: clock.warning ? [clock.warning] : [],
  };
}
