import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { CoefficientKey } from '@/lib/storage/tables/operations/correctionSettings';

const LAST_CAST = 'The last cast of the past 4 hours, or else the target';
const PLANT_PRACTICE = 'Your plant’s operating practice.';

export const CORRECTION_INPUTS = {
  siPct: {
    label: 'Si now',
    unit: '%',
    min: 0,
    max: 6,
    decimals: 2,
    defaultValue: LAST_CAST,
    help: {
      meaning: 'The silicon of the cast that you correct for.',
      source: 'The laboratory. It is filled in from the cast analyses.',
      effect: 'Lower silicon takes more extra coke.',
    },
  },
  temperatureC: {
    label: 'Hot metal now',
    unit: '°C',
    min: 1200,
    max: 1650,
    decimals: 0,
    defaultValue: LAST_CAST,
    help: {
      meaning: 'The temperature of the cast that you correct for.',
      source: 'The runner measurement. It is filled in from the cast analyses.',
      effect: 'A lower temperature takes more extra coke.',
    },
  },
  chargeCount: {
    label: 'Spread over charges',
    unit: '',
    min: 1,
    max: 500,
    decimals: 0,
    isInteger: true,
    defaultValue: 'The charges between the stockline and the tuyeres',
    help: {
      meaning: 'The number of charges that share the extra coke. Enter 1 to charge it all at once.',
      source: PLANT_PRACTICE,
      effect: 'Fewer charges each take more coke, and the heat arrives sooner. The total stays the same.',
    },
  },
  cutKgPerThm: {
    label: 'Fuel cut',
    unit: 'kg/t',
    min: 1,
    max: 30,
    decimals: 0,
    defaultValue: 'The plant’s step: 4 kg/t of injection, or 5 kg/t of coke',
    help: {
      meaning: 'The dry fuel to take off a hot furnace.',
      source: 'The action plan: 3 to 5 kg/t of coal, or 5 kg/t of coke.',
      effect: 'A larger cut lowers the injection rate or the coke weight further.',
    },
  },
  oldMoisturePct: {
    label: 'Moisture was',
    unit: '%',
    min: 0,
    max: 50,
    decimals: 1,
    defaultValue: 'The moisture in the burden',
    help: {
      meaning: 'The moisture for which the present weight was set.',
      source: 'The burden.',
      effect: 'A higher earlier moisture gives a lower new weight.',
    },
  },
  newMoisturePct: {
    label: 'Moisture now',
    unit: '%',
    min: 0,
    max: 50,
    decimals: 1,
    defaultValue: 'The moisture in the burden',
    help: {
      meaning: 'The moisture of the material that is being charged now.',
      source: 'The moisture gauge or the laboratory.',
      effect: 'A higher moisture gives a higher new weight.',
    },
  },
  injectionKgPerThm: {
    label: 'Injection now',
    unit: 'kg/t',
    min: 0,
    max: 300,
    decimals: 0,
    defaultValue: 0,
    help: {
      meaning: 'The dry rate that is still injected. It is 0 when all of it is lost.',
      source: 'The injection plant. The converters turn its flow into a rate.',
      effect: 'A lower rate takes more coke, and less oxygen and air.',
    },
  },
  enrichmentPct: {
    label: 'Enrichment now',
    unit: '%',
    min: 0,
    max: 20,
    decimals: 2,
    defaultValue: 0,
    help: {
      meaning: 'The oxygen enrichment that is left. It is 0 when all oxygen is lost.',
      source: 'The blast oxygen analyser, less the 21 % of air.',
      effect: 'Less oxygen allows less injection, and takes more coke.',
    },
  },
  elapsedH: {
    label: 'Lost for',
    unit: 'h',
    min: 0,
    max: 24,
    decimals: 1,
    defaultValue: 'The time since a running injection delay began, or else 0',
    help: {
      meaning: 'The hours from the trip until now.',
      source: 'The injection plant, or the delay log.',
      effect: 'A longer time takes more extra coke at once.',
    },
  },
  remainingH: {
    label: 'Expected back in',
    unit: 'h',
    min: 0.1,
    max: 72,
    decimals: 1,
    defaultValue: 8,
    help: {
      meaning: 'The hours from now until the supply is expected back.',
      source: 'The repair estimate.',
      effect:
        'A longer time takes more extra coke at once, until it exceeds the descent time. You are reminded when it is over.',
    },
  },
  stopH: {
    label: 'Length of stop',
    unit: 'h',
    min: 0.5,
    max: 72,
    decimals: 1,
    defaultValue: 8,
    help: {
      meaning: 'The hours from blast off to blast on. Use the blow-down planner for a longer stop.',
      source: 'The maintenance plan.',
      effect: 'A longer stop takes less ore per charge.',
    },
  },
  leadH: {
    label: 'Blast off in',
    unit: 'h',
    min: 0,
    max: 72,
    decimals: 1,
    defaultValue: 8,
    help: {
      meaning: 'The hours from now until the blast comes off.',
      source: 'The maintenance plan.',
      effect: 'A later stop starts the stop burden later.',
    },
  },
} satisfies Record<string, InputDefinition>;

