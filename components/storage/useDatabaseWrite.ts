import { useId, useRef } from 'react';
import { useServices } from '@/components/ui/ServicesContext';
import { useStableCallback } from '@/components/ui/useStableCallback';
import type { DatabaseOperation } from '@/lib/storage/database';
import { useDatabase } from './DatabaseProvider';
import { useInvalidateDatabaseQueries } from './useDatabaseQuery';
import { useWriteFailures } from './WriteFailureProvider';

/** A second tap within this interval of the end of an action is part of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Resolves to whether `operation` was stored. `actionId` tells apart the actions of one component. */
export type WriteDatabase = (operation: DatabaseOperation<unknown>, actionId?: string) => Promise<boolean>;

/**
 * Returns a function that runs one user action in a transaction and refreshes the queries. It ignores a
 * repeat of an action that is running or has just succeeded. A failure goes to `onError` if given, and
 * otherwise to the app's banner.
 */
export function useDatabaseWrite(onError?: (error: unknown) => void): WriteDatabase {
  const { errorLog } = useServices();
  const database = useDatabase();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { reportFailure, clearFailure } = useWriteFailures();
  const sourceId = useId();
  const blockedUntilByAction = useRef(new Map<string, number>());

  return useStableCallback(async (operation: DatabaseOperation<unknown>, actionId: string = '') => {
    const blockedUntilMs = blockedUntilByAction.current;
    if (performance.now() < (blockedUntilMs.get(actionId) ?? 0)) return false;
    blockedUntilMs.set(actionId, Infinity);
    try {
      await database.write(operation);
    } catch (error) {
      blockedUntilMs.delete(actionId);
      if (onError) {
        errorLog.reportError('write', error);
        onError(error);
      } else reportFailure({ sourceId, error });
      return false;
    }
    clearFailure(sourceId);
    await invalidateQueries();
    blockedUntilMs.set(actionId, performance.now() + DOUBLE_TAP_INTERVAL_MS);
    return true;
  });
}
