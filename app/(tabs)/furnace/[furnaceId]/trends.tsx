import type { ReactElement } from 'react';
import { CalendarRoute } from '@/components/operations/shifts/CalendarRoute';
import { TrendsScreen } from '@/components/operations/trends/TrendsScreen';

export default function TrendsRoute(): ReactElement {
  return <CalendarRoute title="Trends" screen={TrendsScreen} />;
}
