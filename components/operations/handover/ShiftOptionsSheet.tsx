import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError } from '@/lib/display/clockTime';
import type { Shift } from '@/lib/features/operations/shifts/shifts';

interface ShiftOptionsSheetProps {
  shift: Shift;

  onSelect: (atMs: number) => void;
  onEditTimes: () => void;
  onClose: () => void;
}

export function ShiftOptionsSheet({
  shift,
  onSelect,
  onEditTimes,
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
      <ListCard>
        <ListRow
          icon={Clock}
          title="Shift times"
          subtitle="When the first shift starts, and its length"
          onPress={onEditTimes}
        />
      </ListCard>
    </Sheet>
  );
}
