import { useMemo } from 'react';
import { useServices } from '@/components/ui/ServicesContext';
import { ApiClient } from '@/lib/api/ApiClient';

export function useApi(): ApiClient {
  const { apiBaseUrl, network } = useServices();
  return useMemo(() => new ApiClient(apiBaseUrl, network.fetch), [apiBaseUrl, network]);
}
