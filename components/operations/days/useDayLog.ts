import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import { readDayLog, type DayLog } from '@/lib/features/operations/days/resolveDays';
import type { DayRange } from '@/lib/features/operations/shifts/productionDays';
import type { ShiftCalendar } from '@/lib/features/operations/shifts/shifts';

export function useDayLog(furnaceId: string, calendar: ShiftCalendar, range: DayRange): LoadState<DayLog> {
  return useDatabaseQuery(['dayLog', furnaceId, calendar, range], (connection) =>
    readDayLog(connection, furnaceId, calendar, range),
  );
}
