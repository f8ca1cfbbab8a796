import Binoculars from 'lucide-react-native/icons/binoculars';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { TextField } from '@/components/forms/TextField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { useUndoableWrite } from '@/components/forms/useUndoableWrite';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { CheckMark } from '@/components/ui/SelectionRows';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/components/ui/useNow';
import { toIsoString } from '@/lib/display/clockTime';
import { formatDayTime } from '@/lib/display/formatDate';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { isWatchItemDone } from '@/lib/features/operations/handover/shiftLog';
import type { Shift } from '@/lib/features/operations/shifts/shifts';
import { captureRecord } from '@/lib/storage/captureRecord';
import { createId } from '@/lib/storage/createId';
import { saveRecord, updateRecord } from '@/lib/storage/records';
import { WATCH_ITEMS_TABLE, type WatchItem } from '@/lib/storage/tables/operations/watchItems';
const MAX_TEXT_LENGTH = 200;

function WatchItemSheet({ item, onClose }: { item: WatchItem; onClose: () => void }): ReactElement {
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    WATCH_ITEMS_TABLE,
    item.id,
    'Watch item',
    onClose,
  );
  const [text, setText] = useState(item.text);
  const isNew = item.text === '';
  const saveItem = (): void => {
    if (text.trim() !== '')
      saveEntry((connection) => saveRecord(connection, WATCH_ITEMS_TABLE, { ...item, text: text.trim() }));
  };
  return (
    <EntrySheet
      title={isNew ? 'Add to the watch list' : 'Edit watch item'}
      hasUnsavedInput={text !== item.text}
      writeError={writeError}
      isInvalid={text.trim() === ''}
      onClose={onClose}
      onSave={saveItem}
      onDelete={isNew ? undefined : deleteEntry}
    >
      <TextField
        label="What to watch"
        placeholder="Tuyere 14 looks dull"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveItem}
        maxLength={MAX_TEXT_LENGTH}
        errorMessage={
          text.length >= MAX_TEXT_LENGTH ? `An item holds up to ${MAX_TEXT_LENGTH} characters.` : null
        }
        returnKeyType="done"
        autoFocus={isNew}
      />
      <AuthorLine table={WATCH_ITEMS_TABLE} id={item.id} />
    </EntrySheet>
  );
}

interface WatchListProps {
  furnaceId: string;
  shift: Shift;
  items: readonly WatchItem[];
}

/** Returns the current time, or the last moment of `shift` once it has ended. */
function getEntryTime(shift: WatchListProps['shift']): string {
  return toIsoString(Math.min(Date.now(), shift.endMs - 1));
}

/** What the next shift should watch. An item is handed on until it is ticked off. */
export function WatchList({ furnaceId, shift, items }: WatchListProps): ReactElement | null {
  const nowMs = useNow();
  const writeWithUndo = useUndoableWrite();
  const [editedItem, setEditedItem] = useState<WatchItem | null>(null);
  // The shift that has just ended is still being handed over. An older one is history.
  const isEditable = nowMs < shift.endMs + (shift.endMs - shift.startMs);

  function setDone({ id }: WatchItem, isDone: boolean): void {
    const closedAt = isDone ? getEntryTime(shift) : null;
    void writeWithUndo(
      (connection) =>
        updateRecord(connection, WATCH_ITEMS_TABLE, id, (current) => ({ ...current, closedAt })),
      {
        text: isDone ? 'Ticked off' : 'Back on the watch list',
        capture: captureRecord(WATCH_ITEMS_TABLE, id),
      },
      id,
    );
  }

  if (!isEditable && items.length === 0) return null;
  return (
    <Section
      title="Watch list"
      trailing={
        isEditable && (
          <TextButton
            label="Add"
            accessibilityLabel="Add to the watch list"
            onPress={() =>
              setEditedItem({
                id: createId(),
                furnaceId,
                text: '',
                createdAt: getEntryTime(shift),
                closedAt: null,
              })
            }
          />
        )
      }
    >
      <ListCard>
        {items.map((item) => {
          const isDone = isWatchItemDone(item, shift);
          return (
            <Row key={item.id} style={styles.row}>
              <Touchable
                role="checkbox"
                aria-label={item.text}
                aria-checked={isDone}
                disabled={!isEditable}
                onPress={() => setDone(item, !isDone)}
                style={styles.check}
              >
                <CheckMark isChecked={isDone} />
                <Column shouldFill>
                  <AppText variant="bodyStrong">{item.text}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {isDone ? 'Done in this shift' : `Since ${formatDayTime(item.createdAt)}`}
                  </AppText>
                </Column>
              </Touchable>
              <IconButton label={`Edit “${item.text}”`} icon={Pencil} onPress={() => setEditedItem(item)} />
            </Row>
          );
        })}
        {items.length === 0 && (
          <ListRow
            icon={Binoculars}
            title="Nothing to watch"
            subtitle="An item is handed on until it is ticked off"
          />
        )}
      </ListCard>
      {editedItem && <WatchItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
  check: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.large,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
