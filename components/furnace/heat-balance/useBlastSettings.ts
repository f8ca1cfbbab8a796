import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord } from '@/components/storage/useRecord';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import { BLAST_SETTINGS_TABLE, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

export function useBlastSettings(furnaceId: string): LoadState<BlastSettings> {
  return useRecord(selectFurnaceRecord(BLAST_SETTINGS_TABLE, furnaceId));
}
