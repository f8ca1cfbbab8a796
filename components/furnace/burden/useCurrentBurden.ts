import { useTrial } from '@/components/furnace/setup/TrialContext';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import type { EvaluatedBurden } from './MinorResults';

/** Returns the burden without the open trial. It is null when no trial is open, or that burden has no result. */
export function useCurrentBurden(): EvaluatedBurden | null {
  const { current } = useTrial();
  const outcome = current && evaluateBurden(current.furnaceBurden);
  return current && outcome?.isOk
    ? { furnaceBurden: current.furnaceBurden, evaluation: outcome.value }
    : null;
}
