import type { OverrideQuantity } from '@/lib/engine/planners/common/overrides';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

const OVERRIDE_SOURCE = 'The plan calculates it. Type a value to replace the calculated one.';

export const BLAST_RANGE = { unit: 'Nm³/min', min: 0, max: 12_000, decimals: 0 } as const;
export const BLAST_TEMPERATURE_RANGE = { unit: '°C', min: 300, max: 1350, decimals: 0 } as const;
const ORE_RATIO_RANGE = { unit: 't/t', min: 0.1, max: 6, decimals: 2 } as const;
const CAST_MASS_RANGE = { unit: 't', min: 0, max: 5000, decimals: 0 } as const;
const SPRAY_RANGE = { unit: 't/h', min: 0, max: 1000, decimals: 0 } as const;

export const OVERRIDE_INPUTS: InputDefinitions<OverrideQuantity> = {
  layerCokeT: {
    label: 'Layer coke',
    unit: 't',
    min: 0,
    max: 20_000,
    decimals: 0,
    aliases: ['Coke blank'],
    defaultValue: 'From the layer’s volume',
    help: {
      meaning:
        'The dry coke in one layer. The coke blank is the layer without ore or flux directly above the tuyeres.',
      source: OVERRIDE_SOURCE,
      effect:
        'The burden layers share the space that is left. More coke heats the hearth and delays the first cast.',
    },
  },
  layerOreRatio: {
    label: 'Layer ore/coke',
    ...ORE_RATIO_RANGE,
    defaultValue: 'From the start type and the length of the stop',
    help: {
      meaning: 'Dry ore per tonne of coke in one layer.',
      source: OVERRIDE_SOURCE,
      effect: 'The layer’s iron and flux, and the heat of the first casts.',
    },
  },
  fluxKgPerT: {
    label: 'Flux',
    unit: 'kg/t coke',
    min: 0,
    max: 2000,
    decimals: 0,
    defaultValue: 'From the flux balance',
    help: {
      meaning: 'One flux, as weighed, per dry tonne of the coke whose ash it treats.',
      source: OVERRIDE_SOURCE,
      effect: 'The slag checks. The other fluxes keep their solved weights.',
    },
  },
  bankingCokeRatio: {
    label: 'Banking coke ratio',
    unit: 't/t',
    min: 0.8,
    max: 6,
    decimals: 2,
    defaultValue: '1.2 for 10 days, rising to 3.1 for 180 days',
    help: {
      meaning: 'Coke per tonne of iron over the whole filling of a banked furnace.',
      source: OVERRIDE_SOURCE,
      effect: 'The size of both coke blanks.',
    },
  },
  oreReductionPct: {
    label: 'Ore/coke reduction',
    unit: '%',
    min: 0,
    max: 60,
    decimals: 1,
    defaultValue: '15 % for a blow-down; for a stop, 5 % at 8 h, rising to 40 % at 10 days',
    help: {
      meaning: 'How much lighter than normal the burden is made, before coal is replaced.',
      source: OVERRIDE_SOURCE,
      effect: 'The coke rate and the extra coke.',
    },
  },
  cokeKgPerThm: {
    label: 'Coke rate',
    unit: 'kg/t',
    min: 300,
    max: 2000,
    decimals: 0,
    defaultValue: 'The lightened coke rate plus the coke for the coal',
    help: {
      meaning: 'Dry coke per tonne of iron in the last burden.',
      source: OVERRIDE_SOURCE,
      effect: 'The ore and flux per charge, and the extra coke.',
    },
  },
  blastNm3min: {
    label: 'Blast',
    ...BLAST_RANGE,
    defaultValue: 'From the blast steps of the plan',
    help: {
      meaning: 'The blast during one hour. Type 0 for a planned stop.',
      source: OVERRIDE_SOURCE,
      effect: 'Every later hour continues from it, and all times move.',
    },
  },
  restartBlastNm3min: {
    label: 'Blast on restart',
    ...BLAST_RANGE,
    defaultValue: 'From the restart ramp',
    help: {
      meaning: 'The blast during one hour after the stop.',
      source: OVERRIDE_SOURCE,
      effect: 'The rest of the ramp and the time of the first cast.',
    },
  },
  blastTempC: {
    label: 'Hot blast',
    ...BLAST_TEMPERATURE_RANGE,
    defaultValue: 'From the blast temperature and its rise',
    help: {
      meaning: 'The blast temperature during one hour.',
      source: OVERRIDE_SOURCE,
      effect: 'Every later hour continues from it.',
    },
  },
  openTuyereCount: {
    label: 'Open tuyeres',
    unit: '',
    min: 1,
    max: 50,
    decimals: 0,
    isInteger: true,
    defaultValue: 'From the plugged tuyeres and the casts made',
    help: {
      meaning: 'The tuyeres that blow during one hour.',
      source: OVERRIDE_SOURCE,
      effect: 'The most blast that the furnace can take from then on.',
    },
  },
  castTimeH: {
    label: 'Cast time',
    unit: 'h',
    min: 0.5,
    max: 200,
    decimals: 1,
    defaultValue: 'From the iron and slag made',
    help: {
      meaning: 'The hours after light-up at which the taphole is opened.',
      source: OVERRIDE_SOURCE,
      effect: 'The tonnes and hearth level of this cast, and all later casts.',
    },
  },
  castOpenH: {
    label: 'Opening time',
    unit: 'h',
    min: -96,
    max: 96,
    decimals: 1,
    defaultValue: 'From the cast interval and the iron flow',
    help: {
      meaning:
        'The hour of a blow-down’s timeline at which the taphole is opened. In a stop or bank, hours before blast off are negative.',
      source: OVERRIDE_SOURCE,
      effect: 'The cast runs until it is dry, and the later casts share the time that is left.',
    },
  },
  castIronT: {
    label: 'Iron tapped',
    ...CAST_MASS_RANGE,
    defaultValue: 'The iron that the hearth holds',
    help: {
      meaning: 'The iron in one planned cast.',
      source: OVERRIDE_SOURCE,
      effect: 'Its ladles. Iron that is not tapped raises the hearth level and joins the next cast.',
    },
  },
  castSlagT: {
    label: 'Slag tapped',
    ...CAST_MASS_RANGE,
    defaultValue: 'The slag that the hearth holds',
    help: {
      meaning: 'The slag in one planned cast.',
      source: OVERRIDE_SOURCE,
      effect: 'Slag that is not tapped raises the hearth level and joins the next cast.',
    },
  },
  firstSiPct: {
    label: 'First silicon',
    unit: '%',
    min: 0.2,
    max: 8,
    decimals: 1,
    defaultValue: 'From the coke ratio of the filling',
    help: {
      meaning: 'Silicon in the first iron.',
      source: OVERRIDE_SOURCE,
      effect: 'The silicon of later casts, and so where their iron goes.',
    },
  },
  firstTempC: {
    label: 'First temperature',
    unit: '°C',
    min: 1150,
    max: 1550,
    decimals: 0,
    defaultValue: 'From the coke ratio, blast temperature and stop',
    help: {
      meaning: 'The temperature of the first iron.',
      source: OVERRIDE_SOURCE,
      effect: 'The temperature of later casts.',
    },
  },
  dailyOutputT: {
    label: 'Output',
    unit: 't/d',
    min: 0,
    max: 20_000,
    decimals: 0,
    defaultValue: 'From the rated output and the ramp-up time',
    help: {
      meaning: 'The hot metal of one day.',
      source: OVERRIDE_SOURCE,
      effect: 'Later days close the gap to rated output from it.',
    },
  },
  dailyOreRatio: {
    label: 'Ore/coke',
    ...ORE_RATIO_RANGE,
    defaultValue: 'Between the top layer’s and the furnace’s own',
    help: {
      meaning: 'Dry ore per tonne of coke on one day.',
      source: OVERRIDE_SOURCE,
      effect: 'The coke and coal rates of this day and the later ones.',
    },
  },
  targetDepthM: {
    label: 'Target level',
    unit: 'm',
    min: 0.5,
    max: 60,
    decimals: 1,
    defaultValue: 'The tuyeres, or below the damage in a stack repair',
    help: {
      meaning: 'The depth below the stockline at which the blow-down ends.',
      source: OVERRIDE_SOURCE,
      effect: 'The duration, the spray and the casts.',
    },
  },
  sprayTph: {
    label: 'Spray',
    ...SPRAY_RANGE,
    defaultValue: 'From the heat in the top gas',
    help: {
      meaning: 'The water sprayed into the top during one hour.',
      source: OVERRIDE_SOURCE,
      effect: 'The top temperature.',
    },
  },
  sprayCapacityTph: {
    label: 'Spray capacity',
    ...SPRAY_RANGE,
    defaultValue: 'Twice the peak spray',
    help: {
      meaning: 'The most water that your top sprays deliver.',
      source: OVERRIDE_SOURCE,
      effect: 'Too little lets the top pass its temperature limit.',
    },
  },
  salamanderT: {
    label: 'Salamander',
    unit: 't',
    min: 0,
    max: 10_000,
    decimals: 0,
    defaultValue: 'From the sump, its wear and the upper liquid fraction',
    help: {
      meaning: 'The most iron that may lie below the taphole.',
      source: OVERRIDE_SOURCE,
      effect: 'The ladles and pit volume to prepare.',
    },
  },
  leadTimeH: {
    label: 'Charging lead time',
    unit: 'h',
    min: 0.5,
    max: 96,
    decimals: 1,
    defaultValue: 'The time that the burden takes to descend',
    help: {
      meaning:
        'The hours before blast off at which the stop or banking burden starts. In a blow-down, the hours before the last charge.',
      source: OVERRIDE_SOURCE,
      effect:
        'The start of the timeline and, except in a bank, the number of light charges and their extra coke.',
    },
  },
  restartCastH: {
    label: 'First cast after restart',
    unit: 'h',
    min: 0.1,
    max: 48,
    decimals: 1,
    defaultValue: 'When the hearth reaches its amber level',
    help: {
      meaning: 'The hours from blast on to the opening of the first cast after a planned stop.',
      source: OVERRIDE_SOURCE,
      effect: 'The hearth level at that cast.',
    },
  },
};
