import { countRows, createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { addNamedFurnace } from '@/__tests__/support/testDevice';
import { readUntilUnchanged } from '@/lib/storage/readUntilUnchanged';

it('repeats a read that a write interrupted', async () => {
  const { database } = await createTestDatabase();
  async function readFurnaceCount() {
    const count = await database.read((connection) => countRows(connection, 'furnaces'));
    if (count === 0) await database.write((connection) => addNamedFurnace(connection, 'BF 2'));
    return count;
  }

  expect(await readUntilUnchanged(database, readFurnaceCount, new AbortController().signal)).toBe(1);
});
