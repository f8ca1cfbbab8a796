import { useFurnaceBurden } from '@/components/furnace/setup/FurnaceRoute';
import { useFurnaceSources, useTrial } from '@/components/furnace/setup/TrialContext';
import { combineLoadStates, type LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import type { UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import {
  evaluateFurnaceCharging,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { ChargingMatrix } from '@/lib/storage/tables/furnace/chargingMatrices';
import {
  PERMEABILITY_TARGETS_TABLE,
  type PermeabilityTarget,
} from '@/lib/storage/tables/furnace/permeabilityTargets';

export interface ChargingRecords {
  furnaceBurden: FurnaceBurden;
  matrix: ChargingMatrix;
  target: PermeabilityTarget;
}

export function useChargingRecords(furnaceId: string): LoadState<ChargingRecords> {
  return combineLoadStates({
    furnaceBurden: useFurnaceBurden(furnaceId),
    matrix: useRecord(useFurnaceSources(furnaceId).matrix),
    target: useRecord(selectFurnaceRecord(PERMEABILITY_TARGETS_TABLE, furnaceId)),
  });
}

export function useMatrixUpdate(furnaceId: string): UpdateMatrix {
  const updateMatrix = useRecordUpdate(useFurnaceSources(furnaceId).matrix);
  return (update) => updateMatrix((current) => ({ ...current, ...update(current) }));
}

/** Returns the layers of the furnace without the open trial, or undefined when no trial is open. */
export function useCurrentCharging(): ChargingEvaluation | undefined {
  const { current } = useTrial();
  return current ? evaluateFurnaceCharging(current.furnaceBurden, current.matrix) : undefined;
}
