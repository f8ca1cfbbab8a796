import type { Revision } from '@/lib/api/schemas';
import { BackupError } from '@/lib/backup/BackupError';
import { checkArchiveHeader, decryptArchive } from '@/lib/backup/encryption';
import { deriveBackupKeys } from '@/lib/backup/recoveryCode';
import { replaceTables } from '@/lib/backup/snapshot';
import { openSnapshot } from '@/lib/backup/snapshotEncoding';
import type { PickedFile } from '@/lib/services/deviceServices';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord } from '@/lib/storage/records';
import { readSyncState } from '@/lib/storage/syncState';
import { findBackupMeta, replaceBackupMeta, type BackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { REQUEST_QUEUE_TABLE } from '@/lib/storage/tables/system/requestQueue';
import { enqueueUnsentSuggestions } from '@/lib/storage/tables/system/suggestions';
import type { BackupContext } from './backupContext';
import { BACKUP_REQUEST_ID, enqueueAutomaticBackup, MAX_BACKUP_FILE_BYTES } from './createBackup';
import { findRecoveryCode, storeRecoveryCode } from './recoveryCodeStore';
import { validateContent, type ValidatedContent } from './validateContent';

export type RestoreSource = { recoveryCode: string } & (
  | { kind: 'file'; fileName: string; archive: Uint8Array }
  /** `revisions` is newest first, and `revision` is the selected one. */
  | { kind: 'online'; revisions: Revision[]; revision: Revision }
);

/** A backup that is ready for `applyRestore`. Preparing one changes nothing on the phone. */
export interface PreparedRestore extends ValidatedContent {
  createdAt: Date;

  source: RestoreSource;
}

/** A `file` past the size limit is refused before it is read. */
export async function openFileSource(file: PickedFile, recoveryCode: string): Promise<RestoreSource> {
  if (file.sizeBytes > MAX_BACKUP_FILE_BYTES) throw new BackupError('tooLarge');
  const archive = await file.readBytes();
  checkArchiveHeader(archive);
  return { kind: 'file', recoveryCode, fileName: file.name, archive };
}

/** Lists the online revisions of `recoveryCode` and selects the newest. */
export async function openOnlineSource({ api }: BackupContext, recoveryCode: string): Promise<RestoreSource> {
  const revisions = await api.listRevisions(deriveBackupKeys(recoveryCode));
  if (revisions.length === 0) throw new BackupError('notFound');
  return { kind: 'online', recoveryCode, revisions, revision: revisions[0] };
}

export async function prepareRestore(
  context: BackupContext,
  source: RestoreSource,
): Promise<PreparedRestore> {
  const keys = deriveBackupKeys(source.recoveryCode);
  const archive =
    source.kind === 'file' ? source.archive : await context.api.downloadBackup(keys, source.revision);
  const { content, createdAt } = await decryptArchive(keys.encryptionKey, archive);
  const validatedContent = await validateContent(context, content);
  return { ...validatedContent, createdAt, source };
}

/** Returns whether a restore from a file leaves the phone its own code: the user has saved it, or it has a backup. */
export function isOwnCodeInUse(meta: BackupMeta | null): boolean {
  return Boolean(meta?.isCodeSaved || meta?.lastBackupAt);
}

/** Makes this phone continue the online backup, and uploads the restored data unless it is the newest there. */
async function continueOnlineBackup(
  connection: SqlConnection,
  deviceId: string,
  restored: Revision,
  newest: Revision | undefined,
): Promise<void> {
  const isCurrent = restored.revisionId === newest?.revisionId;
  await replaceBackupMeta(connection, {
    deviceId,
    revisionId: newest?.revisionId,
    lastBackupAt: newest?.createdAt,
    checkedAt: new Date().toISOString(),
    sizeBytes: newest?.sizeBytes,
    changeCount: isCurrent ? (await readSyncState(connection)).changeCount : null,
    isCodeSaved: true,
  });
  await deleteRecord(connection, REQUEST_QUEUE_TABLE, BACKUP_REQUEST_ID);
  await enqueueAutomaticBackup(connection);
}

/** Replaces the local data in one transaction. The phone then backs up with the code of the source. */
export async function applyRestore(
  context: BackupContext,
  { content, source }: PreparedRestore,
): Promise<void> {
  const { api, database, tables, secrets } = context;
  // An upload may have finished since the source was opened.
  const revisions =
    source.kind === 'online' ? await api.listRevisions(deriveBackupKeys(source.recoveryCode)) : [];
  // Unreadable metadata must not prevent a restore, which replaces it.
  const hasCode = (await findRecoveryCode(context).catch(() => null)) !== null;
  await database.write(async (connection) => {
    await replaceTables(connection, tables, await openSnapshot(content));
    await enqueueUnsentSuggestions(connection);
    if (source.kind === 'file' && hasCode && isOwnCodeInUse(await findBackupMeta(connection))) return;
    const deviceId = await storeRecoveryCode(secrets, source.recoveryCode);
    if (source.kind === 'online')
      return continueOnlineBackup(connection, deviceId, source.revision, revisions.at(0));
    await replaceBackupMeta(connection, { deviceId, isCodeSaved: true });
  });
}
