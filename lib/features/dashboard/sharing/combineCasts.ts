import { MS_PER_MINUTE } from '@/lib/core/constants';
import type { SqlConnection } from '@/lib/storage/database';
import { absorbDuplicate, markCombined, type SyncedRecord } from '@/lib/storage/recordCells';
import type { Table } from '@/lib/storage/records';
import { readSyncedRecords, writeSyncedRecords } from '@/lib/storage/syncedRecords';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import type { MergeJournal } from './MergeJournal';

/** Two people who watch one taphole open log it within this interval. Evidence level: assumption. */
const MAX_OPENING_GAP_MIN = 30;
/** Casts that opened further apart are not compared. */
const SEARCH_WINDOW_H = 4;

export interface CastInterval {
  id: string;
  openedAt: string;
  closedAt: string | null;
}

/** Two casts on one taphole that are open at the same time. `first` has the smaller id. */
interface CastOverlap {
  first: CastInterval;
  second: CastInterval;
}

/**
 * Returns whether two overlapping casts are one: their overlap is over half of each, or they opened within
 * `MAX_OPENING_GAP_MIN` and it is over half of one that is closed.
 */
export function isSameCast({ first, second }: CastOverlap): boolean {
  const startsMs = [first, second].map(({ openedAt }) => Date.parse(openedAt));
  const endsMs = [first, second].map(({ closedAt }) => (closedAt ? Date.parse(closedAt) : Infinity));
  const overlapMs = Math.min(...endsMs) - Math.max(...startsMs);
  const isMostlyShared = endsMs.map((endMs, index) => 2 * overlapMs > endMs - startsMs[index]);
  const isOpenedTogether = Math.abs(startsMs[0] - startsMs[1]) <= MAX_OPENING_GAP_MIN * MS_PER_MINUTE;
  return (
    isMostlyShared.every(Boolean) ||
    (isOpenedTogether && (overlapMs === Infinity || isMostlyShared.includes(true)))
  );
}

/** Returns the overlaps of the casts `castIds` with casts that another phone created. */
export async function listCastOverlaps(
  connection: SqlConnection,
  furnaceId: string,
  castIds: readonly string[],
): Promise<CastOverlap[]> {
  const selectInterval = (alias: string): string =>
    `json_object('id', ${alias}.id, 'openedAt', ${alias}.opened_at, 'closedAt', ${alias}.closed_at)`;
  const selectCreator = (alias: string): string =>
    `(SELECT author ->> 0 FROM sync_records WHERE record_id = ${alias}.id AND table_name = 'casts' AND furnace_id = ?2)`;
  const shiftOpening = (hours: number): string =>
    `strftime('%Y-%m-%dT%H:%M:%fZ', own.opened_at, '${hours} hours')`;
  const rows = await connection.getAllAsync<Record<keyof CastOverlap, string>>(
    `SELECT DISTINCT iif(own.id < other.id, ${selectInterval('own')}, ${selectInterval('other')}) AS first,
       iif(own.id < other.id, ${selectInterval('other')}, ${selectInterval('own')}) AS second
     FROM json_each(?1) AS ids CROSS JOIN casts AS own ON own.id = ids.value
     CROSS JOIN casts AS other INDEXED BY casts_by_taphole
       ON other.furnace_id = ?2 AND other.taphole_no = own.taphole_no AND other.id <> own.id
       AND other.opened_at BETWEEN ${shiftOpening(-SEARCH_WINDOW_H)} AND ${shiftOpening(SEARCH_WINDOW_H)}
     WHERE coalesce(other.opened_at < own.closed_at, true) AND coalesce(own.opened_at < other.closed_at, true)
       AND ${selectCreator('own')} <> ${selectCreator('other')}
     ORDER BY first, second`,
    [JSON.stringify(castIds), furnaceId],
  );
  return rows.map(({ first, second }) => ({ first: JSON.parse(first), second: JSON.parse(second) }));
}

async function findCast(
  connection: SqlConnection,
  furnaceId: string,
  id: string,
): Promise<SyncedRecord | undefined> {
  return (await readSyncedRecords(connection, { table: CASTS_TABLE, furnaceId }, [id])).get(id);
}

