import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import { readRunningDelays, type RunningDelays } from '@/lib/features/operations/delays/delays';

export function useRunningDelays(furnaceId: string): LoadState<RunningDelays> {
  return useDatabaseQuery(['runningDelays', furnaceId], (connection) =>
    readRunningDelays(connection, furnaceId, Date.now()),
  );
}
