import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

/** The inputs of an ore that only the heat balance reads. */
export const ORE_INPUTS: InputDefinitions<'feo' | 'boundWater'> = {
  feo: {
    label: 'FeO',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 1,
    defaultValue: '9 % for sinter, otherwise 0',
    help: {
      meaning: 'Ferrous oxide in the dry material. Its iron is already part of total Fe.',
      source: 'The laboratory analysis.',
      effect: 'More FeO leaves less oxygen to remove, which lowers the CO₂ in the top gas.',
    },
  },
  boundWater: {
    label: 'Bound water',
    unit: '%',
    min: 0,
    max: 15,
    decimals: 1,
    defaultValue: '3.5 % for lump ore, or 1.5 % in a charcoal furnace, otherwise 0',
    aliases: ['Combined water'],
    help: {
      meaning: 'Water held in the minerals of a dry ore, which only heat drives off.',
      source: 'The laboratory analysis. In an ore without carbonate it is close to the loss on ignition.',
      effect: 'It cools the top gas.',
    },
  },
};
