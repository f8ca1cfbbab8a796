import { HOURS_PER_DAY, MINUTES_PER_HOUR, MM_PER_M } from '@/lib/core/constants';
import { calculateCircleArea } from '@/lib/core/geometry';
import { calculateBlastEnergy, calculateTuyereVelocity, estimateRacewayDepth } from './blastFormulas';
import type { HeatBalanceInputs, HeatBalanceResult } from './calculateHeatBalance';

export interface BlowingSetup {
  outputTpd: number;
  /** Gauge. */
  blastPressureKpa: number;
  tuyereDiameterMm: number;
  openTuyereCount: number;
  hearthDiameterM: number;
}

export interface BlastRates {
  /** Dry air, without the added oxygen. */
  airNm3min: number;
  oxygenNm3h: number;
  boshGasNm3min: number;
  /** Bosh gas per m² of hearth. */
  boshGasIndexMPerMin: number;
  tuyereVelocityMPerS: number;
  /** The kinetic energy of the blast per tuyere. */
  blastEnergyKw: number;
  racewayDepthM: number | null;
}

export function convertToTonnesPerMinute(outputTpd: number): number {
  return outputTpd / HOURS_PER_DAY / MINUTES_PER_HOUR;
}

/**
 * Scales `balance` to the daily output, and returns the flows and the state of the tuyere jets.
 * Evidence level: derived (ideal gas).
 */
export function calculateBlastRates(
  { burden, conditions }: HeatBalanceInputs,
  balance: HeatBalanceResult,
  setup: BlowingSetup,
): BlastRates {
  const { openTuyereCount, blastPressureKpa } = setup;
  const outputTPerMin = convertToTonnesPerMinute(setup.outputTpd);
  const flowsPerMinute = {
    airNm3: balance.airNm3PerThm * outputTPerMin,
    oxygenNm3: balance.oxygenNm3PerThm * outputTPerMin,
  };
  const blastNm3min = flowsPerMinute.airNm3 + flowsPerMinute.oxygenNm3;
  const boshGasNm3min = balance.boshGasNm3PerThm * outputTPerMin;
  const tuyereAreaM2 = openTuyereCount * calculateCircleArea(setup.tuyereDiameterMm / MM_PER_M);
  const tuyereVelocityMPerS = calculateTuyereVelocity(blastNm3min, tuyereAreaM2, {
    blastTemperatureC: conditions.blastTemperatureC,
    blastPressureKpa,
  });
  const blastEnergyKw = calculateBlastEnergy(blastNm3min, openTuyereCount, tuyereVelocityMPerS);
  return {
    airNm3min: flowsPerMinute.airNm3,
    oxygenNm3h: flowsPerMinute.oxygenNm3 * MINUTES_PER_HOUR,
    boshGasNm3min,
    boshGasIndexMPerMin: boshGasNm3min / calculateCircleArea(setup.hearthDiameterM),
    tuyereVelocityMPerS,
    blastEnergyKw,
    racewayDepthM: estimateRacewayDepth(blastEnergyKw, burden.coalKgPerThm, openTuyereCount),
  };
}
