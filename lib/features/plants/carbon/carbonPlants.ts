import { getKeys } from '@/lib/core/records';
import type { CarbonPlant, CarbonSite, QuantityKey } from '@/lib/engine/plants/carbon/carbonSite';

export const INTENSITY_UNIT = 'tCO₂/t';

interface ScopeDescription {
  shortTitle: string;
  title: string;
  /** Lower case, for use inside a sentence. */
  productName: string;
  boundary: string;
  /** Tonnes of CO2 per tonne without electricity. Evidence level: practice. */
  plausibleRange: readonly [number, number];
}

export const SCOPE_DESCRIPTIONS: Record<CarbonSite['scope'], ScopeDescription> = {
  route: {
    shortTitle: 'Route',
    title: 'Route to hot metal',
    productName: 'hot metal',
    plausibleRange: [1.6, 2.6],
    boundary: 'All four plants with their power and gas, but not mining or transport.',
  },
  sinter: {
    shortTitle: 'Sinter',
    title: 'Sinter plant',
    productName: 'sinter',
    plausibleRange: [0.15, 0.37],
    boundary: 'Fuel, flux and electricity at the sinter plant. Making the breeze is outside.',
  },
  coke: {
    shortTitle: 'Coke',
    title: 'Coke ovens',
    productName: 'coke',
    plausibleRange: [0.15, 0.86],
    boundary: 'The ovens and their electricity, less the carbon that leaves in coke, tar, benzol and gas.',
  },
  pellet: {
    shortTitle: 'Pellet',
    title: 'Pellet plant',
    productName: 'pellets',
    plausibleRange: [0.02, 0.2],
    boundary: 'Fuel, flux and electricity at the pellet plant. Mining and beneficiation are outside.',
  },
  bf: {
    shortTitle: 'Furnace',
    title: 'Blast furnace',
    productName: 'hot metal',
    plausibleRange: [1.2, 1.8],
    boundary:
      'The furnace and stoves with their electricity and all the top gas, wherever it burns. Making coke, sinter and pellets is outside.',
  },
};

export const SCOPE_CHOICES = getKeys(SCOPE_DESCRIPTIONS).map((scope) => ({
  value: scope,
  label: SCOPE_DESCRIPTIONS[scope].shortTitle,
}));

/** The quantities that each plant has besides its output and electricity. */
export const QUANTITY_GROUPS: Record<
  CarbonPlant,
  Record<'inputs' | 'otherInputs' | 'outputs' | 'credits', readonly QuantityKey[]>
> = {
  sinter: {
    inputs: ['coke', 'recycledDust', 'limestone', 'dolomite', 'cokeOvenGas', 'otherCarbon'],
    otherInputs: ['anthracite', 'charcoal', 'naturalGas', 'furnaceGas'],
    outputs: [],
    credits: ['otherCredit'],
  },
  coke: {
    inputs: ['cokingCoal', 'otherCarbon'],
    otherInputs: ['furnaceGas', 'naturalGas'],
    outputs: ['tar', 'benzol', 'gasExported'],
    credits: ['otherCredit'],
  },
  pellet: {
    inputs: ['naturalGas', 'anthracite', 'limestone', 'otherCarbon'],
    otherInputs: ['fuelOil', 'coke', 'dolomite', 'cokeOvenGas', 'furnaceGas'],
    outputs: [],
    credits: ['otherCredit'],
  },
  bf: {
    inputs: ['coke', 'injectedCoal', 'sinter', 'pellet', 'cokeOvenGas', 'otherCarbon'],
    otherInputs: ['limestone', 'dolomite', 'naturalGas', 'fuelOil', 'charcoal', 'scrap'],
    outputs: ['gasMade', 'gasExported', 'dust'],
    credits: ['slagSold', 'otherCredit'],
  },
};

export function listQuantityKeys(plant: CarbonPlant): QuantityKey[] {
  return ['product', 'electricity', ...Object.values(QUANTITY_GROUPS[plant]).flat()];
}
