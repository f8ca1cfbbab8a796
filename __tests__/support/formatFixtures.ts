import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openSqlJsConnection } from '@/dev/fakes/openSqlJsConnection';
import { prepareDatabase } from '@/lib/storage/migrateDatabase';
import { createTestDevice } from './testDevice';

/** Reads the files that the release with `formatVersion` wrote. They are never regenerated. */
export function readFormatFixture(formatVersion) {
  const readFile = (name) => readFileSync(path.join(__dirname, `../fixtures/format-${formatVersion}`, name));
  return {
    ...JSON.parse(readFile('manifest.json').toString()),
    databaseFile: readFile('database.sqlite'),
    backupFile: new Uint8Array(readFile('backup.ironstave')),
    // Furnace files exist from format 2.
    furnaceFile: formatVersion > 1 ? new Uint8Array(readFile('furnace.ironfurnace')) : null,
  };
}

/** Returns a test device on the database of `formatVersion`, migrated to the current format. */
export async function createFixtureDevice(formatVersion) {
  const connection = await openSqlJsConnection(readFormatFixture(formatVersion).databaseFile);
  return { ...(await createTestDevice()), connection, database: await prepareDatabase(connection) };
}
