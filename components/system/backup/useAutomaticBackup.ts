import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useAppStateChange } from '@/components/ui/useAppStateChange';
import { enqueueAutomaticBackup } from '@/lib/features/system/backup/createBackup';
import { useBackupMeta } from './backupQueries';

/** Keeps the snapshot off the start-up path. */
const LAUNCH_DELAY_MS = 10_000;
const BACKUP_INTERVAL_MS = 30 * 60 * 1000;

/** After the first backup, checks whether one is due after launch, at an interval, and when the app goes to the background. */
export function useAutomaticBackup(): void {
  const database = useDatabase();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { data: meta } = useBackupMeta();
  const isEnabled = Boolean(meta?.lastBackupAt);
  const { mutate: enqueueBackup } = useMutation({
    mutationFn: () => database.write(enqueueAutomaticBackup),
    onSuccess: invalidateQueries,
  });

  useEffect(() => {
    if (!isEnabled) return;
    const timeoutId = setTimeout(() => enqueueBackup(), LAUNCH_DELAY_MS);
    const intervalId = setInterval(() => enqueueBackup(), BACKUP_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
    };
  }, [isEnabled, enqueueBackup]);

  // Android pauses timers in the background, so there the upload starts when the app returns.
  useAppStateChange(() => {
    if (isEnabled && AppState.currentState === 'background') enqueueBackup();
  });
}
