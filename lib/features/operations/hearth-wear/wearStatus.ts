import type { TimeRange } from '@/lib/charts/trendRange';
import type { StatusLabel } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { classifyHearthWear } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import { muteEndedSample } from '@/lib/features/operations/cooling/muteEndedSample';
import {
  buildStatusSection,
  compareUrgency,
  isAlarm,
  selectClearedFindings,
  stampFinding,
  type RoundFinding,
  type RoundStatus,
} from '@/lib/features/operations/cooling/roundStatus';
import type { ReportSection } from '@/lib/reports/report';
import type { SqlConnection } from '@/lib/storage/database';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { buildLiningRecord } from './countedReadings';
import { evaluateWear, type WearEvaluation } from './evaluateWear';
import { resolveWearPoints } from './resolveWearPoints';
import { listAlarmFindings, listWearFindings } from './wearFindings';
import { LEVEL_LABELS } from './wearLabels';
import { readWearRecords, type WearRecords } from './wearRecords';

function describeStatus({ level, points }: WearEvaluation, findings: readonly RoundFinding[]): StatusLabel {
  if (level) return LEVEL_LABELS[level];
  const [worst] = points.map(({ statusLabel }) => statusLabel).sort(compareUrgency);
  if (findings.some(({ id }) => id === 'history')) return { tone: 'amber', label: 'History missing' };
  return worst ?? { tone: 'neutral', label: 'Not read' };
}

/** `findings` are those of `listWearFindings`. */
export function summarizeWear(
  evaluation: WearEvaluation,
  findings: readonly RoundFinding[],
  { lastRoundMs }: WearRecords,
): RoundStatus {
  const { thinnest } = evaluation;
  const carbonMm = thinnest?.condition.remaining?.carbonMm ?? null;
  const caveat = findings.some(({ id }) => id === 'history') ? ', or much less' : '';
  return {
    statusLabel: describeStatus(evaluation, findings),
    summary: thinnest
      ? `${formatQuantity(carbonMm, 0, 'mm')} of carbon at ${thinnest.point.name}${caveat}`
      : '',
    reading: thinnest
      ? { value: formatQuantity(carbonMm, 0, 'mm'), note: `least carbon${caveat}` }
      : undefined,
    lastReadMs: lastRoundMs,
    findings: findings.filter(isAlarm),
  };
}

/** Returns the hearth wear status at `nowMs`, or null for a furnace that has no thermocouple point. */
export async function readWearStatus(
  connection: SqlConnection,
  furnace: Furnace,
  nowMs: number,
  untilMs?: number,
): Promise<RoundStatus | null> {
  const records = await readWearRecords(connection, furnace, nowMs, untilMs);
  const evaluation = evaluateWear(records, nowMs);
  if (evaluation.points.length + evaluation.signs.length === 0) return null;
  return muteEndedSample(summarizeWear(evaluation, listWearFindings(evaluation, records), records), furnace);
}

/** Returns the alarms that stood at each reading in the last three days of `range`, and that its end no longer shows. */
function listClearedAlarms(
  records: WearRecords,
  range: TimeRange,
  standing: readonly RoundFinding[],
): RoundFinding[] {
  const findings = resolveWearPoints(records).flatMap(({ point, model, limits }) => {
    const history = records.histories[point.key];
    return history.recent.slice(0, -1).flatMap((reading, index) => {
      if (reading.atMs < range.startMs) return [];
      const context = {
        limits,
        record: buildLiningRecord(records.events, point.key),
        lastRoundMs: reading.atMs,
        nowMs: reading.atMs,
      };
      const condition = classifyHearthWear(
        model,
        { ...history, recent: history.recent.slice(0, index + 1) },
        context,
      );
      return listAlarmFindings({ point, condition }).map((finding) => stampFinding(finding, reading.atMs));
    });
  });
  return selectClearedFindings(findings, standing);
}

/** Returns the report section for `range`: the status at its end, then the alarms that came and went in it. Null before the first reading. */
export async function readWearSection(
  connection: SqlConnection,
  furnace: Furnace,
  range: TimeRange,
  nowMs: number,
): Promise<ReportSection | null> {
  const endMs = Math.min(range.endMs, nowMs);
  const records = await readWearRecords(connection, furnace, endMs, range.endMs);
  const evaluation = evaluateWear(records, endMs);
  const status = summarizeWear(evaluation, listWearFindings(evaluation, records), records);
  if (status.summary === '' && status.findings.length === 0) return null;
  return buildStatusSection('Hearth wear', {
    ...status,
    findings: [...status.findings, ...listClearedAlarms(records, range, status.findings)],
  });
}
