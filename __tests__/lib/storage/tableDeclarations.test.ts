import { createFixtureDevice } from '@/__tests__/support/formatFixtures';
import { copyThroughFile } from '@/__tests__/support/testDevice';
import { duplicateFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { readFurnaceRecord, updateRecord } from '@/lib/storage/records';
import { readSyncedRecords } from '@/lib/storage/syncedRecords';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { BURDENS_TABLE, findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { getPrice, readCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { listOperatingPeriods } from '@/lib/storage/tables/furnace/operatingPeriods';
import { PERIOD_COMPARISONS_TABLE } from '@/lib/storage/tables/furnace/periodComparisons';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

let connection;
let furnaceId;

async function hasTrigger(name) {
  return (
    (await connection.getAllAsync(`SELECT 1 FROM sqlite_schema WHERE type = 'trigger' AND name = ?`, [name]))
      .length > 0
  );
}

beforeEach(async () => {
  ({ connection } = await createFixtureDevice(1));
  furnaceId = (await readPreferences(connection)).selectedFurnaceId;
});

it('declares every table of the schema', async () => {
  const rows = await connection.getAllAsync(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sync_%' ORDER BY name`,
    [],
  );

  expect(rows.map(({ name }) => name)).toEqual(ALL_TABLES.map(({ name }) => name).sort());
});

it('has sync triggers on exactly the shared tables', async () => {
  for (const { name, isShared = false } of ALL_TABLES)
    expect([name, await hasTrigger(`${name}_sync_update`)]).toEqual([name, isShared]);
});

it('counts the changes of exactly the backed-up tables', async () => {
  for (const { name, isDeviceOnly } of ALL_TABLES)
    expect([name, await hasTrigger(`${name}_count_update`)]).toEqual([name, !isDeviceOnly]);
});

it('versions only the field that an edit changes', async () => {
  await updateRecord(connection, BURDENS_TABLE, furnaceId, (burden) => ({
    ...burden,
    inputs: { ...burden.inputs, coalKgPerThm: 171 },
  }));

  const records = await readSyncedRecords(connection, { table: BURDENS_TABLE, furnaceId }, [furnaceId]);
  expect(Object.keys(records.get(furnaceId).versions)).toEqual(['inputs.coalKgPerThm']);
});

it('preserves the field versions through a backup and restore', async () => {
  const device = await createFixtureDevice(1);
  await device.connection.runAsync('DELETE FROM materials WHERE rowid = 1', []);
  await device.connection.runAsync(`UPDATE casts SET data = json_set(data, '$.ironT', 412)`, []);
  const listSyncRows = (owner) => owner.connection.getAllAsync('SELECT * FROM sync_records', []);

  const { target } = await copyThroughFile(device);

  expect(await listSyncRows(target)).toEqual(await listSyncRows(device));
});

describe('a duplicated furnace', () => {
  let copyId;
  beforeEach(async () => {
    copyId = (await duplicateFurnace(connection, ALL_TABLES, furnaceId)).id;
  });

  it('inherits the coke coefficients', async () => {
    const readCoefficients = async (id) =>
      (await readFurnaceRecord(connection, PERIOD_COMPARISONS_TABLE, id)).coefficients;

    expect(await readCoefficients(copyId)).toEqual(await readCoefficients(furnaceId));
  });

  it('inherits the saved periods', async () => {
    expect((await listOperatingPeriods(connection, copyId)).records).toHaveLength(2);
  });

  it('prices its own materials in the same order', async () => {
    async function listPrices(id) {
      const settings = await readCostSettings(connection, id);
      return (await findFurnaceBurden(connection, id)).materials.map((material) => [
        material.name,
        getPrice(settings, material),
      ]);
    }

    expect(await listPrices(copyId)).toEqual(await listPrices(furnaceId));
  });
});
