import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { readCostSettings, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';

export function useCostSettings(furnaceId: string): UseQueryResult<CostSettings> {
  return useDatabaseQuery(['costSettings', furnaceId], (connection) =>
    readCostSettings(connection, furnaceId),
  );
}
