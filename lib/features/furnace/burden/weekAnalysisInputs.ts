import type { PartitionKey } from '@/lib/engine/furnace/burden/calculateMinorElements';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { Burden } from '@/lib/storage/tables/furnace/burdens';
import { MINOR_QUANTITIES } from './minorQuantities';

export type WeekAnalysis = NonNullable<Burden['weekAnalysis']>;

export const EMPTY_WEEK_ANALYSIS: WeekAnalysis = { p: null, mn: null, ti: null, s: null, slagAlkali: null };

const MEASUREMENT = { unit: '%', decimals: 3, defaultValue: 'None: it is a measurement' } as const;

function defineMetalMean(key: PartitionKey, effect: string): InputDefinition {
  const { shortLabel, description, max } = MINOR_QUANTITIES[key];
  const help = {
    meaning: `The mean ${description} of a week on the current burden.`,
    source: 'The cast analyses of a steady week.',
    effect,
  };
  return { ...MEASUREMENT, label: `Hot metal ${shortLabel}`, min: 0.001, max, help };
}

export const WEEK_ANALYSIS_INPUTS: InputDefinitions<keyof WeekAnalysis> = {
  p: defineMetalMean('p', 'It sets the share of the phosphorus that reaches the hot metal.'),
  s: defineMetalMean('s', 'It sets how well the slag takes up sulphur.'),
  mn: defineMetalMean('mn', 'It sets the share of the manganese that reaches the hot metal.'),
  ti: defineMetalMean('ti', 'It sets how readily titanium is reduced.'),
  slagAlkali: {
    ...MEASUREMENT,
    label: 'Slag K₂O + Na₂O',
    min: 0,
    max: 15,
    decimals: 2,
    help: {
      meaning: 'The mean alkali in the slag over the same week.',
      source: 'The slag analyses of that week.',
      effect: 'It gives the alkali that stays in the furnace. More in the slag leaves less.',
    },
  },
};
