import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sumBy } from '@/lib/core/arithmetic';
import type { TableColumn, TableData } from '@/lib/display/figures';
import { SPACING } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { Row } from './Layout';
import { StatusChip } from './StatusChip';
import { useContainerWidth } from './useContainerWidth';

const ROW_VARIANTS = { head: 'caption', body: 'body', total: 'button' } as const;
const MAX_CELL_FONT_SCALE = 1.3;
const VALUE_FONT_SIZE = 14;
/** The widths of a tabular digit or sign, and of a separator, at the default text size. */
const DIGIT_WIDTH = 0.6 * VALUE_FONT_SIZE;
const SEPARATOR_WIDTH = 0.33 * VALUE_FONT_SIZE;
/** The screen margin, card border and row padding on both sides of a row's cells. */
const ROW_INSET = 2 * (2 * SPACING.lg + 1);
/** The least width beside the numbers for the label in a row's first cell. */
const MIN_LABEL_WIDTH = 80;

type RowKind = keyof typeof ROW_VARIANTS;
type Cell = TableData['rows'][number][number];

/** Returns the width of the number that `cell` starts with, or 0. */
function estimateNumberWidth(cell: Cell | undefined): number {
  const number = typeof cell === 'string' ? (/^[+−]?[\d,.]+/.exec(cell)?.[0] ?? '') : '';
  const digitCount = number.replace(/[,.]/g, '').length;
  return digitCount * DIGIT_WIDTH + (number.length - digitCount) * SEPARATOR_WIDTH;
}

interface CellLayout extends Pick<TableColumn, 'isNumeric'> {
  weight: number;
  minWidth: number;
}

function TextCell({
  text,
  kind,
  weight,
  minWidth,
  isNumeric,
}: CellLayout & { text: string; kind: RowKind }): ReactElement {
  return (
    <AppText
      variant={ROW_VARIANTS[kind]}
      color={kind === 'head' ? 'textSecondary' : 'text'}
      align={isNumeric ? 'right' : undefined}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[kind !== 'head' && styles.value, { flex: weight, minWidth }]}
    >
      {text}
    </AppText>
  );
}

interface TableRowProps {
  layouts: readonly CellLayout[];
  cells: readonly Cell[];
  kind: RowKind;
  shouldWrap: boolean;
}

function TableRow({ layouts, cells, kind, shouldWrap }: TableRowProps): ReactElement {
  return (
    <Row accessible shouldWrap={shouldWrap} style={styles.row}>
      {cells.map((cell, index) => {
        const { weight, minWidth, isNumeric } = layouts[index];
        return typeof cell === 'string' ? (
          <TextCell key={index} text={cell} kind={kind} {...layouts[index]} />
        ) : (
          <View
            key={index}
            style={{ flex: weight, minWidth, alignItems: isNumeric ? 'flex-end' : 'flex-start' }}
          >
            <StatusChip {...cell} />
          </View>
        );
      })}
    </Row>
  );
}

/**
 * A read-only table in a card. Four columns fit a 320 dp screen. A column widens rather than split a
 * number, and labels take a line of their own when the numbers leave them no room.
 */
export function DataTable({ columns, rows, hasTotalRow }: TableData): ReactElement {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const cellScale = Math.min(fontScale, MAX_CELL_FONT_SCALE);
  const minWidths = columns.map(({ isNumeric }, index) =>
    isNumeric
      ? Math.ceil(cellScale * Math.max(0, ...rows.map((cells) => estimateNumberWidth(cells[index]))))
      : 0,
  );
  const rowWidth = width - ROW_INSET;
  const labelWidth = rowWidth - sumBy(minWidths.slice(1), (minWidth) => minWidth + SPACING.sm);
  const shouldWrap = labelWidth < cellScale * MIN_LABEL_WIDTH;
  const layouts = columns.map(({ weight = 1, isNumeric }, index) => ({
    weight,
    isNumeric,
    minWidth: shouldWrap && index === 0 ? rowWidth : minWidths[index],
  }));
  return (
    <ListCard>
      <TableRow
        layouts={layouts}
        shouldWrap={shouldWrap}
        cells={columns.map((column) => column.label)}
        kind="head"
      />
      {rows.map((cells, index) => (
        <TableRow
          key={index}
          layouts={layouts}
          shouldWrap={shouldWrap}
          cells={cells}
          kind={hasTotalRow && index === rows.length - 1 ? 'total' : 'body'}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, columnGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  value: { fontSize: VALUE_FONT_SIZE, lineHeight: 20 },
});
