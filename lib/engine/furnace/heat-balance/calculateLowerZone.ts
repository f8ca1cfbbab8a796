import { sumBy } from '@/lib/core/arithmetic';
import { MOLAR_MASS_KG_PER_KMOL as MOLAR_MASS } from '@/lib/core/constants';
import type { FurnaceFeed } from './calculateFurnaceFeed';
import { calculateOxygenPerAir, OXYGEN_IN_AIR_PCT, type HeatBalanceConditions } from './conditions';
import {
  calculateGasEnthalpy,
  calculateHotMetalEnthalpy,
  calculateSlagEnthalpy,
  NM3_PER_KMOL,
  OXYGEN_PER_FE_IN_WUSTITE,
  REACTION_HEAT_MJ_PER_KMOL as HEAT,
  RESERVE_ZONE_ENTHALPY,
  RESERVE_ZONE_TEMPERATURE_C,
  WUSTITE_EQUILIBRIUM_FRACTION,
} from './thermochemistry';

/** The share of carbonate that decomposes in the lower zone, where its CO2 gasifies coke. */
export const LOWER_ZONE_CALCINATION_FRACTION = 0.5;
const COAL_CRACKING_MJ_PER_KG = 0.6;

/** The two unknowns of the balance, dry and per tonne of hot metal. */
export interface OperatingPoint {
  cokeKg: number;
  airNm3: number;
}

interface LowerZoneFlows {
  blastKmol: { o2: number; n2: number; h2o: number };
  /** The gas that rises into the upper zone. Its water is the moisture of the coal. */
  risingGasKmol: { co: number; h2: number; n2: number; h2o: number };
  descendingCarbonKmol: number;
  burntCarbonKmol: number;
  /** Oxygen atoms that solid carbon takes from wustite. */
  directReductionKmol: number;
  /** Oxygen atoms that the gas takes from wustite. */
  indirectReductionKmol: number;
  /** The value of `indirectReductionKmol` at a shaft efficiency of 100 %. */
  equilibriumReductionKmol: number;
  slagKg: number;
}

export interface LowerZone extends LowerZoneFlows {
  heatInMj: Record<'hotBlast' | 'combustion' | 'preheatedSolids', number>;
  heatOutMj: Record<
    | 'directReduction'
    | 'siliconReduction'
    | 'steamReduction'
    | 'coalCracking'
    | 'calcination'
    | 'hotMetal'
    | 'slag'
    | 'risingGas',
    number
  >;
  /** Heat in less heat out: what is left for the walls. */
  heatSurplusMj: number;
}

function calculateBlastComposition(
  airNm3: number,
  conditions: HeatBalanceConditions,
): LowerZoneFlows['blastKmol'] {
  const dryBlastKmol = (airNm3 * (1 + calculateOxygenPerAir(conditions))) / NM3_PER_KMOL;
  const o2 = (dryBlastKmol * (OXYGEN_IN_AIR_PCT + conditions.oxygenEnrichmentPct)) / 100;
  const steamKg = (airNm3 * conditions.blastHumidityGPerNm3) / 1000;
  return { o2, n2: dryBlastKmol - o2, h2o: steamKg / MOLAR_MASS.h2o };
}

function calculateFlows(
  feed: FurnaceFeed,
  conditions: HeatBalanceConditions,
  { cokeKg, airNm3 }: OperatingPoint,
): LowerZoneFlows {
  const blastKmol = calculateBlastComposition(airNm3, conditions);
  const fuelHydrogenKg = (feed.coalKg * conditions.coalHPct + cokeKg * conditions.cokeHPct) / 100;
  const fuelNitrogenKg = (feed.coalKg * conditions.coalNPct + cokeKg * conditions.cokeNPct) / 100;
  const coalOxygenKg = (feed.coalKg * conditions.coalOPct) / 100;
  const coalMoistureKg = (feed.coalKg * conditions.coalMoisturePct) / (100 - conditions.coalMoisturePct);
  const carbonateCo2Kmol = LOWER_ZONE_CALCINATION_FRACTION * feed.carbonateCo2Kmol;

  // Carbon balance: each gasified atom takes one oxygen atom, and wustite supplies what no other source does.
  const descendingCarbonKmol = cokeKg * feed.perKgCoke.carbonKmol + feed.otherCarbonKmol;
  const gasifiedCarbonKmol = descendingCarbonKmol + feed.coalCarbonKmol - feed.hotMetalCarbonKmol;
  const burntCarbonKmol = 2 * blastKmol.o2 + coalOxygenKg / MOLAR_MASS.o;
  const directReductionKmol =
    gasifiedCarbonKmol - burntCarbonKmol - blastKmol.h2o - 2 * feed.siliconKmol - carbonateCo2Kmol;

  const risingGasKmol = {
    co: gasifiedCarbonKmol + carbonateCo2Kmol,
    h2: blastKmol.h2o + fuelHydrogenKg / MOLAR_MASS.h2,
    n2: blastKmol.n2 + fuelNitrogenKg / MOLAR_MASS.n2,
    h2o: coalMoistureKg / MOLAR_MASS.h2o,
  };
  return {
    blastKmol,
    risingGasKmol,
    descendingCarbonKmol,
    burntCarbonKmol,
    directReductionKmol,
    indirectReductionKmol: OXYGEN_PER_FE_IN_WUSTITE * feed.oxidizedIronKmol - directReductionKmol,
    equilibriumReductionKmol:
      WUSTITE_EQUILIBRIUM_FRACTION.co * risingGasKmol.co + WUSTITE_EQUILIBRIUM_FRACTION.h2 * risingGasKmol.h2,
    slagKg: feed.slagKg + cokeKg * feed.perKgCoke.slagKg,
  };
}

