import type { ReactElement } from 'react';
import { useUndoableWrite } from '@/components/forms/useUndoableWrite';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useShareText } from '@/components/reports/useShareText';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  describeInjectionReturn,
  describeReturn,
  formatEndInstruction,
  listEndChanges,
} from '@/lib/features/operations/corrections/correctionInstruction';
import {
  listCorrectionTracks,
  type CorrectionLog,
  type CorrectionTrack,
} from '@/lib/features/operations/corrections/correctionLog';
import { getEndQuestion } from '@/lib/features/operations/corrections/correctionReminders';
import {
  formatCorrectionLabel,
  hasJustEnded,
  isEndOverdue,
  type FormatClock,
} from '@/lib/features/operations/corrections/describeCorrection';
import { captureCorrection } from '@/lib/features/operations/corrections/saveCorrection';
import { updateRecord } from '@/lib/storage/records';
import { CORRECTIONS_TABLE, type Correction } from '@/lib/storage/tables/operations/corrections';

/** What the temporary corrections of `log` still ask of the user: to end one, to go back, or to restore the injection. */
export function PendingNotices({ furnaceBurden, log }: FurnaceProps & { log: CorrectionLog }): ReactElement {
  const nowMs = useNow();
  const writeWithUndo = useUndoableWrite();
  const shareText = useShareText();
  const tracks = listCorrectionTracks(log, nowMs);
  const formatClock: FormatClock = (atMs) => formatRelativeTime(atMs, nowMs);

  async function endCorrection(correction: Correction): Promise<void> {
    const isStored = await writeWithUndo(
      (connection) =>
        updateRecord(connection, CORRECTIONS_TABLE, correction.id, (stored) => ({
          ...stored,
          endedAt: toIsoString(nowMs),
        })),
      { text: 'Correction ended', capture: captureCorrection(correction) },
      correction.id,
    );
    if (isStored) shareText(formatEndInstruction(correction, log, furnaceBurden, nowMs));
  }

  function renderNotice(track: CorrectionTrack): ReactElement | null {
    const { correction, endMs, isRunning } = track;
    const { id } = correction;
    if (isRunning && endMs === null) {
      return (
        <Notice
          key={id}
          tone={isEndOverdue(track, nowMs) ? 'amber' : 'info'}
          title={getEndQuestion(correction)}
          text={`The stockhouse charges ${formatCorrectionLabel(correction)} until you end the correction.`}
          action={{ label: 'End and send', onPress: () => void endCorrection(correction) }}
        />
      );
    }
    if (hasJustEnded(track, nowMs)) {
      const changes = listEndChanges(correction, nowMs, tracks, resolveBurdenInputs(furnaceBurden).materials);
      return (
        <Notice key={id} tone="amber" title="The extra coke should be in" text={describeReturn(changes)} />
      );
    }
    const returnText = describeInjectionReturn(track, nowMs, formatClock);
    return returnText ? <Notice key={id} tone="amber" text={returnText} /> : null;
  }

  return <>{tracks.map(renderNotice)}</>;
}
