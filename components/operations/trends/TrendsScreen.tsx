import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { TrendRangeControl } from '@/components/charts/TrendRangeControl';
import { ResultFooter } from '@/components/forms/ResultFooter';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AnalysisSheet } from '@/components/operations/analyses/AnalysisSheet';
import { LostHoursCard } from '@/components/operations/days/LostHoursCard';
import type { CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import { useLastLoaded } from '@/components/storage/useLastLoaded';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { Row } from '@/components/ui/Layout';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { countTrendDays, extendTrendRange, type TrendRange } from '@/lib/charts/trendRange';
import type { LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { DAY_METHOD_NOTES } from '@/lib/features/operations/days/dayMethod';
import { findProductionDay } from '@/lib/features/operations/shifts/productionDays';
import {
  buildCastTrend,
  buildDailyTrend,
  convertToDayRange,
  createInitialTrendRange,
  describeFigurePoint,
  selectDays,
} from '@/lib/features/operations/trends/buildFigureTrend';
import { buildTrendReport, listPeriodHeadlines } from '@/lib/features/operations/trends/buildTrendReport';
import {
  describeDelayCoverage,
  describeMissingDays,
  readLogPeriod,
  type LogDay,
  type LogPeriod,
} from '@/lib/features/operations/trends/logDays';
import {
  FIGURE_KEYS,
  getLogFigure,
  listRecordedFigures,
  type FigureKey,
} from '@/lib/features/operations/trends/logFigures';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { ExportRow } from './ExportRow';
import { FigureRows } from './FigureRows';
import { FigureSheet } from './FigureSheet';
import { ScatterCard } from './ScatterCard';

const TITLE = 'Trends';
/** The longest range whose neighbors are prefetched, so that a drag reveals them. */
const MAX_PREFETCHED_DAY_COUNT = 92;
const RESOLUTION_CHOICES = [
  { value: false, label: 'By day' },
  { value: true, label: 'By cast' },
];

/** Reads the log for `range`, and keeps that of the previous range while it loads. */
function useTrendPeriod(
  furnaceBurden: FurnaceBurden,
  range: TrendRange,
  today: string,
): LoadState<{ period: LogPeriod; range: TrendRange }> {
  const readRange = convertToDayRange(
    countTrendDays(range) <= MAX_PREFETCHED_DAY_COUNT ? extendTrendRange(range) : range,
  );
  return useLastLoaded(
    useDatabaseQuery(['trendPeriod', furnaceBurden, range, today], async (connection) => ({
      range,
      period: await readLogPeriod(connection, furnaceBurden, readRange),
    })),
  );
}

/** The days by which two months can differ. */
const MAX_MONTH_LENGTH_CHANGE = 3;

interface TrendsContentProps extends FurnaceProps {
  period: LogPeriod;
  /** The range that `period` was read for. It follows `range` once the read ends. */
  loadedRange: TrendRange;
  range: TrendRange;
  onRangeChange: (range: TrendRange) => void;
}

function TrendsContent({
  furnaceBurden,
  period,
  loadedRange,
  range,
  onRangeChange,
}: TrendsContentProps): ReactElement {
  const { furnace } = furnaceBurden;
  const { figure } = useLocalSearchParams<{ figure?: string }>();
  const [selectedKey, setSelectedKey] = useState(FIGURE_KEYS.find((key) => key === figure) ?? null);
  const [otherKey, setOtherKey] = useState<FigureKey | null>(null);
  const [isByCast, setIsByCast] = useState(false);
  const [sheet, setSheet] = useState<'figure' | 'other' | LoggedCast | null>(null);
  const days = selectDays(period.days, convertToDayRange(loadedRange));
  // A week's totals must not stand under the dates of a year while that loads.
  const isOtherLengthLoaded =
    Math.abs(countTrendDays(range) - countTrendDays(loadedRange)) > MAX_MONTH_LENGTH_CHANGE;
  const keys = listRecordedFigures(period, days);
  const key =
    selectedKey ??
    keys.find((candidate) => ['output', 'fuel', 'siPct', 'temperatureC', 'lostHours'].includes(candidate)) ??
    'output';
  const { label, group, sampleKey } = getLogFigure(key);
  const trend = isByCast && sampleKey ? buildCastTrend(key, sampleKey, period) : buildDailyTrend(key, period);
  const missingOutput = keys.includes('output') ? describeMissingDays(days) : null;
  const missingDays = group === 'Delays' ? describeDelayCoverage(days) : missingOutput;
  const openDay = ({ day }: LogDay): void => router.push(`/furnace/${furnace.id}/day?day=${day}`);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      contentKey={selectedKey ?? ''}
      actions={
        <ReportButton
          buildReport={keys.length > 0 ? () => buildTrendReport(period, loadedRange, trend) : null}
        />
      }
    >
      <ResultPane>
        <TrendRangeControl range={range} onChange={onRangeChange} />
        {keys.length > 0 && (
          <>
            <Card>
              <HeadlineFigures figures={listPeriodHeadlines(period, isOtherLengthLoaded ? [] : days)} />
              <Divider />
              {sampleKey && (
                <SegmentedControl
                  label="Points"
                  choices={RESOLUTION_CHOICES}
                  value={isByCast}
                  onChange={setIsByCast}
                />
              )}
              <TrendChart
                trend={trend}
                range={range}
                onRangeChange={onRangeChange}
                describePoint={(point) => describeFigurePoint(key, point)}
                onOpen={({ day, cast }) => (cast ? setSheet(cast) : openDay(day))}
              />
              <Row gap="sm" align="stretch">
                <Button
                  label="Change figure"
                  variant="secondary"
                  shouldFill
                  onPress={() => setSheet('figure')}
                />
                <Button
                  label="Compare"
                  accessibilityLabel={`Compare ${label} with another figure`}
                  variant="secondary"
                  shouldFill
                  onPress={() => setSheet('other')}
                />
              </Row>
              {missingDays && (
                <AppText variant="caption" color="textSecondary">
                  {missingDays}
                </AppText>
              )}
              <ResultFooter inputGroups={[]} methodNotes={DAY_METHOD_NOTES} />
            </Card>
            {otherKey && otherKey !== key && (
              <ScatterCard
                period={period}
                days={days}
                xKey={otherKey}
                yKey={key}
                onOpenDay={openDay}
                onClear={() => setOtherKey(null)}
              />
            )}
          </>
        )}
      </ResultPane>
      {keys.length === 0 ? (
        <EmptyState
          icon={ChartLine}
          title="Nothing recorded in this period"
          message="Trends come from the day records, casts, analyses and delays. Record a day, or go to an earlier period."
        >
          <Button label="Record a day" onPress={() => router.push(`/furnace/${furnace.id}/day`)} />
          <Button
            label="Import a log"
            variant="secondary"
            onPress={() => router.push(`/furnace/${furnace.id}/log-import`)}
          />
        </EmptyState>
      ) : (
        <>
          <FigureRows period={period} days={days} keys={keys} onSelect={setSelectedKey} />
          <LostHoursCard title="Lost hours" days={days} />
          <ListCard>
            <ExportRow furnaceBurden={furnaceBurden} initialRange={range} />
          </ListCard>
        </>
      )}
      {sheet === 'figure' && (
        <FigureSheet title="Figure" keys={keys} value={key} onSelect={setSelectedKey} onClose={closeSheet} />
      )}
      {sheet === 'other' && (
        <FigureSheet
          title={`${label} against`}
          keys={keys.filter((candidate) => candidate !== key)}
          value={otherKey}
          onSelect={setOtherKey}
          onClose={closeSheet}
        />
      )}
      {sheet !== null && typeof sheet !== 'string' && (
        <AnalysisSheet furnaceBurden={furnaceBurden} cast={sheet} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function TrendsScreen({ furnaceBurden, calendar }: CalendarProps): ReactElement {
  const today = findProductionDay(calendar, useNow()).day;
  const [range, setRange] = useState(() => createInitialTrendRange(today));
  const query = useTrendPeriod(furnaceBurden, range, today);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(data) => (
        <TrendsContent
          furnaceBurden={furnaceBurden}
          period={data.period}
          loadedRange={data.range}
          range={range}
          onRangeChange={setRange}
        />
      )}
    </QueryScreen>
  );
}
