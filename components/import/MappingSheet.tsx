import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import type { StatusLabel } from '@/lib/display/figures';
import { getCellText } from '@/lib/import/cells';
import { canMapColumn, type FieldDefinitions, type MappedColumn } from '@/lib/import/columnMapping';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';

interface MappingSheetProps {
  title: string;
  columns: readonly MappedColumn[];
  definitions: FieldDefinitions;
  onMap: (columnId: string, key: string | null) => void;
  onClose: () => void;
}

const EXAMPLE_COUNT = 3;

function listExamples({ cells }: MappedColumn): string {
  return cells
    .filter((cell) => parseNumberCell(cell).kind !== 'blank')
    .slice(0, EXAMPLE_COUNT)
    .map(getCellText)
    .join(' · ');
}

function describeMapping({ key, usage }: MappedColumn, definitions: FieldDefinitions): StatusLabel {
  const label = key === null ? usage : definitions[key].label;
  return label ? { tone: 'info', label } : { tone: 'neutral', label: 'Not matched' };
}

function describeField(field: FieldDefinitions[string]): string {
  return 'description' in field ? field.description : describeRange(getInputRule(field));
}

/** Lists the columns, unmatched ones first, and then the fields that a chosen column can fill. */
export function MappingSheet({
  title,
  columns,
  definitions,
  onMap,
  onClose,
}: MappingSheetProps): ReactElement {
  const [editedColumn, setEditedColumn] = useState<MappedColumn | null>(null);

  function mapColumn(column: MappedColumn, key: string | null): void {
    onMap(column.id, key);
    setEditedColumn(null);
  }

  if (editedColumn) {
    const keys = Object.keys(definitions).filter((key) => canMapColumn(editedColumn, key, definitions));
    return (
      <Sheet title={editedColumn.label} onClose={() => setEditedColumn(null)}>
        <AppText color="textSecondary">
          {keys.length > 0
            ? 'What do these values fill?'
            : `No input here can take values in ${editedColumn.unit}.`}
          {`\n${listExamples(editedColumn)}`}
        </AppText>
        <ListCard>
          <RadioRow
            title="Leave out"
            isChecked={editedColumn.key === null}
            onSelect={() => mapColumn(editedColumn, null)}
          />
          {keys.map((key) => (
            <RadioRow
              key={key}
              title={definitions[key].label}
              subtitle={describeField(definitions[key])}
              isChecked={editedColumn.key === key}
              onSelect={() => mapColumn(editedColumn, key)}
            />
          ))}
        </ListCard>
      </Sheet>
    );
  }

  const sortedColumns = [...columns].sort(
    (first, second) => Number(first.key !== null) - Number(second.key !== null),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">
        Tap one to change what it fills. Files with the same headings will use your choice.
      </AppText>
      <ListCard>
        {sortedColumns.map((column) => (
          <ListRow
            key={column.id}
            title={column.label}
            subtitle={listExamples(column)}
            trailing={
              <View style={styles.chip}>
                <StatusChip {...describeMapping(column, definitions)} />
              </View>
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '50%' },
});
