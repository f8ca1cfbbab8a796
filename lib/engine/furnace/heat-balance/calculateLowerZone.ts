import { sumBy } from '@/lib/core/arithmetic';
import { MOLAR_MASS_KG_PER_KMOL as MOLAR_MASS, NM3_PER_KMOL } from '@/lib/core/constants';
import type { FurnaceFeed } from './calculateFurnaceFeed';
import { calculateOxygenPerAir, OXYGEN_IN_AIR_PCT, type HeatBalanceConditions } from './conditions';
import {
  calculateGasEnthalpy,
  calculateHotMetalEnthalpy,
  calculateSlagEnthalpy,
  getReserveZoneConstants,
  OXYGEN_PER_FE_IN_WUSTITE,
  REACTION_HEAT_MJ_PER_KMOL as HEAT,
  type ReserveZoneConstants,
} from './thermochemistry';

/** The share of carbonate that decomposes in the lower zone, where its CO2 gasifies coke. */
export const LOWER_ZONE_CALCINATION_FRACTION = 0.5;
const COAL_CRACKING_MJ_PER_KG = 0.6;

/** The two unknowns of the balance, dry and per tonne of hot metal. */
export interface OperatingPoint {
  cokeKg: number;
  airNm3: number;
}

/** `oxygenKmol` counts atoms, and `h2oKmol` is the moisture of the coal. */
type TuyereFuel = Record<
  'carbonKmol' | 'h2Kmol' | 'n2Kmol' | 'oxygenKmol' | 'h2oKmol' | 'crackingMj',
  number
>;

