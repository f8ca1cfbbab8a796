import { mapInTimeSlices } from '@/lib/backup/timeSlicing';
import type { SqlConnection } from '@/lib/storage/database';
import { dropDeletedData, mergeRecords, type SyncedRecord } from '@/lib/storage/recordCells';
import { readSyncedRecords, writeSyncedRecords, type SyncScope } from '@/lib/storage/syncedRecords';
import { FurnaceFileError } from './FurnaceFileError';
import type { MergeJournal } from './MergeJournal';
import { isValidRecord } from './validateRecord';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/**
 * Returns the ids that `record` claims or links to: its own, those inside it, and its `…Id` fields. The links of a
 * duplicated table are left out, because a copy may still name a record of the furnace that it was copied from.
 */
function listNamedIds({ table }: SyncScope, { id, data }: SyncedRecord): string[] {
  const links = Object.entries(table.isDuplicated ? {} : data).flatMap(([field, value]) =>
    field.endsWith('Id') && typeof value === 'string' ? value : [],
  );
  return [id, ...(id.match(UUID_PATTERN) ?? []), ...links];
}

/** Returns `records` without those that name a record of another furnace on this phone. */
async function dropForeignRecords(
  connection: SqlConnection,
  scope: SyncScope,
  records: readonly SyncedRecord[],
): Promise<SyncedRecord[]> {
  const namedIds = records.map((record) => listNamedIds(scope, record));
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT record_id AS id FROM sync_records
     WHERE record_id IN (SELECT value FROM json_each(?)) AND furnace_id <> ? AND deleted_data IS NULL`,
    [JSON.stringify([...new Set(namedIds.flat())]), scope.furnaceId],
  );
  const foreignIds = new Set(rows.map(({ id }) => id));
  return records.filter(
    (record, index) => record.deletion || !namedIds[index].some((id) => foreignIds.has(id)),
  );
}

/** Merges the received `records` of one table, and returns how many were left out as another furnace's. */
export async function mergeBatch(
  connection: SqlConnection,
  scope: SyncScope,
  records: readonly SyncedRecord[],
  journal: MergeJournal,
): Promise<number> {
  const { table } = scope;
  const validities = await mapInTimeSlices(records, (record) => isValidRecord(scope, record));
  if (validities.includes(false) || new Set(records.map(({ id }) => id)).size < records.length)
    throw new FurnaceFileError('damaged');
  const ownRecords = await dropForeignRecords(connection, scope, records);
  const storedRecords = await readSyncedRecords(
    connection,
    scope,
    ownRecords.map(({ id }) => id),
  );
  const changedRecords = await mapInTimeSlices(ownRecords, (incoming) => {
    const stored = storedRecords.get(incoming.id);
    const merged = stored ? mergeRecords(table.name, stored, incoming) : incoming;
    if (merged === stored) return [];
    // Two valid copies can merge into an invalid record only if one was forged, such as a plan of another kind.
    if (
      stored &&
      !isValidRecord(scope, dropDeletedData(merged)) &&
      isValidRecord(scope, dropDeletedData(stored))
    )
      throw new FurnaceFileError('damaged');
    journal.noteWrite(table, stored, merged);
    return [merged];
  });
  await writeSyncedRecords(connection, scope, changedRecords.flat());
  return records.length - ownRecords.length;
}
