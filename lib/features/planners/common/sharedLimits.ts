import { roundToDecimals } from '@/lib/core/arithmetic';
import type { Filling } from '@/lib/engine/planners/common/calculateFilling';
import type { CastMasses } from '@/lib/engine/planners/common/drainHearth';
import { STACK_LAYER_IDS } from '@/lib/engine/planners/common/fillingLayers';
import type { Override } from '@/lib/engine/planners/common/overrides';
import type { PlanningInputKey, PlanningValues } from '@/lib/engine/planners/common/planningInputs';
import type { EntryLimits, OverrideRule } from './entryChecks';
import type { StepId } from './planSteps';

// Evidence level of every limit: practice, unless it says otherwise.

/** The assumed maximum of blast ÷ rated blast. */
export const MAX_BLAST_RATIO = 1.1;
/** A cast cannot tap more than this multiple of the calculated liquid, which allows for the model's error. */
const MAX_TAPPED_RATIO = 1.5;

export const COMBUSTION_LIMITS = {
  // Air holds 20.9 % O₂, and neither procedure enriches it by more than a few points.
  oxygenPct: { greenMin: 20.5, greenMax: 25 },
  humidityGPerNm3: {},
  reductionCarbonTPerThm: {},
};
export const COAL_REPLACEMENT_LIMITS: EntryLimits = { greenMin: 0.7, greenMax: 1.1 };
export const COKE_ALLOWANCE_LIMITS: EntryLimits = { greenMin: 0, greenMax: 20 };

/** Returns the limits of the slag and material inputs. A slag band may be narrower than typical, but not wider. */
export function getBurdenLimits(defaults: PlanningValues): Partial<Record<PlanningInputKey, EntryLimits>> {
  const b2Limits = { greenMin: defaults.b2Min, greenMax: defaults.b2Max };
  const mgoLimits = { greenMin: defaults.mgoMin, greenMax: defaults.mgoMax };
  return {
    siPct: {},
    b2: {},
    mgoPct: {},
    al2o3CeilingPct: {},
    b2Min: b2Limits,
    b2Max: b2Limits,
    b2Margin: {},
    al2o3GreenMax: { greenMax: defaults.al2o3AmberMax },
    al2o3AmberMax: { greenMax: defaults.al2o3AmberMax },
    mgoMin: mgoLimits,
    mgoMax: mgoLimits,
    cokePerChargeT: {},
    stocklineDepthM: {},
    cokeDensityTPerM3: {
      greenMin: roundToDecimals(0.8 * defaults.cokeDensityTPerM3, 2),
      greenMax: roundToDecimals(1.2 * defaults.cokeDensityTPerM3, 2),
    },
    oreDensityTPerM3: { greenMin: 1.5, greenMax: 2.5 },
    fluxDensityTPerM3: { greenMin: 1.2, greenMax: 1.9 },
    compressionPct: {},
  };
}

/** Returns the rule for an override of a layer of `filling`, or null for any other. */
export function findFillingRule(
  { quantity, target, materialId = '' }: Override,
  filling: Filling,
  stepId: StepId,
): OverrideRule | null {
  const layer = filling.layers.find(({ id }) => id === target);
  const stackLayerId = STACK_LAYER_IDS.find((id) => id === target);
  switch (quantity) {
    case 'layerCokeT':
      return { stepId, result: layer?.coke };
    case 'layerOreRatio':
      return { stepId, result: stackLayerId && filling.oreRatios[stackLayerId] };
    case 'fluxKgPerT':
      return { stepId, result: layer?.recipe.fluxKgPerT[materialId] };
    case 'bankingCokeRatio':
      return { stepId, result: filling.bankingCokeRatio };
    default:
      return null;
  }
}

/** Returns the rule for the iron or slag that is entered for `cast`. */
export function getTappedMassRule(cast: CastMasses | undefined, liquid: 'iron' | 'slag'): OverrideRule {
  const availableT = Math.ceil(cast?.available[`${liquid}T`] ?? 0);
  return {
    stepId: 'tapping',
    result: cast?.[liquid],
    limits: { greenMax: availableT, amberMax: MAX_TAPPED_RATIO * availableT },
  };
}
