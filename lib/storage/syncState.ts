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

/** Runs `operation` without recording its changes in `sync_cells`. Call it in a transaction. */
export async function suspendSyncTriggers(
  connection: SqlConnection,
  operation: DatabaseOperation<void>,
): Promise<void> {
  await connection.runAsync('UPDATE sync_state SET is_suspended = 1', []);
  await operation(connection);
  await connection.runAsync('UPDATE sync_state SET is_suspended = 0', []);
}
