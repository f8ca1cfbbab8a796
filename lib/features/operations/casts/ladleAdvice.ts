import { MS_PER_MINUTE } from '@/lib/core/constants';
import { formatRelativeTime } from '@/lib/display/clockTime';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateMaxProductionRate } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';

interface LadleAdvice extends Advice {
  maxProductionTph: number | null;
}

/** Returns the highest production rate that stays below the red level while waiting for ladles. */
export function getLadleAdvice(
  { level, settings, nowMs }: HearthEvaluation,
  ladlesAtMs: number,
): LadleAdvice {
  if (ladlesAtMs < nowMs)
    return {
      maxProductionTph: null,
      tone: 'neutral',
      text: 'That time has passed. Set a later one, or clear it.',
    };
  if (!level)
    return {
      maxProductionTph: null,
      tone: 'amber',
      text: 'The hearth level is unknown, so no safe rate can be given.',
    };

  const maxProductionTph = calculateMaxProductionRate(settings, level, ladlesAtMs);
  const opening = `a taphole opens at ${formatRelativeTime(ladlesAtMs + settings.drillTimeMin * MS_PER_MINUTE, nowMs)}`;
  const currentRate = formatQuantity(level.productionTph, 0, 't/h');
  if (maxProductionTph === 0)
    return {
      maxProductionTph,
      tone: 'red',
      text: 'The hearth has no room left. Reduce the blast in steps and cast to dry pits.',
    };
  if (maxProductionTph < level.productionTph)
    return {
      maxProductionTph,
      tone: 'amber',
      text: `Reduce from ${currentRate} now to stay below the danger level until ${opening}.`,
    };
  return {
    maxProductionTph,
    tone: 'info',
    text: `At ${currentRate}, the level stays below danger until ${opening}. The clock limits still apply.`,
  };
}
