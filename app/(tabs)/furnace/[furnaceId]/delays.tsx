import type { ReactElement } from 'react';
import { RecentLostHours } from '@/components/operations/days/LostHoursCard';
import { DelaysScreen } from '@/components/operations/delays/DelaysScreen';
import { CalendarRoute, type CalendarProps } from '@/components/operations/shifts/CalendarRoute';

function DelaysContent(props: CalendarProps): ReactElement {
  return <DelaysScreen furnaceBurden={props.furnaceBurden} summary={<RecentLostHours {...props} />} />;
}

export default function DelaysRoute(): ReactElement {
  return <CalendarRoute title="Delays" screen={DelaysContent} />;
}
