import { sumBy } from '@/lib/core/arithmetic';
import { applyOverride, type Overridable } from '@/lib/core/overridable';
import type { ProjectInputs } from './projectInputs';

export type CostHead =
  | 'equipment'
  | 'civil'
  | 'electrical'
  | 'erection'
  | 'engineering'
  | 'ownersCost'
  | 'contingency'
  | 'adjustment';

export interface Budget {
  /** The cost heads, which sum to `total.value`. `adjustment` is the effect of an overridden total. */
  heads: Record<CostHead, number>;
  total: Overridable;
}

/**
 * Adds owner's cost to `plantCost`, then contingency on both, and divides the result into cost heads.
 * The range is −30 to +50 %. Evidence level: practice.
 */
export function calculateBudget(inputs: ProjectInputs, plantCost: number): Budget {
  const getShare = (sharePct: number): number => (plantCost * sharePct) / 100;
  const works = {
    civil: getShare(inputs.civilPct),
    electrical: getShare(inputs.electricalPct),
    erection: getShare(inputs.erectionPct),
    engineering: getShare(inputs.engineeringPct),
  };
  const equipment = plantCost - sumBy(Object.values(works), (cost) => cost);
  const ownersCost = getShare(inputs.ownersCostPct);
  const contingency = ((plantCost + ownersCost) * inputs.contingencyPct) / 100;
  const total = applyOverride(plantCost + ownersCost + contingency, inputs.totalOverrides.budget);
  return {
    heads: { equipment, ...works, ownersCost, contingency, adjustment: total.value - total.calculatedValue },
    total,
  };
}
