import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError, floorToMinute, formatRelativeDay, toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { READING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';
import { updateRecord } from '@/lib/storage/records';
import { HEARTH_ENTRIES_TABLE, type HearthEntry } from '@/lib/storage/tables/operations/hearthEntries';

const ENTRY_TITLES: Record<HearthEntry['kind'], string> = {
  dry: 'Cast ended dry',
  iron: 'Iron tapped',
  slag: 'Slag tapped',
  stopped: 'Furnace stopped',
  unfollowed: 'Not followed',
};

function HearthEntrySheet({
  initialEntry,
  onClose,
}: {
  initialEntry: HearthEntry;
  onClose: () => void;
}): ReactElement {
  const nowMs = useNow();
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    HEARTH_ENTRIES_TABLE,
    initialEntry.id,
    'Entry',
    onClose,
  );
  const [patch, setPatch] = useState<Partial<HearthEntry>>({});
  const { id, kind, at, massT } = { ...initialEntry, ...patch };
  const isMass = kind === 'iron' || kind === 'slag';
  const timeError = findFutureTimeError(at, nowMs);
  return (
    <EntrySheet
      title={ENTRY_TITLES[kind]}
      hasUnsavedInput={Object.keys(patch).length > 0}
      writeError={writeError}
      isInvalid={isMass ? massT === null : timeError !== null}
      onClose={onClose}
      onSave={() =>
        saveEntry((connection) =>
          updateRecord(connection, HEARTH_ENTRIES_TABLE, id, (current) => ({ ...current, ...patch })),
        )
      }
      onDelete={deleteEntry}
    >
      {isMass ? (
        <NumberField
          definition={kind === 'iron' ? READING_INPUTS.tappedT : READING_INPUTS.slagTappedT}
          value={massT}
          defaultValue={null}
          onChange={(value) => setPatch({ massT: value })}
        />
      ) : (
        <DateTimeField
          label="Time"
          modes={['date', 'time']}
          value={new Date(at)}
          onChange={(date) => setPatch({ at: toIsoString(floorToMinute(date)) })}
          errorMessage={timeError}
        />
      )}
      <AuthorLine table={HEARTH_ENTRIES_TABLE} id={id} />
    </EntrySheet>
  );
}

/** A typed entry, which opens for correction. `isSuperseded` marks a mass that the cast log has replaced. */
export function HearthEntryRow({
  entry,
  isSuperseded,
}: {
  entry: HearthEntry;
  isSuperseded?: boolean;
}): ReactElement {
  const nowMs = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const mass = entry.massT === null ? '' : `: ${formatQuantity(entry.massT, 0, 't')}`;
  const time = `${formatTime(entry.at)} ${formatRelativeDay(entry.at, nowMs)}`;
  return (
    <>
      <ListRow
        title={ENTRY_TITLES[entry.kind] + mass}
        subtitle={mass ? `Since the dry cast, at ${time}` : time}
        trailing={isSuperseded && <StatusChip tone="neutral" label="Replaced" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <HearthEntrySheet initialEntry={entry} onClose={() => setIsEditing(false)} />}
    </>
  );
}
