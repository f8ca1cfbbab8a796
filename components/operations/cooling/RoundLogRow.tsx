import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateTime } from '@/lib/display/formatDate';
import type { Round } from '@/lib/storage/tables/operations/roundRecords';

/** A stored round in a log. `summary` says what it holds. */
export function RoundLogRow({
  round,
  summary,
  route,
}: {
  round: Round;
  summary: string;
  route: string;
}): ReactElement {
  return (
    <ListRow
      title={formatDateTime(round.at)}
      subtitle={[summary, round.note].filter(Boolean).join('\n')}
      onPress={() => router.push(`${route}?roundId=${round.id}`)}
    />
  );
}
