import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { getRequestStatus } from '@/lib/features/system/requests/describeRequest';
import { useQueuedRequests } from './requestHooks';

interface SubmissionResultProps {
  requestId: string;
  sentTitle: string;
  sentMessage: string;
  onDone: () => void;
}

/** Follows a submitted form through the queue. */
export function SubmissionResult({
  requestId,
  sentTitle,
  sentMessage,
  onDone,
}: SubmissionResultProps): ReactElement {
  const { data: requests } = useQueuedRequests();
  if (!requests) return <LoadingState />;
  const request = requests.find(({ id }) => id === requestId);
  const doneButton = <Button label="Done" variant="secondary" onPress={onDone} />;
  if (!request) {
    return (
      <EmptyState icon={CircleCheck} tone="green" title={sentTitle} message={sentMessage}>
        {doneButton}
      </EmptyState>
    );
  }
  const { tone, label } = getRequestStatus(request);
  return (
    <EmptyState
      icon={request.failure ? CloudOff : Send}
      tone={tone}
      title={label}
      message={
        request.nextAttemptAt
          ? 'It is saved on this phone and goes out by itself. You need not wait.'
          : 'It is kept in More, under Waiting to send. Update the app, then try again from there.'
      }
    >
      {doneButton}
    </EmptyState>
  );
}
