import { formatDateTime } from '@/lib/display/formatDate';
import { formatCount, formatHeading, formatNumber, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import type { BlowDownValues } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowDownResult } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import { isCastDry } from '@/lib/engine/planners/blow-down/scheduleCasts';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { listSlagFigures } from '@/lib/features/furnace/burden/burdenFigures';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { checkRecipeSlag } from '@/lib/features/planners/common/planChecks';
import {
  buildTimelineSection,
  describeReportSubject,
  listChartSections,
  listClosingSections,
  listFillingSections,
  listNumericColumns,
  listSummarySections,
} from '@/lib/features/planners/common/planReportSections';
import { formatPlanTime } from '@/lib/features/planners/common/planTime';
import { formatOverridable } from '@/lib/features/planners/common/timelineEntry';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { GAS_READING_KEYS, type BlowDownPlan } from '@/lib/storage/tables/planners/plans';
import { listBlowDownCharts } from './blowDownCharts';
import {
  BLOW_DOWN_METHOD_NOTES,
  buildStrategyTable,
  DESCENT_SAFETY_NOTE,
  PURPOSES,
  SALAMANDER_SAFETY_NOTE,
} from './blowDownContent';
import { listBlowDownInputKeys } from './blowDownDefaults';
import {
  buildChargeTable,
  listDescentTotals,
  listOverlapNotes,
  listRestartFigures,
  listSalamanderFigures,
} from './blowDownFigures';
import { BLOW_DOWN_INPUTS } from './blowDownInputs';
import { buildBlowDownTimeline } from './blowDownTimeline';
import type { BlowDownEvaluation } from './evaluateBlowDownPlan';
import { buildLimitTable, describeMeasurement, GAS_LABELS, sortReadings } from './gasLimits';

function listBurdenSections(
  result: BlowDownResult,
  basis: PlanBasis,
  values: BlowDownValues,
): ReportSection[] {
  if (result.method === 'bank') return listFillingSections(result.filling, 'banked', basis, values);
  const { charge } = result;
  const checks = checkRecipeSlag(charge.recipe, values);
  return [
    {
      kind: 'table',
      title: `Burden and fuel, ${formatCount(charge.chargeCount, 'charge')}`,
      ...buildChargeTable(charge, values.cokePerChargeT, basis),
    },
    { kind: 'figures', title: 'Slag checks', figures: checks ? listSlagFigures(checks) : [] },
  ];
}

function listTappingSections(
  { casts, salamander }: BlowDownResult,
  originAt: string | null,
): ReportSection[] {
  return [
    {
      kind: 'table',
      title: 'Tapping plan (* entered)',
      columns: [
        { label: 'Cast', weight: 0.7 },
        { label: 'Open', weight: 2.3 },
        { label: 'Close', weight: 2.3 },
        ...listNumericColumns([formatHeading('Iron', 't'), formatHeading('Slag', 't'), 'Ladles', 'Level, %']),
      ],
      rows: casts.map((cast) => [
        String(cast.castNumber),
        (cast.openH.isOverridden ? '*' : '') + formatPlanTime(originAt, cast.openH.value),
        formatPlanTime(originAt, cast.closeH) + (isCastDry(cast) ? '' : ', not dry'),
        formatOverridable(cast.iron, 0, 't'),
        formatOverridable(cast.slag, 0, 't'),
        formatNumber(cast.ladleCount, 0),
        formatNumber(100 * cast.levelFraction, 0),
      ]),
    },
    { kind: 'figures', title: 'Salamander', figures: salamander ? listSalamanderFigures(salamander) : [] },
  ];
}

export function buildBlowDownReport(
  plan: BlowDownPlan,
  basis: PlanBasis,
  evaluation: BlowDownEvaluation,
  result: BlowDownResult,
): Report {
  const { values, defaults, gasBands, headlineFigures } = evaluation;
  const safetyNotes = [
    ...(result.method === 'descent' ? [DESCENT_SAFETY_NOTE] : []),
    ...(result.salamander ? [SALAMANDER_SAFETY_NOTE] : []),
  ];
  return {
    title: plan.name,
    subject: describeReportSubject(basis, evaluation),
    sections: [
      ...listSummarySections(PURPOSES[plan.purpose].title, headlineFigures, evaluation),
      { kind: 'advice', title: 'Safety', items: safetyNotes.map((text) => ({ tone: 'info', text })) },
      { kind: 'table', title: 'Strategy', ...buildStrategyTable(selectStrategy(plan)) },
      ...listBurdenSections(result, basis, values),
      ...listChartSections(listBlowDownCharts(result, basis, values)),
      buildTimelineSection(buildBlowDownTimeline({ ...plan, values }, result), plan.scheduledAt),
      {
        kind: 'figures',
        title: 'Totals at blast off',
        figures: result.method === 'descent' ? listDescentTotals(result) : [],
      },
      {
        kind: 'figures',
        title: 'Restart',
        figures: result.method === 'stop' ? listRestartFigures(result.restart, values.stopHours) : [],
      },
      { kind: 'table', title: 'Top gas limits', ...buildLimitTable(plan, gasBands) },
      {
        kind: 'table',
        title: 'Top gas readings',
        columns: [{ label: 'Time' }, ...GAS_READING_KEYS.map((key) => ({ label: GAS_LABELS[key] }))],
        rows: sortReadings(plan.gasReadings).map((reading) => [
          formatDateTime(reading.at),
          ...GAS_READING_KEYS.map((key) => describeMeasurement(reading, key, gasBands) ?? MISSING_VALUE_TEXT),
        ]),
      },
      ...listTappingSections(result, plan.scheduledAt),
      { kind: 'text', title: 'Cast house', paragraphs: listOverlapNotes(values.ironFlowTPerMin, basis) },
      ...listClosingSections(plan, basis, evaluation),
      buildInputsSection(
        'Inputs',
        listBlowDownInputKeys(plan).map((key) => ({
          definition: BLOW_DOWN_INPUTS[key],
          value: plan.inputs[key],
          defaultValue: defaults[key],
        })),
      ),
      buildMethodSection(BLOW_DOWN_METHOD_NOTES[result.method]),
    ],
  };
}
