import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [parts, setParts] = useState({ date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') });
  const confirmValue = (): void => onConfirm(new Date(`${parts.date}T${parts.time}`));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Set" isDisabled={parts[mode] === ''} onPress={confirmValue} />}
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{ fontSize: 20, padding: 12 }}
      />
    </Sheet>
  );
}
