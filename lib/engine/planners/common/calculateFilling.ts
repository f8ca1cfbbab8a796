import { sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY } from '@/lib/core/constants';
import { interpolateTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { BurdenMasses } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { estimateOreReduction } from '@/lib/engine/operations/corrections/stopCokeRate';
import { calculateChargeRecipe, findRecipeFailure, type RecipeFailure } from './chargeRecipe';
import {
  calculateFillingSpace,
  positionLayers,
  sizeLayers,
  STACK_LAYER_IDS,
  type FillingDesign,
  type FillingLayer,
  type StackLayerId,
} from './fillingLayers';
import { resolveOverride } from './overrides';
import type { PlanningInputs } from './planningInputs';
import { calculateBankingCokeRatio, calculateStopBurden } from './stopBurden';

/** Evidence level: practice. */
const LEAN_ORE_RATIOS: Record<StackLayerId, number> = { stack1: 0.7, stack2: 1.3, stack3: 1.9, stack4: 2.4 };
/** The days over which a banked stack moves from the top layer's ore/coke to the lean steps. */
const BANKING_TRANSITION_DAYS = { start: 10, end: 180 };
/** Small enough that the stack layers keep a volume, where the coke surplus is linear in the scale. */
const PROBE_BLANK_SCALE = 0.1;
const VOLUME_TOLERANCE_M3 = 0.5;

export type FillingCase =
  { purpose: 'new'; woodVolumePct: number } | { purpose: 'banked' | 'longStop'; stopDays: number };

export interface Filling extends BurdenMasses {
  layers: FillingLayer[];
  oreRatios: Record<StackLayerId, Overridable>;
  ironT: number;
  /** Coke per tonne of iron over the whole filling. */
  cokeRatio: number;
  /** The coke ratio that the blanks are sized for. Null unless the furnace is banked. */
  bankingCokeRatio: Overridable | null;
  /** Slag per tonne of iron from the layers above the tuyeres. */
  slagRatio: number;
  chargeCount: number;
  /** The space left below the stockline. It is 0 unless every stack layer has a coke override. */
  unfilledM3: number;
}

export type FillingFailure =
  | RecipeFailure
  | { code: 'blankTooLarge'; maxBlankT: number }
  | { code: 'overfilled'; excessM3: number }
  | { code: 'noOreInFilling' };

function estimateOreRatio(inputs: PlanningInputs, fillingCase: FillingCase, id: StackLayerId): number {
  switch (fillingCase.purpose) {
    case 'new':
      return LEAN_ORE_RATIOS[id];
    case 'banked':
      return interpolateTable(
        [
          [BANKING_TRANSITION_DAYS.start, LEAN_ORE_RATIOS.stack4],
          [BANKING_TRANSITION_DAYS.end, LEAN_ORE_RATIOS[id]],
        ],
        fillingCase.stopDays,
      );
    case 'longStop':
      return calculateStopBurden(inputs, estimateOreReduction(fillingCase.stopDays * HOURS_PER_DAY)).oreRatio;
  }
}

/** Returns the blank scale at which the filling, without its coke overrides, has `cokeRatio`. */
function solveBlankScale(
  inputs: PlanningInputs,
  recipes: FillingDesign['recipes'],
  cokeRatio: number,
): number {
  const getCokeSurplusT = (blankScale: number): number =>
    sumBy(
      sizeLayers({ ...inputs, overrides: [] }, { recipes, woodVolumePct: null, blankScale }),
      (layer) => layer.cokeT - cokeRatio * layer.ironT,
    );
  const baseSurplusT = getCokeSurplusT(0);
  const slope = (getCokeSurplusT(PROBE_BLANK_SCALE) - baseSurplusT) / PROBE_BLANK_SCALE;
  return slope > 0 ? Math.max(0, -baseSurplusT / slope) : 0;
}

function describeOverflow(inputs: PlanningInputs, design: FillingDesign, excessM3: number): FillingFailure {
  const blankT = sumBy(sizeLayers(inputs, design), (layer) => (layer.id === 'cokeBlank' ? layer.cokeT : 0));
  const hasOtherOverride = inputs.overrides.some(
    (override) => override.quantity === 'layerCokeT' && override.target !== 'cokeBlank',
  );
  // Each tonne of blank also brings its flux into the layer above.
  const maxBlankT = blankT - excessM3 / design.recipes.fluxedBlank.volumeM3PerT;
  return hasOtherOverride || maxBlankT <= 0
    ? { code: 'overfilled', excessM3 }
    : { code: 'blankTooLarge', maxBlankT };
}

/**
 * Returns what the furnace holds when its blast comes on. A new lining takes the lean steps, a banked
 * furnace the blanks that give its banking coke ratio, and one after a long stop its stop burden.
 */
export function calculateFilling(
  inputs: PlanningInputs,
  fillingCase: FillingCase,
): Result<Filling, FillingFailure> {
  const oreRatios = buildRecord(STACK_LAYER_IDS, (id) =>
    resolveOverride(
      inputs.overrides,
      { quantity: 'layerOreRatio', target: id },
      estimateOreRatio(inputs, fillingCase, id),
    ),
  );
  const recipes = {
    coke: calculateChargeRecipe(inputs, 0, null),
    fluxedBlank: calculateChargeRecipe(inputs, 0, 'fluxedBlank'),
    ...buildRecord(STACK_LAYER_IDS, (id) => calculateChargeRecipe(inputs, oreRatios[id].value, id)),
  };
  const recipeFailure = findRecipeFailure(Object.values(recipes));
  if (recipeFailure) return createFailure(recipeFailure);

  const isEmpty = fillingCase.purpose === 'new';
  const bankingCokeRatio =
    fillingCase.purpose === 'banked' ? calculateBankingCokeRatio(inputs, fillingCase.stopDays) : null;
  const design: FillingDesign = isEmpty
    ? { recipes, woodVolumePct: fillingCase.woodVolumePct, blankScale: 1 }
    : {
        recipes,
        woodVolumePct: null,
        blankScale: bankingCokeRatio ? solveBlankScale(inputs, recipes, bankingCokeRatio.value) : 0,
      };
  const layers = positionLayers(inputs, sizeLayers(inputs, design), isEmpty);

  const excessM3 = sumBy(layers, (layer) => layer.volumeM3) - calculateFillingSpace(inputs, isEmpty).totalM3;
  if (excessM3 > VOLUME_TOLERANCE_M3) return createFailure(describeOverflow(inputs, design, excessM3));
  const sumAboveTuyeres = (getMassT: (layer: FillingLayer) => number): number =>
    sumBy(layers, (layer) => getMassT(layer) * layer.fractionAboveTuyeres);
  const descendingIronT = sumAboveTuyeres((layer) => layer.ironT);
  if (sumAboveTuyeres((layer) => layer.oreT) === 0 || descendingIronT === 0)
    return createFailure({ code: 'noOreInFilling' });

  const cokeT = sumBy(layers, (layer) => layer.cokeT);
  const ironT = sumBy(layers, (layer) => layer.ironT);
  return createSuccess({
    layers,
    oreRatios,
    cokeT,
    oreT: sumBy(layers, (layer) => layer.oreT),
    fluxT: sumBy(layers, (layer) => layer.fluxT),
    ironT,
    cokeRatio: cokeT / ironT,
    bankingCokeRatio,
    slagRatio: sumAboveTuyeres((layer) => layer.slagT) / descendingIronT,
    chargeCount: sumBy(layers, (layer) => layer.chargeCount),
    unfilledM3: excessM3 < -VOLUME_TOLERANCE_M3 ? -excessM3 : 0,
  });
}
