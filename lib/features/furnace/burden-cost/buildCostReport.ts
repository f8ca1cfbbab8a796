import { getKeys } from '@/lib/core/records';
import { formatEnteredNumber, formatNumber, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { convertEnteredValue, getUnitLabel } from '@/lib/display/units';
import { listBandEntries } from '@/lib/features/furnace/burden/bandInputs';
import { buildResultChangeTable, listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { MINOR_BAND_INPUTS } from '@/lib/features/furnace/burden/minorBandInputs';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';
import { buildWeightChangeTable } from '@/lib/features/furnace/recipes/weightChanges';
import { listInputEntries } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { listShareChanges } from './buildShareChart';
import { COAL_NAME } from './burdenCost';
import { listCostAdvice } from './costAdvice';
import { listCostFigures, listSavingFigures } from './costFigures';
import { BURDEN_COEFFICIENT_INPUTS, COST_INPUTS } from './costInputs';
import { COST_METHOD_NOTES } from './costMethod';
import { buildBindingLimitTable } from './describeLimits';
import type { CostProposal } from './proposeLeastCost';
import { getCostDefaults, MINOR_LIMIT_BANDS } from './resolveCostProblem';

function buildPriceSection({ currency, coalPricePerT }: CostSettings, proposal: CostProposal): ReportSection {
  const shareLabels = ['Minimum, %', 'Maximum, %', 'Old, %', 'New, %'];
  const unit = `${currency}/t` as const;
  const formatPrice = (pricePerT: number): string =>
    formatEnteredNumber(convertEnteredValue(pricePerT, 2, unit));
  const rows = listShareChanges(proposal).map((change) => [
    change.name,
    formatPrice(change.pricePerT),
    ...[change.minSharePct, change.maxSharePct, change.oldSharePct, change.newSharePct].map((pct) =>
      formatNumber(pct, 1),
    ),
  ]);
  if (coalPricePerT !== null)
    rows.push([COAL_NAME, formatPrice(coalPricePerT), ...shareLabels.map(() => MISSING_VALUE_TEXT)]);
  return {
    kind: 'table',
    title: 'Prices and shares',
    columns: [
      { label: 'Material', weight: 1.8 },
      ...[getUnitLabel(unit), ...shareLabels].map((label) => ({ label, isNumeric: true })),
    ],
    rows,
  };
}

export function buildCostReport(
  furnaceBurden: FurnaceBurden,
  settings: CostSettings,
  proposal: CostProposal,
): Report {
  const { furnace, burden } = furnaceBurden;
  const { current, proposed, problem } = proposal;

  return {
    title: 'Least-cost burden',
    subject: furnace.name,
    sections: [
      {
        kind: 'figures',
        title: 'Materials and coal in the cost of hot metal',
        figures: [...listSavingFigures(proposal), ...listCostFigures(proposal)],
      },
      { kind: 'figures', title: 'New slag', figures: listSummaryFigures(proposed) },
      { kind: 'advice', title: 'Notes', items: listCostAdvice(furnaceBurden, proposal) },
      { kind: 'table', title: 'Weights per charge', ...buildWeightChangeTable(proposal.weightChanges) },
      {
        kind: 'table',
        title: 'Limits that bind',
        ...buildBindingLimitTable(proposal.bindingLimits, problem.candidates),
      },
      {
        kind: 'table',
        title: 'Before and after',
        ...buildResultChangeTable(current.result, proposed.result),
      },
      buildPriceSection(settings, proposal),
      buildInputsSection('Limits and output', [
        ...listBandEntries(furnaceBurden, ['b2Min', 'b2Max', 'al2o3GreenMax', 'mgoMin', 'mgoMax']),
        ...getKeys(MINOR_LIMIT_BANDS).flatMap((key) => {
          const value = burden.bands[key];
          return value === null ? [] : { definition: MINOR_BAND_INPUTS[key], value, defaultValue: value };
        }),
        ...listInputEntries(COST_INPUTS, settings.inputs, getCostDefaults(furnace, current)),
      ]),
      buildInputsSection(
        'Coke corrections',
        listInputEntries(BURDEN_COEFFICIENT_INPUTS, settings.coefficients, COEFFICIENT_DEFAULTS),
      ),
      buildMethodSection(COST_METHOD_NOTES),
    ],
  };
}
