import { NM3_PER_KMOL } from '@/lib/core/constants';
import { findRoot } from '@/lib/core/findRoot';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import { isCharcoalCharge } from '@/lib/engine/furnace/burden/materials';
import { calculateBoshGas, calculateFlameTemperature } from './blastFormulas';
import {
  calculateFurnaceFeed,
  type FeedFailure,
  type FurnaceFeed,
  type HeatBalanceBurden,
} from './calculateFurnaceFeed';
import { calculateLowerZone, type LowerZone, type OperatingPoint } from './calculateLowerZone';
import { calculateRacewayBalance, type RacewayBalance } from './calculateRacewayBalance';
import { calculateRistLine, type RistLine } from './calculateRistLine';
import { calculateUpperZone, createTopGasEnthalpyCurve, type UpperZone } from './calculateUpperZone';
import { calculateOxygenPerAir, type HeatBalanceConditions } from './conditions';
import { REFERENCE_TEMPERATURE_C } from './thermochemistry';

export interface HeatBalanceInputs {
  /** The burden. Its coke weight sets only the coke analysis: the balance solves for the coke rate. */
  burden: HeatBalanceBurden;
  conditions: HeatBalanceConditions;
  /** Default: `selectFlameMethod(burden)`. Both sides of a comparison must use one method. */
  flameMethod?: FlameMethod;
}

/** The empirical formulas for flame and bosh gas, or the raceway balance, which is about 85 °C lower. */
export type FlameMethod = 'formula' | 'raceway';

/** The empirical formulas know only coke and coal. */
export function selectFlameMethod({ injectants, materials }: BurdenInputs): FlameMethod {
  return injectants.length > 0 || isCharcoalCharge(materials) ? 'raceway' : 'formula';
}

export type HeatFlow =
  | 'combustion'
  | 'hotBlast'
  | 'gasReduction'
  | 'directReduction'
  | 'hotMetal'
  | 'slag'
  | 'steamAndCoal'
  | 'dryingAndCalcination'
  | 'topGas'
  | 'wallLosses';

/** Rates and gas analyses are dry. */
export interface HeatBalanceResult {
  cokeKgPerThm: number;
  fuelKgPerThm: number;
  slagKgPerThm: number;
  airNm3PerThm: number;
  oxygenNm3PerThm: number;
  flameMethod: FlameMethod;
  /** Raceway adiabatic flame temperature (RAFT), by `flameMethod`. */
  flameTemperatureC: number;
  /** The bosh gas volume, calculated by `flameMethod`. */
  boshGasNm3PerThm: number;
  /** The raceway balance. It is never null when `flameMethod` is `raceway`. */
  raceway: RacewayBalance | null;
  topGasNm3PerThm: number;
  topGasPct: Record<'co' | 'co2' | 'h2' | 'n2', number>;
  topGasTemperatureC: number;
  coUtilizationPct: number;
  /** The share of the oxygen in wustite that solid carbon removes. */
  directReductionPct: number;
  /** The heat flows of the whole furnace. Inputs are positive, outputs negative, and they sum to 0. */
  heatFlowsMjPerThm: Record<HeatFlow, number>;
  ristLine: RistLine;
}

export type HeatBalanceFailure =
  | FeedFailure
  | 'cokeBelowCarburization'
  | 'noBlastNeeded'
  | 'injectantsExceedBlast'
  | 'negativeDirectReduction'
  | 'reducingGasExhausted'
  | 'topGasTooCold'
  | 'topGasTooHot';

/**
 * Returns the coke and air at which the shaft reaches its efficiency and the lower zone covers its
 * heat loss. Both residuals are linear, so three evaluations give the system for Cramer's rule.
 */
function solveOperatingPoint(feed: FurnaceFeed, conditions: HeatBalanceConditions): OperatingPoint {
  function calculateResiduals(point: OperatingPoint): { oxygen: number; heat: number } {
    const zone = calculateLowerZone(feed, conditions, point);
    return {
      oxygen:
        zone.indirectReductionKmol - (conditions.shaftEfficiencyPct / 100) * zone.equilibriumReductionKmol,
      heat: zone.heatSurplusMj - conditions.lowerHeatLossMjPerThm,
    };
  }
  const atZero = calculateResiduals({ cokeKg: 0, airNm3: 0 });
  const atUnitCoke = calculateResiduals({ cokeKg: 1, airNm3: 0 });
  const atUnitAir = calculateResiduals({ cokeKg: 0, airNm3: 1 });
  const perCoke = { oxygen: atUnitCoke.oxygen - atZero.oxygen, heat: atUnitCoke.heat - atZero.heat };
  const perAir = { oxygen: atUnitAir.oxygen - atZero.oxygen, heat: atUnitAir.heat - atZero.heat };
  const determinant = perCoke.oxygen * perAir.heat - perAir.oxygen * perCoke.heat;
  return {
    cokeKg: (perAir.oxygen * atZero.heat - atZero.oxygen * perAir.heat) / determinant,
    airNm3: (atZero.oxygen * perCoke.heat - perCoke.oxygen * atZero.heat) / determinant,
  };
}

