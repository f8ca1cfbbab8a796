import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError, floorToMinute, formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import {
  describeBurdenChange,
  getLastArrivalTime,
  type BurdenChangeLog,
} from '@/lib/features/operations/analyses/burdenChanges';
import { updateRecord } from '@/lib/storage/records';
import { BURDEN_CHANGES_TABLE, type BurdenChange } from '@/lib/storage/tables/operations/burdenChanges';
function BurdenChangeSheet({ change, onClose }: { change: BurdenChange; onClose: () => void }): ReactElement {
  const nowMs = useNow();
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    BURDEN_CHANGES_TABLE,
    change.id,
    'Burden change',
    onClose,
  );
  const [at, setAt] = useState(change.at);
  const timeError = findFutureTimeError(at, nowMs);
  return (
    <EntrySheet
      title="Burden change"
      hasUnsavedInput={at !== change.at}
      writeError={writeError}
      isInvalid={timeError !== null}
      onClose={onClose}
      onSave={() =>
        saveEntry((connection) =>
          updateRecord(connection, BURDEN_CHANGES_TABLE, change.id, (current) => ({ ...current, at })),
        )
      }
      onDelete={deleteEntry}
    >
      <AppText>{describeBurdenChange(change)}</AppText>
      <DateTimeField
        label="First charged"
        modes={['date', 'time']}
        value={new Date(at)}
        onChange={(date) => setAt(toIsoString(floorToMinute(date)))}
        errorMessage={timeError}
      />
      <AppText variant="caption" color="textSecondary">
        Deleting this removes its mark. The burden stays as it is.
      </AppText>
    </EntrySheet>
  );
}

/** The burden changes that reach the tuyeres after `fromMs`, newest first. Each opens for correction. */
export function BurdenChangeList({
  log,
  fromMs,
}: {
  log: BurdenChangeLog;
  fromMs: number;
}): ReactElement | null {
  const nowMs = useNow();
  const [editedChange, setEditedChange] = useState<BurdenChange | null>(null);
  const arrivals = log.changes
    .map((change) => ({ change, arrivalMs: getLastArrivalTime(change, log.delays, nowMs) }))
    .filter(({ arrivalMs }) => arrivalMs > fromMs)
    .reverse();
  if (arrivals.length === 0) return null;
  return (
    <>
      <ListCard>
        {arrivals.map(({ change, arrivalMs }) => (
          <ListRow
            key={change.id}
            icon={arrivalMs > nowMs ? ArrowDownToLine : Layers}
            iconTone={arrivalMs > nowMs ? 'info' : 'neutral'}
            title={describeBurdenChange(change)}
            subtitle={`${arrivalMs > nowMs ? 'Descending. Reaches' : 'At'} the tuyeres from ${formatRelativeTime(arrivalMs, nowMs)}`}
            onPress={() => setEditedChange(change)}
          />
        ))}
      </ListCard>
      {editedChange && <BurdenChangeSheet change={editedChange} onClose={() => setEditedChange(null)} />}
    </>
  );
}
