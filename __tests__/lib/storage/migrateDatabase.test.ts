import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { failEachWrite } from '@/__tests__/support/failEachWrite';
import { readFormatFixture } from '@/__tests__/support/formatFixtures';
import { dumpTables } from '@/__tests__/support/testDevice';
import { openSqlJsConnection } from '@/dev/fakes/openSqlJsConnection';
import { FORMAT_VERSION, prepareDatabase } from '@/lib/storage/migrateDatabase';

/** Format version 0 is the empty database of a new installation. */
const EARLIER_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index);

async function dumpDatabase(connection) {
  const schema = await connection.getAllAsync('SELECT type, name, sql FROM sqlite_schema ORDER BY name', []);
  // `sync_state` holds a random installation id, and `sync_records` follows from the other tables.
  const tableNames = schema
    .filter(({ type, name }) => type === 'table' && !name.startsWith('sync_'))
    .map(({ name }) => name);
  return {
    schema,
    formatVersion: await connection.getAllAsync('PRAGMA user_version', []),
    rowsByTable: await dumpTables({ connection }, tableNames),
  };
}

it.each(EARLIER_VERSIONS)(
  'migrates format version %d atomically when any one statement fails',
  async (formatVersion) => {
    const openConnection = () =>
      openSqlJsConnection(formatVersion === 0 ? undefined : readFormatFixture(formatVersion).databaseFile);
    const referenceConnection = await openConnection();
    await prepareDatabase(referenceConnection);
    const connection = await openConnection();
    const oldState = await dumpDatabase(connection);

    const outcomes = await failEachWrite(
      { connection },
      { runOperation: () => prepareDatabase(connection), readState: () => dumpDatabase(connection) },
    );

    expect(outcomes).toEqual([
      { isRejected: true, state: oldState },
      { isRejected: false, state: await dumpDatabase(referenceConnection) },
    ]);
  },
);

it('creates no table when the disk is full at any one page', async () => {
  const reference = await createTestDatabase();
  const [{ page_count: requiredPageCount }] = await reference.connection.getAllAsync('PRAGMA page_count', []);
  const connection = await openSqlJsConnection();
  const emptyState = await dumpDatabase(connection);
  expect.hasAssertions();

  for (let maxPageCount = 1; maxPageCount < requiredPageCount; maxPageCount += 1) {
    await connection.execAsync(`PRAGMA max_page_count = ${maxPageCount}`);

    await expect(prepareDatabase(connection)).rejects.toThrow('database or disk is full');

    expect(await dumpDatabase(connection)).toEqual(emptyState);
  }
});
