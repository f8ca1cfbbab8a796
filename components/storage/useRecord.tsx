import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useRequiredContext } from '@/components/ui/useRequiredContext';
import { useSharedStructure } from '@/components/ui/useSharedStructure';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { applyUpdates, EditQueue } from '@/lib/storage/EditQueue';
import type { RecordSource, Update, UpdateValue } from '@/lib/storage/recordSource';
import { useDatabase } from './DatabaseProvider';
import {
  DATABASE_QUERY_KEY,
  useDatabaseQuery,
  useInvalidateDatabaseQueries,
  type LoadState,
} from './useDatabaseQuery';
import { useWriteFailures } from './WriteFailureProvider';

const EditQueueContext = createContext<EditQueue | null>(null);

/** Provides the app's one `EditQueue`, which outlives the screens that edit through it. */
export function EditQueueProvider({ children }: PropsWithChildren): ReactElement {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { reportFailure, clearFailure } = useWriteFailures();
  const [queue] = useState(
    () =>
      new EditQueue(database, {
        onSaved(key, value) {
          queryClient.setQueryData([DATABASE_QUERY_KEY, ...key], value);
          clearFailure(key.join('/'));
          void invalidateQueries();
        },
        onFailed: (key, error, retryWrite) => reportFailure({ sourceId: key.join('/'), error, retryWrite }),
      }),
  );
  return <EditQueueContext value={queue}>{children}</EditQueueContext>;
}

function useEditQueue(): EditQueue {
  return useRequiredContext(EditQueueContext, 'EditQueueProvider');
}

function skipSubscription(): () => void {
  return () => {};
}

/** Returns the stored value of `source` with its queued updates applied. */
export function useRecord<Value>(source: RecordSource<Value>): LoadState<Value> {
  const queue = useEditQueue();
  const { data, isError, refetch } = useDatabaseQuery(source.key, source.findValue);
  const subscribe = useIsFocused() ? queue.subscribe : skipSubscription;
  const updates = useSyncExternalStore(subscribe, () => queue.getUpdates(source));
  return { data: useSharedStructure(data && applyUpdates(data, updates)), isError, refetch };
}

/** Returns a stable function that edits `source`. It also works after the screen has closed, as Undo needs. */
export function useRecordUpdate<Value>(source: RecordSource<Value>): UpdateValue<Value> {
  const queue = useEditQueue();
  return useStableCallback((update: Update<Value>) => void queue.enqueueUpdate(source, update));
}
