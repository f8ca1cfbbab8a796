import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createCopyName } from '@/lib/inputs/names';
import { copyFurnaceRecords } from '@/lib/storage/copyFurnaceRecords';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord, saveRecord, type Table } from '@/lib/storage/records';
import { saveFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { FURNACES_TABLE, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';
import { createStartingBurden } from './createBurden';
import { getMaterialDefaults } from './resolveMaterial';

/** Returns the unsaved setup of the sample furnace, without a history, and with the default materials entered as its own. */
export function createSampleFurnace(): FurnaceBurden {
  const furnace = createFurnace({
    name: 'Sample furnace',
    isSample: true,
    innerVolumeM3: 2200,
    tuyereCount: 28,
    tapholeCount: 2,
  });
  const { burden, materials } = createStartingBurden(furnace);
  return {
    furnace,
    burden,
    materials: materials.map((material) => ({ ...material, ...getMaterialDefaults(material.type, furnace) })),
  };
}

/** Stores a new furnace and selects it in the Furnace tab. */
export async function addFurnace(connection: SqlConnection, furnaceBurden: FurnaceBurden): Promise<void> {
  await saveFurnaceBurden(connection, furnaceBurden);
  await updatePreferences(connection, { selectedFurnaceId: furnaceBurden.furnace.id });
}

/** Stores and selects a copy of furnace `sourceId` with its records in the duplicated ones of `tables`. */
export async function duplicateFurnace(
  connection: SqlConnection,
  tables: readonly Table[],
  sourceId: string,
): Promise<Furnace> {
  const source = await findRecord(connection, FURNACES_TABLE, sourceId);
  if (!source) throw new Error(`Furnace ${sourceId} does not exist.`);
  const furnace = createFurnace({
    ...source,
    name: createCopyName(source.name),
    isSample: false,
    sampleEndsAt: undefined,
    isExercise: false,
  });
  await saveRecord(connection, FURNACES_TABLE, furnace);
  await copyFurnaceRecords(
    connection,
    tables.filter((table) => table.isDuplicated),
    sourceId,
    furnace.id,
  );
  await updatePreferences(connection, { selectedFurnaceId: furnace.id });
  return furnace;
}
