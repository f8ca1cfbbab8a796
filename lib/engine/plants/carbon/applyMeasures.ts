import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, NM3_PER_KMOL } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { createHydrogenInjectant } from '@/lib/engine/furnace/burden/injectants';
import {
  calculateHeatBalance,
  type HeatBalanceFailure,
  type HeatBalanceInputs,
  type HeatBalanceResult,
} from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { REACTION_HEAT_MJ_PER_KMOL } from '@/lib/engine/furnace/heat-balance/thermochemistry';
import { calculateSupplies } from './calculateSupplies';
import type { CarbonSite, PlantQuantities } from './carbonSite';

/** The measures whose coke effect comes from the heat balance. */
export const HEAT_BALANCE_MEASURE_KEYS = [
  'blastTemperatureRiseC',
  'extraCoalKgPerThm',
  'humidityCutGPerNm3',
  'siliconCutPct',
  'hydrogenKgPerThm',
] as const;

export const MEASURE_KEYS = [
  ...HEAT_BALANCE_MEASURE_KEYS,
  'scrapKgPerThm',
  'turbineKwhPerThm',
  'dryQuenchingPct',
  'coolerRecoveryPct',
  'breezeCutKgPerT',
  'burnerFuelCutPct',
  'cleanPowerPct',
] as const;
export type MeasureKey = (typeof MEASURE_KEYS)[number];

/** An amount of 0 leaves the site unchanged. */
export type MeasureAmounts = Record<MeasureKey, number>;

/** The middle of each published or practice range. */
const COKE_SAVED_PER_SCRAP = 0.3;

const DRY_QUENCHING_TCO2_PER_T = 0.125;
const COOLER_RECOVERY_TCO2_PER_T = 0.024;
const STOVE_EFFICIENCY = 0.8;

/** A furnace's heat balance before any measure. */
export interface FurnaceModel {
  inputs: HeatBalanceInputs;
  result: HeatBalanceResult;
}

/** Returns the heating value of the top gas that the stoves leave, in MJ per tonne of hot metal. */
function calculateSurplusGasEnergy({
  topGasNm3PerThm,
  topGasPct,
  heatFlowsMjPerThm,
}: HeatBalanceResult): number {
  const { coToCo2, steamFormation } = REACTION_HEAT_MJ_PER_KMOL;
  const heatingValueMjPerNm3 = (topGasPct.co * coToCo2 + topGasPct.h2 * steamFormation) / 100 / NM3_PER_KMOL;
  return topGasNm3PerThm * heatingValueMjPerNm3 - heatFlowsMjPerThm.hotBlast / STOVE_EFFICIENCY;
}

function solveChangedFurnace(
  model: FurnaceModel,
  amounts: MeasureAmounts,
): Result<HeatBalanceResult, HeatBalanceFailure> {
  if (HEAT_BALANCE_MEASURE_KEYS.every((key) => amounts[key] === 0)) return createSuccess(model.result);
  const { burden, conditions } = model.inputs;
  return calculateHeatBalance({
    burden: {
      ...burden,
      coalKgPerThm: burden.coalKgPerThm + amounts.extraCoalKgPerThm,
      injectants: [
        ...burden.injectants,
        ...(amounts.hydrogenKgPerThm > 0 ? [createHydrogenInjectant(amounts.hydrogenKgPerThm)] : []),
      ],
      hotMetalSiPct: Math.max(0, burden.hotMetalSiPct - amounts.siliconCutPct),
    },
    conditions: {
      ...conditions,
      blastTemperatureC: conditions.blastTemperatureC + amounts.blastTemperatureRiseC,
      blastHumidityGPerNm3: Math.max(0, conditions.blastHumidityGPerNm3 - amounts.humidityCutGPerNm3),
    },
  });
}

/** Changes per tonne of hot metal. */
interface FurnaceResponse {
  savedCokeKg: number;
  extraGasNm3: number;
}

