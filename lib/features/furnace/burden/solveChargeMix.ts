import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateChargeProducts, type BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import {
  isCokeType,
  isOreType,
  sumDryMass,
  type ChargeMaterial,
} from '@/lib/engine/furnace/burden/materials';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { BurdenEvaluation } from './evaluateBurden';
import { MATERIAL_INPUTS } from './materialInputs';
import { solveWithChemistry } from './resolveBurdenInputs';
import { resolveMaterial } from './resolveMaterial';

/** A burden as engineers state it. Null keeps the value of the current charge. */
export interface ChargeMix {
  oreT: number | null;
  /** The shares in per cent of the wet ore, by material id. */
  sharesPct: Record<string, number | null>;
  cokeKgPerThm: number | null;
}

/** Shares that are rounded to one decimal can miss 100 % by this much. */
const SHARE_TOLERANCE_PCT = 0.15;

/** Returns the share of each ore. Those that `mix` leaves empty divide the remainder as they do in `materials`. */
export function resolveOreShares(
  materials: readonly ChargeMaterial[],
  { sharesPct }: ChargeMix,
): Record<string, number> {
  const ores = materials.filter(({ type }) => isOreType(type));
  const remainderPct = Math.max(0, 100 - sumBy(ores, ({ id }) => sharesPct[id] ?? 0));
  const emptyKg = sumBy(ores, ({ id, chargeKg }) => ((sharesPct[id] ?? null) === null ? chargeKg : 0));
  return Object.fromEntries(
    ores.map(({ id, chargeKg }) => [
      id,
      sharesPct[id] ?? (emptyKg > 0 ? (remainderPct * chargeKg) / emptyKg : 0),
    ]),
  );
}

export function sumOreKg(materials: readonly ChargeMaterial[]): number {
  return sumBy(materials, ({ type, chargeKg }) => (isOreType(type) ? chargeKg : 0));
}

/** Returns `materials` with their fuels scaled together to `cokeKgPerThm`. The fuel's own iron is part of the hot metal. */
function scaleFuels(
  inputs: BurdenInputs,
  materials: readonly ChargeMaterial[],
  cokeKgPerThm: number,
): ChargeMaterial[] {
  const calculateHotMetal = (isFuel: boolean): number =>
    calculateChargeProducts({
      ...inputs,
      materials: materials.filter(({ type }) => isCokeType(type) === isFuel),
    }).hmPerChargeT;
  const scale =
    (cokeKgPerThm * calculateHotMetal(false)) /
    (sumDryMass(materials, isCokeType) - cokeKgPerThm * calculateHotMetal(true));
  return materials.map((material) =>
    isCokeType(material.type) ? { ...material, chargeKg: scale * material.chargeKg } : material,
  );
}

/** A weight of 0 moves the material to the stock, where it keeps its last weight. An unchanged default stays a default. */
function applyWeights(
  furnaceBurden: FurnaceBurden,
  weighedMaterials: readonly ChargeMaterial[],
): FurnaceBurden {
  const materials = furnaceBurden.materials.map((material, index) => {
    const chargeKg = Math.round(weighedMaterials[index].chargeKg);
    if (chargeKg === Math.round(resolveMaterial(material, furnaceBurden.furnace).chargeKg)) return material;
    return chargeKg > 0 ? { ...material, chargeKg, isCharged: true } : { ...material, isCharged: false };
  });
  return { ...furnaceBurden, materials };
}

/** Returns the burden whose weights give `mix`. `evaluation` is that of `furnaceBurden`. A failure holds the message for the user. */
export function solveChargeMix(
  furnaceBurden: FurnaceBurden,
  { inputs, result }: BurdenEvaluation,
  mix: ChargeMix,
): Result<FurnaceBurden, string> {
  const currentOreKg = sumOreKg(inputs.materials);
  if (currentOreKg === 0 || result.cokeKgPerThm === 0)
    return createFailure('Charge sinter, pellet or lump ore, and a fuel, from the stock first.');
  const sharesPct = resolveOreShares(inputs.materials, mix);
  const totalPct = sumBy(Object.values(sharesPct), (sharePct) => sharePct);
  if (Math.abs(totalPct - 100) > SHARE_TOLERANCE_PCT)
    return createFailure(
      `The shares add up to ${formatQuantity(totalPct, 1, '%')}. Correct one, or leave one charged ore empty to take the rest.`,
    );

  const oreKg = mix.oreT === null ? currentOreKg : mix.oreT * KG_PER_TONNE;
  const materials = inputs.materials.map((material) => ({
    ...material,
    chargeKg:
      oreKg *
      (isOreType(material.type) ? sharesPct[material.id] / totalPct : material.chargeKg / currentOreKg),
  }));
  const weights = solveWithChemistry<ChargeMaterial[], never>(
    inputs,
    (solvedInputs) =>
      createSuccess(scaleFuels(solvedInputs, materials, mix.cokeKgPerThm ?? result.cokeKgPerThm)),
    (solution) => applyWeights(furnaceBurden, solution),
  );
  if (
    !weights.isOk ||
    weights.value.some(({ chargeKg }) => !(chargeKg >= 0 && chargeKg <= MATERIAL_INPUTS.chargeKg.max))
  )
    return createFailure(
      'That gives a weight that no charge can hold. Check the ore per charge and the fuel rate.',
    );
  return createSuccess(applyWeights(furnaceBurden, weights.value));
}
