import type { Figure, TableData } from '@/lib/display/figures';
import { formatHeading, formatNumber, formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { getUnitLabel } from '@/lib/display/units';
import type { Filling, FillingCase } from '@/lib/engine/planners/common/calculateFilling';
import type { FillingLayer } from '@/lib/engine/planners/common/fillingLayers';
import type { PlanningValues } from '@/lib/engine/planners/common/planningInputs';
import type { ReportSection } from '@/lib/reports/report';
import type { Plan } from '@/lib/storage/tables/planners/plans';
import { buildFillingDrawing } from './buildFillingDrawing';
import {
  buildChargeSheetTable,
  LAYER_LABELS,
  listFilledLayers,
  listFillingFigures,
  listVolumeFigures,
} from './describeFilling';
import { describeOverride } from './describeOverride';
import { describeBasis, type PlanBasis } from './planBasis';
import type { PlanChart } from './planCharts';
import { checkFilling, checkLayerSlag, describeSlagStatus } from './planChecks';
import type { PlanEvaluation } from './planEvaluation';
import { areStepsValid, listPlanAdvice } from './planSteps';
import { formatClockTime } from './planTime';
import {
  describeActions,
  formatOverridable,
  formatTimelineHour,
  hasOverride,
  type TimelineEntry,
} from './timelineEntry';

export function listChartSections(charts: readonly PlanChart[]): ReportSection[] {
  return charts.map(({ title, buildDrawing }) => ({ kind: 'chart', title, buildDrawing }));
}

export function listNumericColumns(labels: readonly string[]): TableData['columns'] {
  return labels.map((label) => ({ label, isNumeric: true }));
}

/** Returns the figures and the advice that open a report. An invalid plan says so first. */
export function listSummarySections(
  title: string,
  figures: Figure[],
  { findings }: PlanEvaluation,
): ReportSection[] {
  const invalidNotice = {
    tone: 'red',
    text: 'This plan breaches a safety limit. Correct the red items before it is used.',
  } as const;
  return [
    { kind: 'figures', title, figures },
    {
      kind: 'advice',
      title: 'Advice',
      items: [...(areStepsValid(findings) ? [] : [invalidNotice]), ...listPlanAdvice(findings)],
    },
  ];
}

function buildLayerRow(layer: FillingLayer, values: PlanningValues): TableData['rows'][number] {
  const checks = checkLayerSlag(layer, values);
  return [
    LAYER_LABELS[layer.id],
    formatValue(layer.volumeM3, 0, 'm³'),
    formatOverridable(layer.coke, 0, 't'),
    formatValue(layer.oreT, 0, 't'),
    formatValue(layer.fluxT, 0, 't'),
    formatNumber(checks && checks.b2.value, 2),
    formatNumber(checks && checks.al2o3.value, 1),
    formatNumber(checks && checks.mgo.value, 1),
    checks ? describeSlagStatus(layer.recipe, checks) : MISSING_VALUE_TEXT,
  ];
}

export function listFillingSections(
  filling: Filling,
  purpose: FillingCase['purpose'],
  basis: PlanBasis,
  values: PlanningValues,
): ReportSection[] {
  const layers = listFilledLayers(filling);
  const checkFigures = Object.values(checkFilling(filling, purpose) ?? {}).map(describeRangeCheck);
  return [
    {
      kind: 'chart',
      title: 'Filling, to scale',
      buildDrawing: (width) => buildFillingDrawing(filling, basis.profile, width),
    },
    {
      kind: 'figures',
      title: 'Whole filling, dry',
      figures: [
        ...listFillingFigures(filling),
        ...listVolumeFigures(filling, basis.profile),
        ...checkFigures,
      ],
    },
    {
      kind: 'table',
      title: 'Layers from the bottom up, dry (* entered)',
      columns: [
        { label: 'Layer', weight: 1.9 },
        ...listNumericColumns([
          getUnitLabel('m³'),
          formatHeading('Coke', 't'),
          formatHeading('Ore', 't'),
          formatHeading('Flux', 't'),
          'B2',
          'Al₂O₃ %',
          'MgO %',
        ]),
        { label: 'Check', weight: 1.5 },
      ],
      rows: layers.map((layer) => buildLayerRow(layer, values)),
    },
    {
      kind: 'table',
      title: `Charge sheet, wet ${getUnitLabel('kg')} in each charge`,
      ...buildChargeSheetTable(filling, basis),
    },
  ];
}

/** The last column is empty, for the control room's own entries. So is the clock of a plan without one. */
export function buildTimelineSection(
  entries: readonly TimelineEntry[],
  originAt: string | null,
): ReportSection {
  const conditionLabels = [...new Set(entries.flatMap((entry) => Object.keys(entry.reportCells ?? {})))];
  return {
    kind: 'table',
    title: entries.some(hasOverride) ? 'Planned timeline (* entered)' : 'Planned timeline',
    columns: [
      { label: 'Hour', isNumeric: true, weight: 0.85 },
      { label: 'Clock', weight: originAt === null ? 1 : 1.65 },
      { label: formatHeading('Blast', 'Nm³/min'), isNumeric: true, weight: 1.2 },
      ...conditionLabels.map((label) => ({ label, isNumeric: true, weight: 1.15 })),
      { label: 'Action', weight: 7 - conditionLabels.length },
      { label: 'Actual' },
    ],
    rows: entries.map((entry) => [
      (hasOverride(entry) ? '*' : '') + formatTimelineHour(entry.timeH),
      formatClockTime(originAt, entry.timeH) ?? '',
      formatValue(entry.blastNm3min, 0, 'Nm³/min'),
      ...conditionLabels.map((label) => entry.reportCells?.[label] ?? ''),
      describeActions(entry.actions),
      '',
    ]),
  };
}

export function listClosingSections(
  plan: Plan,
  basis: PlanBasis,
  { checklist }: PlanEvaluation,
): ReportSection[] {
  return [
    { kind: 'checklist', title: 'Checklist', items: checklist },
    { kind: 'text', title: 'Furnace and materials', paragraphs: [describeBasis(plan, basis)] },
    {
      kind: 'table',
      title: 'Entered in place of calculated values',
      columns: [
        { label: 'Quantity', weight: 3 },
        { label: 'Value', isNumeric: true },
      ],
      rows: plan.overrides.map((override) => {
        const { label, valueText } = describeOverride(override, basis);
        return [label, valueText];
      }),
    },
  ];
}

export function describeReportSubject(basis: PlanBasis, { status }: PlanEvaluation): string {
  return `${basis.furnaceBurden.furnace.name} · ${status.label}`;
}
