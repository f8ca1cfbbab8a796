import { findRoot } from '@/lib/core/findRoot';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { calculateFurnaceFeed, type FeedFailure } from './calculateFurnaceFeed';
import type { HeatBalanceInputs } from './calculateHeatBalance';
import { calculateLowerZone } from './calculateLowerZone';
import { calculateUpperZone, createTopGasEnthalpyCurve } from './calculateUpperZone';
import type { ModelParameters } from './conditions';

const MAX_AIR_NM3_PER_THM = 10_000;

export interface MeasuredPoint {
  cokeKgPerThm: number;
  /** The gas measurement, which fixes the split between direct and indirect reduction. */
  gas: { coUtilizationPct: number } | { airNm3PerThm: number };
  /** The measured temperature. Null retains the upper heat loss of the conditions. */
  topGasTemperatureC: number | null;
}

export type CalibrationFailure = FeedFailure | 'tooMuchGasReduction' | 'tooLittleGasReduction';

/**
 * Returns the parameters with which `calculateHeatBalance` reproduces `measured`. They absorb every
 * measurement error, so an efficiency above 100 % or a negative loss is possible.
 * Evidence level: derived.
 */
export function calibrateHeatBalance(
  { burden, conditions }: HeatBalanceInputs,
  { cokeKgPerThm: cokeKg, gas, topGasTemperatureC }: MeasuredPoint,
): Result<ModelParameters, CalibrationFailure> {
  const feedResult = calculateFurnaceFeed(burden);
  if (!feedResult.isOk) return feedResult;
  const feed = feedResult.value;

  const calculateUtilizationPct = (airNm3: number): number =>
    calculateUpperZone(feed, calculateLowerZone(feed, conditions, { cokeKg, airNm3 }), cokeKg)
      .coUtilizationPct;
  const airNm3 =
    'airNm3PerThm' in gas
      ? gas.airNm3PerThm
      : findRoot(
          (trialNm3) => calculateUtilizationPct(trialNm3) - gas.coUtilizationPct,
          0,
          MAX_AIR_NM3_PER_THM,
        );
  // Utilization rises with air, so no root means that it exceeds the measured value with no blast at all.
  if (airNm3 === null) return createFailure('tooLittleGasReduction');

  const lowerZone = calculateLowerZone(feed, conditions, { cokeKg, airNm3 });
  if (lowerZone.directReductionKmol < 0) return createFailure('tooMuchGasReduction');
  if (lowerZone.indirectReductionKmol <= 0) return createFailure('tooLittleGasReduction');

  const upperZone = calculateUpperZone(feed, lowerZone, cokeKg);
  return createSuccess({
    shaftEfficiencyPct: (100 * lowerZone.indirectReductionKmol) / lowerZone.equilibriumReductionKmol,
    lowerHeatLossMjPerThm: lowerZone.heatSurplusMj,
    upperHeatLossMjPerThm:
      topGasTemperatureC === null
        ? conditions.upperHeatLossMjPerThm
        : upperZone.heatSurplusMj - createTopGasEnthalpyCurve(feed, upperZone)(topGasTemperatureC),
  });
}
