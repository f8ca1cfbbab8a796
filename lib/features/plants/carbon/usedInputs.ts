import { PLANTS_BY_GOOD, type CbamGoodKey } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import { calculateSupplies } from '@/lib/engine/plants/carbon/calculateSupplies';
import {
  CARBON_PLANTS,
  FACTOR_KEYS,
  GAS_KEYS,
  listSitePlants,
  SUPPLY_PLANTS,
  type CarbonPlant,
  type CarbonSite,
  type FactorKey,
  type GasKey,
  type QuantityKey,
} from '@/lib/engine/plants/carbon/carbonSite';
import { getCarbonFactorKey, listPlantStreams } from '@/lib/engine/plants/carbon/carbonStreams';
import { listQuantityKeys } from './carbonPlants';
import { FACTOR_INPUTS } from './factorInputs';
import { mergeLinkedFactors, type ResolvedCarbonCase } from './resolveCarbonCase';

/** The footprint of the route or of one plant, or the embedded emissions of a CBAM good. */
export type CarbonBoundary = CarbonSite['scope'] | CbamGoodKey;

interface UsedInputs {
  quantities: { plant: CarbonPlant; keys: QuantityKey[] }[];
  factorKeys: FactorKey[];
}

const FOOTPRINT_ONLY_KEYS: readonly (QuantityKey | FactorKey)[] = [
  'gasMade',
  'slagSold',
  'otherCredit',
  'ownPowerPct',
  'cokeOvenGasTco2PerTj',
  'furnaceGasTco2PerTj',
  'cokeBoughtTco2PerT',
  'sinterBoughtTco2PerT',
  'pelletBoughtTco2PerT',
];

export function listBoundaryPlants(boundary: CarbonBoundary): readonly CarbonPlant[] {
  switch (boundary) {
    case 'route':
      return CARBON_PLANTS;
    case 'pigIron':
      return [...PLANTS_BY_GOOD.pigIron, ...PLANTS_BY_GOOD.sinteredOre];
    case 'sinteredOre':
      return PLANTS_BY_GOOD.sinteredOre;
    default:
      return [boundary];
  }
}

/** Returns the non-zero quantities that the result of `boundary` depends on, and the factors that they use. */
export function listUsedInputs({ site }: ResolvedCarbonCase, boundary: CarbonBoundary): UsedInputs {
  const isFootprint = !(boundary in PLANTS_BY_GOOD);
  const isCounted = (key: QuantityKey | FactorKey): boolean =>
    isFootprint || !FOOTPRINT_ONLY_KEYS.includes(key);
  const plants = listSitePlants(site).filter(([plant]) => listBoundaryPlants(boundary).includes(plant));

  const factorKeys = new Set<FactorKey | null>();
  const quantities = plants.map(([plant, totals]) => {
    const keys = listQuantityKeys(plant).filter((key) => totals[key] > 0 && isCounted(key));
    const ownGas: GasKey = plant === 'coke' ? 'cokeOvenGas' : 'furnaceGas';
    for (const { key } of listPlantStreams(plant, totals, site.factors))
      factorKeys.add(getCarbonFactorKey(plant, key));
    for (const gas of GAS_KEYS.filter(
      (key) => totals[key] > 0 || (key === ownGas && totals.gasExported > 0),
    )) {
      factorKeys.add(`${gas}MjPerNm3`).add(`${gas}Tco2PerTj`);
    }
    if (keys.includes('electricity')) factorKeys.add('gridTco2PerMwh');
    if (keys.includes('slagSold')) factorKeys.add('slagCreditTco2PerT');
    if (keys.includes('charcoal')) factorKeys.add('charcoalBiomassPct');
    return { plant, keys };
  });

  if (site.factors.ownPowerPct > 0) factorKeys.add('ownPowerPct');
  if (boundary === 'route') {
    const supplies = calculateSupplies(site.plants);
    for (const plant of SUPPLY_PLANTS)
      if (supplies[plant].boughtT > 0) factorKeys.add(`${plant}BoughtTco2PerT`);
  }
  return { quantities, factorKeys: FACTOR_KEYS.filter((key) => factorKeys.has(key) && isCounted(key)) };
}

const LINKED_SOURCE = 'From saved work';

export function describeQuantitySource(
  { carbonCase }: ResolvedCarbonCase,
  plant: CarbonPlant,
  key: QuantityKey,
): string {
  if (carbonCase.inputs[plant][key] !== null) return 'Entered';
  if (carbonCase.linkedValues.rates[plant]?.[key] !== undefined) return LINKED_SOURCE;
  return key === 'product' && carbonCase.plant === 'route' && plant !== 'bf'
    ? 'Furnace demand'
    : 'Typical value';
}

export function describeFactorSource({ carbonCase }: ResolvedCarbonCase, key: FactorKey): string {
  if (carbonCase.factors[key] !== null) return 'Entered';
  return mergeLinkedFactors(carbonCase)[key] === undefined ? FACTOR_INPUTS[key].defaultSource : LINKED_SOURCE;
}

/** Returns the source of each unconfirmed default behind the result of `boundary`. A result with any is an estimate. */
export function listDefaultSources(
  resolved: ResolvedCarbonCase,
  boundary: CarbonBoundary,
): ('savedWork' | 'typical')[] {
  const { carbonCase, confirmedIds = [] } = resolved;
  const { quantities, factorKeys } = listUsedInputs(resolved, boundary);
  const inputs = [
    ...quantities.flatMap(({ plant, keys }) =>
      keys.map((key) => ({
        id: `${plant}/${key}`,
        value: carbonCase.inputs[plant][key],
        source: describeQuantitySource(resolved, plant, key),
      })),
    ),
    ...factorKeys.map((key) => ({
      id: `factors/${key}`,
      value: carbonCase.factors[key],
      source: describeFactorSource(resolved, key),
    })),
  ];
  return inputs
    .filter(({ id, value }) => value === null && !confirmedIds.includes(`${carbonCase.id}/${id}`))
    .map(({ source }) => (source === LINKED_SOURCE ? 'savedWork' : 'typical'));
}

/** The inputs that move a carbon result most, for "Uses defaults". */
export const KEY_CARBON_INPUT_IDS = ['coke', 'injectedCoal', 'cokingCoal', 'cokeCarbonPct', 'gridTco2PerMwh'];
