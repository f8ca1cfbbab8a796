import { useState, type ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { describeSavedPeriod } from '@/lib/features/furnace/periods/comparisonFigures';
import type { OperatingPeriod } from '@/lib/storage/tables/furnace/operatingPeriods';

interface PeriodPickerSheetProps {
  periods: readonly OperatingPeriod[];
  /** Whether a selection would overwrite typed values, and so needs confirmation. */
  hasUnsavedValues: boolean;
  onSelect: (period: OperatingPeriod) => void;
  onClose: () => void;
}

export function PeriodPickerSheet({
  periods,
  hasUnsavedValues,
  onSelect,
  onClose,
}: PeriodPickerSheetProps): ReactElement {
  const [pendingPeriod, setPendingPeriod] = useState<OperatingPeriod | null>(null);

  function selectPeriod(period: OperatingPeriod): void {
    onSelect(period);
    onClose();
  }

  return (
    <Sheet title={pendingPeriod ? 'Replace what you typed?' : 'Load a saved period'} onClose={onClose}>
      {pendingPeriod ? (
        <Confirmation
          message={`The values that you typed are replaced by those of ${pendingPeriod.name}.`}
          confirmLabel="Replace"
          onConfirm={() => selectPeriod(pendingPeriod)}
          onClose={onClose}
        />
      ) : (
        <ListCard>
          {periods.map((period) => (
            <ListRow
              key={period.id}
              title={period.name}
              subtitle={describeSavedPeriod(period)}
              onPress={() => (hasUnsavedValues ? setPendingPeriod(period) : selectPeriod(period))}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
