import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import { COOLING_CHANNELS } from '@/lib/storage/tables/operations/coolingRounds';
import type { CoolingCircuit } from '@/lib/storage/tables/operations/coolingSetup';

const MEASURED = 'None: it is a measurement';
const FROM_DRAWINGS = 'None: it comes from your drawings';
const PLANT_LIMITS = 'The cooler maker’s data or your plant’s alarm list.';
const BY_COOLER = 'By cooler type and zone';
const WATER_TEMPERATURE = { unit: '°C', min: 0, max: 110, decimals: 1, defaultValue: MEASURED } as const;
const FLUX = { unit: 'kW/m²', min: 0.5, max: 1000, decimals: 0 } as const;
const BODY_TEMPERATURE = { unit: '°C', min: 0, max: 1200, decimals: 0 } as const;
const RISE = { unit: '°C difference', min: 0.1, max: 60, decimals: 1 } as const;

export const COOLING_READING_INPUTS: InputDefinitions<(typeof COOLING_CHANNELS)[number]> = {
  flowM3h: {
    label: 'Flow',
    unit: 'm³/h',
    min: 0,
    max: 20_000,
    decimals: 0,
    queryThreshold: 1,
    defaultValue: MEASURED,
    aliases: ['Water flow', 'Flow rate', 'Water flow rate', 'Water'],
    help: {
      meaning: 'The water that passes through the circuit.',
      source: 'The circuit’s flow meter.',
      effect: 'The heat load and the velocity rise with it. Zero flow is red.',
    },
  },
  inletC: {
    ...WATER_TEMPERATURE,
    label: 'Inlet',
    aliases: [
      'Inlet temperature',
      'Inlet temp',
      'In',
      'T in',
      'Temp in',
      'Water in',
      'Supply',
      'Supply temperature',
    ],
    help: {
      meaning: 'The temperature of the water that enters the circuit.',
      source: 'The thermometer on the supply header.',
      effect: 'A colder inlet means a greater rise, and so a greater heat load.',
    },
  },
  outletC: {
    ...WATER_TEMPERATURE,
    label: 'Outlet',
    aliases: [
      'Outlet temperature',
      'Outlet temp',
      'Out',
      'T out',
      'Temp out',
      'Water out',
      'Return',
      'Return temperature',
    ],
    help: {
      meaning: 'The temperature of the water that leaves the circuit.',
      source: 'The thermometer on the circuit’s return.',
      effect:
        'The heat load rises with it. It is amber above 45 °C in an open circuit and 60 °C in a closed one.',
    },
  },
  bodyC: {
    ...BODY_TEMPERATURE,
    label: 'Body',
    defaultValue: MEASURED,
    aliases: [
      'Body temperature',
      'Body temp',
      'Stave temperature',
      'Stave temp',
      'Shell temperature',
      'Shell',
    ],
    help: {
      meaning:
        'The temperature of the hottest cooler in the circuit, or of the shell under a spray or jacket.',
      source: 'The cooler’s thermocouple, or a pyrometer on the shell.',
      effect: 'It is checked against the body limits of the cooler.',
    },
  },
  riseC: {
    ...RISE,
    min: -60,
    label: 'Rise',
    defaultValue: 'Outlet less inlet',
    aliases: ['Temperature rise', 'Delta T', 'ΔT', 'dT'],
    help: {
      meaning: 'How much the water warms in the circuit.',
      source: 'An imported table that has no inlet and outlet.',
      effect: 'The heat load rises with it. Without an outlet temperature the circuit is never green.',
    },
  },
  loadKw: {
    label: 'Heat load',
    unit: 'kW heat',
    min: 0,
    max: 100_000,
    decimals: 0,
    defaultValue: 'From the flow and the rise',
    aliases: ['Load', 'Heat loss'],
    help: {
      meaning: 'The heat that the circuit carries away.',
      source: 'An imported table that has no flow or temperatures.',
      effect: 'The flux rises with it. Without a flow and both temperatures the circuit is never green.',
    },
  },
};

export const ROUND_OUTPUT_INPUT: InputDefinition = {
  label: 'Hot metal output',
  unit: 't/d',
  min: 10,
  max: 20_000,
  decimals: 0,
  queryThreshold: 1,
  defaultValue: 'The output in Blast and heat balance',
  help: {
    meaning: 'The rate at which the furnace makes iron at the time of the round.',
    source: 'The last day’s production.',
    effect: 'The same heat load is a smaller loss per tonne at a higher output.',
  },
};

