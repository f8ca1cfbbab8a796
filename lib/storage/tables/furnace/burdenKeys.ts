import { buildRecord, getKeys } from '@/lib/core/records';
import { PROXIMATE_KEYS } from '@/lib/engine/furnace/burden/fuelAnalysis';
import type { InjectantKind } from '@/lib/engine/furnace/burden/injectants';
import { ANALYSIS_KEYS, MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';

type StreamKeys<Stream extends string, Key extends string> = {
  [Name in Key]: `${Stream}${Capitalize<Name>}`;
};

/** Returns the burden input of `stream` for each of `keys`, such as `coalSio2` for `sio2`. */
function mapStreamKeys<Stream extends string, const Key extends string>(
  stream: Stream,
  keys: readonly Key[],
): StreamKeys<Stream, Key> {
  return buildRecord(keys, (key) => `${stream}${key[0].toUpperCase()}${key.slice(1)}`) as StreamKeys<
    Stream,
    Key
  >;
}

export const COAL_KEYS = mapStreamKeys('coal', [...ANALYSIS_KEYS, ...MINOR_KEYS, ...PROXIMATE_KEYS]);

export const DUST_KEYS = mapStreamKeys('dust', [...ANALYSIS_KEYS, ...MINOR_KEYS]);

export const INJECTANT_RATE_KEYS = {
  naturalGas: 'naturalGasKgPerThm',
  cokeOvenGas: 'cokeOvenGasKgPerThm',
  hydrogen: 'hydrogenKgPerThm',
  oil: 'oilKgPerThm',
  tar: 'tarKgPerThm',
} as const;

export type InjectantRateKey = (typeof INJECTANT_RATE_KEYS)[InjectantKind];

/** Gases are volume per cent, and liquids mass per cent. */
export const INJECTANT_ANALYSIS_KEYS = {
  naturalGas: mapStreamKeys('naturalGas', ['ch4', 'c2h6', 'c3h8', 'co2', 'n2']),
  cokeOvenGas: mapStreamKeys('cokeOvenGas', ['h2', 'ch4', 'c2h4', 'co', 'co2', 'n2']),
  oil: mapStreamKeys('oil', ['c', 'h', 's']),
  tar: mapStreamKeys('tar', ['c', 'h', 's']),
};

export const BURDEN_INPUT_KEYS = [
  'coalKgPerThm',
  'hotMetalSiPct',
  'hotMetalCPct',
  'hotMetalFePct',
  'feRecoveryPct',
  'otherSlagPct',
  'dustKgPerThm',
  ...Object.values(COAL_KEYS),
  ...Object.values(DUST_KEYS),
  ...Object.values(INJECTANT_RATE_KEYS),
  ...Object.values(INJECTANT_ANALYSIS_KEYS.naturalGas),
  ...Object.values(INJECTANT_ANALYSIS_KEYS.cokeOvenGas),
  ...Object.values(INJECTANT_ANALYSIS_KEYS.oil),
  ...Object.values(INJECTANT_ANALYSIS_KEYS.tar),
] as const;

/** Returns the entries of `values` that `streamKeys` names, under the keys of a material. */
export function readStream<Key extends string, Values, InputKey extends keyof Values>(
  values: Values,
  streamKeys: Record<Key, InputKey>,
): Record<Key, Values[InputKey]> {
  return buildRecord(getKeys(streamKeys), (key) => values[streamKeys[key]]);
}

/** The inverse of `readStream`. */
export function buildStream<Key extends string, InputKey extends string, Value>(
  streamKeys: Record<Key, InputKey>,
  getValue: (key: Key) => Value,
): Record<InputKey, Value> {
  const values = {} as Record<InputKey, Value>;
  for (const key of getKeys(streamKeys)) values[streamKeys[key]] = getValue(key);
  return values;
}
