import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { PendingRequestCard } from './PendingRequestCard';
import { useQueuedRequests } from './requestHooks';

const TITLE = 'Waiting to send';

export function PendingRequestsScreen(): ReactElement {
  const query = useQueuedRequests();
  return (
    <QueryScreen title={TITLE} query={query}>
      {(requests) => (
        <Screen title={TITLE}>
          {requests.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              tone="green"
              title="Nothing is waiting"
              message="Backups, suggestions and requests made offline wait here until they are sent."
            />
          ) : (
            <AppText color="textSecondary">Saved on this phone until they are sent.</AppText>
          )}
          {requests.map((request) => (
            <PendingRequestCard key={request.id} request={request} />
          ))}
        </Screen>
      )}
    </QueryScreen>
  );
}
