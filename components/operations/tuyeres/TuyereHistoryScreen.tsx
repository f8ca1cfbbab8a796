import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useUndoableWrite } from '@/components/forms/useUndoableWrite';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LogList } from '@/components/storage/LogList';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { formatDateTime } from '@/lib/display/formatDate';
import { OBSERVATION_STATUSES, TUYERE_OBSERVATIONS } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { OBSERVATION_LABELS } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { captureRecord } from '@/lib/storage/captureRecord';
import {
  deleteObservations,
  listRoundLogs,
  selectTuyereRounds,
  TUYERE_ROUNDS_TABLE,
  type TuyereLog,
} from '@/lib/storage/tables/operations/tuyereRounds';
import { OBSERVATION_ICONS } from './observationIcons';

function describeEntry(logs: readonly TuyereLog[]): string {
  if (logs.length === 1) return `Tuyere ${logs[0].tuyereNo} · ${OBSERVATION_LABELS[logs[0].observation]}`;
  const counts = TUYERE_OBSERVATIONS.flatMap((observation) => {
    const count = logs.filter((log) => log.observation === observation).length;
    return count > 0 ? `${count} ${observation}` : [];
  });
  return `Round · ${counts.join(', ')}`;
}

function EntryRow({
  logs,
  onDelete,
}: {
  logs: TuyereLog[];
  onDelete: (logs: TuyereLog[]) => void;
}): ReactElement | null {
  const log = logs.find(({ observation }) => observation !== 'bright') ?? logs.at(0);
  if (!log) return null;
  return (
    <ListRow
      icon={OBSERVATION_ICONS[log.observation]}
      iconTone={OBSERVATION_STATUSES[log.observation] ?? 'neutral'}
      title={describeEntry(logs)}
      subtitle={[formatDateTime(log.at), ...logs.map(({ note }) => note)].filter(Boolean).join('\n')}
      control={
        <IconButton label={`Delete ${describeEntry(logs)}`} icon={Trash} onPress={() => onDelete(logs)} />
      }
    />
  );
}

/** The log of the route's `tuyereNo`, or without one of every tuyere, including those beyond the current count. */
export function TuyereHistoryScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const tuyereNo = Number(useLocalSearchParams<{ tuyereNo?: string }>().tuyereNo) || null;
  const writeWithUndo = useUndoableWrite();
  const log = usePagedLog(selectTuyereRounds(furnace.id, tuyereNo));
  const [entryToDelete, setEntryToDelete] = useState<TuyereLog[] | null>(null);

  function deleteEntry(logs: TuyereLog[]): void {
    const [{ roundId }] = logs;
    setEntryToDelete(null);
    void writeWithUndo(
      (connection) =>
        deleteObservations(
          connection,
          roundId,
          logs.map((log) => log.tuyereNo),
        ),
      { text: 'Observation deleted', capture: captureRecord(TUYERE_ROUNDS_TABLE, roundId) },
      roundId,
    );
  }

  return (
    <Screen
      title={tuyereNo ? `Tuyere ${tuyereNo} history` : 'Tuyere history'}
      subtitle={furnace.name}
      isScrollable={false}
    >
      <LogList
        log={log}
        renderRow={(round) => (
          <EntryRow
            logs={listRoundLogs(round).filter((entry) => tuyereNo === null || entry.tuyereNo === tuyereNo)}
            onDelete={setEntryToDelete}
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
          title={entryToDelete.length > 1 ? 'Delete this round?' : 'Delete this observation?'}
          message={`${describeEntry(entryToDelete)}, ${formatDateTime(entryToDelete[0].at)}. `}
          confirmLabel="Delete"
          onConfirm={() => deleteEntry(entryToDelete)}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </Screen>
  );
}
