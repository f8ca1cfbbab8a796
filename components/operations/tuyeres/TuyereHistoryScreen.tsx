import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LogList } from '@/components/storage/LogList';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { formatDateTime } from '@/lib/display/formatDate';
import { OBSERVATION_STATUSES } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { OBSERVATION_LABELS } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { deleteRecord } from '@/lib/storage/records';
import {
  selectTuyereLogs,
  TUYERE_LOGS_TABLE,
  type TuyereLog,
} from '@/lib/storage/tables/operations/tuyereLogs';
import { OBSERVATION_ICONS } from './observationIcons';

function describeEntry({ tuyereNo, observation }: TuyereLog): string {
  return `Tuyere ${tuyereNo} · ${OBSERVATION_LABELS[observation]}`;
}

/** The log of the route's `tuyereNo`, or without one of every tuyere, including those beyond the current count. */
export function TuyereHistoryScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const tuyereNo = Number(useLocalSearchParams<{ tuyereNo?: string }>().tuyereNo) || null;
  const writeDatabase = useDatabaseWrite();
  const log = usePagedLog(selectTuyereLogs(furnace.id, tuyereNo));
  const [entryToDelete, setEntryToDelete] = useState<TuyereLog | null>(null);

  function deleteEntry({ id }: TuyereLog): void {
    setEntryToDelete(null);
    void writeDatabase((connection) => deleteRecord(connection, TUYERE_LOGS_TABLE, id));
  }

  return (
    <Screen
      title={tuyereNo ? `Tuyere ${tuyereNo} history` : 'Tuyere history'}
      subtitle={furnace.name}
      isScrollable={false}
    >
      <LogList
        log={log}
        renderRow={(entry) => (
          <ListRow
            icon={OBSERVATION_ICONS[entry.observation]}
            iconTone={OBSERVATION_STATUSES[entry.observation] ?? 'neutral'}
            title={describeEntry(entry)}
            subtitle={[formatDateTime(entry.at), entry.note].filter(Boolean).join('\n')}
            control={
              <IconButton
                label={`Delete ${describeEntry(entry)}`}
                icon={Trash}
                onPress={() => setEntryToDelete(entry)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Eye}
            title="No observations yet"
            message="Go back and record a round. Every observation is kept here."
          />
        }
      />
      {entryToDelete && (
        <ConfirmSheet
          title="Delete this observation?"
          message={`${describeEntry(entryToDelete)}, ${formatDateTime(entryToDelete.at)}. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteEntry(entryToDelete)}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </Screen>
  );
}
