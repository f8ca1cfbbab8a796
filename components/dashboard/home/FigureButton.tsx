import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Quantity } from '@/components/ui/Figures';
import { Touchable } from '@/components/ui/Touchable';
import { buildTrendSparkline } from '@/lib/charts/buildTrendSparkline';
import type { Trend } from '@/lib/charts/trendModel';
import type { Figure } from '@/lib/display/figures';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';

interface FigureButtonProps {
  figure: Figure;
  /** Drawn between the value and its note. */
  trend?: Trend;
  /** Replaces the figure's label in the accessible name. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The width, at the default text size, below which a figure moves to the next line. */
const MIN_WIDTH = 72;
/** The width below which a value and its unit need smaller type to share a line. */
const MIN_FULL_SIZE_WIDTH = 84;
const MAX_TREND_WIDTH = 120;

/** One of three figures in a row of the furnace's card. It opens where the figure comes from. */
export function FigureButton({
  figure,
  trend,
  accessibilityLabel,
  onPress,
}: FigureButtonProps): ReactElement {
  const { label, value, unit, note } = figure;
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(MIN_FULL_SIZE_WIDTH);
  return (
    <Touchable
      aria-label={[`${accessibilityLabel ?? label}: ${value} ${unit ?? ''}`.trim(), note]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      // A covered screen can be laid out with a width of 0.
      onLayout={(event) => setWidth(Math.max(MIN_WIDTH, event.nativeEvent.layout.width))}
      style={[styles.button, { minWidth: MIN_WIDTH * fontScale }]}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Quantity value={value} unit={unit} size={width < MIN_FULL_SIZE_WIDTH ? 'title' : 'result'} />
      {trend && (
        <View aria-hidden>
          <DrawingView drawing={buildTrendSparkline(trend, Math.min(width - SPACING.sm, MAX_TREND_WIDTH))} />
        </View>
      )}
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET.regular },
});
