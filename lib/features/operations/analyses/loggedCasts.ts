import { extendTimeRange, isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import { formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { DAY_MARGIN_MS } from '@/lib/features/operations/days/resolveDays';
import {
  getCountedTime,
  listCastTappings,
  readTappings,
  type CastTapping,
  type Tappings,
} from '@/lib/features/operations/days/tappings';
import type { SqlConnection, SqlValue } from '@/lib/storage/database';
import { assertNumbers, listColumnTuples } from '@/lib/storage/listColumnTuples';
import {
  CAST_SAMPLES_TABLE,
  SAMPLE_KEYS,
  type CastSample,
  type SampleKey,
} from '@/lib/storage/tables/operations/castSamples';

/** The mean of each value over a cast's samples. A value that none has is absent. */
export type SampleMeans = Partial<Record<SampleKey, number>>;

/** A cast as the log knows it: from its times, from its samples alone, or from both. */
export interface LoggedCast {
  /** The id of its cast record, or else of its first sample. A further sample names it as `castId`. */
  id: string;
  /** Whether it has a cast record, with an opening and a closing time. */
  hasTimes: boolean;
  castNo: string | null;
  /** The cast's time: its close, or else its latest sample, or else its opening. */
  atMs: number;
  /** The time that decides its shift and day. */
  countedAtMs: number;
  isOpen: boolean;
  isUntimed: boolean;
  ironT: number | null;
  /** The ids of the cast's samples, oldest first. */
  sampleIds: string[];
  values: SampleMeans;
}

interface SampleRow {
  id: string;
  atMs: number;
  isUntimed: boolean;
  castId: string | null;
  castNo: string | null;
  values: CastSample['values'];
}

async function listSampleRows(
  connection: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<SampleRow[]> {
  const rows = await listColumnTuples<[string, Partial<CastSample>]>(
    connection,
    CAST_SAMPLES_TABLE,
    'id, json(data)',
    filter,
    parameters,
  );
  return rows.map(([id, { at = '', isUntimed, castId = null, castNo = null, values = {} }]) => {
    const atMs = Date.parse(at);
    assertNumbers(CAST_SAMPLES_TABLE, [atMs, ...Object.values(values)]);
    return { id, atMs, isUntimed: isUntimed === true, castId, castNo, values };
  });
}

/** Returns the entered B2 of a sample, or else CaO ÷ SiO₂. */
export function getSampleB2({ slagB2, slagCaoPct, slagSio2Pct }: CastSample['values']): number | null {
  return slagB2 ?? (slagCaoPct && slagSio2Pct ? slagCaoPct / slagSio2Pct : null);
}

function averageSamples(samples: readonly SampleRow[]): SampleMeans {
  const means: SampleMeans = {};
  for (const key of SAMPLE_KEYS) {
    let [sum, count] = [0, 0];
    for (const { values } of samples) {
      const value = key === 'slagB2' ? getSampleB2(values) : (values[key] ?? null);
      if (value === null) continue;
      sum += value;
      count += 1;
    }
    if (count > 0) means[key] = sum / count;
  }
  return means;
}

interface CastGroup {
  id: string;
  tapping: CastTapping | null;
  castNo: string | null;
  atMs: number;
  samples: SampleRow[];
  ladleT: number | null;
}

/**
 * Returns the casts that `tappings` and `samples` describe, oldest first. A sample or ladle that names no cast record
 * joins the nearest cast of its number within 18 h, since plants start their numbers again.
 */
function groupCasts({ casts, ladles }: Tappings, samples: readonly SampleRow[]): LoggedCast[] {
  const groups: CastGroup[] = [];
  const groupsById = new Map<string, CastGroup>();
  const groupsByNumber = new Map<string | null, CastGroup[]>();
  function addGroup(id: string, tapping: CastTapping | null, castNo: string | null, atMs: number): CastGroup {
    const group = { id, tapping, castNo, atMs, samples: [], ladleT: null };
    groups.push(group);
    groupsById.set(id, group);
    if (castNo !== null && !groupsByNumber.get(castNo)?.push(group)) groupsByNumber.set(castNo, [group]);
    return group;
  }
  function findByNumber({ castNo, atMs }: { castNo: string | null; atMs: number }): CastGroup | undefined {
    return groupsByNumber
      .get(castNo)
      ?.filter((group) => Math.abs(group.atMs - atMs) <= DAY_MARGIN_MS)
      .sort((first, second) => Math.abs(first.atMs - atMs) - Math.abs(second.atMs - atMs))[0];
  }

  for (const cast of casts) addGroup(cast.id, cast, cast.castNo, cast.endMs);
  for (const sample of [...samples].sort((first, second) => first.atMs - second.atMs)) {
    const id = sample.castId ?? sample.id;
    const group =
      groupsById.get(id) ?? findByNumber(sample) ?? addGroup(id, null, sample.castNo, sample.atMs);
    group.castNo ??= sample.castNo;
    group.samples.push(sample);
    if (!group.tapping || group.tapping.isOpen) group.atMs = Math.max(group.atMs, sample.atMs);
  }
  for (const ladle of ladles) {
    const group = findByNumber(ladle);
    if (group) group.ladleT = (group.ladleT ?? 0) + ladle.ironT;
  }

  return groups
    .map(({ id, tapping, castNo, atMs, samples: castSamples, ladleT }) => ({
      id,
      hasTimes: tapping !== null,
      castNo,
      atMs,
      countedAtMs: tapping && !tapping.isOpen ? getCountedTime(tapping) : atMs,
      isOpen: tapping?.isOpen ?? false,
      isUntimed: !tapping && castSamples.every(({ isUntimed }) => isUntimed),
      ironT: tapping?.ironT ?? ladleT,
      sampleIds: castSamples.map((sample) => sample.id),
      values: averageSamples(castSamples),
    }))
    .sort((first, second) => first.atMs - second.atMs);
}

/** Returns the casts in `range`, oldest first. `tappings` must cover `range` and `DAY_MARGIN_MS` on each side. */
export async function readLoggedCasts(
  connection: SqlConnection,
  furnaceId: string,
  range: TimeRange,
  tappings?: Tappings,
): Promise<LoggedCast[]> {
  const readRange = extendTimeRange(range, DAY_MARGIN_MS);
  const { casts, ladles } = tappings ?? (await readTappings(connection, furnaceId, readRange));
  const times = [toIsoString(readRange.startMs), toIsoString(readRange.endMs)];
  const samples = await listSampleRows(connection, 'furnace_id = ? AND at >= ? AND at < ?', [
    furnaceId,
    ...times,
  ]);

  // A cast whose date was corrected is far from its samples, and takes them with it.
  const castIds = new Set<string | null>(casts.map(({ id }) => id));
  const sampledIds = new Set(samples.map(({ castId }) => castId));
  const movedCasts = await listCastTappings(connection, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify([...sampledIds].filter((id) => !castIds.has(id))),
  ]);
  const movedSamples = await listSampleRows(
    connection,
    'furnace_id = ? AND cast_id IN (SELECT value FROM json_each(?))',
    [furnaceId, JSON.stringify([...castIds].filter((id) => !sampledIds.has(id)))],
  );
  return groupCasts({ casts: [...casts, ...movedCasts], ladles }, [...samples, ...movedSamples]).filter(
    ({ countedAtMs }) => isInTimeRange(countedAtMs, range),
  );
}

/** Later than any record, and early enough for an ISO date after a margin is added. */
const END_OF_TIME_MS = Date.UTC(9000, 0);

/** Returns at least the last `count` casts before `untilMs`, and the last `count` that have a sample, oldest first. */
export async function readRecentCasts(
  connection: SqlConnection,
  furnaceId: string,
  count: number,
  untilMs = END_OF_TIME_MS,
): Promise<LoggedCast[]> {
  async function findStart(tableName: string, column: string, offset: number): Promise<number | null> {
    const rows = await connection.getAllAsync<{ at: string }>(
      `SELECT ${column} AS at FROM ${tableName} WHERE furnace_id = ? AND ${column} < ? ORDER BY ${column} DESC LIMIT 1 OFFSET ?`,
      [furnaceId, toIsoString(untilMs), offset],
    );
    return rows.length > 0 ? Date.parse(rows[0].at) : null;
  }
  const findOldest = async (tableName: string, column: string): Promise<number> => {
    const [{ at }] = await connection.getAllAsync<{ at: string | null }>(
      `SELECT min(${column}) AS at FROM ${tableName} WHERE furnace_id = ?`,
      [furnaceId],
    );
    return at === null ? untilMs : Date.parse(at);
  };

  const castStartMs =
    (await findStart('casts', 'opened_at', count)) ?? (await findOldest('casts', 'opened_at'));
  // The samples per cast are unknown, so the search widens until it holds enough casts.
  for (let sampleCount = count; ; sampleCount *= 3) {
    const sampleStartMs = await findStart('cast_samples', 'at', sampleCount);
    const startMs = Math.min(castStartMs, sampleStartMs ?? (await findOldest('cast_samples', 'at')));
    const casts = await readLoggedCasts(connection, furnaceId, { startMs: startMs - 1, endMs: untilMs });
    if (sampleStartMs === null || casts.filter(({ sampleIds }) => sampleIds.length > 0).length >= count)
      return casts;
  }
}

/** Returns "Cast 1843", or "Cast of 13:20" for one without a number. */
export function formatCastName({ castNo, atMs }: Pick<LoggedCast, 'castNo' | 'atMs'>, nowMs: number): string {
  return castNo === null ? `Cast of ${formatRelativeTime(atMs, nowMs)}` : `Cast ${castNo}`;
}
