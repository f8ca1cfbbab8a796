import { isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import type { Advice } from '@/lib/display/figures';
import { formatFurnaceDayTime, formatFurnaceTime } from '@/lib/features/operations/shifts/productionDays';
import type { ReportSection } from '@/lib/reports/report';
import type { SqlConnection } from '@/lib/storage/database';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { describeInjectionReturn } from './correctionInstruction';
import { listCorrectionTracks, readCorrectionLog, type CorrectionTrack } from './correctionLog';
import {
  describeCause,
  describeProgress,
  formatCorrectionTitle,
  isEndOverdue,
  type FormatClock,
} from './describeCorrection';

/** Returns the corrections that were charged, descending or arriving in `period`, for the handover and the daily report. */
export async function readCorrectionFindings(
  connection: SqlConnection,
  furnace: Furnace,
  period: TimeRange,
  asOfMs: number,
): Promise<ReportSection> {
  const log = await readCorrectionLog(connection, furnace.id, period.startMs);
  const formatClock: FormatClock = (atMs) =>
    (isInTimeRange(atMs, period) ? formatFurnaceTime : formatFurnaceDayTime)(atMs, furnace.timeZone);
  // A stop burden that is ordered ahead belongs to the shift that hands it over.
  const isListed = ({ correction, startMs, arrivalMs, clearMs }: CorrectionTrack): boolean =>
    (startMs < period.endMs || asOfMs < period.endMs) &&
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
