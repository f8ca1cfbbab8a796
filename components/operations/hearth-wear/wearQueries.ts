import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import {
  readWearRecords,
  withIndexUpdate,
  type WearRecords,
} from '@/lib/features/operations/hearth-wear/wearRecords';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

export function useWearRecords(furnace: Furnace): LoadState<WearRecords> {
  return useDatabaseQuery(['wearRecords', furnace], (connection) =>
    readWearRecords(connection, furnace, Date.now()),
  );
}

/** Returns the write function for the tables of hearth wear. */
export function useWearWrite(furnace: Furnace, onSuccess: () => void): ReturnType<typeof useEntryWrite> {
  const { writeError, writeEntry } = useEntryWrite(onSuccess);
  return { writeError, writeEntry: (operation) => writeEntry(withIndexUpdate(furnace, operation)) };
}
