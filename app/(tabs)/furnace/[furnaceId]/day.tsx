import type { ReactElement } from 'react';
import { DayRecordScreen } from '@/components/operations/days/DayRecordScreen';
import { CalendarRoute, type CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { readCastMeans } from '@/lib/features/operations/analyses/castQuality';

function DayRecordContent(props: CalendarProps): ReactElement {
  return <DayRecordScreen {...props} readCastMeans={readCastMeans} />;
}

export default function DayRecordRoute(): ReactElement {
  return <CalendarRoute title="Day record" screen={DayRecordContent} />;
}
