import { HOURS_PER_DAY, KG_PER_TONNE, MINUTES_PER_HOUR } from '@/lib/core/constants';

// The formulas of this file are mass balances, valid for a moisture below 100 %. Evidence level: derived.

/** Returns the wet weight that keeps the dry mass of `wetKg`: wet × (100 − old moisture) ÷ (100 − new moisture). */
export function correctWetWeight(wetKg: number, oldMoisturePct: number, newMoisturePct: number): number {
  return (wetKg * (100 - oldMoisturePct)) / (100 - newMoisturePct);
}

/** Returns the wet kg per charge that a dry rate of `kgPerThm` weighs. */
export function convertRateToWetWeight(
  kgPerThm: number,
  hotMetalPerChargeT: number,
  moisturePct: number,
): number {
  return correctWetWeight(kgPerThm * hotMetalPerChargeT, 0, moisturePct);
}

/** Returns dry kg/t = 1000 × wet t/h × (1 − moisture ÷ 100) ÷ hot metal t/h. */
export function convertCoalFlowToRate(wetTph: number, moisturePct: number, productionTph: number): number {
  return (KG_PER_TONNE * wetTph * (1 - moisturePct / 100)) / productionTph;
}

/** Returns the wet t/h of a dry rate of `kgPerThm`. */
export function convertCoalRateToFlow(kgPerThm: number, moisturePct: number, productionTph: number): number {
  return kgPerThm / convertCoalFlowToRate(1, moisturePct, productionTph);
}

/** Returns t/d = 24 × charges per hour × hot metal per charge. */
export function calculateOutput(chargesPerHour: number, hotMetalPerChargeT: number): number {
  return HOURS_PER_DAY * chargesPerHour * hotMetalPerChargeT;
}

/** Returns the charges per hour that make `outputTpd`. */
export function calculateChargingRate(outputTpd: number, hotMetalPerChargeT: number): number {
  return outputTpd / calculateOutput(1, hotMetalPerChargeT);
}

/** Returns t/d = 1440 × air per minute ÷ air per tonne, at an unchanged fuel rate and enrichment. */
export function calculateOutputFromBlast(airNm3min: number, airNm3PerThm: number): number {
  return (HOURS_PER_DAY * MINUTES_PER_HOUR * airNm3min) / airNm3PerThm;
}
