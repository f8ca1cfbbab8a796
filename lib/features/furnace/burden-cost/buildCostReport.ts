import { buildRecord, getKeys } from '@/lib/core/records';
import {
  formatEnteredNumber,
  formatNumber,
  formatQuantity,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { convertEnteredValue, getUnitLabel } from '@/lib/display/units';
import { listBandEntries, listEnteredEntries } from '@/lib/features/furnace/burden/bandInputs';
import { buildResultChangeTable, listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { MINOR_BAND_INPUTS } from '@/lib/features/furnace/burden/minorBandInputs';
import { buildMinorChangeTable } from '@/lib/features/furnace/burden/resultViews';
import { buildWeightChangeTable } from '@/lib/features/furnace/burden/weightChanges';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';
import { listInputEntries } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { describeBreakEven, listBreakEvenPrices } from './breakEvenPrices';
import { listShareChanges } from './buildShareChart';
import { listInjectedFuels } from './burdenCost';
import { listCostAdvice } from './costAdvice';
import { listCostFigures, listSavingFigures } from './costFigures';
import { BURDEN_COEFFICIENT_INPUTS, COST_INPUTS } from './costInputs';
import { COST_METHOD_NOTES } from './costMethod';
import { buildBindingLimitTable } from './describeLimits';
import type { CostProposal } from './proposeLeastCost';
import { getCostDefaults, MINOR_LIMIT_BANDS } from './resolveCostProblem';

function buildPriceSection(settings: CostSettings, proposal: CostProposal): ReportSection {
  const { currency } = settings;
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
  for (const { name, pricePerT } of listInjectedFuels(proposal.current.inputs, settings))
    rows.push([name, formatPrice(pricePerT ?? 0), ...shareLabels.map(() => MISSING_VALUE_TEXT)]);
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

function listBreakEvenSections(proposal: CostProposal): ReportSection[] {
  const rows = listBreakEvenPrices(proposal).map((price) => {
    const { priceText, verdict } = describeBreakEven(price, proposal.proposedSettings.currency);
    return [price.name, priceText, verdict];
  });
  const title = `Break-even prices at a share of ${formatQuantity(proposal.problem.offerSharePct, 1, '%')}`;
  const columns = [
    { label: 'Material' },
    { label: 'Wet price', isNumeric: true },
    { label: 'Meaning', weight: 2.4 },
  ];
  return rows.length > 0 ? [{ kind: 'table', title, columns, rows }] : [];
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
        title: 'Materials and injected fuels in the cost of hot metal',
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
      { kind: 'table', title: 'Hot metal and loads', ...buildMinorChangeTable(current, proposed) },
      ...listBreakEvenSections(proposal),
      buildPriceSection(settings, proposal),
      buildInputsSection('Limits and output', [
        ...listBandEntries(furnaceBurden, ['b2Min', 'b2Max', 'al2o3GreenMax', 'mgoMin', 'mgoMax']),
        ...listEnteredEntries(
          buildRecord(getKeys(MINOR_LIMIT_BANDS), (key) => MINOR_BAND_INPUTS[key]),
          burden.bands,
        ),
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
