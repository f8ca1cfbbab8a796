import { getKeys } from '@/lib/core/records';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { MINOR_BAND_KEYS, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { BAND_HELP } from './bandInputs';
import burdenDefaults from './burdenDefaults.json';
import { KIND_DEFAULTS } from './kindDefaults';
import { MINOR_QUANTITIES, type MinorCheckKey } from './minorQuantities';

export type MinorBandKey = (typeof MINOR_BAND_KEYS)[number];

export type MinorBands = Record<MinorBandKey, number>;

const LIMIT_TEXTS = {
  GreenMin: {
    suffix: 'green from',
    describe: (quantity: string) => `The lowest ${quantity} that is in range.`,
  },
  GreenMax: {
    suffix: 'green up to',
    describe: (quantity: string) => `The highest ${quantity} that is in range.`,
  },
  AmberMax: {
    suffix: 'red above',
    describe: (quantity: string) => `The ${quantity} above which the status is red.`,
  },
};

function defineLimit(
  checkKey: MinorCheckKey,
  limit: keyof typeof LIMIT_TEXTS,
  defaultValue: number,
): InputDefinition {
  const { unit, min, max, decimals, shortLabel, description } = MINOR_QUANTITIES[checkKey];
  const isCostLimit = limit !== 'AmberMax' && checkKey !== 's' && checkKey !== 'ti';
  const help = {
    meaning: LIMIT_TEXTS[limit].describe(description),
    source: unit === '%' ? 'The specification of the steel shop or the customer.' : BAND_HELP.source,
    effect: isCostLimit
      ? 'The status and its advice. Once you enter it, the least-cost burden obeys it too.'
      : BAND_HELP.effect,
  };
  return {
    label: `${shortLabel} ${LIMIT_TEXTS[limit].suffix}`,
    unit,
    min,
    max,
    decimals,
    defaultValue,
    help,
  };
}

const defaults = burdenDefaults.minorBands;

export const MINOR_BAND_INPUTS: InputDefinitions<MinorBandKey> = {
  pGreenMax: defineLimit('p', 'GreenMax', defaults.pGreenMax),
  pAmberMax: defineLimit('p', 'AmberMax', defaults.pAmberMax),
  sGreenMax: defineLimit('s', 'GreenMax', defaults.sGreenMax),
  sAmberMax: defineLimit('s', 'AmberMax', defaults.sAmberMax),
  mnGreenMin: defineLimit('mn', 'GreenMin', defaults.mnGreenMin),
  mnGreenMax: defineLimit('mn', 'GreenMax', defaults.mnGreenMax),
  mnAmberMax: defineLimit('mn', 'AmberMax', defaults.mnAmberMax),
  tiGreenMax: defineLimit('ti', 'GreenMax', defaults.tiGreenMax),
  tiAmberMax: defineLimit('ti', 'AmberMax', defaults.tiAmberMax),
  sLoadGreenMax: defineLimit('sLoad', 'GreenMax', defaults.sLoadGreenMax),
  sLoadAmberMax: defineLimit('sLoad', 'AmberMax', defaults.sLoadAmberMax),
  alkaliLoadGreenMax: defineLimit('alkaliLoad', 'GreenMax', defaults.alkaliLoadGreenMax),
  alkaliLoadAmberMax: defineLimit('alkaliLoad', 'AmberMax', defaults.alkaliLoadAmberMax),
  znLoadGreenMax: defineLimit('znLoad', 'GreenMax', defaults.znLoadGreenMax),
  znLoadAmberMax: defineLimit('znLoad', 'AmberMax', defaults.znLoadAmberMax),
  tio2LoadGreenMin: defineLimit('tio2Load', 'GreenMin', defaults.tio2LoadGreenMin),
  tio2LoadGreenMax: defineLimit('tio2Load', 'GreenMax', defaults.tio2LoadGreenMax),
  tio2LoadAmberMax: defineLimit('tio2Load', 'AmberMax', defaults.tio2LoadAmberMax),
};

/** Returns the default limits of `furnace`. A default red limit never lies inside an entered green range. */
export function getMinorBandDefaults({
  furnace,
  burden,
}: Pick<FurnaceBurden, 'furnace' | 'burden'>): MinorBands {
  const bands = { ...defaults, ...KIND_DEFAULTS[furnace.kind].minorBands };
  for (const key of getKeys(MINOR_QUANTITIES)) {
    const [greenKey, amberKey] = [`${key}GreenMax`, `${key}AmberMax`] as const;
    bands[amberKey] = Math.max(bands[amberKey], burden.bands[greenKey] ?? 0);
    bands[greenKey] = Math.min(bands[greenKey], burden.bands[amberKey] ?? Infinity);
  }
  return bands;
}

export function resolveMinorBands(furnaceBurden: Pick<FurnaceBurden, 'furnace' | 'burden'>): MinorBands {
  return resolveInputs(furnaceBurden.burden.bands, getMinorBandDefaults(furnaceBurden));
}

const ORDERED_LIMITS: readonly (readonly [MinorBandKey, MinorBandKey])[] = [
  ['mnGreenMin', 'mnGreenMax'],
  ['tio2LoadGreenMin', 'tio2LoadGreenMax'],
  ...getKeys(MINOR_QUANTITIES).map((key) => [`${key}GreenMax`, `${key}AmberMax`] as const),
];

/** Returns the message for a lower limit above its upper limit, or null. */
export function findMinorBandConflict(bands: MinorBands): string | null {
  const conflict = ORDERED_LIMITS.find(([lowerKey, upperKey]) => bands[lowerKey] > bands[upperKey]);
  if (!conflict) return null;
  const [lowerLabel, upperLabel] = conflict.map((key) => MINOR_BAND_INPUTS[key].label);
  return `In the bands, “${lowerLabel}” is higher than “${upperLabel}”. Correct one of them.`;
}
