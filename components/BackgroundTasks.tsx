import type { ReactNode } from 'react';
import { useExerciseCleanup } from '@/components/learning/lessons/useExerciseCleanup';
import { useAutomaticBackup } from '@/components/system/backup/useAutomaticBackup';
import { usePurchaseUpdates } from '@/components/system/premium/usePurchaseUpdates';
import { useQueuedRequests } from '@/components/system/requests/requestHooks';
import { RequestSender } from '@/components/system/sending/RequestSender';

/** Runs the request queue, store updates and automatic backup. It displays nothing. */
export function BackgroundTasks(): ReactNode {
  // The app may have been closed during an exercise.
  useExerciseCleanup();
  usePurchaseUpdates();
  useAutomaticBackup();
  const { data: requests } = useQueuedRequests();
  return requests?.map(
    ({ id, nextAttemptAt }) =>
      nextAttemptAt && <RequestSender key={id} requestId={id} nextAttemptAt={nextAttemptAt} />,
  );
}
