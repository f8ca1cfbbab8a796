import type { ReactNode } from 'react';
import { useAutomaticBackup } from '@/components/system/backup/useAutomaticBackup';
import { usePurchaseUpdates } from '@/components/system/premium/usePurchaseUpdates';
import { RequestSender } from './RequestSender';
import { useQueuedRequests } from './useQueuedRequests';

/** Runs the request queue, store updates and automatic backup. It displays nothing. */
export function BackgroundTasks(): ReactNode {
  usePurchaseUpdates();
  useAutomaticBackup();
  const { data: requests } = useQueuedRequests();
  return requests?.map(
    ({ id, nextAttemptAt }) =>
      nextAttemptAt && <RequestSender key={id} requestId={id} nextAttemptAt={nextAttemptAt} />,
  );
}
