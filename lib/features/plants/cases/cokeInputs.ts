import { calculateCokeYield } from '@/lib/engine/plants/cases/calculateCokeBalance';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import plantDefaults from './plantDefaults.json';
import { getBlendMean } from './plantMaterials';
import { SINTER_INPUTS } from './sinterInputs';

const { coke: CONSTANT_DEFAULTS, cokeByProducts: REFERENCE_YIELDS } = plantDefaults;

export type CokeInputKey = keyof typeof CONSTANT_DEFAULTS | 'gasNm3PerT' | 'tarPct' | 'benzolPct';

/** The by-product defaults scale with the mass that the blend loses in the oven. */
export function getCokeDefaults(plantCase: PlantCase): Record<CokeInputKey, number> {
  const lossFraction = Math.max(0, 1 - calculateCokeYield(getBlendMean(plantCase, 'volatileMatter')));
  const scale = lossFraction / (1 - REFERENCE_YIELDS.yieldFraction);
  return {
    ...CONSTANT_DEFAULTS,
    gasNm3PerT: REFERENCE_YIELDS.gasNm3PerT * scale,
    tarPct: REFERENCE_YIELDS.tarPct * scale,
    benzolPct: REFERENCE_YIELDS.benzolPct * scale,
  };
}

function defineAshOxide(oxide: string, defaultValue: number): InputDefinition {
  return {
    label: `${oxide} in ash`,
    unit: '%',
    min: 0,
    max: 100,
    decimals: 1,
    defaultValue,
    help: {
      meaning: `${oxide} as per cent of the ash, not of the coke.`,
      source: 'The ash analysis of the coke or the blend.',
      effect: 'The coke analysis that “Use in burden” sends to a furnace.',
    },
  };
}

function defineLimit(
  limit: Pick<InputDefinition, 'label' | 'min' | 'max' | 'decimals' | 'defaultValue'>,
  meaning: string,
): InputDefinition {
  const help = {
    meaning,
    source: 'The coke specification agreed with the furnace.',
    effect: 'Where the chip turns amber.',
  };
  return { ...limit, unit: '%', help };
}

export const COKE_INPUTS: InputDefinitions<CokeInputKey> = {
  ovenCount: {
    label: 'Ovens',
    unit: '',
    min: 1,
    max: 1000,
    decimals: 0,
    isInteger: true,
    defaultValue: CONSTANT_DEFAULTS.ovenCount,
    help: {
      meaning: 'Ovens in service, in all batteries.',
      source: 'The pushing schedule.',
      effect: 'Pushes per day and output.',
    },
  },
  dryChargeT: {
    label: 'Dry charge',
    unit: 't',
    min: 5,
    max: 90,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.dryChargeT,
    help: {
      meaning: 'Dry coal in one oven.',
      source: 'The charging car’s scale, less moisture.',
      effect: 'Coke per push, and so output.',
    },
  },
  cycleH: {
    label: 'Cycle time',
    unit: 'h',
    min: 10,
    max: 72,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.cycleH,
    help: {
      meaning: 'The time from one push of an oven to its next.',
      source: 'The pushing schedule.',
      effect: 'A longer cycle gives fewer pushes and less coke.',
    },
  },
  furnaceCokePct: {
    label: 'Furnace-size coke',
    unit: '%',
    min: 50,
    max: 100,
    decimals: 0,
    defaultValue: CONSTANT_DEFAULTS.furnaceCokePct,
    help: {
      meaning: 'The part of the coke that is large enough for the furnace. The rest is breeze.',
      source: 'The screening plant’s weighers.',
      effect: 'Output and breeze.',
    },
  },
  gasNm3PerT: {
    label: 'Gas yield',
    unit: 'Nm³/t product',
    min: 0,
    max: 600,
    decimals: 0,
    defaultValue: 'About 300 Nm³/t of coal, scaled to the volatile matter',
    help: {
      meaning: 'Clean coke oven gas per tonne of dry coal.',
      source: 'The gas meter after the by-product plant.',
      effect: 'The gas left for other users.',
    },
  },
  gasHeatingValueMjPerNm3: {
    label: 'Gas heating value',
    unit: 'MJ/Nm³',
    min: 12,
    max: 24,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.gasHeatingValueMjPerNm3,
    help: {
      meaning: 'The net heating value of the clean gas.',
      source: 'The gas calorimeter.',
      effect: 'How much gas the ovens burn themselves.',
    },
  },
  tarPct: {
    label: 'Tar yield',
    unit: '%',
    min: 0,
    max: 10,
    decimals: 1,
    defaultValue: 'About 3.5 %, scaled to the volatile matter',
    help: {
      meaning: 'Crude tar as per cent of the dry coal.',
      source: 'The by-product plant’s report.',
      effect: 'Tar output. Its carbon leaves the site unburnt.',
    },
  },
  benzolPct: {
    label: 'Benzol yield',
    unit: '%',
    min: 0,
    max: 3,
    decimals: 2,
    defaultValue: 'About 1 %, scaled to the volatile matter',
    help: {
      meaning: 'Crude benzol as per cent of the dry coal. Enter 0 if it stays in the gas.',
      source: 'The by-product plant’s report.',
      effect: 'Benzol output. Its carbon leaves the site unburnt.',
    },
  },
  underfiringGjPerT: {
    label: 'Underfiring heat',
    unit: 'GJ/t',
    min: 1,
    max: 5,
    decimals: 2,
    defaultValue: CONSTANT_DEFAULTS.underfiringGjPerT,
    help: {
      meaning: 'Heat supplied to the flues per tonne of dry coal.',
      source: 'The battery’s gas meter and the heating value.',
      effect: 'The gas left after the ovens are heated with their own gas.',
    },
  },
  electricityKwhPerT: {
    ...SINTER_INPUTS.electricityKwhPerT,
    defaultValue: CONSTANT_DEFAULTS.electricityKwhPerT,
  },
  ashSio2Pct: defineAshOxide('SiO₂', CONSTANT_DEFAULTS.ashSio2Pct),
  ashAl2o3Pct: defineAshOxide('Al₂O₃', CONSTANT_DEFAULTS.ashAl2o3Pct),
  ashCaoPct: defineAshOxide('CaO', CONSTANT_DEFAULTS.ashCaoPct),
  ashMgoPct: defineAshOxide('MgO', CONSTANT_DEFAULTS.ashMgoPct),
  ashFe2o3Pct: defineAshOxide('Fe₂O₃', CONSTANT_DEFAULTS.ashFe2o3Pct),
  maxAshPct: defineLimit(
    { label: 'Ash at most', min: 5, max: 30, decimals: 1, defaultValue: CONSTANT_DEFAULTS.maxAshPct },
    'The highest ash that the furnace accepts in dry coke.',
  ),
  maxSulfurPct: defineLimit(
    { label: 'Sulphur at most', min: 0.2, max: 3, decimals: 2, defaultValue: CONSTANT_DEFAULTS.maxSulfurPct },
    'The highest sulphur that the furnace accepts in dry coke.',
  ),
  minCsr: defineLimit(
    { label: 'CSR at least', min: 30, max: 80, decimals: 0, defaultValue: CONSTANT_DEFAULTS.minCsr },
    'The lowest coke strength after reaction that the furnace accepts.',
  ),
  maxCri: defineLimit(
    { label: 'CRI at most', min: 15, max: 50, decimals: 0, defaultValue: CONSTANT_DEFAULTS.maxCri },
    'The highest coke reactivity index that the furnace accepts.',
  ),
};
