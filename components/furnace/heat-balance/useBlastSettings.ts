import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { readBlastSettings, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

export function useBlastSettings(furnaceId: string): UseQueryResult<BlastSettings> {
  return useDatabaseQuery(['blastSettings', furnaceId], (connection) =>
    readBlastSettings(connection, furnaceId),
  );
}
