import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { buildTrendSparkline } from '@/lib/charts/buildTrendSparkline';
import type { Trend } from '@/lib/charts/trendModel';
import type { Figure } from '@/lib/display/figures';
import { TONE_COLORS } from '@/lib/display/tokens';
import { DrawingView } from './DrawingView';

/** The container width below which a sparkline is narrower, so that the title keeps its room. */
const MIN_FULL_WIDTH = 360;

interface TrendRowProps {
  title: string;
  subtitle?: string;
  trend: Trend;
  /** The figure at the right. `describeValue` returns it. */
  figure: Pick<Figure, 'value' | 'unit'>;
  /** Colours the line. The subtitle must then say why. */
  status?: 'amber' | 'red';
  onPress?: () => void;
}

/** A `ListCard` row with a name, a small trend and a figure. */
export function TrendRow({ title, subtitle, trend, figure, status, onPress }: TrendRowProps): ReactElement {
  const width = useContainerWidth();
  const color = status && TONE_COLORS[status].foreground;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <Row gap="sm">
          <View aria-hidden>
            <DrawingView drawing={buildTrendSparkline(trend, width < MIN_FULL_WIDTH ? 48 : 80, color)} />
          </View>
          <Row align="baseline" justify="flex-end" shouldWrap style={styles.figure}>
            <AppText variant="button">{figure.value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {figure.unit}
            </AppText>
          </Row>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 76, maxWidth: 96, columnGap: 3 },
});