/** Scrap replaces its own mass of iron from ore, and the top gas falls with the fuel that it saves. */
function changeFurnace(
  furnace: PlantQuantities,
  amounts: MeasureAmounts,
  response: FurnaceResponse,
  minGasExportKnm3: number,
): PlantQuantities {
  const convertToTotal = (ratePerThm: number): number => (ratePerThm * furnace.product) / KG_PER_TONNE;
  const oreFraction = 1 - amounts.scrapKgPerThm / KG_PER_TONNE;
  const fuelT = furnace.coke + furnace.injectedCoal;
  const gasFraction =
    fuelT > 0 ? 1 - convertToTotal(COKE_SAVED_PER_SCRAP * amounts.scrapKgPerThm) / fuelT : 1;
  return {
    ...furnace,
    coke: furnace.coke - convertToTotal(response.savedCokeKg),
    injectedCoal: furnace.injectedCoal + convertToTotal(amounts.extraCoalKgPerThm),
    scrap: furnace.scrap + convertToTotal(amounts.scrapKgPerThm),
    sinter: furnace.sinter * oreFraction,
    pellet: furnace.pellet * oreFraction,
    gasExported: clampValue(
      furnace.gasExported * gasFraction + convertToTotal(response.extraGasNm3),
      minGasExportKnm3,
      furnace.gasMade,
    ),
    electricity: Math.max(0, furnace.electricity - convertToTotal(amounts.turbineKwhPerThm)),
  };
}

export interface ChangedSite {
  site: CarbonSite;
  savedCokeKgPerThm: number;
  /** CO2 that recovered heat avoids at boilers and power stations, which `site` does not hold. */
  avoidedTco2: number;
}

/** Returns `site` after all of `amounts` at once. Recalculating it captures how the measures interact. */
export function applyMeasures(
  site: CarbonSite,
  amounts: MeasureAmounts,
  model: FurnaceModel,
): Result<ChangedSite, HeatBalanceFailure> {
  const changed = solveChangedFurnace(model, amounts);
  if (!changed.isOk) return changed;
  const { factors } = site;
  const response = {
    savedCokeKg:
      model.result.cokeKgPerThm - changed.value.cokeKgPerThm + COKE_SAVED_PER_SCRAP * amounts.scrapKgPerThm,
    extraGasNm3:
      (calculateSurplusGasEnergy(changed.value) - calculateSurplusGasEnergy(model.result)) /
      factors.furnaceGasMjPerNm3,
  };

  const plants = { ...site.plants };
  if (plants.bf) {
    const internalGasKnm3 = sumBy(Object.values(plants), (quantities) => quantities.furnaceGas);
    plants.bf = changeFurnace(plants.bf, amounts, response, internalGasKnm3);
    if (plants.bf.coke < 0) return createFailure('cokeBelowCarburization');
  }
  if (plants.sinter) {
    const savedBreezeT = (amounts.breezeCutKgPerT * plants.sinter.product) / KG_PER_TONNE;
    plants.sinter = { ...plants.sinter, coke: Math.max(0, plants.sinter.coke - savedBreezeT) };
  }
  if (plants.pellet) {
    const { naturalGas, fuelOil } = plants.pellet;
    const fuelFraction = 1 - amounts.burnerFuelCutPct / 100;
    plants.pellet = {
      ...plants.pellet,
      naturalGas: naturalGas * fuelFraction,
      fuelOil: fuelOil * fuelFraction,
    };
  }

  const supplies = calculateSupplies(plants);
  const getOwnMassT = (plant: 'coke' | 'sinter'): number =>
    site.scope === 'route' ? supplies[plant].ownT : (plants[plant]?.product ?? 0);
  const gridTco2PerMwh = factors.gridTco2PerMwh * (1 - amounts.cleanPowerPct / 100);
  return createSuccess({
    site: { ...site, plants, factors: { ...factors, gridTco2PerMwh } },
    savedCokeKgPerThm: response.savedCokeKg,
    avoidedTco2:
      (getOwnMassT('coke') * DRY_QUENCHING_TCO2_PER_T * amounts.dryQuenchingPct) / 100 +
      (getOwnMassT('sinter') * COOLER_RECOVERY_TCO2_PER_T * amounts.coolerRecoveryPct) / 100,
  });
}
