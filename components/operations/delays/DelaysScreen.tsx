import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '@/components/forms/NumberField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LogList } from '@/components/storage/LogList';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { combineLoadStates } from '@/components/storage/useDatabaseQuery';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { formatDuration } from '@/lib/display/clockTime';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import { DELAY_CAUSES, type DelayCause } from '@/lib/engine/operations/delays/delayCauses';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { DELAY_INPUTS } from '@/lib/features/operations/delays/delayInputs';
import {
  CAUSE_LABELS,
  createDelay,
  describeDelayKind,
  findDelayDoubt,
  formatDelayTimes,
  getNormalBlast,
  isDelayRunning,
  toDelayInterval,
  type RunningDelays,
} from '@/lib/features/operations/delays/delays';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import { selectDelays, type Delay } from '@/lib/storage/tables/operations/delays';
import { LOG_SETTINGS_TABLE, type LogSettings } from '@/lib/storage/tables/operations/logSettings';
import { CauseGrid } from './CauseGrid';
import { DelaySheet, KIND_CHOICES } from './DelaySheet';
import { RunningDelayCard } from './RunningDelayCard';
import { useDelayActions } from './useDelayActions';
import { useRunningDelays } from './useRunningDelays';
const TITLE = 'Delays';
/** The causes that are one tap away before the list is opened. */
const COMMON_CAUSES: readonly DelayCause[] = [
  'tuyere',
  'taphole',
  'charging',
  'ladles',
  'condition',
  'planned',
];
const ORDERED_CAUSES = [...COMMON_CAUSES, ...DELAY_CAUSES.filter((cause) => !COMMON_CAUSES.includes(cause))];

function StartDelayCard({
  onStart,
}: {
  onStart: (cause: DelayCause, kind: Delay['kind']) => void;
}): ReactElement {
  const [kind, setKind] = useState<Delay['kind']>('off');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <SegmentedControl label="Kind of delay" choices={KIND_CHOICES} value={kind} onChange={setKind} />
      <AppText color="textSecondary">Tap the cause to start it now.</AppText>
      <CauseGrid
        causes={isExpanded ? ORDERED_CAUSES : COMMON_CAUSES}
        onSelect={(cause) => onStart(cause, kind)}
      />
      <View style={styles.toggle}>
        <TextButton
          label={isExpanded ? 'Fewer causes' : 'More causes'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </Card>
  );
}

function DelayRow({ delay, onPress }: { delay: Delay; onPress: () => void }): ReactElement {
  const nowMs = useNow();
  const { startMs, endMs } = toDelayInterval(delay, nowMs);
  const duration = formatDuration(endMs - startMs);
  return (
    <ListRow
      title={CAUSE_LABELS[delay.cause]}
      subtitle={[formatDelayTimes(delay, nowMs), describeDelayKind(delay), delay.note]
        .filter(Boolean)
        .join('\n')}
      trailing={
        isDelayRunning(delay, nowMs) ? (
          <StatusChip tone="amber" label="Running" />
        ) : (
          <AppText variant="button">{duration}</AppText>
        )
      }
      onPress={onPress}
    />
  );
}

interface DelaysScreenProps extends FurnaceProps {
  /** The lost hours and tonnes, which need the day records. */
  summary: ReactNode;
}

function DelayLog({
  furnaceBurden: { furnace },
  summary,
  settings,
  running,
}: DelaysScreenProps & { settings: LogSettings; running: RunningDelays }): ReactElement {
  const nowMs = useNow();
  const actions = useDelayActions(furnace.id);
  const updateSettings = useRecordUpdate(selectFurnaceRecord(LOG_SETTINGS_TABLE, furnace.id));
  const delays = usePagedLog(selectDelays(furnace.id));
  const [edit, setEdit] = useState<{ initialDelay: Delay; isNew?: boolean } | null>(null);
  const normalFlowNm3min = getNormalBlast(furnace, settings);
  const runningDelays = running.delays.filter((delay) => isDelayRunning(delay, nowMs));

  const header = (
    <>
      {runningDelays.map((delay) => (
        <RunningDelayCard
          key={delay.id}
          delay={delay}
          doubt={findDelayDoubt(delay, running.casts, nowMs)}
          actions={actions}
        />
      ))}
      {runningDelays.length === 0 && (
        <StartDelayCard onStart={(cause, kind) => actions.startDelay({ cause, kind, normalFlowNm3min })} />
      )}
      {summary}
      <CollapsibleCard
        title="Normal blast"
        summary={`${formatQuantity(normalFlowNm3min, 0, 'Nm³/min')}, which a reduced blast is measured against`}
      >
        <NumberField
          definition={DELAY_INPUTS.normalFlowNm3min}
          value={settings.inputs.normalBlastNm3min}
          defaultValue={resolveFurnaceProfile(furnace).ratedBlastNm3min}
          onChange={(normalBlastNm3min) =>
            updateSettings((current) => ({ ...current, inputs: { ...current.inputs, normalBlastNm3min } }))
          }
        />
      </CollapsibleCard>
    </>
  );

  return (
    <Screen title={TITLE} subtitle={furnace.name} isScrollable={false} isWide>
      <LogList
        log={delays}
        header={header}
        title="Delay log"
        titleAction={
          <TextButton
            label="Add a delay"
            onPress={() =>
              setEdit({
                initialDelay: createDelay(
                  furnace.id,
                  { cause: 'other', kind: 'off', normalFlowNm3min },
                  nowMs,
                ),
                isNew: true,
              })
            }
          />
        }
        renderRow={(delay) => <DelayRow delay={delay} onPress={() => setEdit({ initialDelay: delay })} />}
        emptyState={
          <EmptyState
            icon={CirclePause}
            title="No delays yet"
            message="Start one above when the blast comes off or down, or add one that has already ended."
          />
        }
      />
      {edit && <DelaySheet {...edit} onClose={() => setEdit(null)} />}
    </Screen>
  );
}

export function DelaysScreen(props: DelaysScreenProps): ReactElement {
  const furnaceId = props.furnaceBurden.furnace.id;
  const query = combineLoadStates({
    settings: useRecord(selectFurnaceRecord(LOG_SETTINGS_TABLE, furnaceId)),
    running: useRunningDelays(furnaceId),
  });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(data) => <DelayLog {...props} {...data} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.sm },
});
