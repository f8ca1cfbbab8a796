import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { ASH_OXIDE_KEYS, PROXIMATE_KEYS } from '@/lib/engine/furnace/burden/fuelAnalysis';
import { INJECTANT_KINDS } from '@/lib/engine/furnace/burden/injectants';
import { MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';
import { SLAG_OXIDES, type SlagOxide } from '@/lib/engine/furnace/burden/slagOxides';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { InputEntry } from '@/lib/inputs/inputEntries';
import {
  buildStream,
  COAL_KEYS,
  DUST_KEYS,
  INJECTANT_ANALYSIS_KEYS,
  INJECTANT_RATE_KEYS,
  readStream,
} from '@/lib/storage/tables/furnace/burdenKeys';
import type { Burden, BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { INJECTANT_ANALYSIS_INPUTS, INJECTANT_RATE_INPUTS } from './injectantInputs';
import { MATERIAL_INPUTS } from './materialInputs';
import { FULL_MATERIAL_INPUTS, PROXIMATE_INPUTS } from './minorInputs';
import { DEFAULT_BURDEN_VALUES, resolveBurden, type BurdenValues } from './resolveBurdenInputs';
import { listReportedKeys } from './resolveMaterial';

const defaults = DEFAULT_BURDEN_VALUES;
const PERCENTAGE = { unit: '%', decimals: 2 } as const;
const CAST_ANALYSIS = 'The hot metal analysis of recent casts.';

const STREAM_HELP = {
  Coal: {
    source: 'The coal analysis. An empty oxide follows the ash and its analysis.',
    effect: 'It enters through the tuyeres and is added to the balance.',
  },
  Dust: {
    source: 'The analysis of dust catcher dust and gas cleaning sludge.',
    effect: 'It leaves with the top gas and is taken off the balance.',
  },
};

type ConstituentKey = keyof typeof COAL_KEYS;

const MAX_COAL_PCT: Partial<Record<ConstituentKey, number>> = {
  fe: 10,
  sio2: 25,
  al2o3: 15,
  cao: 10,
  mgo: 10,
};

function defineStreamAnalysis(
  stream: keyof typeof STREAM_HELP,
  key: ConstituentKey,
  defaultValue: number,
): InputDefinition {
  const { label, max, decimals } = FULL_MATERIAL_INPUTS[key];
  return {
    label: `${stream} ${label}`,
    unit: '%',
    min: 0,
    max: (stream === 'Coal' && MAX_COAL_PCT[key]) || max,
    decimals,
    defaultValue: roundToDecimals(defaultValue, decimals),
    help: { meaning: `${label} as per cent of the dry ${stream.toLowerCase()}.`, ...STREAM_HELP[stream] },
  };
}

const COAL_DEFINITIONS = buildStream(COAL_KEYS, (key): InputDefinition => {
  const definition = defineStreamAnalysis('Coal', key, defaults[COAL_KEYS[key]]);
  const ashOxide = ASH_OXIDE_KEYS.find((oxide) => oxide === key);
  return ashOxide ? { ...definition, help: PROXIMATE_INPUTS[ashOxide].help } : definition;
});

export const BURDEN_INPUTS: InputDefinitions<BurdenInputKey> = {
  coalKgPerThm: {
    label: 'Injected coal',
    unit: 'kg/t',
    min: 0,
    max: 300,
    decimals: 0,
    defaultValue: '150 kg/t in a furnace on sinter and coal, otherwise 0',
    aliases: ['PCI', 'PCI rate', 'Coal rate'],
    help: {
      meaning: 'Dry pulverised coal blown in at the tuyeres, per tonne of hot metal.',
      source: 'The injection plant log, divided by the day’s output.',
      effect: 'The fuel rate. Its ash adds silica and alumina to the slag.',
    },
  },
  hotMetalSiPct: {
    ...PERCENTAGE,
    label: 'Hot metal Si',
    min: 0,
    max: 6,
    defaultValue: defaults.hotMetalSiPct,
    aliases: ['Silicon'],
    help: {
      meaning: 'Silicon in the hot metal.',
      source: CAST_ANALYSIS,
      effect: 'Each 0.1 % takes 2.1 kg of silica per tonne out of the slag, which raises basicity.',
    },
  },
  hotMetalCPct: {
    ...PERCENTAGE,
    label: 'Hot metal C',
    min: 2,
    max: 6,
    defaultValue: defaults.hotMetalCPct,
    help: {
      meaning: 'Carbon dissolved in the hot metal.',
      source: CAST_ANALYSIS,
      effect: 'The iron content of the hot metal and the carbon balance.',
    },
  },
  hotMetalFePct: {
    ...PERCENTAGE,
    label: 'Hot metal Fe',
    min: 85,
    max: 98,
    defaultValue:
      '100 % less carbon, silicon and 0.3 % of other elements. Once you enter a minor element, those are calculated',
    help: {
      meaning: 'Iron in the hot metal.',
      source: `${CAST_ANALYSIS} Take 100 less all other elements.`,
      effect: 'The hot metal that the charged iron makes.',
    },
  },
  feRecoveryPct: {
    ...PERCENTAGE,
    label: 'Fe recovery',
    min: 90,
    max: 100,
    defaultValue: defaults.feRecoveryPct,
    help: {
      meaning: 'The share of the iron, after dust losses, that ends in the hot metal and not in the slag.',
      source: 'The plant’s monthly iron balance.',
      effect: 'Hot metal per charge.',
    },
  },
  otherSlagPct: {
    ...PERCENTAGE,
    label: 'Minor slag oxides',
    min: 0,
    max: 30,
    decimals: 1,
    defaultValue: '3 %. Once you enter a minor element, it is calculated',
    help: {
      meaning:
        'Everything in the slag besides CaO, SiO₂, Al₂O₃ and MgO: FeO, MnO, TiO₂, alkalis and sulphur.',
      source: 'The slag analysis: 100 less the four main oxides.',
      effect: 'The slag rate and each oxide’s percentage, but not basicity.',
    },
  },
  ...COAL_DEFINITIONS,
  coalC: {
    ...COAL_DEFINITIONS.coalC,
    aliases: ['Coal total carbon'],
    help: {
      meaning:
        'Total carbon as per cent of the dry coal. It is higher than fixed carbon, because the volatile matter holds carbon too.',
      source: 'The ultimate analysis. The proximate analysis does not give it.',
      effect: 'More of it replaces more coke.',
    },
  },
  coalAsh: {
    ...COAL_DEFINITIONS.coalAsh,
    label: 'Coal ash',
    help: {
      ...PROXIMATE_INPUTS.ash.help,
      effect: 'More ash makes more slag and lowers basicity. It enters cold and takes heat.',
    },
  },
  coalVolatileMatter: {
    ...COAL_DEFINITIONS.coalVolatileMatter,
    label: 'Coal volatile matter',
    help: {
      ...PROXIMATE_INPUTS.volatileMatter.help,
      effect: 'It gives the fixed carbon, against which Coal C is checked. It changes no result.',
    },
  },
  ...INJECTANT_RATE_INPUTS,
  ...INJECTANT_ANALYSIS_INPUTS,
  dustKgPerThm: {
    label: 'Dust',
    unit: 'kg/t',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: defaults.dustKgPerThm,
    aliases: ['Flue dust'],
    help: {
      meaning: 'Dry dust and sludge that leave with the top gas, per tonne of hot metal.',
      source: 'The weighed dust and sludge, divided by the output.',
      effect: 'Iron, carbon and oxides that never reach the hearth.',
    },
  },
  ...buildStream(DUST_KEYS, (key) => defineStreamAnalysis('Dust', key, defaults[DUST_KEYS[key]])),
};

export const SLAG_OVERRIDE_INPUTS: InputDefinitions<SlagOxide> = buildRecord(SLAG_OXIDES, (oxide) => ({
  label: `Slag ${MATERIAL_INPUTS[oxide].label}`,
  unit: '%',
  // SiO2 is the divisor of B2.
  min: oxide === 'sio2' ? 1 : 0,
  max: 100,
  decimals: 1,
  defaultValue: 'Calculated from the burden',
  help: {
    meaning: `${MATERIAL_INPUTS[oxide].label} in the slag. Type a value to replace the calculated one.`,
    source: 'The laboratory analysis of a slag sample.',
    effect:
      'Basicity, liquidus, viscosity and their status. The slag rate and the flux balance stay calculated.',
  },
}));

const MINOR_STREAM_KEYS: readonly BurdenInputKey[] = MINOR_KEYS.flatMap((key) => [
  COAL_KEYS[key],
  DUST_KEYS[key],
]);

/**
 * Returns the inputs that the results read: no analysis of a fuel that is not injected, no unused ash analysis,
 * and no coal oxide that the entered ash analysis gives.
 */
export function listUsedBurdenKeys(
  entered: Burden['inputs'],
  values: BurdenValues,
): Record<'main' | 'minor', BurdenInputKey[]> {
  const unusedKeys = new Set<BurdenInputKey>(values.coalKgPerThm > 0 ? [] : Object.values(COAL_KEYS));
  for (const key of PROXIMATE_KEYS) if (entered[COAL_KEYS[key]] === null) unusedKeys.add(COAL_KEYS[key]);
  for (const key of listReportedKeys(readStream(entered, COAL_KEYS)))
    if (key !== 'c' && entered[COAL_KEYS[key]] === null) unusedKeys.add(COAL_KEYS[key]);
  for (const kind of INJECTANT_KINDS) {
    if (values[INJECTANT_RATE_KEYS[kind]] > 0) continue;
    unusedKeys.add(INJECTANT_RATE_KEYS[kind]);
    if (kind !== 'hydrogen')
      for (const key of Object.values(INJECTANT_ANALYSIS_KEYS[kind])) unusedKeys.add(key);
  }
  const usedKeys = getKeys(BURDEN_INPUTS).filter((key) => !unusedKeys.has(key));
  return {
    main: usedKeys.filter((key) => !MINOR_STREAM_KEYS.includes(key)),
    minor: usedKeys.filter((key) => MINOR_STREAM_KEYS.includes(key)),
  };
}

/** Returns the entries of the main or minor inputs that the results of `furnaceBurden` read, for a report. */
export function listBurdenEntries(furnaceBurden: FurnaceBurden, part: 'main' | 'minor'): InputEntry[] {
  const entered = furnaceBurden.burden.inputs;
  const { defaults: defaultValues, values } = resolveBurden(furnaceBurden);
  return listUsedBurdenKeys(entered, values)[part].map((key) => ({
    definition: BURDEN_INPUTS[key],
    value: entered[key],
    defaultValue: defaultValues[key],
  }));
}
