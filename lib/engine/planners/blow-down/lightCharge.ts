import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import { calculatePackedVolume } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { calculateChargeRecipe, type ChargeRecipe } from '@/lib/engine/planners/common/chargeRecipe';
import type { PlanningInputs } from '@/lib/engine/planners/common/planningInputs';
import { calculateStopBurden, type StopBurden } from '@/lib/engine/planners/common/stopBurden';

/** The override target of the light charge's flux. */
export const LIGHT_CHARGE_ID = 'lightCharge';

/** The all-coke burden that replaces the normal one before a stop or blow-down. */
export interface LightCharge extends StopBurden {
  recipe: ChargeRecipe;
  chargeCount: number;
  /** The coke in those charges beyond what their ore takes in normal operation. */
  extraCokeT: number;
}

/**
 * Returns the whole charges, lightened by `oreReductionPct`, that fill `volumeM3`.
 * A charge's volume is that of `calculatePackedVolume`. Valid for a reduction below 100 %. Evidence level:
 * practice.
 */
export function calculateLightCharge(
  inputs: PlanningInputs,
  oreReductionPct: number,
  volumeM3: number,
): LightCharge {
  const { cokePerChargeT } = inputs.values;
  const burden = calculateStopBurden(inputs, oreReductionPct);
  const recipe = calculateChargeRecipe(inputs, burden.oreRatio, LIGHT_CHARGE_ID);
  const chargeCount = Math.ceil(volumeM3 / (recipe.volumeM3PerT * cokePerChargeT));
  const extraCokeFraction = 1 - inputs.basis.normalResult.cokeKgPerThm / burden.cokeKgPerThm.value;
  return { ...burden, recipe, chargeCount, extraCokeT: chargeCount * cokePerChargeT * extraCokeFraction };
}

/** Returns the volume in m³/h of normal burden that the furnace consumes at its rated output. */
export function calculateDescentRate({ basis, values }: PlanningInputs): number {
  const { cokeKgPerThm, oreKgPerThm, fluxKgPerThm } = basis.normalResult;
  const scale = basis.profile.ratedOutputTpd / HOURS_PER_DAY / KG_PER_TONNE;
  return calculatePackedVolume(
    { cokeT: cokeKgPerThm * scale, oreT: oreKgPerThm * scale, fluxT: fluxKgPerThm * scale },
    values,
  );
}
