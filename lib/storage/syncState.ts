import type { DatabaseOperation, SqlConnection } from './database';

interface SyncState {
  /** Increases with every change to a table that a backup holds. */
  changeCount: number;
  /** Tells this installation's records from those of another phone. A restore keeps it. */
  installationId: string;
}

export async function readSyncState(connection: SqlConnection): Promise<SyncState> {
  const [state] = await connection.getAllAsync<SyncState>(
    'SELECT change_count AS changeCount, installation_id AS installationId FROM sync_state',
    [],
  );
  return state;
}

/** Runs `operation` without recording its changes in `sync_records`. Call it in a transaction. */
export async function suspendSyncTriggers<Value>(
  connection: SqlConnection,
  operation: DatabaseOperation<Value>,
): Promise<Value> {
  await connection.runAsync('UPDATE sync_state SET is_suspended = 1', []);
  const value = await operation(connection);
  await connection.runAsync('UPDATE sync_state SET is_suspended = 0', []);
  return value;
}
