import { buildRecord } from '@/lib/core/records';
import {
  calculateBurden,
  type BurdenInputs,
  type BurdenResult,
} from '@/lib/engine/furnace/burden/calculateBurden';
import { RADIAL_ZONES } from '@/lib/engine/furnace/charging/calculatePermeability';
import {
  calculateHeatBalance,
  type HeatBalanceResult,
} from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import type { HeatBalanceConditions } from '@/lib/engine/furnace/heat-balance/conditions';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  evaluateFurnaceCharging,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import {
  addOreDefaults,
  DEFAULT_HEAT_BALANCE_CONDITIONS,
} from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import {
  evaluatePermeability,
  type PermeabilityEvaluation,
} from '@/lib/features/furnace/permeability/evaluatePermeability';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { matrixSettingsSchema } from '@/lib/storage/tables/furnace/chargingMatrices';
import { cacheValue, unwrapResult } from './sampleResults';

/** Returns the profile of the 2,200 m³ furnace on which every furnace lesson is worked. */
export const resolveSampleProfile = cacheValue((): FurnaceProfile =>
  resolveFurnaceProfile(createSampleFurnace().furnace),
);

export const resolveSampleBurden = cacheValue((): BurdenInputs => resolveBurdenInputs(createSampleFurnace()));

export const calculateSampleBurden = cacheValue((): BurdenResult =>
  unwrapResult(calculateBurden(resolveSampleBurden())),
);

export function calculateSampleHeatBalance(
  conditionChanges: Partial<HeatBalanceConditions> = {},
  burdenChanges: Partial<BurdenInputs> = {},
): HeatBalanceResult {
  const burden = { ...resolveSampleBurden(), ...burdenChanges };
  return unwrapResult(
    calculateHeatBalance({
      burden: { ...burden, materials: burden.materials.map(addOreDefaults) },
      conditions: { ...DEFAULT_HEAT_BALANCE_CONDITIONS, ...conditionChanges },
    }),
  );
}

export const evaluateSampleCharging = cacheValue((): ChargingEvaluation =>
  evaluateFurnaceCharging(createSampleFurnace(), matrixSettingsSchema.parse({})),
);

export const evaluateSamplePermeability = cacheValue((): PermeabilityEvaluation => {
  const emptyTargets = buildRecord(RADIAL_ZONES, () => ({ min: null, max: null }));
  return unwrapResult(evaluatePermeability(evaluateSampleCharging(), emptyTargets));
});
