import { IRON_DENSITY_T_PER_M3 } from '@/lib/core/constants';
import { calculateCircleArea } from '@/lib/core/geometry';
import type { Overridable } from '@/lib/core/overridable';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowDownInputs } from './blowDownInputs';

export interface Salamander {
  minT: number;
  /** Ladles and pits are sized for this mass. */
  maxT: Overridable;
  ladleCount: number;
  pitVolumeM3: number;
  /** The bottom of the pool below the taphole. */
  depthM: number;
}

/**
 * Returns the iron below the taphole: π/4 × D² × (sump depth + bottom wear) × liquid fraction × 7.0.
 * Assumes a cylindrical sump. Evidence level: practice.
 */
export function calculateSalamander({ basis, values, overrides }: BlowDownInputs): Salamander {
  const depthM = basis.profile.sumpDepthM + values.bottomWearM;
  const fullPoolT = calculateCircleArea(basis.profile.hearthDiameterM) * depthM * IRON_DENSITY_T_PER_M3;
  const fractions = [values.minLiquidFraction, values.maxLiquidFraction];
  const maxT = resolveOverride(
    overrides,
    { quantity: 'salamanderT', target: null },
    fullPoolT * Math.max(...fractions),
  );
  return {
    minT: Math.min(maxT.value, fullPoolT * Math.min(...fractions)),
    maxT,
    ladleCount: Math.ceil(maxT.value / values.ladleCapacityT),
    pitVolumeM3: maxT.value / IRON_DENSITY_T_PER_M3,
    depthM,
  };
}
