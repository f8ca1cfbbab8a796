import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { solveStackHeight, type FurnaceGeometry } from './furnaceGeometry';

/** Working volume (tuyeres to stockline) as a fraction of inner volume (taphole to stockline). */
export const WORKING_VOLUME_FRACTION = 0.85;
export const SUMP_DEPTH_PER_HEARTH_DIAMETER = 0.2;

/** The inner volumes of the furnaces to which the dimensions are fitted. */
export const FITTED_VOLUME_M3 = { min: 250, max: 5600 };
const MIN_TUYERE_COUNT = 4;

export interface FurnaceProfile extends FurnaceGeometry {
  innerVolumeM3: number;
  workingVolumeM3: number;
  tapholeToTuyereM: number;
  sumpDepthM: number;
  tuyereCount: number;
  tapholeCount: number;
  hearthPorosity: number;
  ratedOutputTpd: number;
  ratedBlastNm3min: number;
}

// Each table is indexed by inner volume in m³. Evidence level: practice.
const OUTPUT_TPD_PER_M3: InterpolationTable = [
  [650, 2.8],
  [2000, 2.25],
  [4000, 2.25],
  [4500, 2.15],
];
const BLAST_NM3MIN_PER_M3: InterpolationTable = [
  [300, 2.6],
  [1000, 2.1],
  [2000, 1.85],
  [3200, 1.65],
  [4000, 1.55],
  [6000, 1.4],
];
const HEARTH_POROSITY: InterpolationTable = [
  [1000, 0.4],
  [4000, 0.3],
];
const TAPHOLE_COUNT: InterpolationTable = [
  [0, 1],
  [1000, 2],
  [2500, 3],
  [3800, 4],
];

/**
 * Returns the default dimensions and ratings of a furnace of `innerVolumeM3`.
 * The power laws are derived fits to twelve furnaces of 250 to 5,600 m³: diameters hold within
 * 4 %, and heights are rough.
 */
export function estimateFurnaceProfile(innerVolumeM3: number): FurnaceProfile {
  const geometry = {
    hearthDiameterM: 0.394 * innerVolumeM3 ** 0.425,
    bellyDiameterM: 0.531 * innerVolumeM3 ** 0.4,
    throatDiameterM: 0.436 * innerVolumeM3 ** 0.374,
    hearthHeightM: 0.699 * innerVolumeM3 ** 0.23,
    boshHeightM: 1.277 * innerVolumeM3 ** 0.127,
    bellyHeightM: 0.386 * innerVolumeM3 ** 0.216,
    throatHeightM: 0.95 * innerVolumeM3 ** 0.112,
  };
  return {
    ...geometry,
    stackHeightM: solveStackHeight(geometry, innerVolumeM3),
    innerVolumeM3,
    workingVolumeM3: innerVolumeM3 * WORKING_VOLUME_FRACTION,
    tapholeToTuyereM: 0.71 * innerVolumeM3 ** 0.217,
    sumpDepthM: SUMP_DEPTH_PER_HEARTH_DIAMETER * geometry.hearthDiameterM,
    tuyereCount: Math.max(MIN_TUYERE_COUNT, Math.round(0.7 * innerVolumeM3 ** 0.472)),
    tapholeCount: Math.floor(interpolateTable(TAPHOLE_COUNT, innerVolumeM3)),
    hearthPorosity: interpolateTable(HEARTH_POROSITY, innerVolumeM3),
    ratedOutputTpd: innerVolumeM3 * interpolateTable(OUTPUT_TPD_PER_M3, innerVolumeM3),
    ratedBlastNm3min: innerVolumeM3 * interpolateTable(BLAST_NM3MIN_PER_M3, innerVolumeM3),
  };
}
