import { sumBy } from '@/lib/core/arithmetic';
import type { TableData } from '@/lib/display/figures';
import { getUnitLabel } from '@/lib/display/units';
import type { MaterialType } from '@/lib/engine/furnace/burden/materials';
import { formatChange, listChangeColumns } from './burdenFigures';
import type { NamedMaterial } from './resolveMaterial';

/** Wet weights per charge. A material that is absent from one side weighs 0 kg there. */
export interface WeightChange {
  name: string;
  type: MaterialType;
  oldKg: number;
  newKg: number;
}

/** Pairs materials by id, and omits those that are in neither charge. */
export function listWeightChanges(
  oldMaterials: readonly NamedMaterial[],
  newMaterials: readonly NamedMaterial[],
): WeightChange[] {
  const changes = new Map<string, WeightChange>();
  for (const { id, name, type, chargeKg } of newMaterials)
    changes.set(id, { name, type, oldKg: 0, newKg: chargeKg });
  for (const { id, name, type, chargeKg } of oldMaterials)
    changes.set(id, { name, type, newKg: 0, ...changes.get(id), oldKg: chargeKg });
  return [...changes.values()].filter((change) => change.oldKg > 0 || change.newKg > 0);
}

export function isWeightChanged({ oldKg, newKg }: WeightChange): boolean {
  return Math.round(oldKg) !== Math.round(newKg);
}

export function buildWeightChangeTable(changes: readonly WeightChange[]): TableData {
  const total = {
    name: 'Total',
    oldKg: sumBy(changes, (change) => change.oldKg),
    newKg: sumBy(changes, (change) => change.newKg),
  };
  return {
    columns: listChangeColumns(`Wet ${getUnitLabel('kg')}`),
    rows: [...changes, total].map(({ name, oldKg, newKg }) => [name, ...formatChange(oldKg, newKg, 0, 'kg')]),
    hasTotalRow: true,
  };
}
