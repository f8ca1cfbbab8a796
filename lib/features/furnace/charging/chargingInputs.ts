import { MAX_ANGLE_DEG, MAX_TURNS } from '@/lib/engine/furnace/charging/ringLandings';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { TopInputKey } from '@/lib/storage/tables/furnace/chargingMatrices';
import chargingDefaults from './chargingDefaults.json';

const defaults = chargingDefaults.top;
const CHARGING_PROGRAM = 'The charging programme in the control room.';
const TOP_DRAWING = 'The drawing of the top equipment.';
const FILLING_TRIAL = 'Tune it until the landing radii match a trajectory measurement from the last filling.';

export const RING_INPUTS: InputDefinitions<'angleDeg' | 'turns'> = {
  angleDeg: {
    label: 'Chute angle',
    unit: '°',
    min: 0,
    max: MAX_ANGLE_DEG,
    decimals: 1,
    defaultValue: 'Solved for a typical landing radius, with a typical chute and stockline',
    help: {
      meaning: 'The tilt of the chute for one ring, measured from vertical. At 0° it points straight down.',
      source: `${CHARGING_PROGRAM} If it gives angles from horizontal, take them from 90°.`,
      effect: 'Where the ring lands: a larger angle throws the stream nearer the wall.',
    },
  },
  turns: {
    label: 'Turns',
    unit: '',
    min: 0,
    max: MAX_TURNS,
    decimals: 0,
    isInteger: true,
    defaultValue: '2 to 4 on each ring',
    help: {
      meaning: 'The number of times that the chute goes round at one angle.',
      source: CHARGING_PROGRAM,
      effect: 'The share of the batch that the ring receives. The batch weight itself comes from the burden.',
    },
  },
};

export const BATCH_INPUTS: InputDefinitions<'sharePct' | 'armorM'> = {
  sharePct: {
    label: 'Share',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: 'What the other batches of the same material leave',
    help: {
      meaning:
        'The part of the charge’s coke, or of its ore, that this batch holds. The shares of each are scaled to total 100 %.',
      source: CHARGING_PROGRAM,
      effect: 'A larger share puts more of that material where this batch lands. A batch at 0 % is skipped.',
    },
  },
  armorM: {
    label: 'Armour',
    unit: 'm',
    min: 0,
    max: 1.5,
    decimals: 2,
    defaultValue: 0,
    help: {
      meaning:
        'How far the movable armour stands in from the wall while this batch is dumped. Use 0 if there is none.',
      source: CHARGING_PROGRAM,
      effect: 'Once it reaches the stream, it moves the batch toward the centre.',
    },
  },
};

export const TOP_INPUTS: InputDefinitions<TopInputKey> = {
  stocklineDepthM: {
    label: 'Stockline depth',
    unit: 'm',
    min: 0.3,
    max: 8,
    decimals: 1,
    defaultValue: defaults.stocklineDepthM,
    aliases: ['Stockline', 'Stock level'],
    help: {
      meaning:
        'The distance down to the burden near the wall, at 0.9 of the radius, from the tip of the vertical chute, or from the rim of the open bell.',
      source: 'The stock rods or radar. Correct the reading if your zero level is elsewhere.',
      effect: 'A deeper stockline lets every ring land nearer the wall.',
    },
  },
  chuteLengthM: {
    label: 'Chute length',
    unit: 'm',
    min: 0.5,
    max: 6.5,
    decimals: 2,
    defaultValue: '45 % of the throat diameter',
    help: {
      meaning: 'The length of the rotating chute from its pivot to its tip.',
      source: TOP_DRAWING,
      effect: 'A longer chute throws further at the same angle.',
    },
  },
  chuteFriction: {
    label: 'Chute friction',
    unit: '',
    min: 0.1,
    max: 0.7,
    decimals: 2,
    defaultValue: defaults.chuteFriction,
    help: {
      meaning: 'The friction coefficient of the burden sliding on the chute liner.',
      source: FILLING_TRIAL,
      effect: 'More friction slows the stream, so it lands nearer the centre.',
    },
  },
  entrySpeedMps: {
    label: 'Entry speed',
    unit: 'm/s',
    min: 0,
    max: 6,
    decimals: 1,
    defaultValue: defaults.entrySpeedMps,
    help: {
      meaning: 'The speed along the chute that the burden keeps after falling onto it.',
      source: FILLING_TRIAL,
      effect: 'A faster stream lands slightly nearer the wall.',
    },
  },
  rotationRpm: {
    label: 'Rotation speed',
    unit: 'rpm',
    min: 1,
    max: 15,
    decimals: 1,
    defaultValue: defaults.rotationRpm,
    help: {
      meaning: 'How fast the chute goes round.',
      source: 'The data sheet of the chute gearbox.',
      effect: 'Faster rotation throws the stream outward.',
    },
  },
  bellDiameterM: {
    label: 'Bell diameter',
    unit: 'm',
    min: 0.3,
    max: 12,
    decimals: 2,
    defaultValue: 'The throat diameter less a gap of 0.6 to 1.3 m on each side',
    help: {
      meaning: 'The diameter of the large bell at its rim.',
      source: TOP_DRAWING,
      effect: 'A larger bell drops every batch nearer the wall.',
    },
  },
};
