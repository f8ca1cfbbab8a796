import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

export const CHARGE_MIX_INPUTS: InputDefinitions<'oreT' | 'sharePct' | 'cokeKgPerThm'> = {
  oreT: {
    label: 'Ore per charge',
    unit: 't',
    min: 0.1,
    max: 400,
    decimals: 2,
    defaultValue: 'That of the current charge',
    help: {
      meaning: 'The wet weight of sinter, pellet and lump ore together in one charge.',
      source: 'The charging programme.',
      effect: 'Every weight scales with it, flux and scrap included.',
    },
  },
  sharePct: {
    label: 'Share of the ore',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 1,
    defaultValue: 'What the entered shares leave, divided as in the current charge',
    help: {
      meaning: 'One ore’s part of the ore per charge, by wet weight.',
      source: 'The burden plan.',
      effect: 'The weight of that ore. At 0 it moves to the stock.',
    },
  },
  cokeKgPerThm: {
    label: 'Charged fuel rate',
    unit: 'kg/t',
    min: 150,
    max: 3000,
    decimals: 0,
    defaultValue: 'That of the current charge',
    help: {
      meaning: 'The dry coke, nut coke and charcoal to charge per tonne of hot metal: the coke rate.',
      source: 'The burden plan.',
      effect: 'The weights of the fuels, which keep their proportions.',
    },
  },
};
