import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { calculateChargeProducts } from '@/lib/engine/furnace/burden/calculateBurden';
import { estimateReplacedCoke } from '@/lib/engine/furnace/burden/injectants';
import { isMetallicType, isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import { resolveOverride } from './overrides';
import type { PlanningBasis, PlanningInputs } from './planningInputs';

// Evidence level of both tables: practice.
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
const COKE_RATIO_BY_BANKED_DAYS: InterpolationTable = [
  [10, 1.2],
  [30, 1.6],
  [60, 1.9],
  [90, 2.2],
  [120, 2.5],
  [180, 3.1],
];

/** The all-coke burden that a furnace holds when its blast comes off. */
export interface StopBurden {
  oreReductionPct: Overridable;
  cokeKgPerThm: Overridable;
  oreRatio: number;
}

/** Returns the reduction of ore/coke in per cent for a stop of `stopHours`. */
export function estimateOreReduction(stopHours: number): number {
  return interpolateTable(ORE_REDUCTION_PCT_BY_STOP_H, stopHours);
}

/** kg of coke that 1 kg of scrap or HBI saves: the upper end of practice, which errs toward a hot hearth. */
const COKE_SAVED_PER_METALLIC = 0.35;

/** Returns the coke in kg per tonne that the coal, other injectants, scrap and HBI of the normal burden replace. */
export function calculateReplacedCoke({ basis, values }: Pick<PlanningInputs, 'basis' | 'values'>): number {
  return (
    values.coalReplacementRatio * basis.burden.coalKgPerThm +
    estimateReplacedCoke(basis.burden.injectants) +
    COKE_SAVED_PER_METALLIC * basis.normalResult.metallicsKgPerThm
  );
}

/** Returns the ore in kg per tonne that the normal burden takes once ore replaces its scrap and HBI. */
function calculateAllOreRate({ burden, normalResult }: PlanningBasis): number {
  const calculateHotMetal = (isIncluded: (type: MaterialType) => boolean): number =>
    calculateChargeProducts({ ...burden, materials: burden.materials.filter(({ type }) => isIncluded(type)) })
      .hmPerChargeT;
  return normalResult.oreKgPerThm * (1 + calculateHotMetal(isMetallicType) / calculateHotMetal(isOreType));
}

/** Lightens the normal burden by `calculatedReductionPct`, adds the coke that it lacks and then the allowance. */
export function calculateStopBurden(
  { basis, values, overrides }: PlanningInputs,
  calculatedReductionPct: number,
): StopBurden {
  const oreReductionPct = resolveOverride(
    overrides,
    { quantity: 'oreReductionPct', target: null },
    calculatedReductionPct,
  );
  const lightenedKgPerThm = basis.normalResult.cokeKgPerThm / (1 - oreReductionPct.value / 100);

  const cokeKgPerThm = resolveOverride(
    overrides,
    { quantity: 'cokeKgPerThm', target: null },
    (lightenedKgPerThm + calculateReplacedCoke({ basis, values })) * (1 + values.cokeAllowancePct / 100),
  );
  return { oreReductionPct, cokeKgPerThm, oreRatio: calculateAllOreRate(basis) / cokeKgPerThm.value };
}

/** Returns the coke per tonne of iron, over the whole filling, for a bank of `bankedDays`. */
export function calculateBankingCokeRatio(
  { values, overrides }: PlanningInputs,
  bankedDays: number,
): Overridable {
  return resolveOverride(
    overrides,
    { quantity: 'bankingCokeRatio', target: null },
    interpolateTable(COKE_RATIO_BY_BANKED_DAYS, bankedDays) * (1 + values.cokeAllowancePct / 100),
  );
}
