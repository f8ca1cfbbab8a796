import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/lib/design/tokens';
import { useColors } from './theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card of edge-to-edge rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
});
