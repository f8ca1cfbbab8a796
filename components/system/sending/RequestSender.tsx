import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useBackupContext } from '@/components/system/backup/useBackupContext';
import { useServices } from '@/components/ui/ServicesContext';
import { useAppStateChange } from '@/components/ui/useAppStateChange';
import { ApiError } from '@/lib/api/ApiClient';
import { clampValue } from '@/lib/core/arithmetic';
import { attemptRequest, MAX_BACKOFF_MS } from '@/lib/features/system/requests/attemptRequest';
import { sendQueuedRequest } from '@/lib/features/system/sending/sendQueuedRequest';

interface RequestSenderProps {
  requestId: string;
  nextAttemptAt: string;
}

/**
 * Attempts one request on mount, at `nextAttemptAt`, on reconnection and on return to the foreground.
 * Each request has its own sender, so a slow or refused one delays no other.
 */
export function RequestSender({ requestId, nextAttemptAt }: RequestSenderProps): null {
  const { network, errorLog } = useServices();
  const context = useBackupContext();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { mutate: startAttempt, status } = useMutation({
    scope: { id: requestId },
    mutationFn: () =>
      attemptRequest(context.database, requestId, (request) =>
        sendQueuedRequest(context, request).catch((error: unknown) => {
          if (!(error instanceof ApiError)) errorLog.reportError(request.payload.kind, error);
          throw error;
        }),
      ),
    onSettled: invalidateQueries,
  });

  useEffect(() => {
    if (status === 'pending') return;
    // After an error the queue could not be written, so `nextAttemptAt` is still in the past.
    const delayMsByStatus = {
      idle: 0,
      success: clampValue(Date.parse(nextAttemptAt) - Date.now(), 0, MAX_BACKOFF_MS),
      error: MAX_BACKOFF_MS,
    };
    const timeoutId = setTimeout(() => startAttempt(), delayMsByStatus[status]);
    return () => clearTimeout(timeoutId);
  }, [status, nextAttemptAt, startAttempt]);

  useEffect(() => network.onReconnect(() => startAttempt()), [network, startAttempt]);

  useAppStateChange(() => {
    if (AppState.currentState === 'active') startAttempt();
  });

  return null;
}
