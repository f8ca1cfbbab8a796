import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '@/components/ui/ServicesContext';
import type { Services } from '@/lib/services/services';

/** Queries read SQLite, so they run offline, and an unmounted screen keeps no data that could go stale. */
function createQueryClient({ errorLog }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => errorLog.reportError(`read ${queryKey.slice(0, 2).join('/')}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => errorLog.reportError('action', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
