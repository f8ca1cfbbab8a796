import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { CheckMark } from '@/components/ui/SelectionRows';
import { STATUS_ICONS } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { Advice } from '@/lib/display/figures';
import { appendUnit } from '@/lib/display/formatNumber';
import { SPACING, TONE_COLORS, TOUCH_TARGET, type ColorName } from '@/lib/display/tokens';
import { getUnitLabel } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import type { PreviewValue } from '@/lib/import/preview';

interface RowCheckboxProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The pressable heading of a preview row. Only its check mark fades when disabled, so the row stays legible. */
export function RowCheckbox({
  title,
  subtitle,
  isChecked,
  isDisabled,
  onChange,
  children,
}: PropsWithChildren<RowCheckboxProps>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-disabled={isDisabled}
      onPress={isDisabled ? undefined : () => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Column style={isDisabled && styles.disabledMark}>
        <CheckMark isChecked={isChecked} />
      </Column>
      <Column shouldFill>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
        {isLargeText && children}
      </Column>
      {!isLargeText && children}
    </Touchable>
  );
}

const VALUE_COLORS: Record<PreviewValue['state'], ColorName> = {
  changed: 'text',
  unchanged: 'textSecondary',
  pending: 'warning',
  invalid: 'danger',
};

/** The value from the file, above the one that it replaces. */
export function ValueChange({
  value,
  unit,
  align,
}: {
  value: PreviewValue;
  unit: Unit;
  align?: 'right';
}): ReactElement {
  const { state, text, isDefault, oldText } = value;
  const isNumber = !isDefault && (state === 'changed' || state === 'unchanged');
  return (
    <Column>
      <AppText
        variant={isDefault || state === 'unchanged' ? 'body' : 'button'}
        color={isDefault ? 'textDefaultValue' : VALUE_COLORS[state]}
        align={align}
        style={styles.value}
      >
        {text}
        {isNumber && (
          <AppText variant="caption" color="textSecondary">
            {appendUnit('', getUnitLabel(unit))}
          </AppText>
        )}
      </AppText>
      {oldText !== null && (
        <AppText variant="caption" color="textDefaultValue" align={align}>
          {state === 'unchanged' ? 'no change' : `${state === 'invalid' ? 'stays' : 'was'} ${oldText}`}
        </AppText>
      )}
    </Column>
  );
}

export function Findings({ findings }: { findings: readonly Advice[] }): ReactElement[] {
  return findings.map(({ tone, text }) => (
    <Row key={text} gap="sm" align="flex-start">
      <Icon icon={STATUS_ICONS[tone] ?? Info} size={18} color={TONE_COLORS[tone].foreground} />
      <AppText variant="caption" color={TONE_COLORS[tone].foreground}>
        {text}
      </AppText>
    </Row>
  ));
}

const styles = StyleSheet.create({
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  disabledMark: { opacity: 0.3 },
  value: { lineHeight: 22 },
});
