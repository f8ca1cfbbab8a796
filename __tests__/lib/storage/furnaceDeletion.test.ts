import { failEachWrite } from '@/__tests__/support/failEachWrite';
import { createFixtureDevice } from '@/__tests__/support/formatFixtures';
import { dumpTables } from '@/__tests__/support/testDevice';
import { deleteRecord } from '@/lib/storage/records';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

const LINKED_TABLE_NAMES = ['incidents', 'carbon_cases', 'repair_plans'];

let device;
let furnaceId;
let oldTables;

beforeEach(async () => {
  device = await createFixtureDevice(1);
  furnaceId = (await readPreferences(device.connection)).selectedFurnaceId;
  oldTables = await dumpTables(device);
});

function deleteFurnace() {
  return device.database.write((connection) => deleteRecord(connection, FURNACES_TABLE, furnaceId));
}

function listReferencingTables(rowsByTable) {
  return Object.keys(rowsByTable).filter((name) =>
    rowsByTable[name].some((row) => row.furnace_id === furnaceId),
  );
}

it('retains no row that references the furnace', async () => {
  await deleteFurnace();

  expect(listReferencingTables(await dumpTables(device))).toEqual([]);
});

it.each(LINKED_TABLE_NAMES)('retains the rows of %s without their link', async (tableName) => {
  await deleteFurnace();

  expect((await dumpTables(device))[tableName]).toMatchObject(
    oldTables[tableName].map(({ id, data }) => ({ id, data, furnace_id: null })),
  );
});

it('preserves all data when any one statement fails', async () => {
  const outcomes = await failEachWrite(device, {
    runOperation: deleteFurnace,
    readState: () => dumpTables(device),
  });

  expect(outcomes).toMatchObject([
    { isRejected: true, state: oldTables },
    { isRejected: false, state: { furnaces: oldTables.furnaces.filter(({ id }) => id !== furnaceId) } },
  ]);
});

it('preserves all data when the cascade fails in any one table', async () => {
  expect.hasAssertions();
  for (const tableName of listReferencingTables(oldTables)) {
    const event = LINKED_TABLE_NAMES.includes(tableName) ? 'UPDATE' : 'DELETE';
    await device.connection.execAsync(
      `CREATE TRIGGER fail_cascade AFTER ${event} ON ${tableName} BEGIN SELECT RAISE(ABORT, 'injected'); END`,
    );

    await expect(deleteFurnace()).rejects.toThrow('injected');

    expect(await dumpTables(device)).toEqual(oldTables);
    await device.connection.execAsync('DROP TRIGGER fail_cascade');
  }
});
