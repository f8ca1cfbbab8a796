import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { resolveOverride } from './overrides';
import type { PlanningInputs } from './planningInputs';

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

/** Lightens the normal burden by `calculatedReductionPct`, replaces its coal with coke and adds the allowance. */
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
  const coalReplacementKgPerThm = values.coalReplacementRatio * basis.burden.coalKgPerThm;
  const cokeKgPerThm = resolveOverride(
    overrides,
    { quantity: 'cokeKgPerThm', target: null },
    (lightenedKgPerThm + coalReplacementKgPerThm) * (1 + values.cokeAllowancePct / 100),
  );
  return { oreReductionPct, cokeKgPerThm, oreRatio: basis.normalResult.oreKgPerThm / cokeKgPerThm.value };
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
