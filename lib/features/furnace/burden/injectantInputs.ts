import {
  COKE_REPLACEMENT_RATIOS,
  type GasSpecies,
  type InjectantKind,
} from '@/lib/engine/furnace/burden/injectants';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import {
  buildStream,
  INJECTANT_ANALYSIS_KEYS,
  INJECTANT_RATE_KEYS,
  type InjectantRateKey,
} from '@/lib/storage/tables/furnace/burdenKeys';
import burdenDefaults from './burdenDefaults.json';

export const INJECTANT_LABELS: Record<InjectantKind, string> = {
  naturalGas: 'Natural gas',
  cokeOvenGas: 'Coke oven gas',
  hydrogen: 'Hydrogen',
  oil: 'Oil',
  tar: 'Tar',
};

const MAX_KG_PER_THM: Record<InjectantKind, number> = {
  naturalGas: 160,
  cokeOvenGas: 100,
  hydrogen: 30,
  oil: 140,
  tar: 100,
};

const ALIASES: Record<InjectantKind, string[]> = {
  naturalGas: ['NG', 'NG rate', 'Natural gas rate', 'Injected gas'],
  cokeOvenGas: ['COG', 'COG rate', 'Coke gas'],
  hydrogen: ['H2 injection', 'Hydrogen rate'],
  oil: ['Fuel oil', 'Heavy oil', 'Oil rate'],
  tar: ['Coal tar', 'Tar rate'],
};

export const INJECTANT_RATE_INPUTS: InputDefinitions<InjectantRateKey> = buildStream(
  INJECTANT_RATE_KEYS,
  (kind) => ({
    label: INJECTANT_LABELS[kind],
    unit: 'kg/t',
    min: 0,
    max: MAX_KG_PER_THM[kind],
    decimals: kind === 'hydrogen' ? 1 : 0,
    defaultValue: kind === 'naturalGas' ? '70 kg/t in a furnace on pellets and gas, otherwise 0' : 0,
    aliases: ALIASES[kind],
    help: {
      meaning: `The weight of ${INJECTANT_LABELS[kind].toLowerCase()} injected at the tuyeres, per tonne of hot metal.`,
      source: 'The flow meter of the injection plant, divided by the output.',
      effect: `It replaces about ${COKE_REPLACEMENT_RATIOS[kind]} times its weight of coke, and cools the flame.`,
    },
  }),
);

/** The same rate as a volume. It is converted with the density of the gas, and never stored. */
export const GAS_VOLUME_INPUT: InputDefinition = {
  label: 'As a volume',
  unit: 'Nm³/t',
  min: 0,
  max: 400,
  decimals: 0,
  defaultValue: 'The injected weight ÷ the density of the gas',
  help: {
    meaning:
      'The volume of an injected gas per tonne of hot metal. Type this or the weight, and the other follows.',
    source: 'The gas meter, divided by the output.',
    effect: 'It sets the injected weight.',
  },
};

const SPECIES_LABELS: Record<GasSpecies | 'c' | 'h' | 's', string> = {
  ch4: 'CH₄',
  c2h6: 'C₂H₆',
  c3h8: 'C₃H₈',
  c2h4: 'C₂H₄',
  co: 'CO',
  co2: 'CO₂',
  h2: 'H₂',
  n2: 'N₂',
  c: 'C',
  h: 'H',
  s: 'S',
};

function defineConstituent(
  kind: InjectantKind,
  key: keyof typeof SPECIES_LABELS,
  defaultValue: number,
): InputDefinition {
  const fuelName = INJECTANT_LABELS[kind];
  const isGas = kind !== 'oil' && kind !== 'tar';
  return {
    label: `${fuelName} ${SPECIES_LABELS[key]}`,
    unit: '%',
    min: 0,
    max: key === 's' ? 7 : 100,
    decimals: 1,
    defaultValue,
    help: {
      meaning: `${SPECIES_LABELS[key]} as per cent of the ${fuelName.toLowerCase()}, by ${isGas ? 'volume' : 'weight'}.`,
      source: isGas ? 'The gas chromatograph, or the supplier’s certificate.' : 'The ultimate analysis.',
      effect:
        key === 's'
          ? 'It adds to the sulphur load.'
          : 'The coke that the fuel replaces, and the flame temperature.',
    },
  };
}

const defaults = burdenDefaults.injectants;

export const INJECTANT_ANALYSIS_INPUTS = {
  ...buildStream(INJECTANT_ANALYSIS_KEYS.naturalGas, (key) =>
    defineConstituent('naturalGas', key, defaults.naturalGas[key]),
  ),
  ...buildStream(INJECTANT_ANALYSIS_KEYS.cokeOvenGas, (key) =>
    defineConstituent('cokeOvenGas', key, defaults.cokeOvenGas[key]),
  ),
  ...buildStream(INJECTANT_ANALYSIS_KEYS.oil, (key) => defineConstituent('oil', key, defaults.oil[key])),
  ...buildStream(INJECTANT_ANALYSIS_KEYS.tar, (key) => defineConstituent('tar', key, defaults.tar[key])),
};
