import { useState, type ReactElement } from 'react';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { getKeys } from '@/lib/core/records';
import { formatQuantity } from '@/lib/display/formatNumber';
import { MONTHLY_TARGET_INPUTS } from '@/lib/features/operations/days/dayInputs';
import { getPlausibleTargetRanges } from '@/lib/features/operations/days/plausibleDayValues';
import { copyTargets, hasTargets } from '@/lib/features/operations/days/targets';
import { countDays, formatMonth, getMonthDays } from '@/lib/features/operations/shifts/productionDays';
import { saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { MONTHLY_TARGETS_TABLE, type MonthlyTarget } from '@/lib/storage/tables/operations/monthlyTargets';

interface TargetSheetProps {
  furnace: Furnace;
  initialTarget: MonthlyTarget;
  previousTarget: MonthlyTarget;
  onClose: () => void;
}

export function TargetSheet({
  furnace,
  initialTarget,
  previousTarget,
  onClose,
}: TargetSheetProps): ReactElement {
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    MONTHLY_TARGETS_TABLE,
    initialTarget.id,
    'Targets',
    onClose,
  );
  const [values, setValues] = useState(initialTarget.values);
  const { month } = initialTarget;
  const dayCount = countDays(getMonthDays(month));
  const isNew = !hasTargets(initialTarget);
  const plausibleRanges = getPlausibleTargetRanges(furnace, dayCount);
  return (
    <EntrySheet
      title={`Targets for ${formatMonth(month)}`}
      hasUnsavedInput={values !== initialTarget.values}
      writeError={writeError}
      onClose={onClose}
      onSave={() =>
        saveEntry((connection) => saveRecord(connection, MONTHLY_TARGETS_TABLE, { ...initialTarget, values }))
      }
      onDelete={isNew ? undefined : deleteEntry}
    >
      {isNew && hasTargets(previousTarget) && (
        <Button
          label={`Copy ${formatMonth(previousTarget.month)}`}
          variant="secondary"
          onPress={() => setValues(copyTargets(previousTarget, month))}
        />
      )}
      <FieldGrid>
        {getKeys(MONTHLY_TARGET_INPUTS).map((key) => (
          <NumberField
            key={key}
            definition={MONTHLY_TARGET_INPUTS[key]}
            value={values[key]}
            defaultValue={null}
            plausibleRange={plausibleRanges[key]}
            onChange={(value) => setValues((current) => ({ ...current, [key]: value }))}
          />
        ))}
      </FieldGrid>
      {values.outputT !== null && (
        <AppText color="textSecondary">{`That is ${formatQuantity(values.outputT / dayCount, 0, 't')} on each of ${dayCount} days.`}</AppText>
      )}
    </EntrySheet>
  );
}
