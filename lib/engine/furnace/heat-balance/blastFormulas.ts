import { ZERO_CELSIUS_K } from '@/lib/core/constants';
import type { HeatBalanceConditions } from './conditions';

const ATMOSPHERE_KPA = 101.325;
const AIR_DENSITY_KG_PER_NM3 = 1.293;
const SECONDS_PER_MINUTE = 60;

/** What enters through the tuyeres, all per minute or all per tonne of hot metal. */
interface TuyereFlows {
  airNm3: number;
  oxygenNm3: number;
  coalKg: number;
}

/**
 * Returns the raceway adiabatic flame temperature in °C. The empirical formula holds from 1,900 to 2,300 °C.
 * T = 1,559 + 0.839 × blast °C − 6.033 × humidity + 4,972 × O2 − 3,150 × coal, per Nm³ of air. Evidence
 * level: published, second-hand.
 */
export function calculateFlameTemperature(
  { airNm3, oxygenNm3, coalKg }: TuyereFlows,
  blast: Pick<HeatBalanceConditions, 'blastTemperatureC' | 'blastHumidityGPerNm3'>,
): number {
  return (
    1559 +
    0.839 * blast.blastTemperatureC -
    6.033 * blast.blastHumidityGPerNm3 +
    (4972 * oxygenNm3 - 3150 * coalKg) / airNm3
  );
}

/** Returns the Nm³ of CO, H2 and N2 that leave the raceways, on the basis of the flows. */
export function calculateBoshGas(
  { airNm3, oxygenNm3, coalKg }: TuyereFlows,
  { blastHumidityGPerNm3, coalHPct }: Pick<HeatBalanceConditions, 'blastHumidityGPerNm3' | 'coalHPct'>,
): number {
  const fromSteamNm3 = (44.8 * blastHumidityGPerNm3 * (airNm3 + oxygenNm3)) / 18_000;
  const fromCoalNm3 = (11.2 * coalKg * coalHPct) / 100;
  return 1.21 * airNm3 + 2 * oxygenNm3 + fromSteamNm3 + fromCoalNm3;
}

/** Returns the velocity in m/s of `blastNm3min` through `totalAreaM2`. `blastPressureKpa` is gauge. */
export function calculateTuyereVelocity(
  blastNm3min: number,
  totalAreaM2: number,
  blast: { blastTemperatureC: number; blastPressureKpa: number },
): number {
  const thermalExpansion = (blast.blastTemperatureC + ZERO_CELSIUS_K) / ZERO_CELSIUS_K;
  const compression = (ATMOSPHERE_KPA + blast.blastPressureKpa) / ATMOSPHERE_KPA;
  return ((blastNm3min / SECONDS_PER_MINUTE / totalAreaM2) * thermalExpansion) / compression;
}

/** Returns the kinetic power in kW of the jet from one tuyere. */
export function calculateBlastEnergy(
  blastNm3min: number,
  tuyereCount: number,
  velocityMPerS: number,
): number {
  const massKgPerS = (AIR_DENSITY_KG_PER_NM3 * blastNm3min) / SECONDS_PER_MINUTE / tuyereCount;
  return (0.5 * massKgPerS * velocityMPerS ** 2) / 1000;
}

const RACEWAY_DEPTH_RANGE_M = { min: 0.3, max: 3 };

/**
 * Returns a rough raceway depth in metres, or null where the fit gives a depth that no furnace has.
 * Evidence level: published, second-hand.
 */
export function estimateRacewayDepth(
  blastEnergyKw: number,
  coalKgPerThm: number,
  tuyereCount: number,
): number | null {
  const depthM = 0.88 + 0.0029 * blastEnergyKw - (0.0176 * coalKgPerThm) / tuyereCount;
  return depthM >= RACEWAY_DEPTH_RANGE_M.min && depthM <= RACEWAY_DEPTH_RANGE_M.max ? depthM : null;
}
