import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { isCokeType, isFluxType, isOreType } from '@/lib/engine/furnace/burden/materials';
import {
  optimizeBurdenCost,
  type CostOptimum,
  type LimitRelaxation,
} from '@/lib/engine/furnace/burden-cost/optimizeBurdenCost';
import type { BurdenLimit } from '@/lib/engine/furnace/burden-cost/ratioConstraints';
import { findBandConflict } from '@/lib/features/furnace/burden/bandInputs';
import { checkAnalysis } from '@/lib/features/furnace/burden/checkAnalysis';
import {
  clearSlagOverrides,
  evaluateBurden,
  type BurdenEvaluation,
} from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { solveWithChemistry } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { listWeightChanges, type WeightChange } from '@/lib/features/furnace/burden/weightChanges';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { getPrice, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { calculateBurdenCost, listUnpricedNames, type BurdenCost } from './burdenCost';
import { describeExclusions, describeRelaxations } from './describeLimits';
import { resolveCostProblem, type NamedCostProblem } from './resolveCostProblem';

export interface CostProposal {
  problem: NamedCostProblem;
  current: BurdenEvaluation;
  currentCost: BurdenCost;
  proposed: BurdenEvaluation;
  proposedCost: BurdenCost;
  /**
   * What Apply stores. The default ore and coke limits and slag ceiling are written in, because they
   * would otherwise follow the new burden and allow a further step after every Apply.
   */
  proposedBurden: FurnaceBurden;
  proposedSettings: CostSettings;
  bindingLimits: BurdenLimit[];
  /** The unrounded cost of the charged materials, against which break-even prices are measured. */
  optimumCostPerThm: number;
  weightChanges: WeightChange[];
  isAlreadyCheapest: boolean;
}

/** A weight change below this fraction of the whole charge comes from rounding to whole kilograms. */
const NEGLIGIBLE_CHANGE_FRACTION = 1e-4;
const NEGLIGIBLE_CHANGE_KG = 2;

function findProblemError({ burden, candidates }: NamedCostProblem): string | null {
  const charged = burden.materials.filter((material) => material.chargeKg > 0);
  if (!charged.some((material) => isCokeType(material.type) && material.c > 0)) {
    return 'The current charge has no coke, so it sets no thermal level to keep. Add coke to the burden.';
  }
  if (!charged.some((material) => isOreType(material.type))) {
    return 'Shares are counted on sinter, pellet and lump ore, and the charge has none. Set the type of its iron-bearing materials.';
  }
  const findings = candidates.map((candidate) => checkAnalysis(candidate.name, candidate));
  return findings.find((finding) => finding?.tone === 'red')?.text ?? null;
}

/** A material that is solved to 0 kg is switched out of the charge and keeps its last weight. */
function applyOptimum(material: Material, optimum: CostOptimum, { candidates }: NamedCostProblem): Material {
  const candidate = candidates.find(({ id }) => id === material.id);
  if (!candidate) return { ...material, isCharged: false };
  const shouldStoreLimits = !isFluxType(material.type) && material.type !== 'other';
  const { minSharePct, maxSharePct } = shouldStoreLimits ? candidate : material;
  const chargeKg = Math.round(optimum.chargeKg[material.id]);
  return {
    ...material,
    minSharePct,
    maxSharePct,
    isCharged: chargeKg > 0,
    chargeKg: chargeKg > 0 ? chargeKg : material.chargeKg,
  };
}

function solveCostProblem(
  problem: NamedCostProblem,
): Result<CostOptimum & { problem: NamedCostProblem }, LimitRelaxation[]> {
  const optimum = optimizeBurdenCost(problem);
  return optimum.isOk ? createSuccess({ ...optimum.value, problem }) : optimum;
}

function areAllPricesZero({ materials }: FurnaceBurden, settings: CostSettings): boolean {
  return materials.every((material) => !getPrice(settings, material));
}

function areChangesNegligible(changes: readonly WeightChange[]): boolean {
  const toleranceKg =
    NEGLIGIBLE_CHANGE_KG + NEGLIGIBLE_CHANGE_FRACTION * sumBy(changes, (change) => change.oldKg);
  return changes.every(({ oldKg, newKg }) => Math.abs(newKg - oldKg) <= toleranceKg);
}

/**
 * Finds the cheapest charge for a furnace. It works on the calculated slag, because an entered
 * analysis belongs to the old charge. A failure holds the message for the user.
 */
export function proposeLeastCost(
  furnaceBurden: FurnaceBurden,
  settings: CostSettings,
): Result<CostProposal, string> {
  const currentBurden = clearSlagOverrides(furnaceBurden);
  const current = evaluateBurden(currentBurden);
  if (!current.isOk) return createFailure(current.error);
  const currentCost = calculateBurdenCost(currentBurden, settings, current.value);
  if (!currentCost)
    return createFailure(`Enter a price for ${listUnpricedNames(currentBurden, settings).join(', ')}.`);
  if (areAllPricesZero(currentBurden, settings))
    return createFailure('Every price is 0, so no charge is cheaper than another. Enter your prices.');
  const problem = resolveCostProblem(currentBurden, settings, current.value);
  const problemError = findBandConflict(current.value.bands) ?? findProblemError(problem);
  if (problemError) return createFailure(problemError);

  const buildBurden = (solution: CostOptimum): FurnaceBurden => ({
    ...currentBurden,
    materials: currentBurden.materials.map((material) => applyOptimum(material, solution, problem)),
  });
  const optimum = solveWithChemistry(
    problem.burden,
    (burden) => solveCostProblem({ ...problem, burden }),
    buildBurden,
  );
  if (!optimum.isOk) {
    const messages = [
      describeRelaxations(optimum.error, problem.candidates),
      describeExclusions(currentBurden.materials, settings),
    ];
    return createFailure(messages.filter((message) => message !== null).join('\n\n'));
  }
  if (Object.values(optimum.value.chargeKg).some((chargeKg) => chargeKg > MATERIAL_INPUTS.chargeKg.max)) {
    return createFailure('These limits lead to a weight that no charge can hold. Lower the maximum shares.');
  }

  const proposedBurden = buildBurden(optimum.value);
  const proposed = evaluateBurden(proposedBurden);
  if (!proposed.isOk) return createFailure(proposed.error);
  const proposedCost = calculateBurdenCost(proposedBurden, settings, proposed.value);
  if (!proposedCost) throw new Error('proposedBurden charges a material whose pricePerT is null.');

  const weightChanges = listWeightChanges(current.value.inputs.materials, proposed.value.inputs.materials);
  return createSuccess({
    problem: optimum.value.problem,
    optimumCostPerThm: optimum.value.costPerThm,
    current: current.value,
    currentCost,
    proposed: proposed.value,
    proposedCost,
    proposedBurden,
    proposedSettings: {
      ...settings,
      inputs: { ...settings.inputs, slagMaxKgPerThm: problem.slagLimits.slagMaxKgPerThm },
    },
    bindingLimits: optimum.value.bindingLimits,
    weightChanges,
    isAlreadyCheapest: areChangesNegligible(weightChanges),
  });
}
