import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import { useNow } from '@/components/ui/useNow';
import {
  evaluateThermalState,
  readThermalLog,
  type ThermalEvaluation,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

/** Returns the thermal state of a furnace, updated every minute. */
export function useThermalState(furnaceBurden: FurnaceBurden): LoadState<ThermalEvaluation> {
  const nowMs = useNow();
  const { data, isError, refetch } = useDatabaseQuery(['thermalLog', furnaceBurden], (connection) =>
    readThermalLog(connection, furnaceBurden),
  );
  return { data: data && evaluateThermalState(data, nowMs), isError, refetch };
}
