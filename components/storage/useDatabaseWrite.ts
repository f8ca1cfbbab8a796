import { useCallback, useId } from 'react';
import type { DatabaseOperation } from '@/lib/storage/database';
import { useDatabase } from './DatabaseProvider';
import { useInvalidateDatabaseQueries } from './useDatabaseQuery';
import { useWriteFailures } from './WriteFailureProvider';

/**
 * Returns a function that runs one user action in a transaction and refreshes the queries.
 * When the action fails, the function shows the failure and resolves to false.
 */
export function useDatabaseWrite(): (operation: DatabaseOperation<unknown>) => Promise<boolean> {
  const database = useDatabase();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { reportFailure, clearFailure } = useWriteFailures();
  const sourceId = useId();

  return useCallback(
    async (operation) => {
      try {
        await database.write(operation);
      } catch {
        reportFailure({ sourceId });
        return false;
      }
      clearFailure(sourceId);
      await invalidateQueries();
      return true;
    },
    [database, invalidateQueries, reportFailure, clearFailure, sourceId],
  );
}
