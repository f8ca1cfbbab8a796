import type { ReactElement } from 'react';
import { SendFurnaceCard } from '@/components/dashboard/sharing/SharingActions';
import { HandoverScreen } from '@/components/operations/handover/HandoverScreen';
import { CalendarRoute, type CalendarProps } from '@/components/operations/shifts/CalendarRoute';

function HandoverContent(props: CalendarProps): ReactElement {
  return (
    <HandoverScreen {...props}>
      <SendFurnaceCard furnace={props.furnaceBurden.furnace} />
    </HandoverScreen>
  );
}

export default function HandoverRoute(): ReactElement {
  return <CalendarRoute title="Shift handover" screen={HandoverContent} />;
}
