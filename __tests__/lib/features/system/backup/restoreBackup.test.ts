import { gzipSync } from 'node:zlib';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { failEachWrite } from '@/__tests__/support/failEachWrite';
import { seedPremium } from '@/__tests__/support/seedPremium';
import {
  addNamedFurnace,
  copyThroughFile,
  createBackedUpDevice,
  createTestDevice,
  dumpTables,
  flushQueue,
  runBackup,
  runFileRestore,
  runOnlineRestore,
} from '@/__tests__/support/testDevice';
import { encryptArchive } from '@/lib/backup/encryption';
import { createRecoveryCode, deriveBackupKeys } from '@/lib/backup/recoveryCode';
import { listBackupTables } from '@/lib/backup/snapshot';
import { encodeSnapshot } from '@/lib/backup/snapshotEncoding';
import { createBackupFile } from '@/lib/features/system/backup/createBackup';
import { listRestoreAdvice } from '@/lib/features/system/backup/describeBackup';
import { findRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import {
  applyRestore,
  openFileSource,
  openOnlineSource,
  prepareRestore,
} from '@/lib/features/system/backup/restoreBackup';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { findBackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { enqueueSuggestion } from '@/lib/storage/tables/system/suggestions';

const ALL_TABLE_NAMES = ALL_TABLES.map(({ name }) => name);
const INCLUDED_TABLE_NAMES = listBackupTables(ALL_TABLES).map(({ name }) => name);
const CODE = createRecoveryCode();

/** Returns an archive that holds `row` in `tableName`. */
async function createArchive({
  tableName = 'settings',
  row = { id: 'a', data: '{}' },
  formatVersion = 1,
  code = CODE,
}) {
  const content = await encodeSnapshot({
    formatVersion,
    batches: [{ tableName, rowsJson: JSON.stringify([row]) }],
  });
  return encryptArchive(deriveBackupKeys(code).encryptionKey, { content, createdAt: new Date() });
}

it('restores a row of every included table with its links', async () => {
  const source = await createTestDevice();
  for (const tableName of INCLUDED_TABLE_NAMES) {
    const columns = await source.connection.getAllAsync('SELECT name FROM pragma_table_info(?)', [tableName]);
    const values = columns.map(({ name }) =>
      name === 'data' ? `'{"table":"${tableName}"}'` : `'shared-id'`,
    );
    await source.connection.execAsync(`INSERT INTO ${tableName} VALUES (${values})`);
  }

  const { target } = await copyThroughFile(source);

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it('removes local records that the backup does not hold', async () => {
  const source = await createBackedUpDevice();
  const target = await createTestDevice(source.server);
  await addNamedFurnace(target.connection, 'Local furnace');

  await runOnlineRestore(target, source.recoveryCode);

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it('backs up without a conflict after restoring an earlier revision', async () => {
  const device = await createBackedUpDevice();
  await runBackup(device);
  const source = await openOnlineSource(device, device.recoveryCode);

  await applyRestore(device, await prepareRestore(device, { ...source, revision: source.revisions[1] }));

  expect(await runBackup(device)).toEqual([]);
});

it.each(['{}', 'not JSON'])('restores and counts a record whose data was already %s', async (data) => {
  const source = await createBackedUpDevice();
  await source.connection.runAsync('UPDATE materials SET data = ? WHERE rowid = 1', [data]);

  const { target, prepared } = await copyThroughFile(source);

  expect(prepared.unreadableCount).toBe(1);
  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it('counts the records of a log that spans many batches, and the unreadable ones', async () => {
  const source = await createBackedUpDevice();
  await source.connection.execAsync(`
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 600)
    INSERT INTO shift_notes (id, furnace_id, data)
    SELECT n, id, json_object('shiftStart', '2027-01-09T06:00:00.000Z', 'text', iif(n % 100, '', NULL))
    FROM numbers, furnaces`);

  const { prepared } = await copyThroughFile(source);

  expect([prepared.summary.recordCounts['Log entries'], prepared.unreadableCount]).toEqual([600, 6]);
});

it('sends a suggestion that was unsent at the time of the backup', async () => {
  const source = await createTestDevice();
  const suggestion = { id: crypto.randomUUID(), screen: '/', text: 'Add stoves' };
  await enqueueSuggestion(source.connection, {
    ...suggestion,
    createdAt: '2027-01-09T10:00:00.000Z',
    sentAt: null,
  });
  const { target } = await copyThroughFile(source);

  await flushQueue(target);

  expect(target.server.posts).toEqual([{ path: '/suggestions', body: suggestion }]);
});

it('retains the local entitlement', async () => {
  const device = await createTestDevice();
  await seedPremium(device.connection);

  await runFileRestore(device, await createArchive({}), CODE);

  expect(await countRows(device.connection, 'entitlements')).toBe(1);
});

it('restores no entitlement from a backup', async () => {
  const device = await createTestDevice();

  await runFileRestore(device, await createArchive({ tableName: 'entitlements' }), CODE);

  expect(await countRows(device.connection, 'entitlements')).toBe(0);
});

it.each([
  ['a tampered snapshot', 'decryptionFailed', async () => (await createArchive({})).fill(0, 60, 76)],
  ['another recovery code', 'decryptionFailed', () => createArchive({ code: createRecoveryCode() })],
  ['a newer snapshot', 'newerFormat', () => createArchive({ formatVersion: FORMAT_VERSION + 1 })],
  ['an unknown table', 'invalidContent', () => createArchive({ tableName: 'furnaces; --' })],
  ['a row without data', 'invalidContent', () => createArchive({ row: { id: 'a' } })],
  [
    'a broken link',
    'invalidContent',
    () => createArchive({ tableName: 'materials', row: { id: 'a', data: '{}', furnace_id: 'b' } }),
  ],
  ['another kind of file', 'notBackup', async () => new TextEncoder().encode('Material,Fe\n'.repeat(20))],
])('changes nothing for %s', async (_description, expectedCode, createInput) => {
  const device = await createBackedUpDevice();
  const oldTables = await dumpTables(device, ALL_TABLE_NAMES);

  await expect(runFileRestore(device, await createInput(), CODE)).rejects.toMatchObject({
    code: expectedCode,
  });

  expect(await dumpTables(device, ALL_TABLE_NAMES)).toEqual(oldTables);
});

it('rejects a file over 100 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeBytes: 100_000_001, readBytes: jest.fn() };

  await expect(openFileSource(file, CODE)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('retains all old data and the old recovery code when any one write fails', async () => {
  const source = await createBackedUpDevice();
  const target = await createBackedUpDevice(source.server);
  const prepared = await prepareRestore(target, await openOnlineSource(target, source.recoveryCode));
  const readState = async () => ({
    tables: await dumpTables(target, ALL_TABLE_NAMES),
    recoveryCode: await findRecoveryCode(target),
  });
  const oldState = await readState();

  const outcomes = await failEachWrite(target, {
    runOperation: () => applyRestore(target, prepared),
    readState,
  });

  expect(outcomes).toMatchObject([
    { isRejected: true, state: oldState },
    { isRejected: false, state: { tables: await dumpTables(source), recoveryCode: source.recoveryCode } },
  ]);
});

it('uploads the restored data when a backup finished while the preview was open', async () => {
  const device = await createBackedUpDevice();
  const expectedTables = await dumpTables(device);
  const prepared = await prepareRestore(device, await openOnlineSource(device, device.recoveryCode));
  await addNamedFurnace(device.connection, 'Damage');
  await runBackup(device);

  await applyRestore(device, prepared);
  await flushQueue(device);

  const otherDevice = await createTestDevice(device.server);
  await runOnlineRestore(otherDevice, device.recoveryCode);
  expect(await dumpTables(otherDevice)).toEqual(expectedTables);
});

it('adopts the recovery code of a file on a phone without one', async () => {
  const source = await createBackedUpDevice();
  const device = await createTestDevice();

  await runFileRestore(device, await createBackupFile(source), source.recoveryCode);

  expect(await findRecoveryCode(device)).toBe(source.recoveryCode);
});

it('warns that a restored file replaces the newest online copy', async () => {
  const device = await createBackedUpDevice();
  const source = { kind: 'file', recoveryCode: device.recoveryCode };

  const advice = listRestoreAdvice(source, device.recoveryCode, await findBackupMeta(device.connection));

  expect(advice).toEqual([{ tone: 'amber', text: expect.stringContaining('newest online copy') }]);
});

it('rejects content that inflates a thousandfold', async () => {
  const content = gzipSync(Buffer.alloc(30_000_000, 'a'));
  const archive = await encryptArchive(deriveBackupKeys(CODE).encryptionKey, {
    content,
    createdAt: new Date(),
  });

  await expect(runFileRestore(await createTestDevice(), archive, CODE)).rejects.toMatchObject({
    code: 'invalidContent',
    cause: expect.any(RangeError),
  });
});
