import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PointChartView } from '@/components/charts/PointChartView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow, FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import type { TrendMark } from '@/lib/charts/trendModel';
import { formatAge } from '@/lib/display/clockTime';
import { SPACING } from '@/lib/display/tokens';
import type { ThermalState } from '@/lib/engine/operations/analyses/thermalState';
import { buildThermalChart, CHART_CAST_COUNT } from '@/lib/features/operations/analyses/buildThermalChart';
import { formatSampleValues } from '@/lib/features/operations/analyses/castQuality';
import type { ThermalEvaluation } from '@/lib/features/operations/analyses/evaluateThermalState';
import { formatCastName, type LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import {
  describeThermalBasis,
  getExpectedRanges,
  listExpectedFigures,
  listThermalFigures,
  THERMAL_METHOD_NOTES,
} from '@/lib/features/operations/analyses/thermalAdvice';

interface ThermalCardProps {
  evaluation: ThermalEvaluation;
  thermal: ThermalState;
  marks: readonly TrendMark[];
  onOpenCast: (cast: LoggedCast) => void;
}

/** The state with its advice in `children`, the chart by cast, and the range to expect of the next cast. */
export function ThermalCard({
  evaluation,
  thermal,
  marks,
  onOpenCast,
  children,
}: PropsWithChildren<ThermalCardProps>): ReactElement {
  useStatusFeedback(evaluation.status);
  const { samples, statusLabel, nowMs } = evaluation;
  const expected = getExpectedRanges(evaluation);
  const expectedFigures = listExpectedFigures(expected);
  return (
    <Card>
      <Row align="flex-start" justify="space-between" shouldWrap style={styles.headline}>
        <Row gap="xl" align="flex-start" shouldWrap style={styles.figures}>
          {listThermalFigures(evaluation).map(({ label, value, unit }) => (
            <FigureView key={label} label={label} value={value} unit={unit} />
          ))}
        </Row>
        <StatusChip {...statusLabel} subject="Thermal state" />
      </Row>
      {children}
      <PointChartView
        key={samples[samples.length - 1].cast.id}
        items={samples.slice(-CHART_CAST_COUNT)}
        buildChart={(width) => buildThermalChart(evaluation, thermal, expected, marks, width)}
        describeItem={({ cast }) => ({
          title: `${formatCastName(cast, nowMs)} · ${formatAge(cast.atMs, nowMs)}`,
          note: formatSampleValues(cast.values),
        })}
        onOpen={({ cast }) => onOpenCast(cast)}
      />
      {expectedFigures.length > 0 && <FigureRow figures={expectedFigures} size="title" />}
      <AppText variant="caption" color="textSecondary">
        {describeThermalBasis(evaluation, expected)}
      </AppText>
      <ResultFooter inputGroups={[]} methodNotes={THERMAL_METHOD_NOTES} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs },
  figures: { flexShrink: 1, rowGap: SPACING.xs },
});
