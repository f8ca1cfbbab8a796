import { buildRecord, getKeys } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import { createCast } from '@/lib/features/operations/casts/casts';
import type { SqlConnection } from '@/lib/storage/database';
import { listRecords, type StoredRecord, type Table } from '@/lib/storage/records';
import { CASTS_TABLE, type Cast } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE, type CastSample } from '@/lib/storage/tables/operations/castSamples';
import { LADLE_WEIGHTS_TABLE, type LadleWeight } from '@/lib/storage/tables/operations/ladleWeights';
import {
  findKnownMeasurements,
  findReweighedCasts,
  SAME_CAST_MS,
  type Measurement,
} from './findKnownMeasurements';
import type { CastEntry, CastTimes } from './logEntries';

export interface CastPlan {
  casts: Cast[];
  /** Stored casts, with the empty fields of `keys` filled. */
  filledCasts: { record: Cast; keys: string[] }[];
  samples: CastSample[];
  weights: LadleWeight[];
  /** The rows that add nothing. */
  knownCount: number;
}

interface StoredCastLog {
  casts: Cast[];
  samples: CastSample[];
  weights: LadleWeight[];
}

const FILLED_CAST_KEYS = ['castNo', 'ironT', 'slagT'] as const;

/** Reads the records around the times of `entries`. An unreadable one throws, because it could be a duplicate. */
async function readStoredLog(
  connection: SqlConnection,
  furnaceId: string,
  entries: readonly CastEntry[],
): Promise<StoredCastLog> {
  const firstMs = entries.reduce((least, { atMs }) => Math.min(least, atMs), Infinity);
  const lastMs = entries.reduce((most, { atMs }) => Math.max(most, atMs), -Infinity);
  const listAround = async <Item extends StoredRecord>(
    table: Table<Item>,
    isNeeded: (entry: CastEntry) => unknown,
  ): Promise<Item[]> =>
    entries.some(isNeeded)
      ? listRecords(
          connection,
          table,
          `WHERE furnace_id = ? AND ${table.timeColumn} BETWEEN ? AND ? ORDER BY ${table.timeColumn}`,
          [furnaceId, toIsoString(firstMs - 2 * SAME_CAST_MS), toIsoString(lastMs + 2 * SAME_CAST_MS)],
        )
      : [];
  return {
    casts: await listAround(CASTS_TABLE, ({ times }) => times),
    samples: await listAround(CAST_SAMPLES_TABLE, ({ values }) => getKeys(values).length),
    weights: await listAround(LADLE_WEIGHTS_TABLE, ({ times, ironT }) => !times && ironT),
  };
}

/** Returns a function that makes ids from the time and the cast, so that two phones that import one file make the same. */
function createIdFactory(furnaceId: string, stored: readonly StoredRecord[]): (entry: CastEntry) => string {
  const takenIds = new Set(stored.map(({ id }) => id));
  const countsByPrefix = new Map<string, number>();
  return ({ atMs, castNo }) => {
    const prefix = `${furnaceId}/${atMs.toString(36)}/${castNo ?? ''}/`;
    let count = countsByPrefix.get(prefix) ?? 0;
    while (takenIds.has(prefix + count)) count += 1;
    countsByPrefix.set(prefix, count + 1);
    return prefix + count;
  };
}

/** Returns a function that finds the stored cast with an entry's number, or on its taphole at its time. */
function createCastFinder(casts: readonly Cast[]): (entry: CastEntry, times: CastTimes) => Cast | undefined {
  const castsByPeriod = new Map<number, Cast[]>();
  const getPeriod = (atMs: number): number => Math.floor(atMs / SAME_CAST_MS);
  for (const cast of casts) {
    const period = getPeriod(Date.parse(cast.openedAt));
    if (!castsByPeriod.get(period)?.push(cast)) castsByPeriod.set(period, [cast]);
  }
  return ({ castNo }, { tapholeNo, openedMs, closedMs }) => {
    const nearby = [-1, 0, 1].flatMap((offset) => castsByPeriod.get(getPeriod(openedMs) + offset) ?? []);
    const isOverlapping = ({ openedAt, closedAt }: Cast): boolean =>
      Date.parse(openedAt) < closedMs && (closedAt === null || openedMs < Date.parse(closedAt));
    return (
      nearby.find((cast) => cast.tapholeNo === tapholeNo && isOverlapping(cast)) ??
      nearby.find(
        (cast) =>
          castNo !== null &&
          cast.castNo === castNo &&
          Math.abs(Date.parse(cast.openedAt) - openedMs) <= SAME_CAST_MS,
      )
    );
  };
}

