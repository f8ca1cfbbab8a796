import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import type { Overridable } from '@/lib/core/overridable';
import { calculateChargeProducts, type BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import {
  calculateDryMass,
  isCokeType,
  isOreType,
  type ChargeMaterial,
  type MaterialType,
} from '@/lib/engine/furnace/burden/materials';
import { normalizeOxides, sumOxides, type SlagOxides } from '@/lib/engine/furnace/burden/slagOxides';
import { solveBurdenFlux } from '@/lib/engine/furnace/flux/solveBurdenFlux';
import type { FluxFailure } from '@/lib/engine/furnace/flux/solveFluxBalance';
import { calculatePackedVolume } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { resolveOverride } from './overrides';
import type { PlanningInputs } from './planningInputs';

/** The balance of one dry tonne of coke with its ore and flux. Each ratio is t per t of coke. */
export interface ChargeRecipe {
  /** Coke, ore and flux, with `chargeKg` as wet kg per dry tonne of coke. */
  materials: ChargeMaterial[];
  /** The flux per tonne of hot metal, by material id. */
  fluxKgPerT: Record<string, Overridable>;
  oreRatio: number;
  fluxRatio: number;
  ironRatio: number;
  slagRatio: number;
  /** The coke carbon that direct reduction and the hot metal leave for the tuyeres. */
  tuyereCarbonRatio: number;
  volumeM3PerT: number;
  /** The slag analysis, or null when the hot metal silicon takes more silica than the charge brings. */
  slagPct: SlagOxides | null;
  /** The reason that no flux meets the targets. Null when they are met or a flux is entered. */
  fluxFailure: FluxFailure | null;
}

export type RecipeFailure = { code: 'siliconExceedsSilica' } | { code: 'burdenTooHeavy' };

/** Returns the charged materials that `isIncluded` selects, scaled together to `dryMassT`. */
function scaleMaterials(
  burden: BurdenInputs,
  isIncluded: (type: MaterialType) => boolean,
  dryMassT: number,
): ChargeMaterial[] {
  const materials = burden.materials.filter((material) => isIncluded(material.type) && material.chargeKg > 0);
  const scale = (dryMassT * KG_PER_TONNE) / sumBy(materials, calculateDryMass);
  return materials.map((material) => ({ ...material, chargeKg: material.chargeKg * scale }));
}

/**
 * Balances the furnace's own coke and ore mix at `oreRatio`, at the plan's silicon and with no
 * injection, scrap or dust. The flux is solved for the plan's slag targets; `fluxTarget` identifies its overrides,
 * and null leaves the charge unfluxed.
 * Evidence level: derived (a mass balance).
 */
export function calculateChargeRecipe(
  { basis, values, overrides }: PlanningInputs,
  oreRatio: number,
  fluxTarget: string | null,
): ChargeRecipe {
  const cokes = scaleMaterials(basis.burden, isCokeType, 1);
  const burden: BurdenInputs = {
    ...basis.burden,
    materials: [...cokes, ...scaleMaterials(basis.burden, isOreType, oreRatio)],
    coalKgPerThm: 0,
    injectants: [],
    dustKgPerThm: 0,
    hotMetalSiPct: values.siPct,
    hotMetalFePct: calculateHotMetalFe(basis.burden, values.siPct),
  };

  const solution = fluxTarget === null ? null : solveBurdenFlux(burden, basis.availableFluxes, values);
  const fluxKgPerT: ChargeRecipe['fluxKgPerT'] = {};
  for (const { id } of basis.availableFluxes) {
    const key = { quantity: 'fluxKgPerT', target: fluxTarget, materialId: id } as const;
    fluxKgPerT[id] = resolveOverride(overrides, key, solution?.isOk ? solution.value[id] : 0);
  }
  const hasFluxOverride = Object.values(fluxKgPerT).some((flux) => flux.isOverridden);
  const fluxes = basis.availableFluxes.map((flux) => ({ ...flux, chargeKg: fluxKgPerT[flux.id].value }));

  const materials = [...burden.materials, ...fluxes];
  const { hmPerChargeT: ironRatio, slagOxidesKg } = calculateChargeProducts({ ...burden, materials });
  const mainOxidesPct = 100 - burden.otherSlagPct;
  const fluxRatio = sumBy(fluxes, calculateDryMass) / KG_PER_TONNE;
  const carbonRatio = sumBy(cokes, (coke) => (calculateDryMass(coke) * coke.c) / 100) / KG_PER_TONNE;
  return {
    materials,
    fluxKgPerT,
    oreRatio,
    fluxRatio,
    ironRatio,
    slagRatio: (sumOxides(slagOxidesKg) * 100) / mainOxidesPct / KG_PER_TONNE,
    tuyereCarbonRatio: carbonRatio - values.reductionCarbonTPerThm * ironRatio,
    volumeM3PerT: calculatePackedVolume({ cokeT: 1, oreT: oreRatio, fluxT: fluxRatio }, values),
    slagPct: slagOxidesKg.sio2 > 0 ? normalizeOxides(slagOxidesKg, mainOxidesPct) : null,
    fluxFailure: solution && !solution.isOk && !hasFluxOverride ? solution.error : null,
  };
}

/** Returns the Fe content in per cent of the hot metal of `burden` when its silicon is `siPct`. */
export function calculateHotMetalFe(burden: BurdenInputs, siPct: number): number {
  return burden.hotMetalFePct + burden.hotMetalSiPct - siPct;
}

/** Returns the reason that one of `recipes` cannot be smelted, or null. */
export function findRecipeFailure(recipes: readonly ChargeRecipe[]): RecipeFailure | null {
  if (recipes.some((recipe) => recipe.slagPct === null)) return { code: 'siliconExceedsSilica' };
  return recipes.some((recipe) => recipe.tuyereCarbonRatio <= 0) ? { code: 'burdenTooHeavy' } : null;
}
