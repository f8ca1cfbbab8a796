import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { findModelSource, type ModelSource } from '@/lib/features/plants/carbon/createFurnaceModel';

/** Loads the furnace whose heat balance gives the coke effect of reduction measures. */
export function useModelSource(furnaceId: string | null): UseQueryResult<ModelSource> {
  return useDatabaseQuery(['carbonModelSource', furnaceId], (connection) =>
    findModelSource(connection, furnaceId),
  );
}
