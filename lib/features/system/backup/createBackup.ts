import { BackupError } from '@/lib/backup/BackupError';
import { encryptArchive } from '@/lib/backup/encryption';
import { deriveBackupKeys } from '@/lib/backup/recoveryCode';
import { readSnapshot } from '@/lib/backup/snapshot';
import { encodeSnapshot } from '@/lib/backup/snapshotEncoding';
import { HOURS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord } from '@/lib/storage/records';
import { readSyncState } from '@/lib/storage/syncState';
import {
  findBackupMeta,
  replaceBackupMeta,
  updateBackupMeta,
  type BackupMeta,
} from '@/lib/storage/tables/system/backupMeta';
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

const CHECK_IN_INTERVAL_MS = 30 * HOURS_PER_DAY * MS_PER_HOUR;

export async function enqueueManualBackup(context: BackupContext): Promise<void> {
  await ensureRecoveryCode(context);
  await context.database.write((connection) =>
    enqueueRequest(connection, BACKUP_REQUEST_ID, { kind: 'backup', isManual: true }),
  );
}

async function isAutomaticUploadDue(connection: SqlConnection, meta: BackupMeta): Promise<boolean> {
  const { changeCount } = await readSyncState(connection);
  return meta.pendingRevisionId !== null || (meta.isAutomatic && changeCount !== meta.changeCount);
}

/**
 * Queues a backup when the data has changed or the monthly check-in is due. One that is already queued
 * stays, since it may be waiting for the user's decision.
 */
export async function enqueueAutomaticBackup(connection: SqlConnection): Promise<void> {
  const meta = await findBackupMeta(connection);
  if (!meta?.lastBackupAt || (await findRecord(connection, REQUEST_QUEUE_TABLE, BACKUP_REQUEST_ID))) return;
  const isCheckInDue =
    Math.abs(Date.now() - Date.parse(meta.checkedAt ?? meta.lastBackupAt)) > CHECK_IN_INTERVAL_MS;
  if (isCheckInDue || (await isAutomaticUploadDue(connection, meta)))
    await enqueueRequest(connection, BACKUP_REQUEST_ID, { kind: 'backup', isManual: false });
}

/** Asks the server for the online copy, which keeps it from expiring. A missing one resets the metadata. */
export async function checkOnlineCopy({ api, database }: BackupContext, recoveryCode: string): Promise<void> {
  const keys = deriveBackupKeys(recoveryCode);
  const revisions = await api.listRevisions(keys);
  await database.write(async (connection) => {
    const meta = await findBackupMeta(connection);
    if (meta?.deviceId !== keys.deviceId || !meta.lastBackupAt) return;
    if (revisions.length > 0) return updateBackupMeta(connection, { checkedAt: new Date().toISOString() });
    await replaceBackupMeta(connection, {
      deviceId: meta.deviceId,
      isCodeSaved: meta.isCodeSaved,
      isOnlineCopyMissing: true,
    });
    await deleteRecord(connection, REQUEST_QUEUE_TABLE, BACKUP_REQUEST_ID);
  });
}

/** Uploads the current data. An automatic backup with nothing to upload only checks in. */
export async function uploadBackup(
  context: BackupContext,
  options: { isManual: boolean },
): Promise<RequestFailure | null> {
  const { database, api } = context;
  const meta = await database.read(findBackupMeta);
  const recoveryCode = await findRecoveryCode(context);
  if (!meta || !recoveryCode) return 'missingCode';

  if (!options.isManual && !(await database.read((connection) => isAutomaticUploadDue(connection, meta)))) {
    await checkOnlineCopy(context, recoveryCode);
    return null;
  }

  const createdAt = new Date();
  const { changeCount, snapshot } = await database.read(async (connection) => ({
    ...(await readSyncState(connection)),
    snapshot: await readSnapshot(connection, context.tables),
  }));
  const content = await encodeSnapshot(snapshot);

  const keys = deriveBackupKeys(recoveryCode);
  const archive = await encryptArchive(keys.encryptionKey, { content, createdAt });
  const revisionId = meta.pendingRevisionId ?? createId();
  await database.write((connection) => updateBackupMeta(connection, { pendingRevisionId: revisionId }));
  const baseRevisionId = meta.revisionId ?? undefined;
  const { isDuplicate } = await api.uploadBackup(keys, { revisionId, baseRevisionId }, archive);

  // A duplicate means that an earlier attempt was stored. Its content may be older, so upload again.
  const contentFields = isDuplicate
    ? { changeCount: null }
    : {
        changeCount,
        lastBackupAt: createdAt.toISOString(),
        checkedAt: createdAt.toISOString(),
        sizeBytes: archive.length,
        isOnlineCopyMissing: false,
      };
  await database.write((connection) =>
    updateBackupMeta(connection, { revisionId, pendingRevisionId: null, ...contentFields }),
  );
  return isDuplicate ? uploadBackup(context, { isManual: true }) : null;
}

/** Resolves a conflict in favor of this phone: queues a backup that replaces the newest online revision. */
export async function overwriteOnlineBackup(context: BackupContext, recoveryCode: string): Promise<void> {
  const revisions = await context.api.listRevisions(deriveBackupKeys(recoveryCode));
  const revisionId = revisions.at(0)?.revisionId ?? null;
  await context.database.write((connection) =>
    updateBackupMeta(connection, { revisionId, pendingRevisionId: null, changeCount: null }),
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
