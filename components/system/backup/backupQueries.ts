import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTables } from '@/components/storage/DatabaseProvider';
import { DATABASE_QUERY_KEY, useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { findRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import { summarizeContents, type ContentSummary } from '@/lib/features/system/backup/summarizeContents';
import { findBackupMeta, type BackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { useBackupContext } from './useBackupContext';

export function useBackupMeta(): UseQueryResult<BackupMeta | null> {
  return useDatabaseQuery(['backupMeta'], findBackupMeta);
}

export function useLocalContents(): ContentSummary | undefined {
  const tables = useTables();
  return useDatabaseQuery(['contentSummary'], (connection) => summarizeContents(connection, tables)).data;
}

/** Returns this phone's recovery code, or null while it loads or does not exist. */
export function useRecoveryCode(): string | null {
  const context = useBackupContext();
  const query = useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'recoveryCode'],
    queryFn: () => findRecoveryCode(context),
  });
  return query.data ?? null;
}
