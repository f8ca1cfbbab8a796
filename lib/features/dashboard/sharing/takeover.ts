import { formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import type { Advice, StatusLabel } from '@/lib/display/figures';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  evaluateThermalState,
  readThermalLog,
  type ThermalLog,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import { summarizeThermalState } from '@/lib/features/operations/analyses/thermalAdvice';
import { summarizeCasts } from '@/lib/features/operations/casts/casts';
import { readCoolingStatus } from '@/lib/features/operations/cooling/coolingStatus';
import type { RoundStatus } from '@/lib/features/operations/cooling/roundStatus';
import {
  CAUSE_LABELS,
  describeDelayKind,
  formatDelayTimes,
  isDelayRunning,
  isDelayUnconfirmed,
} from '@/lib/features/operations/delays/delays';
import { evaluateHearth } from '@/lib/features/operations/hearth/evaluateHearth';
import { summarizeLevel } from '@/lib/features/operations/hearth/hearthFigures';
import { readHearthLog, type HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import {
  evaluateTaphole,
  getDefaultTargetLength,
  getWorstFinding,
} from '@/lib/features/operations/tapholes/evaluateTaphole';
import { evaluateTuyeres, listTuyereNumbers } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { listCurrentGasAdvice } from '@/lib/features/planners/blow-down/currentGas';
import { getGasBands } from '@/lib/features/planners/blow-down/gasLimits';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listDelays, type Delay } from '@/lib/storage/tables/operations/delays';
import { listOpenIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';
import { listLatestTapholeLogs, type TapholeLog } from '@/lib/storage/tables/operations/tapholeLogs';
import { listLatestTuyereLogs, type TuyereLog } from '@/lib/storage/tables/operations/tuyereRounds';
import { listWatchItems, type WatchItem } from '@/lib/storage/tables/operations/watchItems';
import { listPlans, type Plan } from '@/lib/storage/tables/planners/plans';

/** The records that tell the state of a furnace. Those that change by the minute are evaluated on display. */
export interface TakeoverRecords {
  furnaceBurden: FurnaceBurden;
  hearthLog: HearthLog;
  thermalLog: ThermalLog;
  runningDelays: Delay[];
  watchItems: WatchItem[];
  tuyereLogs: TuyereLog[];
  tapholeLogs: TapholeLog[][];
  cooling: RoundStatus | null;
  wear: RoundStatus | null;
  incidents: Incident[];
  plans: Plan[];
}

export interface TakeoverRow {
  id: string;
  topic: 'delay' | 'thermal' | 'watch' | 'hearth' | 'tuyeres' | 'tapholes' | 'cooling' | 'wear' | 'incident';
  title: string;
  subtitle: string;
  status: StatusLabel | null;
}

/** Throws when a record is unreadable or the setup of a tool is inconsistent. */
export async function readTakeoverRecords(
  connection: SqlConnection,
  furnaceId: string,
): Promise<TakeoverRecords | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  if (!furnaceBurden) return null;
  const { furnace } = furnaceBurden;
  const { tuyereCount, tapholeCount } = resolveFurnaceProfile(furnace);
  const nowMs = Date.now();
  return {
    furnaceBurden,
    hearthLog: await readHearthLog(connection, furnaceId),
    thermalLog: await readThermalLog(connection, furnaceBurden),
    runningDelays: await listDelays(connection, furnaceId, toIsoString(nowMs), MAX_TIMESTAMP),
    watchItems: await listWatchItems(connection, furnaceId, MAX_TIMESTAMP, MAX_TIMESTAMP),
    tuyereLogs: await listLatestTuyereLogs(
      connection,
      furnaceId,
      listUnitNumbers(tuyereCount),
      MAX_TIMESTAMP,
    ),
    tapholeLogs: await listLatestTapholeLogs(
      connection,
      furnaceId,
      listUnitNumbers(tapholeCount),
      MAX_TIMESTAMP,
    ),
    cooling: await readCoolingStatus(connection, furnace, nowMs),
    wear: await readWearStatus(connection, furnace, nowMs),
    incidents: (await listOpenIncidents(connection)).records.filter(
      (incident) => incident.furnaceId === furnaceId,
    ),
    plans: (await listPlans(connection, { furnaceId })).records,
  };
}

function describeHearthRow({ furnaceBurden, hearthLog }: TakeoverRecords, nowMs: number): TakeoverRow {
  const evaluation = evaluateHearth(
    hearthLog,
    resolveHearthSettings(furnaceBurden, hearthLog.settings),
    nowMs,
  );
  const casting = hearthLog.casts.length > 0 ? `\n${summarizeCasts(hearthLog.casts, nowMs)}` : '';
  const subtitle = summarizeLevel(evaluation) + casting;
  return { id: 'hearth', topic: 'hearth', title: 'Hearth', subtitle, status: evaluation.statusLabel };
}

function describeDelayRows({ runningDelays }: TakeoverRecords, nowMs: number): TakeoverRow[] {
  return runningDelays
    .filter((delay) => isDelayRunning(delay, nowMs))
    .map((delay) => ({
      id: delay.id,
      topic: 'delay',
      title: describeDelayKind(delay),
      subtitle: `${CAUSE_LABELS[delay.cause]}, ${formatDelayTimes(delay, nowMs)}`,
      status: { tone: 'amber', label: isDelayUnconfirmed(delay, nowMs) ? 'Not confirmed' : 'Running' },
    }));
}

function describeThermalRows({ thermalLog }: TakeoverRecords, nowMs: number): TakeoverRow[] {
  const evaluation = evaluateThermalState(thermalLog, nowMs);
  const subtitle = summarizeThermalState(evaluation);
  if (subtitle === null) return [];
  return [
    { id: 'thermal', topic: 'thermal', title: 'Thermal state', subtitle, status: evaluation.statusLabel },
  ];
}

function describeWatchRows({ watchItems }: TakeoverRecords): TakeoverRow[] {
  if (watchItems.length === 0) return [];
  const subtitle = watchItems.map(({ text }) => text).join('\n');
  return [{ id: 'watch', topic: 'watch', title: 'Watch list', subtitle, status: null }];
}

function describeTuyereRows({ furnaceBurden, tuyereLogs }: TakeoverRecords, nowMs: number): TakeoverRow[] {
  const { tuyereCount } = resolveFurnaceProfile(furnaceBurden.furnace);
  const { tuyeres, statusLabel, lastEntryMs } = evaluateTuyeres(tuyereLogs, tuyereCount, nowMs);
  if (lastEntryMs === null) return [];
  const faults = new Set(
    tuyeres.flatMap(({ observation }) => (observation === 'bright' ? [] : (observation ?? []))),
  );
  const findings = [...faults].map((fault) => `No. ${listTuyereNumbers(tuyeres, fault).join(', ')} ${fault}`);
  const subtitle = [...findings, `Seen at ${formatRelativeTime(lastEntryMs, nowMs)}`].join('\n');
  return [{ id: 'tuyeres', topic: 'tuyeres', title: 'Tuyeres', subtitle, status: statusLabel }];
}

function describeTapholeRows(
  { furnaceBurden, hearthLog, tapholeLogs }: TakeoverRecords,
  nowMs: number,
): TakeoverRow[] {
  if (tapholeLogs.flat().length === 0) return [];
  const targetLengthM = hearthLog.settings.targetLengthM ?? getDefaultTargetLength(furnaceBurden.furnace);
  const { tone, label, reason, tapholeNo } = getWorstFinding(
    tapholeLogs.map((logs, index) => ({
      ...evaluateTaphole(logs, targetLengthM, nowMs),
      tapholeNo: index + 1,
    })),
  );
  return [
    {
      id: 'tapholes',
      topic: 'tapholes',
      title: `Taphole ${tapholeNo}`,
      subtitle: reason,
      status: { tone, label },
    },
  ];
}

function describeRoundRows(
  topic: 'cooling' | 'wear',
  title: string,
  round: RoundStatus | null,
  nowMs: number,
): TakeoverRow[] {
  if (!round) return [];
  const { statusLabel, summary, findings, lastReadMs } = round;
  const lines = [
    findings.at(0)?.title,
    summary,
    lastReadMs && `Read at ${formatRelativeTime(lastReadMs, nowMs)}`,
  ];
  return [{ id: topic, topic, title, subtitle: lines.filter(Boolean).join('\n'), status: statusLabel }];
}

/** Returns the rows of "You are taking over". A log that was never started has none, except the hearth. */
export function describeTakeover(records: TakeoverRecords, nowMs: number): TakeoverRow[] {
  const incidentRows = records.incidents.map(({ id, title, startedAt }): TakeoverRow => ({
    id,
    topic: 'incident',
    title,
    subtitle: `Since ${formatRelativeTime(startedAt, nowMs)}`,
    status: { tone: 'red', label: 'Open' },
  }));
  return [
    ...incidentRows,
    ...describeDelayRows(records, nowMs),
    describeHearthRow(records, nowMs),
    ...describeThermalRows(records, nowMs),
    ...describeTuyereRows(records, nowMs),
    ...describeTapholeRows(records, nowMs),
    ...describeRoundRows('cooling', 'Cooling', records.cooling, nowMs),
    ...describeRoundRows('wear', 'Hearth wear', records.wear, nowMs),
    ...describeWatchRows(records),
  ];
}

/** Returns the red gas advice of `plans`, which is shown with or without Premium. */
export function listGasWarnings(
  plans: readonly Plan[],
  furnace: Furnace,
  nowMs: number,
): (Advice & { title: string })[] {
  return plans.flatMap((plan) => {
    if (plan.kind !== 'blowDown') return [];
    const advice = listCurrentGasAdvice(plan, getGasBands(plan, furnace.topType), nowMs).filter(
      ({ tone }) => tone === 'red',
    );
    if (advice.length === 0) return [];
    return { tone: 'red', title: `Gas alarm: ${plan.name}`, text: advice.map(({ text }) => text).join('\n') };
  });
}
