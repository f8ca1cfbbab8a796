import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/lib/display/tokens';
import type { StoredRecord } from '@/lib/storage/records';
import { UnreadableNotice } from './UnreadableNotice';
import type { PagedLog } from './usePagedLog';

interface LogListProps<Item> {
  log: PagedLog<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  /** A section heading between `header` and the rows. */
  title?: string;
  titleAction?: ReactNode;
}

/** A `VirtualList` of `log` with its loading and error states. It loads the next page near its end. */
export function LogList<Item extends StoredRecord>({
  log,
  renderRow,
  emptyState,
  header,
  title,
  titleAction,
}: LogListProps<Item>): ReactElement {
  const unreadableCount = log.data?.unreadableCount ?? 0;
  const errorState = (
    <EmptyState
      icon={DatabaseZap}
      tone="red"
      title="The log could not be read"
      message="Nothing has been changed or deleted."
    >
      <Button label="Try again" variant="secondary" onPress={() => void log.refetch()} />
    </EmptyState>
  );
  const pendingState = log.isError ? errorState : <LoadingState />;
  return (
    <VirtualList
      items={log.data?.records ?? []}
      renderRow={renderRow}
      emptyState={log.data ? emptyState : pendingState}
      header={header}
      heading={
        (title || unreadableCount > 0) && (
          <>
            <UnreadableNotice count={unreadableCount} />
            {title && (
              <Column style={styles.title}>
                <Section title={title} trailing={titleAction} />
              </Column>
            )}
          </>
        )
      }
      onEndReached={log.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: -SPACING.md },
});
