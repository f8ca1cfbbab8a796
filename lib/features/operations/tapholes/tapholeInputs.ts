import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

const MEASURED = 'None: it is a measurement';

export const TAPHOLE_INPUTS: InputDefinitions<'lengthM' | 'drillTimeMin' | 'targetLengthM'> = {
  lengthM: {
    label: 'Taphole length',
    unit: 'm',
    min: 0.1,
    max: 6,
    decimals: 2,
    defaultValue: MEASURED,
    aliases: ['Taphole depth'],
    help: {
      meaning: 'How far the drill travels before iron flows.',
      source: 'The drill’s stroke gauge, or the mark on the drill rod.',
      effect:
        'The condition: green within 10 % of the target, and red below 80 % or after three short holes running.',
    },
  },
  drillTimeMin: {
    label: 'Drill time',
    unit: 'min',
    min: 0,
    max: 600,
    decimals: 0,
    defaultValue: MEASURED,
    help: {
      meaning: 'The time from the start of drilling to the first iron, lancing included.',
      source: 'The cast house clock.',
      effect: 'The condition: amber above 15 min and red above 30.',
    },
  },
  targetLengthM: {
    label: 'Target length',
    unit: 'm',
    min: 0.8,
    max: 5,
    decimals: 2,
    defaultValue: 'The middle of the usual range for the furnace volume',
    help: {
      meaning: 'The taphole length that your plant aims for.',
      source: 'The cast house SOP.',
      effect: 'Every new length is judged against it. Earlier checks keep the target of their day.',
    },
  },
};
