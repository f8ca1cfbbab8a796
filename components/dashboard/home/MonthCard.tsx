import type { ReactElement } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { TrendRow } from '@/components/charts/TrendRow';
import { openToolRoute } from '@/components/dashboard/tools/openToolRoute';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LostHoursCard } from '@/components/operations/days/LostHoursCard';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useMinuteQuery } from '@/components/storage/useMinuteQuery';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { LoadingState } from '@/components/ui/LoadingState';
import { formatTrendRange, type TrendRange } from '@/lib/charts/trendRange';
import { getDayRoute, getTrendRoute } from '@/lib/features/dashboard/tools/toolCatalog';
import { findProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { readShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import {
  buildDailyTrend,
  convertToDayRange,
  createInitialTrendRange,
  describeFigurePoint,
} from '@/lib/features/operations/trends/buildFigureTrend';
import { listPeriodHeadlines } from '@/lib/features/operations/trends/buildTrendReport';
import { readLogPeriod, type LogPeriod } from '@/lib/features/operations/trends/logDays';
import {
  calculateLogFigure,
  describeLogFigure,
  getLogFigure,
  type FigureKey,
} from '@/lib/features/operations/trends/logFigures';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

const ROW_KEYS: readonly FigureKey[] = ['coke', 'coal', 'siPct', 'coUtilizationPct'];

/** Reads the month with which Trends opens. */
function useMonthPeriod(furnaceBurden: FurnaceBurden): LoadState<{ range: TrendRange; period: LogPeriod }> {
  return useMinuteQuery(['monthPeriod', furnaceBurden], (database, nowMs) =>
    database.read(async (connection) => {
      const calendar = await readShiftCalendar(connection, furnaceBurden.furnace);
      const range = createInitialTrendRange(findProductionDay(calendar, nowMs).day);
      return {
        range,
        period: await readLogPeriod(connection, furnaceBurden, convertToDayRange(range), nowMs),
      };
    }),
  );
}

/** The month's totals and its chart of `chartKey`, for a wide Home. */
export function MonthCard({ furnaceBurden, chartKey }: FurnaceProps & { chartKey: FigureKey }): ReactElement {
  const { data, isError } = useMonthPeriod(furnaceBurden);
  if (isError) return <UnreadableNotice count={1} />;
  if (!data) return <LoadingState />;
  const { range, period } = data;
  return (
    <Card>
      <AppText variant="button" role="heading">
        {formatTrendRange(range)}
      </AppText>
      <HeadlineFigures figures={listPeriodHeadlines(period, period.days)} />
      <Divider />
      <TrendChart
        trend={buildDailyTrend(chartKey, period)}
        range={range}
        describePoint={(point) => describeFigurePoint(chartKey, point)}
        onOpen={({ day }) => openToolRoute(getDayRoute(period.furnace.id, day.day))}
      />
    </Card>
  );
}

/** The month's main figures with their trends, and its lost hours, for a wide Home. */
export function MonthFigures({ furnaceBurden }: FurnaceProps): ReactElement | null {
  const { data, isError } = useMonthPeriod(furnaceBurden);
  if (isError || !data) return null;
  const { period } = data;
  const keys = ROW_KEYS.filter((key) => calculateLogFigure(key, period) !== null);
  return (
    <>
      {keys.length > 0 && (
        <ListCard>
          {keys.map((key) => (
            <TrendRow
              key={key}
              title={getLogFigure(key).label}
              trend={buildDailyTrend(key, period)}
              figure={describeLogFigure(key, period)}
              onPress={() => openToolRoute(getTrendRoute(period.furnace.id, key))}
            />
          ))}
        </ListCard>
      )}
      <LostHoursCard title="Lost hours" days={period.days} />
    </>
  );
}
