import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Action } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TONE_COLORS, TOUCH_TARGET, type Tone } from '@/lib/display/tokens';

interface ToneTileProps extends Action {
  tone: Tone;
  icon?: LucideIcon;
  caption?: string;
  /** The number of tiles in a row of the enclosing `TileGrid`. */
  columnCount: number;
}

const TILE_MARGIN = 3;

export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <Row align="stretch" shouldWrap style={styles.grid}>
      {children}
    </Row>
  );
}

/** A large button tinted by `tone`. */
export function ToneTile({
  label,
  accessibilityLabel,
  onPress,
  isDisabled,
  tone,
  icon,
  caption,
  columnCount,
}: ToneTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.tile, { backgroundColor: colors[background] }]}
      >
        <Row gap="xs">
          {icon && <Icon icon={icon} size={18} color={foreground} />}
          <AppText variant="section" color={foreground} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Row>
        {caption ? (
          <AppText variant="caption" color={foreground} align="center" maxFontSizeMultiplier={1.2}>
            {caption}
          </AppText>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET.large,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
