import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord } from '@/components/storage/useRecord';
import { readShiftCalendar, type ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { SHIFT_SETTINGS_TABLE, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';

export function useShiftSettings(furnaceId: string): LoadState<ShiftSettings> {
  return useRecord(selectFurnaceRecord(SHIFT_SETTINGS_TABLE, furnaceId));
}

export function useShiftCalendar(furnace: Furnace): LoadState<ShiftCalendar> {
  return useDatabaseQuery(['shiftCalendar', furnace.id, furnace.timeZone], (connection) =>
    readShiftCalendar(connection, furnace),
  );
}
