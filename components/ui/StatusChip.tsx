import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StatusLabel } from '@/lib/display/figures';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { useColorStyles } from './colorStyles';
import { Icon } from './Icon';
import { Row } from './Layout';

export const STATUS_ICONS: Partial<Record<Tone, LucideIcon>> = {
  green: CircleCheck,
  amber: TriangleAlert,
  red: OctagonAlert,
};

interface StatusChipProps extends StatusLabel {
  /** What the status is of. Screen readers then announce "Basicity B2: In range, green". */
  subject?: string;
  /** Omits the tinted background and its padding, for a narrow column. */
  isPlain?: boolean;
}

export function StatusChip({ tone, label, subject, isPlain }: StatusChipProps): ReactElement {
  const colorStyles = useColorStyles();
  const { foreground, background } = TONE_COLORS[tone];
  const icon = STATUS_ICONS[tone];
  const accessibilityProps =
    subject && ({ accessible: true, role: 'img', 'aria-label': `${subject}: ${label}, ${tone}` } as const);
  return (
    <Row
      gap="xs"
      style={[styles.chip, !isPlain && [styles.pill, colorStyles.background[background]]]}
      {...accessibilityProps}
    >
      {icon && <Icon icon={icon} size={15} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
