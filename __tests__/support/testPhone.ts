import { createFurnaceFile } from '@/lib/features/dashboard/sharing/createFurnaceFile';
import {
  decodeFurnaceFile,
  encodeFurnaceFile,
  forEachBatch,
} from '@/lib/features/dashboard/sharing/furnaceFile';
import { mergeFurnaceFile } from '@/lib/features/dashboard/sharing/mergeFurnaceFile';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createCast } from '@/lib/features/operations/casts/casts';
import { findRecord, listRecords, saveRecord, updateRecord } from '@/lib/storage/records';
import { getOwnerColumn } from '@/lib/storage/syncedRecords';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { createTestDevice } from './testDevice';

export const SHARED_TABLES = ALL_TABLES.filter(({ isShared }) => isShared);
export const FURNACE_BURDEN = createStartingBurden(createFurnace({ name: 'BF 2', innerVolumeM3: 2200 }));
export const FURNACE_ID = FURNACE_BURDEN.furnace.id;

/** Returns a test device that holds the furnace "BF 2". */
export async function createSender() {
  const phone = await createTestDevice();
  await addFurnace(phone.connection, FURNACE_BURDEN);
  return phone;
}

export async function createFile(phone, extent = 'whole', furnaceId = FURNACE_ID) {
  return (await createFurnaceFile(phone, furnaceId, extent)).bytes;
}

export async function mergeFile(phone, bytes, options = {}) {
  const file = await decodeFurnaceFile(bytes);
  return phone.database.write((connection) => mergeFurnaceFile(connection, phone.tables, file, options));
}

export async function handOver(sender, receiver, extent = 'whole') {
  return mergeFile(receiver, await createFile(sender, extent));
}

/** Both phones send before either receives. */
export async function crossFiles(first, second) {
  const [firstFile, secondFile] = [await createFile(first), await createFile(second)];
  await mergeFile(first, secondFile);
  await mergeFile(second, firstFile);
}

/** Returns two phones that hold "BF 2" with the records that `seed(connection)` adds. */
export async function createPhonePair(seed = async (_connection) => {}) {
  const [first, second] = [await createSender(), await createTestDevice()];
  await seed(first.connection);
  await handOver(first, second);
  return [first, second];
}

export function patchRecord({ connection }, table, id, patch) {
  return updateRecord(connection, table, id, (record) => ({ ...record, ...patch }));
}

/** Stores a cast on taphole 1 between two ISO times, and returns it. */
export async function addCast(connection, openedAt, closedAt, fields = {}) {
  const cast = { ...createCast(FURNACE_ID, 1, Date.parse(openedAt)), closedAt, ...fields };
  await saveRecord(connection, CASTS_TABLE, cast);
  return findRecord(connection, CASTS_TABLE, cast.id);
}

/** Returns the records of "BF 2" by table name, without the history index that each phone has of its own. */
export async function readFurnace({ connection, tables }, furnaceId = FURNACE_ID) {
  const recordsByTable = {};
  for (const table of tables.filter(({ isShared }) => isShared))
    recordsByTable[table.name] = await listRecords(
      connection,
      table,
      `WHERE ${getOwnerColumn(table)} = ? ORDER BY id`,
      [furnaceId],
    );
  for (const settings of recordsByTable.wear_settings ?? []) delete settings.historyIndex;
  return recordsByTable;
}

export async function readFileContent(bytes) {
  const file = await decodeFurnaceFile(bytes);
  const batches = [];
  await forEachBatch(file, async (batch) => void batches.push(batch));
  return { header: file.header, batches };
}

/** Returns the file `bytes` with a valid checksum, after `editContent` has changed its header or batches. */
export async function editFile(bytes, editContent) {
  const content = await readFileContent(bytes);
  editContent(content);
  return encodeFurnaceFile(
    content.header,
    content.batches.map((batch) => JSON.stringify(batch)),
  );
}
