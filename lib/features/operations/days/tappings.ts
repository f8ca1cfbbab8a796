import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import { toIsoString } from '@/lib/display/clockTime';
import { calculateTimeOnBlast } from '@/lib/engine/operations/delays/summarizeDelays';
import type { SqlConnection, SqlValue } from '@/lib/storage/database';
import { assertNumbers, listColumnTuples } from '@/lib/storage/listColumnTuples';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';

/** The times and weight of a logged cast. Totals over years read these in place of whole records. */
export interface CastTapping extends TimeRange {
  id: string;
  castNo: string | null;
  /** An open cast has `endMs` equal to `startMs`. */
  isOpen: boolean;

  ironT: number | null;
}

export interface LadleTapping {
  id: string;
  castNo: string | null;
  atMs: number;
  isUntimed: boolean;
  ironT: number;
}

export interface Tappings {
  casts: CastTapping[];
  ladles: LadleTapping[];
}

/** What the weighed casts or ladles of one day add up to. */
export interface TappedOutput {
  source: 'casts' | 'ladles';
  count: number;
  weighedCount: number;
  massT: number;
  /** Everything is weighed, and the log covers the whole day. Otherwise `massT` is only a part of the output. */
  isComplete: boolean;
}

/** A longer time on blast without a cast, or between two ladles, means that some were not logged. */
const MAX_CAST_GAP_MS = 150 * MS_PER_MINUTE;
const MAX_LADLE_GAP_MS = 4 * MS_PER_HOUR;

type CastRow = [
  id: string,
  castNo: string | null,
  openedAt: string,
  closedAt: string | null,
  ironT: number | null,
];
type LadleRow = [id: string, castNo: string | null, at: string, isUntimed: boolean | null, ironT: number];

/** A closed cast counts in the shift and day in which it closes. One that closes on the boundary ran in the earlier one. */
export function getCountedTime({ endMs }: CastTapping): number {
  return endMs - 1;
}

/** Returns the casts that `filter` selects. One that closes before it opens, which a merge can leave, is left out. */
export async function listCastTappings(
  connection: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<CastTapping[]> {
  const columns = `id, cast_no, opened_at, closed_at, data ->> 'ironT'`;
  const rows = await listColumnTuples<CastRow>(connection, CASTS_TABLE, columns, filter, parameters);
  return rows
    .map(([id, castNo, openedAt, closedAt, ironT]) => {
      const startMs = Date.parse(openedAt);
      const endMs = closedAt === null ? startMs : Date.parse(closedAt);
      assertNumbers(CASTS_TABLE, [startMs, endMs, ironT]);
      return { id, castNo, startMs, endMs, isOpen: closedAt === null, ironT };
    })
    .filter(({ startMs, endMs }) => startMs <= endMs);
}

/** Returns the casts that closed in `range`, the open casts, and the ladles weighed in `range`. */
export async function readTappings(
  connection: SqlConnection,
  furnaceId: string,
  range: TimeRange,
): Promise<Tappings> {
  const parameters = [furnaceId, toIsoString(range.startMs), toIsoString(range.endMs)];
  const closedCasts = await listCastTappings(
    connection,
    'furnace_id = ? AND closed_at >= ? AND closed_at < ?',
    parameters,
  );
  const openCasts = await listCastTappings(connection, 'furnace_id = ? AND closed_at IS NULL', [furnaceId]);
  const ladleRows = await listColumnTuples<LadleRow>(
    connection,
    LADLE_WEIGHTS_TABLE,
    `id, data ->> 'castNo', at, data -> 'isUntimed', data ->> 'ironT'`,
    'furnace_id = ? AND at >= ? AND at < ?',
    parameters,
  );
  const ladles = ladleRows.map(([id, castNo, at, isUntimed, ironT]) => {
    const atMs = Date.parse(at);
    assertNumbers(LADLE_WEIGHTS_TABLE, [atMs, ironT]);
    return { id, castNo, atMs, isUntimed: isUntimed === true, ironT };
  });
  return { casts: [...closedCasts, ...openCasts], ladles };
}

/** Returns the longest time on blast in `day` that none of `tapped` covers. */
function findLongestGap(day: TimeRange, tapped: readonly TimeRange[], stops: readonly TimeRange[]): number {
  let coveredMs = day.startMs;
  let longestMs = 0;
  const ordered = [...tapped, { startMs: day.endMs, endMs: day.endMs }].sort(
    (first, second) => first.startMs - second.startMs,
  );
  for (const { startMs, endMs } of ordered) {
    if (startMs > coveredMs)
      longestMs = Math.max(longestMs, calculateTimeOnBlast({ startMs: coveredMs, endMs: startMs }, stops));
    coveredMs = Math.max(coveredMs, endMs);
  }
  return longestMs;
}

function summarizeLadleWeights(
  day: TimeRange,
  ladles: readonly LadleTapping[],
  stops: readonly TimeRange[],
): TappedOutput | null {
  if (ladles.length === 0) return null;
  const times = ladles.map(({ atMs }) => ({ startMs: atMs, endMs: atMs }));
  return {
    source: 'ladles',
    count: ladles.length,
    weighedCount: ladles.length,
    massT: sumBy(ladles, ({ ironT }) => ironT),
    isComplete:
      ladles.some(({ isUntimed }) => isUntimed) || findLongestGap(day, times, stops) <= MAX_LADLE_GAP_MS,
  };
}

function summarizeCastWeights(
  day: TimeRange,
  casts: readonly CastTapping[],
  stops: readonly TimeRange[],
): TappedOutput | null {
  const closedCasts = casts.filter((cast) => !cast.isOpen && isInTimeRange(getCountedTime(cast), day));
  if (closedCasts.length === 0) return null;
  const weighedCount = closedCasts.filter(({ ironT }) => ironT !== null).length;
  // A cast that is still open covers the usual length of a cast.
  const times = casts.map((cast) =>
    cast.isOpen ? { ...cast, endMs: cast.startMs + MAX_CAST_GAP_MS } : cast,
  );
  return {
    source: 'casts',
    count: closedCasts.length,
    weighedCount,
    massT: sumBy(closedCasts, ({ ironT }) => ironT ?? 0),
    isComplete: weighedCount === closedCasts.length && findLongestGap(day, times, stops) <= MAX_CAST_GAP_MS,
  };
}

/**
 * Returns what was tapped on `day`. Ladles hold the same metal as the casts and take their place, unless only the
 * casts are complete. `casts` are those that overlap the day, and `stops` its times off blast.
 */
export function summarizeTapping(
  day: TimeRange,
  { casts, ladles }: Tappings,
  stops: readonly TimeRange[],
): TappedOutput | null {
  const outputs = [summarizeLadleWeights(day, ladles, stops), summarizeCastWeights(day, casts, stops)].filter(
    (output) => output !== null,
  );
  return outputs.find(({ isComplete }) => isComplete) ?? outputs.at(0) ?? null;
}
