import { findFutureTimeError, floorToMinute, formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord, saveRecords } from '@/lib/storage/records';
import { HEARTH_READINGS_TABLE } from '@/lib/storage/tables/operations/hearthReadings';
import { PRODUCTION_RATES_TABLE, type ProductionRate } from '@/lib/storage/tables/operations/productionRates';
import { updateShiftState, type ShiftState } from '@/lib/storage/tables/operations/shiftStates';
import { evaluateHearth } from './evaluateHearth';
import { getLastDryTime, listLoggedDryTimes, type HearthLog, type TappedKey } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** An edit within this interval of the previous one continues it, as the digits of one number do. */
const EDIT_INTERVAL_MS = 30_000;

/** The part of the log that the hearth screen's fields edit. */
export type HearthEntries = Pick<HearthLog, 'state' | 'rates'>;

/**
 * Adds a rate that starts at `nowMs`. It overwrites the rate that is still being typed, and any rate
 * after `nowMs`, which was entered before the clock was set back and would later override it.
 */
export function setProductionRate(
  { state, rates }: HearthEntries,
  productionTph: number | null,
  nowMs = Date.now(),
): HearthEntries {
  const now = toIsoString(nowMs);
  const rate = { id: createId(), furnaceId: state.furnaceId, productionTph, at: now, enteredAt: now };
  const isOverwritten = ({ at }: ProductionRate): boolean => nowMs - Date.parse(at) <= EDIT_INTERVAL_MS;
  if (!rates.some(isOverwritten)) return { state, rates: [...rates, rate] };
  return { state, rates: rates.map((other) => (isOverwritten(other) ? { ...rate, id: other.id } : other)) };
}

export function setTappedMass(
  log: HearthLog,
  key: TappedKey,
  massT: number | null,
  nowMs = Date.now(),
): HearthEntries {
  const lastDryMs = getLastDryTime(log);
  const since = lastDryMs === null ? null : toIsoString(lastDryMs);
  const entry = massT === null ? null : { massT, since, enteredAt: toIsoString(nowMs) };
  return { rates: log.rates, state: { ...log.state, [key]: entry } };
}

/**
 * Sets the end of the last dry cast. Tapped masses were counted from the previous one and are
 * cleared, unless the user typed them between `atMs` and `nowMs` while the hearth had no level.
 */
export function setLastCastEnd(
  { state, rates }: HearthEntries,
  atMs: number,
  hasLevel: boolean,
  nowMs = Date.now(),
): HearthEntries {
  const at = toIsoString(atMs);
  const now = toIsoString(nowMs);
  const rebaseEntry = (entry: ShiftState[TappedKey]): ShiftState[TappedKey] =>
    entry && !hasLevel && entry.enteredAt > at && entry.enteredAt <= now ? { ...entry, since: at } : null;
  return {
    rates,
    state: {
      ...state,
      lastCastEnd: { at, enteredAt: now },
      ironTapped: rebaseEntry(state.ironTapped),
      slagTapped: rebaseEntry(state.slagTapped),
    },
  };
}

/** Returns the message for a last cast end that contradicts the clock or the cast log, or null. */
export function findLastCastEndError({ casts }: HearthLog, atMs: number, nowMs: number): string | null {
  const loggedDryMs = Math.max(...listLoggedDryTimes(casts));
  const openCast = casts.find((cast) => cast.closedAt === null && floorToMinute(cast.openedAt) < atMs);
  const futureTimeError = findFutureTimeError(atMs, nowMs);
  if (futureTimeError) return futureTimeError;
  if (atMs < loggedDryMs)
    return `The cast log has a later dry cast, closed at ${formatRelativeTime(loggedDryMs, nowMs)}. Edit it there.`;
  return openCast ? `Taphole ${openCast.tapholeNo} is still open in the cast log. Close it first.` : null;
}

/** Stores the typed entries of `log`, and the reading that they give. Consecutive edits leave one reading. */
export async function saveHearthEntries(
  connection: SqlConnection,
  log: HearthLog,
  settings: HearthSettings,
): Promise<void> {
  const nowMs = Date.now();
  const { furnaceId, lastCastEnd, ironTapped, slagTapped } = log.state;
  await updateShiftState(connection, furnaceId, { lastCastEnd, ironTapped, slagTapped });
  await saveRecords(connection, PRODUCTION_RATES_TABLE, log.rates);

  const { level, lastDryMs, status } = evaluateHearth(log, settings, floorToMinute(nowMs));
  if (!level || lastDryMs === null) return;
  await connection.runAsync(
    'DELETE FROM hearth_readings WHERE furnace_id = ? AND created_at BETWEEN ? AND ?',
    [furnaceId, toIsoString(nowMs - EDIT_INTERVAL_MS), toIsoString(nowMs)],
  );
  await saveRecord(connection, HEARTH_READINGS_TABLE, {
    id: createId(),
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
