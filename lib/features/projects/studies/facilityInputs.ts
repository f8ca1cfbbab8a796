import type { Unit } from '@/lib/display/unitTable';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import type { FacilityValueKey } from '@/lib/engine/projects/studies/projectInputs';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';

const SCALED = 'Scaled from a reference plant';
const OFFER = 'A supplier’s offer, or a similar plant.';

function defineSize(
  label: string,
  unit: Unit,
  [min, max]: [number, number],
  meaning: string,
): InputDefinition {
  return {
    label,
    unit,
    min,
    max,
    decimals: 0,
    defaultValue: 'The size needed, divided by the count',
    help: {
      meaning,
      source: 'A supplier’s standard sizes.',
      effect: 'The count, land, cost, people and construction time follow.',
    },
  };
}

export const FACILITY_SIZE_INPUTS: InputDefinitions<FacilityType> = {
  rawMaterialYard: defineSize(
    'Stock per bed',
    'kt',
    [1, 1000],
    'The raw material in one stockpile bed, in thousand tonnes.',
  ),
  sinterPlant: defineSize('Strand area', 'm²', [10, 700], 'The suction area of one sinter strand.'),
  pelletPlant: defineSize('Grate area', 'm²', [10, 900], 'The reaction area of one travelling grate.'),
  cokeOvens: {
    ...defineSize('Battery size', 'ovens', [4, 100], 'The ovens in one coke battery.'),
    isInteger: true,
  },
  blastFurnace: defineSize(
    'Inner volume',
    'm³',
    [100, 6500],
    'The volume of one furnace from taphole to stockline.',
  ),
  stoves: defineSize(
    'Blast per set',
    'Nm³/min',
    [100, 15_000],
    'The blast that one blower and its stoves deliver.',
  ),
  gasCleaning: defineSize('Gas per line', 'kNm³/h', [10, 1500], 'The top gas that one line cleans.'),
  castHouse: defineSize(
    'Hot metal handled',
    't/d',
    [100, 20_000],
    'The hot metal that one furnace’s cast house handles.',
  ),
  powerPlant: defineSize('Generator size', 'MW', [1, 400], 'The rating of one boiler and generator.'),
  waterTreatment: defineSize(
    'Stream size',
    'm³/h',
    [10, 10_000],
    'The make-up water that one stream treats.',
  ),
};

export const FACILITY_VALUE_INPUTS: InputDefinitions<Exclude<FacilityValueKey, 'size'>> = {
  count: {
    label: 'Count',
    unit: '',
    min: 1,
    max: 99,
    decimals: 0,
    isInteger: true,
    defaultValue: 'The fewest units of a usual size',
    help: {
      meaning: 'The number of equal units in a facility.',
      source: 'Your phasing, and how much output you can lose in a repair.',
      effect: 'More units are smaller, and cost more in total.',
    },
  },
  powerMw: {
    label: 'Power use',
    unit: 'MW',
    min: 0,
    max: 2000,
    decimals: 1,
    defaultValue: 'Output × a typical use per tonne',
    help: {
      meaning: 'The electricity that a facility uses, as a mean over the year.',
      source: OFFER,
      effect: 'It changes what the site imports or exports. Lower it for steam-driven blowers.',
    },
  },
  waterM3h: {
    label: 'Water use',
    unit: 'm³/h',
    min: 0.1,
    max: 20_000,
    decimals: 1,
    defaultValue: 'Output × a typical use per tonne',
    help: {
      meaning: 'The fresh make-up water that a facility uses, as a mean over the year.',
      source: OFFER,
      effect: 'It sizes the water treatment.',
    },
  },
  areaHa: {
    label: 'Plot area',
    unit: 'ha',
    min: 0.1,
    max: 2000,
    decimals: 1,
    defaultValue: SCALED,
    help: {
      meaning: 'The land inside a facility’s own boundary.',
      source: OFFER,
      effect: 'The site area and the layout follow.',
    },
  },
  cost: {
    label: 'Facility cost',
    unit: '',
    min: 0,
    max: 10_000_000,
    decimals: 1,
    defaultValue: SCALED,
    help: {
      meaning:
        'The installed cost of a facility, in the study’s currency, in the unit shown beside it, such as million or crore.',
      source: OFFER,
      effect: 'Utilities, owner’s cost and contingency follow.',
    },
  },
  headcount: {
    label: 'Facility headcount',
    unit: 'people',
    min: 0,
    max: 20_000,
    decimals: 0,
    isInteger: true,
    defaultValue: SCALED,
    help: {
      meaning: 'The people who run and maintain a facility, on all shifts together.',
      source: 'Your company’s manning norms.',
      effect: 'The total and the shift crews follow.',
    },
  },
};