/** Returns the sensible heat in MJ that the solids bring down from the reserve zone. */
function calculatePreheatedSolids(
  feed: FurnaceFeed,
  conditions: HeatBalanceConditions,
  flows: LowerZoneFlows,
): number {
  const reducedIronKmol = feed.ironKmol - flows.directReductionKmol / OXYGEN_PER_FE_IN_WUSTITE;
  const coalAshKg = (feed.coalKg * conditions.coalAshPct) / 100;
  const gangueKg = flows.slagKg + feed.siliconKmol * MOLAR_MASS.sio2 - coalAshKg;
  return (
    RESERVE_ZONE_ENTHALPY.wustiteMjPerKmol * flows.directReductionKmol +
    RESERVE_ZONE_ENTHALPY.ironMjPerKmol * reducedIronKmol +
    RESERVE_ZONE_ENTHALPY.carbonMjPerKmol * flows.descendingCarbonKmol +
    RESERVE_ZONE_ENTHALPY.gangueMjPerKg * gangueKg
  );
}

/**
 * Returns the flows and heats below the reserve zone, per tonne of hot metal. All are linear in
 * `point`. The heat of each reduction is net of the CO that it forms.
 */
export function calculateLowerZone(
  feed: FurnaceFeed,
  conditions: HeatBalanceConditions,
  point: OperatingPoint,
): LowerZone {
  const flows = calculateFlows(feed, conditions, point);
  const { hotMetalTemperatureC } = conditions;
  const solutionLossMjPerKmol = HEAT.coToCo2 - HEAT.carbonToCo;
  const heatInMj = {
    hotBlast: calculateGasEnthalpy(flows.blastKmol, conditions.blastTemperatureC),
    combustion: HEAT.carbonToCo * flows.burntCarbonKmol,
    preheatedSolids: calculatePreheatedSolids(feed, conditions, flows),
  };
  const heatOutMj = {
    directReduction: (HEAT.wustiteFormation - HEAT.carbonToCo) * flows.directReductionKmol,
    siliconReduction: (HEAT.silicaFormation - 2 * HEAT.carbonToCo) * feed.siliconKmol,
    steamReduction: (HEAT.steamFormation - HEAT.carbonToCo) * flows.blastKmol.h2o,
    coalCracking: COAL_CRACKING_MJ_PER_KG * feed.coalKg + HEAT.evaporation * flows.risingGasKmol.h2o,
    calcination:
      (HEAT.calcination + solutionLossMjPerKmol) * LOWER_ZONE_CALCINATION_FRACTION * feed.carbonateCo2Kmol,
    hotMetal: calculateHotMetalEnthalpy(feed.hotMetalCarbonKmol, feed.siliconKmol, hotMetalTemperatureC),
    slag: calculateSlagEnthalpy(flows.slagKg, hotMetalTemperatureC),
    risingGas: calculateGasEnthalpy(flows.risingGasKmol, RESERVE_ZONE_TEMPERATURE_C),
  };
  return { ...flows, heatInMj, heatOutMj, heatSurplusMj: sumHeats(heatInMj) - sumHeats(heatOutMj) };
}

function sumHeats(heatsMj: Record<string, number>): number {
  return sumBy(Object.values(heatsMj), (heatMj) => heatMj);
}
