import { getKeys } from '@/lib/core/records';
import {
  formatEnteredNumber,
  formatHeading,
  formatSignedValue,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { convertEnteredValue } from '@/lib/display/units';
import type { FuelRateComparison } from '@/lib/engine/furnace/periods/compareFuelRates';
import { INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import { listInputEntries } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { PeriodComparison } from '@/lib/storage/tables/furnace/periodComparisons';
import { buildCauseChart, listComparisonFigures } from './comparisonFigures';
import { COMPARISON_METHOD_NOTES } from './comparisonMethod';
import { hasPeriodValue, listComparisonAdvice } from './evaluateComparison';
import { COEFFICIENT_DEFAULTS, COEFFICIENT_INPUTS, PERIOD_INPUTS } from './periodInputs';

function buildDataSection(comparison: PeriodComparison, { effects }: FuelRateComparison): ReportSection {
  const { base, compared } = comparison;
  const keys = getKeys(PERIOD_INPUTS).filter(
    (key) => !(key in INJECTANT_RATE_INPUTS) || hasPeriodValue(comparison, key),
  );
  return {
    kind: 'table',
    title: 'Operating data',
    columns: [
      { label: 'Figure', weight: 1.6 },
      { label: base.name, isNumeric: true },
      { label: compared.name, isNumeric: true },
      { label: formatHeading('Coke effect', 'kg/t'), isNumeric: true },
    ],
    rows: keys.map((key) => {
      const { label, unit, decimals } = PERIOD_INPUTS[key];
      const formatCell = (value: number | null): string =>
        value === null ? MISSING_VALUE_TEXT : formatEnteredNumber(convertEnteredValue(value, decimals, unit));
      const effect = effects.find(({ cause }) => cause === key);
      return [
        formatHeading(label, unit),
        formatCell(base.values[key]),
        formatCell(compared.values[key]),
        effect ? formatSignedValue(effect.cokeKgPerThm, 1, 'kg/t') : MISSING_VALUE_TEXT,
      ];
    }),
  };
}

export function buildComparisonReport(
  furnaceName: string,
  comparison: PeriodComparison,
  result: FuelRateComparison,
): Report {
  return {
    title: 'Period comparison',
    subject: furnaceName,
    sections: [
      { kind: 'figures', title: 'Change in coke rate', figures: listComparisonFigures(result) },
      buildDataSection(comparison, result),
      {
        kind: 'chart',
        title: formatHeading('Causes, as coke', 'kg/t'),
        buildDrawing: (width) => buildCauseChart(result, width),
      },
      { kind: 'advice', title: 'Notes', items: listComparisonAdvice(comparison, result) },
      buildInputsSection(
        'Coke coefficients',
        listInputEntries(COEFFICIENT_INPUTS, comparison.coefficients, COEFFICIENT_DEFAULTS),
      ),
      buildMethodSection(COMPARISON_METHOD_NOTES),
    ],
  };
}
