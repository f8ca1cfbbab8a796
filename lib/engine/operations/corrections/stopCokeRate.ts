import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import {
  calculateChargeProducts,
  type BurdenInputs,
  type BurdenResult,
} from '@/lib/engine/furnace/burden/calculateBurden';
import { estimateReplacedCoke } from '@/lib/engine/furnace/burden/injectants';
import { isMetallicType, isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';

/** Evidence level: practice. */
const ORE_REDUCTION_PCT_BY_STOP_H: InterpolationTable = [
  [0, 0],
  [8, 5],
  [16, 8],
  [24, 10],
  [48, 12],
  [72, 17],
  [168, 30],
  [240, 40],
];

/** kg of coke that 1 kg of scrap or HBI saves: the upper end of practice, which errs toward a hot hearth. */
const COKE_SAVED_PER_METALLIC = 0.35;

/** The burden of normal operation, with its balance. */
interface NormalBurden {
  burden: BurdenInputs;
  normalResult: BurdenResult;
}

/** Returns the reduction of ore/coke in per cent for a stop of `stopHours`, from 0 to 240. */
export function estimateOreReduction(stopHours: number): number {
  return interpolateTable(ORE_REDUCTION_PCT_BY_STOP_H, stopHours);
}

/** Returns the coke in kg per tonne that the coal, other injectants, scrap and HBI of the normal burden replace. */
export function calculateReplacedCoke(
  { burden, normalResult }: NormalBurden,
  coalReplacementRatio: number,
): number {
  return (
    coalReplacementRatio * burden.coalKgPerThm +
    estimateReplacedCoke(burden.injectants) +
    COKE_SAVED_PER_METALLIC * normalResult.metallicsKgPerThm
  );
}

/**
 * Returns the coke in kg per tonne of the all-coke burden for a stop:
 * (coke ÷ (1 − ore reduction) + replaced coke) × (1 + allowance). Evidence level: practice.
 */
export function calculateStopCokeRate(
  normal: NormalBurden,
  oreReductionPct: number,
  { coalReplacementRatio, cokeAllowancePct }: Record<'coalReplacementRatio' | 'cokeAllowancePct', number>,
): number {
  const lightenedKgPerThm = normal.normalResult.cokeKgPerThm / (1 - oreReductionPct / 100);
  return (
    (lightenedKgPerThm + calculateReplacedCoke(normal, coalReplacementRatio)) * (1 + cokeAllowancePct / 100)
  );
}

/** Returns the ore in kg per tonne that the normal burden takes once ore replaces its scrap and HBI. */
export function calculateAllOreRate({ burden, normalResult }: NormalBurden): number {
  const calculateHotMetal = (isIncluded: (type: MaterialType) => boolean): number =>
    calculateChargeProducts({ ...burden, materials: burden.materials.filter(({ type }) => isIncluded(type)) })
      .hmPerChargeT;
  return normalResult.oreKgPerThm * (1 + calculateHotMetal(isMetallicType) / calculateHotMetal(isOreType));
}
