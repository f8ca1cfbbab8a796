import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchButton } from '@/components/dashboard/tools/SearchButton';
import { NoFurnaceState } from '@/components/furnace/burden/NoFurnaceState';
import { TourRow } from '@/components/learning/tour/TourRow';
import { ActionPlansCard } from '@/components/operations/action-plans/ActionPlansCard';
import { RecentPlans } from '@/components/planners/plans/RecentPlans';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { BackupAlert } from '@/components/system/backup/BackupAlert';
import { AdBanner } from '@/components/system/premium/AdBanner';
import { UpdateBanner } from '@/components/system/update/UpdateBanner';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { FurnaceCard } from './FurnaceCard';

/** It shows its own loading and error states, so that the action plans below it are always reachable. */
function FurnaceList(): ReactElement {
  const { data: furnaces, isError, refetch } = useDatabaseQuery(['furnaces'], listFurnaces);
  if (isError) {
    return (
      <Notice
        tone="red"
        title="Your furnaces could not be read"
        text="Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (!furnaces) return <LoadingState />;
  return (
    <>
      <UnreadableNotice count={furnaces.unreadableCount} />
      {furnaces.records.length === 0 && (
        <NoFurnaceState>
          <TextButton label="Restore from backup" onPress={() => router.push('/restore')} />
        </NoFurnaceState>
      )}
      {furnaces.records.length === 0 && (
        <ListCard>
          <TourRow />
        </ListCard>
      )}
      {furnaces.records.map((furnace) => (
        <FurnaceCard key={furnace.id} furnace={furnace} />
      ))}
    </>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Ironstave" isTabRoot actions={<SearchButton />}>
      <UpdateBanner />
      <BackupAlert />
      <FurnaceList />
      <ActionPlansCard />
      <RecentPlans />
      <AdBanner />
    </Screen>
  );
}
