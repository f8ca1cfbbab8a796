import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { listQueuedRequests, type QueuedRequest } from '@/lib/storage/tables/system/requestQueue';

export function useQueuedRequests(): UseQueryResult<QueuedRequest[]> {
  return useDatabaseQuery(['queuedRequests'], listQueuedRequests);
}

/** Returns the request `requestId` while it is queued. */
export function useQueuedRequest(requestId: string): QueuedRequest | undefined {
  return useQueuedRequests().data?.find((request) => request.id === requestId);
}
