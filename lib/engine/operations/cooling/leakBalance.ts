import { sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';

export interface WaterLoop {
  volumeM3: number;
  /** The cross-section of the expansion tank. */
  tankAreaM2: number;
  normalLossKgPerH: number;
}

export interface LoopState {
  atMs: number;
  levelM: number;
  /** The mean of the supply and the return. */
  temperatureC: number;
  /** The running total of the make-up meter. */
  makeUpTotalM3: number;
  /** The water that was drained on purpose since the previous state. */
  drainedM3: number;
}

export interface LeakRate {
  lossKgPerH: number;
  /** The uncertainty of the loss, for errors of 1 °C and 10 mm. */
  uncertaintyKgPerH: number;
  fromMs: number;
  untilMs: number;
}

/** The range of the density fit. */
export const LOOP_TEMPERATURE_RANGE_C = { min: 15, max: 70 };
const MAKE_UP_DENSITY_KG_PER_M3 = 997;
const STEEL_EXPANSION_PER_C = 0.000036;
const REFERENCE_TEMPERATURE_C = 20;
const UNCERTAINTY_KG = { perLoopM3: 0.34, perTankM2: 10 };
const COKE_KG_PER_WATER_KG = 0.95;

function calculateLoopMass({ volumeM3, tankAreaM2 }: WaterLoop, { temperatureC, levelM }: LoopState): number {
  const densityKgPerM3 = 1001.27 - 0.0789 * temperatureC - 0.00369 * temperatureC ** 2;
  const pipeVolumeM3 = volumeM3 * (1 + STEEL_EXPANSION_PER_C * (temperatureC - REFERENCE_TEMPERATURE_C));
  return densityKgPerM3 * (pipeVolumeM3 + tankAreaM2 * levelM);
}

/** Returns the uncertainty in kg of a balance between two states. */
export function estimateBalanceUncertainty({ volumeM3, tankAreaM2 }: WaterLoop): number {
  return Math.hypot(UNCERTAINTY_KG.perLoopM3 * volumeM3, UNCERTAINTY_KG.perTankM2 * tankAreaM2);
}

/**
 * Returns the mass balance of a closed loop from the first to the last of `states`, which differ in time.
 * It allows for the thermal expansion of the water. Evidence level: derived.
 */
export function calculateLeakRate(loop: WaterLoop, states: readonly LoopState[]): LeakRate {
  const [first, last] = [states[0], states[states.length - 1]];
  const durationH = (last.atMs - first.atMs) / MS_PER_HOUR;
  const addedM3 =
    last.makeUpTotalM3 - first.makeUpTotalM3 - sumBy(states.slice(1), ({ drainedM3 }) => drainedM3);
  const lostKg =
    calculateLoopMass(loop, first) - calculateLoopMass(loop, last) + MAKE_UP_DENSITY_KG_PER_M3 * addedM3;
  return {
    lossKgPerH: lostKg / durationH,
    uncertaintyKgPerH: estimateBalanceUncertainty(loop) / durationH,
    fromMs: first.atMs,
    untilMs: last.atMs,
  };
}

/** Returns the coke in kg/tHM that a leak costs if all of it reaches the lower furnace. */
export function calculateLeakCokeRate(leakKgPerH: number, outputTpd: number): number {
  return (COKE_KG_PER_WATER_KG * leakKgPerH * HOURS_PER_DAY) / outputTpd;
}
