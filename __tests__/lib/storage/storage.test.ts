import { countRows, createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { addFurnace, createSampleFurnace, duplicateFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import { NewerDatabaseError, prepareDatabase } from '@/lib/storage/migrateDatabase';
import { deleteRecord, saveRecord, UnreadableRecordError } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { FURNACES_TABLE, listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';

const sample = createSampleFurnace();
let connection;
let database;

beforeEach(async () => {
  ({ connection, database } = await createTestDatabase());
  await addFurnace(connection, sample);
  await saveRecord(connection, RECIPES_TABLE, createRecipe(sample, 'Monday').value);
});

it('reads back the stored materials in order', async () => {
  expect((await findFurnaceBurden(connection, sample.furnace.id)).materials).toEqual(sample.materials);
});

it('stores SQL syntax in a name as text', async () => {
  const name = "'); DROP TABLE furnaces; --";

  await saveRecord(connection, FURNACES_TABLE, { ...sample.furnace, name });

  expect((await listFurnaces(connection)).records[0].name).toBe(name);
});

it('preserves owned records when their furnace is updated', async () => {
  await saveRecord(connection, FURNACES_TABLE, { ...sample.furnace, name: 'Renamed' });

  expect(await countRows(connection, 'materials')).toBe(7);
});

it.each(['burdens', 'materials', 'recipes'])('cascades a furnace deletion to %s', async (tableName) => {
  await deleteRecord(connection, FURNACES_TABLE, sample.furnace.id);

  expect(await countRows(connection, tableName)).toBe(0);
});

it('copies the materials to a duplicate', async () => {
  await duplicateFurnace(connection, ALL_TABLES, sample.furnace.id);
  await deleteRecord(connection, FURNACES_TABLE, sample.furnace.id);

  expect(await countRows(connection, 'materials')).toBe(7);
});

it('rolls back a failed write before the next read', async () => {
  const failedWrite = database.write(async () => {
    await deleteRecord(connection, FURNACES_TABLE, sample.furnace.id);
    throw new Error('Injected failure.');
  });
  const [, read] = await Promise.allSettled([failedWrite, database.read(listFurnaces)]);

  expect(read.value.records).toHaveLength(1);
});

it('declines to store a non-finite number', async () => {
  await expect(
    saveRecord(connection, FURNACES_TABLE, { ...sample.furnace, hearthDiameterM: NaN }),
  ).rejects.toThrow(/hearthDiameterM/);
});

it('counts an unreadable record in a list', async () => {
  await connection.runAsync(`INSERT INTO furnaces (id, data) VALUES ('broken', '{"name":5}')`, []);

  expect(await listFurnaces(connection)).toEqual({ records: [sample.furnace], unreadableCount: 1 });
});

it('rejects a burden with an unreadable material', async () => {
  await connection.runAsync(`UPDATE materials SET data = '{}' WHERE id = ?`, [sample.materials[0].id]);

  await expect(findFurnaceBurden(connection, sample.furnace.id)).rejects.toThrow(UnreadableRecordError);
});

it('rejects a database with a newer format version', async () => {
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});
