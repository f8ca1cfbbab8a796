import { clampValue, roundToDecimals, roundToStep } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { isFluxType, isOreType } from '@/lib/engine/furnace/burden/materials';
import { calculateSharePct } from '@/lib/engine/furnace/burden-cost/burdenShares';
import type { CostCandidate, CostProblem, MinorLimit } from '@/lib/engine/furnace/burden-cost/costProblem';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { listMainMaterialIds } from '@/lib/features/furnace/burden/keyDefaults';
import type { NamedChemistryInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { Burden, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { getPrice, type CostInputKey, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { COST_INPUTS, DEFAULT_OFFER_SHARE_PCT, type ShareKey } from './costInputs';

// Evidence level: practice.
const ORE_SHARE_MARGIN_PCT = 10;
const MAX_FLUX_SHARE_PCT = 10;
const MAX_NUT_COKE_SHARE_PCT = 25;
const SLAG_MARGIN_KG_PER_THM = 20;
const OPERATING_DAYS_PER_YEAR = 350;

export type NamedCandidate = CostCandidate & NamedMaterial;

export interface NamedCostProblem extends CostProblem {
  burden: NamedChemistryInputs;
  candidates: readonly NamedCandidate[];
  annualOutputT: number;
  offerSharePct: number;
}

export function getCostDefaults(
  furnace: Furnace,
  { result }: BurdenEvaluation,
): Record<CostInputKey, number> {
  const { min, max } = COST_INPUTS.slagMaxKgPerThm;
  return {
    slagMaxKgPerThm: clampValue(roundToStep(result.slagKgPerThm + SLAG_MARGIN_KG_PER_THM, 10), min, max),
    offerSharePct: DEFAULT_OFFER_SHARE_PCT,
    annualOutputT: resolveFurnaceProfile(furnace).ratedOutputTpd * OPERATING_DAYS_PER_YEAR,
  };
}

/**
 * The model knows neither the strength of a coke nor the purpose of an other material, so no lump coke,
 * scrap or HBI may grow its share and an other material keeps its own. An ore that is out of the charge stays out.
 */
function getDefaultShareRange({ type, isCharged }: Material, sharePct: number): [number, number] {
  if (isOreType(type) && !isCharged) return [0, 0];
  if (isOreType(type))
    return [Math.round(sharePct) - ORE_SHARE_MARGIN_PCT, Math.round(sharePct) + ORE_SHARE_MARGIN_PCT];
  if (isFluxType(type)) return [0, Math.max(MAX_FLUX_SHARE_PCT, Math.ceil(sharePct))];
  if (type === 'nutCoke' && isCharged) return [0, Math.max(MAX_NUT_COKE_SHARE_PCT, Math.ceil(sharePct))];
  const shareTenths = roundToDecimals(10 * sharePct, 1);
  return [type !== 'other' ? 0 : Math.floor(shareTenths) / 10, Math.ceil(shareTenths) / 10];
}

/** Returns the default limits of `material`, whose current share is `sharePct`. Neither crosses an entered limit. */
export function getShareDefaults(material: Material, sharePct: number): Record<ShareKey, number> {
  const [minPct, maxPct] = getDefaultShareRange(material, sharePct);
  return {
    minSharePct: clampValue(minPct, 0, material.maxSharePct ?? 100),
    maxSharePct: clampValue(maxPct, material.minSharePct ?? 0, 100),
  };
}

/** Returns whether the optimizer may charge `material`: it has a price, and is not a flux out of stock. */
export function isCandidate(material: Material, settings: CostSettings): boolean {
  return getPrice(settings, material) !== null && (material.isInStock || !isFluxType(material.type));
}

/** The bands that become limits once the user enters them. */
export const MINOR_LIMIT_BANDS = {
  pGreenMax: { quantity: 'p', side: 'max' },
  sLoadGreenMax: { quantity: 'sLoad', side: 'max' },
  mnGreenMin: { quantity: 'mn', side: 'min' },
  mnGreenMax: { quantity: 'mn', side: 'max' },
  alkaliLoadGreenMax: { quantity: 'alkaliLoad', side: 'max' },
  znLoadGreenMax: { quantity: 'znLoad', side: 'max' },
  tio2LoadGreenMin: { quantity: 'tio2Load', side: 'min' },
  tio2LoadGreenMax: { quantity: 'tio2Load', side: 'max' },
} as const;

function listMinorLimits({ bands }: Burden): MinorLimit[] {
  return getKeys(MINOR_LIMIT_BANDS).flatMap((key) =>
    bands[key] === null ? [] : { ...MINOR_LIMIT_BANDS[key], bound: bands[key] },
  );
}

/** `current` is the evaluation of `furnaceBurden`. */
export function resolveCostProblem(
  furnaceBurden: FurnaceBurden,
  settings: CostSettings,
  current: BurdenEvaluation,
): NamedCostProblem {
  const { furnace, burden, materials } = furnaceBurden;
  const { slagMaxKgPerThm, annualOutputT, offerSharePct } = resolveInputs(
    settings.inputs,
    getCostDefaults(furnace, current),
  );
  const { b2Min, b2Max, al2o3GreenMax, mgoMin, mgoMax } = current.bands;
  const candidates = materials.flatMap((material, index) => {
    if (!isCandidate(material, settings)) return [];
    const resolved = current.inputs.materials[index];
    const shareDefaults = getShareDefaults(material, calculateSharePct(resolved, current.inputs.materials));
    return [
      {
        ...resolved,
        ...resolveInputs(material, shareDefaults),
        pricePerT: getPrice(settings, material) ?? 0,
      },
    ];
  });
  return {
    burden: current.inputs,
    candidates,
    slagLimits: {
      b2Min,
      b2Max,
      al2o3MaxPct: al2o3GreenMax,
      mgoMinPct: mgoMin,
      mgoMaxPct: mgoMax,
      slagMaxKgPerThm,
    },
    minorLimits: listMinorLimits(burden),
    cokeCoefficients: resolveInputs<keyof CostSettings['coefficients']>(
      settings.coefficients,
      COEFFICIENT_DEFAULTS,
    ),
    annualOutputT,
    offerSharePct,
  };
}

/** Returns the share limits of the heaviest ore, which usually decide the saving, for "Uses defaults". */
export function listKeyShareIds({ burden }: CostProblem): string[] {
  return listMainMaterialIds(burden, isOreType, ['minSharePct', 'maxSharePct', 'fe']);
}
