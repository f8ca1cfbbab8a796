import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { SPACING, TONE_COLORS } from '@/lib/design/tokens';
import { MISSING_VALUE_TEXT } from '@/lib/inputs/formatNumber';
import type { Figure } from '@/lib/reports/report';
import { AppText } from './AppText';
import { Quantity } from './Figures';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { STATUS_ICONS } from './StatusChip';
import { useColors } from './theme';

/** Repeats headline `figures` over the top of the scrolled content. Screen readers use the originals. */
export function PinnedSummary({ figures }: { figures: readonly Figure[] }): ReactElement {
  const colors = useColors();
  const isWithheld = useInvalidFieldLabels().length > 0;
  return (
    <Row
      aria-hidden
      testID="pinned-summary"
      justify="space-between"
      shouldWrap
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {figures.map(({ label, value, unit, status }) => {
        const statusIcon = status && STATUS_ICONS[status.tone];
        return (
          <Column key={label}>
            <Row gap="xs">
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              {statusIcon && !isWithheld && (
                <Icon icon={statusIcon} size={14} color={TONE_COLORS[status.tone].foreground} />
              )}
            </Row>
            <Quantity value={isWithheld ? MISSING_VALUE_TEXT : value} unit={unit} />
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
