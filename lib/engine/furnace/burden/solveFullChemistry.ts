import { sumBy } from '@/lib/core/arithmetic';
import type { Overrides } from '@/lib/core/overridable';
import { calculateBurden, type BurdenInputs, type BurdenResult } from './calculateBurden';
import { calculateMinorElements, KG_PER_HOT_METAL_PCT, type ChemistryInputs } from './calculateMinorElements';

/** Mass of the slag oxide per unit mass of the element: MnO, V2O5 and FeO. */
const OXIDE_PER_ELEMENT = { mn: 1.2912, v: 1.785, fe: 1.2865 };
/** Each pass cuts the error about a hundredfold. */
const PASS_COUNT = 3;
/** The Fe content below which the product is a ferroalloy, and the iteration need not converge. */
const MIN_HOT_METAL_FE_PCT = 85;

/** The two inputs of the mass balance that follow from the minor elements. */
export type DerivedChemistry = Pick<BurdenInputs, 'otherSlagPct' | 'hotMetalFePct'>;

function deriveChemistry(inputs: ChemistryInputs, result: BurdenResult): DerivedChemistry {
  const { flows, hotMetalPct } = calculateMinorElements(inputs, result);
  const slagFeKg = KG_PER_HOT_METAL_PCT * inputs.hotMetalFePct * (100 / inputs.feRecoveryPct - 1);
  // Sulfur counts half, because it displaces oxygen that the CaO already includes.
  const minorKg =
    OXIDE_PER_ELEMENT.mn * Math.max(0, flows.mn.slag) +
    OXIDE_PER_ELEMENT.v * flows.v.slag +
    OXIDE_PER_ELEMENT.fe * slagFeKg +
    flows.tio2.slag +
    flows.k2o.slag +
    flows.na2o.slag +
    flows.s.slag / 2;
  const mainOxidesKg = result.slagKgPerThm * (1 - inputs.otherSlagPct / 100);
  const otherElementsPct =
    inputs.hotMetalCPct + inputs.hotMetalSiPct + sumBy(Object.values(hotMetalPct), (pct) => pct);
  return {
    otherSlagPct: (100 * minorKg) / (minorKg + mainOxidesKg),
    hotMetalFePct: Math.max(MIN_HOT_METAL_FE_PCT, 100 - otherElementsPct),
  };
}

/**
 * Returns the other slag constituents and the hot metal Fe that agree with the minor elements of `inputs`, by
 * repeating the mass balance and the partition. A value in `overrides` replaces its own in each pass. When the
 * mass balance has no result, it returns the values of `inputs`. Evidence level: derived.
 */
export function solveFullChemistry(
  inputs: ChemistryInputs,
  overrides: Overrides<keyof DerivedChemistry>,
): DerivedChemistry {
  let derived: DerivedChemistry = { otherSlagPct: inputs.otherSlagPct, hotMetalFePct: inputs.hotMetalFePct };
  for (let pass = 0; pass < PASS_COUNT; pass += 1) {
    const passInputs = {
      ...inputs,
      otherSlagPct: overrides.otherSlagPct ?? derived.otherSlagPct,
      hotMetalFePct: overrides.hotMetalFePct ?? derived.hotMetalFePct,
    };
    const balance = calculateBurden(passInputs);
    if (!balance.isOk) break;
    derived = deriveChemistry(passInputs, balance.value);
  }
  return derived;
}