function combineHeatFlows(
  { heatInMj, heatOutMj }: LowerZone,
  upperZone: UpperZone,
  { lowerHeatLossMjPerThm, upperHeatLossMjPerThm }: HeatBalanceConditions,
): Record<HeatFlow, number> {
  return {
    combustion: heatInMj.combustion,
    hotBlast: heatInMj.hotBlast,
    gasReduction: upperZone.gasReductionMj,
    directReduction: -(heatOutMj.directReduction + heatOutMj.siliconReduction),
    hotMetal: -heatOutMj.hotMetal,
    slag: -heatOutMj.slag,
    steamAndCoal: -(heatOutMj.steamReduction + heatOutMj.fuelCracking),
    dryingAndCalcination: -(upperZone.dryingMj + upperZone.calcinationMj + heatOutMj.calcination),
    topGas: -(upperZone.heatSurplusMj - upperHeatLossMjPerThm),
    wallLosses: -(lowerHeatLossMjPerThm + upperHeatLossMjPerThm),
  };
}

/**
 * Solves the two-zone (Rist) heat and mass balance for the coke and blast that 1 t of hot metal takes.
 * The constants are NIST-JANAF, and the reserve zone is at 800 to 950 °C. Evidence level: derived. At one
 * furnace the coke was 9 % low uncalibrated, and within ±20 kg/t after calibration.
 */
export function calculateHeatBalance({
  burden,
  conditions,
  flameMethod = selectFlameMethod(burden),
}: HeatBalanceInputs): Result<HeatBalanceResult, HeatBalanceFailure> {
  const feedResult = calculateFurnaceFeed(burden);
  if (!feedResult.isOk) return feedResult;
  const feed = feedResult.value;

  const { cokeKg, airNm3 } = solveOperatingPoint(feed, conditions);
  if (cokeKg * feed.perKgCoke.carbonKmol < feed.hotMetalCarbonKmol)
    return createFailure('cokeBelowCarburization');
  if (airNm3 <= 0) return createFailure('noBlastNeeded');
  const lowerZone = calculateLowerZone(feed, conditions, { cokeKg, airNm3 });
  const { directReductionKmol, indirectReductionKmol } = lowerZone;
  if (directReductionKmol < 0) return createFailure('negativeDirectReduction');

  const raceway = calculateRacewayBalance(lowerZone);
  if (flameMethod === 'raceway' && !raceway) return createFailure('injectantsExceedBlast');

  const upperZone = calculateUpperZone(feed, lowerZone, cokeKg);
  const { topGasKmol } = upperZone;
  if (topGasKmol.co <= 0) return createFailure('reducingGasExhausted');
  const topGasMj = upperZone.heatSurplusMj - conditions.upperHeatLossMjPerThm;
  const calculateTopGasMj = createTopGasEnthalpyCurve(feed, upperZone);
  const topGasTemperatureC = findRoot(
    (temperatureC) => calculateTopGasMj(temperatureC) - topGasMj,
    REFERENCE_TEMPERATURE_C,
    conditions.reserveZoneC,
  );
  if (topGasTemperatureC === null) return createFailure(topGasMj < 0 ? 'topGasTooCold' : 'topGasTooHot');

  const oxygenNm3 = airNm3 * calculateOxygenPerAir(conditions);
  const tuyereFlows = { airNm3, oxygenNm3, coalKg: feed.coalKg };
  const flame = (flameMethod === 'raceway' && raceway) || {
    temperatureC: calculateFlameTemperature(tuyereFlows, conditions),
    boshGasNm3: calculateBoshGas(tuyereFlows, conditions),
  };
  const dryTopGasKmol = topGasKmol.co + topGasKmol.co2 + topGasKmol.h2 + topGasKmol.n2;
  return createSuccess({
    cokeKgPerThm: cokeKg,
    fuelKgPerThm: cokeKg + feed.coalKg + feed.injectants.massKg,
    slagKgPerThm: lowerZone.slagKg,
    airNm3PerThm: airNm3,
    oxygenNm3PerThm: oxygenNm3,
    flameMethod,
    flameTemperatureC: flame.temperatureC,
    boshGasNm3PerThm: flame.boshGasNm3,
    raceway,
    topGasNm3PerThm: dryTopGasKmol * NM3_PER_KMOL,
    topGasPct: buildRecord(
      ['co', 'co2', 'h2', 'n2'],
      (species) => (100 * topGasKmol[species]) / dryTopGasKmol,
    ),
    topGasTemperatureC,
    coUtilizationPct: upperZone.coUtilizationPct,
    directReductionPct: (100 * directReductionKmol) / (directReductionKmol + indirectReductionKmol),
    heatFlowsMjPerThm: combineHeatFlows(lowerZone, upperZone, conditions),
    ristLine: calculateRistLine(feed, lowerZone, upperZone),
  });
}
