import { useFurnaceBurden } from '@/components/furnace/setup/FurnaceRoute';
import { combineLoadStates, type LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import type { UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { CHARGING_MATRICES_TABLE, type ChargingMatrix } from '@/lib/storage/tables/furnace/chargingMatrices';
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
    matrix: useRecord(selectFurnaceRecord(CHARGING_MATRICES_TABLE, furnaceId)),
    target: useRecord(selectFurnaceRecord(PERMEABILITY_TARGETS_TABLE, furnaceId)),
  });
}

export function useMatrixUpdate(furnaceId: string): UpdateMatrix {
  const updateMatrix = useRecordUpdate(selectFurnaceRecord(CHARGING_MATRICES_TABLE, furnaceId));
  return (update) => updateMatrix((current) => ({ ...current, ...update(current) }));
}
