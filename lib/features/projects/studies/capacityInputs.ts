import { CAPACITY_RANGE_MTPA } from '@/lib/engine/projects/studies/calculateProjectPlan';
import type { BurdenMixKey, FlowKey, RateKey } from '@/lib/engine/projects/studies/projectInputs';
import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import defaults from './projectDefaults.json';

export const CAPACITY_INPUT = {
  ...CAPACITY_RANGE_MTPA,
  label: 'Hot metal capacity',
  unit: 'Mt/y',
  decimals: 1,
  defaultValue: 3,
  help: {
    meaning: 'The hot metal that the complex makes in a year, in million tonnes.',
    source: 'The business plan, or the steel plant’s demand.',
    effect: 'Every flow, size, area, cost, headcount and duration follows from it.',
  },
} satisfies InputDefinition;

const SHARE = { unit: '%', min: 0, max: 100, decimals: 0 } as const;
const MIX_SOURCE = 'The ore that you can contract, and the furnace supplier’s design basis.';

export const BURDEN_MIX_INPUTS: InputDefinitions<BurdenMixKey> = {
  sinterPct: {
    ...SHARE,
    label: 'Sinter share',
    defaultValue: defaults.sinterPct,
    help: {
      meaning: 'Sinter as per cent of the iron-bearing burden. Lump ore makes up the rest after pellets.',
      source: MIX_SOURCE,
      effect: 'It sizes the sinter plant, and changes the ore, flux and slag rates.',
    },
  },
  pelletPct: {
    ...SHARE,
    label: 'Pellet share',
    defaultValue: defaults.pelletPct,
    help: {
      meaning: 'Pellets as per cent of the iron-bearing burden.',
      source: MIX_SOURCE,
      effect: 'It sizes the pellet plant or the purchases, and changes the ore, flux and slag rates.',
    },
  },
  cokeKgPerThm: {
    label: 'Coke rate',
    unit: 'kg/t',
    min: 250,
    max: 800,
    decimals: 0,
    defaultValue: defaults.cokeKgPerThm,
    help: {
      meaning: 'Dry furnace-size coke per tonne of hot metal, with a design margin.',
      source: 'The furnace supplier’s design basis.',
      effect: 'It sizes the coke ovens or the purchases.',
    },
  },
  coalKgPerThm: { ...BURDEN_INPUTS.coalKgPerThm, defaultValue: defaults.coalKgPerThm },
};

function defineRate(label: string, [min, max]: [number, number], meaning: string): InputDefinition {
  return {
    label,
    unit: 'kg/t',
    min,
    max,
    decimals: 0,
    defaultValue: 'From the burden and plant balances, with typical analyses',
    help: {
      meaning,
      source: 'Run the Burden tool or the Plants tab with your own analyses.',
      effect: 'It changes the annual quantities, and the facilities that handle them.',
    },
  };
}

export const RATE_INPUTS: InputDefinitions<RateKey> = {
  oreKgPerThm: defineRate(
    'Ore rate',
    [1000, 2500],
    'Dry sinter, pellets and lump ore per tonne of hot metal.',
  ),
  fluxKgPerThm: defineRate(
    'Furnace flux rate',
    [0, 600],
    'Flux charged at the furnace per tonne of hot metal.',
  ),
  slagKgPerThm: defineRate('Slag rate', [100, 800], 'Slag per tonne of hot metal.'),
  sinterOreKgPerT: defineRate('Ore in sinter', [500, 1200], 'Dry ore blend per tonne of sinter.'),
  sinterFluxKgPerT: defineRate('Flux in sinter', [0, 400], 'Limestone and dolomite per tonne of sinter.'),
  pelletOreKgPerT: defineRate('Ore in pellets', [700, 1200], 'Dry pellet feed per tonne of pellets.'),
  pelletFluxKgPerT: defineRate('Flux in pellets', [0, 200], 'Limestone and dolomite per tonne of pellets.'),
  cokeYieldPct: {
    ...defineRate('Coke yield', [60, 90], 'Dry coke of all sizes as per cent of the dry coal.'),
    unit: '%',
    decimals: 1,
  },
};

function defineFlow(label: string, material: string): InputDefinition {
  return {
    label,
    unit: 'kt/y',
    min: 0,
    max: 80_000,
    decimals: 0,
    defaultValue: 'From the capacity, the burden mix and the rates',
    help: {
      meaning: `${material}, in thousand dry tonnes a year.`,
      source: 'A supply contract or your own mass balance.',
      effect: 'The facilities that make or store it follow. The furnace’s other flows do not.',
    },
  };
}

export const FLOW_INPUTS: InputDefinitions<FlowKey> = {
  sinter: defineFlow('Sinter', 'Screened sinter charged at the furnaces'),
  pellet: defineFlow('Pellets', 'Pellets charged at the furnaces'),
  lumpOre: defineFlow('Lump ore', 'Lump ore charged at the furnaces'),
  coke: defineFlow('Coke', 'Coke charged at the furnaces'),
  injectedCoal: defineFlow('Injection coal', 'Coal injected at the tuyeres'),
  furnaceFlux: defineFlow('Furnace flux', 'Limestone, dolomite and quartzite charged at the furnaces'),
  slag: defineFlow('Slag', 'Slag from the furnaces'),
  sinterOre: defineFlow('Sinter ore', 'Ore fines for the sinter plant'),
  sinterFlux: defineFlow('Sinter flux', 'Limestone and dolomite for the sinter plant'),
  pelletOre: defineFlow('Pellet ore', 'Ore for the pellet plant'),
  pelletFlux: defineFlow('Pellet flux', 'Limestone and dolomite for the pellet plant'),
  cokingCoal: defineFlow('Coking coal', 'Coal for the coke ovens'),
};
