import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { RoundLogRow } from '@/components/operations/cooling/RoundLogRow';
import { LogList } from '@/components/storage/LogList';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { SegmentedControl } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatCount } from '@/lib/display/formatNumber';
import { countReadItems } from '@/lib/features/operations/cooling/roundForm';
import { getWearRoutes } from '@/lib/features/operations/hearth-wear/wearLabels';
import type { WearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { selectRounds } from '@/lib/storage/tables/operations/roundRecords';
import { WEAR_ROUNDS_TABLE, type WearRound } from '@/lib/storage/tables/operations/wearRounds';
import { WearEventList } from './WearEventList';
import { useWearRecords } from './wearQueries';

const TITLE = 'Hearth wear history';
const VIEW_CHOICES = [
  { value: 'rounds', label: 'Rounds' },
  { value: 'events', label: 'Records' },
];

function HistoryViews({ records }: { records: WearRecords }): ReactElement {
  const { furnace, events } = records;
  const [view, setView] = useState('rounds');
  const log = usePagedLog(selectRounds(WEAR_ROUNDS_TABLE, furnace.id));
  const route = getWearRoutes(furnace.id).round;
  const describeRound = (round: WearRound): string =>
    `${round.coversUntil ? 'Past highs, ' : ''}${formatCount(countReadItems(round), 'point')}`;
  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      isScrollable={view === 'events'}
      contentKey={view}
      toolbar={<SegmentedControl label="Show" choices={VIEW_CHOICES} value={view} onChange={setView} />}
    >
      {view === 'rounds' && (
        <LogList
          log={log}
          renderRow={(round) => <RoundLogRow round={round} summary={describeRound(round)} route={route} />}
          emptyState={
            <EmptyState
              icon={History}
              title="No rounds yet"
              message="Every round that you enter or import is listed here, and is never archived."
            />
          }
        />
      )}
      {view === 'events' &&
        (events.length > 0 ? (
          <WearEventList setup={records} events={events} />
        ) : (
          <EmptyState
            icon={History}
            title="No records yet"
            message="Open a point to record a measured thickness, a repair or an exclusion."
          />
        ))}
    </Screen>
  );
}

export function WearHistoryScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useWearRecords(furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) => <HistoryViews records={records} />}
    </QueryScreen>
  );
}
