import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useThemeName } from '@/components/ui/theme';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

/** The Android picker reopens its dialog whenever a prop changes, so it keeps the props of its first render. */
function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const [picker] = useState(() => (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      is24Hour
      onValueChange={(_, value) => props.onConfirm(value)}
      onDismiss={props.onCancel}
    />
  ));
  return picker;
}

function IosPicker({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const themeName = useThemeName();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel} footer={<Button label="Done" onPress={() => onConfirm(draft)} />}>
      <DateTimePicker
        mode={mode}
        value={draft}
        display="spinner"
        themeVariant={themeName}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, pickedValue) => setDraft(pickedValue)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
