import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { readShiftSettings, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';

export function useShiftSettings(furnaceId: string): UseQueryResult<ShiftSettings> {
  return useDatabaseQuery(['shiftSettings', furnaceId], (connection) =>
    readShiftSettings(connection, furnaceId),
  );
}
