import type { ReactElement } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useQueuedRequest } from '@/components/system/requests/requestHooks';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDate } from '@/lib/display/formatDate';
import { getRequestStatus } from '@/lib/features/system/requests/describeRequest';
import { listRecentSuggestions, type Suggestion } from '@/lib/storage/tables/system/suggestions';
import { SuggestionFields } from './SuggestionFields';
import { useSuggestionForm } from './useSuggestionForm';

function RequestStatusChip({ requestId }: { requestId: string }): ReactElement | null {
  const request = useQueuedRequest(requestId);
  return request ? <StatusChip {...getRequestStatus(request)} /> : null;
}

function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  return (
    <Card>
      <AppText>{suggestion.text}</AppText>
      <Row gap="sm" justify="space-between" shouldWrap>
        <AppText variant="caption" color="textSecondary">
          {formatDate(suggestion.createdAt)}
        </AppText>
        {suggestion.sentAt ? (
          <StatusChip tone="green" label="Sent" />
        ) : (
          <RequestStatusChip requestId={suggestion.id} />
        )}
      </Row>
    </Card>
  );
}

export function SuggestionsScreen(): ReactElement {
  const form = useSuggestionForm();
  const { data: suggestions } = useDatabaseQuery(['suggestions'], listRecentSuggestions);
  return (
    <Screen title="Send a suggestion">
      <Card>
        <SuggestionFields form={form} />
      </Card>
      <UnreadableNotice count={suggestions?.unreadableCount ?? 0} />
      {suggestions && suggestions.records.length > 0 && (
        <Section title="Your recent suggestions">
          {suggestions.records.map((suggestion) => (
            <SuggestionCard key={suggestion.id} suggestion={suggestion} />
          ))}
        </Section>
      )}
      <DiscardGuard hasUnsavedInput={form.hasUnsentText} message="Your suggestion has not been sent." />
    </Screen>
  );
}
