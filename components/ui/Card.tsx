import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { useColorStyles } from './colorStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { background, border } = useColorStyles();
  return <View style={[styles.card, background.surface, border.border, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  const { background } = useColorStyles();
  return <View style={[styles.divider, background.border]} />;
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
  divider: { height: 1 },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
});
