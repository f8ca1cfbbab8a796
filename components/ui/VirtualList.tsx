import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { Column } from './Layout';
import { useColors } from './theme';

interface VirtualListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized `ListCard`. It is the only content of a `Screen` with `isScrollable={false}`. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderRow,
  emptyState,
  header,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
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
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      windowSize={5}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
