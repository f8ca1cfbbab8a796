import { clampValue } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY } from '@/lib/core/constants';
import type { Overridable } from '@/lib/core/overridable';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  calculateFilling,
  type Filling,
  type FillingFailure,
} from '@/lib/engine/planners/common/calculateFilling';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import { getStopDays, type BlowInInputs } from './blowInInputs';
import {
  calculateRampUp,
  estimateHotMetalQuality,
  type HotMetalQuality,
  type RampDay,
} from './calculateRampUp';
import { buildProductionCurve } from './productionCurve';
import {
  simulateBlowIn,
  type BlowInSimulation,
  type SimulatedCast,
  type SimulationFailure,
} from './simulateBlowIn';

export interface BlowInCast extends SimulatedCast, HotMetalQuality {
  destination: 'pit' | 'pigCaster' | 'steelPlant';
  ladleCount: number;
}

export interface BlowInResult extends BlowInSimulation {
  filling: Filling;
  casts: BlowInCast[];
  firstCastH: number;
  firstSiPct: Overridable;
  firstTempC: Overridable;
  days: RampDay[];
}

export type BlowInFailure =
  | FillingFailure
  | SimulationFailure
  | { code: 'zeroBlast' }
  | { code: 'noOpenTuyere' }
  | { code: 'initialBlastAboveMax' }
  | { code: 'initialTemperatureAboveMax' };

/** Evidence level: practice. */
function estimateFirstSilicon(cokeRatio: number): number {
  return clampValue(3 + 0.8 * (cokeRatio - 2), 2, 5);
}

/**
 * Returns 1,380 °C for a typical new filling, more with more coke and hotter blast, and less after a
 * stop. The slopes are assumptions that keep each start type inside its usual range.
 */
function estimateFirstTemperature(cokeRatio: number, blastTemperatureC: number, stopDays: number): number {
  const tempC = 1380 + 25 * (cokeRatio - 2.4) + 0.1 * (blastTemperatureC - 750) - 15 * Math.log1p(stopDays);
  return clampValue(tempC, 1250, 1450);
}

function planCast(inputs: BlowInInputs, cast: SimulatedCast, quality: HotMetalQuality): BlowInCast {
  const { pitCastCount, steelPlantSiPct, ladleCapacityT } = inputs.values;
  if (cast.castNumber <= pitCastCount) return { ...cast, ...quality, destination: 'pit', ladleCount: 0 };
  return {
    ...cast,
    ...quality,
    destination: quality.siPct > steelPlantSiPct ? 'pigCaster' : 'steelPlant',
    ladleCount: Math.ceil(cast.ironT / ladleCapacityT),
  };
}

/** Returns the filling, the hourly set points, the first casts and the ramp-up of a blow-in. */
export function calculateBlowInPlan(inputs: BlowInInputs): Result<BlowInResult, BlowInFailure> {
  const { purpose, basis, values, overrides } = inputs;
  if (values.initialBlastNm3min === 0) return createFailure({ code: 'zeroBlast' });
  if (values.initialBlastNm3min > values.maxBlastNm3min)
    return createFailure({ code: 'initialBlastAboveMax' });
  if (values.initialBlastTempC > values.maxBlastTempC)
    return createFailure({ code: 'initialTemperatureAboveMax' });
  if (values.pluggedTuyereCount >= basis.profile.tuyereCount) return createFailure({ code: 'noOpenTuyere' });

  const stopDays = getStopDays(inputs);
  const filling = calculateFilling(
    inputs,
    purpose === 'new' ? { purpose, woodVolumePct: values.woodVolumePct } : { purpose, stopDays },
  );
  if (!filling.isOk) return filling;
  const { layers, cokeRatio, oreRatios } = filling.value;

  const simulation = simulateBlowIn(inputs, buildProductionCurve(layers, basis.profile));
  if (!simulation.isOk) return simulation;
  const { hours, casts } = simulation.value;

  const firstCastH = casts[0].timeH.value;
  const firstSiPct = resolveOverride(
    overrides,
    { quantity: 'firstSiPct', target: null },
    estimateFirstSilicon(cokeRatio),
  );
  const firstTempC = resolveOverride(
    overrides,
    { quantity: 'firstTempC', target: null },
    estimateFirstTemperature(cokeRatio, hours[Math.floor(firstCastH)].blastTemperatureC.value, stopDays),
  );
  const firstIron = { siPct: firstSiPct.value, tempC: firstTempC.value };
  return createSuccess({
    ...simulation.value,
    filling: filling.value,
    casts: casts.map((cast) => {
      const day = 1 + (cast.timeH.value - firstCastH) / HOURS_PER_DAY;
      return planCast(inputs, cast, estimateHotMetalQuality(inputs, firstIron, day));
    }),
    firstCastH,
    firstSiPct,
    firstTempC,
    days: calculateRampUp(inputs, firstIron, oreRatios.stack4.value),
  });
}
