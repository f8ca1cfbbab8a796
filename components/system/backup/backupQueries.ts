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

/** Returns the counts of this phone's records: undefined while they load, and null when the read failed. */
export function useLocalContents(): ContentSummary | null | undefined {
  const tables = useTables();
  const { data, isError } = useDatabaseQuery(['contentSummary'], (connection) =>
    summarizeContents(connection, tables),
  );
  return isError ? null : data;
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
