import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { SampleNotice } from '@/components/dashboard/sample/SampleNotice';
import { OpenReceivedFileRow } from '@/components/dashboard/sharing/SharingActions';
import { NoFurnaceState } from '@/components/furnace/burden/NoFurnaceState';
import { TourRow } from '@/components/learning/tour/TourRow';
import { useOpenIncidents } from '@/components/operations/action-plans/incidentQueries';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useMinuteQueries } from '@/components/storage/useMinuteQuery';
import { useBackupAlert } from '@/components/system/backup/useBackupAlert';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import type { StatusLabel } from '@/lib/display/figures';
import { listAttentionItems } from '@/lib/features/dashboard/home/attention';
import { describeFurnaceStatus } from '@/lib/features/dashboard/home/furnaceSummary';
import { createEmptyOverview, readFurnaceOverview } from '@/lib/features/dashboard/home/readFurnaceOverview';
import type { Database } from '@/lib/storage/database';
import type { RecordList } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { AttentionSection } from './AttentionSection';
import { FurnaceCard } from './FurnaceCard';
import { FurnaceRow } from './FurnaceRow';
import { HomeColumns } from './HomeColumns';
import { ShiftActions } from './ShiftActions';

const UPDATING_STATUS: StatusLabel = { tone: 'neutral', label: 'Updating' };

function EmptyHome(): ReactElement {
  return (
    <>
      <NoFurnaceState>
        <TextButton label="Restore from backup" onPress={() => router.push('/restore')} />
      </NoFurnaceState>
      <ListCard>
        <OpenReceivedFileRow />
        <TourRow />
      </ListCard>
    </>
  );
}

/** Home under its header. An open incident and the backup are reported even while no furnace can be shown. */
export function HomeContent({
  query,
}: {
  query: LoadState<RecordList<Furnace> & { selectedFurnace: Furnace | null }>;
}): ReactElement {
  const { patchPreferences } = usePreferences();
  const incidents = useOpenIncidents();
  const backupAlert = useBackupAlert();
  const furnaces = query.isError ? null : query.data;
  const records = furnaces?.records ?? [];
  const results = useMinuteQueries(
    records.map((furnace) => ({
      queryKey: ['furnaceOverview', furnace.id],
      readValue: (database: Database, nowMs: number) => readFurnaceOverview(database, furnace, nowMs),
    })),
  );
  const overviews = records.map((furnace, index) => ({
    ...(results[index].data ?? createEmptyOverview(furnace)),
    furnace,
  }));
  const selected = overviews.find(({ furnace }) => furnace.id === furnaces?.selectedFurnace?.id);
  const items = listAttentionItems({
    overviews,
    incidents,
    backupAlert,
    selectedFurnaceId: selected?.furnace.id,
  });
  const attention = (
    <AttentionSection
      items={items}
      isComplete={results.every(({ isCurrent }) => isCurrent)}
      hasSeveralFurnaces={overviews.length > 1}
    />
  );

  if (!furnaces || !selected) {
    return (
      <>
        {query.isError && (
          <Notice
            tone="red"
            title="Your furnaces could not be read"
            text="Nothing has been changed or deleted."
            action={{ label: 'Try again', onPress: () => void query.refetch() }}
          />
        )}
        {!furnaces && !query.isError && <LoadingState />}
        <UnreadableNotice count={furnaces?.unreadableCount ?? 0} />
        {items.length > 0 && attention}
        {furnaces && <EmptyHome />}
      </>
    );
  }

  return (
    <HomeColumns overview={selected}>
      <UnreadableNotice count={furnaces.unreadableCount} />
      {overviews.map((overview, index) => {
        const { furnace, furnaceBurden } = overview;
        const status = results[index].isCurrent
          ? describeFurnaceStatus(overview, incidents)
          : UPDATING_STATUS;
        return overview === selected ? (
          <Fragment key={furnace.id}>
            <FurnaceCard overview={overview} status={status} />
            {furnaceBurden && <ShiftActions furnaceBurden={furnaceBurden} />}
          </Fragment>
        ) : (
          <FurnaceRow
            key={furnace.id}
            overview={overview}
            status={status}
            onSelect={() => patchPreferences({ selectedFurnaceId: furnace.id })}
          />
        );
      })}
      {attention}
      <SampleNotice furnace={selected.furnace} />
    </HomeColumns>
  );
}
