import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import {
  readCoolingRecords,
  type CoolingRecords,
} from '@/lib/features/operations/cooling/readCoolingRecords';
import { selectFurnaceRecord, type UpdateValue } from '@/lib/storage/recordSource';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { COOLING_SETTINGS_TABLE, type CoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';

export function useCoolingRecords(furnace: Furnace): LoadState<CoolingRecords> {
  return useDatabaseQuery(['coolingRecords', furnace], (connection) =>
    readCoolingRecords(connection, furnace, Date.now()),
  );
}

export function useCoolingSettings(
  furnaceId: string,
): [LoadState<CoolingSettings>, UpdateValue<CoolingSettings>] {
  const source = selectFurnaceRecord(COOLING_SETTINGS_TABLE, furnaceId);
  return [useRecord(source), useRecordUpdate(source)];
}
