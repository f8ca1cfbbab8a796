import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/lib/design/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Whether it takes the free space of its parent. */
  shouldFill?: boolean;
}

interface RowProps extends ColumnProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
  justify?: 'center' | 'space-between' | 'flex-end';
  shouldWrap?: boolean;
}

export function Column({ gap, shouldFill, style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[gap && { gap: SPACING[gap] }, shouldFill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  justify,
  shouldWrap,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      style={[styles.row, { alignItems: align, justifyContent: justify }, shouldWrap && styles.wrap, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
