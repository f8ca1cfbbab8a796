import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { listOpenIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';

export function useOpenIncidents(): Incident[] {
  return useDatabaseQuery(['openIncidents'], listOpenIncidents).data?.records ?? [];
}

export function useFurnaceName(furnaceId: string | null): string | undefined {
  const { data: furnaces } = useDatabaseQuery(['furnaces'], listFurnaces);
  return furnaces?.records.find((furnace) => furnace.id === furnaceId)?.name;
}
