import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord } from '@/components/storage/useRecord';
import { selectCostSettings, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';

export function useCostSettings(furnaceId: string): LoadState<CostSettings> {
  return useRecord(selectCostSettings(furnaceId));
}
