import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord } from '@/components/storage/useRecord';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { useFurnaceSources } from './TrialContext';

export interface FurnaceProps {
  furnaceBurden: FurnaceBurden;
}

export function useFurnaceBurden(furnaceId: string): LoadState<FurnaceBurden> {
  return useRecord(useFurnaceSources(furnaceId).furnaceBurden);
}

/** Loads the furnace of the route's `furnaceId` for `screen`. `title` heads the loading and error states. */
export function FurnaceRoute({
  title,
  screen: FurnaceScreen,
}: {
  title: string;
  screen: ComponentType<FurnaceProps>;
}): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId: string }>();
  const query = useFurnaceBurden(furnaceId);
  return (
    <QueryScreen title={title} query={query}>
      {(furnaceBurden) => <FurnaceScreen key={furnaceId} furnaceBurden={furnaceBurden} />}
    </QueryScreen>
  );
}
