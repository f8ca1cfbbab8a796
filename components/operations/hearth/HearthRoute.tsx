import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useFurnaceBurden, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import type { HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { useHearthLog } from './useHearthStatus';

export interface HearthProps extends FurnaceProps {
  log: HearthLog;
}

/** Loads the route's furnace and its hearth log, and renders `screen`. */
export function HearthRoute({
  title,
  screen: HearthScreen,
}: {
  title: string;
  screen: ComponentType<HearthProps>;
}): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId: string }>();
  const furnaceQuery = useFurnaceBurden(furnaceId);
  const logQuery = useHearthLog(furnaceId);
  return (
    <QueryScreen title={title} query={furnaceQuery}>
      {(furnaceBurden) => (
        <QueryScreen title={title} query={logQuery}>
          {(log) => <HearthScreen key={furnaceId} furnaceBurden={furnaceBurden} log={log} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

export interface CastControlsProps {
  furnaceId: string;
  log: HearthLog;
  evaluation: HearthEvaluation;
}
