import { BackupError } from '@/lib/backup/BackupError';
import { insertSnapshot, readSnapshot } from '@/lib/backup/snapshot';
import { encodeSnapshot, openSnapshot } from '@/lib/backup/snapshotEncoding';
import { FORMAT_VERSION, migrateDatabase, prepareDatabase } from '@/lib/storage/migrateDatabase';
import type { BackupContext } from './backupContext';
import { countUnreadableRecords, summarizeContents, type ContentSummary } from './summarizeContents';

export interface ValidatedContent {
  /** The encoded snapshot, in the current format version. */
  content: Uint8Array;
  summary: ContentSummary;
  /** Records that do not match their schema. They are restored unchanged. */
  unreadableCount: number;
}

function addCounts(totals: ContentSummary['recordCounts'], counts: ContentSummary['recordCounts']): void {
  for (const [label, count] of Object.entries(counts)) totals[label] = (totals[label] ?? 0) + count;
}

/**
 * Loads `content` into an in-memory database of its own format version, and runs the migrations on that. When no
 * migration is due, each batch of a log is counted and then dropped, so years of logs take no memory.
 */
export async function validateContent(
  { openConnection, tables }: BackupContext,
  content: Uint8Array,
): Promise<ValidatedContent> {
  const connection = await openConnection(':memory:');
  const droppedCounts: ContentSummary['recordCounts'] = {};
  let droppedUnreadableCount = 0;

  async function dropLogBatch(tableName: string): Promise<void> {
    const log = tables.find(({ name, timeColumn }) => timeColumn && name === tableName);
    if (!log) return;
    addCounts(droppedCounts, (await summarizeContents(connection, [log])).recordCounts);
    droppedUnreadableCount += await countUnreadableRecords(connection, [log]);
    await connection.execAsync(`DELETE FROM ${log.name}; DELETE FROM sync_records`);
  }

  try {
    const snapshot = await openSnapshot(content);
    const isCurrent = snapshot.formatVersion === FORMAT_VERSION;
    const stagingDatabase = await prepareDatabase(connection, snapshot.formatVersion);
    await stagingDatabase.write(() =>
      insertSnapshot(connection, snapshot, isCurrent ? { afterBatch: dropLogBatch } : {}),
    );
    await migrateDatabase(stagingDatabase);
    const summary = await summarizeContents(connection, tables);
    addCounts(summary.recordCounts, droppedCounts);
    return {
      content: isCurrent ? content : await encodeSnapshot(await readSnapshot(connection, tables)),
      summary,
      unreadableCount: droppedUnreadableCount + (await countUnreadableRecords(connection, tables)),
    };
  } catch (cause) {
    throw cause instanceof BackupError ? cause : new BackupError('invalidContent', { cause });
  } finally {
    await connection.closeAsync();
  }
}
