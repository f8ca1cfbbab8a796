import type { InputDefinition, InputDefinitions, InputRange } from '@/lib/inputs/inputDefinition';
import type { BlastBandKey } from '@/lib/storage/tables/furnace/blastSettings';
import blastDefaults from './blastDefaults.json';

export type BlastBands = Record<BlastBandKey, number>;

export const BLAST_BAND_DEFAULTS: BlastBands = blastDefaults.bands;

const FLAME = { quantity: 'flame temperature', unit: '°C', min: 1700, max: 2600 } as const;
const TOP_GAS = { quantity: 'top gas temperature', unit: '°C', min: 60, max: 500 } as const;
const VELOCITY = { quantity: 'tuyere velocity', unit: 'm/s', min: 60, max: 400 } as const;
const UTILIZATION = { quantity: 'CO utilisation', unit: '%', min: 20, max: 60 } as const;
const BOSH_GAS = {
  quantity: 'flow of bosh gas per unit of hearth area',
  unit: 'm/min',
  min: 30,
  max: 120,
} as const;

function defineLimit(
  key: BlastBandKey,
  label: string,
  end: 'lowest' | 'highest',
  { quantity, ...range }: Omit<InputRange, 'decimals'> & { quantity: string },
): InputDefinition {
  const help = {
    meaning: `The ${end} ${quantity} that is in range.`,
    source: 'The operating standard of your furnace. The typical value is general practice.',
    effect: 'Only the status and its advice.',
  };
  return { ...range, label, decimals: 0, defaultValue: BLAST_BAND_DEFAULTS[key], help };
}

export const BLAST_BAND_INPUTS: InputDefinitions<BlastBandKey> = {
  flameMinC: defineLimit('flameMinC', 'Flame from', 'lowest', FLAME),
  flameMaxC: defineLimit('flameMaxC', 'Flame up to', 'highest', FLAME),
  topGasMinC: defineLimit('topGasMinC', 'Top gas from', 'lowest', TOP_GAS),
  topGasMaxC: defineLimit('topGasMaxC', 'Top gas up to', 'highest', TOP_GAS),
  velocityMinMPerS: defineLimit('velocityMinMPerS', 'Velocity from', 'lowest', VELOCITY),
  velocityMaxMPerS: defineLimit('velocityMaxMPerS', 'Velocity up to', 'highest', VELOCITY),
  utilizationMinPct: defineLimit('utilizationMinPct', 'Utilisation from', 'lowest', UTILIZATION),
  boshGasIndexMaxMPerMin: defineLimit('boshGasIndexMaxMPerMin', 'Bosh gas up to', 'highest', BOSH_GAS),
};

const LIMIT_PAIRS = [
  ['flameMinC', 'flameMaxC'],
  ['topGasMinC', 'topGasMaxC'],
  ['velocityMinMPerS', 'velocityMaxMPerS'],
] as const;

/** Returns the message for a lower limit above its upper limit, or null. */
export function findBlastBandConflict(bands: BlastBands): string | null {
  const pair = LIMIT_PAIRS.find(([minKey, maxKey]) => bands[minKey] > bands[maxKey]);
  if (!pair) return null;
  const [minLabel, maxLabel] = pair.map((key) => BLAST_BAND_INPUTS[key].label);
  return `Under Green ranges, “${minLabel}” is higher than “${maxLabel}”. Correct one of them.`;
}
