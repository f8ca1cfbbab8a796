import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/components/ui/useNow';
import { MINUTES_PER_HOUR } from '@/lib/core/constants';
import { findFutureTimeError } from '@/lib/display/clockTime';
import type { Shift } from '@/lib/features/operations/handover/shifts';
import type { ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';

const LENGTH_CHOICES = [
  { value: 8, label: '8-hour shifts' },
  { value: 12, label: '12-hour shifts' },
] as const;

interface ShiftOptionsSheetProps {
  shift: Shift;
  settings: ShiftSettings;
  onSelect: (atMs: number) => void;
  onPatch: (patch: Partial<ShiftSettings>) => void;
  onClose: () => void;
}

export function ShiftOptionsSheet({
  shift,
  settings,
  onSelect,
  onPatch,
  onClose,
}: ShiftOptionsSheetProps): ReactElement {
  const nowMs = useNow();
  const [dateError, setDateError] = useState<string | null>(null);
  const start = new Date(shift.startMs);

  function selectDate(date: Date): void {
    const futureTimeError = findFutureTimeError(date, nowMs);
    setDateError(futureTimeError);
    if (!futureTimeError) onSelect(date.getTime());
  }

  return (
    <Sheet
      title="Date and shift times"
      onClose={onClose}
      footer={<Button label="Done" size="large" onPress={onClose} />}
    >
      <DateTimeField
        label="Day"
        modes={['date']}
        value={start}
        onChange={selectDate}
        errorMessage={dateError}
      />
      <DateTimeField
        label="A shift starts at"
        modes={['time']}
        value={start}
        onChange={(time) =>
          onPatch({ shiftStartMinute: time.getHours() * MINUTES_PER_HOUR + time.getMinutes() })
        }
      />
      <SegmentedControl
        label="Shift length"
        choices={LENGTH_CHOICES}
        value={settings.shiftLengthH}
        onChange={(shiftLengthH) => onPatch({ shiftLengthH })}
      />
    </Sheet>
  );
}
