import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Advice, StatusLabel } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { CarbonFootprint } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import {
  calculateCbamGoods,
  PLANTS_BY_GOOD,
  type CbamGood,
  type CbamGoodKey,
} from '@/lib/engine/plants/carbon/calculateCbamGoods';
import {
  calculateCbamCertificates,
  type CbamCertificates,
} from '@/lib/engine/plants/cbam/calculateCbamCertificates';
import { getShipmentKey, SHIPMENT_DEFAULTS } from '@/lib/features/plants/carbon/cbamInputs';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import {
  addMarkup,
  CBAM_YEARS,
  resolveLegalFigures,
  resolveSupplierSee,
} from '@/lib/features/plants/carbon/legalFigures';
import type { ResolvedCarbonCase } from '@/lib/features/plants/carbon/resolveCarbonCase';
import { summarizeFootprint } from '@/lib/features/plants/carbon/summarizeFootprint';
import { listBoundaryPlants, listDefaultSources } from '@/lib/features/plants/carbon/usedInputs';
import { resolveInputs } from '@/lib/inputs/inputEntries';

export const CBAM_GOODS = {
  pigIron: {
    label: 'Pig iron',
    cnCode: '7201',
    boundary:
      'The furnace, and its sinter and pellets with their power. Coke ovens and furnace power are outside.',
    benchmarkKey: 'pigIronBenchmark',
    defaultBenchmarkKey: 'pigIronDefaultBenchmark',
    defaultSeeKey: 'pigIronDefaultSee',
  },
  sinteredOre: {
    label: 'Sintered ore',
    cnCode: '2601 12 00',
    boundary: 'The site’s sinter and pellet plants together, with their power. Coke ovens are outside.',
    benchmarkKey: 'sinteredOreBenchmark',
    defaultBenchmarkKey: 'sinteredOreBenchmark',
    defaultSeeKey: 'sinteredOreDefaultSee',
  },
} as const;

export interface CbamYear {
  year: number;
  shipmentT: number;
  /** The good, whose emissions vary by year only through the mark-up on bought precursors. */
  good: CbamGood;
  onActualData: CbamCertificates;
  onDefaultValues: CbamCertificates;
}

export interface CbamEvaluation extends CbamYear {
  /** The same operation under the rules of each year. */
  years: CbamYear[];
  footprint: CarbonFootprint;
  /** Warnings for the plants inside the CBAM boundary whose results are implausible. */
  advice: Advice[];
}

function evaluateYear(
  { carbonCase: { cbam }, site }: ResolvedCarbonCase,
  goodKey: CbamGoodKey,
  year: number,
): CbamYear | null {
  const good = calculateCbamGoods(site, resolveSupplierSee(cbam, year)).find(({ key }) => key === goodKey);
  if (!good) return null;

  const { benchmarkKey, defaultBenchmarkKey, defaultSeeKey } = CBAM_GOODS[goodKey];
  const figures = resolveLegalFigures(cbam, year);
  const commonInputs = {
    ...resolveInputs(cbam.inputs, SHIPMENT_DEFAULTS),
    shipmentT: cbam.inputs[getShipmentKey(site, goodKey)] ?? SHIPMENT_DEFAULTS.shipmentT,
    cbamFactorPct: figures.cbamFactorPct,
    precursorBenchmarkTco2PerT: figures.sinteredOreBenchmark,
  };
  return {
    year,
    shipmentT: commonInputs.shipmentT,
    good,
    onActualData: calculateCbamCertificates({
      ...commonInputs,
      see: good.emissions.totalSee,
      benchmarkTco2PerT: figures[benchmarkKey],
      precursorTPerT: good.emissions.precursorTPerT,
    }),
    onDefaultValues: calculateCbamCertificates({
      ...commonInputs,
      see: addMarkup(figures[defaultSeeKey], figures),
      benchmarkTco2PerT: figures[defaultBenchmarkKey],
      precursorTPerT: 0,
      paidEurPerT: 0,
    }),
  };
}

/** Returns the emissions and cost of `goodKey` in the case's year and in every year. A failure holds the message for the user. */
export function evaluateCbam(
  resolved: ResolvedCarbonCase,
  goodKey: CbamGoodKey,
): Result<CbamEvaluation, string> {
  const footprint = evaluateFootprint(resolved.site);
  if (!footprint.isOk) return footprint;
  const years = CBAM_YEARS.flatMap((year) => evaluateYear(resolved, goodKey, year) ?? []);
  const reportingYear = years.find(({ year }) => year === resolved.carbonCase.year);
  if (!reportingYear)
    return createFailure(
      'This case makes no CBAM good. Coke is outside CBAM: its carbon counts where it burns.',
    );
  const advice = listBoundaryPlants(goodKey).flatMap(
    (plant) => summarizeFootprint(footprint.value, plant)?.advice ?? [],
  );
  const { site, carbonCase } = resolved;
  const outputT = sumBy(PLANTS_BY_GOOD[goodKey], (plant) => site.plants[plant]?.product ?? 0);
  if ((carbonCase.cbam.inputs[getShipmentKey(site, goodKey)] ?? 0) > outputT)
    advice.unshift({
      tone: 'red',
      text: `The shipment is more than the ${formatQuantity(outputT, 0, 'tonne')} that this site makes in the year. Correct it before you use the cost.`,
    });
  return createSuccess({ ...reportingYear, years, footprint: footprint.value, advice });
}

/** The embedded emissions are green only when they are plausible and rest on no default input. */
export function getCbamStatus(resolved: ResolvedCarbonCase, { good, advice }: CbamEvaluation): StatusLabel {
  if (resolved.isOutdated) return { tone: 'amber', label: 'Out of date' };
  if (listDefaultSources(resolved, good.key).length > 0) return { tone: 'amber', label: 'Estimate' };
  return advice.length > 0 ? { tone: 'amber', label: 'Check inputs' } : { tone: 'green', label: 'Your data' };
}
