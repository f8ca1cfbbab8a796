import { sumBy } from '@/lib/core/arithmetic';
import {
  convertGasAnalysis,
  createHydrogenInjectant,
  INJECTANT_KINDS,
  type Injectant,
  type InjectantKind,
} from '@/lib/engine/furnace/burden/injectants';
import {
  buildStream,
  INJECTANT_ANALYSIS_KEYS,
  INJECTANT_RATE_KEYS,
  readStream,
  type InjectantRateKey,
} from '@/lib/storage/tables/furnace/burdenKeys';
import burdenDefaults from './burdenDefaults.json';

const defaults = burdenDefaults.injectants;

export const INJECTANT_ANALYSIS_DEFAULTS = {
  ...buildStream(INJECTANT_ANALYSIS_KEYS.naturalGas, (key) => defaults.naturalGas[key]),
  ...buildStream(INJECTANT_ANALYSIS_KEYS.cokeOvenGas, (key) => defaults.cokeOvenGas[key]),
  ...buildStream(INJECTANT_ANALYSIS_KEYS.oil, (key) => defaults.oil[key]),
  ...buildStream(INJECTANT_ANALYSIS_KEYS.tar, (key) => defaults.tar[key]),
};

type InjectantValues = Record<keyof typeof INJECTANT_ANALYSIS_DEFAULTS | InjectantRateKey, number>;

/** Returns the total of the analysis of `kind` in per cent. */
export function sumInjectantAnalysis(values: InjectantValues, kind: InjectantKind): number {
  if (kind === 'hydrogen') return 100;
  const fixedPct = kind === 'oil' || kind === 'tar' ? defaults[kind].o + defaults[kind].n : 0;
  return fixedPct + sumBy(Object.values(INJECTANT_ANALYSIS_KEYS[kind]), (key) => values[key]);
}

/** Returns the injectant `kind` of resolved burden `values`. A gas whose analysis totals 0 has its default one. */
export function resolveInjectant(values: InjectantValues, kind: InjectantKind): Injectant {
  const kgPerThm = values[INJECTANT_RATE_KEYS[kind]];
  switch (kind) {
    case 'hydrogen':
      return createHydrogenInjectant(kgPerThm);
    case 'oil':
    case 'tar':
      return {
        ...defaults[kind],
        ...readStream(values, INJECTANT_ANALYSIS_KEYS[kind]),
        densityKgPerNm3: null,
        kind,
        kgPerThm,
      };
    default: {
      const volumePct =
        kind === 'naturalGas'
          ? readStream(values, INJECTANT_ANALYSIS_KEYS.naturalGas)
          : readStream(values, INJECTANT_ANALYSIS_KEYS.cokeOvenGas);
      return {
        ...convertGasAnalysis(sumInjectantAnalysis(values, kind) > 0 ? volumePct : defaults[kind]),
        kind,
        kgPerThm,
      };
    }
  }
}

/** Returns the injectants of `values` whose rate is above 0. */
export function resolveInjectants(values: InjectantValues): Injectant[] {
  return INJECTANT_KINDS.filter((kind) => values[INJECTANT_RATE_KEYS[kind]] > 0).map((kind) =>
    resolveInjectant(values, kind),
  );
}
