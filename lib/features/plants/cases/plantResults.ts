import type { FlowDiagram } from '@/lib/charts/buildFlowDiagram';
import { getWorstStatus, type Band, type Status } from '@/lib/core/status';
import type { Advice, Figure, TableData } from '@/lib/display/figures';
import { describeValue, formatQuantity } from '@/lib/display/formatNumber';
import { classifyRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import type { Analysis, MinorAnalysis } from '@/lib/engine/furnace/burden/materials';
import type { PlantFailure } from '@/lib/engine/plants/cases/blend';

const TONNES_PER_MEGATONNE = 1_000_000;

export interface PlantCheck extends RangeCheck {
  advice: { low?: string; high?: string };
  /** The key of the user's own band. Absent where the limit is an input of the case. */
  bandId?: string;
  /** The band before the user's limits. */
  defaultBand?: Band;
}

/** What the screen and the report show for any of the three plants. */
export interface PlantResults {
  headlineFigures: Figure[];
  /** Up to four figures, which are pinned while the inputs scroll. */
  summaryFigures: Figure[];
  productFigures: Figure[];
  operatingFigures: Figure[];
  checks: PlantCheck[];
  /** Findings other than those of `checks`. */
  warnings: Advice[];
  flowDiagram: FlowDiagram;
  balanceTitle: string;
  balanceTable: TableData;
  /** The product as a furnace material. */
  productAnalysis: Analysis & Partial<MinorAnalysis> & { feo?: number };
}

export function listPlantAdvice({ warnings, checks }: PlantResults): Advice[] {
  const checkAdvice = checks.flatMap((check) => {
    const { status, position } = classifyRangeCheck(check);
    const text = position === 'within' ? undefined : check.advice[position];
    return text ? [{ tone: status, text }] : [];
  });
  return [...warnings, ...checkAdvice];
}

export function getPlantStatus(results: PlantResults): Status {
  return getWorstStatus(
    listPlantAdvice(results).flatMap(({ tone }) => (tone === 'red' || tone === 'amber' ? [tone] : [])),
  );
}

export function describePlantFailure(failure: PlantFailure): string {
  switch (failure.code) {
    case 'blendTotal':
      return `The blend totals ${formatQuantity(failure.totalPct, 1, '%')}. Change the shares so that they total 100 %.`;
    case 'noSilica':
      return 'The mix has no silica, so it has no basicity. Check SiO₂ in the blend.';
    case 'noProduct':
      return 'Nothing is left of the blend after firing. Check its loss on ignition.';
    case 'byProductsExceedVolatiles':
      return 'Coke, gas, tar and benzol weigh more than the coal. Lower the by-product yields, or check the volatile matter.';
  }
}

export function formatDailyTonnes(massTpd: number): string {
  return formatQuantity(massTpd, 0, 't');
}

export function describeDailyOutput(outputTpd: number): Figure {
  return { label: 'Daily output', ...describeValue(outputTpd, 0, 't') };
}

export function describeAnnualOutput(outputTpy: number): Figure {
  return { label: 'Per year', ...describeValue(outputTpy / TONNES_PER_MEGATONNE, 2, 'Mt') };
}
