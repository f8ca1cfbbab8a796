import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import type { RecordList } from '@/lib/storage/records';
import { listOperatingPeriods, type OperatingPeriod } from '@/lib/storage/tables/furnace/operatingPeriods';

export function useOperatingPeriods(furnaceId: string): UseQueryResult<RecordList<OperatingPeriod>> {
  return useDatabaseQuery(['operatingPeriods', furnaceId], (connection) =>
    listOperatingPeriods(connection, furnaceId),
  );
}
