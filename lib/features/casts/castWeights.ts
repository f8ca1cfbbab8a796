import { calculateDrainedMass } from '@/lib/engine/hearth/calculateDrainedMass';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/hearth/evaluateHearth';
import type { HearthLog } from '@/lib/features/hearth/hearthLog';
import type { HearthSettings } from '@/lib/features/hearth/resolveHearthSettings';
import { formatQuantity } from '@/lib/inputs/formatNumber';
import type { Cast } from '@/lib/storage/tables/casts';
import { getCastOutflows } from './castOutflows';

/**
 * Returns the entered weight of a stored, closed cast, or else what the balance drained through it,
 * which cannot exceed production. A cast from before the balance started counts as flow × duration.
 */
export function getCastWeight(
  cast: Cast,
  liquid: 'iron' | 'slag',
  { settings, events, level }: HearthEvaluation,
): number {
  const outflow = getCastOutflows(cast, settings)[liquid];
  if (!outflow) return 0;
  if (cast[`${liquid}T`] !== null || !level || outflow.startMs < level.history[0].atMs) return outflow.massT;
  return calculateDrainedMass(events, level.history, liquid, outflow, cast.isDry);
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

/** Returns a text such as "412 t", or "≈ 412 t" for an estimate. */
export function formatCastWeight(cast: Cast, liquid: 'iron' | 'slag', evaluation: HearthEvaluation): string {
  const prefix = cast[`${liquid}T`] === null ? '≈\u00A0' : '';
  return prefix + formatQuantity(getCastWeight(cast, liquid, evaluation), 0, 't');
}