function listSampleMeasurements(
  values: CastSample['values'],
  origin: Omit<Measurement, 'key' | 'value'>,
): Measurement[] {
  return getKeys(values).flatMap((key) =>
    typeof values[key] === 'number'
      ? { key, value: values[key], atMs: origin.atMs, castNo: origin.castNo, isTimeLoose: origin.isTimeLoose }
      : [],
  );
}

/** Returns the values of each of `entries` that no stored sample holds. */
function listNewValues(entries: readonly CastEntry[], samples: readonly CastSample[]): CastEntry['values'][] {
  if (samples.length === 0) return entries.map(({ values }) => values);
  const incoming = entries.map(({ values, atMs, castNo, isUntimed }) =>
    listSampleMeasurements(values, { atMs, castNo, isTimeLoose: isUntimed }),
  );
  const stored = samples.flatMap(({ values, at, castNo, isUntimed, importId }) =>
    listSampleMeasurements(values, {
      atMs: Date.parse(at),
      castNo,
      isTimeLoose: Boolean(isUntimed) || !importId,
    }),
  );
  const known = findKnownMeasurements(incoming.flat(), stored);
  return incoming.map((items) =>
    Object.fromEntries(items.filter((item) => !known.has(item)).map(({ key, value }) => [key, value])),
  );
}

/** Returns the weight of each of `entries` that is not a cast's and is not stored, or else null. */
function listNewWeights(entries: readonly CastEntry[], weights: readonly LadleWeight[]): (number | null)[] {
  const incoming = entries.map(({ times, ironT, atMs, castNo, isUntimed }) =>
    times || ironT === null ? null : { key: 'ironT', value: ironT, atMs, castNo, isTimeLoose: isUntimed },
  );
  const measurements = incoming.filter((item) => item !== null);
  const stored = weights.map(({ ironT, at, castNo, isUntimed, importId }) => ({
    key: 'ironT',
    value: ironT,
    atMs: Date.parse(at),
    castNo,
    isTimeLoose: Boolean(isUntimed) || !importId,
  }));
  const known = findKnownMeasurements(measurements, stored);
  if (stored.length > 0) for (const item of findReweighedCasts(measurements, stored)) known.add(item);
  return incoming.map((item) => (item && !known.has(item) ? item.value : null));
}

/** Returns the records that `entries` add to the log of `furnaceId`. Nothing that is stored is replaced. */
export async function planCastRecords(
  connection: SqlConnection,
  furnaceId: string,
  entries: readonly CastEntry[],
  importId: string,
): Promise<CastPlan> {
  const plan: CastPlan = { casts: [], filledCasts: [], samples: [], weights: [], knownCount: 0 };
  const stored = await readStoredLog(connection, furnaceId, entries);
  const findStoredCast = createCastFinder(stored.casts);
  const [createCastId, createSampleId, createWeightId] = [stored.casts, stored.samples, stored.weights].map(
    (records) => createIdFactory(furnaceId, records),
  );
  const [newValues, newWeights] = [
    listNewValues(entries, stored.samples),
    listNewWeights(entries, stored.weights),
  ];

  /** Returns the id of the cast of `entry`, which is stored or added. */
  function planCast(entry: CastEntry, times: CastTimes): string {
    const storedCast = findStoredCast(entry, times);
    if (storedCast) {
      const keys = FILLED_CAST_KEYS.filter(
        (key) => storedCast.closedAt && storedCast[key] === null && entry[key] !== null,
      );
      if (keys.length > 0)
        plan.filledCasts.push({
          record: { ...storedCast, ...buildRecord(keys, (key) => entry[key]) } as Cast,
          keys,
        });
      return storedCast.id;
    }
    const cast = {
      ...createCast(furnaceId, times.tapholeNo, times.openedMs),
      id: createCastId(entry),
      castNo: entry.castNo,
      slagStartedAt: times.slagStartedMs === null ? null : toIsoString(times.slagStartedMs),
      closedAt: toIsoString(times.closedMs),
      isDry: times.isDry,
      ironT: entry.ironT,
      slagT: entry.slagT,
      importId,
    };
    plan.casts.push(cast);
    return cast.id;
  }

  const countRecords = (): number =>
    plan.casts.length + plan.filledCasts.length + plan.samples.length + plan.weights.length;
  entries.forEach((entry, index) => {
    const earlierCount = countRecords();
    const castId = entry.times && planCast(entry, entry.times);
    const common = {
      furnaceId,
      at: toIsoString(entry.atMs),
      castNo: entry.castNo,
      importId,
      isUntimed: entry.isUntimed || undefined,
    };
    const [values, ironT] = [newValues[index], newWeights[index]];
    if (getKeys(values).length > 0)
      plan.samples.push({ ...common, id: createSampleId(entry), castId, values });
    if (ironT !== null) plan.weights.push({ ...common, id: createWeightId(entry), ironT });
    if (countRecords() === earlierCount) plan.knownCount += 1;
  });
  return plan;
}
