import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemMenu } from '@/components/ui/ItemMenu';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { describeSavedPeriod } from '@/lib/features/furnace/periods/comparisonFigures';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
import { OPERATING_PERIODS_TABLE, type OperatingPeriod } from '@/lib/storage/tables/furnace/operatingPeriods';
import { useOperatingPeriods } from './useOperatingPeriods';

const TITLE = 'Saved periods';

function SavedPeriodRow({ period }: { period: OperatingPeriod }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  return (
    <ListRow
      title={period.name}
      subtitle={describeSavedPeriod(period)}
      control={
        <ItemMenu
          name={period.name}
          deleteMessage="Its operating data is deleted. A comparison or calibration that loaded it keeps its own copy."
          onRename={(name) =>
            void writeDatabase((connection) =>
              saveRecord(connection, OPERATING_PERIODS_TABLE, { ...period, name }),
            )
          }
          onDelete={() =>
            void writeDatabase(
              (connection) => deleteRecord(connection, OPERATING_PERIODS_TABLE, period.id),
              period.id,
            )
          }
        />
      }
    />
  );
}

export function SavedPeriodsScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useOperatingPeriods(furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ records, unreadableCount }) => (
        <Screen title={TITLE} subtitle={furnace.name} isScrollable={false}>
          <VirtualList
            items={records}
            renderRow={(period) => <SavedPeriodRow period={period} />}
            header={unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
            emptyState={
              <EmptyState
                icon={CalendarRange}
                title="No saved periods"
                message="Type a week or a month into the comparison and press Save above its column. You can then load it into any comparison or calibration."
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
