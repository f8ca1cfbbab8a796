import type { TimeRange } from '@/lib/charts/trendRange';
import { THOUSAND } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import type { StatusLabel } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { ReportSection } from '@/lib/reports/report';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listCircuitFindings, listCoolingFindings } from './coolingFindings';
import { evaluateCooling, type CoolingEvaluation } from './evaluateCooling';
import { muteEndedSample } from './muteEndedSample';
import { readCoolingRecords, type CoolingRecords } from './readCoolingRecords';
import {
  buildStatusSection,
  isAlarm,
  selectClearedFindings,
  stampFinding,
  type RoundFinding,
  type RoundStatus,
} from './roundStatus';

function describeStatus(
  { circuits, loops, lastRoundMs }: CoolingEvaluation,
  findings: readonly RoundFinding[],
  isConfirmed: boolean,
): StatusLabel {
  const alarms = findings.filter(isAlarm);
  if (alarms[0]?.tone === 'red') return { tone: 'red', label: 'Act now' };
  if (alarms.length > 0)
    return { tone: 'amber', label: alarms.every(({ id }) => id === 'overdue') ? 'Round due' : 'Check' };
  if (lastRoundMs === null) return { tone: 'neutral', label: 'No round' };
  if (!isConfirmed) return { tone: 'neutral', label: 'Typical limits' };
  const labels = [...circuits.filter(({ circuit }) => !circuit.isIsolated), ...loops].map(
    ({ statusLabel }) => statusLabel,
  );
  const uncheckedCount = labels.filter(({ tone }) => tone !== 'green').length;
  if (uncheckedCount > 0) return { tone: 'neutral', label: `${uncheckedCount} not checked` };
  return findings.length > 0
    ? { tone: 'neutral', label: 'Check the meters' }
    : { tone: 'green', label: 'In range' };
}

/** `findings` are those of `listCoolingFindings`. */
export function summarizeCooling(
  evaluation: CoolingEvaluation,
  findings: readonly RoundFinding[],
  { settings }: CoolingRecords,
): RoundStatus {
  const { total, lastRoundMs } = evaluation;
  const load = total && formatQuantity(total.loadKw / THOUSAND, 1, 'MW heat');
  const caveat = total?.isPartial ? ', partial' : '';
  return {
    statusLabel: describeStatus(evaluation, findings, settings.isConfirmed),
    summary: load ? `Heat load ${load}${caveat}` : '',
    reading: load ? { value: load, note: `heat load${caveat}` } : undefined,
    lastReadMs: lastRoundMs,
    findings: findings.filter(isAlarm),
  };
}

/** Returns the cooling status at `nowMs`, or null for a furnace that has no circuit, loop or tank. */
export async function readCoolingStatus(
  connection: SqlConnection,
  furnace: Furnace,
  nowMs: number,
  until = MAX_TIMESTAMP,
): Promise<RoundStatus | null> {
  const records = await readCoolingRecords(connection, furnace, nowMs, until);
  const evaluation = evaluateCooling(records, nowMs);
  if (evaluation.circuits.length + evaluation.loops.length === 0 && !evaluation.tank.holdUp) return null;
  return muteEndedSample(
    summarizeCooling(evaluation, listCoolingFindings(evaluation, records), records),
    furnace,
  );
}

/** Returns the alarms that the rounds of `range` raised, and that its end no longer shows. */
async function listClearedAlarms(
  connection: SqlConnection,
  furnace: Furnace,
  range: TimeRange,
  standing: readonly RoundFinding[],
): Promise<RoundFinding[]> {
  const records = await readCoolingRecords(connection, furnace, range.endMs, toIsoString(range.endMs));
  const findings = records.rounds.flatMap((round) => {
    const atMs = Date.parse(round.at);
    if (atMs < range.startMs) return [];
    const { circuits } = evaluateCooling({ ...records, rounds: [round] }, atMs);
    return circuits.flatMap(listCircuitFindings).map((finding) => stampFinding(finding, atMs));
  });
  return selectClearedFindings(findings, standing);
}

/** Returns the report section for `range`: the status at its end, then the alarms that came and went in it. Null as for `readCoolingStatus`. */
export async function readCoolingSection(
  connection: SqlConnection,
  furnace: Furnace,
  range: TimeRange,
  nowMs: number,
): Promise<ReportSection | null> {
  const status = await readCoolingStatus(
    connection,
    furnace,
    Math.min(range.endMs, nowMs),
    toIsoString(range.endMs),
  );
  if (!status || (status.lastReadMs === null && status.findings.length === 0)) return null;
  const clearedAlarms = await listClearedAlarms(connection, furnace, range, status.findings);
  return buildStatusSection('Cooling', { ...status, findings: [...status.findings, ...clearedAlarms] });
}
