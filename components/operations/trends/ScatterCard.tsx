import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PointChartView } from '@/components/charts/PointChartView';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { buildScatterChart } from '@/lib/charts/buildScatterChart';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import { formatProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { describeCorrelation, listFigurePairs } from '@/lib/features/operations/trends/buildFigureTrend';
import type { LogDay, LogPeriod } from '@/lib/features/operations/trends/logDays';
import { getLogFigure, type FigureKey, type LogFigure } from '@/lib/features/operations/trends/logFigures';

interface ScatterCardProps {
  period: LogPeriod;
  days: readonly LogDay[];
  xKey: FigureKey;
  yKey: FigureKey;
  onOpenDay: (day: LogDay) => void;
  onClear: () => void;
}

/** One figure against another, with a dot for each day that has both. */
export function ScatterCard({
  period,
  days,
  xKey,
  yKey,
  onOpenDay,
  onClear,
}: ScatterCardProps): ReactElement {
  const pairs = listFigurePairs(xKey, yKey, period, days);
  const [xFigure, yFigure] = [xKey, yKey].map(getLogFigure);
  const formatFigure = ({ label, decimals, unit }: LogFigure, value: number): string =>
    `${label} ${formatQuantity(value, decimals, unit)}`;
  return (
    <Card>
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="button" role="heading">{`${yFigure.label} against ${xFigure.label}`}</AppText>
        <IconButton label="Remove the comparison" icon={X} onPress={onClear} />
      </Row>
      {pairs.length > 0 && (
        <PointChartView
          items={pairs}
          buildChart={(width) => buildScatterChart(xFigure, yFigure, pairs, width)}
          describeItem={({ x, y, day }) => ({
            title: formatProductionDay(day.day),
            note: `${formatFigure(yFigure, y)} · ${formatFigure(xFigure, x)}`,
          })}
          onOpen={({ day }) => onOpenDay(day)}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {pairs.length > 0 ? describeCorrelation(pairs) : 'No ended day in this period has both figures.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});
