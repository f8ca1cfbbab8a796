import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { SPACING } from '@/lib/display/tokens';

/** The container width, at the default text size, below which labels would wrap in two columns. */
const MIN_TWO_COLUMN_WIDTH = 340;

/** Lays fields out in two columns, or in one on a narrow screen or with large text. */
export function FieldGrid({ children }: PropsWithChildren): ReactElement {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';
  return (
    <Row align="flex-start" shouldWrap style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.cell, { width: cellWidth }]}>
            {field}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.md / 2, rowGap: SPACING.md },
  cell: { paddingHorizontal: SPACING.md / 2 },
});
