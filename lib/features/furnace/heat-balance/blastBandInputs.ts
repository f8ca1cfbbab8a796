import type { Band } from '@/lib/core/status';
import type { InputDefinition, InputDefinitions, InputRange } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlastBandKey, BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
import blastDefaults from './blastDefaults.json';

type RatedBandKey = Exclude<BlastBandKey, 'boshGasIndexMaxMPerMin'>;

/** The bosh gas index has a limit only where the user enters one: working furnaces exceed the published ones daily. */
export type BlastBands = Record<RatedBandKey, number> & { boshGasIndexMaxMPerMin: number | null };

export function getBlastBandDefaults(kind: FurnaceKind): Record<RatedBandKey, number> {
  return { ...blastDefaults.bands, ...blastDefaults.bandsByKind[kind] };
}

export function resolveBlastBands({ bands }: BlastSettings, kind: FurnaceKind): BlastBands {
  return {
    ...resolveInputs(bands, getBlastBandDefaults(kind)),
    boshGasIndexMaxMPerMin: bands.boshGasIndexMaxMPerMin,
  };
}

/** Returns the green and the red limits of the top gas temperature. */
export function resolveTopGasBand({
  topGasMinC,
  topGasMaxC,
  coldTopGasMarginC,
  hotTopGasMarginC,
}: BlastBands): Required<Band> {
  return {
    greenMin: topGasMinC,
    greenMax: topGasMaxC,
    amberMin: topGasMinC - coldTopGasMarginC,
    amberMax: topGasMaxC + hotTopGasMarginC,
  };
}

const FLAME = { quantity: 'flame temperature', unit: '°C', min: 1500, max: 2600 } as const;
const RACEWAY = { ...FLAME, quantity: 'flame temperature by the raceway balance' };
const TOP_GAS = { quantity: 'top gas temperature', unit: '°C', min: 60, max: 500 } as const;
const VELOCITY = { quantity: 'tuyere velocity', unit: 'm/s', min: 60, max: 400 } as const;
const UTILIZATION = { quantity: 'CO utilisation', unit: '%', min: 20, max: 60 } as const;
const BAND_EFFECT = 'Only the status and its advice.';
const BAND_SOURCE = 'The operating standard of your furnace. The typical value is general practice.';

function defineLimit(
  key: RatedBandKey,
  label: string,
  end: 'lowest' | 'highest',
  { quantity, ...range }: Omit<InputRange, 'decimals'> & { quantity: string },
): InputDefinition {
  const help = {
    meaning: `The ${end} ${quantity} that is in range.`,
    source: BAND_SOURCE,
    effect: BAND_EFFECT,
  };
  return { ...range, label, decimals: 0, defaultValue: blastDefaults.bands[key], help };
}

function defineMargin(key: RatedBandKey, label: string, meaning: string): InputDefinition {
  const help = { meaning, source: BAND_SOURCE, effect: BAND_EFFECT };
  return {
    label,
    unit: '°C difference',
    min: 0,
    max: 400,
    decimals: 0,
    defaultValue: blastDefaults.bands[key],
    help,
  };
}

export const BOSH_GAS_LIMIT_INPUT: InputDefinition = {
  label: 'Bosh gas up to',
  unit: 'm/min',
  min: 30,
  max: 120,
  decimals: 0,
  defaultValue: 'None: the index has no status until you set your own limit',
  help: {
    meaning: 'The highest flow of bosh gas per unit of hearth area that is in range.',
    source: 'The highest index at which your furnace has run smoothly.',
    effect: BAND_EFFECT,
  },
};

export const BLAST_BAND_INPUTS: InputDefinitions<RatedBandKey> = {
  flameMinC: defineLimit('flameMinC', 'Flame from', 'lowest', FLAME),
  flameMaxC: defineLimit('flameMaxC', 'Flame up to', 'highest', FLAME),
  racewayMinC: defineLimit('racewayMinC', 'Raceway from', 'lowest', RACEWAY),
  racewayMaxC: defineLimit('racewayMaxC', 'Raceway up to', 'highest', RACEWAY),
  flameMarginC: defineMargin(
    'flameMarginC',
    'Flame amber margin',
    'How far the flame may leave its green range before it turns red.',
  ),
  coldTopGasMarginC: defineMargin(
    'coldTopGasMarginC',
    'Cold top margin',
    'How far the top gas may fall below its green range before it turns red.',
  ),
  hotTopGasMarginC: defineMargin(
    'hotTopGasMarginC',
    'Hot top margin',
    'How far the top gas may rise above its green range before it turns red.',
  ),
  topGasMinC: defineLimit('topGasMinC', 'Top gas from', 'lowest', TOP_GAS),
  topGasMaxC: defineLimit('topGasMaxC', 'Top gas up to', 'highest', TOP_GAS),
  velocityMinMPerS: defineLimit('velocityMinMPerS', 'Velocity from', 'lowest', VELOCITY),
  velocityMaxMPerS: defineLimit('velocityMaxMPerS', 'Velocity up to', 'highest', VELOCITY),
  utilizationMinPct: defineLimit('utilizationMinPct', 'Utilisation from', 'lowest', UTILIZATION),
};

const LIMIT_PAIRS = [
  ['flameMinC', 'flameMaxC'],
  ['racewayMinC', 'racewayMaxC'],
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
