import { getKeys } from '@/lib/core/records';
import { formatEnteredQuantity } from '@/lib/display/formatNumber';
import type { FeedFailure } from '@/lib/engine/furnace/heat-balance/calculateFurnaceFeed';
import {
  calculateHeatBalance,
  type HeatBalanceFailure,
} from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { BURDEN_FAILURE_MESSAGES } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBurden } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { BLAST_INPUTS } from './blastInputs';
import { createBlastResolver, getBlastDefaults } from './resolveBlastInputs';

export const FEED_FAILURE_MESSAGES: Record<FeedFailure, string> = {
  ...BURDEN_FAILURE_MESSAGES,
  noCoke:
    'The charge has no coke with carbon in it. Add coke or charcoal to the burden, or charge it from the stock.',
};

const FAILURE_MESSAGES: Record<HeatBalanceFailure, string> = {
  ...FEED_FAILURE_MESSAGES,
  cokeBelowCarburization:
    'The other fuel leaves no room for coke. Check the injected fuels and the carbon in the other materials.',
  noBlastNeeded: 'The balance closes with no blast at all. Check the injected fuels and their oxygen.',
  injectantsExceedBlast:
    'The injected fuels need more oxygen than the blast brings. Lower their rates, and check their analyses.',
  negativeDirectReduction:
    'The gas would take more oxygen than the ore holds. Check the shaft efficiency, the lower heat loss and any scrap in the charge.',
  reducingGasExhausted:
    'There is too little gas to reduce the ore. Check the blast temperature, the shaft efficiency and the lower heat loss.',
  topGasTooCold:
    'The gas carries too little heat to dry and warm the burden. Check the oxygen enrichment, the burden moisture and the upper heat loss.',
  topGasTooHot:
    'The top gas would leave hotter than the middle of the furnace. Check the shaft efficiency, the lower heat loss and the coke analysis.',
};

const DEFINITIONS = { ...BLAST_INPUTS, ...BURDEN_INPUTS };

/** Names the entered input, farthest from its default, whose default alone gives the balance a solution. */
function describeLikelyInput(furnaceBurden: FurnaceBurden, settings: BlastSettings): string | null {
  const values = { ...settings.inputs, ...furnaceBurden.burden.inputs };
  const defaults = { ...getBlastDefaults(furnaceBurden), ...resolveBurden(furnaceBurden).defaults };
  const candidates = getKeys(DEFINITIONS).flatMap((key) => {
    const { min, max } = DEFINITIONS[key];
    const [value, defaultValue] = [values[key], defaults[key]];
    if (value === null || value === defaultValue) return [];
    return [{ key, value, defaultValue, deviation: Math.abs(value - defaultValue) / (max - min) }];
  });
  const resolveWithChanges = createBlastResolver(furnaceBurden, settings);
  const likely = candidates
    .sort((first, second) => second.deviation - first.deviation)
    .find(({ key }) => calculateHeatBalance(resolveWithChanges({ [key]: null })).isOk);
  if (!likely) return null;
  const { label, unit, decimals } = DEFINITIONS[likely.key];
  const formatInput = (value: number): string => formatEnteredQuantity(value, { decimals, unit });
  return `The likely input is ${label}, at ${formatInput(likely.value)}: its typical ${formatInput(likely.defaultValue)} has a solution.`;
}

export function describeBlastFailure(
  failure: HeatBalanceFailure,
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
): string {
  const likelyInput = describeLikelyInput(furnaceBurden, settings);
  const paragraphs = [`This point has no physical solution. ${FAILURE_MESSAGES[failure]}`, likelyInput];
  return paragraphs.filter((paragraph) => paragraph !== null).join('\n\n');
}
