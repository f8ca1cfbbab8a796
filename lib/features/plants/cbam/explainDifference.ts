import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import type { CarbonFootprint } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import { calculateSupplies } from '@/lib/engine/plants/carbon/calculateSupplies';
import type { CarbonPlant, CarbonSite } from '@/lib/engine/plants/carbon/carbonSite';
import type { CbamEvaluation } from './evaluateCbam';

export const DIFFERENCE_DECIMALS = 3;
const ORE_PLANTS = ['sinter', 'pellet'] as const;

interface DifferenceStep {
  title: string;
  reason: string;
  tco2PerT: number;
}

/** `footprintTco2PerT` plus `steps` equals `see` at `DIFFERENCE_DECIMALS`. */
export interface CbamDifference {
  footprintTco2PerT: number;
  steps: DifferenceStep[];
  see: number;
}

/** Returns the footprint of the site's sinter and pellets, weighted by their output. It is 0 without either plant. */
function calculateJointOreFootprint(site: CarbonSite, footprint: CarbonFootprint): number {
  const getOutputT = (plant: CarbonPlant): number => site.plants[plant]?.product ?? 0;
  const outputT = sumBy(ORE_PLANTS, getOutputT);
  const tco2 = sumBy(
    ORE_PLANTS,
    (plant) => (footprint.plants[plant]?.totalTco2PerT ?? 0) * getOutputT(plant),
  );
  return outputT > 0 ? tco2 / outputT : 0;
}

function listPigIronSteps(
  site: CarbonSite,
  { footprint, good: { process, emissions } }: CbamEvaluation,
): DifferenceStep[] {
  const hotMetalT = process.outputT;
  const sumContributions = (...keys: string[]): number =>
    sumBy(footprint.route?.contributions ?? [], ({ key, tco2PerT }) => (keys.includes(key) ? tco2PerT : 0));
  const supplies = calculateSupplies(site.plants);
  const jointOreTco2PerT = calculateJointOreFootprint(site, footprint);
  const oreAveragingTco2 = sumBy(
    ORE_PLANTS,
    (plant) => supplies[plant].ownT * (jointOreTco2PerT - (footprint.plants[plant]?.totalTco2PerT ?? 0)),
  );
  const cokeElectricity =
    ((footprint.plants.coke?.electricityTco2PerT ?? 0) * supplies.coke.ownT) / hotMetalT;
  const boughtOreTco2 = sumBy(
    process.precursors.filter(({ origin }) => origin === 'bought'),
    ({ massT, directSee, indirectSee }) => massT * (directSee + indirectSee),
  );
  return [
    {
      title: 'Coke making is left out',
      reason: 'CBAM counts the carbon in coke where it burns, but not the ovens.',
      tco2PerT: -sumContributions('coke', 'cokeBought', 'exportedCokeOvenGas') - cokeElectricity,
    },
    {
      title: 'Top gas earns a deduction',
      reason: 'Gas for other users is valued as the natural gas that it saves. Flared gas earns nothing.',
      tco2PerT: -emissions.gasExportTco2 / hotMetalT,
    },
    {
      title: 'Furnace power is left out',
      reason: 'Only the electricity for sinter and pellets counts.',
      tco2PerT: -(footprint.plants.bf?.electricityTco2PerT ?? 0),
    },
    {
      title: 'Sinter and pellets are averaged',
      reason: 'They share one figure, weighted by what the site makes and not by what this furnace charges.',
      tco2PerT: oreAveragingTco2 / hotMetalT,
    },
    {
      title: 'Bought sinter and pellets',
      reason: 'They count at the supplier’s verified figure, or else at the CBAM default value.',
      tco2PerT: boughtOreTco2 / hotMetalT - sumContributions('sinterBought', 'pelletBought'),
    },
  ];
}

/** Returns the steps from the footprint of a good to its CBAM embedded emissions. */
export function explainDifference(site: CarbonSite, evaluation: CbamEvaluation): CbamDifference {
  const { good, footprint } = evaluation;
  const roundValue = (tco2PerT: number): number => roundToDecimals(tco2PerT, DIFFERENCE_DECIMALS);
  const isPigIron = good.key === 'pigIron';
  const footprintTco2PerT = roundValue(
    isPigIron ? footprint.tco2PerT : calculateJointOreFootprint(site, footprint),
  );
  const see = roundValue(good.emissions.totalSee);
  const steps = (isPigIron ? listPigIronSteps(site, evaluation) : []).map((step) => ({
    ...step,
    tco2PerT: roundValue(step.tco2PerT),
  }));
  steps.push({
    title: 'The law fixes some factors',
    reason:
      'Carbon counts at 3.664, gas from other plants as natural gas, and all counted power at the grid factor.',
    tco2PerT: roundValue(see - footprintTco2PerT - sumBy(steps, (step) => step.tco2PerT)),
  });
  return { footprintTco2PerT, steps: steps.filter((step) => step.tco2PerT !== 0), see };
}
