import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/components/providers/ServicesContext';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/design/tokens';
import { formatDate, formatTime } from '@/lib/inputs/formatDate';
import { FieldError, inputStyles } from './InputBox';

const PICKER_MODES = {
  date: { icon: Calendar, formatValue: formatDate },
  time: { icon: Clock, formatValue: formatTime },
};

type PickerMode = keyof typeof PICKER_MODES;

interface DateTimeFieldProps {
  label: string;
  /** One button per mode. Their accessible names are "<label> date" and "<label> time". */
  modes: readonly PickerMode[];
  value: Date | null;
  onChange: (value: Date) => void;
  errorMessage?: string | null;
}

/** A date, a time or both, chosen with the platform's picker. */
export function DateTimeField({
  label,
  modes,
  value,
  onChange,
  errorMessage,
}: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  const { DateTimePicker } = useServices();
  const [picker, setPicker] = useState<{ mode: PickerMode; value: Date } | null>(null);

  function confirmValue(pickedValue: Date): void {
    setPicker(null);
    onChange(pickedValue);
  }

  return (
    <Column gap="xs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Row gap="md" shouldWrap>
        {modes.map((mode) => {
          const text = value ? PICKER_MODES[mode].formatValue(value) : `Set ${mode}`;
          return (
            <Touchable
              key={mode}
              aria-label={`${label} ${mode}`}
              accessibilityHint={text}
              onPress={() => setPicker({ mode, value: value ?? new Date() })}
              style={[
                inputStyles.box,
                styles.button,
                {
                  backgroundColor: colors.surface,
                  borderColor: errorMessage ? colors.danger : colors.inputBorder,
                },
              ]}
            >
              <AppText variant="input" color={value ? 'text' : 'textDefaultValue'}>
                {text}
              </AppText>
              <Icon icon={PICKER_MODES[mode].icon} size={16} />
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={errorMessage} />
      {picker && (
        <DateTimePicker title={label} {...picker} onConfirm={confirmValue} onCancel={() => setPicker(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
