import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useServices } from '@/components/ui/ServicesContext';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/components/ui/useNow';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { findNearestOccurrence, formatRelativeDay } from '@/lib/display/clockTime';
import { formatDate, formatTime } from '@/lib/display/formatDate';
import { SPACING } from '@/lib/display/tokens';
import { FieldError, inputStyles } from './InputBox';

const PICKER_MODES = {
  date: { icon: Calendar, formatValue: formatDate },
  time: { icon: Clock, formatValue: formatTime },
};

type PickerMode = keyof typeof PICKER_MODES;

interface PickerFieldProps<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
  errorMessage?: string | null;
  /** Adds a "Clear <label>" button while a value is set. */
  onClear?: () => void;
  /** The picker's initial value while the field is empty. Default: now. */
  emptyValue?: Date;
}

/** A button with the accessible name "<label> date" or "<label> time". `caption` replaces the icon. */
function PickerButton({
  label,
  mode,
  value,
  onChange,
  errorMessage,
  emptyValue,
  caption,
}: PickerFieldProps<Date> & { mode: PickerMode; caption?: string }): ReactElement {
  const colors = useColors();
  const { DateTimePicker } = useServices();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const text = value ? PICKER_MODES[mode].formatValue(value) : `Set ${mode}`;

  // The Android picker keeps the callback of its first render.
  const confirmValue = useStableCallback((pickedValue: Date) => {
    setPickerValue(null);
    onChange(pickedValue);
  });

  return (
    <>
      <Touchable
        aria-label={`${label} ${mode}`}
        accessibilityHint={caption ? `${text} ${caption}` : text}
        onPress={() => setPickerValue(value ?? emptyValue ?? new Date())}
        style={[
          inputStyles.box,
          styles.button,
          { backgroundColor: colors.surface, borderColor: errorMessage ? colors.danger : colors.inputBorder },
        ]}
      >
        <AppText variant="input" color={value ? 'text' : 'primary'}>
          {text}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        ) : (
          <Icon icon={PICKER_MODES[mode].icon} size={16} />
        )}
      </Touchable>
      {pickerValue && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={pickerValue}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}

function PickerFieldFrame<Value>({
  label,
  value,
  errorMessage,
  onClear,
  children,
}: PropsWithChildren<PickerFieldProps<Value>>): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Row gap="md" shouldWrap>
        {children}
        {onClear && value !== null && <IconButton label={`Clear ${label}`} icon={X} onPress={onClear} />}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

/** A date, a time or both, chosen with the platform's picker. It shows one button per entry of `modes`. */
export function DateTimeField({
  modes,
  ...field
}: PickerFieldProps<Date> & { modes: readonly PickerMode[] }): ReactElement {
  return (
    <PickerFieldFrame {...field}>
      {modes.map((mode) => (
        <PickerButton key={mode} mode={mode} {...field} />
      ))}
    </PickerFieldFrame>
  );
}

interface TimeFieldProps extends PickerFieldProps<number> {
  /** A picked time of day resolves to its occurrence nearest to this time. Default: now. */
  referenceMs?: number;
  /** Whether the time may be later than now. */
  isFuture?: boolean;
}

/** A time in epoch milliseconds that is picked without a date, so that 23:50 picked at 00:10 is yesterday. */
export function TimeField({ referenceMs, isFuture, ...field }: TimeFieldProps): ReactElement {
  const { value, onChange } = field;
  const nowMs = useNow();
  return (
    <PickerFieldFrame {...field}>
      <PickerButton
        {...field}
        mode="time"
        value={value === null ? null : new Date(value)}
        caption={value === null ? undefined : formatRelativeDay(value, nowMs)}
        onChange={(time) =>
          onChange(findNearestOccurrence(time, referenceMs ?? nowMs, isFuture ? Infinity : nowMs))
        }
      />
    </PickerFieldFrame>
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
