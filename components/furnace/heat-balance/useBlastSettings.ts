import { useFurnaceSources } from '@/components/furnace/setup/TrialContext';
import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord } from '@/components/storage/useRecord';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

export function useBlastSettings(furnaceId: string): LoadState<BlastSettings> {
  return useRecord(useFurnaceSources(furnaceId).blastSettings);
}
