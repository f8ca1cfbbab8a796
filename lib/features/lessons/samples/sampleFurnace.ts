import { calculateBurden, type BurdenInputs, type BurdenResult } from '@/lib/engine/burden/calculateBurden';
import { RADIAL_ZONES } from '@/lib/engine/charging/calculatePermeability';
import { calculateHeatBalance, type HeatBalanceResult } from '@/lib/engine/heat-balance/calculateHeatBalance';
import type { HeatBalanceConditions } from '@/lib/engine/heat-balance/conditions';
import type { FurnaceProfile } from '@/lib/engine/profile/estimateFurnaceProfile';
import { buildRecord } from '@/lib/engine/records';
import { addOreDefaults, DEFAULT_HEAT_BALANCE_CONDITIONS } from '@/lib/features/blast/resolveBlastInputs';
import { resolveBurdenInputs } from '@/lib/features/burden/resolveBurdenInputs';
import { evaluateFurnaceCharging, type ChargingEvaluation } from '@/lib/features/charging/evaluateCharging';
import { createSampleFurnace } from '@/lib/features/furnace/createFurnace';
import { resolveFurnaceProfile } from '@/lib/features/furnace/resolveFurnaceProfile';
import {
  evaluatePermeability,
  type PermeabilityEvaluation,
} from '@/lib/features/permeability/evaluatePermeability';
import { matrixSettingsSchema } from '@/lib/storage/tables/chargingMatrices';
import { cacheValue } from './cacheValue';
import { unwrapResult } from './unwrapResult';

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
