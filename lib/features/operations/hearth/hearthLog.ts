import { KG_PER_TONNE, MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { readRecentDays } from '@/lib/features/operations/days/resolveDays';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { findRecord } from '@/lib/storage/records';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { listCastsSince, type Cast } from '@/lib/storage/tables/operations/casts';
import { listDelays, type Delay } from '@/lib/storage/tables/operations/delays';
import { listHearthEntries, type HearthEntry } from '@/lib/storage/tables/operations/hearthEntries';
import { listProductionRates, type ProductionRate } from '@/lib/storage/tables/operations/productionRates';
import { readShiftSettings, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';

/** The balance needs a dry cast within this window, which also bounds what is read from storage. */
export const BALANCE_WINDOW_MS = 36 * MS_PER_HOUR;

export type Liquid = 'iron' | 'slag';

/** The stored records that the hearth balance reads. Lists are oldest first. */
export interface HearthLog {
  settings: ShiftSettings;
  entries: HearthEntry[];
  rates: ProductionRate[];
  casts: Cast[];
  delays: Delay[];
  /** The tonnes per hour on blast of the last 7 days, which apply while no rate is entered. */
  recentOutputTph: number | null;
  /** The end of the generated history of a sample furnace. */
  sampleEndsAt?: string;
}

/** Reads the records for the balance at `atMs`, without the closed casts that opened after `until`. */
export async function readHearthLog(
  connection: SqlConnection,
  furnaceId: string,
  atMs = Date.now(),
  until = MAX_TIMESTAMP,
): Promise<HearthLog> {
  const from = toIsoString(atMs - BALANCE_WINDOW_MS);
  const furnace = await findRecord(connection, FURNACES_TABLE, furnaceId);
  const days = furnace ? await readRecentDays(connection, furnace, atMs, Date.now()) : [];
  const recentRateTph = days.at(-1)?.recentRateTph ?? null;
  return {
    settings: await readShiftSettings(connection, furnaceId),
    entries: await listHearthEntries(connection, furnaceId, from, until),
    rates: await listProductionRates(connection, furnaceId, from),
    casts: await listCastsSince(connection, furnaceId, from, until),
    delays: await listDelays(connection, furnaceId, from, until),
    recentOutputTph: recentRateTph === null ? null : Math.round(recentRateTph),
    sampleEndsAt: furnace?.sampleEndsAt,
  };
}

export function listDryEntries({ entries }: HearthLog): HearthEntry[] {
  return entries.filter(({ kind }) => kind === 'dry');
}

/** Returns the end of every dry cast, logged or typed. */
export function listDryTimes(log: HearthLog): number[] {
  return [
    ...log.casts.flatMap(({ isDry, closedAt }) => (isDry && closedAt ? floorToMinute(closedAt) : [])),
    ...listDryEntries(log).map(({ at }) => floorToMinute(at)),
  ];
}

export function getLastDryTime(log: HearthLog, untilMs = Infinity): number | null {
  const dryTimesMs = listDryTimes(log).filter((timeMs) => timeMs <= untilMs);
  return dryTimesMs.length > 0 ? Math.max(...dryTimesMs) : null;
}

/**
 * Returns a text that changes when a cast between the preceding dry cast and `at` is added, corrected or
 * deleted. It is stored in `HearthEntry.castKey`, so its form is part of the stored format.
 */
export function getCastKey(log: HearthLog, liquid: Liquid, at: string): string {
  const dryMs = getLastDryTime(log, Date.parse(at)) ?? -Infinity;
  return log.casts
    .filter(({ openedAt, closedAt }) => openedAt <= at && (!closedAt || Date.parse(closedAt) > dryMs))
    .map((cast) => {
      const massT = cast[`${liquid}T`];
      const closedAt = cast.closedAt && cast.closedAt <= at ? cast.closedAt : '';
      return `${cast.openedAt}/${closedAt}/${massT === null ? '' : Math.round(massT * KG_PER_TONNE)}`;
    })
    .sort()
    .join(';');
}

/** Returns whether the casts that the tapped mass `entry` replaced were corrected after it was typed. */
export function isTappedEntrySuperseded(log: HearthLog, entry: HearthEntry): boolean {
  return (
    (entry.kind === 'iron' || entry.kind === 'slag') &&
    entry.castKey !== getCastKey(log, entry.kind, entry.at)
  );
}

/** Returns the latest typed mass of `liquid` since the last dry cast, unless the cast log has superseded it. */
export function getTappedEntry(log: HearthLog, liquid: Liquid): HearthEntry | null {
  const lastDryMs = getLastDryTime(log) ?? -Infinity;
  const entry = log.entries.filter(({ kind, at }) => kind === liquid && Date.parse(at) >= lastDryMs).at(-1);
  return entry && !isTappedEntrySuperseded(log, entry) ? entry : null;
}

function isPauseEntry({ kind }: HearthEntry): boolean {
  return kind === 'stopped' || kind === 'unfollowed';
}

/** Returns the times at which the user recorded something about the liquids, in ascending order. */
export function listEntryTimes({ casts, rates, entries }: HearthLog): number[] {
  return [
    ...casts.flatMap((cast) => [cast.openedAt, cast.slagStartedAt, cast.confirmedAt, cast.closedAt]),
    ...[...rates, ...entries.filter((entry) => !isPauseEntry(entry))].map((entry) => entry.enteredAt),
  ]
    .flatMap((timestamp) => (timestamp ? floorToMinute(timestamp) : []))
    .sort((first, second) => first - second);
}

/** Returns the entry that marks the furnace as stopped or not followed, if it is later than `lastEntryMs`. */
export function findPauseEntry({ entries }: HearthLog, lastEntryMs: number): HearthEntry | null {
  return entries.filter((entry) => isPauseEntry(entry) && Date.parse(entry.at) >= lastEntryMs).at(-1) ?? null;
}
