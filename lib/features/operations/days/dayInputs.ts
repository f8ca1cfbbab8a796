import { FUELS, type Fuel } from '@/lib/engine/operations/days/fuels';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { MEASUREMENT_INPUTS, NO_DEFAULT_TEXT } from '@/lib/features/furnace/heat-balance/calibrationInputs';
import { PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import type { InputDefinition, InputDefinitions, InputRange } from '@/lib/inputs/inputDefinition';
import type { DayValueKey } from '@/lib/storage/tables/operations/dayRecords';
import type { TargetKey } from '@/lib/storage/tables/operations/monthlyTargets';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from './dayFuels';

const FROM_BURDEN = 'From the day’s burden';
const FROM_CASTS = 'The mean of the day’s casts';
const STOCKHOUSE = 'The stockhouse totals.';
const CONTROL_ROOM = 'The day’s mean on blast, from the control room.';
const REPORTED = 'It appears in the daily report and the trends.';

type Range = InputRange & Pick<InputDefinition, 'isInteger' | 'aliases' | 'queryThreshold'>;

function defineDayInput(
  label: string,
  range: Range,
  [meaning, source, effect = REPORTED]: string[],
  defaultValue = NO_DEFAULT_TEXT,
): InputDefinition {
  return { ...range, label, defaultValue, help: { meaning, source, effect } };
}

function definePercentage(
  label: string,
  max: number,
  decimals: number,
  help: string[],
  defaultValue?: string,
): InputDefinition {
  return defineDayInput(label, { unit: '%', min: 0, max, decimals }, help, defaultValue);
}

/** Takes the name and range of a calculator's input, for the day's measured mean of it. */
function defineMeasured(
  { label, unit, min, max, decimals, aliases, help }: InputDefinition,
  defaultValue?: string,
): InputDefinition {
  return defineDayInput(
    label,
    { unit, min, max, decimals, aliases },
    [help.meaning, CONTROL_ROOM],
    defaultValue,
  );
}

function defineFuelInputs(fuel: Fuel): [DayValueKey, InputDefinition][] {
  const { label, amountKey, moistureKey, densityKgPerNm3, maxKgPerThm } = FUEL_DEFINITIONS[fuel];
  const name = label.toLowerCase();
  const source = moistureKey ? STOCKHOUSE : 'The injection plant’s meter.';
  const effect = 'It is part of the fuel rate.';
  const amountMeaning = moistureKey
    ? `The ${name} charged in the day after screening, as weighed with its moisture. Extra charges count too.`
    : `All the ${name} that went through the tuyeres in the day, dry.`;
  const amountRange: Range = densityKgPerNm3
    ? { unit: 'kNm³', min: 0, max: 6000, decimals: 1 }
    : { unit: 't', min: 0, max: 10_000, decimals: 0 };
  return [
    [
      amountKey,
      defineDayInput(
        moistureKey ? `${label} charged` : label,
        amountRange,
        [amountMeaning, source, effect],
        FROM_BURDEN,
      ),
    ],
    [
      FUEL_RATE_KEYS[fuel],
      defineDayInput(
        `${label} rate`,
        { unit: 'kg/t', min: 0, max: maxKgPerThm, decimals: 1 },
        [`The day’s dry ${name} per tonne of hot metal.`, source, effect],
        FROM_BURDEN,
      ),
    ],
  ];
}

function defineMoisture(label: string): InputDefinition {
  const help = [
    `Water as per cent of the weighed ${label.toLowerCase()}.`,
    'The laboratory or the moisture gauge.',
    'More moisture leaves less dry fuel in the same weight.',
  ];
  return definePercentage(`${label} moisture`, 30, 1, help, FROM_BURDEN);
}

function defineOreShare(label: string): InputDefinition {
  return definePercentage(
    `${label} share`,
    100,
    1,
    [`${label} as per cent of the ore charged in the day.`, STOCKHOUSE],
    FROM_BURDEN,
  );
}

function defineCastMean(label: string, range: Range): InputDefinition {
  const help = [
    `${label} of the day’s casts, weighted by their tonnes.`,
    'The laboratory’s daily report.',
    'An entered value replaces the mean of the logged analyses.',
  ];
  return defineDayInput(label, range, help, FROM_CASTS);
}

type FuelKey = `${Fuel}KgPerThm` | `${Fuel}${'T' | 'Knm3'}`;

export const DAY_INPUTS: InputDefinitions<DayValueKey> = {
  ...(Object.fromEntries(FUELS.flatMap(defineFuelInputs)) as InputDefinitions<FuelKey & DayValueKey>),
  outputT: defineDayInput(
    'Hot metal',
    { unit: 't', min: 0, max: 20_000, decimals: 0, aliases: ['Production', 'Output'] },
    [
      'The hot metal made in the production day.',
      'The weighbridge.',
      'Productivity, every rate per tonne, and the hearth’s production rate.',
    ],
    'The day’s weighed casts or ladles, or charges × hot metal per charge',
  ),
  chargeCount: defineDayInput('Charges', { unit: '', min: 0, max: 600, decimals: 0, isInteger: true }, [
    'The charges put into the furnace in the production day.',
    'The charging counter.',
    'With the burden, they give the coke charged, and the output when no weights do.',
  ]),
  blastOffH: defineDayInput(
    'Hours off blast',
    { unit: 'h', min: 0, max: 25, decimals: 1 },
    [
      'The time in the production day with the blast off.',
      'The delay log.',
      'More hours lower the availability, and raise the output per hour on blast.',
    ],
    'From the day’s delays',
  ),
  slagKgPerThm: defineDayInput(
    'Slag rate',
    { unit: 'kg/t', min: 50, max: 1200, decimals: 0 },
    ['The day’s slag per tonne of hot metal.', 'The granulation plant’s weigher.'],
    FROM_BURDEN,
  ),
  cokeMoisturePct: defineMoisture('Coke'),
  nutCokeMoisturePct: defineMoisture('Nut coke'),
  sinterPct: defineOreShare('Sinter'),
  pelletPct: defineOreShare('Pellet'),
  lumpOrePct: defineOreShare('Lump ore'),
  fluxKgPerThm: defineDayInput(
    'Flux rate',
    { unit: 'kg/t', min: 0, max: 600, decimals: 0 },
    ['The day’s dry flux per tonne of hot metal.', STOCKHOUSE],
    FROM_BURDEN,
  ),
  airNm3min: defineDayInput(
    'Wind rate',
    { unit: 'Nm³/min', min: 10, max: 15_000, decimals: 0, aliases: ['Blast volume'] },
    [
      'The day’s blast volume ÷ its minutes on blast, without the added oxygen.',
      CONTROL_ROOM,
      'With the oxygen, it gives the output to expect.',
    ],
    'From the normal blast and the day’s delays',
  ),
  oxygenNm3h: defineDayInput('Oxygen flow', { unit: 'Nm³/h', min: 0, max: 120_000, decimals: 0 }, [
    'The oxygen added to the blast.',
    CONTROL_ROOM,
    'More oxygen raises the enrichment.',
  ]),
  oxygenEnrichmentPct: defineMeasured(
    BLAST_INPUTS.oxygenEnrichmentPct,
    'From the wind rate and the oxygen flow',
  ),
  blastTemperatureC: defineMeasured(BLAST_INPUTS.blastTemperatureC),
  blastHumidityGPerNm3: defineMeasured(BLAST_INPUTS.blastHumidityGPerNm3),
  blastPressureKpa: defineMeasured(BLAST_INPUTS.blastPressureKpa),
  topPressureKpa: defineMeasured(PERIOD_INPUTS.topPressureKpa),
  topGasTemperatureC: defineMeasured(MEASUREMENT_INPUTS.topGasTemperatureC),
  topGasCoPct: definePercentage('Top gas CO', 45, 1, [
    'Carbon monoxide in the dry top gas.',
    CONTROL_ROOM,
    'More CO lowers the CO utilisation.',
  ]),
  topGasCo2Pct: definePercentage('Top gas CO₂', 40, 1, [
    'Carbon dioxide in the dry top gas.',
    CONTROL_ROOM,
    'More CO₂ raises the CO utilisation.',
  ]),
  topGasH2Pct: definePercentage('Top gas H₂', 25, 1, [
    'Hydrogen in the dry top gas.',
    CONTROL_ROOM,
    'A rise that injection does not explain prompts a search for a water leak.',
  ]),
  coUtilizationPct: defineMeasured(MEASUREMENT_INPUTS.coUtilizationPct, 'From the top gas CO and CO₂'),
  temperatureC: defineCastMean('Mean temperature', { unit: '°C', min: 1200, max: 1650, decimals: 0 }),
  siPct: defineCastMean('Mean Si', { unit: '%', min: 0.01, max: 6, decimals: 2 }),
  sPct: defineCastMean('Mean S', { unit: '%', min: 0.001, max: 1, decimals: 3 }),
  slagB2: defineCastMean('Mean slag B2', { unit: '', min: 0.4, max: 2, decimals: 2 }),
};

function defineTarget(label: string, range: Range, meaning: string): InputDefinition {
  return defineDayInput(
    label,
    range,
    [meaning, 'The plant’s production plan.', 'The reports and the trends compare the month with it.'],
    'None',
  );
}

export const MONTHLY_TARGET_INPUTS: InputDefinitions<TargetKey> = {
  outputT: defineTarget(
    'Hot metal in the month',
    { unit: 't', min: 100, max: 620_000, decimals: 0 },
    'The planned output of the whole month. Each day has an equal share of it.',
  ),
  fuelKgPerThm: defineTarget(
    'Fuel rate target',
    { unit: 'kg/t', min: 300, max: 1500, decimals: 0 },
    'The planned coke, nut coke and injectants per tonne of hot metal.',
  ),
  cokeKgPerThm: defineTarget(
    'Coke rate target',
    { unit: 'kg/t', min: 150, max: 1500, decimals: 0 },
    'The planned dry coke per tonne of hot metal, without nut coke.',
  ),
  coalKgPerThm: defineTarget(
    'Coal rate target',
    { unit: 'kg/t', min: 0, max: 300, decimals: 0 },
    'The planned injected coal per tonne of hot metal.',
  ),
  siPct: defineTarget(
    'Silicon target',
    { unit: '%', min: 0.1, max: 4, decimals: 2 },
    'The planned mean silicon of the hot metal.',
  ),
  inSpecificationPct: defineTarget(
    'In specification target',
    { unit: '%', min: 1, max: 100, decimals: 0 },
    'The planned share of casts that meet the specification.',
  ),
  availabilityPct: defineTarget(
    'Availability target',
    { unit: '%', min: 1, max: 100, decimals: 1 },
    'The planned share of the month without a planned or internal stop.',
  ),
};

export const LADLE_WEIGHT_INPUT = defineDayInput(
  'Ladle weight',
  { unit: 't', min: 0, max: 4000, decimals: 1 },
  [
    'The net hot metal in one ladle, or in a cast whose times are unknown.',
    'The weighbridge.',
    'It counts in the day’s output.',
  ],
);