export type CorrectionInputKey = keyof typeof CORRECTION_INPUTS;

export const CORRECTION_COEFFICIENT_INPUTS = {
  targetSiPct: {
    label: 'Target Si',
    unit: '%',
    min: 0.1,
    max: 5,
    decimals: 2,
    defaultValue: 'The median of the last 100 casts, or the middle of the specification',
    help: {
      meaning: 'The silicon that a cold furnace is brought back to.',
      source: PLANT_PRACTICE,
      effect: 'A higher target takes more extra coke.',
    },
  },
  targetTemperatureC: {
    label: 'Target hot metal',
    unit: '°C',
    min: 1300,
    max: 1600,
    decimals: 0,
    defaultValue: 'The median of the last 100 casts, or the middle of the specification',
    help: {
      meaning: 'The temperature that a cold furnace is brought back to.',
      source: PLANT_PRACTICE,
      effect: 'A higher target takes more extra coke.',
    },
  },
  cokeStepKgPerThm: {
    label: 'Coke per step',
    unit: 'kg/t',
    min: 1,
    max: 20,
    decimals: 1,
    defaultValue: 4,
    help: {
      meaning: 'The extra dry coke for one step of silicon or temperature. It is also the least extra coke.',
      source: PLANT_PRACTICE,
      effect: 'A larger value takes more extra coke.',
    },
  },
  siStepPct: {
    label: 'Si step',
    unit: '%',
    min: 0.02,
    max: 0.5,
    decimals: 2,
    defaultValue: 0.1,
    help: {
      meaning: 'The fall in silicon that takes one step of coke.',
      source: PLANT_PRACTICE,
      effect: 'A larger step takes less extra coke.',
    },
  },
  temperatureStepC: {
    label: 'Temperature step',
    unit: '°C difference',
    min: 2,
    max: 50,
    decimals: 0,
    defaultValue: 10,
    help: {
      meaning: 'The fall in hot metal temperature that takes one step of coke.',
      source: PLANT_PRACTICE,
      effect: 'A larger step takes less extra coke.',
    },
  },
  injectionCutKgPerThm: {
    label: 'Injection cut when hot',
    unit: 'kg/t',
    min: 1,
    max: 30,
    decimals: 0,
    defaultValue: 4,
    help: {
      meaning: 'The first step for a hot furnace.',
      source: 'The action plan: 3 to 5 kg/t.',
      effect: 'A larger step lowers the injection rate further.',
    },
  },
  cokeCutKgPerThm: {
    label: 'Coke cut when hot',
    unit: 'kg/t',
    min: 1,
    max: 30,
    decimals: 0,
    defaultValue: 5,
    help: {
      meaning: 'The step for a furnace that is still hot after 8 hours, or that injects nothing.',
      source: 'The action plan: 5 kg/t.',
      effect: 'A larger step lowers the coke weight further.',
    },
  },
  coalReplacementRatio: {
    label: 'Coke per coal lost',
    unit: 'kg/kg',
    min: 0.5,
    max: 1.3,
    decimals: 2,
    defaultValue: 0.9,
    help: {
      meaning: 'The dry coke that replaces the same mass of injected coal.',
      source: PLANT_PRACTICE,
      effect: 'A higher ratio takes more coke for lost coal, lost oxygen and a stop.',
    },
  },
  cokeAllowancePct: {
    label: 'Stop allowance',
    unit: '%',
    min: 0,
    max: 50,
    decimals: 0,
    defaultValue: 0,
    help: {
      meaning: 'Further coke in the stop burden.',
      source: 'Practice is 10 to 20 % for a small, worn or leaking furnace.',
      effect: 'A larger allowance takes less ore per charge.',
    },
  },
} satisfies InputDefinitions<CoefficientKey>;

export const EXTRA_COKE_INPUT: InputDefinition = {
  label: 'Extra coke at once',
  unit: 'kg',
  min: 0,
  max: 2000000,
  decimals: 0,
  defaultValue: 'The calculated deficit',
  help: {
    meaning: 'The wet coke that was charged once, ahead of the corrected charges.',
    source: 'The stockhouse record.',
    effect: 'It is shown in the log, the handover and the daily report.',
  },
};
