import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useNow } from '@/components/ui/useNow';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import { evaluateTuyeres, type TuyereEvaluation } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listLatestTuyereLogs } from '@/lib/storage/tables/operations/tuyereRounds';

interface TuyereQuery {
  data: TuyereEvaluation | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useTuyereEvaluation(furnace: Furnace): TuyereQuery {
  const nowMs = useNow();
  const { tuyereCount } = resolveFurnaceProfile(furnace);
  const {
    data: logs,
    isError,
    refetch,
  } = useDatabaseQuery(['latestTuyereLogs', furnace.id, tuyereCount], (connection) =>
    listLatestTuyereLogs(connection, furnace.id, listUnitNumbers(tuyereCount), MAX_TIMESTAMP),
  );
  return { data: logs && !isError ? evaluateTuyeres(logs, tuyereCount, nowMs) : undefined, isError, refetch };
}
