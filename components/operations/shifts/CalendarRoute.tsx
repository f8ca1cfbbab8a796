import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useFurnaceBurden, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import type { ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import { useShiftCalendar } from './shiftQueries';

export interface CalendarProps extends FurnaceProps {
  calendar: ShiftCalendar;
}

interface CalendarRouteProps {
  title: string;
  screen: ComponentType<CalendarProps>;
}

function CalendarLoader({
  title,
  screen: CalendarScreen,
  furnaceBurden,
}: CalendarRouteProps & FurnaceProps): ReactElement {
  const query = useShiftCalendar(furnaceBurden.furnace);
  return (
    <QueryScreen title={title} query={query}>
      {(calendar) => <CalendarScreen furnaceBurden={furnaceBurden} calendar={calendar} />}
    </QueryScreen>
  );
}

/** Loads the route's furnace and its shift calendar, and renders `screen`. */
export function CalendarRoute(props: CalendarRouteProps): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId: string }>();
  const query = useFurnaceBurden(furnaceId);
  return (
    <QueryScreen title={props.title} query={query}>
      {(furnaceBurden) => <CalendarLoader key={furnaceId} {...props} furnaceBurden={furnaceBurden} />}
    </QueryScreen>
  );
}
