import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LostHoursCard } from '@/components/operations/days/LostHoursCard';
import type { CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { DaySelector } from '@/components/operations/shifts/DaySelector';
import { useRouteDay } from '@/components/operations/shifts/useRouteDay';
import { ExportRow } from '@/components/operations/trends/ExportRow';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useLastLoaded } from '@/components/storage/useLastLoaded';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { createTrendRange } from '@/lib/charts/trendRange';
import {
  buildOutputChart,
  buildProductionReport,
} from '@/lib/features/operations/daily-report/buildProductionReport';
import {
  describeMonthToDate,
  findDefaultReportDay,
  isReportEmpty,
  listReportCaveats,
  listReportHeadlines,
  listReportTables,
  readDailyReport,
  readMonthlyReport,
  type ProductionReport,
} from '@/lib/features/operations/daily-report/dailyReport';
import { renderProductionText } from '@/lib/features/operations/daily-report/renderProductionText';
import { DAY_METHOD_NOTES } from '@/lib/features/operations/days/dayMethod';
import { convertDayToDate, getMonth, getMonthDays } from '@/lib/features/operations/shifts/productionDays';
import { FindingSections } from './FindingSections';
import { SendButtons } from './SendButtons';
const TITLE = 'Daily report';
const SPAN_CHOICES = [
  { value: false, label: 'Day' },
  { value: true, label: 'Month' },
];

function ReportHeadlineCard({ report }: { report: ProductionReport }): ReactElement {
  const monthToDate = describeMonthToDate(report);
  const caveats = listReportCaveats(report);
  return (
    <Card>
      <HeadlineFigures figures={listReportHeadlines(report)} />
      {monthToDate && (
        <>
          <Divider />
          <Chart buildDrawing={(width) => buildOutputChart(report, width)} />
          <AppText>{monthToDate}</AppText>
        </>
      )}
      {caveats.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {caveats.join(' ')}
        </AppText>
      )}
      <ResultFooter inputGroups={[]} methodNotes={DAY_METHOD_NOTES} />
    </Card>
  );
}

function ReportDetails({ report }: { report: ProductionReport }): ReactElement {
  const { period, day, sections } = report;
  return (
    <>
      <FindingSections sections={sections} />
      {listReportTables(report).map(({ title, ...table }) => (
        <DataTable key={title} {...table} />
      ))}
      <LostHoursCard title={day ? 'Lost in the month' : 'Lost hours'} days={period.days} />
    </>
  );
}

interface ReportPageProps extends FurnaceProps {
  day: string;
  isMonthly: boolean;
  controls: ReactElement;
}

function ReportPage({ furnaceBurden, day, isMonthly, controls }: ReportPageProps): ReactElement {
  const { furnace } = furnaceBurden;
  const nowMs = useNow();
  const month = getMonth(day);
  const {
    data: report,
    isError,
    refetch,
  } = useLastLoaded(
    useDatabaseQuery(['productionReport', furnaceBurden, day, isMonthly, nowMs], (connection) =>
      isMonthly
        ? readMonthlyReport(connection, furnaceBurden, month, nowMs)
        : readDailyReport(connection, furnaceBurden, day, nowMs),
    ),
  );
  const isShown = report && !isError && !isReportEmpty(report);
  const openDay = (): void => router.push(`/furnace/${furnace.id}/day?day=${day}`);

  return (
    <Screen
      title={isMonthly ? 'Monthly report' : TITLE}
      subtitle={furnace.name}
      footer={
        isShown && (
          <SendButtons
            renderText={() => renderProductionText(report)}
            buildReport={() => buildProductionReport(report)}
          />
        )
      }
      actions={!isMonthly && <IconButton label="Edit the day record" icon={PencilLine} onPress={openDay} />}
    >
      <ResultPane>
        {controls}
        {isShown && <ReportHeadlineCard report={report} />}
      </ResultPane>
      {isError && (
        <Notice
          tone="red"
          title="The log could not be read"
          text="Nothing has been changed or deleted."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {report === undefined && !isError && <LoadingState />}
      {isShown && <ReportDetails report={report} />}
      {report !== undefined && !isError && !isShown && (
        <EmptyState
          icon={FileText}
          title={`Nothing recorded for this ${isMonthly ? 'month' : 'day'}`}
          message="The report is made from the day record and the day’s casts, analyses and delays."
        >
          <Button label={isMonthly ? 'Record a day' : 'Record this day'} onPress={openDay} />
        </EmptyState>
      )}
      {report !== undefined && (
        <ListCard>
          <ListRow
            icon={Target}
            title="Days and targets"
            subtitle="Fill in a missing day, or set the month’s targets"
            onPress={() => router.push(`/furnace/${furnace.id}/days?day=${day}`)}
          />
          <ExportRow
            furnaceBurden={furnaceBurden}
            initialRange={createTrendRange('month', convertDayToDate(getMonthDays(month).lastDay).getTime())}
          />
        </ListCard>
      )}
    </Screen>
  );
}

function ReportBrowser({
  furnaceBurden,
  calendar,
  defaultDay,
}: CalendarProps & { defaultDay: string }): ReactElement {
  const [day, setDay] = useRouteDay(calendar, defaultDay);
  const [isMonthly, setIsMonthly] = useState(false);
  const controls = (
    <>
      <SegmentedControl label="Report" choices={SPAN_CHOICES} value={isMonthly} onChange={setIsMonthly} />
      <DaySelector calendar={calendar} day={day} isMonthly={isMonthly} onSelect={setDay} />
    </>
  );
  return (
    <ReportPage
      key={`${day.day}/${isMonthly}`}
      furnaceBurden={furnaceBurden}
      day={day.day}
      isMonthly={isMonthly}
      controls={controls}
    />
  );
}

export function DailyReportScreen(props: CalendarProps): ReactElement {
  const { furnaceBurden } = props;
  const query = useDatabaseQuery(['defaultReportDay', furnaceBurden.furnace.id], (connection) =>
    findDefaultReportDay(connection, furnaceBurden),
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {(defaultDay) => <ReportBrowser {...props} defaultDay={defaultDay} />}
    </QueryScreen>
  );
}
