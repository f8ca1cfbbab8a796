import type { InputDefinition, InputDefinitions, InputRange } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { Burden } from '@/lib/storage/tables/furnace/burdens';
import burdenDefaults from './burdenDefaults.json';

type BandKey = keyof Burden['bands'];
export type SlagBands = Record<BandKey, number>;

export const BAND_DEFAULTS: SlagBands = burdenDefaults.bands;

const B2 = { unit: '', min: 0.5, max: 2, decimals: 2 } as const;
const OXIDE = { unit: '%', min: 0, max: 40, decimals: 1 } as const;
const VISCOSITY = { unit: 'Pa·s', min: 0.05, max: 3, decimals: 2 } as const;

function defineBandInput(key: BandKey, label: string, range: InputRange, meaning: string): InputDefinition {
  const help = {
    meaning,
    source: 'Your plant’s operating standard for this furnace.',
    effect: 'The colour of the status and its advice. It changes no calculated value.',
  };
  return { ...range, label, defaultValue: BAND_DEFAULTS[key], help };
}

export const BAND_INPUTS: InputDefinitions<BandKey> = {
  b2Min: defineBandInput('b2Min', 'B2 green from', B2, 'The lowest basicity that is in range.'),
  b2Max: defineBandInput('b2Max', 'B2 green up to', B2, 'The highest basicity that is in range.'),
  b2Margin: defineBandInput(
    'b2Margin',
    'B2 amber margin',
    { ...B2, min: 0, max: 0.5 },
    'How far basicity may leave the green band before it turns red.',
  ),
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
  ['al2o3GreenMax', 'al2o3AmberMax'],
  ['mgoMin', 'mgoMax'],
  ['viscosityMinPaS', 'viscosityMaxPaS'],
] as const;

export function resolveSlagBands(burden: Burden): SlagBands {
  return resolveInputs(burden.bands, BAND_DEFAULTS);
}

/** Returns the message for a lower limit above its upper limit, or null. */
export function findBandConflict(bands: SlagBands): string | null {
  const conflict = ORDERED_LIMITS.find(([lowerKey, upperKey]) => bands[lowerKey] > bands[upperKey]);
  if (!conflict) return null;
  return `In the slag bands, “${BAND_INPUTS[conflict[0]].label}” is higher than “${BAND_INPUTS[conflict[1]].label}”. Correct one of them.`;
}
