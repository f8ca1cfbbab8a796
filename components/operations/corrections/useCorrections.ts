import { router } from 'expo-router';
import { useDatabaseQuery, type LoadState } from '@/components/storage/useDatabaseQuery';
import {
  readCorrectionRecords,
  type CorrectionRecords,
} from '@/lib/features/operations/corrections/correctionContext';
import { readCorrectionLog, type CorrectionLog } from '@/lib/features/operations/corrections/correctionLog';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';

export function openCorrections(furnaceId: string, kind?: CorrectionKind): void {
  router.push({ pathname: `/furnace/${furnaceId}/corrections`, params: kind ? { kind } : {} });
}

export function useCorrectionRecords(furnaceId: string): LoadState<CorrectionRecords> {
  return useDatabaseQuery(['correctionRecords', furnaceId], (connection) =>
    readCorrectionRecords(connection, furnaceId, Date.now()),
  );
}

/** Returns the recent corrections of a furnace, with the delays and rates that set their pace. */
export function useCorrectionLog(furnaceId: string): LoadState<CorrectionLog> {
  return useDatabaseQuery(['correctionLog', furnaceId], (connection) =>
    readCorrectionLog(connection, furnaceId, Date.now()),
  );
}
