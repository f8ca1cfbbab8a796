import type { Result } from '@/lib/core/result';
import { selectFlameMethod } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { FurnaceState } from '@/lib/storage/tables/furnace/furnaceState';
import { evaluateBlast, type BlastEvaluation } from './evaluateBlast';

/**
 * Evaluates a trial and the `current` furnace beside it, both by the raceway balance if either needs it.
 * `currentEvaluation` is null without a trial, or when the current furnace has no result.
 */
export function evaluateBlastPair(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
  current: FurnaceState | null,
): { outcome: Result<BlastEvaluation, string>; currentEvaluation: BlastEvaluation | null } {
  if (!current) return { outcome: evaluateBlast(furnaceBurden, settings), currentEvaluation: null };
  const methods = [furnaceBurden, current.furnaceBurden].map((side) =>
    selectFlameMethod(resolveBurdenInputs(side)),
  );
  const flameMethod = methods.includes('raceway') ? 'raceway' : 'formula';
  const currentOutcome = evaluateBlast(current.furnaceBurden, current.blastSettings, flameMethod);
  return {
    outcome: evaluateBlast(furnaceBurden, settings, flameMethod),
    currentEvaluation: currentOutcome.isOk ? currentOutcome.value : null,
  };
}
