import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { archiveLogs, countArchivableRecords } from '@/lib/features/system/backup/archiveLogs';
import { saveRecord } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';

const BEFORE = '2026-01-01T00:00:00.000Z';

async function archiveRounds(...rounds) {
  const { connection } = await createTestDatabase();
  const furnace = createFurnace({ name: 'BF 2' });
  await saveRecord(connection, FURNACES_TABLE, furnace);
  for (const [id, year, observations] of rounds)
    await saveRecord(connection, TUYERE_ROUNDS_TABLE, {
      id,
      furnaceId: furnace.id,
      at: `${year}-06-01T00:00:00.000Z`,
      observations,
    });
  const count = await countArchivableRecords(connection, ALL_TABLES, BEFORE);
  await archiveLogs(connection, ALL_TABLES, BEFORE);
  const listIds = async (sql) => (await connection.getAllAsync(sql, [])).map(({ id }) => id);
  return {
    count,
    roundIds: await listIds('SELECT id FROM tuyere_rounds ORDER BY at'),
    syncIds: await listIds(`SELECT record_id AS id FROM sync_records WHERE table_name = 'tuyere_rounds'`),
  };
}

it('removes old records without leaving a deletion for other phones', async () => {
  const result = await archiveRounds(['old', 2024, { 1: 'dark' }], ['new', 2026, { 1: 'bright' }]);

  expect(result).toEqual({ count: 1, roundIds: ['new'], syncIds: ['new'] });
});

it('retains the old round in which a tuyere was last seen plugged', async () => {
  const { roundIds } = await archiveRounds(
    ['old', 2024, { 1: 'dark', 2: 'plugged' }],
    ['new', 2026, { 1: 'bright' }],
  );

  expect(roundIds).toEqual(['old', 'new']);
});
