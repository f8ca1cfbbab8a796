import { buildRecord, getKeys } from '@/lib/core/records';
import { getDeviceTimeZone } from '@/lib/display/timeZone';
import { createId } from '@/lib/storage/createId';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { FURNACE_INPUTS } from './furnaceInputs';

/** Returns an unsaved furnace whose inputs are empty except for `fields`. */
export function createFurnace(fields: Partial<Furnace> = {}): Furnace {
  const createdAt = new Date().toISOString();
  const emptyInputs = buildRecord(getKeys(FURNACE_INPUTS), () => null);
  return {
    ...emptyInputs,
    name: '',
    kind: 'sinterCoal',
    topType: 'bellless',
    timeZone: getDeviceTimeZone(),
    isSample: false,
    isExercise: false,
    ...fields,
    id: createId(),
    createdAt,
    updatedAt: createdAt,
  };
}
