import { formatDateTime } from '@/lib/display/formatDate';
import { formatHeading, formatNumber, formatValue } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import type { PlanningBasis } from '@/lib/engine/planners/common/planningInputs';
import { listMatrixSections } from '@/lib/features/furnace/charging/buildChargingReport';
import { listStreamWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import { LAYER_LABELS, listFilledLayers } from '@/lib/features/planners/common/describeFilling';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import {
  buildTimelineSection,
  describeReportSubject,
  listChartSections,
  listClosingSections,
  listFillingSections,
  listNumericColumns,
  listSummarySections,
} from '@/lib/features/planners/common/planReportSections';
import { formatClockTime } from '@/lib/features/planners/common/planTime';
import { formatOverridable } from '@/lib/features/planners/common/timelineEntry';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { BlowInPlan } from '@/lib/storage/tables/planners/plans';
import {
  EDITED_SINCE_LIGHT_UP_TEXT,
  followActualBlast,
  forecastFromBaseline,
  getLightUpTime,
  isEditedSinceLightUp,
  listActualBlast,
  listForecastFigures,
} from './blowInBaseline';
import { evaluateLayerCharging } from './blowInCharging';
import { buildForecastChart, listRampCharts, listTimelineCharts } from './blowInCharts';
import { BLOW_IN_METHOD_NOTES, LOW_STOCK_NOTE, START_TYPES, SUMP_NOTE } from './blowInContent';
import { describeDestination, getRampCoalLabel, listPredictionFigures } from './blowInFigures';
import { BLOW_IN_INPUTS } from './blowInInputs';
import { buildBlowInTimeline, listHoldPoints } from './blowInTimeline';
import { listBlowInInputKeys, type BlowInEvaluation } from './evaluateBlowInPlan';

function listLogSections(plan: BlowInPlan, { values }: BlowInEvaluation): ReportSection[] {
  const { baseline } = plan;
  const actualBlastNm3min = listActualBlast(plan);
  if (!baseline) return [];
  const forecast = forecastFromBaseline(baseline, actualBlastNm3min);
  const isEdited = isEditedSinceLightUp(baseline, plan, values);
  return [
    {
      kind: 'figures',
      title: `Forecast since light-up on ${formatDateTime(baseline.lightUpAt)}`,
      figures: listForecastFigures(baseline, forecast),
    },
    { kind: 'text', title: 'Stored plan', paragraphs: isEdited ? [EDITED_SINCE_LIGHT_UP_TEXT] : [] },
    ...listChartSections([buildForecastChart(forecast, baseline.predictions.firstCastH)]),
    {
      kind: 'table',
      title: 'Blast log',
      columns: listNumericColumns([
        'Hour',
        'Clock',
        formatHeading('Stored plan', 'Nm³/min'),
        formatHeading('Actual', 'Nm³/min'),
      ]),
      rows: actualBlastNm3min
        .slice(0, forecast.loggedHourCount)
        .map((blastNm3min, hour) => [
          String(hour),
          formatClockTime(baseline.lightUpAt, hour) ?? '',
          formatValue(baseline.timeline.at(hour)?.blastNm3min ?? null, 0, 'Nm³/min'),
          formatValue(blastNm3min, 0, 'Nm³/min'),
        ]),
    },
  ];
}

function listDistributionSections(
  plan: BlowInPlan,
  basis: PlanBasis,
  { filling }: BlowInResult,
): ReportSection[] {
  const layers = listFilledLayers(filling);
  const topLayer = layers[layers.length - 1];
  const charging = evaluateLayerCharging(plan.matrix, topLayer, basis);
  return [
    {
      kind: 'text',
      title: `Distribution of ${LAYER_LABELS[topLayer.id].toLowerCase()}`,
      paragraphs: [LOW_STOCK_NOTE],
    },
    ...listMatrixSections(charging, listStreamWarnings(charging.top)),
  ];
}

function buildCastSection({ casts }: BlowInResult, originAt: string | null): ReportSection {
  return {
    kind: 'table',
    title: 'First casts (* entered)',
    columns: [
      ...listNumericColumns(['Cast', 'Hour']),
      { label: 'Clock', weight: 1.7 },
      ...listNumericColumns([
        formatHeading('Iron', 't'),
        formatHeading('Slag', 't'),
        'Si, %',
        getUnitLabel('°C'),
      ]),
      { label: 'Iron goes to', weight: 2.5 },
    ],
    rows: casts.map((cast) => [
      String(cast.castNumber),
      formatOverridable(cast.timeH, 1),
      formatClockTime(originAt, cast.timeH.value) ?? '',
      formatOverridable(cast.iron, 0, 't'),
      formatOverridable(cast.slag, 0, 't'),
      formatNumber(cast.siPct, 1),
      formatValue(cast.tempC, 0, '°C'),
      describeDestination(cast),
    ]),
  };
}

function buildRampSection({ days }: BlowInResult, basis: PlanningBasis): ReportSection {
  return {
    kind: 'table',
    title: 'Ramp-up (* entered)',
    columns: listNumericColumns([
      'Day',
      formatHeading('Output', 't'),
      'Ore/coke',
      formatHeading('Coke', 'kg/t'),
      formatHeading(getRampCoalLabel(basis), 'kg/t'),
      'Si, %',
      formatHeading('Iron', '°C'),
    ]),
    rows: days.map((day) => [
      String(day.day),
      formatOverridable(day.outputT, 0, 't'),
      formatOverridable(day.oreRatio, 2),
      formatValue(day.cokeKgPerThm, 0, 'kg/t'),
      formatValue(day.coalKgPerThm, 0, 'kg/t'),
      formatNumber(day.siPct, 1),
      formatValue(day.tempC, 0, '°C'),
    ]),
  };
}

export function buildBlowInReport(
  plan: BlowInPlan,
  basis: PlanBasis,
  evaluation: BlowInEvaluation,
  result: BlowInResult,
): Report {
  const { values, defaults, headlineFigures } = evaluation;
  const timelineInputs = { purpose: plan.purpose, values };
  const originAt = getLightUpTime(plan);
  return {
    title: plan.name,
    subject: describeReportSubject(basis, evaluation),
    sections: [
      ...listSummarySections(
        `Prediction: ${START_TYPES[plan.purpose].title.toLowerCase()}`,
        [...headlineFigures, listPredictionFigures(result)[0]],
        evaluation,
      ),
      ...listLogSections(plan, evaluation),
      ...listFillingSections(result.filling, plan.purpose, basis, values),
      ...listDistributionSections(plan, basis, result),
      ...listChartSections(listTimelineCharts(result)),
      {
        kind: 'advice',
        title: 'Conditions, whatever the hour',
        items: listHoldPoints(timelineInputs, result, basis).map(({ title, detail }) => ({
          tone: 'info',
          text: `${title}. ${detail}`,
        })),
      },
      buildCastSection(followActualBlast(plan, result), originAt),
      buildTimelineSection(buildBlowInTimeline(timelineInputs, result), originAt),
      { kind: 'text', title: 'Cast house', paragraphs: [SUMP_NOTE] },
      ...listChartSections(listRampCharts(result.days, basis)),
      buildRampSection(result, basis),
      ...listClosingSections(plan, basis, evaluation),
      buildInputsSection(
        'Inputs',
        listBlowInInputKeys(plan.purpose).map((key) => ({
          definition: BLOW_IN_INPUTS[key],
          value: plan.inputs[key],
          defaultValue: defaults[key],
        })),
      ),
      buildMethodSection(BLOW_IN_METHOD_NOTES),
    ],
  };
}
