import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateTime } from '@/lib/display/formatDate';
import type { WearSetup } from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import { describeWearEvent } from '@/lib/features/operations/hearth-wear/wearFigures';
import { withIndexUpdate } from '@/lib/features/operations/hearth-wear/wearRecords';
import { deleteRecord } from '@/lib/storage/records';
import { WEAR_EVENTS_TABLE, type WearEvent } from '@/lib/storage/tables/operations/wearRounds';

const WITHDRAWAL_TEXTS = {
  measurement: 'The remaining carbon is worked out again without it, and may rise.',
  repair: 'The readings before it count again.',
  exclusion: 'The excluded readings count again.',
};

/** The `events`, newest first. A measurement, repair or exclusion that was entered by mistake can be deleted. */
export function WearEventList({
  setup,
  events,
}: {
  setup: WearSetup;
  events: readonly WearEvent[];
}): ReactElement {
  const [request, setRequest] = useState<{ id: string; title: string; message: string } | null>(null);
  const writeDatabase = useDatabaseWrite();

  function deleteEvent(id: string): void {
    setRequest(null);
    void writeDatabase(
      withIndexUpdate(setup.furnace, (connection) => deleteRecord(connection, WEAR_EVENTS_TABLE, id)),
      id,
    );
  }

  function renderEvent(event: WearEvent): ReactElement {
    const { title, details } = describeWearEvent(event, setup.points);
    const message = 'pointKeys' in event && WITHDRAWAL_TEXTS[event.kind];
    return (
      <ListRow
        key={event.id}
        title={title}
        subtitle={[formatDateTime(event.at), details].filter(Boolean).join('\n')}
        control={
          message ? (
            <IconButton
              label={`Delete ${title}`}
              icon={Trash}
              onPress={() => setRequest({ id: event.id, title, message })}
            />
          ) : undefined
        }
      />
    );
  }

  return (
    <>
      <ListCard>{[...events].reverse().map(renderEvent)}</ListCard>
      {request && (
        <ConfirmSheet
          title={`Delete “${request.title}”?`}
          message={request.message}
          confirmLabel="Delete"
          onConfirm={() => deleteEvent(request.id)}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}
