import { FakeSecretStore } from '@/dev/fakes/FakeSecretStore';
import { openSqlJsConnection } from '@/dev/fakes/openSqlJsConnection';
import { ApiClient } from '@/lib/api/ApiClient';
import { listBackupTables } from '@/lib/backup/snapshot';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createBackupFile, enqueueManualBackup } from '@/lib/features/system/backup/createBackup';
import { findRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import {
  applyRestore,
  openFileSource,
  openOnlineSource,
  prepareRestore,
} from '@/lib/features/system/backup/restoreBackup';
import { attemptRequest } from '@/lib/features/system/requests/attemptRequest';
import { sendQueuedRequest } from '@/lib/features/system/sending/sendQueuedRequest';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { listQueuedRequests } from '@/lib/storage/tables/system/requestQueue';
import { createTestDatabase } from './createTestDatabase';
import { FakeApiServer } from './FakeApiServer';

/** Returns the `BackupContext` of a fresh installation, with its `connection` and `server`. */
export async function createTestDevice(server = new FakeApiServer()) {
  return {
    ...(await createTestDatabase()),
    server,
    tables: ALL_TABLES,
    api: new ApiClient('https://api.example.test', server.fetch),
    secrets: new FakeSecretStore(),
    openConnection: () => openSqlJsConnection(),
  };
}

export function addNamedFurnace(connection, name) {
  return addFurnace(connection, createStartingBurden(createFurnace({ name })));
}

/** Attempts each queued request once, and returns those that remain. */
export async function flushQueue(device) {
  for (const { id } of await listQueuedRequests(device.connection))
    await attemptRequest(device.database, id, (request) => sendQueuedRequest(device, request));
  return listQueuedRequests(device.connection);
}

/** Attempts a manual backup, and returns the requests that remain queued. */
export async function runBackup(device) {
  await enqueueManualBackup(device);
  return flushQueue(device);
}

/** Returns a device that has backed up the furnace "BF 2", with its `recoveryCode`. */
export async function createBackedUpDevice(server = new FakeApiServer()) {
  const device = await createTestDevice(server);
  await addNamedFurnace(device.connection, 'BF 2');
  await runBackup(device);
  return { ...device, recoveryCode: await findRecoveryCode(device) };
}

export async function runOnlineRestore(device, recoveryCode) {
  await applyRestore(device, await prepareRestore(device, await openOnlineSource(device, recoveryCode)));
}

export async function runFileRestore(device, archive, recoveryCode) {
  const file = { name: 'Backup.ironstave', sizeBytes: archive.length, readBytes: async () => archive };
  const prepared = await prepareRestore(device, await openFileSource(file, recoveryCode));
  await applyRestore(device, prepared);
  return prepared;
}

/** Restores a backup file of `source` on a new device, `target`. */
export async function copyThroughFile(source) {
  const target = await createTestDevice();
  const archive = await createBackupFile(source);
  return { target, prepared: await runFileRestore(target, archive, await findRecoveryCode(source)) };
}

/** Returns the rows of `tableNames` by table name. */
export async function dumpTables(
  { connection },
  tableNames = listBackupTables(ALL_TABLES).map(({ name }) => name),
) {
  const rowsByTable = {};
  for (const name of tableNames)
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY id`, []);
  return rowsByTable;
}
