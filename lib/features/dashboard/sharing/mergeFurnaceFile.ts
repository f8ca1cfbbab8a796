import { updateMissingRounds } from '@/lib/features/operations/hearth-wear/missingRounds';
import { buildArchiveFilter, purgeRecords } from '@/lib/features/system/backup/archiveLogs';
import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';
import { countSyncedRecords, readSyncedRecords } from '@/lib/storage/syncedRecords';
import { suspendSyncTriggers } from '@/lib/storage/syncState';
import { BURDENS_TABLE } from '@/lib/storage/tables/furnace/burdens';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { readPreferences, updatePreferences } from '@/lib/storage/tables/system/preferences';
import { combineDuplicates } from './combineDuplicates';
import { forEachBatch, type FurnaceFile } from './furnaceFile';
import { FurnaceFileError } from './FurnaceFileError';
import { findBurdenRecipe, keepReplacedBurden } from './keepReplacedBurden';
import { mergeBatch } from './mergeBatch';
import { MergeJournal } from './MergeJournal';
import { relinkCombinedCasts } from './relinkCombinedCasts';
import { restoreWornPoints } from './restoreWornPoints';

export interface MergeOptions {
  /** Whether records from before this phone's archive date are added too. */
  shouldRestoreArchived?: boolean;
  /** Called with the share of the file that is merged, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface MergeResult {
  journal: MergeJournal;
  isNewFurnace: boolean;
  /** Whether the file replaced the burden, which is then among the recipes. */
  isBurdenKept: boolean;
  /** The file's records that name a record of another furnace on this phone. They are left out. */
  foreignCount: number;
  /** The file's records from before this phone's archive date that it lacks. */
  archivedCount: number;
  /** A lower bound on the records that the sender has, and this phone still lacks. */
  missingCount: number;
}

const CONSTRAINT_ERROR_PATTERN = /constraint failed/i;

async function hasRecord(connection: SqlConnection, table: Table, furnaceId: string): Promise<boolean> {
  return (await readSyncedRecords(connection, { table, furnaceId }, [furnaceId])).has(furnaceId);
}

/** Merges every batch of `file`, and returns the number of records that were left out as another furnace's. */
async function mergeBatches(
  connection: SqlConnection,
  tables: readonly Table[],
  file: FurnaceFile,
  journal: MergeJournal,
  onProgress: MergeOptions['onProgress'],
): Promise<number> {
  let foreignCount = 0;
  let hasFurnace = false;
  await forEachBatch(file, async ({ tableName, records }, progress) => {
    // A table name reaches SQL from `tables`, never from the file. The furnace's own record comes first.
    const table = tables.find(({ name, isShared }) => isShared && name === tableName);
    hasFurnace ||= table === FURNACES_TABLE && records.length === 1;
    if (!table || !hasFurnace) throw new FurnaceFileError('damaged');
    foreignCount += await mergeBatch(
      connection,
      { table, furnaceId: file.header.furnaceId },
      records,
      journal,
    ).catch((cause) => {
      throw CONSTRAINT_ERROR_PATTERN.test(String(cause)) ? new FurnaceFileError('damaged', { cause }) : cause;
    });
    onProgress?.(progress);
  });
  if (!hasFurnace || !(await hasRecord(connection, BURDENS_TABLE, file.header.furnaceId)))
    throw new FurnaceFileError('damaged');
  return foreignCount;
}

/** Returns the number of added records that archiving before `before` removes. With `shouldPurge`, removes them. */
async function handleArchivedRecords(
  connection: SqlConnection,
  journal: MergeJournal,
  before: string,
  shouldPurge: boolean,
): Promise<number> {
  let archivedCount = 0;
  for (const [table, { addedIds }] of journal.journalsByTable) {
    if (!table.timeColumn || addedIds.size === 0) continue;
    const rows = await connection.getAllAsync<{ id: string }>(
      `SELECT id FROM ${table.name} WHERE ${buildArchiveFilter(table)} AND id IN (SELECT value FROM json_each(:ids))`,
      [before, JSON.stringify([...addedIds])],
    );
    archivedCount += rows.length;
    if (!shouldPurge) continue;
    await purgeRecords(
      connection,
      table,
      rows.map(({ id }) => id),
    );
    for (const { id } of rows) addedIds.delete(id);
  }
  return archivedCount;
}

/**
 * Merges `file` into this phone's copy of its furnace, or adds the furnace. Call it in a transaction: it throws a
 * `FurnaceFileError` at the first invalid record.
 */
export async function mergeFurnaceFile(
  connection: SqlConnection,
  tables: readonly Table[],
  file: FurnaceFile,
  { shouldRestoreArchived = false, onProgress }: MergeOptions = {},
): Promise<MergeResult> {
  const { furnaceId, totalRecordCount } = file.header;
  const journal = new MergeJournal();
  const isNewFurnace = !(await hasRecord(connection, FURNACES_TABLE, furnaceId));
  const previousRecipe = await findBurdenRecipe(connection, furnaceId);
  const { [furnaceId]: storedArchive, ...otherArchives } = (await readPreferences(connection)).archives;
  // An archive date ends with the removal of its furnace.
  const archive = isNewFurnace ? undefined : storedArchive;

  await connection.runAsync('UPDATE sync_state SET sequence = sequence + 1', []);
  const counts = await suspendSyncTriggers(connection, async () => {
    const foreignCount = await mergeBatches(connection, tables, file, journal, onProgress);
    const archivedCount = archive
      ? await handleArchivedRecords(connection, journal, archive.before, !shouldRestoreArchived)
      : 0;
    await combineDuplicates(connection, furnaceId, journal);
    return { foreignCount, archivedCount };
  });
  await relinkCombinedCasts(connection, tables, furnaceId, journal);
  await restoreWornPoints(connection, furnaceId);
  await updateMissingRounds(connection, furnaceId, file.header.omittedWearRoundKeys, isNewFurnace);

  const stillArchivedCount = Math.max(
    0,
    (archive?.recordCount ?? 0) - (shouldRestoreArchived ? counts.archivedCount : 0),
  );
  if (storedArchive && stillArchivedCount !== storedArchive.recordCount) {
    const ownArchive = stillArchivedCount > 0 && {
      [furnaceId]: { ...storedArchive, recordCount: stillArchivedCount },
    };
    await updatePreferences(connection, { archives: { ...otherArchives, ...ownArchive } });
  }
  const knownCount =
    (await countSyncedRecords(connection, furnaceId)) +
    counts.foreignCount +
    Math.max(stillArchivedCount, shouldRestoreArchived ? 0 : counts.archivedCount);
  return {
    ...counts,
    journal,
    isNewFurnace,
    isBurdenKept: previousRecipe !== null && (await keepReplacedBurden(connection, previousRecipe)),
    missingCount: Math.max(0, totalRecordCount - knownCount),
  };
}
