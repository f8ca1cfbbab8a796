import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createSampleDevice } from '@/__tests__/support/sampleDevice';
import { insertSnapshot, readSnapshot } from '@/lib/backup/snapshot';
import { copySampleSetup, resetSampleFurnace } from '@/lib/features/dashboard/sample/sampleActions';
import { listUserEntries } from '@/lib/features/dashboard/sample/userEntries';
import { createCast } from '@/lib/features/operations/casts/casts';
import { runTransaction } from '@/lib/storage/database';
import { findRecord, listRecords, saveRecord } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { BLAST_SETTINGS_TABLE } from '@/lib/storage/tables/furnace/blastSettings';
import { FURNACES_TABLE, listFurnaces, readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { COOLING_SETTINGS_TABLE } from '@/lib/storage/tables/operations/coolingSetup';
import { WEAR_SETTINGS_TABLE } from '@/lib/storage/tables/operations/wearSetup';

let device;
beforeEach(async () => {
  device = await createSampleDevice();
});
afterAll(() => jest.restoreAllMocks());

const listEntries = () => listUserEntries(device.connection, ALL_TABLES, device.furnace.id);

function addCast() {
  return saveRecord(device.connection, CASTS_TABLE, createCast(device.furnace.id, 1, device.nowMs));
}

async function countOwnedRows(table, furnaceId) {
  const sql = `SELECT count(*) AS count FROM ${table.name} WHERE furnace_id = ?`;
  return (await device.connection.getAllAsync(sql, [furnaceId]))[0].count;
}

describe('listUserEntries', () => {
  it('returns nothing for a new sample', async () => {
    expect(await listEntries()).toEqual([]);
  });

  it('counts an added entry and a corrected one', async () => {
    const [sample] = await listRecords(device.connection, CAST_SAMPLES_TABLE, 'LIMIT 1');
    await saveRecord(device.connection, CAST_SAMPLES_TABLE, { ...sample, values: { siPct: 0.4 } });
    await addCast();

    expect((await listEntries()).sort()).toEqual(['1 analysis', '1 cast']);
  });

  it('omits an entry that the user deleted again', async () => {
    await addCast();
    await device.connection.runAsync('DELETE FROM casts WHERE closed_at IS NULL', []);

    expect(await listEntries()).toEqual([]);
  });

  it('returns the same entries after a restore', async () => {
    await addCast();
    const { formatVersion, batches } = await readSnapshot(device.connection, ALL_TABLES);
    const { connection } = await createTestDatabase();
    await runTransaction(connection, () =>
      insertSnapshot(connection, { formatVersion, readBatch: async () => batches.shift() }),
    );

    expect(await listUserEntries(connection, ALL_TABLES, device.furnace.id)).toEqual(['1 cast']);
  });
});

describe('resetSampleFurnace', () => {
  it('replaces the sample with one whose history ends now', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-04-02T08:00Z'));
    await resetSampleFurnace(device.connection, device.furnace.id);

    expect((await listFurnaces(device.connection)).records).toMatchObject([
      { isSample: true, sampleEndsAt: '2027-04-02T08:00:00.000Z' },
    ]);
  });

  it('rejects a furnace that is not a sample', async () => {
    await saveRecord(device.connection, FURNACES_TABLE, { ...device.furnace, isSample: false });

    await expect(resetSampleFurnace(device.connection, device.furnace.id)).rejects.toThrow(
      'not a stored sample',
    );
  });
});

describe('copySampleSetup', () => {
  let copy;
  beforeEach(async () => {
    await copySampleSetup(device.connection, ALL_TABLES, device.furnace.id);
    copy = (await readFurnaceSelection(device.connection)).selectedFurnace;
  });

  it('selects an ordinary furnace of the same size', () => {
    expect(copy).toMatchObject({ name: 'My furnace', isSample: false, innerVolumeM3: 2200 });
    expect(copy.sampleEndsAt).toBeUndefined();
  });

  it('copies no history', async () => {
    const historyTables = ALL_TABLES.filter(
      ({ isShared, foreignKeys, isDuplicated }) => isShared && foreignKeys && !isDuplicated,
    );
    const counts = await Promise.all(historyTables.map((table) => countOwnedRows(table, copy.id)));

    expect(new Set(counts)).toEqual(new Set([0]));
  });

  it('copies no calibration and no confirmation of limits', async () => {
    const tables = [BLAST_SETTINGS_TABLE, COOLING_SETTINGS_TABLE, WEAR_SETTINGS_TABLE];

    expect(
      await Promise.all(tables.map((table) => findRecord(device.connection, table, copy.id))),
    ).toMatchObject([{ baseline: null }, { isConfirmed: false }, { isConfirmed: false }]);
  });
});
