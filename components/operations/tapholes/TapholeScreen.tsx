import { useLocalSearchParams } from 'expo-router';
import Drill from 'lucide-react-native/icons/drill';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useShiftSettings } from '@/components/operations/shifts/shiftQueries';
import { TapholeSelector } from '@/components/operations/shifts/TapholeSelector';
import { LogList } from '@/components/storage/LogList';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { MAX_TREND_CHECK_COUNT } from '@/lib/features/operations/tapholes/buildLengthChart';
import {
  describeTapholeCheck,
  getDefaultTargetLength,
} from '@/lib/features/operations/tapholes/evaluateTaphole';
import { TAPHOLE_INPUTS } from '@/lib/features/operations/tapholes/tapholeInputs';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import { createId } from '@/lib/storage/createId';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { SHIFT_SETTINGS_TABLE, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import {
  findHighestTapholeNo,
  listLatestTapholeLogs,
  selectTapholeLogs,
  type TapholeLog,
} from '@/lib/storage/tables/operations/tapholeLogs';
import { TapholeConditionCard } from './TapholeConditionCard';
import { TapholeSheet, type TapholeDraft } from './TapholeSheet';

const TITLE = 'Taphole check';

/** `logs` starts with the row's own check, followed by the earlier ones. */
function CheckRow({ logs, onPress }: { logs: readonly TapholeLog[]; onPress: () => void }): ReactElement {
  const [{ lengthM, drillTimeMin, at, note }] = logs;
  const { tone, label } = describeTapholeCheck(logs);
  return (
    <ListRow
      title={`${formatQuantity(lengthM, 2, 'm')} in ${formatQuantity(drillTimeMin, 0, 'min')}`}
      subtitle={[formatDateTime(at), note].filter(Boolean).join('\n')}
      trailing={<StatusChip tone={tone === 'green' ? 'neutral' : tone} label={label} />}
      onPress={onPress}
    />
  );
}

/** The field is in a sheet because a virtualized list does not scroll a focused field above the keyboard. */
function TargetLengthRow(field: InputBinding): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={`Target length ${formatQuantity(field.value ?? field.defaultValue, 2, 'm')}`}
          subtitle={
            field.value === null
              ? 'A typical value. Enter your plant’s own.'
              : 'For every taphole of this furnace'
          }
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <Sheet title="Taphole target" onClose={() => setIsEditing(false)}>
          <NumberField {...field} />
          <SubmitButton label="Done" size="large" onPress={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}

function TapholeChecks({ furnace, settings }: { furnace: Furnace; settings: ShiftSettings }): ReactElement {
  const { tapholeCount } = resolveFurnaceProfile(furnace);
  const updateSettings = useRecordUpdate(selectFurnaceRecord(SHIFT_SETTINGS_TABLE, settings.furnaceId));
  const parameters = useLocalSearchParams<{ tapholeNo?: string }>();
  const [tapholeNo, setTapholeNo] = useState(Number(parameters.tapholeNo) || 1);
  const [draft, setDraft] = useState<TapholeDraft | null>(null);
  const { data: highestTapholeNo = 1 } = useDatabaseQuery(['highestTapholeNo', furnace.id], (connection) =>
    findHighestTapholeNo(connection, furnace.id),
  );
  const log = usePagedLog(selectTapholeLogs(furnace.id, tapholeNo));
  const checks = log.data?.records ?? [];
  const { data: latestChecks = [], isError } = useDatabaseQuery(
    ['tapholeTrend', furnace.id, tapholeNo],
    async (connection) =>
      (
        await listLatestTapholeLogs(connection, furnace.id, [tapholeNo], MAX_TIMESTAMP, MAX_TREND_CHECK_COUNT)
      ).flat(),
  );
  const choiceCount = Math.max(tapholeCount, highestTapholeNo);
  const defaultTargetM = getDefaultTargetLength(furnace);
  const targetLengthM = settings.targetLengthM ?? defaultTargetM;
  const isRemoved = tapholeNo > tapholeCount;

  function startCheck(): void {
    const at = new Date().toISOString();
    setDraft({
      id: createId(),
      furnaceId: furnace.id,
      tapholeNo,
      lengthM: null,
      drillTimeMin: null,
      targetLengthM,
      note: '',
      at,
    });
  }

  const header = (
    <>
      {isRemoved && (
        <Notice
          tone="neutral"
          text={`This furnace now has ${formatCount(tapholeCount, 'taphole')}. The history of taphole ${tapholeNo} is kept.`}
        />
      )}
      {latestChecks.length > 0 && !isError && (
        <TapholeConditionCard logs={latestChecks} targetLengthM={targetLengthM} />
      )}
      <TargetLengthRow
        inputId="targetLengthM"
        definition={TAPHOLE_INPUTS.targetLengthM}
        value={settings.targetLengthM}
        defaultValue={defaultTargetM}
        onChange={(value) => updateSettings((current) => ({ ...current, targetLengthM: value }))}
      />
    </>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      isScrollable={false}
      contentKey={tapholeNo}
      toolbar={
        choiceCount > 1 && (
          <TapholeSelector tapholeCount={choiceCount} value={tapholeNo} onChange={setTapholeNo} />
        )
      }
      footer={
        !isRemoved && <Button label="New check" icon={Plus} size="large" shouldFill onPress={startCheck} />
      }
      isWide
    >
      <LogList
        log={log}
        header={header}
        title={checks.length > 0 ? 'History' : undefined}
        renderRow={(check) => (
          <CheckRow logs={checks.slice(checks.indexOf(check))} onPress={() => setDraft(check)} />
        )}
        emptyState={
          <EmptyState
            icon={Drill}
            title="No checks yet"
            message="Record the length and drill time at each opening to see the taphole’s condition and trend."
          />
        }
      />
      {draft && <TapholeSheet initialDraft={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}

export function TapholeScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useShiftSettings(furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => <TapholeChecks furnace={furnace} settings={settings} />}
    </QueryScreen>
  );
}
