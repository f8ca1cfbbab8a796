import {
  addNamedFurnace,
  createBackedUpDevice,
  createTestDevice,
  dumpTables,
  flushQueue,
  runBackup,
  runOnlineRestore,
} from '@/__tests__/support/testDevice';
import { FakeSecretStore } from '@/dev/fakes/FakeSecretStore';
import { deriveBackupKeys } from '@/lib/backup/recoveryCode';
import {
  deleteOnlineBackup,
  enqueueAutomaticBackup,
  overwriteOnlineBackup,
} from '@/lib/features/system/backup/createBackup';
import { findRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import { findBackupMeta, updateBackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { listQueuedRequests } from '@/lib/storage/tables/system/requestQueue';

async function runAutomaticBackup(device) {
  await enqueueAutomaticBackup(device.connection);
  return flushQueue(device);
}

async function createRestoredDevice({ server, recoveryCode }) {
  const device = await createTestDevice(server);
  await runOnlineRestore(device, recoveryCode);
  return device;
}

it('sets lastBackupAt only after the server has answered', async () => {
  const device = await createTestDevice();
  device.server.shouldLoseResponses = true;

  await runBackup(device);

  expect((await findBackupMeta(device.connection)).lastBackupAt).toBeNull();
});

it('skips an automatic backup of unchanged data', async () => {
  const device = await createBackedUpDevice();

  await runAutomaticBackup(device);

  expect(device.server.revisions).toHaveLength(1);
});

it('skips an automatic backup of data that was just restored', async () => {
  const device = await createRestoredDevice(await createBackedUpDevice());

  await runAutomaticBackup(device);

  expect(device.server.revisions).toHaveLength(1);
});

it('uploads the newest data after a lost response', async () => {
  const device = await createBackedUpDevice();
  device.server.shouldLoseResponses = true;
  await runBackup(device);
  device.server.shouldLoseResponses = false;
  await addNamedFurnace(device.connection, 'BF 3');

  await flushQueue(device);

  expect(await dumpTables(await createRestoredDevice(device))).toEqual(await dumpTables(device));
});

it('stops at a revision from another device', async () => {
  const device = await createBackedUpDevice();
  await runBackup(await createRestoredDevice(device));

  expect(await runBackup(device)).toMatchObject([{ failure: 'conflict', nextAttemptAt: null }]);
});

it('replaces a revision from another device on request', async () => {
  const device = await createBackedUpDevice();
  await runBackup(await createRestoredDevice(device));
  await addNamedFurnace(device.connection, 'BF 3');

  await overwriteOnlineBackup(device, device.recoveryCode);
  await flushQueue(device);

  expect(await dumpTables(await createRestoredDevice(device))).toEqual(await dumpTables(device));
});

it('stops an automatic backup when the secure store has lost the code', async () => {
  const device = { ...(await createBackedUpDevice()), secrets: new FakeSecretStore() };
  await addNamedFurnace(device.connection, 'BF 3');

  expect(await runAutomaticBackup(device)).toMatchObject([{ failure: 'missingCode' }]);
});

it('retains the recovery code when the online copy is deleted', async () => {
  const device = await createBackedUpDevice();

  await deleteOnlineBackup(device, device.recoveryCode);

  expect(await findRecoveryCode(device)).toBe(device.recoveryCode);
});

it('queues nothing while the data is unchanged', async () => {
  const device = await createBackedUpDevice();

  await enqueueAutomaticBackup(device.connection);

  expect(await listQueuedRequests(device.connection)).toEqual([]);
});

it('finds a deleted online copy at the monthly check-in, with automatic backup off', async () => {
  const device = await createBackedUpDevice();
  await updateBackupMeta(device.connection, { isAutomatic: false, checkedAt: '2020-01-01T00:00:00.000Z' });
  device.server.revisionsByDeviceId.clear();

  await runAutomaticBackup(device);

  expect(await findBackupMeta(device.connection)).toMatchObject({
    lastBackupAt: null,
    isOnlineCopyMissing: true,
  });
});

it.each([429, 500])('reports HTTP %d as a busy server', async (status) => {
  const device = await createBackedUpDevice();
  device.server.errorStatusByPath[`/backup/${deriveBackupKeys(device.recoveryCode).deviceId}`] = status;

  expect(await runBackup(device)).toMatchObject([{ failure: 'serverBusy' }]);
});
