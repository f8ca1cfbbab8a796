import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { MINUTES_PER_HOUR } from '@/lib/core/constants';
import {
  getCurrentShiftTimes,
  saveShiftTimes,
  type ShiftCalendar,
} from '@/lib/features/operations/shifts/shifts';

const LENGTH_CHOICES = [
  { value: 8, label: '8-hour shifts' },
  { value: 12, label: '12-hour shifts' },
] as const;

interface ShiftTimesSheetProps {
  furnaceId: string;
  calendar: ShiftCalendar;
  onClose: () => void;
}

export function ShiftTimesSheet({ furnaceId, calendar, onClose }: ShiftTimesSheetProps): ReactElement {
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const [initialTimes] = useState(() => getCurrentShiftTimes(calendar));
  const [times, setTimes] = useState(initialTimes);
  const [isCorrection, setIsCorrection] = useState(false);
  return (
    <EntrySheet
      title="Shift times"
      hasUnsavedInput={times !== initialTimes}
      writeError={writeError}
      onClose={onClose}
      onSave={() => writeEntry((connection) => saveShiftTimes(connection, furnaceId, times, isCorrection))}
    >
      <DateTimeField
        label="The first shift starts at"
        modes={['time']}
        value={new Date(2000, 0, 1, 0, times.shiftStartMinute)}
        onChange={(time) =>
          setTimes({ ...times, shiftStartMinute: time.getHours() * MINUTES_PER_HOUR + time.getMinutes() })
        }
      />
      <SegmentedControl
        label="Shift length"
        choices={LENGTH_CHOICES}
        value={times.shiftLengthH}
        onChange={(shiftLengthH) => setTimes({ ...times, shiftLengthH })}
      />
      <ListCard>
        <SwitchRow
          title="Name a day by its end"
          subtitle={`The production day starts with the first shift, and takes the date on which it ${times.isDayNamedByEnd ? 'ends' : 'starts'}`}
          isChecked={times.isDayNamedByEnd ?? false}
          onChange={(isDayNamedByEnd) => setTimes({ ...times, isDayNamedByEnd })}
        />
        <SwitchRow
          title="Past shifts too"
          subtitle={
            isCorrection
              ? 'Past entries move to these shifts and days'
              : 'Past shifts and days keep their entries'
          }
          isChecked={isCorrection}
          onChange={setIsCorrection}
        />
      </ListCard>
      <AppText
        variant="caption"
        color="textSecondary"
      >{`Times are on the furnace’s clock: ${calendar.timeZone.replaceAll('_', ' ')}.`}</AppText>
    </EntrySheet>
  );
}
