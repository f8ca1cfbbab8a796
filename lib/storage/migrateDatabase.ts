import { INITIAL_MIGRATION } from '@/lib/storage/migrations/001-initial';
import { convertFormat1Records } from '@/lib/storage/migrations/002-records';
import { CREATE_TABLES_SQL, CREATE_TRIGGERS_SQL } from '@/lib/storage/migrations/002-schema';
import { Database, type DatabaseOperation, type SqlConnection } from './database';

/** Entry n − 1 upgrades format version n − 1 to n. A released entry never changes. */
const MIGRATIONS: readonly DatabaseOperation<void>[] = [
  (connection) => connection.execAsync(INITIAL_MIGRATION),
  async (connection) => {
    await connection.execAsync(CREATE_TABLES_SQL);
    await convertFormat1Records(connection);
    await connection.execAsync(CREATE_TRIGGERS_SQL);
  },
];

export const FORMAT_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database format version ${storedVersion} is newer than supported version ${FORMAT_VERSION}.`);
  }
}

async function readFormatVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row.user_version;
}

/**
 * Upgrades `database` to `targetVersion` in one transaction.
 * Throws `NewerDatabaseError`, and writes nothing, when a later release created it.
 */
export async function migrateDatabase(database: Database, targetVersion = FORMAT_VERSION): Promise<void> {
  const storedVersion = await database.read(readFormatVersion);
  if (storedVersion > FORMAT_VERSION) throw new NewerDatabaseError(storedVersion);
  if (storedVersion >= targetVersion) return;
  await database.write(async (connection) => {
    for (const migration of MIGRATIONS.slice(storedVersion, targetVersion)) await migration(connection);
    await connection.execAsync(`PRAGMA user_version = ${targetVersion}`);
  });
}

/** Enables foreign keys on `connection` and migrates it to `targetVersion`. */
export async function prepareDatabase(
  connection: SqlConnection,
  targetVersion = FORMAT_VERSION,
): Promise<Database> {
  await connection.execAsync('PRAGMA foreign_keys = ON');
  const database = new Database(connection);
  await migrateDatabase(database, targetVersion);
  return database;
}
