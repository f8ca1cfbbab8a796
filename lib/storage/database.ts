export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type DatabaseOperation<Value> = (connection: SqlConnection) => Promise<Value>;

/** Runs `operation` in one transaction, which is rolled back if it throws. */
export async function runTransaction<Value>(
  connection: SqlConnection,
  operation: DatabaseOperation<Value>,
  endStatement: 'COMMIT' | 'ROLLBACK' = 'COMMIT',
): Promise<Value> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const value = await operation(connection);
    await connection.execAsync(endStatement);
    return value;
  } catch (error) {
    // ROLLBACK itself fails when SQLite has already rolled back, as it does on a full disk.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

export const STALL_WARNING_MS = 30_000;

/** Logs an `operation` that blocks the queue for too long. It is not aborted, since a large import is slow too. */
async function runWithStallWarning<Value>(
  connection: SqlConnection,
  operation: DatabaseOperation<Value>,
): Promise<Value> {
  const timer = setTimeout(
    () =>
      console.error(
        `A database operation has run for ${STALL_WARNING_MS} ms. A nested Database call deadlocks.`,
      ),
    STALL_WARNING_MS,
  );
  try {
    return await operation(connection);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Serializes all access to one connection. expo-sqlite's own transaction helpers either let other
 * queries interleave or open a second connection without foreign keys.
 * An operation receives the connection, and must not call the `Database`: it would wait for itself.
 * ESLint rejects such a call.
 */
export class Database {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  /** Runs `operation` after every earlier one has settled. */
  read<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    const result = this.lastOperation.then(() => runWithStallWarning(this.connection, operation));
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Runs `operation` in one transaction, after every earlier one has settled. */
  write<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    return this.read((connection) => runTransaction(connection, operation));
  }

  /** Runs `operation` in a transaction that is always rolled back, and returns its value. */
  dryRun<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    return this.read((connection) => runTransaction(connection, operation, 'ROLLBACK'));
  }
}
