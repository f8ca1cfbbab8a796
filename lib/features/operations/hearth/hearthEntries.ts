import { MS_PER_MINUTE } from '@/lib/core/constants';
import { findFutureTimeError, floorToMinute, formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, saveRecord, saveRecordChanges } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { HEARTH_ENTRIES_TABLE, type HearthEntry } from '@/lib/storage/tables/operations/hearthEntries';
import { HEARTH_READINGS_TABLE, type HearthReading } from '@/lib/storage/tables/operations/hearthReadings';
import { PRODUCTION_RATES_TABLE, type ProductionRate } from '@/lib/storage/tables/operations/productionRates';
import { SHIFT_SETTINGS_TABLE, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import { READING_INTERVAL_MS } from './buildHearthEvents';
import { evaluateHearth } from './evaluateHearth';
import {
  getCastKey,
  getLastDryTime,
  listDryEntries,
  readHearthLog,
  type HearthLog,
  type Liquid,
} from './hearthLog';
import { resolveHearthSettings, type HearthSettings } from './resolveHearthSettings';

/** An edit within this interval of the previous one continues it, as the digits of one number do. */
const EDIT_INTERVAL_MS = 30_000;
/** The shortest time between dry casts. A closer entry corrects the previous one. */
const MIN_DRY_INTERVAL_MS = 20 * MS_PER_MINUTE;

/** The id and time of a typed value. They are created outside an update, which must be pure. */
export interface EditStamp {
  id: string;
  nowMs: number;
}

export function createEditStamp(nowMs = Date.now()): EditStamp {
  return { id: createId(), nowMs };
}

function createEntry(log: HearthLog, kind: HearthEntry['kind'], { id, nowMs }: EditStamp): HearthEntry {
  const now = toIsoString(nowMs);
  return {
    id,
    furnaceId: log.settings.furnaceId,
    kind,
    at: now,
    enteredAt: now,
    massT: null,
    castKey: '',
    hearth: null,
  };
}

/** Returns whether a record at `at` is still being typed, or was entered before the clock was set back. */
function isOverwritten(at: string, { nowMs }: EditStamp): boolean {
  return nowMs - Date.parse(at) <= EDIT_INTERVAL_MS;
}

/** Adds a rate that starts now. */
export function setProductionRate(log: HearthLog, productionTph: number | null, stamp: EditStamp): HearthLog {
  const now = toIsoString(stamp.nowMs);
  const id = log.rates.find(({ at }) => isOverwritten(at, stamp))?.id ?? stamp.id;
  const rate = { id, furnaceId: log.settings.furnaceId, productionTph, at: now, enteredAt: now };
  return { ...log, rates: [...log.rates.filter(({ at }) => !isOverwritten(at, stamp)), rate] };
}

/** Logs the mass of `liquid` tapped since the last dry cast. Null removes the masses typed since then. */
export function setTappedMass(
  log: HearthLog,
  liquid: Liquid,
  massT: number | null,
  stamp: EditStamp,
): HearthLog {
  const lastDryMs = getLastDryTime(log) ?? -Infinity;
  const replacedEntries = log.entries.filter(
    ({ kind, at }) =>
      kind === liquid && (massT === null ? Date.parse(at) >= lastDryMs : isOverwritten(at, stamp)),
  );
  const entries = log.entries.filter((entry) => !replacedEntries.includes(entry));
  if (massT === null) return { ...log, entries };
  const entry = createEntry(log, liquid, { ...stamp, id: replacedEntries.at(0)?.id ?? stamp.id });
  return { ...log, entries: [...entries, { ...entry, massT, castKey: getCastKey(log, liquid, entry.at) }] };
}

/** Returns the typed dry time that picking `atMs` corrects, or null when `atMs` is another cast. */
function findCorrectedEntry(log: HearthLog, atMs: number, nowMs: number): HearthEntry | null {
  const entry = listDryEntries(log).at(-1);
  if (!entry || floorToMinute(entry.at) !== getLastDryTime(log)) return null;
  const isRecent = nowMs - Date.parse(entry.enteredAt) <= READING_INTERVAL_MS;
  return isRecent || atMs < Date.parse(entry.at) + MIN_DRY_INTERVAL_MS ? entry : null;
}

/**
 * Logs or corrects the end of the last dry cast. A mass typed after a new dry cast was counted from the
 * previous one and is removed, unless the hearth had no level to count from.
 */
export function setLastCastEnd(log: HearthLog, atMs: number, hasLevel: boolean, stamp: EditStamp): HearthLog {
  const correctedEntry = findCorrectedEntry(log, atMs, stamp.nowMs);
  const entry = {
    ...createEntry(log, 'dry', { ...stamp, id: correctedEntry?.id ?? stamp.id }),
    at: toIsoString(atMs),
  };
  const isObsolete = ({ id, kind, at, enteredAt }: HearthEntry): boolean =>
    id === entry.id ||
    enteredAt > entry.enteredAt ||
    (kind !== 'dry' && at >= entry.at && hasLevel && !correctedEntry);
  const entries = [...log.entries.filter((other) => !isObsolete(other)), entry];
  return { ...log, entries: entries.sort((first, second) => first.at.localeCompare(second.at)) };
}

/** Marks the furnace as stopped or not followed, until the next entry. */
export function pauseHearth(log: HearthLog, kind: 'stopped' | 'unfollowed', stamp: EditStamp): HearthLog {
  return {
    ...log,
    entries: [...log.entries.filter(({ at }) => !isOverwritten(at, stamp)), createEntry(log, kind, stamp)],
  };
}

/** Returns the message for a last cast end that contradicts the clock or the log, or null. */
export function findLastCastEndError(log: HearthLog, atMs: number, nowMs: number): string | null {
  const correctedEntry = findCorrectedEntry(log, atMs, nowMs);
  const entries = log.entries.filter(
    (entry) => entry !== correctedEntry && floorToMinute(entry.enteredAt) <= nowMs,
  );
  const otherDryMs = getLastDryTime({ ...log, entries }) ?? -Infinity;
  const openCast = log.casts.find((cast) => cast.closedAt === null && floorToMinute(cast.openedAt) < atMs);
  const futureTimeError = findFutureTimeError(atMs, nowMs);
  if (futureTimeError) return futureTimeError;
  if (atMs < otherDryMs)
    return `The cast log has a later dry cast, closed at ${formatRelativeTime(otherDryMs, nowMs)}. Edit it there.`;
  return openCast ? `Taphole ${openCast.tapholeNo} is still open in the cast log. Close it first.` : null;
}

export async function readHearthSettings(
  connection: SqlConnection,
  shiftSettings: ShiftSettings,
): Promise<HearthSettings> {
  const furnaceBurden = await findFurnaceBurden(connection, shiftSettings.furnaceId);
  if (!furnaceBurden) throw new Error(`Furnace ${shiftSettings.furnaceId} does not exist.`);
  return resolveHearthSettings(furnaceBurden, shiftSettings);
}

/** Stores the reading that `log` gives now. Consecutive edits leave one reading. */
async function saveReading(
  connection: SqlConnection,
  log: HearthLog,
  settings: HearthSettings,
): Promise<void> {
  const nowMs = Date.now();
  const { furnaceId } = log.settings;
  const { level, lastDryMs, status } = evaluateHearth(log, settings, floorToMinute(nowMs));
  if (!level || lastDryMs === null) return;
  const [previousReading] = await connection.getAllAsync<{ id: string } | undefined>(
    'SELECT id FROM hearth_readings WHERE furnace_id = ? AND created_at BETWEEN ? AND ?',
    [furnaceId, toIsoString(nowMs - EDIT_INTERVAL_MS), toIsoString(nowMs)],
  );
  await saveRecord(connection, HEARTH_READINGS_TABLE, {
    id: previousReading?.id ?? createId(),
    furnaceId,
    productionTph: level.productionTph,
    lastCastEnd: toIsoString(lastDryMs),
    tappedT: level.ironTappedT,
    slagTappedT: level.slagTappedT,
    levelM: level.ironLevelM,
    slagLayerM: level.slagLayerM,
    levelPct: level.levelPct,
    status: status ?? level.status,
    resolved: settings,
    createdAt: toIsoString(nowMs),
  });
}

async function saveHearthLog(connection: SqlConnection, log: HearthLog, previous: HearthLog): Promise<void> {
  if (log.settings !== previous.settings) await saveRecord(connection, SHIFT_SETTINGS_TABLE, log.settings);
  if (log.entries === previous.entries && log.rates === previous.rates) return;
  const hearth = await readHearthSettings(connection, log.settings);
  const entries = log.entries.map((entry) =>
    previous.entries.includes(entry) ? entry : { ...entry, hearth },
  );
  await saveRecordChanges(connection, HEARTH_ENTRIES_TABLE, entries, previous.entries);
  await saveRecordChanges(connection, PRODUCTION_RATES_TABLE, log.rates, previous.rates);
  await saveReading(connection, log, hearth);
}

/** An update may change the settings, entries and rates. Casts have their own writes. */
export function selectHearthLog(furnaceId: string): RecordSource<HearthLog> {
  return {
    key: ['hearthLog', furnaceId],
    findValue: (connection) => readHearthLog(connection, furnaceId),
    saveValue: saveHearthLog,
  };
}

/** Deletes `reading`, and the production rate that was typed with it. */
export async function deleteReading(
  connection: SqlConnection,
  { id, furnaceId, createdAt, productionTph }: HearthReading,
): Promise<void> {
  await deleteRecord(connection, HEARTH_READINGS_TABLE, id);
  await connection.runAsync(
    `DELETE FROM production_rates WHERE furnace_id = ? AND data ->> 'productionTph' = ? AND data ->> 'enteredAt' BETWEEN ? AND ?`,
    [furnaceId, productionTph, toIsoString(Date.parse(createdAt) - READING_INTERVAL_MS), createdAt],
  );
}

/** Makes the latest `rate` apply from `atMs`, and deletes the rates that it then supersedes. */
export async function moveProductionRate(
  connection: SqlConnection,
  rate: ProductionRate,
  atMs: number,
): Promise<void> {
  const at = toIsoString(atMs);
  await connection.runAsync('DELETE FROM production_rates WHERE furnace_id = ? AND at >= ?', [
    rate.furnaceId,
    at,
  ]);
  await saveRecord(connection, PRODUCTION_RATES_TABLE, { ...rate, at });
}
