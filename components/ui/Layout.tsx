import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { buildRecord, getKeys } from '@/lib/core/records';
import { SPACING } from '@/lib/display/tokens';

const ALIGNMENTS = ['center', 'flex-start', 'flex-end', 'baseline', 'stretch'] as const;
const JUSTIFICATIONS = ['center', 'space-between', 'flex-end'] as const;

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Whether it takes the free space of its parent. */
  shouldFill?: boolean;
}

interface RowProps extends ColumnProps {
  align?: (typeof ALIGNMENTS)[number];
  justify?: (typeof JUSTIFICATIONS)[number];
  shouldWrap?: boolean;
}

export function Column({ gap, shouldFill, style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[gap && gapStyles[gap], shouldFill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  gap,
  shouldFill,
  align = 'center',
  justify,
  shouldWrap,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        alignStyles[align],
        justify && justifyStyles[justify],
        shouldWrap && styles.wrap,
        gap && gapStyles[gap],
        shouldFill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
const gapStyles = StyleSheet.create(buildRecord(getKeys(SPACING), (size) => ({ gap: SPACING[size] })));
const alignStyles = StyleSheet.create(buildRecord(ALIGNMENTS, (alignItems) => ({ alignItems })));
const justifyStyles = StyleSheet.create(
  buildRecord(JUSTIFICATIONS, (justifyContent) => ({ justifyContent })),
);
