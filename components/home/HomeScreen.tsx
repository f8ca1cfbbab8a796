import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupAlert } from '@/components/backup/BackupAlert';
import { NoFurnaceState } from '@/components/furnace/NoFurnaceState';
import { AdBanner } from '@/components/premium/AdBanner';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { TextButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { UpdateBanner } from '@/components/update/UpdateBanner';
import { listFurnaces } from '@/lib/storage/tables/furnaces';
import { FurnaceCard } from './FurnaceCard';

const TITLE = 'Ironstave';

export function HomeScreen(): ReactElement {
  const query = useDatabaseQuery(['furnaces'], listFurnaces);
  return (
    <QueryScreen title={TITLE} isTabRoot query={query}>
      {({ records: furnaces, unreadableCount }) => (
        <Screen title={TITLE} isTabRoot>
          <UpdateBanner />
          <BackupAlert />
          <UnreadableNotice count={unreadableCount} />
          {furnaces.length === 0 && (
            <NoFurnaceState>
              <TextButton label="Restore from backup" onPress={() => router.push('/restore')} />
            </NoFurnaceState>
          )}
          {furnaces.map((furnace) => (
            <FurnaceCard key={furnace.id} furnace={furnace} />
          ))}
          <AdBanner />
        </Screen>
      )}
    </QueryScreen>
  );
}
