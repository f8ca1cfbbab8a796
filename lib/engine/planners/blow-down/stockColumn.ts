import { interpolateTable, invertTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import {
  calculateInnerHeight,
  calculateVolumeBelow,
  solveElevation,
} from '@/lib/engine/furnace/setup/furnaceGeometry';
import type { ChargeRecipe } from '@/lib/engine/planners/common/chargeRecipe';
import type { BlowDownInputs } from './blowDownInputs';

export const DESCENT_ZONES = ['upperStack', 'lowerStack', 'belly', 'bosh'] as const;
export type DescentZone = (typeof DESCENT_ZONES)[number];

/** The lower stack's share of the volume above the belly. Evidence level: practice. */
const LOWER_STACK_VOLUME_FRACTION = 0.34 / 0.59;

/** The stock at the last charge. Depths are below the stockline; carbon is what the tuyeres burn. */
export interface StockColumn {
  getZone: (depthM: number) => DescentZone;
  getDepth: (carbonT: number) => number;
  getCarbonAbove: (depthM: number) => number;
  ironByCarbon: InterpolationTable;
  slagByCarbon: InterpolationTable;
}

/** Returns the depth in metres of the bottom of each zone. The bosh zone ends at the tuyeres. */
export function calculateZoneDepths(profile: FurnaceProfile): Record<DescentZone, number> {
  const innerHeightM = calculateInnerHeight(profile);
  const boshTopM = profile.hearthHeightM + profile.boshHeightM;
  const bellyTopM = boshTopM + profile.bellyHeightM;
  const belowStackM3 = calculateVolumeBelow(profile, bellyTopM);
  const lowerStackM3 = LOWER_STACK_VOLUME_FRACTION * (profile.innerVolumeM3 - belowStackM3);
  return {
    upperStack: innerHeightM - solveElevation(profile, belowStackM3 + lowerStackM3),
    lowerStack: innerHeightM - bellyTopM,
    belly: innerHeightM - boshTopM,
    bosh: innerHeightM - profile.tapholeToTuyereM,
  };
}

export function findZone(zoneDepthsM: Record<DescentZone, number>, depthM: number): DescentZone {
  return DESCENT_ZONES.find((zone) => depthM <= zoneDepthsM[zone]) ?? 'bosh';
}

/** Returns the volume in m³ of the stock between its normal level and `depthM`. */
export function calculateStockVolume({ basis, values }: BlowDownInputs, depthM: number): number {
  const getVolumeBelowM3 = (levelDepthM: number): number =>
    calculateVolumeBelow(basis.profile, calculateInnerHeight(basis.profile) - levelDepthM);
  return getVolumeBelowM3(values.stocklineDepthM) - getVolumeBelowM3(depthM);
}

/**
 * The first `burdenVolumeM3` that the level passes are consumed as `burdenRecipe`, and the rest,
 * from which all ore has melted, as `cokeRecipe`.
 */
export function buildStockColumn(
  inputs: BlowDownInputs,
  burdenVolumeM3: number,
  burdenRecipe: ChargeRecipe,
  cokeRecipe: ChargeRecipe,
): StockColumn {
  const { profile } = inputs.basis;
  const innerHeightM = calculateInnerHeight(profile);
  const zoneDepthsM = calculateZoneDepths(profile);
  const stockVolumeM3 = calculateStockVolume(inputs, innerHeightM);
  const burdenCokeT = burdenVolumeM3 / burdenRecipe.volumeM3PerT;
  const bedCokeT = (stockVolumeM3 - burdenVolumeM3) / cokeRecipe.volumeM3PerT;

  function tabulateByCarbon(key: 'volumeM3PerT' | 'ironRatio' | 'slagRatio'): InterpolationTable {
    const burdenCarbonT = burdenCokeT * burdenRecipe.tuyereCarbonRatio;
    const burdenValue = burdenCokeT * burdenRecipe[key];
    return [
      [0, 0],
      [burdenCarbonT, burdenValue],
      [burdenCarbonT + bedCokeT * cokeRecipe.tuyereCarbonRatio, burdenValue + bedCokeT * cokeRecipe[key]],
    ];
  }

  const volumeByCarbon = tabulateByCarbon('volumeM3PerT');
  return {
    getZone: (depthM) => findZone(zoneDepthsM, depthM),
    getDepth: (carbonT) =>
      innerHeightM - solveElevation(profile, stockVolumeM3 - interpolateTable(volumeByCarbon, carbonT)),
    getCarbonAbove: (depthM) => invertTable(volumeByCarbon, calculateStockVolume(inputs, depthM)),
    ironByCarbon: tabulateByCarbon('ironRatio'),
    slagByCarbon: tabulateByCarbon('slagRatio'),
  };
}
