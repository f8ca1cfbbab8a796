import type { NetworkService } from '@/lib/services/services';

/** A network on which every request fails without leaving the process. */
export const offlineNetwork: NetworkService = {
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  onReconnect: () => () => {},
};
