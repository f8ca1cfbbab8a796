import { roundToDecimals } from '@/lib/core/arithmetic';
import type { ThermalKey } from '@/lib/engine/operations/analyses/thermalState';

/** The deficits beyond which the rule of thumb does not hold. */
const MAX_SI_DEFICIT_PCT = 0.4;
const MAX_TEMPERATURE_DEFICIT_C = 60;

export interface ExtraCokeRule {
  targetSiPct: number;
  targetTemperatureC: number;
  /** The coke for one step of silicon or of temperature. */
  cokeStepKgPerThm: number;
  siStepPct: number;
  temperatureStepC: number;
}

export interface ExtraCoke {
  kgPerThm: number;
  /** What sets the amount. `minimum` is a cast less than one step below both targets. */
  basis: ThermalKey | 'minimum';
}

/**
 * Returns the extra dry coke for a cold furnace: a step of coke for each step of Si or of temperature below its
 * target, whichever gives more. It is at least one step, because heat that a leak or a slip takes shows in the
 * casts only hours later. It is null beyond 0.4 % or 60 °C below target, and below half the target Si.
 * Evidence level: second-hand for silicon (Geerdes et al.), practice for the rest.
 */
export function estimateExtraCoke(
  { siPct, temperatureC }: Record<ThermalKey, number>,
  rule: ExtraCokeRule,
): ExtraCoke | null {
  const siDeficitPct = roundToDecimals(rule.targetSiPct - siPct, 6);
  const temperatureDeficitC = roundToDecimals(rule.targetTemperatureC - temperatureC, 6);
  if (
    siDeficitPct > MAX_SI_DEFICIT_PCT ||
    temperatureDeficitC > MAX_TEMPERATURE_DEFICIT_C ||
    siPct < rule.targetSiPct / 2
  )
    return null;

  const siStepCount = siDeficitPct / rule.siStepPct;
  const stepCount = Math.max(siStepCount, temperatureDeficitC / rule.temperatureStepC);
  if (stepCount < 1) return { kgPerThm: rule.cokeStepKgPerThm, basis: 'minimum' };
  return {
    kgPerThm: rule.cokeStepKgPerThm * stepCount,
    basis: stepCount === siStepCount ? 'siPct' : 'temperatureC',
  };
}
