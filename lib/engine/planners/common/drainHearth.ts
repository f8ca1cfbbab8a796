import type { Overridable } from '@/lib/core/overridable';
import { resolveOverride, type Override } from './overrides';

export interface Liquids {
  ironT: number;
  slagT: number;
}

/** `ironT` and `slagT` are the tapped masses, overridden or not. */
export interface CastMasses extends Liquids {
  iron: Overridable;
  slag: Overridable;
  /** What the hearth holds for this cast. */
  available: Liquids;
  /** What the cast leaves in the hearth for the next one. */
  remainder: Liquids;
}

export const EMPTY_HEARTH: Liquids = { ironT: 0, slagT: 0 };

/**
 * Taps `available`, or the share of it that `maxIronT` allows, unless the user has entered other masses.
 * Iron and slag drain in the ratio in which the hearth holds them. Evidence level: practice.
 */
export function drainHearth(
  overrides: readonly Override[],
  castNumber: number,
  available: Liquids,
  maxIronT = Infinity,
): CastMasses {
  const tappedFraction = available.ironT > maxIronT ? maxIronT / available.ironT : 1;
  const iron = resolveOverride(
    overrides,
    { quantity: 'castIronT', target: castNumber },
    tappedFraction * available.ironT,
  );
  const slag = resolveOverride(
    overrides,
    { quantity: 'castSlagT', target: castNumber },
    tappedFraction * available.slagT,
  );
  return {
    iron,
    slag,
    ironT: iron.value,
    slagT: slag.value,
    available,
    remainder: {
      ironT: Math.max(0, available.ironT - iron.value),
      slagT: Math.max(0, available.slagT - slag.value),
    },
  };
}
