import type { CarbonSite, SupplyPlant } from './carbonSite';

export interface Supply {
  /** What the furnace and the plants that feed it use. */
  demandT: number;
  ownT: number;
  boughtT: number;
  /** The part of the own plant's output, and so of its emissions, that goes to the furnace. */
  usedFraction: number;
}

export type Supplies = Record<SupplyPlant, Supply>;

/** A smaller shortfall comes from an output that is rounded to whole tonnes, and is not a purchase. */
const MIN_SHORTFALL_FRACTION = 0.0001;

function splitDemand(demandT: number, outputT = 0): Supply {
  const ownT = demandT - outputT > MIN_SHORTFALL_FRACTION * demandT ? outputT : demandT;
  return { demandT, ownT, boughtT: demandT - ownT, usedFraction: outputT > 0 ? ownT / outputT : 0 };
}

/**
 * Returns where the furnace's sinter, pellets and coke come from. Own output is used first, and the rest is bought.
 * Evidence level: practice.
 */
export function calculateSupplies(plants: CarbonSite['plants']): Supplies {
  const sinter = splitDemand(plants.bf?.sinter ?? 0, plants.sinter?.product);
  const pellet = splitDemand(plants.bf?.pellet ?? 0, plants.pellet?.product);
  const breezeT =
    sinter.usedFraction * (plants.sinter?.coke ?? 0) + pellet.usedFraction * (plants.pellet?.coke ?? 0);
  return { sinter, pellet, coke: splitDemand((plants.bf?.coke ?? 0) + breezeT, plants.coke?.product) };
}
