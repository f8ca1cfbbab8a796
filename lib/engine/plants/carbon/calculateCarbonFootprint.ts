import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  calculatePlantFootprint,
  type CarbonFailure,
  type Footprint,
  type PlantFootprint,
} from './calculatePlantFootprint';
import { calculateSupplies } from './calculateSupplies';
import {
  getMainPlant,
  listSitePlants,
  SUPPLY_PLANTS,
  type CarbonPlant,
  type CarbonSite,
  type GasKey,
  type PlantQuantities,
  type SupplyPlant,
} from './carbonSite';
import { calculateGasCo2 } from './carbonStreams';

const FOOTPRINT_CO2_PER_CARBON = 44 / 12;

export type RouteContributor = CarbonPlant | `${SupplyPlant}Bought` | 'exportedCokeOvenGas' | 'electricity';

/** The footprint of the whole route, per tonne of hot metal. */
export interface RouteFootprint extends Footprint<RouteContributor> {
  /** The part of `directTco2PerT` that leaves the route in gas and is released by its users. */
  exportedGasTco2PerT: number;
}

export interface CarbonFootprint {
  plants: Partial<Record<CarbonPlant, PlantFootprint>>;
  route: RouteFootprint | null;
  /** The total of the route, or of the single plant. */
  tco2PerT: number;
}

interface PlantEntry {
  plant: CarbonPlant;
  quantities: PlantQuantities;
  footprint: PlantFootprint;
}

/**
 * Chains `entries` by the mass that reaches `furnace`. Gas that passes between the plants counts only
 * where it burns, so the direct total equals the carbon balance over the route's outer boundary.
 */
function chainPlants(site: CarbonSite, entries: readonly PlantEntry[], furnace: PlantEntry): RouteFootprint {
  const { factors } = site;
  const hotMetalT = furnace.quantities.product;
  const supplies = calculateSupplies(site.plants);
  const allocateToRoute = (plant: CarbonPlant, plantTco2: number): number =>
    ((plant === 'bf' ? 1 : supplies[plant].usedFraction) * plantTco2) / hotMetalT;
  const sumIntensity = (key: 'electricityTco2PerT' | 'creditTco2PerT'): number =>
    sumBy(entries, ({ plant, quantities, footprint }) =>
      allocateToRoute(plant, footprint[key] * quantities.product),
    );
  const sumBurnedGas = (gas: GasKey): number =>
    sumBy(entries, ({ plant, quantities }) =>
      allocateToRoute(plant, calculateGasCo2(gas, quantities[gas], factors)),
    );

  const transferredTopGas = sumBurnedGas('furnaceGas');
  const surplusCokeOvenGas = allocateToRoute(
    'coke',
    calculateGasCo2('cokeOvenGas', site.plants.coke?.gasExported ?? 0, factors),
  );
  const exportedCokeOvenGas = Math.max(0, surplusCokeOvenGas - sumBurnedGas('cokeOvenGas'));
  const directContributions: RouteFootprint['contributions'] = [
    ...entries.map(({ plant, quantities, footprint }) => ({
      key: plant,
      tco2PerT:
        allocateToRoute(plant, footprint.directTco2PerT * quantities.product) -
        (plant === 'bf' ? transferredTopGas : 0),
    })),
    { key: 'exportedCokeOvenGas', tco2PerT: exportedCokeOvenGas },
  ];
  const electricityTco2PerT = sumIntensity('electricityTco2PerT');
  const contributions: RouteFootprint['contributions'] = [
    ...directContributions,
    ...SUPPLY_PLANTS.map((plant) => ({
      key: `${plant}Bought` as const,
      tco2PerT: (supplies[plant].boughtT * factors[`${plant}BoughtTco2PerT`]) / hotMetalT,
    })),
    { key: 'electricity', tco2PerT: electricityTco2PerT },
  ];

  // Coke oven gas burns in the stoves, so its carbon is not in the top gas.
  const { cokeOvenGas, gasMade, gasExported } = furnace.quantities;
  const topGas =
    furnace.footprint.directTco2PerT - calculateGasCo2('cokeOvenGas', cokeOvenGas, factors) / hotMetalT;
  const exportedTopGas = gasMade > 0 ? (topGas * gasExported) / gasMade - transferredTopGas : 0;
  return {
    contributions: contributions.filter((contribution) => contribution.tco2PerT !== 0),
    directTco2PerT: sumBy(directContributions, (contribution) => contribution.tco2PerT),
    electricityTco2PerT,
    totalTco2PerT: sumBy(contributions, (contribution) => contribution.tco2PerT),
    creditTco2PerT: sumIntensity('creditTco2PerT'),
    exportedGasTco2PerT: Math.max(0, exportedTopGas) + exportedCokeOvenGas,
  };
}

/**
 * Returns tonnes of CO2 per tonne of product for each plant of `site`, and for its route to hot metal.
 * CO2 = 44/12 × (carbon in − carbon out) + MWh × grid factor. Evidence level: derived; the default carbon
 * contents are practice.
 */
export function calculateCarbonFootprint(
  site: CarbonSite,
  co2PerCarbon = FOOTPRINT_CO2_PER_CARBON,
): Result<CarbonFootprint, CarbonFailure> {
  const entries: PlantEntry[] = [];
  for (const [plant, quantities] of listSitePlants(site)) {
    const footprint = calculatePlantFootprint(plant, quantities, site.factors, co2PerCarbon);
    if (!footprint.isOk) return footprint;
    entries.push({ plant, quantities, footprint: footprint.value });
  }

  const mainPlant = getMainPlant(site.scope);
  const mainEntry = entries.find(({ plant }) => plant === mainPlant);
  if (!mainEntry) return createFailure({ code: 'zeroOutput', plant: mainPlant });
  if (mainPlant === 'bf') {
    const { gasMade, gasExported } = mainEntry.quantities;
    if (gasExported > gasMade) return createFailure({ code: 'topGasExportExceedsMade' });
    if (sumBy(entries, (entry) => entry.quantities.furnaceGas) > gasExported) {
      return createFailure({ code: 'topGasUseExceedsExport' });
    }
  }

  const route = site.scope === 'route' ? chainPlants(site, entries, mainEntry) : null;
  return createSuccess({
    plants: Object.fromEntries(entries.map(({ plant, footprint }) => [plant, footprint])),
    route,
    tco2PerT: (route ?? mainEntry.footprint).totalTco2PerT,
  });
}
