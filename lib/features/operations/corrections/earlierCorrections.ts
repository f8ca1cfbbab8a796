import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatRelativeTime } from '@/lib/display/clockTime';
import type { Advice } from '@/lib/display/figures';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { replacesKind, type CorrectionTrack } from './correctionLog';
import { describeProgress, formatCorrectionTitle } from './describeCorrection';
import type { CorrectionRequest } from './proposal';

/** A correction shows in the casts only this long after it has reached the tuyeres. */
const EFFECT_DELAY_MS = 4 * MS_PER_HOUR;

export interface EarlierCorrection extends Advice {
  title: string;
  correction: Correction;
  isSameCause: boolean;
}

function isSameCause({ kind, weights }: Correction, request: CorrectionRequest): boolean {
  return (
    kind === request.kind && (kind !== 'wetMaterial' || weights.at(0)?.materialId === request.materialId)
  );
}

function describeConsequence({ correction, isRunning }: CorrectionTrack, request: CorrectionRequest): string {
  if (isRunning && replacesKind(request.kind, correction.kind)) return 'A new correction takes its place.';
  if (!isSameCause(correction, request))
    return `That was for another cause: ${CORRECTION_LABELS[correction.kind].toLowerCase()}.`;
  return correction.kind === 'wetMaterial'
    ? 'The burden already has its weight.'
    : 'A second correction adds to it.';
}

/** Returns the corrections to know of before `request`: what is descending, and one for the same cause that has yet to show. */
export function listEarlierCorrections(
  tracks: readonly CorrectionTrack[],
  request: CorrectionRequest,
  nowMs: number,
): EarlierCorrection[] {
  return tracks.flatMap((track) => {
    const { correction, isDescending, arrivalMs } = track;
    const isSame = isSameCause(correction, request);
    const isThermal = correction.kind === 'coldFurnace' || correction.kind === 'hotFurnace';
    const isAwaited = isSame && isThermal && nowMs < arrivalMs + EFFECT_DELAY_MS;
    if (!isDescending && !isAwaited) return [];
    const progress = describeProgress(track, nowMs, (atMs) => formatRelativeTime(atMs, nowMs));
    return {
      correction,
      isSameCause: isSame,
      tone: 'amber' as const,
      title: `${isSame ? 'Already on its way' : 'Still descending'}: ${formatCorrectionTitle(correction)}`,
      text: `${progress} ${isAwaited ? 'The casts do not show its full effect yet. ' : ''}${describeConsequence(track, request)}`,
    };
  });
}
