import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { calculateMean } from '@/lib/core/statistics';
import { INJECTANT_KINDS } from '@/lib/engine/furnace/burden/injectants';

export const INJECTANTS = ['coal', ...INJECTANT_KINDS] as const;
export const FUELS = ['coke', 'nutCoke', ...INJECTANTS] as const;
export type Fuel = (typeof FUELS)[number];

/** A fuel of one day. Either may be unknown: the mass needs an amount or an output, and the rate an output or an entry. */
export interface FuelUse {
  dryT: number | null;
  kgPerThm: number | null;
}

/** Returns the dry tonnes and the rate of a fuel from whichever is known. The tonnes take precedence. */
export function resolveFuelUse({ dryT, kgPerThm }: FuelUse, outputT: number | null): FuelUse {
  if (dryT !== null)
    return { dryT, kgPerThm: outputT === null ? null : divideOrNull(KG_PER_TONNE * dryT, outputT) };
  return {
    dryT: kgPerThm === null || outputT === null ? null : (kgPerThm * outputT) / KG_PER_TONNE,
    kgPerThm,
  };
}

/**
 * Returns Σ dry fuel ÷ Σ hot metal in kg/t over the days that have both. Where no day has an output, it returns the
 * mean of the entered rates.
 * Evidence level: practice.
 */
export function calculateFuelRate(days: readonly (FuelUse & { outputT: number | null })[]): number | null {
  const weighedDays = days.filter(({ dryT, outputT }) => dryT !== null && outputT !== null);
  if (weighedDays.length === 0) return calculateMean(days.flatMap(({ kgPerThm }) => kgPerThm ?? []));
  return divideOrNull(
    KG_PER_TONNE * sumBy(weighedDays, ({ dryT }) => dryT ?? 0),
    sumBy(weighedDays, ({ outputT }) => outputT ?? 0),
  );
}
