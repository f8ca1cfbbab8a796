import { buildRecord, getKeys } from '@/lib/core/records';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { getMaterialDefaults } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { createCopyName } from '@/lib/inputs/names';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { copyFurnaceSettings, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';
import { FURNACE_INPUTS } from './furnaceInputs';

/** Returns an unsaved furnace whose inputs are empty except for `fields`. */
export function createFurnace(fields: Partial<Furnace> = {}): Furnace {
  const createdAt = new Date().toISOString();
  const emptyInputs = buildRecord(getKeys(FURNACE_INPUTS), () => null);
  return {
    ...emptyInputs,
    name: '',
    topType: 'bellless',
    isSample: false,
    ...fields,
    id: createId(),
    createdAt,
    updatedAt: createdAt,
  };
}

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
