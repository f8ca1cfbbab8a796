import { buildRecord } from '@/lib/core/records';
import { FACTOR_KEYS, type FactorKey } from '@/lib/engine/plants/carbon/carbonSite';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import carbonDefaults from './carbonDefaults.json';
import { INTENSITY_UNIT } from './carbonPlants';

interface FactorDefinition extends InputDefinition {
  /** The source of the default, as shown under the field and in reports. */
  defaultSource: string;
}

type FactorDraft = Omit<FactorDefinition, 'defaultValue'>;

const IPCC = 'IPCC 2006, second-hand';
const PRACTICE = 'Practice';

function defineCarbonContent(material: string, defaultSource: string): FactorDraft {
  return {
    label: `C in ${material}`,
    unit: '%',
    min: 0,
    max: 100,
    decimals: 1,
    defaultSource,
    help: {
      meaning: `Total carbon in dry ${material}. Fixed carbon from a proximate analysis is lower, and is not the same thing.`,
      source: 'An elemental analysis, or the supplier’s certificate.',
      effect: 'Each tonne of carbon stands for 3.67 tonnes of CO₂.',
    },
  };
}

function defineGasFactor(gas: string, min: number, max: number): FactorDraft {
  return {
    label: `${gas} CO₂`,
    unit: 't/TJ',
    min,
    max,
    decimals: 1,
    defaultSource: IPCC,
    help: {
      meaning: 'CO₂ released per terajoule of the gas’s net heating value.',
      source: 'The gas analysis, or the national inventory.',
      effect: 'The CO₂ of every plant that burns or sends out this gas.',
    },
  };
}

function defineHeatingValue(gas: string, min: number, max: number): FactorDraft {
  return {
    label: `${gas} heat`,
    unit: 'MJ/Nm³',
    min,
    max,
    decimals: 1,
    defaultSource: PRACTICE,
    help: {
      meaning: 'The net heating value of the gas.',
      source: 'The calorimeter or the gas analysis.',
      effect: 'It turns the metered volume into energy, and so into CO₂.',
    },
  };
}

function defineBoughtFactor(product: string): FactorDraft {
  return {
    label: `Bought ${product}`,
    unit: INTENSITY_UNIT,
    min: 0,
    max: 2,
    decimals: 2,
    defaultSource: 'Derived from a typical plant',
    help: {
      meaning: `CO₂ released at the supplier to make a tonne of ${product}. Leave out the carbon in the product itself, which counts where it burns.`,
      source: 'The supplier’s declaration.',
      effect: 'The route’s footprint. CBAM has its own figure for bought sinter and pellets.',
    },
  };
}

const FACTOR_DRAFTS: Record<FactorKey, FactorDraft> = {
  gridTco2PerMwh: {
    label: 'Grid factor',
    unit: 't/MWh',
    min: 0,
    max: 2,
    decimals: 2,
    defaultSource: 'India, CEA 2024–25, second-hand',
    help: {
      meaning: 'Tonnes of CO₂ per megawatt-hour of electricity.',
      source:
        'Your grid operator or national inventory. For a CBAM filing, type the Commission’s factor for your country: its licence does not allow it to be included here.',
      effect: 'The electricity part of the footprint, and indirect emissions under CBAM.',
    },
  },
  ownPowerPct: {
    label: 'Power from own gas',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultSource: 'All power is bought',
    help: {
      meaning: 'The share of the electricity that is generated from these plants’ own gas or waste heat.',
      source: 'The site’s power balance.',
      effect: 'The footprint already holds that carbon, so this share adds none. CBAM ignores it.',
    },
  },
  cokeCarbonPct: defineCarbonContent('coke', 'Practice; IPCC gives 83'),
  cokingCoalCarbonPct: defineCarbonContent('coking coal', 'Practice; IPCC gives 73'),
  injectedCoalCarbonPct: defineCarbonContent('injected coal', 'Practice; IPCC gives 67'),
  anthraciteCarbonPct: defineCarbonContent('anthracite', PRACTICE),
  charcoalCarbonPct: defineCarbonContent('charcoal', IPCC),
  charcoalBiomassPct: {
    label: 'Certified charcoal',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultSource: 'None without a certificate',
    help: {
      meaning: 'The share of the charcoal that is certified as sustainable biomass.',
      source: 'The supplier’s sustainability certificate.',
      effect: 'This share counts as zero in the footprint and under CBAM.',
    },
  },
  fuelOilCarbonPct: defineCarbonContent('fuel oil', PRACTICE),
  limestoneCarbonPct: defineCarbonContent('limestone', IPCC),
  dolomiteCarbonPct: defineCarbonContent('dolomite', IPCC),
  scrapCarbonPct: defineCarbonContent('scrap and HBI', 'Practice, for scrap'),
  hotMetalCarbonPct: {
    label: 'C in hot metal',
    unit: '%',
    min: 0,
    max: 7,
    decimals: 1,
    defaultSource: 'Practice; IPCC gives 4.0',
    help: {
      meaning:
        'Carbon dissolved in the iron. It comes from coke, coal or charcoal, so its typical value is 0 until the furnace has one of them.',
      source: 'The cast analysis.',
      effect: 'It leaves the furnace unburnt, and is deducted.',
    },
  },
  dustCarbonPct: defineCarbonContent('dust', PRACTICE),
  tarCarbonPct: defineCarbonContent('tar', 'Practice; IPCC gives 62'),
  benzolCarbonPct: defineCarbonContent('benzol', PRACTICE),
  naturalGasTco2PerTj: defineGasFactor('Natural gas', 40, 80),
  naturalGasMjPerNm3: defineHeatingValue('Natural gas', 25, 50),
  cokeOvenGasTco2PerTj: defineGasFactor('Coke oven gas', 30, 70),
  cokeOvenGasMjPerNm3: defineHeatingValue('Coke oven gas', 12, 24),
  furnaceGasTco2PerTj: defineGasFactor('Furnace gas', 150, 350),
  furnaceGasMjPerNm3: defineHeatingValue('Furnace gas', 2, 6),
  cokeBoughtTco2PerT: defineBoughtFactor('coke'),
  sinterBoughtTco2PerT: defineBoughtFactor('sinter'),
  pelletBoughtTco2PerT: defineBoughtFactor('pellets'),
  slagCreditTco2PerT: {
    label: 'Slag credit',
    unit: INTENSITY_UNIT,
    min: 0,
    max: 1,
    decimals: 2,
    defaultSource: PRACTICE,
    help: {
      meaning: 'CO₂ that a cement works avoids with a tonne of granulated slag.',
      source: 'The reporting standard that you follow.',
      effect: 'The credit shown beside the footprint.',
    },
  },
};

export const FACTOR_INPUTS: Record<FactorKey, FactorDefinition> = buildRecord(FACTOR_KEYS, (key) => ({
  ...FACTOR_DRAFTS[key],
  defaultValue: carbonDefaults.factors[key],
}));
