import type { InputDefinition } from '@/lib/inputs/inputDefinition';

const FROM_VOLUME = 'Estimated from the furnace volume';
const FROM_CAST_LOG = 'Estimated from the cast log, or 0 without one';

export const READING_INPUTS = {
  productionTph: {
    label: 'Production',
    queryThreshold: 1,
    unit: 't/h',
    min: 0,
    max: 850,
    decimals: 0,
    defaultValue:
      'The output per hour on blast of the last 7 days, once three are recorded. Until then, rated output ÷ 24',
    help: {
      meaning: 'The hot metal that the furnace is making now.',
      source: 'Charges per hour × hot metal per charge, or the process computer.',
      effect: 'How fast iron and slag rise. A new rate counts from the time of the change onward.',
    },
  },
  tappedT: {
    label: 'Iron tapped since',
    queryThreshold: 1,
    unit: 't',
    min: 0,
    max: 10_000,
    decimals: 0,
    defaultValue: FROM_CAST_LOG,
    help: {
      meaning: 'All the iron tapped since the last dry cast ended, up to the moment you type it.',
      source: 'Ladle or torpedo weights, or the ladle level gauge.',
      effect:
        'It lowers the iron level, and replaces the cast log’s estimate so far. It does not lower the slag.',
    },
  },
  slagTappedT: {
    label: 'Slag tapped since',
    unit: 't',
    min: 0,
    max: 5000,
    decimals: 0,
    defaultValue: FROM_CAST_LOG,
    help: {
      meaning: 'All the slag tapped since the last dry cast ended, up to the moment you type it.',
      source: 'The granulation plant’s weigher, or the number of slag pots filled.',
      effect: 'It thins the slag layer, and replaces the cast log’s estimate so far.',
    },
  },
} satisfies Record<string, InputDefinition>;

export const HEARTH_SETTING_INPUTS = {
  slagKgPerThm: {
    label: 'Slag rate',
    unit: 'kg/t',
    min: 100,
    max: 1200,
    decimals: 0,
    defaultValue: 'From the furnace’s burden',
    help: {
      meaning: 'The slag made with each tonne of hot metal.',
      source: 'The burden calculation, or weighed slag ÷ weighed hot metal.',
      effect: 'How fast the slag layer grows. Slag floats on the iron and reaches the tuyeres first.',
    },
  },
  residualSlagM: {
    label: 'Residual slag',
    unit: 'm',
    min: 0,
    max: 3,
    decimals: 2,
    defaultValue: '0.25 m up to 1,000 m³, rising to 1.5 m at 4,000 m³',
    help: {
      meaning: 'The slag layer that is still in the hearth when the taphole blows dry.',
      source: 'It cannot be measured. Plants tune it until predicted levels match their casts.',
      effect: 'The level that every dry cast starts from.',
    },
  },
  ironFlowTPerMin: {
    label: 'Iron flow',
    unit: 't/min',
    min: 0.5,
    max: 16,
    decimals: 1,
    defaultValue: 'Estimated from the furnace volume and rated output',
    help: {
      meaning: 'The average rate at which iron leaves one open taphole.',
      source: 'Cast weight ÷ cast duration, over the last few days.',
      effect: 'The estimated iron of every cast that has no weight yet. A lower value is the safer one.',
    },
  },
  slagFlowTPerMin: {
    label: 'Slag flow',
    unit: 't/min',
    min: 0,
    max: 20,
    decimals: 2,
    defaultValue: 'Iron flow × slag rate',
    help: {
      meaning: 'The average rate at which slag leaves one taphole, once slag has started.',
      source: 'Slag weight ÷ slag running time, over the last few days.',
      effect: 'The estimated slag of every cast that has no weight yet. A lower value is the safer one.',
    },
  },
  drillTimeMin: {
    label: 'Time to open',
    unit: 'min',
    min: 1,
    max: 60,
    decimals: 0,
    defaultValue: 15,
    help: {
      meaning: 'The time allowed from the start of drilling to the first iron.',
      source: 'The cast house log.',
      effect: 'When drilling must start, and the highest production rate while you wait for ladles.',
    },
  },
  maxCastMin: {
    label: 'Longest usual cast',
    unit: 'min',
    min: 20,
    max: 240,
    decimals: 0,
    defaultValue: FROM_VOLUME,
    help: {
      meaning: 'The longest time that a taphole normally stays open.',
      source: 'The cast house log.',
      effect:
        'By this time at the latest, an open cast counts as closed until you confirm that it is still running.',
    },
  },
} satisfies Record<string, InputDefinition>;

export const ALERT_LEAD_INPUT = {
  label: 'Warning time',
  unit: 'min',
  min: 1,
  max: 60,
  decimals: 0,
  isInteger: true,
  defaultValue: 15,
  help: {
    meaning: 'How long before the amber and red limits the phone alerts you.',
    source: 'The time your crew needs to get ready and drill.',
    effect: 'The time of each hearth alert. It does not change the limits.',
  },
} satisfies InputDefinition;
