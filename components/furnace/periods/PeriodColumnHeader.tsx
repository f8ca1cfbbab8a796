import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { NameForm } from '@/components/forms/NameForm';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/lib/display/tokens';
import { hasUnsavedValues } from '@/lib/features/furnace/periods/evaluateComparison';
import { createId } from '@/lib/storage/createId';
import { saveRecord } from '@/lib/storage/records';
import { OPERATING_PERIODS_TABLE } from '@/lib/storage/tables/furnace/operatingPeriods';
import type { PeriodColumn } from '@/lib/storage/tables/furnace/periodComparisons';
import { PeriodPickerSheet } from './PeriodPickerSheet';
import { useOperatingPeriods } from './useOperatingPeriods';

interface PeriodColumnHeaderProps {
  furnaceId: string;
  /** "before" or "after", for screen readers. */
  sideLabel: string;
  column: PeriodColumn;
  onChange: (column: PeriodColumn) => void;
}

/** The name of a column, with the buttons that save it and fill it from a saved period. */
export function PeriodColumnHeader({
  furnaceId,
  sideLabel,
  column,
  onChange,
}: PeriodColumnHeaderProps): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const savedPeriods = useOperatingPeriods(furnaceId).data?.records ?? [];
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  const [openSheet, setOpenSheet] = useState<'save' | 'load' | null>(null);
  const isUnsaved = hasUnsavedValues(column.values, savedPeriods);
  const closeSheet = (): void => setOpenSheet(null);

  async function savePeriod(name: string): Promise<void> {
    // Saving under an existing name corrects that period.
    const existing = savedPeriods.find((saved) => saved.name === name);
    const period = {
      id: existing?.id ?? createId(),
      furnaceId,
      name,
      createdAt: existing?.createdAt ?? new Date().toISOString(),
      values: column.values,
    };
    const isSaved = await writeDatabase((connection) =>
      saveRecord(connection, OPERATING_PERIODS_TABLE, period),
    );
    if (isSaved) onChange({ ...column, name });
    closeSheet();
  }

  return (
    <Column shouldFill>
      <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {column.name}
      </AppText>
      <Row shouldWrap style={styles.actions}>
        <TextButton
          label="Load"
          accessibilityLabel={`Load the period ${sideLabel}`}
          isDisabled={savedPeriods.length === 0}
          onPress={() => setOpenSheet('load')}
        />
        <TextButton
          label="Save"
          accessibilityLabel={`Save the period ${sideLabel}`}
          isDisabled={!isUnsaved || hasInvalidField}
          onPress={() => setOpenSheet('save')}
        />
      </Row>
      {openSheet === 'save' && (
        <Sheet title="Save this period" onClose={closeSheet}>
          {savedPeriods.length > 0 && (
            <AppText color="textSecondary">
              A saved period with the same name is updated. Use a new name to keep both.
            </AppText>
          )}
          <NameForm initialName={column.name} submitLabel="Save period" onSubmit={savePeriod} />
        </Sheet>
      )}
      {openSheet === 'load' && (
        <PeriodPickerSheet
          periods={savedPeriods}
          hasUnsavedValues={isUnsaved}
          onSelect={({ name, values }) => onChange({ name, values })}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the first label, which is centered in its touch target, with the name above it.
  actions: { marginLeft: -7, marginBottom: -SPACING.md, columnGap: SPACING.sm },
});
