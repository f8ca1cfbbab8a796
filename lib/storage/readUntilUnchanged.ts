import type { Database, SqlConnection } from './database';

async function countChanges(connection: SqlConnection): Promise<number> {
  const [{ count }] = await connection.getAllAsync<{ count: number }>('SELECT total_changes() AS count', []);
  return count;
}

/**
 * Returns the result of `readValue`, which runs several operations on `database`. It is repeated when a write
 * ran between them, because the result would mix old and new records. An aborted `signal` ends the repetition.
 */
export async function readUntilUnchanged<Value>(
  database: Database,
  readValue: () => Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  const startCount = await database.read(countChanges);
  const value = await readValue();
  const isUnchanged = (await database.read(countChanges)) === startCount;
  return isUnchanged || signal.aborted ? value : readUntilUnchanged(database, readValue, signal);
}
