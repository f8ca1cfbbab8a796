import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useToast } from '@/components/ui/ToastProvider';
import type { BackupContext } from '@/lib/features/system/backup/backupContext';
import { BACKUP_REQUEST_ID } from '@/lib/features/system/backup/createBackup';
import { describeBackupError } from '@/lib/features/system/backup/describeBackup';
import { useBackupContext } from './useBackupContext';

/**
 * Returns a mutation that runs `action`, refreshes the queries, and shows `failureText` with the cause of
 * an error. It shares the scope of the queued upload, so the two never run at the same time.
 */
export function useBackupAction(
  failureText: string,
  action: (context: BackupContext) => Promise<void>,
): UseMutationResult<void, Error, void> {
  const context = useBackupContext();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const showToast = useToast();
  return useMutation({
    scope: { id: BACKUP_REQUEST_ID },
    mutationFn: () => action(context),
    onError: (error) => showToast({ text: `${failureText} ${describeBackupError(error)}` }),
    onSettled: invalidateQueries,
  });
}
