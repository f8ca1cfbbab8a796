import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { sumBy } from '@/lib/core/arithmetic';
import { listLogPage, type LogCursor, type LogPage, type LogSelection } from '@/lib/storage/listLogPage';
import type { RecordList, StoredRecord } from '@/lib/storage/records';
import { useDatabase } from './DatabaseProvider';
import { DATABASE_QUERY_KEY, useFocusOptions } from './useDatabaseQuery';

export interface PagedLog<Item> {
  /** The records of the pages loaded so far, newest first. */
  data: RecordList<Item> | undefined;
  isError: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

function mergePages<Item>({ pages }: InfiniteData<LogPage<Item>>): RecordList<Item> {
  return {
    records: pages.flatMap((page) => page.records),
    unreadableCount: sumBy(pages, (page) => page.unreadableCount),
  };
}

/** Reads `selection` a page at a time, and again after every write. */
export function usePagedLog<Item extends StoredRecord>(selection: LogSelection<Item>): PagedLog<Item> {
  const database = useDatabase();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'log', selection.table.name, selection.filter, ...selection.parameters],
    queryFn: ({ pageParam }) => database.read((connection) => listLogPage(connection, selection, pageParam)),
    initialPageParam: null as LogCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages<Item>,
    ...useFocusOptions(),
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, refetch, loadNextPage };
}
