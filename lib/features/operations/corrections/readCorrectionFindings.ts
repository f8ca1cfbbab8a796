import { MS_PER_HOUR } from '@/lib/core/constants';
import { isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import type { Advice } from '@/lib/display/figures';
import { formatFurnaceDayTime, formatFurnaceTime } from '@/lib/features/operations/shifts/productionDays';
import type { ReportSection } from '@/lib/reports/report';
import type { SqlConnection } from '@/lib/storage/database';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { describeInjectionReturn } from './correctionInstruction';
import { listCorrectionTracks, readCorrectionLog, type CorrectionTrack } from './correctionLog';
import {
  describeCause,
  describeProgress,
  formatCorrectionTitle,
  isEndOverdue,
  type FormatClock,
} from './describeCorrection';

/** Returns when `correction` was applied. Only a stop burden is applied before its first charge. */
function getOrderTime({ at, kind, expectedEndAt, inputs }: Correction): number {
  const leadMs = kind === 'shortStop' ? inputs.leadH * MS_PER_HOUR : 0;
  return Math.min(Date.parse(at), Date.parse(expectedEndAt ?? at) - leadMs);
}

/** Returns the corrections that were applied, descending or arriving in `period`, for the handover and the daily report. */
export async function readCorrectionFindings(
  connection: SqlConnection,
  furnace: Furnace,
  period: TimeRange,
  asOfMs: number,
  timeZone: string,
): Promise<ReportSection> {
  const log = await readCorrectionLog(connection, furnace.id, period.startMs);
  const formatClock: FormatClock = (atMs) =>
    (isInTimeRange(atMs, period) ? formatFurnaceTime : formatFurnaceDayTime)(atMs, timeZone);
  const isListed = ({ correction, arrivalMs, clearMs }: CorrectionTrack): boolean =>
    getOrderTime(correction) < period.endMs &&
    (correction.isLasting ? arrivalMs : (clearMs ?? Infinity)) >= period.startMs;

  const items = listCorrectionTracks(log, asOfMs)
    .filter(isListed)
    .map((track): Advice => {
      const { correction, isDescending } = track;
      const sentences = [
        `${describeCause(correction)}: ${formatCorrectionTitle(correction)}.`,
        describeProgress(track, asOfMs, formatClock),
        describeInjectionReturn(track, asOfMs, formatClock),
      ];
      const pendingTone = isEndOverdue(track, asOfMs) ? 'amber' : 'info';
      return { tone: isDescending ? pendingTone : 'neutral', text: sentences.filter(Boolean).join(' ') };
    });
  return { kind: 'advice', title: 'Corrections', items };
}
