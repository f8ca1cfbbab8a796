import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useServices } from '@/components/ui/ServicesContext';
import { ApiClient } from '@/lib/api/ApiClient';
import { listQueuedRequests, type QueuedRequest } from '@/lib/storage/tables/system/requestQueue';

export function useQueuedRequests(): UseQueryResult<QueuedRequest[]> {
  return useDatabaseQuery(['queuedRequests'], listQueuedRequests);
}

/** Returns the request `requestId` while it is queued. */
export function useQueuedRequest(requestId: string): QueuedRequest | undefined {
  return useQueuedRequests().data?.find((request) => request.id === requestId);
}

export function useApi(): ApiClient {
  const { apiBaseUrl, network } = useServices();
  return useMemo(() => new ApiClient(apiBaseUrl, network.fetch), [apiBaseUrl, network]);
}
