import { useLocalSearchParams } from 'expo-router';
import Droplets from 'lucide-react-native/icons/droplets';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LogList } from '@/components/storage/LogList';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { buildRecord, getKeys } from '@/lib/core/records';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatEnteredQuantity, formatQuantity } from '@/lib/display/formatNumber';
import { describeLoop } from '@/lib/features/operations/cooling/coolingFigures';
import { evaluateCooling } from '@/lib/features/operations/cooling/evaluateCooling';
import type { LoopEvaluation } from '@/lib/features/operations/cooling/evaluateLoop';
import type { CoolingRecords } from '@/lib/features/operations/cooling/readCoolingRecords';
import { LOOP_READING_INPUTS } from '@/lib/features/operations/cooling/waterSupplyInputs';
import { createId } from '@/lib/storage/createId';
import { selectLoopReadings, type StoredLoopReading } from '@/lib/storage/tables/operations/coolingRounds';
import { useCoolingRecords } from './coolingQueries';
import { LoopCard } from './LoopCard';
import { LoopReadingSheet, type LoopReadingDraft } from './LoopReadingSheet';
import { LoopSheet, type LoopDraft } from './LoopSheet';

const TITLE = 'Leak balance';

function describeReading({ values, isRestart, isBlastOff, hasLeakSigns, note }: StoredLoopReading): string {
  const formatEntry = (key: 'levelMm' | 'makeUpTotalM3'): string =>
    formatEnteredQuantity(values[key], LOOP_READING_INPUTS[key]);
  const figures = `Level ${formatEntry('levelMm')} · meter ${formatEntry('makeUpTotalM3')} · ${formatQuantity((values.supplyC + values.returnC) / 2, 1, '°C')}`;
  return [
    figures,
    hasLeakSigns && 'H₂ rising, or a wet tuyere',
    isBlastOff && 'Blast off',
    isRestart && 'Balance started again',
    note,
  ]
    .filter(Boolean)
    .join('\n');
}

/** A new reading keeps the signs of the last one, so that they are cleared only on purpose. */
function createReadingDraft(furnaceId: string, { loop, readings }: LoopEvaluation): LoopReadingDraft {
  const { hasLeakSigns = false, isBlastOff = false } = readings.at(-1) ?? {};
  const values = buildRecord(getKeys(LOOP_READING_INPUTS), () => null);
  return {
    id: createId(),
    furnaceId,
    loopId: loop.id,
    at: new Date().toISOString(),
    values,
    hasLeakSigns,
    isBlastOff,
    isRestart: false,
    note: '',
  };
}

interface LoopLogProps {
  furnaceId: string;
  evaluation: LoopEvaluation;
  onEditLoop: () => void;
  onEditReading: (reading: LoopReadingDraft) => void;
}

function LoopLog({ furnaceId, evaluation, onEditLoop, onEditReading }: LoopLogProps): ReactElement {
  const { loop, readings } = evaluation;
  const log = usePagedLog(selectLoopReadings(furnaceId, loop.id));
  const header = (
    <>
      <LoopCard evaluation={evaluation} furnaceId={furnaceId} />
      <ListCard>
        <ListRow icon={Pencil} title={loop.name} subtitle={describeLoop(evaluation)} onPress={onEditLoop} />
      </ListCard>
    </>
  );
  return (
    <LogList
      log={log}
      header={header}
      title={readings.length > 0 ? 'Readings' : undefined}
      renderRow={(reading) => (
        <ListRow
          title={formatDateTime(reading.at)}
          subtitle={describeReading(reading)}
          onPress={() => onEditReading(reading)}
        />
      )}
      emptyState={
        <EmptyState
          title="No readings yet"
          message="Read the tank level, the make-up meter and both temperatures once a shift."
        />
      }
    />
  );
}

function Loops({ records }: { records: CoolingRecords }): ReactElement {
  const nowMs = useNow();
  const { furnace, settings } = records;
  const [loopId, setLoopId] = useState(useLocalSearchParams<{ loopId?: string }>().loopId);
  const [loopDraft, setLoopDraft] = useState<LoopDraft | null>(null);
  const [readingDraft, setReadingDraft] = useState<LoopReadingDraft | null>(null);
  const { loops } = evaluateCooling(records, nowMs);
  const evaluation = loops.find(({ loop }) => loop.id === loopId) ?? loops.at(0);

  function addLoop(): void {
    const id = createId();
    setLoopDraft({
      id,
      name: loops.length === 0 ? 'Stave loop' : '',
      volumeM3: null,
      tankAreaM2: null,
      normalLossKgPerH: null,
    });
    setLoopId(id);
  }

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      isWide={Boolean(evaluation)}
      isScrollable={!evaluation}
      actions={evaluation && <IconButton label="Add a loop" icon={Plus} onPress={addLoop} />}
      toolbar={
        loops.length > 1 && (
          <ChoiceChips
            label="Loop"
            isScrollable
            choices={loops.map(({ loop }) => ({ value: loop.id, label: loop.name }))}
            value={evaluation?.loop.id ?? null}
            onChange={setLoopId}
          />
        )
      }
      footer={
        evaluation && (
          <Button
            label="New reading"
            icon={Plus}
            size="large"
            shouldFill
            onPress={() => setReadingDraft(createReadingDraft(furnace.id, evaluation))}
          />
        )
      }
    >
      {evaluation ? (
        <LoopLog
          key={evaluation.loop.id}
          furnaceId={furnace.id}
          evaluation={evaluation}
          onEditLoop={() => setLoopDraft(evaluation.loop)}
          onEditReading={setReadingDraft}
        />
      ) : (
        <EmptyState
          icon={Droplets}
          title="Balance a closed loop"
          message="Warming water expands and hides a leak from the make-up meter. A mass balance finds it. It does not apply to an open circuit."
        >
          <Button label="Add a loop" size="large" onPress={addLoop} />
        </EmptyState>
      )}
      {loopDraft && (
        <LoopSheet settings={settings} initialDraft={loopDraft} onClose={() => setLoopDraft(null)} />
      )}
      {readingDraft && (
        <LoopReadingSheet
          readings={evaluation?.readings ?? []}
          initialDraft={readingDraft}
          onClose={() => setReadingDraft(null)}
        />
      )}
    </Screen>
  );
}

export function LoopScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useCoolingRecords(furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) => <Loops records={records} />}
    </QueryScreen>
  );
}
