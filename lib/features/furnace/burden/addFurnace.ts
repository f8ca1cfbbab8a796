import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createCopyName } from '@/lib/inputs/names';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { copyFurnaceSettings } from '@/lib/storage/tables/furnace/furnaces';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';
import { createStartingBurden } from './createBurden';
import { getMaterialDefaults } from './resolveBurdenInputs';

/** Returns the unsaved sample furnace, with the default materials entered as its own. */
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

/** Stores a copy of the setup, burden and settings of `source`, without its logs, recipes and plans. */
export async function duplicateFurnace(connection: SqlConnection, source: FurnaceBurden): Promise<void> {
  const furnace = createFurnace({
    ...source.furnace,
    name: createCopyName(source.furnace.name),
    isSample: false,
  });
  await addFurnace(connection, {
    furnace,
    burden: { ...source.burden, id: furnace.id, furnaceId: furnace.id },
    materials: source.materials.map((material) => ({ ...material, id: createId(), furnaceId: furnace.id })),
  });
  await copyFurnaceSettings(connection, source.furnace.id, furnace.id);
}
