import { useServices } from '@/components/ui/ServicesContext';
import { useApi } from '@/components/system/requests/useApi';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import type { BackupContext } from '@/lib/features/system/backup/backupContext';

export function useBackupContext(): BackupContext {
  const { secrets, openConnection } = useServices();
  return { database: useDatabase(), api: useApi(), secrets, openConnection };
}
