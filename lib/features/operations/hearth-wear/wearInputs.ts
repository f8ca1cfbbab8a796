import { DEFAULT_WATER_C } from '@/lib/engine/operations/hearth-wear/wearLimits';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import { WEAR_CHANNELS } from '@/lib/storage/tables/operations/wearRounds';
import { TAPHOLE_ANGLE_KEYS, type WearPoint } from '@/lib/storage/tables/operations/wearSetup';

const MEASURED = 'None: it is a measurement';
const FROM_DRAWINGS = 'None: it comes from your drawings';
const SENSOR_TEMPERATURE = {
  unit: '°C',
  min: 0,
  max: 1600,
  decimals: 0,
  queryThreshold: 1,
  defaultValue: MEASURED,
} as const;
const SENSOR_DEPTH = { unit: 'mm', min: 0, max: 6000, decimals: 0 } as const;
const THERMOCOUPLE_DRAWING = 'The thermocouple drawing. Check which face it measures from.';

export const WEAR_READING_INPUTS: InputDefinitions<(typeof WEAR_CHANNELS)[number]> = {
  coldC: {
    ...SENSOR_TEMPERATURE,
    label: 'Cold sensor',
    aliases: ['Cold', 'Outer', 'Outer sensor', 'Shallow', 'T1', 'Sensor 1'],
    help: {
      meaning: 'The temperature at the thermocouple of a pair that is nearer the cooling.',
      source: 'The control system, at the same time as the hot sensor.',
      effect: 'The further it is below the hot sensor, the greater the flux and the thinner the carbon.',
    },
  },
  hotC: {
    ...SENSOR_TEMPERATURE,
    label: 'Hot sensor',
    aliases: ['Hot', 'Inner', 'Inner sensor', 'Deep', 'T2', 'Sensor 2'],
    help: {
      meaning: 'The temperature at the thermocouple that is nearer the iron, or at a lone one.',
      source: 'The control system.',
      effect: 'A higher reading means thinner carbon. A lower one never brings carbon back.',
    },
  },
  staveFluxKwPerM2: {
    label: 'Stave flux',
    unit: 'kW/m²',
    min: 0,
    max: 300,
    decimals: 1,
    defaultValue: MEASURED,
    aliases: ['Flux', 'Heat flux'],
    help: {
      meaning: 'The heat flux into the cooler behind the point.',
      source: 'That cooler’s flow and water rise, from matched thermometers.',
      effect: 'A higher flux thins the result of a lone sensor. For a pair it is a cross-check.',
    },
  },
  shellC: {
    label: 'Shell',
    unit: '°C',
    min: 0,
    max: 1200,
    decimals: 0,
    defaultValue: MEASURED,
    aliases: ['Shell temperature', 'Shell temp'],
    help: {
      meaning: 'The temperature of the steel shell outside the point.',
      source: 'A pyrometer, or a surface thermocouple.',
      effect: 'It is checked against the shell limits.',
    },
  },
};

export const LINING_INPUTS: InputDefinitions<'thicknessMm' | 'conductivityWPerMK' | 'datumOffsetMm'> = {
  thicknessMm: {
    label: 'Thickness as built',
    unit: 'mm',
    min: 20,
    max: 5000,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The thickness of one layer of the lining when it was new.',
      source: 'The as-built refractory drawings.',
      effect: 'The remaining carbon is never more than the carbon layers add up to.',
    },
  },
  conductivityWPerMK: {
    label: 'Conductivity',
    unit: 'W/(m·K)',
    min: 0.5,
    max: 200,
    decimals: 1,
    defaultValue: 'That of the material, which changes with temperature',
    help: {
      meaning: 'How well the layer conducts heat. A value that you enter applies at every temperature.',
      source: 'The maker’s data sheet, at about 600 °C.',
      effect: 'A higher value gives a pair a higher flux, and raises the typical flux and cold-face limits.',
    },
  },
  datumOffsetMm: {
    label: 'Distance to the carbon',
    unit: 'mm',
    min: 10,
    max: 2000,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning:
        'From where your drawings start a sensor’s depth to the carbon’s cold face: the shell, the stave and the ramming.',
      source: 'The as-built refractory drawings.',
      effect: 'It is taken off every sensor depth. Leaving it out invents about 300 mm of carbon.',
    },
  },
};

function defineTapholeAngle(tapholeNo: number): InputDefinition {
  return {
    label: `Angle of taphole ${tapholeNo}`,
    unit: '°',
    min: 0,
    max: 359.9,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: `Where taphole ${tapholeNo} is, clockwise from taphole 1 as seen from above.`,
      source: 'The hearth plan.',
      effect:
        'A point within 1 m of a taphole is marked “may be thinner nearby”. Without the angle, every point near that level is.',
    },
  };
}

