export const SUPPLY_PLANTS = ['sinter', 'coke', 'pellet'] as const;
export type SupplyPlant = (typeof SUPPLY_PLANTS)[number];

export const CARBON_PLANTS = [...SUPPLY_PLANTS, 'bf'] as const;
export type CarbonPlant = (typeof CARBON_PLANTS)[number];

/** Dry tonnes that bring carbon into a plant. */
export const MATERIAL_INPUT_KEYS = [
  'coke',
  'cokingCoal',
  'injectedCoal',
  'anthracite',
  'charcoal',
  'fuelOil',
  'limestone',
  'dolomite',
  'scrap',
  'recycledDust',
  'otherCarbon',
] as const;

/** Dry tonnes that take carbon out of a plant. `product` is the plant's output. */
export const MATERIAL_OUTPUT_KEYS = ['product', 'tar', 'benzol', 'dust'] as const;

export type MaterialKey = (typeof MATERIAL_INPUT_KEYS)[number] | (typeof MATERIAL_OUTPUT_KEYS)[number];

/** Thousands of Nm³ that a plant burns and did not make itself. */
export const GAS_KEYS = ['naturalGas', 'cokeOvenGas', 'furnaceGas'] as const;
export type GasKey = (typeof GAS_KEYS)[number];

/**
 * `gasMade` and `gasExported` are the plant's own gas in thousands of Nm³, `electricity` is in MWh,
 * `otherCredit` is in tonnes of CO2, and `sinter`, `pellet` and `slagSold` are in tonnes.
 */
export const QUANTITY_KEYS = [
  ...MATERIAL_INPUT_KEYS,
  ...MATERIAL_OUTPUT_KEYS,
  ...GAS_KEYS,
  'gasMade',
  'gasExported',
  'electricity',
  'sinter',
  'pellet',
  'slagSold',
  'otherCredit',
] as const;
export type QuantityKey = (typeof QUANTITY_KEYS)[number];

/** Totals for the reporting period. */
export type PlantQuantities = Record<QuantityKey, number>;

export const FACTOR_KEYS = [
  'gridTco2PerMwh',
  'ownPowerPct',
  'cokeCarbonPct',
  'cokingCoalCarbonPct',
  'injectedCoalCarbonPct',
  'anthraciteCarbonPct',
  'charcoalCarbonPct',
  'charcoalBiomassPct',
  'fuelOilCarbonPct',
  'limestoneCarbonPct',
  'dolomiteCarbonPct',
  'scrapCarbonPct',
  'hotMetalCarbonPct',
  'dustCarbonPct',
  'tarCarbonPct',
  'benzolCarbonPct',
  'naturalGasTco2PerTj',
  'naturalGasMjPerNm3',
  'cokeOvenGasTco2PerTj',
  'cokeOvenGasMjPerNm3',
  'furnaceGasTco2PerTj',
  'furnaceGasMjPerNm3',
  'cokeBoughtTco2PerT',
  'sinterBoughtTco2PerT',
  'pelletBoughtTco2PerT',
  'slagCreditTco2PerT',
] as const;
export type FactorKey = (typeof FACTOR_KEYS)[number];
export type CarbonFactors = Record<FactorKey, number>;

export interface CarbonSite {
  /** A `route` needs `plants.bf`, and buys what its other plants do not make. */
  scope: CarbonPlant | 'route';
  plants: Partial<Record<CarbonPlant, PlantQuantities>>;
  factors: CarbonFactors;
}

/** Returns the plant whose product the results of `scope` are stated per tonne of. */
export function getMainPlant(scope: CarbonSite['scope']): CarbonPlant {
  return scope === 'route' ? 'bf' : scope;
}

export function listSitePlants({ plants }: Pick<CarbonSite, 'plants'>): [CarbonPlant, PlantQuantities][] {
  return CARBON_PLANTS.flatMap((plant) => (plants[plant] ? [[plant, plants[plant]]] : []));
}
