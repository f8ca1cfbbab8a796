import { roundToStep } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { createFailure, type Result } from '@/lib/core/result';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import type { Advice } from '@/lib/display/figures';
import { formatNumber } from '@/lib/display/formatNumber';
import type { Tone } from '@/lib/display/tokens';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import { isFluxType, isOreType } from '@/lib/engine/furnace/burden/materials';
import { solveBurdenFlux } from '@/lib/engine/furnace/flux/solveBurdenFlux';
import { calculateChargeVolume } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { convertCoalRateToFlow } from '@/lib/engine/operations/corrections/shiftFormulas';
import {
  getInjectionRate,
  type InjectedFuel,
} from '@/lib/engine/operations/corrections/solveBlastCorrection';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { resolveBlastInputs } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import { FUEL_DEFINITIONS } from '@/lib/features/operations/days/dayFuels';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import type { CorrectionContext } from './correctionContext';
import type { CorrectionInputKey } from './correctionInputs';

/** What the user has chosen and typed. Whatever is left out follows the log and the burden. */
export interface CorrectionRequest {
  kind: CorrectionKind;
  inputs?: Partial<InputValues<CorrectionInputKey>>;
  /** The material that is wet. */
  materialId?: string;
  /** The fuel that is lost or cut. Only a hot furnace can cut `coke`. */
  fuel?: InjectedFuel | 'coke';
  /** Whether a cut of injection or oxygen stays. */
  isLasting?: boolean;
}

/** A correction before it is stored. */
export interface CorrectionProposal {
  correction: Correction;
  /** Says what the amount follows from. */
  explanation: string;
  advice: Advice[];
}

/** Why there is no quantity. */
export interface Refusal extends Advice {
  title: string;
}

/** The inputs that `request` takes, each with its default, and the answer to it. */
export interface CorrectionAnswer {
  /** The request with the material or fuel that applies. */
  request: CorrectionRequest;
  defaults: Partial<Record<CorrectionInputKey, number>>;
  outcome: Result<CorrectionProposal, Refusal>;
}

export function createRefusal(tone: Tone, title: string, text: string): Result<never, Refusal> {
  return createFailure({ tone, title, text });
}

/** Returns the typed inputs of `request`, with `defaults` in place of the others. */
export function resolveRequestInputs<Key extends CorrectionInputKey>(
  { inputs }: CorrectionRequest,
  defaults: Record<Key, number>,
): Record<Key, number> {
  return buildRecord(getKeys(defaults), (key) => inputs?.[key] ?? defaults[key]);
}

/** Wet kg per charge by material id. A material that is left out keeps its weight. */
export type NewWeights = Record<string, number>;

function applyWeights(materials: readonly NamedMaterial[], weights: NewWeights): NamedMaterial[] {
  return materials.map((material) => ({ ...material, chargeKg: weights[material.id] ?? material.chargeKg }));
}

/** Returns the correction that sets `newWeights` now. Each change is rounded to the scale step. */
export function createCorrection(
  context: CorrectionContext,
  kind: CorrectionKind,
  newWeights: NewWeights,
  fields: Pick<Correction, 'inputs'> & Partial<Correction>,
): Correction {
  const { furnaceBurden, burden, scaleStepKg, transit, productionTph, workingVolumeM3, nowMs } = context;
  const weights = burden.materials.flatMap(({ id, name, type, chargeKg: oldKg }) => {
    const exactKg = newWeights[id] ?? oldKg;
    const newKg = roundToStep(exactKg, scaleStepKg);
    return Math.abs(exactKg - oldKg) < scaleStepKg / 2 ? [] : { materialId: id, name, type, oldKg, newKg };
  });
  const chargeVolumeM3 = calculateChargeVolume(applyWeights(burden.materials, newWeights));
  return {
    id: '',
    furnaceId: furnaceBurden.furnace.id,
    kind,
    at: toIsoString(floorToMinute(nowMs)),
    weights,
    moisture: null,
    extraCokeKg: 0,
    injection: null,
    blast: null,
    isLasting: false,
    chargeCount: null,
    expectedEndAt: null,
    endedAt: null,
    descent: {
      productionTph,
      transitH: transit.transitH,
      transitChargeCount: transit.chargeCount,
      chargeH: (transit.transitH * chargeVolumeM3) / workingVolumeM3,
    },
    ...fields,
  };
}

/** Returns the change of `fuel` to `newKgPerThm`, for `Correction.injection`. */
export function createInjectionChange(
  { burden, furnaceBurden, blastSettings, productionTph }: CorrectionContext,
  fuel: InjectedFuel,
  newKgPerThm: number,
): NonNullable<Correction['injection']> {
  const moisturePct =
    fuel === 'coal' ? resolveBlastInputs(furnaceBurden, blastSettings).conditions.coalMoisturePct : 0;
  return {
    fuel,
    oldKgPerThm: getInjectionRate(burden, fuel),
    newKgPerThm,
    wetTphPerRate: convertCoalRateToFlow(1, moisturePct, productionTph),
  };
}

/** Returns the weights of the charge with every ore multiplied by `factor`. */
export function scaleOreWeights({ burden }: CorrectionContext, factor: number): NewWeights {
  return Object.fromEntries(
    burden.materials.filter(({ type }) => isOreType(type)).map(({ id, chargeKg }) => [id, chargeKg * factor]),
  );
}

/** A smaller change of B2 is not worth a change of flux. */
const MIN_B2_CHANGE = 0.01;

/**
 * Returns `weights` with the flux that keeps the B2 and MgO of the normal slag once the coal is `coalKgPerThm`.
 * Where the fluxes in stock cannot, they stay as they are, and the advice says so.
 */
export function rebalanceFlux(
  { furnaceBurden, burden, normalResult }: CorrectionContext,
  weights: NewWeights,
  coalKgPerThm: number,
): { weights: NewWeights; advice: Advice[] } {
  const changedBurden = { ...burden, coalKgPerThm, materials: applyWeights(burden.materials, weights) };
  const changed = calculateBurden(changedBurden);
  if (!changed.isOk || Math.abs(changed.value.b2 - normalResult.b2) < MIN_B2_CHANGE)
    return { weights, advice: [] };

  const stockIds = furnaceBurden.materials.filter(({ isInStock }) => isInStock).map(({ id }) => id);
  const fluxes = burden.materials.filter(({ type }) => isFluxType(type));
  const solution = solveBurdenFlux(
    changedBurden,
    fluxes.filter(({ id }) => stockIds.includes(id)),
    { b2: normalResult.b2, mgoPct: normalResult.slagPct.mgo, al2o3CeilingPct: 100 },
  );
  if (!solution.isOk) {
    const text = `The fluxes in stock cannot hold the slag, so they are left as they are. B2 moves from ${formatNumber(normalResult.b2, 2)} to ${formatNumber(changed.value.b2, 2)}.`;
    return { weights, advice: [{ tone: 'amber', text }] };
  }
  const fluxWeights = Object.fromEntries(fluxes.map(({ id }) => [id, solution.value[id] ?? 0]));
  return { weights: { ...weights, ...fluxWeights }, advice: [] };
}

/** Returns the user's word for `fuel` inside a sentence. */
export function getFuelName(fuel: InjectedFuel | 'coke'): string {
  return fuel === 'coal' ? 'coal' : FUEL_DEFINITIONS[fuel].label.toLowerCase();
}
