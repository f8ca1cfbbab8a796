import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { isCharcoalCharge, isFluxType } from '@/lib/engine/furnace/burden/materials';
import type { PlanningBasis } from '@/lib/engine/planners/common/planningInputs';
import { checkAnalysis } from '@/lib/features/furnace/burden/checkAnalysis';
import { clearSlagOverrides, evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBurden, type NamedBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  resolveMaterial,
  resolveMaterialDefaults,
  type NamedMaterial,
} from '@/lib/features/furnace/burden/resolveMaterial';
import {
  describeFurnace,
  getFurnaceDefaults,
  resolveFurnaceProfile,
} from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  resolveHearthSettings,
  type HearthSettings,
} from '@/lib/features/operations/hearth/resolveHearthSettings';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { SqlConnection } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { MATERIAL_INPUT_KEYS } from '@/lib/storage/tables/furnace/materials';
import { readShiftSettings, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import type { Plan } from '@/lib/storage/tables/planners/plans';

/** What is stored about the furnace of a plan. */
export interface PlanFurnace extends FurnaceBurden {
  shiftSettings: ShiftSettings;
}

export interface PlanBasis extends PlanningBasis {
  furnaceBurden: FurnaceBurden;
  burden: NamedBurdenInputs;
  availableFluxes: readonly NamedMaterial[];
  hearth: HearthSettings;
}

export async function findPlanFurnace(
  connection: SqlConnection,
  furnaceId: string,
): Promise<PlanFurnace | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  return furnaceBurden && { ...furnaceBurden, shiftSettings: await readShiftSettings(connection, furnaceId) };
}

/**
 * Resolves the furnace that a plan is calculated for: the one stored in `baseline` once the plan has
 * started, and otherwise today's. A failure holds the message for the user.
 */
export function resolvePlanBasis(
  furnace: PlanFurnace,
  baseline: Plan['baseline'],
): Result<PlanBasis, string> {
  const furnaceBurden = baseline?.furnaceBurden ?? furnace;
  const evaluation = evaluateBurden(clearSlagOverrides(furnaceBurden));
  if (!evaluation.isOk) return evaluation;
  const { inputs: burden, result: normalResult } = evaluation.value;
  if (normalResult.cokeKgPerThm === 0 || normalResult.oreKgPerThm === 0)
    return createFailure(
      'A plan needs coke or charcoal, and sinter, pellet or lump ore, in the furnace’s charge.',
    );

  const availableFluxes = furnaceBurden.materials
    .filter((material) => isFluxType(material.type) && material.isInStock)
    .map((material) => resolveMaterial(material, furnaceBurden.furnace));
  for (const flux of availableFluxes) {
    const finding = checkAnalysis(flux.name, flux);
    if (finding?.tone === 'red') return createFailure(finding.text);
  }
  return createSuccess({
    furnaceBurden,
    profile: resolveFurnaceProfile(furnaceBurden.furnace),
    burden,
    normalResult,
    availableFluxes,
    hearth: {
      ...resolveHearthSettings(furnaceBurden, furnace.shiftSettings),
      ...(baseline && 'casting' in baseline ? baseline.casting : {}),
    },
  });
}

/** Returns the user's word for what the furnace injects. */
export function getInjectionName({ burden }: PlanningBasis): string {
  return burden.injectants.length > 0 ? 'injection' : 'coal';
}

export function describeBasis(plan: Plan, basis: PlanBasis): string {
  const source = describeSource(plan, basis);
  return isCharcoalCharge(basis.burden.materials)
    ? `${source} Charcoal counts as coke here. The typical values and limits come from coke furnaces, so enter those of your own procedure.`
    : source;
}

function describeSource(plan: Plan, { furnaceBurden: { furnace, materials } }: PlanBasis): string {
  const source = `The profile and materials are those of ${furnace.name} (${describeFurnace(furnace)})`;
  if (plan.baseline) return `${source} at ${plan.kind === 'blowIn' ? 'light-up' : 'the start of this plan'}.`;
  const hasDefaults = materials.some((material) => MATERIAL_INPUT_KEYS.some((key) => material[key] === null));
  return hasDefaults ? `${source}. Some of its analyses or weights are still typical values.` : `${source}.`;
}

/** Returns `furnaceBurden` with every default filled in, for a plan to store at its start. */
export function resolveFurnaceBurden(furnaceBurden: FurnaceBurden): FurnaceBurden {
  const { furnace, burden, materials } = furnaceBurden;
  return {
    furnace: { ...furnace, ...resolveInputs(furnace, getFurnaceDefaults(furnace)) },
    burden: { ...burden, inputs: resolveBurden(furnaceBurden).values },
    materials: materials.map((material) => ({
      ...material,
      ...resolveInputs(material, resolveMaterialDefaults(material, furnace)),
    })),
  };
}
