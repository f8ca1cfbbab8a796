import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import type { LoadState } from '@/components/storage/useDatabaseQuery';
import type { DatabaseOperation } from '@/lib/storage/database';

/** Reads with `operation` when the screen opens and keeps that value, for a form that then replaces or deletes it. */
export function useInitialQuery<Value>(operation: DatabaseOperation<Value | null>): LoadState<Value> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['initial', useId()],
    queryFn: () => database.read(operation),
    staleTime: 'static',
    gcTime: 0,
  });
}
