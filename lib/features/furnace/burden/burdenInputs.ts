import { buildRecord } from '@/lib/core/records';
import type { Analysis } from '@/lib/engine/furnace/burden/materials';
import { SLAG_OXIDES, type SlagOxide } from '@/lib/engine/furnace/burden/slagOxides';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { BurdenInputKey } from '@/lib/storage/tables/furnace/burdens';
import burdenDefaults from './burdenDefaults.json';
import { MATERIAL_INPUTS } from './materialInputs';

const defaults = burdenDefaults.inputs;
const PERCENTAGE = { unit: '%', decimals: 2 } as const;
const CAST_ANALYSIS = 'The hot metal analysis of recent casts.';

const STREAM_HELP = {
  Coal: {
    source: 'The coal analysis. Multiply an ash analysis by the ash fraction first.',
    effect: 'It enters through the tuyeres and is added to the balance.',
  },
  Dust: {
    source: 'The analysis of dust catcher dust and gas cleaning sludge.',
    effect: 'It leaves with the top gas and is taken off the balance.',
  },
};

function defineStreamAnalysis(
  stream: keyof typeof STREAM_HELP,
  key: keyof Analysis,
  defaultValue: number,
  max: number,
): InputDefinition {
  const constituent = MATERIAL_INPUTS[key].label;
  const meaning = `${constituent} as per cent of the dry ${stream.toLowerCase()}.`;
  return {
    ...PERCENTAGE,
    label: `${stream} ${constituent}`,
    min: 0,
    max,
    defaultValue,
    help: { meaning, ...STREAM_HELP[stream] },
  };
}

export const BURDEN_INPUTS: InputDefinitions<BurdenInputKey> = {
  coalKgPerThm: {
    label: 'Injected coal',
    unit: 'kg/t',
    min: 0,
    max: 300,
    decimals: 0,
    defaultValue: defaults.coalKgPerThm,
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
    defaultValue: '100 % less carbon, silicon and 0.3 % of other elements',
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
    defaultValue: defaults.otherSlagPct,
    help: {
      meaning:
        'Everything in the slag besides CaO, SiO₂, Al₂O₃ and MgO: FeO, MnO, TiO₂, alkalis and sulphur.',
      source: 'The slag analysis: 100 less the four main oxides.',
      effect: 'The slag rate and each oxide’s percentage, but not basicity.',
    },
  },
  coalFe: defineStreamAnalysis('Coal', 'fe', defaults.coalFe, 10),
  coalSio2: defineStreamAnalysis('Coal', 'sio2', defaults.coalSio2, 25),
  coalAl2o3: defineStreamAnalysis('Coal', 'al2o3', defaults.coalAl2o3, 15),
  coalCao: defineStreamAnalysis('Coal', 'cao', defaults.coalCao, 10),
  coalMgo: defineStreamAnalysis('Coal', 'mgo', defaults.coalMgo, 10),
  coalC: defineStreamAnalysis('Coal', 'c', defaults.coalC, 100),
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
  dustFe: defineStreamAnalysis('Dust', 'fe', defaults.dustFe, 100),
  dustSio2: defineStreamAnalysis('Dust', 'sio2', defaults.dustSio2, 100),
  dustAl2o3: defineStreamAnalysis('Dust', 'al2o3', defaults.dustAl2o3, 100),
  dustCao: defineStreamAnalysis('Dust', 'cao', defaults.dustCao, 100),
  dustMgo: defineStreamAnalysis('Dust', 'mgo', defaults.dustMgo, 100),
  dustC: defineStreamAnalysis('Dust', 'c', defaults.dustC, 100),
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
