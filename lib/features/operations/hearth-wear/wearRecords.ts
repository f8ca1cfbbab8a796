import type { TimeRange } from '@/lib/charts/trendRange';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import { isFutureTime, listClockViews, MAX_READING_AGE_MS } from '@/lib/engine/operations/cooling/readingAge';
import type { WearReading } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import {
  EMPTY_WEAR_HISTORY,
  extendWearHistory,
  type WearHistory,
} from '@/lib/engine/operations/hearth-wear/wearHistory';
import { hasLoggedStop } from '@/lib/features/operations/cooling/readCoolingRecords';
import { createId } from '@/lib/storage/createId';
import type { DatabaseOperation, SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { deleteRecord, listRecords, readFurnaceRecord, saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listItemRounds, ROUND_ORDER } from '@/lib/storage/tables/operations/roundRecords';
import {
  WEAR_EVENTS_TABLE,
  WEAR_ROUNDS_TABLE,
  type WearEvent,
  type WearRound,
} from '@/lib/storage/tables/operations/wearRounds';
import {
  WEAR_POINTS_TABLE,
  WEAR_SETTINGS_TABLE,
  type WearPoint,
  type WearSettings,
} from '@/lib/storage/tables/operations/wearSetup';
import { createReadingConverter, selectCountedReadings, type RoundWearReading } from './countedReadings';
import { readMissingRoundKeys, ROUND_KEY_LENGTH } from './missingRounds';
import { resolveRadius, resolveWearPoints, type WearSetup } from './resolveWearPoints';

export interface WearRecords extends WearSetup {
  /** The events, oldest first. */
  events: readonly WearEvent[];
  /** The histories by point key. */
  histories: Readonly<Record<string, WearHistory>>;
  /** The time of the last round that holds no past highs. */
  lastRoundMs: number | null;
  /** The delay log has the blast off within two days of a current reading. */
  isNearStop: boolean;
  /** The number of rounds that another phone has and this one lacks. */
  missingRoundCount: number;
}

type WearSources = Omit<WearRecords, 'histories' | 'lastRoundMs' | 'isNearStop' | 'missingRoundCount'>;
type HistoryIndex = NonNullable<WearSettings['historyIndex']>;

/** Raise it with any change to which readings `extendWearHistory` keeps, so that stored indexes are rebuilt. */
const HISTORY_METHOD_VERSION = 1;
/** The index ends this long ago, so that a correction or a handover of recent rounds leaves it valid. */
const INDEX_LAG_MS = 3 * MS_PER_DAY;
/** An imported round holds one day, which a clock change can lengthen. */
const MAX_ROUND_SPAN_MS = 25 * MS_PER_HOUR;
const STOP_SETTLING_MS = 2 * MS_PER_DAY;
const MAX_TIME_MS = Date.parse(MAX_TIMESTAMP);

export async function readWearSetup(connection: SqlConnection, furnace: Furnace): Promise<WearSetup> {
  return {
    furnace,
    settings: await readFurnaceRecord(connection, WEAR_SETTINGS_TABLE, furnace.id),
    points: await listRecords(connection, WEAR_POINTS_TABLE, 'WHERE furnace_id = ? ORDER BY id', [
      furnace.id,
    ]),
  };
}

async function readWearSources(
  connection: SqlConnection,
  furnace: Furnace,
  nowMs: number,
  untilMs: number,
): Promise<WearSources> {
  const events = await listRecords(
    connection,
    WEAR_EVENTS_TABLE,
    'WHERE furnace_id = ? AND at < ? ORDER BY at, id',
    [furnace.id, toIsoString(untilMs)],
  );
  // A repair counts only once it has happened.
  return {
    ...(await readWearSetup(connection, furnace)),
    events: events.filter(({ kind, at }) => kind !== 'repair' || !isFutureTime(Date.parse(at), nowMs)),
  };
}

/** Returns a text that differs whenever anything does that the histories up to `cutoffMs` follow from. */
async function describeIndexBasis(
  connection: SqlConnection,
  sources: WearSources,
  cutoffMs: number,
): Promise<string> {
  const { furnace, settings, points, events } = sources;
  const [{ roundIds }] = await connection.getAllAsync<{ roundIds: string | null }>(
    `SELECT group_concat(substr(id, -${ROUND_KEY_LENGTH}), '') AS roundIds FROM (SELECT id FROM wear_readings WHERE furnace_id = ? AND at < ? ORDER BY at, id)`,
    [furnace.id, toIsoString(cutoffMs)],
  );
  return JSON.stringify([
    HISTORY_METHOD_VERSION,
    [settings.wall, settings.bottom, resolveRadius(sources)],
    points.map(({ key, part, inputs }) => [
      key,
      part,
      inputs.coldDepthMm,
      inputs.hotDepthMm,
      inputs.carbonMm,
    ]),
    events.filter(({ kind }) => kind === 'repair' || kind === 'exclusion'),
    roundIds,
  ]);
}

/** Returns the stored index if it ends by `latestCutoffMs` and nothing that it follows from has changed. */
async function findValidIndex(
  connection: SqlConnection,
  sources: WearSources,
  latestCutoffMs: number,
): Promise<HistoryIndex | null> {
  const index = sources.settings.historyIndex;
  if (!index || index.cutoffMs > latestCutoffMs) return null;
  return index.basis === (await describeIndexBasis(connection, sources, index.cutoffMs)) ? index : null;
}

/** Returns each point's history up to `untilMs`: that of `index`, extended by the readings after it. */
async function buildHistories(
  connection: SqlConnection,
  sources: WearSources,
  index: HistoryIndex | null,
  { nowMs, untilMs }: { nowMs: number; untilMs: number },
): Promise<Record<string, WearHistory>> {
  const fromMs = index?.cutoffMs ?? -Infinity;
  const rounds = await listRecords(
    connection,
    WEAR_ROUNDS_TABLE,
    `WHERE furnace_id = ? AND at >= ? AND at < ? ORDER BY ${ROUND_ORDER}`,
    [sources.furnace.id, index ? toIsoString(fromMs - MAX_ROUND_SPAN_MS) : '', toIsoString(untilMs)],
  );
  const converters = rounds.map(createReadingConverter);
  const entries = resolveWearPoints(sources).map(({ point: { key }, model }) => {
    const readings: WearReading[] = [];
    for (let roundIndex = 0; roundIndex < rounds.length; roundIndex += 1) {
      const values = rounds[roundIndex].readings[key];
      const reading = values && converters[roundIndex](values);
      if (reading && reading.atMs >= fromMs && reading.atMs < untilMs) readings.push(reading);
    }
    const history = index?.histories[key] ?? EMPTY_WEAR_HISTORY;
    return [
      key,
      extendWearHistory(model, history, selectCountedReadings(readings, sources.events, key), nowMs),
    ];
  });
  return Object.fromEntries(entries);
}

/**
 * Reads what the state at `nowMs` follows from. A past report passes `untilMs`, to leave out later records.
 * A stored index names the few older readings that decide each point. Without a valid one, every reading is
 * read, with the same result.
 */
export async function readWearRecords(
  connection: SqlConnection,
  furnace: Furnace,
  nowMs: number,
  untilMs = MAX_TIME_MS,
): Promise<WearRecords> {
  const sources = await readWearSources(connection, furnace, nowMs, untilMs);
  const index = await findValidIndex(connection, sources, Math.min(nowMs, untilMs));
  const histories =
    sources.points.length > 0 ? await buildHistories(connection, sources, index, { nowMs, untilMs }) : {};
  const timesMs = Object.values(histories).flatMap(
    ({ recent }) => listClockViews(recent, nowMs)[0].at(-1)?.atMs ?? [],
  );
  const isNearStop = await hasLoggedStop(
    connection,
    furnace.id,
    nowMs - MAX_READING_AGE_MS - STOP_SETTLING_MS,
    nowMs,
  );
  return {
    ...sources,
    histories,
    isNearStop,
    missingRoundCount: (await readMissingRoundKeys(connection, furnace.id)).length,
    lastRoundMs: timesMs.length > 0 ? Math.max(...timesMs) : null,
  };
}

/** Rebuilds or extends the history index, unless it is current or the furnace has no point. */
export async function updateHistoryIndex(connection: SqlConnection, furnace: Furnace): Promise<void> {
  const nowMs = Date.now();
  const cutoffMs = Math.floor((nowMs - INDEX_LAG_MS) / MS_PER_DAY) * MS_PER_DAY;
  const sources = await readWearSources(connection, furnace, nowMs, MAX_TIME_MS);
  const index = await findValidIndex(connection, sources, cutoffMs);
  if (index?.cutoffMs === cutoffMs || sources.points.length === 0) return;
  const histories = await buildHistories(connection, sources, index, { nowMs, untilMs: cutoffMs });
  const basis = await describeIndexBasis(connection, sources, cutoffMs);
  await saveRecord(connection, WEAR_SETTINGS_TABLE, {
    ...sources.settings,
    historyIndex: { cutoffMs, basis, histories },
  });
}

/** Returns `operation` followed by the update of the history index. Every write of the tool's tables uses it. */
export function withIndexUpdate(
  furnace: Furnace,
  operation: DatabaseOperation<unknown>,
): DatabaseOperation<void> {
  return async (connection) => {
    await operation(connection);
    await updateHistoryIndex(connection, furnace);
  };
}

/** Replaces `previous` by `corrected`, or deletes it, and records the `reason` with the readings that changed. */
export async function correctWearRound(
  connection: SqlConnection,
  previous: WearRound,
  corrected: WearRound | null,
  reason: string,
): Promise<void> {
  const isReplaced = (key: string): boolean =>
    JSON.stringify(previous.readings[key]) !== JSON.stringify(corrected?.readings[key]);
  await deleteRecord(connection, WEAR_ROUNDS_TABLE, previous.id);
  if (corrected) await saveRecord(connection, WEAR_ROUNDS_TABLE, { ...corrected, id: createId() });
  await saveRecord(connection, WEAR_EVENTS_TABLE, {
    id: createId(),
    furnaceId: previous.furnaceId,
    kind: 'correction',
    at: new Date().toISOString(),
    note: reason,
    roundAt: previous.at,
    replacedReadings: buildRecord(
      getKeys(previous.readings).filter(isReplaced),
      (key) => previous.readings[key],
    ),
  });
}

/** Returns the readings of one point in `range`, with the id of each one's round. Nothing is excluded yet. */
export async function listPointReadings(
  connection: SqlConnection,
  point: WearPoint,
  range: TimeRange,
): Promise<RoundWearReading[]> {
  const rounds = await listItemRounds(connection, WEAR_ROUNDS_TABLE, point, range, [
    'waterC',
    'isNearStop',
    'coversUntil',
  ]);
  return rounds.map((round) => ({ ...createReadingConverter(round)(round.values), roundId: round.id }));
}
