import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { calculateInnerHeight, solveElevation } from '@/lib/engine/furnace/setup/furnaceGeometry';
import { estimateOreReduction } from '@/lib/engine/operations/corrections/stopCokeRate';
import {
  calculateFilling,
  type Filling,
  type FillingFailure,
} from '@/lib/engine/planners/common/calculateFilling';
import { findRecipeFailure } from '@/lib/engine/planners/common/chargeRecipe';
import type { BlowDownInputs } from './blowDownInputs';
import { calculateSalamander, type Salamander } from './calculateSalamander';
import { calculateLightCharge, type LightCharge } from './lightCharge';
import { planDescent, type DescentFailure, type DescentPlan } from './planDescent';
import { planRestart, type Restart } from './planRestart';
import { planShutdown, type Shutdown } from './planShutdown';
import { selectStrategy } from './selectStrategy';
import { calculateStockVolume, calculateZoneDepths } from './stockColumn';

export interface StopPlan extends Shutdown {
  method: 'stop';
  charge: LightCharge;
  /** The bottom of the stop burden at blast off. It is not below the tuyeres. */
  burdenElevationM: number;
  restart: Restart;
}

export interface BankPlan extends Shutdown {
  method: 'bank';
  filling: Filling;
}

export type BlowDownResult = (DescentPlan | StopPlan | BankPlan) & { salamander: Salamander | null };
export type BlowDownFailure = DescentFailure | FillingFailure;

/** Plans a stop whose burden, unless its start is overridden, reaches the top of the bosh at blast off. */
function planStop(inputs: BlowDownInputs): Result<StopPlan, BlowDownFailure> {
  const { profile } = inputs.basis;
  const volumeM3 = calculateStockVolume(inputs, calculateZoneDepths(profile).belly);
  const shutdown = planShutdown(inputs, volumeM3);
  if (!shutdown.isOk) return shutdown;
  const oreReductionPct = estimateOreReduction(inputs.values.stopHours);
  const charge = calculateLightCharge(inputs, oreReductionPct, shutdown.value.chargedVolumeM3);
  const recipeFailure = findRecipeFailure([charge.recipe]);
  if (recipeFailure) return createFailure(recipeFailure);
  const normalVolumeM3 =
    calculateStockVolume(inputs, calculateInnerHeight(profile)) - shutdown.value.chargedVolumeM3;
  const burdenElevationM = Math.max(profile.tapholeToTuyereM, solveElevation(profile, normalVolumeM3));
  return createSuccess({
    ...shutdown.value,
    method: 'stop',
    charge,
    burdenElevationM,
    restart: planRestart(inputs),
  });
}

/** The coke blank of the banking burden reaches the tuyeres at blast off. */
function planBank(inputs: BlowDownInputs): Result<BankPlan, BlowDownFailure> {
  const filling = calculateFilling(inputs, { purpose: 'banked', stopDays: inputs.values.outageDays });
  if (!filling.isOk) return filling;
  const volumeM3 = sumBy(filling.value.layers, (layer) => (layer.chargeCount > 0 ? layer.volumeM3 : 0));
  const shutdown = planShutdown(inputs, volumeM3);
  if (!shutdown.isOk) return shutdown;
  return createSuccess({ ...shutdown.value, method: 'bank', filling: filling.value });
}

const PLANNERS = { descent: planDescent, stop: planStop, bank: planBank };

/**
 * Returns the burden, the hourly set points and the casts for the strategy of the plan's purpose.
 * The models of `simulateDescent`, `calculateStopBurden` and `scheduleCasts` state their evidence.
 */
export function calculateBlowDownPlan(inputs: BlowDownInputs): Result<BlowDownResult, BlowDownFailure> {
  const { method, shouldTapSalamander } = selectStrategy(inputs);
  const plan = PLANNERS[method](inputs);
  if (!plan.isOk) return plan;
  return createSuccess({
    ...plan.value,
    salamander: shouldTapSalamander ? calculateSalamander(inputs) : null,
  });
}
