import { ApiError } from '@/lib/api/ApiClient';
import { MAX_BACKUP_BYTES, RETAINED_REVISION_COUNT } from '@/lib/api/schemas';
import { BackupError, type BackupErrorCode } from '@/lib/backup/BackupError';
import { MAX_TEXT_BYTES } from '@/lib/backup/compressedLines';
import type { Advice } from '@/lib/display/figures';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { describeStorageError } from '@/lib/storage/describeStorageError';
import type { BackupMeta } from '@/lib/storage/tables/system/backupMeta';
import type { RequestFailure } from '@/lib/storage/tables/system/requestQueue';
import { MAX_BACKUP_FILE_BYTES } from './createBackup';
import { isOwnCodeInUse, type RestoreSource } from './restoreBackup';
import type { ContentSummary } from './summarizeContents';

export function formatByteSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / 1000);
  return sizeKb < 1000
    ? formatQuantity(sizeKb, 0, 'kB')
    : formatQuantity(sizeKb / 1000, sizeKb < 10_000 ? 1 : 0, 'MB');
}

export const BACKUP_FAILURE_ADVICE: Partial<Record<RequestFailure, string>> = {
  unreachable: 'Your work is safe on this phone. The backup goes out by itself when the connection is back.',
  serverBusy:
    'Our server cannot take the backup now. Your work is safe on this phone, and it tries again by itself.',
  localError: 'The backup could not be prepared. The error log in More, About has the cause.',
  serverFull:
    'Our server has no room for this backup now. Earlier backups are safe. Export a backup file meanwhile.',
  refused: 'The server did not accept this backup. Update the app and try again.',
  conflict:
    'The online copy was changed or deleted from another phone. Nothing has been overwritten. Choose which to keep.',
  tooLarge: `An online backup holds up to ${formatByteSize(MAX_BACKUP_BYTES)}. Archive old logs to make room, or export a backup file.`,
  missingCode:
    'This phone no longer holds your recovery code. Back up now to get a new code, or restore with the old one.',
};

const BACKUP_ERROR_TEXTS: Record<BackupErrorCode, string> = {
  notFound: 'No online backup was found for this code. If you have a backup file, open that.',
  notBackup: 'This is not an Ironstave backup file. Its name ends in .ironstave.',
  tooLarge: `A backup file can be up to ${formatByteSize(MAX_BACKUP_FILE_BYTES)}, and unpack to ${formatByteSize(MAX_TEXT_BYTES)}.`,
  decryptionFailed: 'This backup has another recovery code, or it was damaged or altered.',
  newerFormat: 'This backup was made by a newer version of Ironstave. Update the app first.',
  invalidContent: 'This backup is damaged. Try an earlier one.',
};

/** Returns the user's text for an error of any backup or restore operation. */
export function describeBackupError(error: Error): string {
  if (error instanceof BackupError) return BACKUP_ERROR_TEXTS[error.code];
  if (error instanceof ApiError)
    return error.status === null
      ? 'The server cannot be reached. Check your connection and try again.'
      : 'The server is busy or has a fault. Try again in a few minutes.';
  return `This phone could not read or write the data. ${describeStorageError(error)}`;
}

interface ContentComparison {
  label: string;
  backupCount: number;
  localCount: number;
}

/** Returns the record counts of each kind of work that `backup` or `local` holds. */
export function compareContents(backup: ContentSummary, local: ContentSummary): ContentComparison[] {
  return Object.entries(backup.recordCounts)
    .map(([label, backupCount]) => ({ label, backupCount, localCount: local.recordCounts[label] }))
    .filter(({ backupCount, localCount }) => backupCount + localCount > 0);
}

/** Returns what a restore from `source` does to this phone's recovery code and online copy. */
export function listRestoreAdvice(
  source: RestoreSource,
  storedCode: string | null,
  meta: BackupMeta | null,
): Advice[] {
  const isOwnCodeKept = source.kind === 'file' && storedCode !== null && isOwnCodeInUse(meta);
  const advice: Advice[] = [];
  if (storedCode && storedCode !== source.recoveryCode)
    advice.push({
      tone: 'amber',
      text: isOwnCodeKept
        ? 'This phone keeps its own recovery code. Later backups open with that one, not with the code that you entered.'
        : 'This phone’s recovery code changes to the one that you entered. Note the present one first if you still need its backups.',
    });
  const newestAt =
    source.kind === 'online'
      ? source.revision !== source.revisions[0] && source.revisions[0].createdAt
      : isOwnCodeKept && meta?.lastBackupAt;
  if (newestAt)
    advice.push({
      tone: 'amber',
      text: `The next backup makes this the newest online copy, in place of that of ${formatDateTime(newestAt)}. That one stays only while it is among the last ${RETAINED_REVISION_COUNT}.`,
    });
  return advice;
}
