import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { calculateAllOreRate, calculateStopCokeRate } from '@/lib/engine/operations/corrections/stopCokeRate';
import { resolveOverride } from './overrides';
import type { PlanningInputs } from './planningInputs';

// Evidence level: practice.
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

  const cokeKgPerThm = resolveOverride(
    overrides,
    { quantity: 'cokeKgPerThm', target: null },
    calculateStopCokeRate(basis, oreReductionPct.value, values),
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
