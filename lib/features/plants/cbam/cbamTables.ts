import type { LineChart } from '@/lib/charts/buildLineChart';
import type { Figure } from '@/lib/display/figures';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { MethodNote } from '@/lib/display/methodNote';
import { getUnitLabel } from '@/lib/display/units';
import type { CbamCertificates } from '@/lib/engine/plants/cbam/calculateCbamCertificates';
import { isProvisionalYear } from '@/lib/features/plants/carbon/legalFigures';
import { createNumberCell, type Cell, type NumericTable } from '@/lib/features/plants/carbon/numericTable';
import type { CbamEvaluation } from './evaluateCbam';

export const PROVISIONAL_NOTE =
  '* Provisional: a revision of the benchmarks is announced for 2027. Every year uses the same operation and certificate price.';

export const WORKING_PAPER_NOTE =
  'This is a working paper. The filing is the Commission’s workbook, checked by an accredited verifier.';

export const CBAM_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Embedded emissions',
    evidence: 'published',
    text: 'Implementing Regulation 2025/2547, as in force on 1 January 2027. Sinter and pellets share one figure per site, and carry it into pig iron with their electricity. The calculation reproduces the example in section 4.1 of the Commission’s guidance 5d within 0.01 %.',
    formula:
      'Direct = 3.664 × (C in − C out) + 56.1 × (gas imported − 0.667 × gas exported, TJ)\nEmbedded = (direct + counted electricity) ÷ tonnes + precursors',
  },
  {
    title: 'Certificates',
    evidence: 'published',
    text: 'Benchmarks are from Regulation 2025/2620, and default values with their mark-up from 2025/2621 as amended by 2026/1740. A good with no value for the country takes that of “Other countries”. The EU importer buys the certificates.',
    formula:
      'Free allocation = CBAM factor × benchmarks\nCertificates = tonnes × (embedded − free allocation) − reduction for a price paid, and never below 0',
  },
  {
    title: 'Certificate price',
    evidence: 'secondHand',
    text: 'The typical price is that of the third quarter of 2026. The same price is used for every year.',
  },
  {
    title: 'Our assumptions',
    evidence: 'derived',
    text: 'These are ours and not the law’s, so agree them with your verifier. A carbon price paid is divided by the certificate price to give the reduction, on actual data only. Coke oven gas counts as imported waste gas. Power from a top-gas turbine earns no deduction. The furnace uses your own sinter and pellets before any that are bought.',
  },
];

/** Returns the embedded emissions, then the cost per tonne on actual data and on default values. */
export function listCbamFigures({ onActualData, onDefaultValues }: CbamEvaluation): Figure[] {
  return [
    { label: 'Embedded', value: formatNumber(onActualData.see, 3), unit: getUnitLabel('tonne CO₂/tonne') },
    { label: 'Actual data', value: formatNumber(onActualData.costEurPerT, 2), unit: '€/t' },
    { label: 'Default values', value: formatNumber(onDefaultValues.costEurPerT, 2), unit: '€/t' },
  ];
}

const COMPARISON_COLUMNS = [
  { label: 'Actual data', isNumeric: true },
  { label: 'Default values', isNumeric: true },
];

/** Returns the reporting year on actual data beside default values, with `decimals` for figures per tonne. */
export function buildComparisonTable(
  { year, shipmentT, onActualData, onDefaultValues }: CbamEvaluation,
  decimals: number,
): NumericTable {
  const buildRow = (label: string, key: keyof CbamCertificates, rowDecimals: number): Cell[] => [
    label,
    createNumberCell(onActualData[key], rowDecimals),
    createNumberCell(onDefaultValues[key], rowDecimals),
  ];
  return {
    title: `Certificates for ${year}${isProvisionalYear(year) ? ', provisional' : ''}`,
    columns: [{ label: 'Figure', weight: 1.5 }, ...COMPARISON_COLUMNS],
    rows: [
      buildRow('Embedded, tCO₂/t', 'see', decimals),
      buildRow('Free allocation, tCO₂/t', 'freeAllocationPerT', decimals),
      ...(onActualData.paidReductionPerT > 0
        ? [buildRow('Price paid, tCO₂/t (our assumption)', 'paidReductionPerT', decimals)]
        : []),
      buildRow('Certificates per t', 'certificatesPerT', decimals),
      buildRow('Cost, €/t', 'costEurPerT', 2),
      buildRow(`Certificates for ${formatQuantity(shipmentT, 0, 'tonne')}`, 'certificateCount', 0),
      buildRow('Shipment cost, €', 'costEur', 0),
    ],
    hasTotalRow: true,
  };
}

export function buildYearTable({ years }: CbamEvaluation): NumericTable {
  return {
    title: 'Cost per tonne by year',
    columns: [
      { label: 'Year', weight: 0.8 },
      { label: 'Free, tCO₂/t', isNumeric: true },
      { label: 'Actual, €/t', isNumeric: true },
      { label: 'Default, €/t', isNumeric: true },
    ],
    rows: years.map(({ year, onActualData, onDefaultValues }) => [
      `${year}${isProvisionalYear(year) ? '*' : ''}`,
      createNumberCell(onActualData.freeAllocationPerT, 3),
      createNumberCell(onActualData.costEurPerT, 2),
      createNumberCell(onDefaultValues.costEurPerT, 2),
    ]),
  };
}

export function buildCostChart({ years }: CbamEvaluation): LineChart {
  const listPoints = (basis: 'onActualData' | 'onDefaultValues'): { x: number; y: number }[] =>
    years.map((entry) => ({ x: entry.year, y: entry[basis].costEurPerT }));
  return {
    description: 'CBAM cost per tonne by year, on actual data and on default values',
    xAxis: {
      label: 'Year',
      ticks: years.map(({ year }) => year).filter((year) => year % 2 === 0),
      formatTick: String,
    },
    yAxis: { label: 'Cost, € per tonne' },
    series: [
      { label: 'Actual data', points: listPoints('onActualData'), isFilled: true, hasDots: true },
      {
        label: 'Default values',
        points: listPoints('onDefaultValues'),
        color: 'textSecondary',
        isDashed: true,
      },
    ],
  };
}
