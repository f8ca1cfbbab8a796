import { sumBy } from '@/lib/core/arithmetic';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { Answers, Question } from '@/lib/import/columnMapping';
import { SAME_CAST_MS } from './findKnownMeasurements';
import type { CastEntry, CastTimes, RowFindings } from './logEntries';

export interface EntryRow {
  entry: CastEntry;
  rowNumber: number;
}

/** A cast with times, and the entries of all its rows. The first of them keeps the times. */
interface TimedCast {
  times: CastTimes;
  entries: CastEntry[];
}

const WEIGHT_QUESTION_ID = 'repeatedWeight';

/** Groups the rows that repeat a cast's times. A row whose times overlap another cast on its taphole loses them. */
function groupTimedRows(rows: readonly EntryRow[], findings: RowFindings): TimedCast[] {
  const timedRows = rows
    .flatMap(({ entry, rowNumber }) => (entry.times ? { entry, rowNumber, times: entry.times } : []))
    .sort((first, second) => first.times.openedMs - second.times.openedMs);
  const casts: TimedCast[] = [];
  const latestByTaphole = new Map<number, TimedCast>();
  for (const { entry, rowNumber, times } of timedRows) {
    const latest = latestByTaphole.get(times.tapholeNo);
    if (!latest || latest.times.closedMs <= times.openedMs) {
      const cast = { times, entries: [entry] };
      casts.push(cast);
      latestByTaphole.set(times.tapholeNo, cast);
    } else if (latest.times.openedMs === times.openedMs && latest.entries[0].castNo === entry.castNo) {
      latest.entries.push(entry);
    } else {
      entry.times = null;
      findings.add(
        'The cast overlaps another on its taphole, so only its weight and analysis are imported.',
        rowNumber,
      );
    }
  }
  return casts;
}

/** Adds to each of `casts` the rows that follow its own with its number and no times. */
function addUntimedRows(casts: readonly TimedCast[], rows: readonly EntryRow[]): void {
  const castsByEntry = new Map(casts.map((cast) => [cast.entries[0], cast]));
  let cast: TimedCast | undefined;
  for (const { entry } of rows) {
    cast = castsByEntry.get(entry) ?? cast;
    if (!cast || entry.times || entry.castNo === null || entry.castNo !== cast.entries[0].castNo) continue;
    if (Math.abs(entry.atMs - cast.times.closedMs) <= SAME_CAST_MS) cast.entries.push(entry);
  }
}

function listWeights({ entries }: TimedCast): number[] {
  return entries.flatMap(({ ironT }) => ironT ?? []);
}

/** Asks whether a weight is repeated, as by a merged cell, if no cast has two different ones. */
function askAboutWeights(casts: readonly TimedCast[]): Question[] {
  const weightLists = casts.map(listWeights).filter((weights) => weights.length > 1);
  if (weightLists.length === 0 || weightLists.some((weights) => new Set(weights).size > 1)) return [];
  return [
    {
      id: WEIGHT_QUESTION_ID,
      text: `The rows of a cast all have the same weight, such as ${formatQuantity(weightLists[0][0], 1, 't')}. What is it?`,
      choices: [
        { value: 'cast', label: 'The whole cast' },
        { value: 'ladle', label: 'One ladle' },
      ],
    },
  ];
}

/** Moves the weights of each timed cast's rows into its first entry, and returns the entries that still hold something. */
export function joinCastRows(
  rows: readonly EntryRow[],
  answers: Answers,
  findings: RowFindings,
): { entries: CastEntry[]; questions: Question[] } {
  const casts = groupTimedRows(rows, findings);
  addUntimedRows(casts, rows);
  const questions = askAboutWeights(casts);
  const isRepeated = questions.length > 0 && answers[WEIGHT_QUESTION_ID] === 'cast';
  for (const cast of casts) {
    const weights = listWeights(cast).slice(0, isRepeated ? 1 : undefined);
    const [first, ...others] = cast.entries;
    first.ironT = sumBy(weights, (weight) => weight) || null;
    for (const entry of others) Object.assign(entry, { times: null, ironT: null });
  }
  const entries = rows
    .map(({ entry }) => entry)
    .filter(({ times, ironT, values }) => times !== null || ironT !== null || Object.keys(values).length > 0);
  return { entries, questions };
}
