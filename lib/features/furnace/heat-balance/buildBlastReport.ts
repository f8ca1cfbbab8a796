import { formatDate } from '@/lib/display/formatDate';
import { formatHeading, formatNumber, formatValue } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { getUnitLabel } from '@/lib/display/units';
import { listBurdenEntries } from '@/lib/features/furnace/burden/burdenInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { listInputEntries, resolveInputs } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { listBlastAdvice } from './blastAdvice';
import { BLAST_BAND_INPUTS, getBlastBandDefaults } from './blastBandInputs';
import { listBlastChecks } from './blastChecks';
import {
  buildBaselineTable,
  listFuelFigures,
  listParameterFigures,
  listTopGasFigures,
  listTuyereFigures,
} from './blastFigures';
import { BLAST_INPUTS, omitFittedInputs } from './blastInputs';
import { BLAST_METHOD_NOTES } from './blastMethod';
import { buildResponseTable } from './buildResponseTable';
import { buildRistDiagram } from './buildRistDiagram';
import type { BlastEvaluation } from './evaluateBlast';
import { buildHeatDiagram, buildHeatTable } from './heatFlows';
import { getBlastDefaults, getOreDefaults } from './resolveBlastInputs';

function listBaselineSections(evaluation: BlastEvaluation): ReportSection[] {
  const { baseline } = evaluation;
  if (!baseline) return [];
  return [
    {
      kind: 'figures',
      title: `Calibration of ${formatDate(baseline.createdAt)}`,
      figures: listParameterFigures(baseline.parameters),
    },
    { kind: 'table', title: 'Change from the baseline', ...buildBaselineTable(baseline, evaluation) },
  ];
}

function buildMaterialSection({ furnace, materials }: FurnaceBurden): ReportSection {
  const numericLabels = [
    `Wet ${getUnitLabel('kg')}`,
    'Fe, %',
    'C, %',
    'FeO, %',
    'Moisture, %',
    'Bound water, %',
  ];
  return {
    kind: 'table',
    title: 'Charge',
    columns: [
      { label: 'Material', weight: 1.6 },
      ...numericLabels.map((label) => ({ label, isNumeric: true })),
    ],
    rows: materials
      .filter((material) => material.isCharged)
      .map((material) => {
        const { chargeKg, fe, c, moisture } = resolveMaterial(material, furnace);
        const { feo, boundWater } = resolveInputs(material, getOreDefaults(material.type, furnace.kind));
        return [
          material.name,
          formatValue(chargeKg, 0, 'kg'),
          ...[fe, c, feo, moisture, boundWater].map((pct) => formatNumber(pct, 1)),
        ];
      }),
  };
}

export function buildBlastReport(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
  evaluation: BlastEvaluation,
): Report {
  const { furnace } = furnaceBurden;
  const { result, checks, baseline } = evaluation;
  const blastEntries = listInputEntries(BLAST_INPUTS, settings.inputs, getBlastDefaults(furnaceBurden));
  return {
    title: 'Blast and fuel',
    subject: furnace.name,
    sections: [
      {
        kind: 'figures',
        title: baseline ? 'Calibrated balance' : 'Balance, not calibrated to this furnace',
        figures: [...listFuelFigures(evaluation), ...listBlastChecks(checks).map(describeRangeCheck)],
      },
      { kind: 'advice', title: 'Advice', items: listBlastAdvice(evaluation) },
      ...listBaselineSections(evaluation),
      { kind: 'figures', title: 'Tuyeres', figures: listTuyereFigures(evaluation) },
      ...(evaluation.isCharcoal
        ? []
        : [{ kind: 'figures', title: 'Dry top gas', figures: listTopGasFigures(result) } as const]),
      {
        kind: 'chart',
        title: formatHeading('Heat in and out', 'MJ/t'),
        buildDrawing: (width) => buildHeatDiagram(result.heatFlowsMjPerThm, width),
      },
      { kind: 'table', title: 'Heat balance', ...buildHeatTable(result.heatFlowsMjPerThm) },
      {
        kind: 'chart',
        title: 'Rist diagram',
        buildDrawing: (width) => buildRistDiagram(result.ristLine, 'furnace', width),
      },
      {
        kind: 'table',
        title: 'Response to one change',
        ...buildResponseTable(furnaceBurden, settings, evaluation),
      },
      buildMaterialSection(furnaceBurden),
      buildInputsSection('Blast, tuyeres and fuel analysis', omitFittedInputs(blastEntries, settings)),
      buildInputsSection('Injection, dust and hot metal', listBurdenEntries(furnaceBurden, 'main')),
      buildInputsSection(
        'Green ranges',
        listInputEntries(BLAST_BAND_INPUTS, settings.bands, getBlastBandDefaults(furnace.kind)),
      ),
      buildMethodSection(BLAST_METHOD_NOTES),
    ],
  };
}
