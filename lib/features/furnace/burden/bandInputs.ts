import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import type { Band } from '@/lib/core/status';
import type {
  InputDefinition,
  InputDefinitions,
  InputRange,
  InputValues,
} from '@/lib/inputs/inputDefinition';
import type { InputEntry } from '@/lib/inputs/inputEntries';
import {
  DEPENDENT_BAND_KEYS,
  SLAG_BAND_KEYS,
  type FurnaceBurden,
} from '@/lib/storage/tables/furnace/burdens';
import type { FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
import burdenDefaults from './burdenDefaults.json';
import { KIND_DEFAULTS } from './kindDefaults';

type BandKey = (typeof SLAG_BAND_KEYS)[number];
type DependentKey = (typeof DEPENDENT_BAND_KEYS)[number];

/** A null ratio limit follows the slag's Al2O3, and a null red B2 limit follows the green band. */
export type SlagBands = Record<BandKey, number> & InputValues<DependentKey>;

/** The bands of a furnace on sinter and coal. */
export const BAND_DEFAULTS: SlagBands = {
  ...burdenDefaults.bands,
  mgoToAl2o3Min: null,
  mgoToAl2o3Max: null,
  b2AmberMin: null,
  b2AmberMax: null,
};

const B2 = { unit: '', min: 0.5, max: 2, decimals: 2 } as const;
const OXIDE = { unit: '%', min: 0, max: 40, decimals: 1 } as const;
const FUEL = { unit: 'kg/t', min: 300, max: 1500, decimals: 0 } as const;
const VISCOSITY = { unit: 'Pa·s', min: 0.05, max: 3, decimals: 2 } as const;

export const BAND_HELP = {
  source: 'Your plant’s operating standard for this furnace.',
  effect: 'The colour of the status and its advice. It changes no calculated value.',
};

function defineBandInput(key: BandKey, label: string, range: InputRange, meaning: string): InputDefinition {
  return { ...range, label, defaultValue: BAND_DEFAULTS[key], help: { meaning, ...BAND_HELP } };
}

function defineRatioInput(label: string, meaning: string, defaultValue: string): InputDefinition {
  return { label, unit: '', min: 0, max: 3, decimals: 2, defaultValue, help: { meaning, ...BAND_HELP } };
}

function defineRedB2Input(label: string, meaning: string): InputDefinition {
  return {
    ...B2,
    min: 0,
    max: 2.5,
    label,
    defaultValue: 'One amber margin beyond the green band',
    help: { meaning, ...BAND_HELP },
  };
}

export const BAND_INPUTS: InputDefinitions<BandKey | DependentKey> = {
  b2Min: defineBandInput('b2Min', 'B2 green from', B2, 'The lowest basicity that is in range.'),
  b2Max: defineBandInput('b2Max', 'B2 green up to', B2, 'The highest basicity that is in range.'),
  b2Margin: defineBandInput(
    'b2Margin',
    'B2 amber margin',
    { ...B2, min: 0, max: 0.5 },
    'How far basicity may leave the green band before it turns red.',
  ),
  b2AmberMin: defineRedB2Input('B2 red below', 'The basicity below which the status is red.'),
  b2AmberMax: defineRedB2Input('B2 red above', 'The basicity above which the status is red.'),
  al2o3GreenMax: defineBandInput(
    'al2o3GreenMax',
    'Al₂O₃ green up to',
    OXIDE,
    'The highest slag alumina that is in range.',
  ),
  al2o3AmberMax: defineBandInput(
    'al2o3AmberMax',
    'Al₂O₃ red above',
    OXIDE,
    'The slag alumina above which the status is red.',
  ),
  mgoMin: defineBandInput('mgoMin', 'MgO green from', OXIDE, 'The lowest slag magnesia that is in range.'),
  mgoMax: defineBandInput('mgoMax', 'MgO green up to', OXIDE, 'The highest slag magnesia that is in range.'),
  mgoToAl2o3Min: defineRatioInput(
    'MgO/Al₂O₃ green from',
    'The lowest MgO ÷ Al₂O₃ that is in range.',
    '0.40 from 15 % Al₂O₃, and 0.45 from 17 %',
  ),
  mgoToAl2o3Max: defineRatioInput(
    'MgO/Al₂O₃ green up to',
    'The highest MgO ÷ Al₂O₃ that is in range.',
    '0.50 from 15 % Al₂O₃, and 0.55 from 17 %',
  ),
  fuelMinKgPerThm: defineBandInput(
    'fuelMinKgPerThm',
    'Fuel rate usual from',
    FUEL,
    'The fuel rate below which the burden asks you to check its weights.',
  ),
  fuelMaxKgPerThm: defineBandInput(
    'fuelMaxKgPerThm',
    'Fuel rate usual up to',
    FUEL,
    'The fuel rate above which the burden asks you to check its weights.',
  ),
  liquidusMaxC: defineBandInput(
    'liquidusMaxC',
    'Liquidus green up to',
    { unit: '°C', min: 1300, max: 1560, decimals: 0 },
    'The highest liquidus that is in range. The liquidus is the temperature below which crystals form in the slag.',
  ),
  viscosityMinPaS: defineBandInput(
    'viscosityMinPaS',
    'Viscosity green from',
    VISCOSITY,
    'The lowest slag viscosity at 1,500 °C that is in range.',
  ),
  viscosityMaxPaS: defineBandInput(
    'viscosityMaxPaS',
    'Viscosity green up to',
    VISCOSITY,
    'The highest slag viscosity at 1,500 °C that is in range.',
  ),
};

const ORDERED_LIMITS = [
  ['b2Min', 'b2Max'],
  ['b2AmberMin', 'b2Min'],
  ['b2Max', 'b2AmberMax'],
  ['al2o3GreenMax', 'al2o3AmberMax'],
  ['mgoMin', 'mgoMax'],
  ['mgoToAl2o3Min', 'mgoToAl2o3Max'],
  ['fuelMinKgPerThm', 'fuelMaxKgPerThm'],
  ['viscosityMinPaS', 'viscosityMaxPaS'],
] as const;

export function getBandDefaults(kind: FurnaceKind): SlagBands {
  const { bands, ratioBand } = KIND_DEFAULTS[kind];
  return {
    ...BAND_DEFAULTS,
    ...bands,
    mgoToAl2o3Min: ratioBand?.greenMin ?? null,
    mgoToAl2o3Max: ratioBand?.greenMax ?? null,
  };
}

export function resolveSlagBands({ furnace, burden }: Pick<FurnaceBurden, 'furnace' | 'burden'>): SlagBands {
  const defaults = getBandDefaults(furnace.kind);
  return {
    ...buildRecord(SLAG_BAND_KEYS, (key) => burden.bands[key] ?? defaults[key]),
    ...buildRecord(DEPENDENT_BAND_KEYS, (key) => burden.bands[key] ?? defaults[key]),
  };
}

/**
 * Returns the MgO/Al2O3 band for a slag of `al2o3Pct`. An empty limit follows published guidance (Shen 2020), which
 * starts at 15 % Al2O3, unless that would cross the other limit.
 */
export function resolveRatioBand(
  { mgoToAl2o3Min, mgoToAl2o3Max }: InputValues<'mgoToAl2o3Min' | 'mgoToAl2o3Max'>,
  al2o3Pct: number,
): Band {
  const displayedPct = roundToDecimals(al2o3Pct, 1);
  if (displayedPct < 15)
    return { greenMin: mgoToAl2o3Min ?? undefined, greenMax: mgoToAl2o3Max ?? undefined };
  const [min, max] = displayedPct < 17 ? [0.4, 0.5] : [0.45, 0.55];
  return {
    greenMin: mgoToAl2o3Min ?? Math.min(min, mgoToAl2o3Max ?? min),
    greenMax: mgoToAl2o3Max ?? Math.max(max, mgoToAl2o3Min ?? max),
  };
}

/** Returns the green and the red limits of B2. */
export function resolveB2Band({ b2Min, b2Max, b2Margin, b2AmberMin, b2AmberMax }: SlagBands): Required<Band> {
  return {
    greenMin: b2Min,
    greenMax: b2Max,
    amberMin: b2AmberMin ?? b2Min - b2Margin,
    amberMax: b2AmberMax ?? b2Max + b2Margin,
  };
}

/** Returns the message for a lower limit above its upper limit, or null. */
export function findBandConflict(bands: SlagBands): string | null {
  const conflict = ORDERED_LIMITS.find(
    ([lowerKey, upperKey]) => (bands[lowerKey] ?? 0) > (bands[upperKey] ?? Infinity),
  );
  if (!conflict) return null;
  return `In the slag bands, “${BAND_INPUTS[conflict[0]].label}” is higher than “${BAND_INPUTS[conflict[1]].label}”. Correct one of them.`;
}

/** Returns the entries of the bands `keys`, for a report. */
export function listBandEntries({ furnace, burden }: FurnaceBurden, keys: readonly BandKey[]): InputEntry[] {
  const defaults = getBandDefaults(furnace.kind);
  return keys.map((key) => ({
    definition: BAND_INPUTS[key],
    value: burden.bands[key],
    defaultValue: defaults[key],
  }));
}

/** Returns the entries of the limits in `definitions` that have no default, and that the user has entered. */
export function listEnteredEntries<Key extends string>(
  definitions: InputDefinitions<Key>,
  values: InputValues<NoInfer<Key>>,
): InputEntry[] {
  return getKeys(definitions).flatMap((key) => {
    const value = values[key];
    return value === null ? [] : { definition: definitions[key], value, defaultValue: value };
  });
}
