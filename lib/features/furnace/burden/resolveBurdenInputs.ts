import { getKeys } from '@/lib/core/records';
import type { Result } from '@/lib/core/result';
import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import {
  DEFAULT_PARTITION_FACTORS,
  type ChemistryInputs,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import { solveFullChemistry } from '@/lib/engine/furnace/burden/solveFullChemistry';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { buildStream, COAL_KEYS, DUST_KEYS, readStream } from '@/lib/storage/tables/furnace/burdenKeys';
import type { Burden, BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
import burdenDefaults from './burdenDefaults.json';
import { KIND_DEFAULTS } from './kindDefaults';
import { INJECTANT_ANALYSIS_DEFAULTS, resolveInjectants } from './resolveInjectants';
import {
  deriveAshConstituents,
  listEnteredMinorKeys,
  PROXIMATE_DEFAULTS,
  resolveMaterial,
  type AnalyzedMaterial,
  type NamedMaterial,
} from './resolveMaterial';

export type BurdenValues = Record<BurdenInputKey, number>;

export interface NamedBurdenInputs extends BurdenInputs {
  materials: readonly NamedMaterial[];
}

export interface NamedChemistryInputs extends ChemistryInputs {
  materials: readonly AnalyzedMaterial[];
}

export interface ResolvedBurden {
  defaults: BurdenValues;
  values: BurdenValues;
  inputs: NamedChemistryInputs;
}

/** Returns the Fe content in per cent of hot metal with `cPct` carbon and `siPct` silicon. */
function estimateHotMetalFe(cPct: number, siPct: number): number {
  return 100 - cPct - siPct - burdenDefaults.hotMetalMinorElementsPct;
}

const COAL_DEFAULTS = {
  ...burdenDefaults.coal,
  ...burdenDefaults.minorElements.coal,
  ...PROXIMATE_DEFAULTS.coal,
};
const DUST_DEFAULTS = { ...burdenDefaults.dust, ...burdenDefaults.minorElements.dust };

/** The values of a furnace on sinter and coal with nothing entered. */
export const DEFAULT_BURDEN_VALUES: BurdenValues = {
  ...burdenDefaults.inputs,
  ...buildStream(COAL_KEYS, (key) => COAL_DEFAULTS[key]),
  ...buildStream(DUST_KEYS, (key) => DUST_DEFAULTS[key]),
  ...INJECTANT_ANALYSIS_DEFAULTS,
  hotMetalFePct: estimateHotMetalFe(burdenDefaults.inputs.hotMetalCPct, burdenDefaults.inputs.hotMetalSiPct),
};

/** Returns the defaults that do not depend on the materials. The coal's total carbon never follows its ash. */
function getStreamDefaults(entered: Burden['inputs'], kind: FurnaceKind): BurdenValues {
  const coal = deriveAshConstituents(readStream(entered, COAL_KEYS), PROXIMATE_DEFAULTS.coal);
  const defaults = { ...DEFAULT_BURDEN_VALUES, ...KIND_DEFAULTS[kind].inputs };
  for (const key of getKeys(coal)) defaults[COAL_KEYS[key]] = coal[key] ?? COAL_DEFAULTS[key];
  defaults.hotMetalFePct = estimateHotMetalFe(
    entered.hotMetalCPct ?? defaults.hotMetalCPct,
    entered.hotMetalSiPct ?? defaults.hotMetalSiPct,
  );
  return defaults;
}

/** Arranges resolved `values` and `materials` as the engine takes them. */
export function buildBurdenInputs<Item extends NamedMaterial>(
  values: BurdenValues,
  materials: readonly Item[],
): Omit<ChemistryInputs, 'materials' | 'partition'> & { materials: readonly Item[] } {
  return {
    materials,
    coal: readStream(values, COAL_KEYS),
    coalKgPerThm: values.coalKgPerThm,
    injectants: resolveInjectants(values),
    dust: readStream(values, DUST_KEYS),
    dustKgPerThm: values.dustKgPerThm,
    hotMetalFePct: values.hotMetalFePct,
    hotMetalSiPct: values.hotMetalSiPct,
    hotMetalCPct: values.hotMetalCPct,
    feRecoveryPct: values.feRecoveryPct,
    otherSlagPct: values.otherSlagPct,
  };
}

/**
 * Resolves the materials once. The returned function resolves the rest, with `changes` in place of the stored
 * inputs. Once a minor element is entered for a charged material, the defaults of other slag and hot metal Fe
 * follow the minor elements; until then they are constants.
 */
export function createBurdenResolver({
  furnace,
  burden,
  materials,
}: FurnaceBurden): (changes?: Partial<Burden['inputs']>) => ResolvedBurden {
  const resolvedMaterials = materials.map((material) => resolveMaterial(material, furnace));
  const hasMinorElements = listEnteredMinorKeys(materials).length > 0;
  const partition = burden.calibration
    ? resolveInputs(burden.calibration.factors, DEFAULT_PARTITION_FACTORS)
    : DEFAULT_PARTITION_FACTORS;

  return (changes) => {
    const entered = changes ? { ...burden.inputs, ...changes } : burden.inputs;
    const defaults = getStreamDefaults(entered, furnace.kind);
    const values = resolveInputs(entered, defaults);
    const inputs = { ...buildBurdenInputs(values, resolvedMaterials), partition };
    if (!hasMinorElements) return { defaults, values, inputs };
    const derived = solveFullChemistry(inputs, entered);
    const resolved = resolveInputs(entered, derived);
    return {
      defaults: { ...defaults, ...derived },
      values: { ...values, ...resolved },
      inputs: { ...inputs, ...resolved },
    };
  };
}

export function resolveBurden(furnaceBurden: FurnaceBurden): ResolvedBurden {
  return createBurdenResolver(furnaceBurden)();
}

export function resolveBurdenInputs(furnaceBurden: FurnaceBurden): NamedChemistryInputs {
  return resolveBurden(furnaceBurden).inputs;
}

/**
 * Runs a linear program, which takes other slag and hot metal Fe as constants. Where the burden that
 * `applySolution` returns has other values, it runs once more with those.
 */
export function solveWithChemistry<Solution, Failure>(
  inputs: NamedChemistryInputs,
  solveProgram: (inputs: NamedChemistryInputs) => Result<Solution, Failure>,
  applySolution: (solution: Solution) => FurnaceBurden,
): Result<Solution, Failure> {
  const solution = solveProgram(inputs);
  if (!solution.isOk) return solution;
  const { otherSlagPct, hotMetalFePct } = resolveBurdenInputs(applySolution(solution.value));
  const isSettled = otherSlagPct === inputs.otherSlagPct && hotMetalFePct === inputs.hotMetalFePct;
  return isSettled ? solution : solveProgram({ ...inputs, otherSlagPct, hotMetalFePct });
}