export const CIRCUIT_INPUTS: InputDefinitions<keyof CoolingCircuit['inputs']> = {
  areaM2: {
    label: 'Cooled area',
    unit: 'm²',
    min: 0.05,
    max: 1500,
    decimals: 1,
    defaultValue: 'Its quadrant or ring of the furnace profile, less the other circuits there',
    help: {
      meaning:
        'The area of wall that the circuit cools. For plates, it is the wall around them and not their own face.',
      source: 'The cooling drawings.',
      effect: 'The flux is the load divided by it, so too large an area hides a hot cooler.',
    },
  },
  tuyereCount: {
    label: 'Tuyeres on the circuit',
    unit: '',
    min: 1,
    max: 60,
    decimals: 0,
    isInteger: true,
    defaultValue: 'The furnace’s tuyeres, shared among its tuyere circuits',
    help: {
      meaning: 'How many tuyeres share this flow meter.',
      source: 'The cooling drawings.',
      effect: 'It divides the load into a load per tuyere, and multiplies the design load.',
    },
  },
  pipeCount: {
    label: 'Parallel pipes',
    unit: '',
    min: 1,
    max: 1000,
    decimals: 0,
    isInteger: true,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'How many pipes share the flow side by side.',
      source: 'The cooling drawings.',
      effect: 'More pipes mean a lower velocity. Without the pipes and their bore, velocity is not checked.',
    },
  },
  boreMm: {
    label: 'Pipe bore',
    unit: 'mm',
    min: 5,
    max: 500,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The inside diameter of one pipe, or the equivalent bore of a tuyere’s nose channel.',
      source: 'The cooler drawing.',
      effect: 'A wider bore means a lower velocity.',
    },
  },
  thermometerErrorC: {
    label: 'Thermometer accuracy',
    unit: '°C difference',
    min: 0.01,
    max: 5,
    decimals: 2,
    defaultValue: 0.5,
    help: {
      meaning:
        'The greater of each thermometer’s accuracy and half its resolution. A matched pair reaches ±0.1 °C.',
      source: 'The calibration certificate.',
      effect:
        'It sets the uncertainty of the load. Above 20 % a load is rough, and above 50 % it is not shown.',
    },
  },
  fluxAmberKwPerM2: {
    ...FLUX,
    label: 'Flux, amber',
    defaultValue: BY_COOLER,
    help: {
      meaning: 'The heat flux above which the circuit is amber.',
      source: PLANT_LIMITS,
      effect: 'A lower limit warns earlier.',
    },
  },
  fluxRedKwPerM2: {
    ...FLUX,
    label: 'Flux, red',
    defaultValue: BY_COOLER,
    help: {
      meaning: 'The heat flux above which the circuit is red.',
      source: PLANT_LIMITS,
      effect: 'A lower limit turns red earlier.',
    },
  },
  bodyAmberC: {
    ...BODY_TEMPERATURE,
    label: 'Body, amber',
    defaultValue: BY_COOLER,
    help: {
      meaning: 'The body temperature above which the circuit is amber.',
      source: PLANT_LIMITS,
      effect: 'A lower limit warns earlier.',
    },
  },
  bodyRedC: {
    ...BODY_TEMPERATURE,
    label: 'Body, red',
    defaultValue: BY_COOLER,
    help: {
      meaning: 'The body temperature above which the circuit is red.',
      source: PLANT_LIMITS,
      effect: 'A lower limit turns red earlier.',
    },
  },
  riseAmberC: {
    ...RISE,
    label: 'Rise, amber',
    defaultValue: BY_COOLER,
    help: {
      meaning: 'The rise of the water above which the circuit is amber.',
      source: PLANT_LIMITS,
      effect: 'A lower limit warns earlier.',
    },
  },
  riseRedC: {
    ...RISE,
    label: 'Rise, red',
    defaultValue: 'Only tuyeres have one',
    help: {
      meaning: 'The rise of the water above which the circuit is red.',
      source: PLANT_LIMITS,
      effect: 'A lower limit turns red earlier.',
    },
  },
  outletAmberC: {
    ...WATER_TEMPERATURE,
    decimals: 0,
    label: 'Outlet, amber',
    defaultValue: '45 °C in an open circuit and 60 °C in a closed one',
    help: {
      meaning: 'The outlet temperature above which the water deposits scale.',
      source: 'Your water treatment specification.',
      effect: 'A lower limit warns earlier.',
    },
  },
  minVelocityMPerS: {
    label: 'Minimum velocity',
    unit: 'm/s',
    min: 0.1,
    max: 30,
    decimals: 1,
    defaultValue: 'By cooler type',
    help: {
      meaning: 'The water velocity that sweeps steam bubbles and sludge from the pipe.',
      source: PLANT_LIMITS,
      effect: 'The circuit is amber below it and red below half of it. It can also set the required flow.',
    },
  },
  designFluxKwPerM2: {
    ...FLUX,
    label: 'Design flux',
    defaultValue: 'The circuit’s amber flux limit',
    help: {
      meaning: 'The heat flux that the circuit must be able to carry.',
      source: 'The cooler maker’s data.',
      effect: 'The required flow rises with it.',
    },
  },
  designTuyereKw: {
    label: 'Design load per tuyere',
    unit: 'kW heat',
    min: 10,
    max: 2000,
    decimals: 0,
    defaultValue: 250,
    help: {
      meaning: 'The heat that one tuyere’s water must be able to carry.',
      source: 'The tuyere maker’s data.',
      effect: 'The required flow rises with it.',
    },
  },
  allowedRiseC: {
    ...RISE,
    label: 'Allowed rise',
    defaultValue: 'The circuit’s amber rise limit, or the top of the usual rise in the hearth',
    help: {
      meaning: 'How much the water may warm at the design load.',
      source: PLANT_LIMITS,
      effect: 'The required flow falls as it rises.',
    },
  },
};

export const HEARTH_WALL_INPUT = {
  label: 'Hearth wall thickness',
  unit: 'm',
  min: 0.2,
  max: 3,
  decimals: 2,
  defaultValue: 1.2,
  help: {
    meaning: 'The lining between the inside of the hearth and its coolers.',
    source: 'The refractory drawings.',
    effect: 'A thicker wall gives the hearth wall and the bottom a larger default area.',
  },
} satisfies InputDefinition;
