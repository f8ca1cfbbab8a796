import { useServices } from '@/components/providers/ServicesContext';
import { useApi } from '@/components/requests/useApi';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import type { BackupContext } from '@/lib/backup/backupContext';

export function useBackupContext(): BackupContext {
  const { secrets, openConnection } = useServices();
  return { database: useDatabase(), api: useApi(), secrets, openConnection };
}
