import {
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '@/components/ui/ServicesContext';
import { getDisplaySettings, type DisplaySettings } from '@/lib/display/displaySettings';
import type { Services } from '@/lib/services/services';

const settingsByData = new WeakMap<object, DisplaySettings>();

/**
 * Keeps the identity of data that a read finds unchanged, so that its screen does not render again.
 * After a change of units the data is new, and everything derived from it is formatted again.
 */
function shareUnchangedData(oldData: unknown, newData: unknown): unknown {
  if (typeof newData !== 'object' || newData === null) return newData;
  const settings = getDisplaySettings();
  const data =
    settingsByData.get(Object(oldData)) === settings ? replaceEqualDeep(oldData, newData) : newData;
  settingsByData.set(data, settings);
  return data;
}

/** Queries read SQLite, so they run offline, and an unmounted screen keeps no data that could go stale. */
function createQueryClient({ errorLog }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => errorLog.reportError(`read ${queryKey.slice(0, 2).join('/')}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => errorLog.reportError('action', error) }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 0,
        refetchOnWindowFocus: false,
        structuralSharing: shareUnchangedData,
      },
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
