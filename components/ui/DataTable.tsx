import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/design/tokens';
import type { TableColumn, TableData } from '@/lib/reports/report';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { Row } from './Layout';
import { StatusChip } from './StatusChip';

const ROW_VARIANTS = { head: 'caption', body: 'body', total: 'button' } as const;

type RowKind = keyof typeof ROW_VARIANTS;

interface TextCellProps extends Pick<TableColumn, 'isNumeric'> {
  text: string;
  weight: number;
  kind: RowKind;
}

function TextCell({ text, weight, isNumeric, kind }: TextCellProps): ReactElement {
  return (
    <AppText
      variant={ROW_VARIANTS[kind]}
      color={kind === 'head' ? 'textSecondary' : 'text'}
      align={isNumeric ? 'right' : undefined}
      maxFontSizeMultiplier={1.3}
      style={[styles.cell, kind !== 'head' && styles.value, { flex: weight }]}
    >
      {text}
    </AppText>
  );
}

interface TableRowProps {
  columns: readonly TableColumn[];
  cells: TableData['rows'][number];
  kind: RowKind;
}

function TableRow({ columns, cells, kind }: TableRowProps): ReactElement {
  return (
    <Row accessible gap="sm" style={styles.row}>
      {cells.map((cell, index) => {
        const { weight = 1, isNumeric } = columns[index];
        return typeof cell === 'string' ? (
          <TextCell key={index} text={cell} weight={weight} isNumeric={isNumeric} kind={kind} />
        ) : (
          <View key={index} style={{ flex: weight, alignItems: isNumeric ? 'flex-end' : 'flex-start' }}>
            <StatusChip {...cell} />
          </View>
        );
      })}
    </Row>
  );
}

/** A read-only table in a card. Four columns fit a 320 dp screen. */
export function DataTable({ columns, rows, hasTotalRow }: TableData): ReactElement {
  return (
    <ListCard>
      <TableRow columns={columns} cells={columns.map((column) => column.label)} kind="head" />
      {rows.map((cells, index) => (
        <TableRow
          key={index}
          columns={columns}
          cells={cells}
          kind={hasTotalRow && index === rows.length - 1 ? 'total' : 'body'}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  cell: { minWidth: 0 },
  value: { fontSize: 14, lineHeight: 20 },
});
