import { MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { StatusLabel } from '@/lib/display/figures';
import type { Tone } from '@/lib/display/tokens';
import {
  classifyTuyeres,
  type TuyereClassification,
  type TuyereObservation,
} from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import type { TuyereLog } from '@/lib/storage/tables/operations/tuyereRounds';

const STALE_AFTER_MS = 4 * MS_PER_HOUR;
/** The faults, in descending order of urgency. */
const FAULT_OBSERVATIONS = ['leaking', 'flooded', 'dark', 'blocked'] as const;

export const OBSERVATION_LABELS: Record<TuyereObservation, string> = {
  bright: 'Bright',
  dark: 'Dark',
  blocked: 'Blocked',
  flooded: 'Flooded',
  leaking: 'Leaking',
  plugged: 'Plugged',
};

export interface TuyereState {
  tuyereNo: number;
  log: TuyereLog | null;
  /** The current observation: null without a log, or when "bright" is stale. Any other observation stands until it is replaced. */
  observation: TuyereObservation | null;
  tone: Tone;
}

export interface TuyereEvaluation extends Omit<TuyereClassification, 'statuses'> {
  tuyeres: TuyereState[];
  statusLabel: StatusLabel;
  lastEntryMs: number | null;
}

function getCurrentObservation(log: TuyereLog | null, nowMs: number): TuyereObservation | null {
  if (!log) return null;
  const ageMs = nowMs - floorToMinute(log.at);
  return log.observation === 'bright' && (ageMs < 0 || ageMs > STALE_AFTER_MS) ? null : log.observation;
}

export function listTuyereNumbers(
  tuyeres: readonly TuyereState[],
  observation: TuyereObservation | null,
): number[] {
  return tuyeres.filter((tuyere) => tuyere.observation === observation).map((tuyere) => tuyere.tuyereNo);
}

function getStatusLabel(tuyeres: readonly TuyereState[]): StatusLabel {
  for (const tone of ['red', 'amber'] as const) {
    const fault = FAULT_OBSERVATIONS.find((observation) =>
      tuyeres.some((tuyere) => tuyere.tone === tone && tuyere.observation === observation),
    );
    if (fault) return { tone, label: `${listTuyereNumbers(tuyeres, fault).length} ${fault}` };
  }
  const uncheckedCount = listTuyereNumbers(tuyeres, null).length;
  const brightCount = listTuyereNumbers(tuyeres, 'bright').length;
  if (uncheckedCount > 0)
    return { tone: 'neutral', label: brightCount > 0 ? `${uncheckedCount} not checked` : 'Round due' };
  if (brightCount === 0) return { tone: 'neutral', label: 'All plugged' };
  return { tone: 'green', label: brightCount === tuyeres.length ? 'All bright' : `${brightCount} bright` };
}

/** Returns the state of tuyeres 1 to `tuyereCount` from the latest log of each. */
export function evaluateTuyeres(
  latestLogs: readonly TuyereLog[],
  tuyereCount: number,
  nowMs: number,
): TuyereEvaluation {
  const logs = listUnitNumbers(tuyereCount).map(
    (tuyereNo) => latestLogs.find((log) => log.tuyereNo === tuyereNo) ?? null,
  );
  const observations = logs.map((log) => getCurrentObservation(log, nowMs));
  const { statuses, ...darkFindings } = classifyTuyeres(observations);
  const tuyeres = logs.map((log, index): TuyereState => ({
    tuyereNo: index + 1,
    log,
    observation: observations[index],
    tone: statuses[index] ?? 'neutral',
  }));
  const entryTimesMs = logs.flatMap((log) => (log ? Date.parse(log.at) : []));
  return {
    ...darkFindings,
    tuyeres,
    statusLabel: getStatusLabel(tuyeres),
    lastEntryMs: entryTimesMs.length > 0 ? Math.max(...entryTimesMs) : null,
  };
}
