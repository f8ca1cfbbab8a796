import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { MINUTES_PER_HOUR } from '@/lib/core/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  calculateChargeRecipe,
  findRecipeFailure,
  type RecipeFailure,
} from '@/lib/engine/planners/common/chargeRecipe';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowDownInputs } from './blowDownInputs';
import { calculateDescentRate, calculateLightCharge, type LightCharge } from './lightCharge';
import { scheduleCasts, type BlowDownCast, type CastFailure } from './scheduleCasts';
import { simulateDescent, type DescentHour } from './simulateDescent';
import { buildStockColumn, calculateStockVolume, calculateZoneDepths } from './stockColumn';

/** Evidence level: practice, which gives 10 to 25 %. */
const ORE_REDUCTION_PCT = 15;
const SPRAY_CAPACITY_FACTOR = 2;

export interface DescentPlan {
  method: 'descent';
  charge: LightCharge;
  /** The hours before the last charge at which the light burden starts. */
  leadTimeH: Overridable;
  targetDepthM: Overridable;
  hours: DescentHour[];
  durationH: number;
  blastVolumeNm3: number;
  sprayWaterT: number;
  peakSprayTph: number;
  sprayCapacityTph: Overridable;
  casts: BlowDownCast[];
}

export type DescentFailure =
  | RecipeFailure
  | CastFailure
  | { code: 'targetBelowTuyeres'; targetDepthM: number; tuyereDepthM: number }
  | { code: 'targetAboveStock' }
  | { code: 'coverTooLarge' }
  | { code: 'blastTooLow' };

/** Plans the lowering of the stock, from the last charge at hour 0 to blast off. */
export function planDescent(inputs: BlowDownInputs): Result<DescentPlan, DescentFailure> {
  const { purpose, basis, values, overrides } = inputs;
  const { bosh: tuyereDepthM, lowerStack: stackDepthM } = calculateZoneDepths(basis.profile);
  const targetDepthM = resolveOverride(
    overrides,
    { quantity: 'targetDepthM', target: null },
    purpose === 'stack' ? values.damageDepthM + values.damageClearanceM : tuyereDepthM,
  );
  if (roundToDecimals(targetDepthM.value, 1) > roundToDecimals(tuyereDepthM, 1))
    return createFailure({ code: 'targetBelowTuyeres', targetDepthM: targetDepthM.value, tuyereDepthM });
  if (targetDepthM.value <= values.stocklineDepthM) return createFailure({ code: 'targetAboveStock' });

  const descentM3PerH = calculateDescentRate(inputs);
  const leadTimeH = resolveOverride(
    overrides,
    { quantity: 'leadTimeH', target: null },
    calculateStockVolume(inputs, tuyereDepthM) / descentM3PerH,
  );
  const charge = calculateLightCharge(inputs, ORE_REDUCTION_PCT, descentM3PerH * leadTimeH.value);
  const cokeRecipe = calculateChargeRecipe(inputs, 0, null);
  const recipeFailure = findRecipeFailure([charge.recipe, cokeRecipe]);
  if (recipeFailure) return createFailure(recipeFailure);

  const burdenVolumeM3 =
    calculateStockVolume(inputs, stackDepthM) - values.coverCokeT * cokeRecipe.volumeM3PerT;
  if (burdenVolumeM3 <= 0) return createFailure({ code: 'coverTooLarge' });
  const column = buildStockColumn(inputs, burdenVolumeM3, charge.recipe, cokeRecipe);
  const simulation = simulateDescent(inputs, column, targetDepthM.value);
  if (!simulation) return createFailure({ code: 'blastTooLow' });

  const { hours, durationH, carbonByTime } = simulation;
  const integrateRate = (getRate: (entry: DescentHour) => number): number =>
    sumBy(hours, (entry) => getRate(entry) * Math.min(1, durationH - entry.hour));
  const tabulateByTime = (tableByCarbon: InterpolationTable): InterpolationTable =>
    carbonByTime.map(([timeH, carbonT]) => [timeH, interpolateTable(tableByCarbon, carbonT)]);
  const peakSprayTph = Math.max(
    ...hours.map((entry) => Math.max(entry.requiredSprayTph, entry.sprayTph.value)),
  );
  const production = {
    ironT: tabulateByTime(column.ironByCarbon),
    slagT: tabulateByTime(column.slagByCarbon),
  };
  const casts = scheduleCasts(inputs, production, 0, durationH);
  if (!casts.isOk) return casts;
  return createSuccess({
    method: 'descent',
    charge,
    leadTimeH,
    targetDepthM,
    hours,
    durationH,
    blastVolumeNm3: integrateRate((entry) => entry.blastNm3min.value * MINUTES_PER_HOUR),
    sprayWaterT: integrateRate((entry) => entry.sprayTph.value),
    peakSprayTph,
    sprayCapacityTph: resolveOverride(
      overrides,
      { quantity: 'sprayCapacityTph', target: null },
      SPRAY_CAPACITY_FACTOR * peakSprayTph,
    ),
    casts: casts.value,
  });
}
