import { buildRecord } from '@/lib/core/records';
import { BURDEN_CAUSES, type BurdenCause } from '@/lib/engine/furnace/burden-cost/costProblem';
import { COEFFICIENT_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { CostInputKey } from '@/lib/storage/tables/furnace/costSettings';

export type ShareKey = 'minSharePct' | 'maxSharePct';

const SHARE = {
  unit: '%',
  min: 0,
  max: 100,
  decimals: 1,
  defaultValue:
    'An ore may move 10 points from its current share, a flux may be 0 to 10 %, nut coke may reach 25 %, no other fuel, scrap or HBI may grow its share, and other materials keep theirs',
} as const;
const SHARE_BASIS =
  'by wet weight. A coke is a share of all coke; anything else is a share of sinter, pellet and lump ore together.';
const SHARE_EFFECT = 'How far the cheapest charge may move from the current one.';

export const SHARE_INPUTS: InputDefinitions<ShareKey> = {
  minSharePct: {
    ...SHARE,
    label: 'Minimum share',
    help: {
      meaning: `The least of a material to charge, ${SHARE_BASIS}`,
      source: 'Contracts and the output of your own sinter plant and coke ovens.',
      effect: SHARE_EFFECT,
    },
  },
  maxSharePct: {
    ...SHARE,
    label: 'Maximum share',
    help: {
      meaning: `The most of a material to charge, ${SHARE_BASIS}`,
      source: 'Supply, and how much of it the furnace has run smoothly on.',
      effect: SHARE_EFFECT,
    },
  },
};

export const DEFAULT_OFFER_SHARE_PCT = 1;

export const COST_INPUTS: InputDefinitions<CostInputKey> = {
  slagMaxKgPerThm: {
    label: 'Slag rate ceiling',
    unit: 'kg/t',
    min: 50,
    max: 1200,
    decimals: 0,
    defaultValue: 'About 20 kg/t above the current slag rate',
    help: {
      meaning: 'The most slag per tonne of hot metal that the cheapest charge may make.',
      source: 'What the hearth, the tapholes and the granulation plant have handled well.',
      effect: 'A lower ceiling rules out lean ores and heavy fluxing.',
    },
  },
  offerSharePct: {
    label: 'Share to price',
    unit: '%',
    min: 0.1,
    max: 100,
    decimals: 1,
    defaultValue: DEFAULT_OFFER_SHARE_PCT,
    help: {
      meaning:
        'The share of an unused material for which its break-even price holds, on the basis of the share limits.',
      source: 'The tonnage on offer, against what the furnace takes.',
      effect: 'A larger share meets more limits, so its break-even price is the same or lower.',
    },
  },
  annualOutputT: {
    label: 'Annual output',
    unit: 't',
    min: 1000,
    max: 8_000_000,
    decimals: 0,
    defaultValue: '350 days at the rated output',
    help: {
      meaning: 'The hot metal that the furnace makes in a year.',
      source: 'The production plan.',
      effect: 'Only the saving per year.',
    },
  },
};

export const BURDEN_COEFFICIENT_INPUTS: InputDefinitions<BurdenCause> = buildRecord(
  BURDEN_CAUSES,
  (cause) => COEFFICIENT_INPUTS[cause],
);
