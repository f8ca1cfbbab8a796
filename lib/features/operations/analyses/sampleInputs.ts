import { NO_DEFAULT_TEXT } from '@/lib/features/furnace/heat-balance/calibrationInputs';
import type { InputDefinition, InputDefinitions, InputRange } from '@/lib/inputs/inputDefinition';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';

const LABORATORY = 'The laboratory’s report on the sample.';

function defineSampleInput(
  label: string,
  range: InputRange,
  meaning: string,
  effect: string,
  source = LABORATORY,
): InputDefinition {
  return { ...range, label, defaultValue: NO_DEFAULT_TEXT, help: { meaning, source, effect } };
}

function defineElement(
  symbol: string,
  name: string,
  max: number,
  decimals: number,
  effect: string,
): InputDefinition {
  return defineSampleInput(
    symbol,
    { unit: '%', min: 0, max, decimals },
    `${name} in one sample of the hot metal.`,
    effect,
  );
}

function defineOxide(formula: string, max: number, effect: string): InputDefinition {
  return defineSampleInput(
    `Slag ${formula}`,
    { unit: '%', min: 0, max, decimals: 1 },
    `${formula} in one sample of the slag.`,
    effect,
  );
}

const JUDGED = 'It is judged against the specification.';
const REPORTED = 'It appears in the trends and the monthly report.';

export const SAMPLE_INPUTS: InputDefinitions<SampleKey> = {
  temperatureC: defineSampleInput(
    'Temperature',
    { unit: '°C', min: 1200, max: 1650, decimals: 0 },
    'One dip reading of the hot metal in the runner.',
    'With silicon, it tells whether the hearth is cold, normal or hot.',
    'The dip thermocouple, once the runner is hot.',
  ),
  siPct: defineElement('Si', 'Silicon', 6, 2, 'It falls as the hearth cools, and rises as it heats.'),
  sPct: defineElement('S', 'Sulphur', 1, 3, JUDGED),
  mnPct: defineElement('Mn', 'Manganese', 5, 2, JUDGED),
  pPct: defineElement('P', 'Phosphorus', 2.5, 3, JUDGED),
  cPct: defineElement('C', 'Carbon', 6, 2, REPORTED),
  tiPct: defineElement('Ti', 'Titanium', 1.5, 3, JUDGED),
  slagCaoPct: defineOxide('CaO', 60, 'More of it raises the measured B2.'),
  slagSio2Pct: defineOxide('SiO₂', 60, 'More of it lowers the measured B2.'),
  slagAl2o3Pct: defineOxide('Al₂O₃', 40, REPORTED),
  slagMgoPct: defineOxide('MgO', 30, REPORTED),
  slagFeoPct: defineOxide('FeO', 20, REPORTED),
  slagB2: {
    ...defineSampleInput(
      'Slag B2',
      { unit: '', min: 0.4, max: 2, decimals: 2 },
      'CaO ÷ SiO₂ of one sample of the slag.',
      REPORTED,
    ),
    defaultValue: 'From the sample’s CaO and SiO₂',
  },
};

function defineLimit(label: string, key: SampleKey, defaultValue: number, meaning: string): InputDefinition {
  const { unit, min, max, decimals } = SAMPLE_INPUTS[key];
  const help = {
    meaning,
    source: 'The steel shop’s or the customer’s specification.',
    effect: 'A cast outside it is marked, and does not count as in specification.',
  };
  return { label, unit, min, max, decimals, defaultValue, help };
}

export const SPECIFICATION_INPUTS = {
  siMinPct: defineLimit('Lowest Si', 'siPct', 0.3, 'The least silicon that a cast may have.'),
  siMaxPct: defineLimit('Highest Si', 'siPct', 0.7, 'The most silicon that a cast may have.'),
  temperatureMinC: defineLimit(
    'Lowest temperature',
    'temperatureC',
    1470,
    'The coldest that a cast may be in the runner.',
  ),
  temperatureMaxC: defineLimit(
    'Highest temperature',
    'temperatureC',
    1520,
    'The hottest that a cast may be in the runner.',
  ),
  redTemperatureC: {
    ...SAMPLE_INPUTS.temperatureC,
    label: 'Red below',
    defaultValue: 1430,
    help: {
      meaning: 'The hot metal temperature below which the hearth may be chilling, whatever its history.',
      source: 'The plant’s operating procedure.',
      effect: 'A colder cast turns the thermal state red.',
    },
  },
} satisfies Record<string, InputDefinition>;
