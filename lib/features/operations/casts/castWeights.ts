import { floorToMinute } from '@/lib/display/clockTime';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateDrainedMass } from '@/lib/engine/operations/hearth/calculateDrainedMass';
import { simulateHearth } from '@/lib/engine/operations/hearth/simulateHearth';
import { getCastOutflows } from '@/lib/features/operations/hearth/castOutflows';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import type { HearthLog, Liquid } from '@/lib/features/operations/hearth/hearthLog';
import type { HearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { listUsableDryTimes } from '@/lib/features/operations/hearth/usableDryTimes';
import type { Cast } from '@/lib/storage/tables/operations/casts';

/**
 * Returns the entered weight of a stored, closed cast, or else what the balance drained through it, which
 * cannot exceed production. Returns null when no unbroken log leads to the cast from a dry hearth.
 */
export function getCastWeight(
  cast: Cast,
  liquid: Liquid,
  { log, settings, events, level }: HearthEvaluation,
): number | null {
  const enteredT = cast[`${liquid}T`];
  if (enteredT !== null) return enteredT;
  const openedMs = floorToMinute(cast.openedAt);
  const dryTimesMs = listUsableDryTimes(log, openedMs, events.stops).filter((timeMs) => timeMs <= openedMs);
  if (dryTimesMs.length === 0) return null;
  const outflow = getCastOutflows(cast, settings)[liquid];
  if (!outflow) return 0;
  const history =
    level && level.history[0].atMs <= outflow.startMs
      ? level.history
      : simulateHearth(settings, events, Math.max(...dryTimesMs), [outflow.endMs]);
  return calculateDrainedMass(events, history, liquid, outflow, cast.isDry);
}

/** Returns what `draft` would count as in `log` with no entered weight. Its times may be invalid. */
export function estimateDraftWeights(
  draft: Cast,
  log: HearthLog,
  settings: HearthSettings,
  nowMs: number,
): { ironT: number; slagT: number } {
  const cast = { ...draft, ironT: null, slagT: null };
  const casts = [...log.casts.filter(({ id }) => id !== cast.id), cast];
  const evaluation = evaluateHearth({ ...log, casts }, settings, nowMs);
  const estimateWeight = (liquid: Liquid): number =>
    Math.max(
      0,
      getCastWeight(cast, liquid, evaluation) ?? getCastOutflows(cast, settings)[liquid]?.massT ?? 0,
    );
  return { ironT: estimateWeight('iron'), slagT: estimateWeight('slag') };
}

/** Returns a text such as "412 t", "≈ 412 t" for an estimate, or "not weighed". */
export function formatCastWeight(cast: Cast, liquid: Liquid, evaluation: HearthEvaluation): string {
  const isEstimate = cast[`${liquid}T`] === null;
  const isInLog = evaluation.log.casts.some(({ id }) => id === cast.id);
  const massT = isEstimate && !isInLog ? null : getCastWeight(cast, liquid, evaluation);
  return massT === null ? 'not weighed' : (isEstimate ? '≈\u00A0' : '') + formatQuantity(massT, 0, 't');
}
