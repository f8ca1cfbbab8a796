import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/lib/core/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';

interface CastingPractice {
  residualSlagM: number;
  ironFlowTPerMin: number;
  maxCastMin: number;
  tapholeLengthM: number;
}

// Each table is indexed by inner volume in m³. Evidence level: practice.
const RESIDUAL_SLAG_M: InterpolationTable = [
  [1000, 0.25],
  [4000, 1.5],
];
const IRON_FLOW_T_PER_MIN: InterpolationTable = [
  [450, 2.5],
  [1000, 3.5],
  [2200, 5],
  [4000, 7],
];
/** The upper end of each size class's cast duration, and the middle of its taphole length range. */
const SIZE_CLASSES = [
  { maxVolumeM3: 499, maxCastMin: 60, tapholeLengthM: 1.5 },
  { maxVolumeM3: 1000, maxCastMin: 80, tapholeLengthM: 1.85 },
  { maxVolumeM3: 2000, maxCastMin: 120, tapholeLengthM: 2.4 },
  { maxVolumeM3: 4000, maxCastMin: 160, tapholeLengthM: 3.05 },
];
const LARGEST_SIZE_CLASS = { maxCastMin: 200, tapholeLengthM: 3.8 };

/** A taphole flow below this multiple of the output could not dry the hearth. Evidence level: practice. */
const MIN_FLOW_TO_OUTPUT_RATIO = 1.1;

/** Returns the lowest iron flow in t/min that dries the hearth of a furnace making `outputTpd`. */
export function calculateMinIronFlow(outputTpd: number): number {
  return (MIN_FLOW_TO_OUTPUT_RATIO * outputTpd) / (HOURS_PER_DAY * MINUTES_PER_HOUR);
}

export function estimateCastingPractice(innerVolumeM3: number): CastingPractice {
  const { maxCastMin, tapholeLengthM } =
    SIZE_CLASSES.find(({ maxVolumeM3 }) => innerVolumeM3 <= maxVolumeM3) ?? LARGEST_SIZE_CLASS;
  return {
    residualSlagM: interpolateTable(RESIDUAL_SLAG_M, innerVolumeM3),
    ironFlowTPerMin: interpolateTable(IRON_FLOW_T_PER_MIN, innerVolumeM3),
    maxCastMin,
    tapholeLengthM,
  };
}