async function writeCast(
  connection: SqlConnection,
  furnaceId: string,
  journal: MergeJournal,
  stored: SyncedRecord,
  next: SyncedRecord,
): Promise<void> {
  if (next === stored) return;
  journal.noteWrite(CASTS_TABLE, stored, next);
  await writeSyncedRecords(connection, { table: CASTS_TABLE, furnaceId }, [next]);
}

/** Gives the values of the combined cast `duplicateId` to the cast that replaced it, and on along the chain. */
async function absorbCast(
  connection: SqlConnection,
  furnaceId: string,
  journal: MergeJournal,
  duplicateId: string,
): Promise<void> {
  const duplicate = await findCast(connection, furnaceId, duplicateId);
  if (typeof duplicate?.deletion !== 'string') return;
  const survivor = await findCast(connection, furnaceId, duplicate.deletion);
  if (!survivor) return;
  await writeCast(
    connection,
    furnaceId,
    journal,
    survivor,
    absorbDuplicate(CASTS_TABLE.name, survivor, duplicate),
  );
  journal.noteCombination(CASTS_TABLE, duplicateId, survivor.id);
  await absorbCast(connection, furnaceId, journal, survivor.id);
}

/** Returns the combined casts that changed in this merge, or whose survivor did. */
async function listChangedDuplicateIds(connection: SqlConnection, furnaceId: string): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT duplicate.record_id AS id FROM sync_records AS duplicate JOIN sync_records AS survivor
       ON (survivor.record_id, survivor.table_name, survivor.furnace_id) = (duplicate.replaced_by, 'casts', ?1)
     WHERE duplicate.furnace_id = ?1 AND duplicate.table_name = 'casts' AND duplicate.deleted_data IS NOT NULL
       AND (SELECT sequence FROM sync_state) IN (duplicate.sequence, survivor.sequence)`,
    [furnaceId],
  );
  return rows.map(({ id }) => id);
}

export function listTouchedCastIds(journal: MergeJournal): string[] {
  const { addedIds, previousData } = journal.getTableJournal(CASTS_TABLE);
  return [...addedIds, ...previousData.keys()];
}

/**
 * Makes one cast of each that two phones logged. The smaller id survives, so that two phones never delete both, and
 * their fields merge as two copies of one record would. A later edit of the duplicate still reaches the survivor.
 * Call it with the sync triggers suspended.
 */
export async function combineCasts(
  connection: SqlConnection,
  furnaceId: string,
  journal: MergeJournal,
): Promise<void> {
  for (const id of await listChangedDuplicateIds(connection, furnaceId))
    await absorbCast(connection, furnaceId, journal, id);
  const overlaps = await listCastOverlaps(connection, furnaceId, listTouchedCastIds(journal));
  for (const { first, second } of overlaps.filter(isSameCast)) {
    const duplicate = await findCast(connection, furnaceId, second.id);
    if (!duplicate || duplicate.deletion) continue;
    await writeCast(connection, furnaceId, journal, duplicate, markCombined(duplicate, first.id));
    await absorbCast(connection, furnaceId, journal, second.id);
  }
}

/** Points the `castId` of every record of `tables` from a combined cast to its survivor, as an edit of this phone. */
export async function relinkCombinedCasts(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
): Promise<void> {
  const linkedTables = await connection.getAllAsync<{ name: string }>(
    `SELECT tables.value AS name FROM json_each(?) AS tables, pragma_table_xinfo(tables.value) AS columns
     WHERE columns.name = 'cast_id'`,
    [JSON.stringify(tables.map(({ name }) => name))],
  );
  for (const { name } of linkedTables)
    await connection.runAsync(
      `WITH RECURSIVE replacements (duplicate_id, survivor_id) AS (
         SELECT record_id, replaced_by FROM sync_records
         WHERE furnace_id = ?1 AND table_name = 'casts' AND deleted_data IS NOT NULL AND replaced_by IS NOT NULL
         UNION SELECT duplicate_id, replaced_by FROM replacements JOIN sync_records
           ON record_id = survivor_id AND table_name = 'casts' AND furnace_id = ?1 AND replaced_by IS NOT NULL)
       UPDATE ${name} SET data = json_set(data, '$.castId', survivor_id)
       FROM (SELECT duplicate_id, min(survivor_id) AS survivor_id FROM replacements GROUP BY duplicate_id)
       WHERE furnace_id = ?1 AND cast_id = duplicate_id`,
      [furnaceId],
    );
}
