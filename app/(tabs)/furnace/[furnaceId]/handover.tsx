import type { ReactElement } from 'react';
import { HandoverScreen } from '@/components/operations/handover/HandoverScreen';
import { CalendarRoute } from '@/components/operations/shifts/CalendarRoute';

export default function HandoverRoute(): ReactElement {
  return <CalendarRoute title="Shift handover" screen={HandoverScreen} />;
}
