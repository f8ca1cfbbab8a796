import type { ReactElement } from 'react';
import { SendFurnaceRow } from '@/components/dashboard/sharing/SharingActions';
import { HandoverScreen } from '@/components/operations/handover/HandoverScreen';
import { CalendarRoute, type CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { ListCard } from '@/components/ui/Card';

function HandoverContent(props: CalendarProps): ReactElement {
  const { furnace } = props.furnaceBurden;
  return (
    <HandoverScreen {...props}>
      {!furnace.isSample && (
        <ListCard>
          <SendFurnaceRow furnace={furnace} />
        </ListCard>
      )}
    </HandoverScreen>
  );
}

export default function HandoverRoute(): ReactElement {
  return <CalendarRoute title="Shift handover" screen={HandoverContent} />;
}
