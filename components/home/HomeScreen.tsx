import type { ReactElement } from 'react';
import { NoFurnaceState } from '@/components/furnace/NoFurnaceState';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Screen } from '@/components/ui/Screen';
import { listFurnaces } from '@/lib/storage/tables/furnaces';
import { FurnaceCard } from './FurnaceCard';

const TITLE = 'Ironstave';

export function HomeScreen(): ReactElement {
  const query = useDatabaseQuery(['furnaces'], listFurnaces);
  return (
    <QueryScreen title={TITLE} isTabRoot query={query}>
      {({ records: furnaces, unreadableCount }) => (
        <Screen title={TITLE} isTabRoot>
          <UnreadableNotice count={unreadableCount} />
          {furnaces.length === 0 && <NoFurnaceState />}
          {furnaces.map((furnace) => (
            <FurnaceCard key={furnace.id} furnace={furnace} />
          ))}
        </Screen>
      )}
    </QueryScreen>
  );
}
