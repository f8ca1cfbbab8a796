import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useColors } from './theme';
import { Touchable, usePressHandler } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  size?: keyof typeof TOUCH_TARGET;
  isBusy?: boolean;
  /** Whether it takes the free width of a `Row`. */
  shouldFill?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  isDisabled,
  variant = 'primary',
  icon,
  size = 'regular',
  isBusy,
  shouldFill,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const handlePress = usePressHandler(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        { minHeight: TOUCH_TARGET[size], backgroundColor: colors[background] },
        shouldFill && styles.fill,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <AppText variant={size === 'large' ? 'section' : 'button'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** A button without a background, for headings and card footers. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  isDisabled,
  color = 'primary',
  isSmall,
}: Action & { color?: ColorName; isSmall?: boolean }): ReactElement {
  const handlePress = usePressHandler(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <AppText variant={isSmall ? 'captionStrong' : 'button'} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  icon,
  color,
}: Action & { icon: LucideIcon; color?: ColorName }): ReactElement {
  const handlePress = usePressHandler(onPress);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={handlePress} style={styles.target}>
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  target: {
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
