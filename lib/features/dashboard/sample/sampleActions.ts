import { duplicateFurnace } from '@/lib/features/furnace/burden/addFurnace';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord, saveRecord, updateRecord, type Table } from '@/lib/storage/records';
import { BLAST_SETTINGS_TABLE, createBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { COOLING_SETTINGS_TABLE } from '@/lib/storage/tables/operations/coolingSetup';
import { WEAR_SETTINGS_TABLE } from '@/lib/storage/tables/operations/wearSetup';
import { addSampleFurnace } from './addSampleFurnace';

const COPY_NAME = 'My furnace';

/** Deletes sample `furnaceId` with its incidents, which would otherwise stay in the history as real ones. */
export async function removeSampleFurnace(connection: SqlConnection, furnaceId: string): Promise<void> {
  const furnace = await findRecord(connection, FURNACES_TABLE, furnaceId);
  if (!furnace?.isSample) throw new Error(`Furnace ${furnaceId} is not a stored sample.`);
  await connection.runAsync('DELETE FROM incidents WHERE furnace_id = ?', [furnaceId]);
  await deleteRecord(connection, FURNACES_TABLE, furnaceId);
}

/** Replaces sample `furnaceId` with a new one whose history ends now. */
export async function resetSampleFurnace(connection: SqlConnection, furnaceId: string): Promise<void> {
  await removeSampleFurnace(connection, furnaceId);
  await addSampleFurnace(connection);
}

/**
 * Stores and selects an ordinary furnace with the setup of sample `furnaceId`. The calibration and the confirmed
 * limits are left out: they are evidence about the sample, and would give a real furnace a green status.
 */
export async function copySampleSetup(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
): Promise<void> {
  const copy = await duplicateFurnace(connection, tables, furnaceId);
  const { measuredPeriod } = createBlastSettings(copy.id);
  await saveRecord(connection, FURNACES_TABLE, { ...copy, name: COPY_NAME });
  await updateRecord(connection, BLAST_SETTINGS_TABLE, copy.id, (settings) => ({
    ...settings,
    measuredPeriod,
    baseline: null,
  }));
  await updateRecord(connection, COOLING_SETTINGS_TABLE, copy.id, (settings) => ({
    ...settings,
    isConfirmed: false,
  }));
  await updateRecord(connection, WEAR_SETTINGS_TABLE, copy.id, (settings) => ({
    ...settings,
    isConfirmed: false,
    historyIndex: null,
  }));
}
