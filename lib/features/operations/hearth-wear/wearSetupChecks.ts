import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { formatQuantity } from '@/lib/display/formatNumber';
import { MATERIAL_PROPERTIES } from '@/lib/engine/operations/hearth-wear/lining';
import { WEAR_LEVELS } from '@/lib/engine/operations/hearth-wear/wearLimits';
import { createId } from '@/lib/storage/createId';
import { createItemKey } from '@/lib/storage/tables/operations/roundRecords';
import type { StoredLining, WearPoint } from '@/lib/storage/tables/operations/wearSetup';
import { getBuiltCarbon, resolveWearLimits, type WearSetup } from './resolveWearPoints';
import { LIMIT_GROUPS } from './wearLimitInputs';

/** Returns the message for sensor depths that do not fit `lining`, or null. */
export function findDepthError({ inputs }: Pick<WearPoint, 'inputs'>, lining: StoredLining): string | null {
  const { coldDepthMm, hotDepthMm, carbonMm } = inputs;
  const liningMm =
    sumBy(lining.layers, ({ thicknessMm }) => thicknessMm) +
    (carbonMm === null ? 0 : carbonMm - getBuiltCarbon(lining));
  const [startMm, endMm] = [lining.datumOffsetMm, lining.datumOffsetMm + liningMm];
  if (coldDepthMm !== null && coldDepthMm >= hotDepthMm)
    return 'The hot sensor must be deeper than the cold one.';
  if ((coldDepthMm ?? hotDepthMm) < startMm || hotDepthMm >= endMm)
    return `A sensor must be inside the lining, which runs from ${formatQuantity(startMm, 0, 'mm')} to ${formatQuantity(endMm, 0, 'mm')}.`;
  return null;
}

/** Returns the message for a `lining` that is out of order, or that one of `points` does not fit, or null. */
export function findLiningError(lining: StoredLining, points: readonly WearPoint[]): string | null {
  const isCarbon = lining.layers.map(({ material }) => MATERIAL_PROPERTIES[material].isCarbon);
  if (!isCarbon[0] || isCarbon.some((value, index) => value && isCarbon[index - 1] === false))
    return 'List the carbon layers first, from the cold face inward, and then the cup.';
  const point = points.find((candidate) => findDepthError(candidate, lining) !== null);
  return point ? `${point.name} no longer fits. ${findDepthError(point, lining)}` : null;
}

/** Returns the message for limits whose levels are out of order, or null. */
export function findLimitError(setup: Omit<WearSetup, 'points'>): string | null {
  const limits = resolveWearLimits(setup);
  const group = LIMIT_GROUPS.find(({ parts, kind }) => {
    const values = WEAR_LEVELS.flatMap((level) => limits[parts[0]][kind][level] ?? []);
    const direction = kind === 'carbonMm' ? -1 : 1;
    return values.some((value, index) => direction * (value - values[index - 1]) < 0);
  });
  return group
    ? `${group.title}: each level must be ${group.kind === 'carbonMm' ? 'below' : 'above'} the one before it.`
    : null;
}

/** Returns `count` copies of `point`, spaced evenly around the hearth and named with their angles. */
export function createPointRing(point: WearPoint, count: number): WearPoint[] {
  if (count === 1) return [point];
  return Array.from({ length: count }, (_, index) => {
    const angleDeg = roundToDecimals((point.inputs.angleDeg + (360 * index) / count) % 360, 1);
    return {
      ...point,
      id: createId(),
      key: createItemKey(),
      name: `${point.name}, ${angleDeg}°`,
      tags: {},
      inputs: { ...point.inputs, angleDeg },
    };
  });
}