export const HEARTH_WEAR_INPUTS: InputDefinitions<
  'radiusM' | 'waterC' | (typeof TAPHOLE_ANGLE_KEYS)[number]
> = {
  radiusM: {
    label: 'Cold face radius',
    unit: 'm',
    min: 1,
    max: 12,
    decimals: 2,
    defaultValue: 'Half the hearth diameter, plus the wall’s lining',
    help: {
      meaning: 'The distance from the furnace’s axis to the outside of the wall’s carbon.',
      source: 'The as-built refractory drawings.',
      effect: 'A smaller radius gives slightly thinner carbon.',
    },
  },
  waterC: {
    label: 'Cooling water',
    unit: '°C',
    min: 1,
    max: 70,
    decimals: 0,
    defaultValue: DEFAULT_WATER_C,
    help: {
      meaning:
        'The temperature of the water in the hearth coolers. Each round keeps the value that it was saved with.',
      source: 'The thermometer on the hearth supply.',
      effect:
        'Colder water thins the result of a lone sensor. A sensor that reads no warmer than it has failed.',
    },
  },
  taphole2Deg: defineTapholeAngle(2),
  taphole3Deg: defineTapholeAngle(3),
  taphole4Deg: defineTapholeAngle(4),
};

export const POINT_INPUTS: InputDefinitions<keyof WearPoint['inputs'] | 'pointCount'> = {
  angleDeg: {
    label: 'Angle',
    unit: '°',
    min: 0,
    max: 359.9,
    decimals: 0,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'Where the point is, clockwise from taphole 1 as seen from above.',
      source: 'The thermocouple drawing.',
      effect: 'Points at one angle make one sector of the section.',
    },
  },
  levelM: {
    label: 'Level',
    unit: 'm',
    min: -8,
    max: 6,
    decimals: 2,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'The height of a wall point above the taphole. It is negative below it.',
      source: 'The thermocouple drawing.',
      effect: 'It orders the points of a sector, and tells which are near a taphole or the corner.',
    },
  },
  offsetM: {
    label: 'Distance from the centre',
    unit: 'm',
    min: 0,
    max: 12,
    decimals: 2,
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning: 'How far a bottom point is from the furnace’s axis.',
      source: 'The thermocouple drawing.',
      effect: 'It orders the points of a sector, and tells which are near the corner.',
    },
  },
  hotDepthMm: {
    ...SENSOR_DEPTH,
    label: 'Hot sensor depth',
    defaultValue: FROM_DRAWINGS,
    help: {
      meaning:
        'The depth of the thermocouple that is nearer the iron, or of a lone one. In the bottom it is a height.',
      source: THERMOCOUPLE_DRAWING,
      effect: 'Too great a depth invents carbon.',
    },
  },
  coldDepthMm: {
    ...SENSOR_DEPTH,
    label: 'Cold sensor depth',
    defaultValue: 'None: the point has a lone sensor',
    help: {
      meaning: 'The depth of the thermocouple of a pair that is nearer the cooling.',
      source: THERMOCOUPLE_DRAWING,
      effect: 'The nearer it is to the hot sensor, the greater the flux and the thinner the carbon.',
    },
  },
  carbonMm: {
    label: 'Carbon as built here',
    unit: 'mm',
    min: 50,
    max: 6000,
    decimals: 0,
    defaultValue: 'That of the lining',
    help: {
      meaning: 'The carbon at this point when it was new, where the wall steps or thickens.',
      source: 'The as-built refractory drawings.',
      effect: 'The remaining carbon at the point is never more.',
    },
  },
  pointCount: {
    label: 'Points around',
    unit: '',
    min: 1,
    max: 36,
    decimals: 0,
    isInteger: true,
    defaultValue: 1,
    help: {
      meaning: 'How many points of this kind are spaced evenly around the hearth.',
      source: 'The thermocouple drawing.',
      effect: 'Each is added with its angle in its name, and can then be changed alone.',
    },
  },
};

export const MEASURED_CARBON_INPUT: InputDefinition = {
  label: 'Sound carbon',
  unit: 'mm',
  min: 0,
  max: 6000,
  decimals: 0,
  defaultValue: MEASURED,
  help: {
    meaning: 'The carbon from its cold face to the first crack, brittle layer or iron.',
    source: 'A core drilling, a survey of the empty hearth, or the record of a repair.',
    effect: 'The remaining carbon at the point is never more.',
  },
};
