import type { ReactElement } from 'react';
import { PeriodSelector } from '@/components/operations/shifts/PeriodSelector';
import { useNow } from '@/components/ui/useNow';
import { formatDate } from '@/lib/display/formatDate';
import { formatShiftTimes, type Shift } from '@/lib/features/operations/shifts/shifts';

interface ShiftSelectorProps {
  shift: Shift;
  /** Selects the shift that contains `atMs`. */
  onSelect: (atMs: number) => void;
  onOpenOptions: () => void;
}

export function ShiftSelector({ shift, onSelect, onOpenOptions }: ShiftSelectorProps): ReactElement {
  const isRunning = useNow() < shift.endMs;
  return (
    <PeriodSelector
      noun="shift"
      title={formatShiftTimes(shift)}
      subtitle={`${formatDate(shift.startMs)} · ${isRunning ? 'running' : 'ended'}`}
      isLatest={isRunning}
      onStep={(direction) => onSelect(direction < 0 ? shift.startMs - 1 : shift.endMs)}
      hint="Changes the date or the shift times"
      onPress={onOpenOptions}
    />
  );
}
