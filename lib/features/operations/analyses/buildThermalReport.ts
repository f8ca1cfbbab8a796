import type { TrendMark } from '@/lib/charts/trendModel';
import { formatDateTime, formatDayTime } from '@/lib/display/formatDate';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { buildThermalChart, CHART_CAST_COUNT } from './buildThermalChart';
import { buildCastTable } from './castQuality';
import type { ThermalEvaluation, ThermalLog } from './evaluateThermalState';
import { describeSpecification } from './specification';
import {
  describeThermalBasis,
  getExpectedRanges,
  listExpectedFigures,
  listThermalAdvice,
  listThermalFigures,
  THERMAL_METHOD_NOTES,
} from './thermalAdvice';

export function buildThermalReport(
  furnaceName: string,
  log: ThermalLog,
  evaluation: ThermalEvaluation,
  marks: readonly TrendMark[],
): Report {
  const { thermal, limits, nowMs } = evaluation;
  const expected = getExpectedRanges(evaluation);
  const chart: ReportSection[] = thermal
    ? [
        {
          kind: 'chart',
          title: 'Silicon and temperature by cast',
          buildDrawing: (width) => buildThermalChart(evaluation, thermal, expected, marks, width).drawing,
        },
      ]
    : [];
  const casts = log.casts.filter(({ sampleIds }) => sampleIds.length > 0).slice(-CHART_CAST_COUNT);
  return {
    title: 'Thermal state',
    subject: `${furnaceName} · ${formatDateTime(nowMs)}`,
    sections: [
      {
        kind: 'figures',
        title: 'State',
        figures: [...listThermalFigures(evaluation), ...listExpectedFigures(expected)],
      },
      { kind: 'advice', title: 'What to do', items: listThermalAdvice(evaluation) },
      ...chart,
      { kind: 'table', title: 'Casts', ...buildCastTable(casts.reverse(), log.specification, formatDayTime) },
      {
        kind: 'text',
        title: 'Limits',
        paragraphs: [
          `Specification: ${describeSpecification(limits)}.`,
          describeThermalBasis(evaluation, expected),
        ],
      },
      buildMethodSection(THERMAL_METHOD_NOTES),
    ],
  };
}
