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

/**
 * Serializes all access to one connection. expo-sqlite's own transaction helpers either let other
 * queries interleave or open a second connection without foreign keys.
 * An operation must not call `read` or `write`: it would wait for itself.
 */
export class Database {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  /** Runs `operation` after every earlier one has settled. */
  read<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    const result = this.lastOperation.then(() => operation(this.connection));
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Like `read`, in one transaction. */
  write<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    return this.read((connection) => runTransaction(connection, operation));
  }

  /** Like `write`, but always rolls back: it returns what `operation` would do, and stores nothing. */
  dryRun<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    return this.read((connection) => runTransaction(connection, operation, 'ROLLBACK'));
  }
}
