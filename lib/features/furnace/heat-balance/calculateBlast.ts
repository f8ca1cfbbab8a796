import { createSuccess, type Result } from '@/lib/core/result';
import { calculateBlastRates, type BlastRates } from '@/lib/engine/furnace/heat-balance/calculateBlastRates';
import {
  calculateHeatBalance,
  type HeatBalanceFailure,
  type HeatBalanceResult,
} from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import type { BlastInputs } from './resolveBlastInputs';

export type BlastResult = HeatBalanceResult & BlastRates;

/** Returns the heat balance of a furnace together with its flows at the daily output. */
export function calculateBlast(inputs: BlastInputs): Result<BlastResult, HeatBalanceFailure> {
  const balance = calculateHeatBalance(inputs);
  if (!balance.isOk) return balance;
  return createSuccess({
    ...balance.value,
    ...calculateBlastRates(inputs, balance.value, inputs.conditions),
  });
}
