import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { Column } from './Layout';
import { SplitView } from './SplitView';
import { useColors } from './theme';
import { useContainerWidth } from './useContainerWidth';
import { LayoutLockContext, usePaneLayout } from './usePaneLayout';

interface VirtualListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Content above the list. On a `Screen` that `isWide` it scrolls beside the list, as a `ResultPane` does. */
  header?: ReactNode;
  /** Content that stays directly above the rows. */
  heading?: ReactNode;
  onEndReached?: () => void;
}

function RowList<Item extends { id: string }>({
  items,
  renderRow,
  emptyState,
  heading,
  onEndReached,
}: Omit<VirtualListProps<Item>, 'header'>): ReactElement {
  const maxWidth = useContainerWidth();
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            colorStyle,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        heading ? (
          <Column gap="md" style={styles.header}>
            {heading}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { maxWidth }]}
    />
  );
}

/** A virtualized `ListCard`. It is the only content of a `Screen` with `isScrollable={false}`. */
export function VirtualList<Item extends { id: string }>({
  header,
  heading,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const { hasTwoPanes, lockLayout } = usePaneLayout();
  const headerPane = header && <LayoutLockContext value={lockLayout}>{header}</LayoutLockContext>;
  const inlineHeader = !hasTwoPanes && headerPane;
  return (
    <SplitView leftPane={hasTwoPanes && headerPane}>
      <RowList
        {...listProps}
        heading={
          (inlineHeader || heading) && (
            <>
              {inlineHeader}
              {heading}
            </>
          )
        }
      />
    </SplitView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: { paddingBottom: SPACING.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
