import type { DesignKey } from '@/lib/engine/projects/studies/projectInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import defaults from './projectDefaults.json';

const DAYS = { unit: 'd/y', min: 200, max: 365, decimals: 0 } as const;
const SUPPLIER = 'The supplier’s guarantee, or a plant that runs on similar raw materials.';
const MAINTENANCE_PLAN = 'The maintenance plan.';

export const DESIGN_INPUTS: InputDefinitions<DesignKey> = {
  furnaceDays: {
    ...DAYS,
    label: 'Furnace days',
    defaultValue: defaults.furnaceDays,
    help: {
      meaning: 'The days in a year on which the furnaces produce.',
      source: MAINTENANCE_PLAN,
      effect: 'Fewer days need larger furnaces.',
    },
  },
  productivityTPerM3D: {
    label: 'Furnace productivity',
    unit: 't/(m³·d)',
    min: 1,
    max: 4,
    decimals: 2,
    defaultValue: defaults.productivityTPerM3D,
    help: {
      meaning: 'Hot metal a day per cubic metre of inner volume.',
      source: SUPPLIER,
      effect: 'A higher value gives smaller furnaces.',
    },
  },
  blastNm3PerT: {
    label: 'Blast rate',
    aliases: ['Blast per tonne'],
    unit: 'Nm³/t',
    min: 700,
    max: 1800,
    decimals: 0,
    defaultValue: defaults.blastNm3PerT,
    help: {
      meaning: 'Blast per tonne of hot metal.',
      source: 'A heat balance of the planned fuel rate and oxygen.',
      effect: 'It sizes the stoves and blowers.',
    },
  },
  topGasNm3PerT: {
    label: 'Top gas rate',
    aliases: ['Top gas per tonne'],
    unit: 'Nm³/t',
    min: 1100,
    max: 2500,
    decimals: 0,
    defaultValue: defaults.topGasNm3PerT,
    help: {
      meaning: 'Top gas per tonne of hot metal.',
      source: 'A heat balance. It is about 1.5 times the blast.',
      effect: 'It sizes the gas cleaning and the power plant.',
    },
  },
  plantDays: {
    ...DAYS,
    label: 'Sinter, pellet days',
    defaultValue: defaults.plantDays,
    help: {
      meaning: 'The days in a year on which the sinter and pellet plants produce.',
      source: MAINTENANCE_PLAN,
      effect: 'Fewer days need larger machines.',
    },
  },
  screeningPct: {
    label: 'Sinter screening',
    unit: '%',
    min: 0,
    max: 30,
    decimals: 0,
    defaultValue: defaults.screeningPct,
    help: {
      meaning: 'Fines screened out at the stockhouse, as per cent of the sinter charged.',
      source: SUPPLIER,
      effect: 'They return to the strand and enlarge it, without fresh ore.',
    },
  },
  productivityTPerM2H: {
    label: 'Sinter productivity',
    unit: 't/(m²·h)',
    min: 0.7,
    max: 2,
    decimals: 2,
    defaultValue: defaults.productivityTPerM2H,
    help: {
      meaning: 'Sinter an hour per square metre of strand.',
      source: 'Pot tests, or the sinter calculator.',
      effect: 'A higher value gives smaller strands.',
    },
  },
  grateFactorTPerM2D: {
    label: 'Grate factor',
    unit: 't/(m²·d)',
    min: 12,
    max: 40,
    decimals: 1,
    defaultValue: defaults.grateFactorTPerM2D,
    help: {
      meaning: 'Pellets a day per square metre of grate.',
      source: 'Pot grate tests.',
      effect: 'A higher value gives a smaller pellet machine.',
    },
  },
  dryChargeT: {
    label: 'Oven charge',
    unit: 't',
    min: 8,
    max: 80,
    decimals: 1,
    defaultValue: defaults.dryChargeT,
    help: {
      meaning: 'Dry coal in one coke oven.',
      source: 'The oven volume and the bulk density of the charge.',
      effect: 'Larger ovens are fewer.',
    },
  },
  cycleH: {
    label: 'Coking cycle',
    unit: 'h',
    min: 12,
    max: 72,
    decimals: 1,
    defaultValue: defaults.cycleH,
    help: {
      meaning: 'The time from one charge of an oven to its next.',
      source: SUPPLIER,
      effect: 'A longer cycle needs more ovens.',
    },
  },
  stockDays: {
    label: 'Yard stock',
    unit: 'days',
    min: 5,
    max: 120,
    decimals: 0,
    defaultValue: defaults.stockDays,
    help: {
      meaning: 'The days of raw material that the yard holds.',
      source: 'Your supply routes. Imported material needs more.',
      effect: 'It sets the number and size of the beds.',
    },
  },
  pigCastingPct: {
    label: 'Pig casting',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: defaults.pigCastingPct,
    help: {
      meaning: 'The share of the hot metal that can be cast as pigs.',
      source: 'Use 100 if no steel plant takes the hot metal.',
      effect: 'It sets the pig casting capacity of each cast house, and not its cost.',
    },
  },
  gasToPowerPct: {
    label: 'Top gas to power',
    unit: '%',
    min: 10,
    max: 80,
    decimals: 0,
    defaultValue: defaults.gasToPowerPct,
    help: {
      meaning: 'The top gas that is left after the stoves and other users.',
      source: 'The gas balance of the works.',
      effect: 'It sizes the power plant.',
    },
  },
  powerEfficiencyPct: {
    label: 'Power efficiency',
    unit: '%',
    min: 15,
    max: 50,
    decimals: 0,
    defaultValue: defaults.powerEfficiencyPct,
    help: {
      meaning: 'Gross electricity as per cent of the heat in the gas.',
      source: 'The boiler and turbine supplier.',
      effect: 'A higher value gives more power from the same gas.',
    },
  },
};
