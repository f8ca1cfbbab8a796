import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import type { Figure } from '@/lib/display/figures';
import { MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { SPACING, TONE_COLORS, type Tone } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { useColorStyles } from './colorStyles';
import { Quantity } from './Figures';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { STATUS_ICONS } from './StatusChip';
import { useContainerWidth } from './useContainerWidth';

/** Larger text would wrap, and cover the field that is being edited above the keyboard. */
const MAX_PINNED_FONT_SCALE = 1.3;

function PinnedFigure({
  label,
  value,
  unit,
  tone,
}: Pick<Figure, 'label' | 'value' | 'unit'> & { tone?: Tone }): ReactElement {
  const statusIcon = tone && STATUS_ICONS[tone];
  return (
    <Column>
      <Row gap="xs">
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {label}
        </AppText>
        {statusIcon && <Icon icon={statusIcon} size={14} color={TONE_COLORS[tone].foreground} />}
      </Row>
      <Quantity value={value} unit={unit} maxFontScale={MAX_PINNED_FONT_SCALE} />
    </Column>
  );
}

/** Repeats headline `figures` over the top of the scrolled content. Screen readers use the originals. */
export function PinnedSummary({ figures }: { figures: readonly Figure[] }): ReactElement {
  const { background, border } = useColorStyles();
  const maxWidth = useContainerWidth();
  const isWithheld = useInvalidFieldLabels().length > 0;
  return (
    <Column aria-hidden testID="pinned-summary" style={[styles.bar, background.surface, border.border]}>
      <Row justify="space-between" shouldWrap style={[styles.figures, { maxWidth }]}>
        {figures.map(({ label, value, unit, status }) => (
          <PinnedFigure
            key={label}
            label={label}
            value={isWithheld ? MISSING_VALUE_TEXT : value}
            unit={unit}
            tone={isWithheld ? undefined : status?.tone}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  figures: {
    width: '100%',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
