import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { StoredLoopReading } from '@/lib/storage/tables/operations/coolingRounds';

const MEASURED = 'None: it is a measurement';
const FROM_DRAWINGS = 'None: it comes from your drawings';
const LOOP_TEMPERATURE = { unit: '°C', min: 0, max: 100, decimals: 1, defaultValue: MEASURED } as const;

export const LOOP_INPUTS: InputDefinitions<'volumeM3' | 'tankAreaM2' | 'normalLossKgPerH'> = {
  volumeM3: {
    label: 'Loop volume',
    unit: 'm³ water',
    min: 1,
    max: 5000,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The water in the loop’s pipes, coolers and heat exchangers, without the expansion tank.',
      source: 'The design data, or the meter reading of the first fill.',
      effect: 'A larger loop expands more as it warms, so its balance is less certain.',
    },
  },
  tankAreaM2: {
    label: 'Expansion tank area',
    unit: 'm²',
    min: 0.05,
    max: 200,
    decimals: 2,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The area of the water surface in the expansion tank.',
      source: 'The tank drawing.',
      effect: 'A fall of the level counts for more in a wider tank.',
    },
  },
  normalLossKgPerH: {
    label: 'Normal loss',
    unit: 'kg/h',
    min: 0,
    max: 500,
    decimals: 0,
    defaultValue: 0,
    help: {
      meaning: 'What the loop loses through pump seals and sampling when it is known to be tight.',
      source: 'The balance of the days after a pressure test.',
      effect: 'It is subtracted from the loss, so too high a value hides a leak.',
    },
  },
};

export const LOOP_READING_INPUTS: InputDefinitions<keyof StoredLoopReading['values']> = {
  levelMm: {
    label: 'Tank level',
    unit: 'mm',
    min: 0,
    max: 20_000,
    decimals: 0,
    defaultValue: MEASURED,
    help: {
      meaning: 'The water level in the expansion tank.',
      source: 'The tank’s gauge.',
      effect: 'A fall that cooling does not explain is a loss.',
    },
  },
  makeUpTotalM3: {
    label: 'Make-up meter',
    unit: 'm³ water',
    min: 0,
    max: 10_000_000,
    decimals: 2,
    defaultValue: MEASURED,
    help: {
      meaning: 'The running total of the water that has been added to the loop.',
      source: 'The totaliser on the make-up line. Without one, add each top-up to the last total.',
      effect: 'The loss rises with the water added since the last reading.',
    },
  },
  supplyC: {
    ...LOOP_TEMPERATURE,
    label: 'Supply',
    help: {
      meaning: 'The temperature of the water that goes to the furnace.',
      source: 'The thermometer on the supply main.',
      effect: 'Warming water expands and hides a loss, which the balance adds back.',
    },
  },
  returnC: {
    ...LOOP_TEMPERATURE,
    label: 'Return',
    help: {
      meaning: 'The temperature of the water that comes back from the furnace.',
      source: 'The thermometer on the return main.',
      effect: 'Warming water expands and hides a loss, which the balance adds back.',
    },
  },
  drainedM3: {
    label: 'Drained',
    unit: 'm³ water',
    min: 0,
    max: 5000,
    decimals: 2,
    defaultValue: 0,
    help: {
      meaning: 'The water that was let out on purpose since the last reading.',
      source: 'The water plant’s log.',
      effect: 'It is subtracted from the loss.',
    },
  },
};

export const TANK_INPUTS: InputDefinitions<'tankVolumeM3' | 'emergencyFlowM3h' | 'tankHeightM'> = {
  tankVolumeM3: {
    label: 'Usable volume',
    unit: 'm³ water',
    min: 1,
    max: 20_000,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The water in the emergency tank between its lowest working level and its outlet.',
      source: 'The tank drawing and its level gauge.',
      effect: 'The tank lasts longer with more.',
    },
  },
  emergencyFlowM3h: {
    label: 'Emergency flow',
    unit: 'm³/h',
    min: 1,
    max: 30_000,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The flow that the tank supplies when every pump has stopped.',
      source: 'The last emergency water test.',
      effect: 'The tank empties sooner at a higher flow.',
    },
  },
  tankHeightM: {
    label: 'Tank height',
    unit: 'm',
    min: 1,
    max: 120,
    decimals: 1,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'How far the tank’s outlet is above the tuyeres.',
      source: 'The plant’s elevation drawing.',
      effect: 'A higher tank allows a higher blast pressure while it supplies the tuyeres.',
    },
  },
};
