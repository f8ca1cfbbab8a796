import type { BlowInInputKey } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { PlanningInputKey } from '@/lib/engine/planners/common/planningInputs';
import { BLAST_RANGE, BLAST_TEMPERATURE_RANGE } from '@/lib/features/planners/common/overrideInputs';
import planDefaults from '@/lib/features/planners/common/planDefaults.json';
import { PLAN_INPUTS } from '@/lib/features/planners/common/planInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

const defaults = planDefaults.blowIn;
const PROCEDURE_SOURCE = 'Your plant’s blow-in procedure, or its last blow-in.';
const LOG_SOURCE = 'The control room log.';

const COUNT = { unit: '', min: 0, decimals: 0, isInteger: true } as const;

export const BLOW_IN_SPECIFIC_INPUTS: InputDefinitions<Exclude<BlowInInputKey, PlanningInputKey>> = {
  bankedDays: {
    label: 'Time banked',
    unit: 'days',
    min: 10,
    max: 365,
    decimals: 0,
    defaultValue: defaults.bankedDays,
    help: {
      meaning: 'The days from blast off to light-up of a banked furnace.',
      source: LOG_SOURCE,
      effect: 'The coke that it holds, and the temperature of the first iron.',
    },
  },
  stopDays: {
    label: 'Length of the stop',
    unit: 'days',
    min: 1,
    max: 10,
    decimals: 1,
    defaultValue: defaults.stopDays,
    help: {
      meaning: 'The days from blast off to blast on.',
      source: LOG_SOURCE,
      effect: 'The stop burden that the furnace holds, and the temperature of the first iron.',
    },
  },
  woodVolumePct: {
    label: 'Wood volume',
    unit: '%',
    min: 0,
    max: 15,
    decimals: 0,
    defaultValue: defaults.woodVolumePct,
    help: {
      meaning: 'The share of the inner volume that is stacked with wood. Type 0 for an all-coke hearth.',
      source: PROCEDURE_SOURCE,
      effect: 'Coke fills the rest of the hearth.',
    },
  },
  initialBlastNm3min: {
    label: 'Initial blast',
    ...BLAST_RANGE,
    aliases: ['Starting blast', 'Initial wind'],
    defaultValue: '40 % of rated blast up to 1,000 m³, falling to 25 % at 2,800 m³',
    help: {
      meaning: 'The blast in the first hour.',
      source: PROCEDURE_SOURCE,
      effect: 'More blast brings the first slag and the first cast forward.',
    },
  },
  blastRiseNm3min: {
    label: 'Hourly blast rise',
    ...BLAST_RANGE,
    max: 1000,
    defaultValue: '1 % of rated blast',
    help: {
      meaning: 'The blast that is added each hour.',
      source: PROCEDURE_SOURCE,
      effect: 'A faster rise brings the first cast forward, and risks hanging.',
    },
  },
  maxBlastNm3min: {
    label: 'Highest blast',
    ...BLAST_RANGE,
    min: 10,
    defaultValue: '85 % of rated blast',
    help: {
      meaning: 'The blast at which the hourly rise ends.',
      source: PROCEDURE_SOURCE,
      effect: 'The tonnes in the later casts.',
    },
  },
  initialBlastTempC: {
    label: 'Blast temperature',
    ...BLAST_TEMPERATURE_RANGE,
    aliases: ['HBT', 'Hot blast temperature'],
    defaultValue: '750 °C on a new lining, 900 °C when banked and 1,000 °C after a long stop',
    help: {
      meaning: 'The hot blast temperature from light-up to the first cast.',
      source: PROCEDURE_SOURCE,
      effect: 'Whether the coke lights, and the temperature of the first iron.',
    },
  },
  blastTempRiseCPerH: {
    label: 'Temperature rise',
    unit: '°C/h',
    min: 0,
    max: 50,
    decimals: 0,
    defaultValue: defaults.blastTempRiseCPerH,
    help: {
      meaning: 'The rise of the blast temperature after the first cast.',
      source: PROCEDURE_SOURCE,
      effect: 'The hourly temperatures.',
    },
  },
  maxBlastTempC: {
    label: 'Highest temperature',
    ...BLAST_TEMPERATURE_RANGE,
    defaultValue: defaults.maxBlastTempC,
    help: {
      meaning: 'The hottest blast that the stoves give in the first days.',
      source: PROCEDURE_SOURCE,
      effect: 'Where the temperature rise ends.',
    },
  },
  pluggedTuyereCount: {
    label: 'Plugged tuyeres',
    ...COUNT,
    max: 50,
    defaultValue: '20 % on a new lining, 60 % when banked and 55 % after a long stop',
    help: {
      meaning: 'The tuyeres that are closed with clay at light-up.',
      source: PROCEDURE_SOURCE,
      effect: 'The blast that the furnace can take until more are opened.',
    },
  },
  tuyeresPerCast: {
    label: 'Opened per cast',
    ...COUNT,
    max: 6,
    defaultValue: defaults.tuyeresPerCast,
    help: {
      meaning: 'The tuyeres that are opened after each dry, hot cast.',
      source: PROCEDURE_SOURCE,
      effect: 'How soon the blast can rise further.',
    },
  },
  maxTuyereLoadPct: {
    label: 'Tuyere load limit',
    unit: '%',
    min: 50,
    max: 200,
    decimals: 0,
    defaultValue: defaults.maxTuyereLoadPct,
    help: {
      meaning: 'The most blast through one open tuyere, against its flow at rated blast.',
      source: PROCEDURE_SOURCE,
      effect: 'The calculated blast is held at this limit.',
    },
  },
  gasConnectionH: {
    label: 'Earliest gas test',
    ...COUNT,
    unit: 'h',
    min: 1,
    max: 12,
    defaultValue: defaults.gasConnectionH,
    help: {
      meaning: 'The first hour at which the top gas is tested for the network.',
      source: PROCEDURE_SOURCE,
      effect: 'The timeline only. The test decides, not the hour.',
    },
  },
  gasOxygenLimitPct: {
    label: 'Top gas O₂ limit',
    unit: '%',
    min: 0.1,
    max: 5,
    decimals: 2,
    defaultValue: defaults.gasOxygenLimitPct,
    help: {
      meaning: 'The oxygen that the top gas must be below before it enters the network.',
      source: PROCEDURE_SOURCE,
      effect: 'A limit above 1 % risks an explosion and makes the plan invalid.',
    },
  },
  firstCastIronTPerM3: {
    label: 'Iron at first cast',
    unit: 't/m³',
    min: 0.01,
    max: 0.1,
    decimals: 3,
    defaultValue: '0.04, or 0.02 when banked, because much of that hearth is cold',
    help: {
      meaning: 'The iron made by the first cast, per unit of inner volume.',
      source: PROCEDURE_SOURCE,
      effect: 'The time of the first cast, unless the hearth reaches its amber level earlier.',
    },
  },
  castCount: {
    label: 'Casts to plan',
    ...COUNT,
    min: 2,
    max: 24,
    defaultValue: defaults.castCount,
    help: {
      meaning: 'The number of casts that the plan lists.',
      source: PROCEDURE_SOURCE,
      effect: 'The timeline ends with the last of them.',
    },
  },
  pitCastCount: {
    label: 'Casts to dry pit',
    ...COUNT,
    max: 24,
    defaultValue: defaults.pitCastCount,
    help: {
      meaning: 'The first casts, whose cold iron and slag bypass the skimmer.',
      source: PROCEDURE_SOURCE,
      effect: 'Where the iron goes, and the ladles.',
    },
  },
  steelPlantSiPct: {
    label: 'Steel plant Si limit',
    unit: '%',
    min: 0.3,
    max: 6,
    decimals: 1,
    defaultValue: defaults.steelPlantSiPct,
    help: {
      meaning: 'The most silicon that the steel plant accepts.',
      source: PROCEDURE_SOURCE,
      effect: 'Iron above it goes to the pig caster.',
    },
  },
  rampTimeConstantDays: {
    label: 'Ramp-up time',
    unit: 'days',
    min: 0.5,
    max: 30,
    decimals: 1,
    defaultValue: defaults.rampTimeConstantDays,
    help: {
      meaning: 'The days in which 63 % of the gap to rated output closes.',
      source: PROCEDURE_SOURCE,
      effect: 'The day-by-day production.',
    },
  },
  minFuelKgPerThm: {
    label: 'Lowest fuel rate',
    unit: 'kg/t',
    min: 450,
    max: 800,
    decimals: 0,
    defaultValue: defaults.minFuelKgPerThm,
    help: {
      meaning: 'The least coke and coal together during the ramp-up.',
      source: PROCEDURE_SOURCE,
      effect: 'Coal starts when the coke rate falls below it.',
    },
  },
  maxCoalKgPerThm: {
    label: 'Highest coal rate',
    unit: 'kg/t',
    min: 0,
    max: 300,
    decimals: 0,
    aliases: ['PCI', 'PCI rate'],
    defaultValue: 'The furnace’s normal coal rate, with other injected fuels counted as coal',
    help: {
      meaning:
        'The most coal that is injected during the ramp-up. Gas, oil or tar counts as the coal that replaces as much coke. Type 0 without injection.',
      source: PROCEDURE_SOURCE,
      effect: 'The lowest coke rate.',
    },
  },
};

export const BLOW_IN_INPUTS: InputDefinitions<BlowInInputKey> = {
  ...BLOW_IN_SPECIFIC_INPUTS,
  ...PLAN_INPUTS,
};

export const ACTUAL_BLAST_INPUT = {
  label: 'Actual blast',
  ...BLAST_RANGE,
  defaultValue: 'The plan, resumed from the blast blown so far',
  help: {
    meaning: 'The mean blast over one hour. Type 0 for a stop; half an hour off blast halves the mean.',
    source: LOG_SOURCE,
    effect: 'The forecast of first slag and first cast.',
  },
};
