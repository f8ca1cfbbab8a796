import { HOURS_PER_DAY, HOURS_PER_YEAR } from '@/lib/core/constants';

export interface StrandDuty {
  productivityTPerM2H: number;
  operatingDays: number;
}

export interface GrateDuty {
  grateFactorTPerM2D: number;
  operatingDays: number;
}

export interface OvenDuty {
  dryChargeT: number;
  cycleH: number;
  yieldFraction: number;
  /** Per cent of the coke that is of furnace size. */
  furnaceCokePct: number;
}

/**
 * Returns tonnes of sinter per year.
 * Capacity = area × productivity × operating days. Evidence level: practice.
 */
export function calculateSinterCapacity(strandAreaM2: number, duty: StrandDuty): number {
  return strandAreaM2 * duty.productivityTPerM2H * HOURS_PER_DAY * duty.operatingDays;
}

/** Returns tonnes of pellets per year. */
export function calculatePelletCapacity(grateAreaM2: number, duty: GrateDuty): number {
  return grateAreaM2 * duty.grateFactorTPerM2D * duty.operatingDays;
}

/** Returns tonnes of furnace-size coke per year. */
export function calculateCokeCapacity(ovenCount: number, duty: OvenDuty): number {
  // A coke battery is never shut down, so it works every hour of the year.
  const pushesPerYear = (ovenCount * HOURS_PER_YEAR) / duty.cycleH;
  return (pushesPerYear * duty.dryChargeT * duty.yieldFraction * duty.furnaceCokePct) / 100;
}

/** Returns the strand area in m² that makes `outputTpy`. */
export function calculateStrandArea(outputTpy: number, duty: StrandDuty): number {
  return outputTpy / calculateSinterCapacity(1, duty);
}

/** Returns the grate area in m² that makes `outputTpy`. */
export function calculateGrateArea(outputTpy: number, duty: GrateDuty): number {
  return outputTpy / calculatePelletCapacity(1, duty);
}

/** Returns the number of ovens, rounded up, that makes `outputTpy` of furnace-size coke. */
export function calculateOvenCount(outputTpy: number, duty: OvenDuty): number {
  return Math.ceil(outputTpy / calculateCokeCapacity(1, duty));
}
