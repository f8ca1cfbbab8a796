import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Drill from 'lucide-react-native/icons/drill';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ActionPlansRow } from '@/components/operations/action-plans/ActionPlansCard';
import { useThermalState } from '@/components/operations/analyses/useThermalState';
import { useRunningDelays } from '@/components/operations/delays/useRunningDelays';
import { useHearthLog, useHearthStatus } from '@/components/operations/hearth/useHearthStatus';
import { useShiftSettings } from '@/components/operations/shifts/shiftQueries';
import { useTuyereEvaluation } from '@/components/operations/tuyeres/useTuyereEvaluation';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { formatAge } from '@/lib/display/clockTime';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { summarizeThermalState } from '@/lib/features/operations/analyses/thermalAdvice';
import { summarizeCasts } from '@/lib/features/operations/casts/casts';
import {
  CAUSE_LABELS,
  DELAY_KIND_LABELS,
  formatDelayTimes,
  isDelayRunning,
} from '@/lib/features/operations/delays/delays';
import { summarizeLevel } from '@/lib/features/operations/hearth/hearthFigures';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import {
  evaluateTaphole,
  getDefaultTargetLength,
  getWorstFinding,
} from '@/lib/features/operations/tapholes/evaluateTaphole';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listLatestTapholeLogs } from '@/lib/storage/tables/operations/tapholeLogs';

/** Shows the taphole in the worst condition, and opens the screen on it. */
function TapholeRow({ furnace }: { furnace: Furnace }): ReactElement {
  const nowMs = useNow();
  const { tapholeCount } = resolveFurnaceProfile(furnace);
  const { data: settings } = useShiftSettings(furnace.id);
  const { data: logsByTaphole = [], isError } = useDatabaseQuery(
    ['latestTapholeLogs', furnace.id, tapholeCount],
    (connection) =>
      listLatestTapholeLogs(connection, furnace.id, listUnitNumbers(tapholeCount), MAX_TIMESTAMP),
  );
  const targetLengthM = settings?.targetLengthM ?? getDefaultTargetLength(furnace);
  const findings = logsByTaphole.map((logs, index) => ({
    ...evaluateTaphole(logs, targetLengthM, nowMs),
    tapholeNo: index + 1,
  }));
  const worst = settings && !isError && logsByTaphole.flat().length > 0 ? getWorstFinding(findings) : null;
  return (
    <ListRow
      icon={Drill}
      title="Taphole check"
      subtitle={worst ? `Taphole ${worst.tapholeNo}` : 'Length, drill time and trend'}
      trailing={worst && <StatusChip tone={worst.tone} label={worst.label} />}
      onPress={() => router.push(`/furnace/${furnace.id}/tapholes?tapholeNo=${worst?.tapholeNo ?? 1}`)}
    />
  );
}

function ThermalRow({ furnaceBurden }: FurnaceProps): ReactElement {
  const { data: evaluation, isError } = useThermalState(furnaceBurden);
  const summary = evaluation && summarizeThermalState(evaluation);
  return (
    <ListRow
      icon={Thermometer}
      title="Thermal state"
      subtitle={summary ?? 'Cast analyses: cold, normal or hot'}
      trailing={
        isError ? (
          <StatusChip tone="amber" label="Log unreadable" />
        ) : (
          summary && <StatusChip {...evaluation.statusLabel} />
        )
      }
      onPress={() => router.push(`/furnace/${furnaceBurden.furnace.id}/thermal`)}
    />
  );
}

function DelayRow({ furnaceId }: { furnaceId: string }): ReactElement {
  const nowMs = useNow();
  const delay = useRunningDelays(furnaceId).data?.delays.find((candidate) =>
    isDelayRunning(candidate, nowMs),
  );
  return (
    <ListRow
      icon={CirclePause}
      title="Delays"
      subtitle={
        delay
          ? `${CAUSE_LABELS[delay.cause]}, ${formatDelayTimes(delay, nowMs)}`
          : 'One tap to start or end one'
      }
      trailing={delay && <StatusChip tone="amber" label={DELAY_KIND_LABELS[delay.kind]} />}
      onPress={() => router.push(`/furnace/${furnaceId}/delays`)}
    />
  );
}

export function ShiftTools({ furnaceBurden }: FurnaceProps): ReactElement {
  const { furnace } = furnaceBurden;
  const nowMs = useNow();
  const hearth = useHearthStatus(furnaceBurden);
  const { data: log } = useHearthLog(furnace.id);
  const { data: tuyeres } = useTuyereEvaluation(furnace);
  const openTool = (toolPath: string): void => router.push(`/furnace/${furnace.id}/${toolPath}`);
  return (
    <Section title="On shift">
      <ListCard>
        <ListRow
          icon={Gauge}
          title="Hearth level"
          subtitle={hearth?.evaluation ? summarizeLevel(hearth.evaluation) : undefined}
          trailing={hearth && <StatusChip {...hearth.statusLabel} />}
          onPress={() => openTool('hearth')}
        />
        <ListRow
          icon={Timer}
          title="Cast log"
          subtitle={log ? summarizeCasts(log.casts, nowMs) : undefined}
          onPress={() => openTool('casts')}
        />
        <ThermalRow furnaceBurden={furnaceBurden} />
        <DelayRow furnaceId={furnace.id} />
        <ListRow
          icon={Eye}
          title="Tuyere watch"
          subtitle={
            tuyeres?.lastEntryMs
              ? `Seen ${formatAge(tuyeres.lastEntryMs, nowMs)}`
              : 'A whole round in seconds'
          }
          trailing={tuyeres?.lastEntryMs && <StatusChip {...tuyeres.statusLabel} />}
          onPress={() => openTool('tuyeres')}
        />
        <TapholeRow furnace={furnace} />
        <ListRow
          icon={ClipboardPen}
          title="Shift handover"
          subtitle="One report, as PDF or text"
          onPress={() => openTool('handover')}
        />
        <ActionPlansRow />
      </ListCard>
    </Section>
  );
}
