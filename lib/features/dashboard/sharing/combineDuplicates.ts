import type { SqlConnection } from '@/lib/storage/database';
import { absorbDuplicate, markCombined, type SyncedRecord } from '@/lib/storage/recordCells';
import { readSyncedRecords, writeSyncedRecords, type SyncScope } from '@/lib/storage/syncedRecords';
import { INTERVAL_LOGS, isSameEvent, listOverlaps } from './intervalLogs';
import { MergeJournal } from './MergeJournal';

interface CombinationContext {
  connection: SqlConnection;
  scope: SyncScope;
  journal: MergeJournal;
}

async function findSyncedRecord(
  { connection, scope }: CombinationContext,
  id: string,
): Promise<SyncedRecord | undefined> {
  return (await readSyncedRecords(connection, scope, [id])).get(id);
}

async function replaceRecord(
  { connection, scope, journal }: CombinationContext,
  stored: SyncedRecord,
  next: SyncedRecord,
): Promise<void> {
  if (next === stored) return;
  journal.noteWrite(scope.table, stored, next);
  await writeSyncedRecords(connection, scope, [next]);
}

/** Gives the values of the combined record `duplicateId` to the one that replaced it, and on along the chain. */
async function absorbRecord(context: CombinationContext, duplicateId: string): Promise<void> {
  const { table } = context.scope;
  const duplicate = await findSyncedRecord(context, duplicateId);
  if (typeof duplicate?.deletion !== 'string') return;
  const survivor = await findSyncedRecord(context, duplicate.deletion);
  if (!survivor) return;
  await replaceRecord(context, survivor, absorbDuplicate(table.name, survivor, duplicate));
  context.journal.noteCombination(table, duplicate, survivor);
  await absorbRecord(context, survivor.id);
}

/** Returns the combined records that changed in this merge, or whose survivor did. */
async function listChangedDuplicateIds({ connection, scope }: CombinationContext): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT duplicate.record_id AS id FROM sync_records AS duplicate JOIN sync_records AS survivor
       ON (survivor.record_id, survivor.table_name, survivor.furnace_id) = (duplicate.replaced_by, ?2, ?1)
     WHERE duplicate.furnace_id = ?1 AND duplicate.table_name = ?2 AND duplicate.deleted_data IS NOT NULL
       AND (SELECT sequence FROM sync_state) IN (duplicate.sequence, survivor.sequence)`,
    [scope.furnaceId, scope.table.name],
  );
  return rows.map(({ id }) => id);
}

/**
 * Makes one record of each cast or delay that two phones logged. The smaller id survives, so that two phones never
 * delete both, and their fields merge as two copies of one record would. A later edit of the duplicate still reaches
 * the survivor. Call it with the sync triggers suspended.
 */
export async function combineDuplicates(
  connection: SqlConnection,
  furnaceId: string,
  journal: MergeJournal,
): Promise<void> {
  for (const log of INTERVAL_LOGS) {
    const context = { connection, scope: { table: log.table, furnaceId }, journal };
    for (const id of await listChangedDuplicateIds(context)) await absorbRecord(context, id);
    const overlaps = await listOverlaps(connection, log, furnaceId, journal.listTouchedIds(log.table));
    for (const { first, second } of overlaps.filter(isSameEvent)) {
      const duplicate = await findSyncedRecord(context, second.id);
      if (!duplicate || duplicate.deletion) continue;
      await replaceRecord(context, duplicate, markCombined(duplicate, first.id));
      await absorbRecord(context, second.id);
    }
  }
}
