import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { FurnaceInputs } from '@/lib/storage/tables/furnace/furnaces';

const FROM_VOLUME = 'Estimated from the furnace volume';
const PROFILE_DRAWING = 'The furnace profile drawing.';
const LENGTH = { unit: 'm', decimals: 2, defaultValue: FROM_VOLUME } as const;
const COUNT = { unit: '', decimals: 0, isInteger: true, defaultValue: FROM_VOLUME } as const;
const STACK_EFFECT = 'The drawing and the stack height, which adjusts so that the volume still holds.';

export const FURNACE_INPUTS: InputDefinitions<keyof FurnaceInputs> = {
  workingVolumeM3: {
    label: 'Working volume',
    unit: 'm³',
    min: 25,
    max: 5950,
    decimals: 0,
    defaultValue: '85 % of the inner volume',
    aliases: ['WV'],
    help: {
      meaning: 'The volume from the tuyeres up to the stockline.',
      source: 'The furnace data sheet. Plants quote either this or the inner volume; one is enough.',
      effect: 'Every typical dimension, the typical charge weights and the planners.',
    },
  },
  innerVolumeM3: {
    label: 'Inner volume',
    unit: 'm³',
    min: 30,
    max: 7000,
    decimals: 0,
    defaultValue: 'Working volume ÷ 0.85',
    aliases: ['Useful volume', 'Effective volume'],
    help: {
      meaning: 'The volume from the taphole up to the stockline, also called useful volume.',
      source: 'The furnace data sheet. Plants quote either this or the working volume; one is enough.',
      effect: 'Every typical dimension, the typical charge weights and the planners.',
    },
  },
  hearthDiameterM: {
    ...LENGTH,
    label: 'Hearth diameter',
    min: 1.2,
    max: 18,
    aliases: ['Hearth dia'],
    help: {
      meaning: 'The inside diameter of the hearth lining.',
      source: PROFILE_DRAWING,
      effect: 'How fast iron and slag rise between casts.',
    },
  },
  tuyereCount: {
    ...COUNT,
    label: 'Tuyeres',
    min: 2,
    max: 50,
    aliases: ['Tuyere count', 'Number of tuyeres', 'No of tuyeres'],
    help: {
      meaning: 'The number of nozzles that blow hot blast into the furnace.',
      source: 'The furnace data sheet.',
      effect: 'Tuyere velocity, the tuyere watch and the blow-in plan.',
    },
  },
  tapholeCount: {
    ...COUNT,
    label: 'Tapholes',
    min: 1,
    max: 5,
    aliases: ['Taphole count', 'Number of tapholes', 'No of tapholes'],
    help: {
      meaning: 'The number of holes through which iron and slag are cast.',
      source: 'The cast house layout.',
      effect: 'The cast log and how long the furnace may stay closed.',
    },
  },
  bellyDiameterM: {
    ...LENGTH,
    label: 'Belly diameter',
    min: 1.4,
    max: 21,
    help: {
      meaning: 'The inside diameter at the widest part of the furnace.',
      source: PROFILE_DRAWING,
      effect: STACK_EFFECT,
    },
  },
  throatDiameterM: {
    ...LENGTH,
    label: 'Throat diameter',
    min: 1,
    max: 14,
    help: {
      meaning: 'The inside diameter at the stockline.',
      source: PROFILE_DRAWING,
      effect: 'Layer thickness and the chute angles that reach the wall.',
    },
  },
  hearthHeightM: {
    ...LENGTH,
    label: 'Hearth height',
    min: 0.9,
    max: 8,
    help: {
      meaning: 'The height from the taphole to the bottom of the bosh.',
      source: PROFILE_DRAWING,
      effect: STACK_EFFECT,
    },
  },
  boshHeightM: {
    ...LENGTH,
    label: 'Bosh height',
    min: 0.5,
    max: 8,
    help: {
      meaning: 'The height of the cone that widens from the hearth to the belly.',
      source: PROFILE_DRAWING,
      effect: STACK_EFFECT,
    },
  },
  bellyHeightM: {
    ...LENGTH,
    label: 'Belly height',
    min: 0.2,
    max: 6,
    help: {
      meaning: 'The height of the cylinder between the bosh and the stack.',
      source: PROFILE_DRAWING,
      effect: STACK_EFFECT,
    },
  },
  throatHeightM: {
    ...LENGTH,
    label: 'Throat height',
    min: 0.2,
    max: 5,
    help: {
      meaning: 'The height of the cylinder from the top of the stack to the stockline.',
      source: PROFILE_DRAWING,
      effect: STACK_EFFECT,
    },
  },
  tapholeToTuyereM: {
    ...LENGTH,
    label: 'Taphole to tuyere',
    min: 0.7,
    max: 7,
    aliases: ['Tuyere height'],
    help: {
      meaning: 'The height from the taphole to the tuyere centre line.',
      source: PROFILE_DRAWING,
      effect: 'The hearth level limits: amber at 70 % of it and red at 90 %.',
    },
  },
  sumpDepthM: {
    ...LENGTH,
    label: 'Sump depth',
    min: 0.1,
    max: 5,
    defaultValue: '20 % of the hearth diameter',
    help: {
      meaning: 'The depth of the hearth below the taphole, which never drains in normal casting.',
      source: 'The hearth lining drawing.',
      effect: 'The weight of the salamander at a blow-down.',
    },
  },
  hearthPorosity: {
    label: 'Hearth porosity',
    unit: '',
    min: 0.2,
    max: 0.5,
    decimals: 2,
    defaultValue: '0.40 up to 1,000 m³, falling to 0.30 at 4,000 m³',
    aliases: ['Voidage'],
    help: {
      meaning: 'The fraction of the hearth that is open space between the coke lumps.',
      source: 'It cannot be measured. Plants tune it until predicted levels match their casts.',
      effect: 'The liquid level: less open space makes it rise faster.',
    },
  },
  ratedOutputTpd: {
    label: 'Rated output',
    unit: 't/d',
    min: 20,
    max: 20_000,
    decimals: 0,
    defaultValue: '2.8 t/(m³·d) of inner volume at 650 m³, and 2.15 to 2.25 t/(m³·d) above 2,000 m³',
    aliases: ['Daily output', 'Production'],
    help: {
      meaning: 'The hot metal that the furnace makes in a normal day.',
      source: 'The design basis or the production report.',
      effect: 'The typical production rate and the blow-in ramp.',
    },
  },
  ratedBlastNm3min: {
    label: 'Rated blast',
    unit: 'Nm³/min',
    min: 20,
    max: 12_000,
    decimals: 0,
    defaultValue: '780 Nm³/min at 300 m³, rising to 8,400 Nm³/min at 6,000 m³',
    aliases: ['Blast volume', 'Wind rate'],
    help: {
      meaning: 'The blast flow at full production.',
      source: 'The blower data sheet or the control room log.',
      effect: 'The blast steps of the blow-in and blow-down plans.',
    },
  },
};
