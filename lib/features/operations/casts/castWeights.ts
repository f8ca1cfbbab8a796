import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateDrainedMass } from '@/lib/engine/operations/hearth/calculateDrainedMass';
import { simulateHearth } from '@/lib/engine/operations/hearth/simulateHearth';
import { getCastOutflows } from '@/lib/features/operations/hearth/castOutflows';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { BALANCE_WINDOW_MS, type HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import type { HearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import type { Cast } from '@/lib/storage/tables/operations/casts';

/**
 * Returns the entered weight of a stored, closed cast, or else what the balance drained through it,
 * which cannot exceed production. A cast with no earlier dry cast counts as flow × duration.
 */
export function getCastWeight(
  cast: Cast,
  liquid: 'iron' | 'slag',
  { settings, events, level }: HearthEvaluation,
): number {
  const outflow = getCastOutflows(cast, settings)[liquid];
  if (!outflow) return 0;
  const earlierDryTimesMs = events.dryTimesMs.filter((timeMs) => timeMs <= outflow.startMs);
  if (cast[`${liquid}T`] !== null || earlierDryTimesMs.length === 0) return outflow.massT;
  const history =
    level && level.history[0].atMs <= outflow.startMs
      ? level.history
      : simulateHearth(settings, events, Math.max(...earlierDryTimesMs), [outflow.endMs]);
  return calculateDrainedMass(events, history, liquid, outflow, cast.isDry);
}

/** Returns the estimates that `draft` would have in `log` with no entered weight. Its times may be invalid. */
export function estimateDraftWeights(
  draft: Cast,
  log: HearthLog,
  settings: HearthSettings,
  nowMs: number,
): { ironT: number; slagT: number } {
  const cast = { ...draft, ironT: null, slagT: null };
  const casts = [...log.casts.filter(({ id }) => id !== cast.id), cast];
  const evaluation = evaluateHearth({ ...log, casts }, settings, nowMs);
  return {
    ironT: Math.max(0, getCastWeight(cast, 'iron', evaluation)),
    slagT: Math.max(0, getCastWeight(cast, 'slag', evaluation)),
  };
}

/** Returns a text such as "412 t", or "≈ 412 t" for an estimate. A cast before the balance window has none. */
export function formatCastWeight(cast: Cast, liquid: 'iron' | 'slag', evaluation: HearthEvaluation): string {
  const isEstimate = cast[`${liquid}T`] === null;
  if (isEstimate && Date.parse(cast.openedAt) < evaluation.nowMs - BALANCE_WINDOW_MS) return 'not weighed';
  const prefix = isEstimate ? '≈\u00A0' : '';
  return prefix + formatQuantity(getCastWeight(cast, liquid, evaluation), 0, 't');
}
