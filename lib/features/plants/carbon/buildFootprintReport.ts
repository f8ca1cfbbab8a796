import { buildBarChart } from '@/lib/charts/buildBarChart';
import { convertProse } from '@/lib/display/convertProse';
import { formatHeading, formatSignedValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import type { CarbonFootprint } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import { CARBON_PLANTS } from '@/lib/engine/plants/carbon/carbonSite';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { FOOTPRINT_METHOD_NOTES, MEASURE_METHOD_NOTES } from './carbonMethods';
import { SCOPE_DESCRIPTIONS } from './carbonPlants';
import type { ModelSource } from './createFurnaceModel';
import { buildInputTables, describeEstimate } from './inputTables';
import { describeMeasureAmount } from './measureFigures';
import { MEASURE_INPUTS } from './measureInputs';
import { formatNumericTable } from './numericTable';
import { rankMeasures, type MeasureRanking, type RankedMeasure } from './rankMeasures';
import type { ResolvedCarbonCase } from './resolveCarbonCase';
import { summarizeFootprint } from './summarizeFootprint';

function formatEffect(effect: RankedMeasure['effect']): string[] {
  const changes = effect.isOk ? [effect.value.footprintKgPerT, effect.value.cbamKgPerT] : [null, null];
  return changes.map((kgPerT) =>
    kgPerT === null ? MISSING_VALUE_TEXT : formatSignedValue(kgPerT, 0, 'kg/t product'),
  );
}

function buildMeasuresSection({ carbonCase }: ResolvedCarbonCase, ranking: MeasureRanking): ReportSection {
  const rows = ranking.measures.map((measure) => [
    MEASURE_INPUTS[measure.key].title,
    describeMeasureAmount(measure),
    ...formatEffect(measure.effect),
    carbonCase.excludedMeasures.includes(measure.key) ? 'No' : 'Yes',
  ]);
  return {
    kind: 'table',
    title: formatHeading('Where to cut first: CO₂', 'kg/t product'),
    columns: [
      { label: 'Measure', weight: 2.5 },
      ...['Amount', 'Footprint', 'CBAM', 'Selected'].map((label) => ({ label, isNumeric: true })),
    ],
    rows: [...rows, ['Selected measures together', '', ...formatEffect(ranking.combinedEffect), '']],
    hasTotalRow: true,
  };
}

/** The report includes the reduction measures when `modelSource` gives a ranking. */
export function buildFootprintReport(
  resolved: ResolvedCarbonCase,
  footprint: CarbonFootprint,
  modelSource?: ModelSource,
): Report {
  const rankingResult = modelSource && rankMeasures(resolved, modelSource);
  const ranking = rankingResult?.isOk && rankingResult.value.measures.length > 0 ? rankingResult.value : null;
  const { name, year } = resolved.carbonCase;
  const summaries = (['route', ...CARBON_PLANTS] as const).flatMap((scope) => {
    const summary = summarizeFootprint(footprint, scope);
    return summary ? [{ ...summary, ...SCOPE_DESCRIPTIONS[scope], boundary: summary.boundary }] : [];
  });
  const [main] = summaries;
  const estimate = describeEstimate(resolved, resolved.site.scope);
  return {
    title: estimate ? 'Carbon footprint (estimate)' : 'Carbon footprint',
    subject: `${name} · ${year}`,
    sections: [
      { kind: 'figures', title: main.title, figures: [main.total, ...main.parts] },
      { kind: 'advice', title: 'Notes', items: [...(estimate ? [estimate] : []), ...main.advice] },
      {
        kind: 'chart',
        title: convertProse(`Contributors, tCO₂ per tonne of ${main.productName}`),
        buildDrawing: (width) => buildBarChart(main.bars, width),
      },
      {
        kind: 'table',
        title: convertProse('Results and boundaries, tCO₂ per tonne of each product'),
        columns: [
          { label: 'Scope', weight: 1.5 },
          { label: 'Total' },
          { label: 'Check', weight: 1.5 },
          { label: 'Boundary', weight: 5 },
        ],
        rows: summaries.map(({ title, total, boundary }) => [title, total.value, total.status, boundary]),
      },
      ...(ranking ? [buildMeasuresSection(resolved, ranking)] : []),
      ...buildInputTables(resolved, resolved.site.scope).map(formatNumericTable),
      buildMethodSection([...FOOTPRINT_METHOD_NOTES, ...(ranking ? MEASURE_METHOD_NOTES : [])]),
    ],
  };
}
