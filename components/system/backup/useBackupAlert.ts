import { useQueuedRequest } from '@/components/system/requests/requestHooks';
import type { Advice } from '@/lib/display/figures';
import { BACKUP_REQUEST_ID } from '@/lib/features/system/backup/createBackup';
import { useBackupMeta } from './backupQueries';

/** Returns the alert for a backup that the server has refused, or one whose recovery code is not yet saved. */
export function useBackupAlert(): (Advice & { title: string }) | null {
  const request = useQueuedRequest(BACKUP_REQUEST_ID);
  const { data: meta } = useBackupMeta();
  if (request?.nextAttemptAt === null || request?.failure === 'serverFull' || meta?.isOnlineCopyMissing)
    return { tone: 'amber', title: 'Backup has stopped', text: 'Your latest work is only on this phone.' };
  if (meta && !meta.isCodeSaved)
    return {
      tone: 'amber',
      title: 'Save your recovery code',
      text: 'A new phone needs it to open your backup.',
    };
  return null;
}
