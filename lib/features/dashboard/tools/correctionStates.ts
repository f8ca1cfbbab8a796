import { formatRelativeTime } from '@/lib/display/clockTime';
import { describeInjectionReturn } from '@/lib/features/operations/corrections/correctionInstruction';
import {
  listCorrectionTracks,
  readCorrectionLog,
  type CorrectionTrack,
} from '@/lib/features/operations/corrections/correctionLog';
import {
  formatCorrectionLabel,
  hasJustEnded,
  isEndOverdue,
  summarizeDescending,
} from '@/lib/features/operations/corrections/describeCorrection';
import type { ToolAlert, ToolContext, ToolStates } from './toolState';

/** Returns what the correction of `track` still asks of the user, as the corrections screen does in amber. */
function listPendingAlerts(track: CorrectionTrack, nowMs: number): ToolAlert[] {
  const label = formatCorrectionLabel(track.correction);
  if (isEndOverdue(track, nowMs))
    return [
      { tone: 'amber', title: `${label} is still being charged`, text: 'End it if it is no longer needed.' },
    ];
  if (hasJustEnded(track, nowMs))
    return [
      {
        tone: 'amber',
        title: 'The extra coke should be in',
        text: 'Check that the stockhouse has gone back.',
      },
    ];
  const text = describeInjectionReturn(track, nowMs, (atMs) => formatRelativeTime(atMs, nowMs));
  return text ? [{ tone: 'amber', title: 'Check the injection rate', text }] : [];
}

export async function readCorrectionStates({
  connection,
  furnaceBurden,
  nowMs,
}: ToolContext): Promise<ToolStates> {
  const log = await readCorrectionLog(connection, furnaceBurden.furnace.id, nowMs);
  const { tracks, summary } = summarizeDescending(log, nowMs);
  const alerts = listCorrectionTracks(log, nowMs).flatMap((track) => listPendingAlerts(track, nowMs));
  return {
    corrections: {
      status: alerts.length > 0 ? { tone: 'amber', label: 'Check' } : undefined,
      reading: summary ? { value: `${tracks.length} descending`, note: summary } : undefined,
      alerts,
    },
  };
}
