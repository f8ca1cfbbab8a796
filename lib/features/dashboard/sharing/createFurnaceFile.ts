import { mapInTimeSlices } from '@/lib/backup/timeSlicing';
import { sumBy } from '@/lib/core/arithmetic';
import { toIsoString } from '@/lib/display/clockTime';
import { listOmittedRoundKeys } from '@/lib/features/operations/hearth-wear/missingRounds';
import type { Database, SqlConnection } from '@/lib/storage/database';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { dropDeletedData, type SyncedRecord } from '@/lib/storage/recordCells';
import { findRecord, ignoreUnreadableRecord, type Table } from '@/lib/storage/records';
import { countSyncedRecords, readSyncedRecordsJson } from '@/lib/storage/syncedRecords';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { WEAR_ROUNDS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { WEAR_SETTINGS_TABLE } from '@/lib/storage/tables/operations/wearSetup';
import { readPreferences } from '@/lib/storage/tables/system/preferences';
import { BATCH_RECORD_COUNT, encodeFurnaceFile, MAX_FURNACE_FILE_BYTES } from './furnaceFile';
import { FurnaceFileError } from './FurnaceFileError';
import { selectSentRecords, type FileExtent } from './selectSentRecords';
import { isValidRecord, REQUIRED_TABLES } from './validateRecord';

export interface SharingContext {
  database: Database;
  tables: readonly Table[];
}

export interface CreatedFurnaceFile {
  bytes: Uint8Array;
  /** The records that were left out because they do not match their schema. */
  unreadableCount: number;
}

interface StoredBatch {
  table: Table;
  idCount: number;
  recordsJson: string;
}

async function readBatches(
  connection: SqlConnection,
  furnaceId: string,
  idsByTable: Map<Table, string[]>,
): Promise<StoredBatch[]> {
  const batches: StoredBatch[] = [];
  for (const [table, allIds] of idsByTable) {
    for (let offset = 0; offset < allIds.length; offset += BATCH_RECORD_COUNT) {
      const ids = allIds.slice(offset, offset + BATCH_RECORD_COUNT);
      const recordsJson = await readSyncedRecordsJson(connection, { table, furnaceId }, ids);
      batches.push({ table, idCount: ids.length, recordsJson });
    }
  }
  return batches;
}

/** Returns the wear settings `record` with a blank history index. Each phone keeps its own, for the rounds that it has. */
function dropHistoryIndex(record: SyncedRecord): SyncedRecord {
  const omitIndex = <Value>(fields: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(fields).filter(([path]) => path !== 'historyIndex'));
  return { ...record, data: omitIndex(record.data), versions: omitIndex(record.versions) };
}

/** Returns the line of `batch` in the file. */
function encodeBatch(
  { table, idCount, recordsJson }: StoredBatch,
  furnaceId: string,
): { line: string; unreadableCount: number } {
  const storedRecords: SyncedRecord[] = JSON.parse(recordsJson);
  const records = storedRecords
    .map(dropDeletedData)
    .map((record) => (table === WEAR_SETTINGS_TABLE ? dropHistoryIndex(record) : record))
    .filter((record) => isValidRecord({ table, furnaceId }, record));
  if (records.length === 0 && REQUIRED_TABLES.includes(table))
    throw new FurnaceFileError('unreadableFurnace');
  return {
    line: JSON.stringify({ tableName: table.name, records }),
    unreadableCount: idCount - records.length,
  };
}

/** Returns the file that hands `furnaceId` to another phone. Only its reads hold the database. */
export async function createFurnaceFile(
  { database, tables }: SharingContext,
  furnaceId: string,
  extent: FileExtent,
): Promise<CreatedFurnaceFile> {
  const { batches, recordCount, senderName, omittedWearRoundKeys } = await database.read(
    async (connection) => {
      const furnace = await findRecord(connection, FURNACES_TABLE, furnaceId).catch(ignoreUnreadableRecord);
      if (!furnace) throw new FurnaceFileError('unreadableFurnace');
      if (furnace.isSample || furnace.isExercise) throw new FurnaceFileError('sampleFurnace');
      const idsByTable = await selectSentRecords(connection, tables, furnace, extent);
      return {
        batches: await readBatches(connection, furnaceId, idsByTable),
        omittedWearRoundKeys: await listOmittedRoundKeys(
          connection,
          furnaceId,
          idsByTable.get(WEAR_ROUNDS_TABLE) ?? [],
        ),
        recordCount: await countSyncedRecords(connection, furnaceId),
        senderName: (await readPreferences(connection)).userName,
      };
    },
  );
  const encodedBatches = await mapInTimeSlices(batches, (batch) => encodeBatch(batch, furnaceId));
  const unreadableCount = sumBy(encodedBatches, (batch) => batch.unreadableCount);
  const header = {
    formatVersion: FORMAT_VERSION,
    furnaceId,
    senderName,
    sentAt: toIsoString(Date.now()),
    totalRecordCount: recordCount - unreadableCount,
    omittedWearRoundKeys,
  };
  const bytes = await encodeFurnaceFile(
    header,
    encodedBatches.map(({ line }) => line),
  );
  if (bytes.length > MAX_FURNACE_FILE_BYTES) throw new FurnaceFileError('tooLarge');
  return { bytes, unreadableCount };
}
