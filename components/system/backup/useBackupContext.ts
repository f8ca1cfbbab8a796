import { useDatabase, useTables } from '@/components/storage/DatabaseProvider';
import { useApi } from '@/components/system/requests/requestHooks';
import { useServices } from '@/components/ui/ServicesContext';
import type { BackupContext } from '@/lib/features/system/backup/backupContext';

export function useBackupContext(): BackupContext {
  const { secrets, openConnection } = useServices();
  return { database: useDatabase(), tables: useTables(), api: useApi(), secrets, openConnection };
}
