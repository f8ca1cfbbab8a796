import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { formatNumber } from '@/lib/display/formatNumber';
import type { BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import { isFluxType } from '@/lib/engine/furnace/burden/materials';
import { solveBurdenFlux } from '@/lib/engine/furnace/flux/solveBurdenFlux';
import type { FluxFailure, FluxMasses } from '@/lib/engine/furnace/flux/solveFluxBalance';
import { checkAnalysis } from '@/lib/features/furnace/burden/checkAnalysis';
import {
  clearSlagOverrides,
  evaluateBurden,
  type BurdenEvaluation,
} from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { solveWithChemistry } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { listWeightChanges, type WeightChange } from '@/lib/features/furnace/burden/weightChanges';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { getFluxTargetDefaults } from './fluxInputs';

/** The mean of measured minus calculated B2 over `dayCount` recent days. */
export interface B2Difference {
  difference: number;
  dayCount: number;
}

export interface FluxProposal {
  /** The burden with the solved fluxes, or with no flux when a target is unreachable. */
  proposedBurden: FurnaceBurden;
  proposedEvaluation: BurdenEvaluation;
  currentResult: BurdenResult;
  fluxChanges: WeightChange[];
  /** Names the failing target, or null when all are met. */
  unreachableMessage: string | null;
}

const AL2O3_MESSAGE =
  'Al₂O₃ stays above its ceiling at this B2 and MgO. Diluting it needs limestone, dolomite and quartzite in stock; otherwise raise the ceiling.';
const EXCESSIVE_FLUX_MESSAGE =
  'These targets need more flux than a charge can hold. Move them closer to the current slag.';

export const UNREACHABLE_MESSAGES: Record<FluxFailure['target'], Record<FluxFailure['position'], string>> = {
  b2: {
    low: 'B2 stays below its target. Put limestone or dolomite in stock, or lower the target.',
    high: 'B2 stays above its target. Put quartzite in stock, charge less basic sinter, or raise the target.',
  },
  mgoPct: {
    low: 'MgO stays below its target at this B2. Put dolomite and quartzite in stock, or lower the target.',
    high: 'MgO stays above its target at this B2. Put limestone and quartzite in stock, or raise the target.',
  },
  al2o3CeilingPct: { low: AL2O3_MESSAGE, high: AL2O3_MESSAGE },
};

/** A flux that is solved to 0 kg is switched out of the charge and keeps its last weight. */
function applyFluxMass(material: Material, masses: FluxMasses): Material {
  if (!isFluxType(material.type)) return material;
  const chargeKg = Math.round(masses[material.id] ?? 0);
  return chargeKg > 0 ? { ...material, chargeKg, isCharged: true } : { ...material, isCharged: false };
}

/** Returns `evaluation` with the B2 that the laboratory should find in its check. The mass balance stays as calculated. */
function correctB2Check(evaluation: BurdenEvaluation, b2Difference: number): BurdenEvaluation {
  if (b2Difference === 0) return evaluation;
  const { checks } = evaluation;
  const note = `Calculated ${formatNumber(checks.b2.value, 2)}`;
  return {
    ...evaluation,
    checks: { ...checks, b2: { ...checks.b2, value: checks.b2.value + b2Difference, note } },
  };
}

/**
 * Solves the fluxes in stock for the targets of the furnace. It works on the calculated slag, because
 * an entered analysis belongs to the old charge. It aims the calculated B2 `b2Difference` below its target.
 * A failure holds the reason that the burden has no result.
 */
export function proposeFlux(furnaceBurden: FurnaceBurden, b2Difference = 0): Result<FluxProposal, string> {
  const currentBurden = clearSlagOverrides(furnaceBurden);
  const { furnace, burden, materials } = currentBurden;
  const current = evaluateBurden(currentBurden);
  if (!current.isOk) return current;

  const availableFluxes = materials
    .filter((material) => isFluxType(material.type) && material.isInStock)
    .map((material) => resolveMaterial(material, furnace));
  const analysisError = availableFluxes
    .map((flux) => checkAnalysis(flux.name, flux))
    .find((finding) => finding?.tone === 'red');
  if (analysisError) return createFailure(analysisError.text);

  const targets = resolveInputs(burden.fluxTargets, getFluxTargetDefaults(currentBurden));
  const applyMasses = (fluxMasses: FluxMasses): FurnaceBurden => ({
    ...currentBurden,
    materials: materials.map((material) => applyFluxMass(material, fluxMasses)),
  });
  const solution = solveWithChemistry(
    current.value.inputs,
    (inputs) => solveBurdenFlux(inputs, availableFluxes, { ...targets, b2: targets.b2 - b2Difference }),
    applyMasses,
  );
  const masses = solution.isOk ? solution.value : {};
  if (Object.values(masses).some((massKg) => massKg > MATERIAL_INPUTS.chargeKg.max))
    return createFailure(EXCESSIVE_FLUX_MESSAGE);

  const proposedBurden = applyMasses(masses);
  const proposed = evaluateBurden(proposedBurden);
  if (!proposed.isOk) return proposed;

  return createSuccess({
    proposedBurden,
    proposedEvaluation: correctB2Check(proposed.value, b2Difference),
    currentResult: current.value.result,
    fluxChanges: listWeightChanges(current.value.inputs.materials, proposed.value.inputs.materials).filter(
      (change) => isFluxType(change.type),
    ),
    unreachableMessage: solution.isOk
      ? null
      : UNREACHABLE_MESSAGES[solution.error.target][solution.error.position],
  });
}
