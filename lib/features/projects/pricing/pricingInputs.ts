import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { PriceKey } from '@/lib/storage/tables/projects/planningSchemas';

/** The year of the reference costs. */
export const REFERENCE_PRICE_YEAR = 2020;

const RANGE_INPUT = {
  unit: '%',
  min: 0,
  decimals: 0,
  defaultValue: 'The accuracy of a first estimate',
} as const;
const RANGE_SOURCE = 'Your estimating standard. Narrow it once you hold quotations.';

export const PRICE_INPUTS = {
  priceYear: {
    label: 'Price year',
    unit: '',
    min: 2000,
    max: 2100,
    decimals: 0,
    isInteger: true,
    defaultValue: 'The year in which the study or plan was created',
    help: {
      meaning: 'The year whose prices the costs are stated in.',
      source: 'The base date of your estimate.',
      effect: `Reference costs are escalated from ${REFERENCE_PRICE_YEAR} to this year. Costs that you enter do not change.`,
    },
  },
  escalationPct: {
    label: 'Price escalation',
    unit: '%/y',
    min: 0,
    max: 15,
    decimals: 1,
    defaultValue: 3,
    help: {
      meaning: `The mean yearly rise in plant costs in US dollars since ${REFERENCE_PRICE_YEAR}.`,
      source: 'A plant cost index.',
      effect: 'It compounds up to the price year. Nothing is added for the years of construction.',
    },
  },
  locationFactor: {
    label: 'Location factor',
    unit: '',
    min: 0.3,
    max: 3,
    decimals: 2,
    defaultValue: 1,
    help: {
      meaning: 'The cost of building at your site, relative to the reference costs.',
      source: 'Your engineering contractor, or a recent project in the region.',
      effect: 'It multiplies every calculated cost.',
    },
  },
  costLowPct: {
    ...RANGE_INPUT,
    label: 'Accuracy below',
    max: 90,
    help: {
      meaning: 'How far the final cost may fall below the estimate.',
      source: RANGE_SOURCE,
      effect: 'It sets the low end of the cost range.',
    },
  },
  costHighPct: {
    ...RANGE_INPUT,
    label: 'Accuracy above',
    max: 200,
    help: {
      meaning: 'How far the final cost may rise above the estimate.',
      source: RANGE_SOURCE,
      effect: 'It sets the high end of the cost range.',
    },
  },
} satisfies InputDefinitions<PriceKey>;

export const EXCHANGE_RATE_INPUT: InputDefinition = {
  label: 'Exchange rate',
  unit: 'per USD',
  min: 0.1,
  max: 5_000_000,
  decimals: 2,
  defaultValue: 'None. You type it when you choose a currency.',
  help: {
    meaning: 'How much of your currency one US dollar buys.',
    source: 'Your finance department’s planning rate. The app fetches no rates.',
    effect: 'It converts the calculated costs, which are based on US dollars.',
  },
};
