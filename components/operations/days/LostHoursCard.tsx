import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chart } from '@/components/charts/DrawingView';
import type { CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useNow } from '@/components/ui/useNow';
import { buildBarChart } from '@/lib/charts/buildBarChart';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import { getLostHours } from '@/lib/engine/operations/delays/summarizeDelays';
import { describeUnconfirmedDelay } from '@/lib/features/operations/days/dayAdvice';
import {
  calculateLostOutput,
  resolveDays,
  sumDelayHours,
  type ResolvedDay,
} from '@/lib/features/operations/days/resolveDays';
import { listLostHourBars } from '@/lib/features/operations/delays/delays';
import { addDaysToDay, findProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { useDayLog } from './useDayLog';

interface LostHoursCardProps {
  title: string;
  days: readonly ResolvedDay[];
}

/** The lost hours of `days` by cause. It renders nothing when none were lost. */
export function LostHoursCard({ title, days }: LostHoursCardProps): ReactElement | null {
  const unconfirmedDelay = describeUnconfirmedDelay(days, useNow());
  const summary = sumDelayHours(days);
  const bars = summary ? listLostHourBars(summary) : [];
  if (!summary || bars.length === 0) return null;
  const lostOutput = calculateLostOutput(days);
  const lostMass =
    lostOutput &&
    `${lostOutput.isPartial ? 'at least' : 'about'} ${formatQuantity(lostOutput.massT, 0, 't')}`;
  return (
    <Card>
      <Row justify="space-between" shouldWrap style={styles.heading}>
        <AppText variant="button" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[formatQuantity(getLostHours(summary), 1, 'h'), lostMass].filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      <Chart buildDrawing={(width) => buildBarChart(bars, width)} />
      <AppText variant="caption" color="textSecondary">
        {`${formatQuantity(summary.blastOffH, 1, 'h')} off blast, and reduced blast equal to ${formatQuantity(summary.equivalentH, 1, 'h')}.${lostOutput ? '' : ' The lost output shows once a day’s output is recorded.'}`}
      </AppText>
      {unconfirmedDelay && (
        <AppText variant="caption" color="warning">
          {unconfirmedDelay}
        </AppText>
      )}
    </Card>
  );
}

const SUMMARY_DAY_COUNT = 30;

/** The lost hours of the last 30 production days. */
export function RecentLostHours({
  furnaceBurden: { furnace },
  calendar,
}: CalendarProps): ReactElement | null {
  const nowMs = useNow();
  const lastDay = findProductionDay(calendar, nowMs).day;
  const range = { firstDay: addDaysToDay(lastDay, 1 - SUMMARY_DAY_COUNT), lastDay };
  const { data: log } = useDayLog(furnace.id, calendar, range);
  return log ? (
    <LostHoursCard title={`Lost in ${SUMMARY_DAY_COUNT} days`} days={resolveDays(log, nowMs)} />
  ) : null;
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.sm },
});
