import type { ReactElement } from 'react';
import { DayListScreen } from '@/components/operations/days/DayListScreen';
import { CalendarRoute } from '@/components/operations/shifts/CalendarRoute';

export default function DayListRoute(): ReactElement {
  return <CalendarRoute title="Days and targets" screen={DayListScreen} />;
}
