import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clampValue } from '@/lib/core/arithmetic';
import { SPACING } from '@/lib/display/tokens';
import { Column, Row } from './Layout';
import { ContainerWidthContext, useContainerWidth } from './useContainerWidth';

const MARGINS = 2 * SPACING.lg;
const GAP = SPACING.md;
/** The width of a card on a 320 dp phone, which every card fits. */
const MIN_COLUMN_WIDTH = 320 - MARGINS;

/** Returns how many phone-sized columns, up to `maxCount`, fit the container at the system's text size. */
export function useColumnCount(maxCount: number): number {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  return clampValue(Math.floor((width - MARGINS + GAP) / (columnWidth + GAP)), 1, maxCount);
}

/**
 * Lays its children out in as many equal columns as fit, and in one on a phone. Each child is the
 * container of its content, and stays mounted when the column count changes.
 */
export function ColumnGrid({
  maxColumnCount = 3,
  children,
}: PropsWithChildren<{ maxColumnCount?: number }>): ReactElement {
  const columnCount = useColumnCount(maxColumnCount);
  const cellWidth = (useContainerWidth() - MARGINS + GAP) / columnCount - GAP;
  return (
    <ContainerWidthContext value={cellWidth + MARGINS}>
      <Row align="flex-start" shouldWrap style={styles.grid}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((cell) => (
            <Column
              key={cell.key}
              gap="md"
              style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
            >
              {cell}
            </Column>
          ))}
      </Row>
    </ContainerWidthContext>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -GAP / 2, rowGap: GAP },
  cell: { paddingHorizontal: GAP / 2 },
});
