import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { Table } from '@/lib/storage/records';
import { readAuthorNames } from '@/lib/storage/syncedRecords';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Names the user who created the record `id` of the shared `table`. It renders nothing for one without a name. */
export function AuthorLine({ table, id }: { table: Table; id: string }): ReactElement | null {
  const { data: names } = useDatabaseQuery(['authorNames', table.name, id], (connection) =>
    readAuthorNames(connection, table, [id]),
  );
  if (!names?.[id]) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      Entered by {names[id]}
    </AppText>
  );
}
