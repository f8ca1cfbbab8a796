import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { SPACING } from '@/lib/display/tokens';
import type { BlendTarget } from '@/lib/import/importTarget';
import { listRowValues, type BlendRow } from '@/lib/import/materials/buildBlendRows';
import { formatCalendarDay } from '@/lib/import/readDates';
import { Findings, RowCheckbox, ValueChange } from './PreviewRowParts';

interface RowProps {
  row: BlendRow;
  target: BlendTarget;
}

interface BlendRowViewProps extends RowProps {
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
}

const MIN_VALUE_WIDTH = 76;
/** The screen margin and the row padding on both sides. */
const ROW_INSET = 4 * SPACING.lg;

function describeDestination({ row: { change, storedMaterial, nameInFile }, target }: RowProps): string {
  const typeLabel = target.types?.find(({ value }) => value === change.type)?.label;
  const storedName = storedMaterial?.name === nameInFile ? 'yours' : `“${storedMaterial?.name}”`;
  const action = storedMaterial ? `Updates ${storedName}` : 'New material';
  const isRenamed = change.name !== (storedMaterial?.name ?? nameInFile);
  const date = change.analyzedOn && formatCalendarDay(change.analyzedOn);
  return [date, typeLabel, isRenamed ? `${action}, named “${change.name}”` : action]
    .filter(Boolean)
    .join(' · ');
}

function RowDetails({ row, target }: RowProps): ReactElement {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor((width - ROW_INSET) / (MIN_VALUE_WIDTH * fontScale)));
  return (
    <Column gap="md" style={styles.details}>
      <Row align="flex-start" shouldWrap style={styles.values}>
        {listRowValues(row, target).map(({ definition, ...value }) => (
          <Column
            key={definition.label}
            accessible
            style={[styles.value, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
          >
            <AppText variant="caption" color="textSecondary">
              {definition.label}
            </AppText>
            <ValueChange value={value} unit={definition.unit} />
          </Column>
        ))}
      </Row>
      <Findings findings={row.findings} />
    </Column>
  );
}

export function BlendRowView({ row, target, isSelected, onSelect, onEdit }: BlendRowViewProps): ReactElement {
  return (
    <>
      <Row style={styles.heading}>
        <RowCheckbox
          title={row.nameInFile}
          subtitle={describeDestination({ row, target })}
          isChecked={isSelected}
          isDisabled={!row.isSelectable}
          onChange={onSelect}
        />
        <IconButton label={`Edit ${row.nameInFile}`} icon={Pencil} onPress={onEdit} />
      </Row>
      <RowDetails row={row} target={target} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: SPACING.xs },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  values: { rowGap: SPACING.md, marginRight: -SPACING.md },
  value: { maxWidth: '100%', paddingRight: SPACING.sm },
});
