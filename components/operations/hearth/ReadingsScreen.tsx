import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LogList } from '@/components/storage/LogList';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StatusChip } from '@/components/ui/StatusChip';
import { convertProse } from '@/lib/display/convertProse';
import { formatDateTime, formatTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { deleteReading } from '@/lib/features/operations/hearth/hearthEntries';
import { selectHearthReadings, type HearthReading } from '@/lib/storage/tables/operations/hearthReadings';

/** A past reading is never green, so that it cannot be mistaken for the present state. */
function ReadingRow({ reading, onDelete }: { reading: HearthReading; onDelete: () => void }): ReactElement {
  const levels = `Iron ${formatQuantity(reading.levelM, 2, 'm')} · slag ${formatQuantity(reading.slagLayerM, 2, 'm')}`;
  const inputs = `${formatQuantity(reading.productionTph, 0, 't/h')} · dry at ${formatTime(reading.lastCastEnd)} · ${formatQuantity(reading.tappedT, 0, 't')} tapped`;
  return (
    <ListRow
      title={formatDateTime(reading.createdAt)}
      subtitle={`${levels}\n${inputs}`}
      control={
        <IconButton
          label={`Delete the reading of ${formatDateTime(reading.createdAt)}`}
          icon={Trash}
          onPress={onDelete}
        />
      }
      trailing={
        <StatusChip
          tone={reading.status === 'green' ? 'neutral' : reading.status}
          label={formatQuantity(reading.levelPct, 0, '%')}
        />
      }
    />
  );
}

export function ReadingsScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const log = usePagedLog(selectHearthReadings(furnace.id));
  const writeDatabase = useDatabaseWrite();
  const [readingToDelete, setReadingToDelete] = useState<HearthReading | null>(null);
  const hasReadings = Boolean(log.data?.records.length);

  function confirmDeletion(reading: HearthReading): void {
    setReadingToDelete(null);
    void writeDatabase((connection) => deleteReading(connection, reading), reading.id);
  }

  return (
    <Screen title="Saved readings" subtitle={furnace.name} isScrollable={false}>
      <LogList
        log={log}
        header={
          hasReadings && (
            <AppText color="textSecondary">Each level is as it was estimated at that time.</AppText>
          )
        }
        renderRow={(reading) => <ReadingRow reading={reading} onDelete={() => setReadingToDelete(reading)} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No readings yet"
            message={convertProse(
              'A reading is saved whenever you change the production, the last cast end or the tonnes tapped.',
            )}
          />
        }
      />
      {readingToDelete && (
        <ConfirmSheet
          title="Delete this reading?"
          message="A production rate that was typed with it is deleted too, and the earlier rate applies again."
          confirmLabel="Delete"
          onConfirm={() => confirmDeletion(readingToDelete)}
          onClose={() => setReadingToDelete(null)}
        />
      )}
    </Screen>
  );
}
