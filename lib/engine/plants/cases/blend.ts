import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';

export interface BlendShare {
  /** The material's share in per cent of the dry blend. */
  sharePct: number;
}

export type PlantFailure =
  { code: 'blendTotal'; totalPct: number } | { code: 'noSilica' | 'noProduct' | 'byProductsExceedVolatiles' };

/** Returns a failure unless the shares of `blend` total 100.0 % when rounded to one decimal. */
export function checkBlendTotal(blend: readonly BlendShare[]): PlantFailure | null {
  const totalPct = sumBy(blend, (component) => component.sharePct);
  return roundToDecimals(totalPct, 1) === 100 ? null : { code: 'blendTotal', totalPct };
}

/** Returns the share-weighted mean of each of `keys`. The shares must have a positive total. */
export function averageBlend<Key extends string>(
  blend: readonly (BlendShare & Record<Key, number>)[],
  keys: readonly Key[],
): Record<Key, number> {
  const totalPct = sumBy(blend, (component) => component.sharePct);
  return buildRecord(
    keys,
    (key) => sumBy(blend, (component) => component.sharePct * component[key]) / totalPct,
  );
}

/** `moisturePct` is per cent of the wet mass. */
export function calculateWetMass(dryMass: number, moisturePct: number): number {
  return dryMass / (1 - moisturePct / 100);
}
