import { formatAge, formatRelativeTime } from '@/lib/display/clockTime';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { hasSampleEnded } from '@/lib/features/furnace/setup/hasSampleEnded';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { readCoolingStatus } from '@/lib/features/operations/cooling/coolingStatus';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import {
  evaluateTaphole,
  getDefaultTargetLength,
  getWorstFinding,
  TAPHOLE_CHECK_VALIDITY_MS,
} from '@/lib/features/operations/tapholes/evaluateTaphole';
import { evaluateTuyeres, listTuyereNumbers } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { listTuyereAdvice } from '@/lib/features/operations/tuyeres/tuyereAdvice';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { readShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import { listLatestTapholeLogs } from '@/lib/storage/tables/operations/tapholeLogs';
import { listLatestTuyereLogs } from '@/lib/storage/tables/operations/tuyereRounds';
import { FURNACE_TOOLS, getToolRoute } from './toolCatalog';
import {
  getFirstSentence,
  isEntryExpected,
  type ToolAlert,
  type ToolContext,
  type ToolState,
  type ToolStates,
} from './toolState';

export async function readTuyereStates(context: ToolContext): Promise<ToolStates> {
  const { connection, furnaceBurden, nowMs } = context;
  const { furnace } = furnaceBurden;
  const { tuyereCount } = resolveFurnaceProfile(furnace);
  const logs = await listLatestTuyereLogs(
    connection,
    furnace.id,
    listUnitNumbers(tuyereCount),
    MAX_TIMESTAMP,
  );
  const evaluation = evaluateTuyeres(logs, tuyereCount, nowMs);
  const { tuyeres, lastEntryMs, statusLabel } = evaluation;
  if (lastEntryMs === null) return {};
  const alerts: ToolAlert[] = listTuyereAdvice(evaluation).map(({ tone, title, text }) => ({
    tone,
    title,
    text: getFirstSentence(text),
  }));
  const staleCount = tuyeres.filter(({ log, observation }) => log && !observation).length;
  if (staleCount > 0 && (await isEntryExpected(context, lastEntryMs)))
    alerts.push({
      tone: 'neutral',
      title: 'A tuyere round is due',
      text: `${formatCount(staleCount, 'tuyere')} not seen lately`,
    });
  const brightCount = listTuyereNumbers(tuyeres, 'bright').length;
  const uncheckedCount = listTuyereNumbers(tuyeres, null).length;
  return {
    tuyeres: {
      status: statusLabel,
      reading: {
        value:
          brightCount === 0 && uncheckedCount > 0
            ? `${uncheckedCount} not checked`
            : `${brightCount} of ${tuyereCount} bright`,
        note: `seen ${formatAge(lastEntryMs, nowMs)}`,
      },
      alerts,
    },
  };
}

export async function readTapholeStates(context: ToolContext): Promise<ToolStates> {
  const { connection, furnaceBurden, nowMs } = context;
  const { furnace } = furnaceBurden;
  const tapholeNumbers = listUnitNumbers(resolveFurnaceProfile(furnace).tapholeCount);
  const logsByTaphole = await listLatestTapholeLogs(connection, furnace.id, tapholeNumbers, MAX_TIMESTAMP);
  if (logsByTaphole.flat().length === 0) return {};
  const settings = await readShiftSettings(connection, furnace.id);
  const targetLengthM = settings.targetLengthM ?? getDefaultTargetLength(furnace);
  const findings = logsByTaphole.map((logs, index) => ({
    ...evaluateTaphole(logs, targetLengthM, nowMs),
    tapholeNo: index + 1,
    lastLog: logs.at(0),
    route: `${getToolRoute('tapholes', furnace.id)}?tapholeNo=${index + 1}`,
  }));
  const alerts: ToolAlert[] = findings.filter(isAlarm).map(({ tone, label, reason, tapholeNo, route }) => ({
    tone,
    title: `Taphole ${tapholeNo}: ${label.toLowerCase()}`,
    text: reason,
    route,
  }));
  // A resting taphole is not checked, so a check is due only when none of them has a current one.
  const lastCheckMs = Math.max(...logsByTaphole.flat().map(({ at }) => Date.parse(at)));
  if (nowMs - lastCheckMs > TAPHOLE_CHECK_VALIDITY_MS && (await isEntryExpected(context, lastCheckMs)))
    alerts.push({
      tone: 'neutral',
      title: 'A taphole check is due',
      text: `The last was ${formatAge(lastCheckMs, nowMs)}`,
    });
  const { tone, label, lastLog, tapholeNo, route } = getWorstFinding(findings);
  return {
    tapholes: {
      status: { tone, label },
      reading: {
        value: lastLog ? formatQuantity(lastLog.lengthM, 2, 'm') : '',
        note: `taphole\u00A0${tapholeNo}`,
      },
      alerts,
      route,
    },
  };
}

async function readRoundStates(
  { connection, furnaceBurden: { furnace }, nowMs }: ToolContext,
  toolId: 'cooling' | 'wear',
  readStatus: typeof readCoolingStatus | typeof readWearStatus,
): Promise<ToolStates> {
  const round = await readStatus(connection, furnace, nowMs);
  if (!round) return {};
  const { statusLabel, reading, findings, lastReadMs } = round;
  const state: ToolState = {
    status: statusLabel,
    reading:
      reading && lastReadMs !== null
        ? { ...reading, note: `${reading.note}, read ${formatRelativeTime(lastReadMs, nowMs)}` }
        : undefined,
    alerts: findings
      .filter(({ id }) => id !== 'overdue' || !hasSampleEnded(furnace, nowMs))
      .map(({ tone, title, text, route }) => ({
        tone,
        title,
        text: `${FURNACE_TOOLS[toolId].title} · ${getFirstSentence(text)}`,
        route,
      })),
  };
  return { [toolId]: state };
}

export function readCoolingStates(context: ToolContext): Promise<ToolStates> {
  return readRoundStates(context, 'cooling', readCoolingStatus);
}

export function readWearStates(context: ToolContext): Promise<ToolStates> {
  return readRoundStates(context, 'wear', readWearStatus);
}
