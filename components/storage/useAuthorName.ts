import type { Table } from '@/lib/storage/records';
import { readAuthorNames } from '@/lib/storage/syncedRecords';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the name of the user who created the record `id` of the shared `table`, or null when it has none. */
export function useAuthorName(table: Table, id: string): string | null {
  const { data: names } = useDatabaseQuery(['authorNames', table.name, id], (connection) =>
    readAuthorNames(connection, table, [id]),
  );
  return names?.[id] ?? null;
}
