import { sumBy } from '@/lib/core/arithmetic';
import {
  calculateCbamEmissions,
  type CbamEmissions,
  type CbamProcess,
  type Precursor,
} from './calculateCbamEmissions';
import { calculateSupplies } from './calculateSupplies';
import {
  listSitePlants,
  type CarbonPlant,
  type CarbonSite,
  type GasKey,
  type QuantityKey,
} from './carbonSite';
import { calculateGasEnergy, listPlantStreams, type PlantStream } from './carbonStreams';

/** Coke ovens are outside both processes. Sinter and pellets are one good with one figure per site. */
export const PLANTS_BY_GOOD: Record<'pigIron' | 'sinteredOre', readonly CarbonPlant[]> = {
  pigIron: ['bf'],
  sinteredOre: ['sinter', 'pellet'],
};
export type CbamGoodKey = keyof typeof PLANTS_BY_GOOD;

export type PrecursorSee = Omit<Precursor, 'massT'>;

interface SiteProcess extends CbamProcess {
  streams: PlantStream[];
  naturalGasTj: number;
  electricityMwh: number;
  precursors: (Precursor & { origin: 'own' | 'bought' })[];
}

export interface CbamGood {
  key: CbamGoodKey;
  process: SiteProcess;
  emissions: CbamEmissions;
}

function calculateGood(
  site: CarbonSite,
  key: CbamGoodKey,
  precursors: SiteProcess['precursors'],
): CbamGood | null {
  const { factors } = site;
  const plants = listSitePlants(site).filter(([plant]) => PLANTS_BY_GOOD[key].includes(plant));
  if (plants.length === 0) return null;

  const sumQuantity = (quantityKey: QuantityKey): number =>
    sumBy(plants, ([, quantities]) => quantities[quantityKey]);
  const sumGasEnergy = (gas: GasKey): number => calculateGasEnergy(gas, sumQuantity(gas), factors);
  const naturalGasTj = sumGasEnergy('naturalGas');
  const electricityMwh = sumQuantity('electricity');
  const process = {
    outputT: sumQuantity('product'),
    streams: plants.flatMap(([plant, quantities]) => listPlantStreams(plant, quantities, factors)),
    naturalGasTj,
    fuelTco2: naturalGasTj * factors.naturalGasTco2PerTj,
    importedGasTj: sumGasEnergy('cokeOvenGas') + sumGasEnergy('furnaceGas'),
    exportedGasTj: calculateGasEnergy('furnaceGas', sumQuantity('gasExported'), factors),
    electricityMwh,
    countedElectricityMwh: key === 'sinteredOre' ? electricityMwh : 0,
    gridTco2PerMwh: factors.gridTco2PerMwh,
    precursors: precursors.filter((precursor) => precursor.massT > 0),
  };
  return { key, process, emissions: calculateCbamEmissions(process) };
}

/**
 * Returns the CBAM goods of `site`, pig iron first. Every plant of `site` must have a positive output.
 * Precursors follow Regulation (EU) 2025/2547. Evidence level: published; using own precursors first is an
 * assumption.
 */
export function calculateCbamGoods(site: CarbonSite, boughtOreSee: PrecursorSee): CbamGood[] {
  const { sinter, pellet } = calculateSupplies(site.plants);
  const sinteredOre = calculateGood(site, 'sinteredOre', []);
  const precursors: SiteProcess['precursors'] = [
    { origin: 'bought', massT: sinter.boughtT + pellet.boughtT, ...boughtOreSee },
  ];
  if (sinteredOre) {
    const { directSee, indirectSee } = sinteredOre.emissions;
    precursors.unshift({
      origin: 'own',
      massT: sinter.ownT + pellet.ownT,
      directSee,
      indirectSee,
      defaultValueSee: 0,
    });
  }
  return [calculateGood(site, 'pigIron', precursors), sinteredOre].filter((good) => good !== null);
}
