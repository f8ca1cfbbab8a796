import type { ReactElement } from 'react';
import { DailyReportScreen } from '@/components/operations/daily-report/DailyReportScreen';
import { CalendarRoute } from '@/components/operations/shifts/CalendarRoute';

export default function DailyReportRoute(): ReactElement {
  return <CalendarRoute title="Daily report" screen={DailyReportScreen} />;
}