interface LowerZoneFlows {
  tuyereFuel: TuyereFuel;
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
    | 'fuelCracking'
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

/** Returns all that is injected per tonne of hot metal: the coal and the other injectants. */
function sumTuyereFuel(
  { coalKg, coalCarbonKmol, injectants }: FurnaceFeed,
  conditions: HeatBalanceConditions,
): TuyereFuel {
  return {
    carbonKmol: coalCarbonKmol + injectants.carbonKg / MOLAR_MASS.c,
    h2Kmol: ((coalKg * conditions.coalHPct) / 100 + injectants.hydrogenKg) / MOLAR_MASS.h2,
    n2Kmol: ((coalKg * conditions.coalNPct) / 100 + injectants.nitrogenKg) / MOLAR_MASS.n2,
    oxygenKmol: ((coalKg * conditions.coalOPct) / 100 + injectants.oxygenKg) / MOLAR_MASS.o,
    h2oKmol: (coalKg * conditions.coalMoisturePct) / (100 - conditions.coalMoisturePct) / MOLAR_MASS.h2o,
    crackingMj: COAL_CRACKING_MJ_PER_KG * coalKg + injectants.crackingMj,
  };
}

function calculateFlows(
  feed: FurnaceFeed,
  conditions: HeatBalanceConditions,
  reserveZone: ReserveZoneConstants,
  { cokeKg, airNm3 }: OperatingPoint,
): LowerZoneFlows {
  const blastKmol = calculateBlastComposition(airNm3, conditions);
  const tuyereFuel = sumTuyereFuel(feed, conditions);
  const carbonateCo2Kmol = LOWER_ZONE_CALCINATION_FRACTION * feed.carbonateCo2Kmol;

  // Carbon balance: each gasified atom takes one oxygen atom, and wustite supplies what no other source does.
  const descendingCarbonKmol = cokeKg * feed.perKgCoke.carbonKmol + feed.otherCarbonKmol;
  const gasifiedCarbonKmol = descendingCarbonKmol + tuyereFuel.carbonKmol - feed.hotMetalCarbonKmol;
  const burntCarbonKmol = 2 * blastKmol.o2 + tuyereFuel.oxygenKmol;
  const directReductionKmol =
    gasifiedCarbonKmol - burntCarbonKmol - blastKmol.h2o - 2 * feed.siliconKmol - carbonateCo2Kmol;

  const risingGasKmol = {
    co: gasifiedCarbonKmol + carbonateCo2Kmol,
    h2: blastKmol.h2o + tuyereFuel.h2Kmol + (cokeKg * conditions.cokeHPct) / 100 / MOLAR_MASS.h2,
    n2: blastKmol.n2 + tuyereFuel.n2Kmol + (cokeKg * conditions.cokeNPct) / 100 / MOLAR_MASS.n2,
    h2o: tuyereFuel.h2oKmol,
  };
  return {
    blastKmol,
    tuyereFuel,
    risingGasKmol,
    descendingCarbonKmol,
    burntCarbonKmol,
    directReductionKmol,
    indirectReductionKmol: OXYGEN_PER_FE_IN_WUSTITE * feed.oxidizedIronKmol - directReductionKmol,
    equilibriumReductionKmol:
      reserveZone.coFraction * risingGasKmol.co + reserveZone.h2Fraction * risingGasKmol.h2,
    slagKg: feed.slagKg + cokeKg * feed.perKgCoke.slagKg,
  };
}

/** Returns the sensible heat in MJ that the solids bring down from the reserve zone. */
function calculatePreheatedSolids(
  feed: FurnaceFeed,
  conditions: HeatBalanceConditions,
  reserveZone: ReserveZoneConstants,
  flows: LowerZoneFlows,
): number {
  const reducedIronKmol = feed.ironKmol - flows.directReductionKmol / OXYGEN_PER_FE_IN_WUSTITE;
  const coalAshKg = (feed.coalKg * conditions.coalAshPct) / 100;
  const gangueKg = flows.slagKg + feed.siliconKmol * MOLAR_MASS.sio2 - coalAshKg;
  return (
    reserveZone.wustiteMjPerKmol * flows.directReductionKmol +
    reserveZone.ironMjPerKmol * reducedIronKmol +
    reserveZone.carbonMjPerKmol * flows.descendingCarbonKmol +
    reserveZone.gangueMjPerKg * gangueKg
  );
}

/**
 * Returns the flows and heats below the reserve zone, per tonne of hot metal. All are linear in
 * `point`. The heat of each reduction is net of the CO that it forms.
 * Evidence level: derived.
 */
export function calculateLowerZone(
  feed: FurnaceFeed,
  conditions: HeatBalanceConditions,
  point: OperatingPoint,
): LowerZone {
  const reserveZone = getReserveZoneConstants(conditions.reserveZoneC);
  const flows = calculateFlows(feed, conditions, reserveZone, point);
  const { hotMetalTemperatureC } = conditions;
  const solutionLossMjPerKmol = HEAT.coToCo2 - HEAT.carbonToCo;
  const heatInMj = {
    hotBlast: calculateGasEnthalpy(flows.blastKmol, conditions.blastTemperatureC),
    combustion: HEAT.carbonToCo * flows.burntCarbonKmol,
    preheatedSolids: calculatePreheatedSolids(feed, conditions, reserveZone, flows),
  };
  const heatOutMj = {
    directReduction: (HEAT.wustiteFormation - HEAT.carbonToCo) * flows.directReductionKmol,
    siliconReduction: (HEAT.silicaFormation - 2 * HEAT.carbonToCo) * feed.siliconKmol,
    steamReduction: (HEAT.steamFormation - HEAT.carbonToCo) * flows.blastKmol.h2o,
    fuelCracking: flows.tuyereFuel.crackingMj + HEAT.evaporation * flows.risingGasKmol.h2o,
    calcination:
      (HEAT.calcination + solutionLossMjPerKmol) * LOWER_ZONE_CALCINATION_FRACTION * feed.carbonateCo2Kmol,
    hotMetal: calculateHotMetalEnthalpy(feed.hotMetalCarbonKmol, feed.siliconKmol, hotMetalTemperatureC),
    slag: calculateSlagEnthalpy(flows.slagKg, hotMetalTemperatureC),
    risingGas: calculateGasEnthalpy(flows.risingGasKmol, conditions.reserveZoneC),
  };
  return { ...flows, heatInMj, heatOutMj, heatSurplusMj: sumHeats(heatInMj) - sumHeats(heatOutMj) };
}

function sumHeats(heatsMj: Record<string, number>): number {
  return sumBy(Object.values(heatsMj), (heatMj) => heatMj);
}
