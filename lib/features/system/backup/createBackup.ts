import { BackupError } from '@/lib/backup/BackupError';
import { encryptArchive } from '@/lib/backup/encryption';
import { deriveBackupKeys } from '@/lib/backup/recoveryCode';
import { readSnapshot } from '@/lib/backup/snapshot';
import { encodeSnapshot, hashContent } from '@/lib/backup/snapshotEncoding';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord } from '@/lib/storage/records';
import { findBackupMeta, replaceBackupMeta, updateBackupMeta } from '@/lib/storage/tables/system/backupMeta';
import {
  enqueueRequest,
  REQUEST_QUEUE_TABLE,
  type RequestFailure,
} from '@/lib/storage/tables/system/requestQueue';
import type { BackupContext } from './backupContext';
import { ensureRecoveryCode, findRecoveryCode } from './recoveryCodeStore';

/** The queue holds at most one backup request. */
export const BACKUP_REQUEST_ID = 'backup';
export const MAX_BACKUP_FILE_BYTES = 100_000_000;

export async function enqueueManualBackup(context: BackupContext): Promise<void> {
  await ensureRecoveryCode(context);
  await context.database.write((connection) =>
    enqueueRequest(connection, BACKUP_REQUEST_ID, { kind: 'backup', isManual: true }),
  );
}

/** Queues a backup unless one is already queued, since that one may be waiting for the user's decision. */
export async function enqueueAutomaticBackup(connection: SqlConnection): Promise<void> {
  if (await findRecord(connection, REQUEST_QUEUE_TABLE, BACKUP_REQUEST_ID)) return;
  await enqueueRequest(connection, BACKUP_REQUEST_ID, { kind: 'backup', isManual: false });
}

/** Uploads the current data. An automatic backup of unchanged data sends nothing. */
export async function uploadBackup(
  context: BackupContext,
  options: { isManual: boolean },
): Promise<RequestFailure | null> {
  const { database, api } = context;
  const meta = await database.read(findBackupMeta);
  const recoveryCode = await findRecoveryCode(context);
  if (!meta || !recoveryCode) return 'missingCode';

  const createdAt = new Date();
  const content = await encodeSnapshot(
    await database.read((connection) => readSnapshot(connection, context.tables)),
  );
  const contentHash = await hashContent(content);
  const isUpToDate = contentHash === meta.contentHash && meta.pendingRevisionId === null;
  if (isUpToDate && !options.isManual) return null;

  const keys = deriveBackupKeys(recoveryCode);
  const archive = await encryptArchive(keys.encryptionKey, { content, createdAt });
  const revisionId = meta.pendingRevisionId ?? createId();
  await database.write((connection) => updateBackupMeta(connection, { pendingRevisionId: revisionId }));
  const baseRevisionId = meta.revisionId ?? undefined;
  const { isDuplicate } = await api.uploadBackup(keys, { revisionId, baseRevisionId }, archive);

  // A duplicate means that an earlier attempt was stored. Its content may be older, so upload again.
  const contentFields = isDuplicate
    ? { contentHash: null }
    : { contentHash, lastBackupAt: createdAt.toISOString(), sizeBytes: archive.length };
  await database.write((connection) =>
    updateBackupMeta(connection, { revisionId, pendingRevisionId: null, ...contentFields }),
  );
  return isDuplicate ? uploadBackup(context, options) : null;
}

/** Resolves a conflict in favor of this phone: queues a backup that replaces the newest online revision. */
export async function overwriteOnlineBackup(context: BackupContext, recoveryCode: string): Promise<void> {
  const revisions = await context.api.listRevisions(deriveBackupKeys(recoveryCode));
  const revisionId = revisions.at(0)?.revisionId ?? null;
  await context.database.write((connection) =>
    updateBackupMeta(connection, { revisionId, pendingRevisionId: null, contentHash: null }),
  );
  await enqueueManualBackup(context);
}

/** Deletes every online revision and stops automatic backup. The code is kept, because backup files need it. */
export async function deleteOnlineBackup(
  { database, api }: BackupContext,
  recoveryCode: string,
): Promise<void> {
  const keys = deriveBackupKeys(recoveryCode);
  await api.deleteBackup(keys);
  await database.write(async (connection) => {
    const meta = await findBackupMeta(connection);
    await replaceBackupMeta(connection, { deviceId: keys.deviceId, isCodeSaved: meta?.isCodeSaved });
    await deleteRecord(connection, REQUEST_QUEUE_TABLE, BACKUP_REQUEST_ID);
  });
}

/** Returns the content of a backup file, which has the same format as an upload. */
export async function createBackupFile(context: BackupContext): Promise<Uint8Array> {
  const { encryptionKey } = deriveBackupKeys(await ensureRecoveryCode(context));
  const content = await encodeSnapshot(
    await context.database.read((connection) => readSnapshot(connection, context.tables)),
  );
  const archive = await encryptArchive(encryptionKey, { content, createdAt: new Date() });
  if (archive.length > MAX_BACKUP_FILE_BYTES) throw new BackupError('tooLarge');
  return archive;
}
