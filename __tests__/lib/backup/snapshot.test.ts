import fc from 'fast-check';
import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { readSnapshot, replaceTables } from '@/lib/backup/snapshot';
import { encodeSnapshot, openSnapshot } from '@/lib/backup/snapshotEncoding';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';

const TABLE_NAMES = ALL_TABLES.map(({ name }) => name);

async function listNames(sql, parameters = []) {
  const { connection } = await createTestDatabase();
  return (await connection.getAllAsync(sql, parameters)).map((row) => row.name);
}

/** Stores `notes` as records, and returns the notes that a new database holds after a restore. */
async function copyThroughSnapshot(notes) {
  const source = await createTestDatabase();
  const target = await createTestDatabase();
  for (const [index, note] of notes.entries())
    await source.connection.runAsync('INSERT INTO settings VALUES (?, ?)', [
      String(index),
      JSON.stringify({ note }),
    ]);
  await replaceTables(
    target.connection,
    ALL_TABLES,
    await openSnapshot(await encodeSnapshot(await readSnapshot(source.connection, ALL_TABLES))),
  );
  const rows = await target.connection.getAllAsync('SELECT data FROM settings ORDER BY rowid', []);
  return rows.map((row) => JSON.parse(row.data).note);
}

it('lists each table after the tables that it references', async () => {
  for (const [index, tableName] of TABLE_NAMES.entries()) {
    const parentNames = await listNames('SELECT "table" AS name FROM pragma_foreign_key_list(?)', [
      tableName,
    ]);

    expect(TABLE_NAMES.slice(0, index)).toEqual(expect.arrayContaining(parentNames));
  }
});

it('preserves any text', async () => {
  const notes = [
    ...fc.sample(fc.string({ unit: 'binary', size: 'medium' }), PROPERTY_OPTIONS),
    `'"\\\n\0\ud800`,
  ];

  expect(await copyThroughSnapshot(notes)).toEqual(notes);
});

it('preserves a table that spans many batches and compression blocks', async () => {
  const notes = Array.from({ length: 3001 }, (_, index) =>
    `風口 ${Math.sin(index)} 🔥 Al₂O₃`.repeat(1 + (index % 9)),
  );

  expect(await copyThroughSnapshot(notes)).toEqual(notes);
});
