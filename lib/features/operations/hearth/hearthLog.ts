import { MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { listCastsSince, type Cast } from '@/lib/storage/tables/operations/casts';
import { listProductionRates, type ProductionRate } from '@/lib/storage/tables/operations/productionRates';
import { readShiftSettings, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import { readShiftState, type ShiftState } from '@/lib/storage/tables/operations/shiftStates';

/** The balance needs a dry cast within this window, which also bounds what is read from storage. */
export const BALANCE_WINDOW_MS = 36 * MS_PER_HOUR;

/** The stored records that the hearth balance reads. Lists are oldest first. */
export interface HearthLog {
  settings: ShiftSettings;
  state: ShiftState;
  rates: ProductionRate[];
  casts: Cast[];
}

/** Reads the records for the balance at `atMs`, without the closed casts that opened after `until`. */
export async function readHearthLog(
  connection: SqlConnection,
  furnaceId: string,
  atMs = Date.now(),
  until = MAX_TIMESTAMP,
): Promise<HearthLog> {
  const from = toIsoString(atMs - BALANCE_WINDOW_MS);
  return {
    settings: await readShiftSettings(connection, furnaceId),
    state: await readShiftState(connection, furnaceId),
    rates: await listProductionRates(connection, furnaceId, from),
    casts: await listCastsSince(connection, furnaceId, from, until),
  };
}

export function listLoggedDryTimes(casts: readonly Cast[]): number[] {
  return casts.flatMap(({ isDry, closedAt }) => (isDry && closedAt ? floorToMinute(closedAt) : []));
}

/** Returns the end of every dry cast, logged or typed. */
export function listDryTimes({ casts, state }: HearthLog): number[] {
  return [...listLoggedDryTimes(casts), ...(state.lastCastEnd ? [floorToMinute(state.lastCastEnd.at)] : [])];
}

export function getLastDryTime(log: HearthLog): number | null {
  const dryTimesMs = listDryTimes(log);
  return dryTimesMs.length > 0 ? Math.max(...dryTimesMs) : null;
}

export type TappedKey = 'ironTapped' | 'slagTapped';

/** Returns a typed tapped mass, unless it was counted from a cast other than the last dry one. */
export function getTappedEntry(log: HearthLog, key: TappedKey): ShiftState[TappedKey] {
  const entry = log.state[key];
  const sinceMs = entry?.since ? Date.parse(entry.since) : null;
  return entry && sinceMs === getLastDryTime(log) ? entry : null;
}

/** Returns the times at which the user recorded something, in ascending order. */
export function listEntryTimes({ casts, rates, state }: HearthLog): number[] {
  return [
    ...casts.flatMap((cast) => [cast.openedAt, cast.slagStartedAt, cast.confirmedAt, cast.closedAt]),
    ...[...rates, state.lastCastEnd, state.ironTapped, state.slagTapped].map((entry) => entry?.enteredAt),
  ]
    .flatMap((timestamp) => (timestamp ? floorToMinute(timestamp) : []))
    .sort((first, second) => first - second);
}

/** Returns `log` without the events after `untilMs`. */
export function truncateHearthLog({ settings, state, rates, casts }: HearthLog, untilMs: number): HearthLog {
  const isIncluded = (timestamp: string | null): boolean =>
    timestamp !== null && floorToMinute(timestamp) <= untilMs;
  const truncateEntry = <Entry extends { enteredAt: string }>(entry: Entry | null): Entry | null =>
    entry && isIncluded(entry.enteredAt) ? entry : null;
  const truncateCast = (cast: Cast): Cast => ({
    ...cast,
    slagStartedAt: isIncluded(cast.slagStartedAt) ? cast.slagStartedAt : null,
    // A later closing or confirmation shows that the cast was still running at `untilMs`.
    confirmedAt: [cast.closedAt, cast.confirmedAt].some((timestamp) => timestamp && !isIncluded(timestamp))
      ? toIsoString(untilMs)
      : cast.confirmedAt,
    closedAt: null,
    isDry: false,
    ironT: null,
    slagT: null,
  });
  return {
    settings,
    state: {
      ...state,
      lastCastEnd: truncateEntry(state.lastCastEnd),
      ironTapped: truncateEntry(state.ironTapped),
      slagTapped: truncateEntry(state.slagTapped),
    },
    rates: rates.filter((rate) => isIncluded(rate.enteredAt)),
    casts: casts
      .filter((cast) => isIncluded(cast.openedAt))
      .map((cast) => (isIncluded(cast.closedAt) ? cast : truncateCast(cast))),
  };
}
