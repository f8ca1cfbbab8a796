import { formatDayTime } from '@/lib/display/formatDate';
import { formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { HEARTH_ZONES, UPPER_ZONES } from '@/lib/engine/operations/cooling/coolingZones';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { buildCoolingMap, describeMapScale, listMapRings } from './buildCoolingMap';
import { buildZoneTable, describeLoss, describeUncertainty, listTotalFigures } from './coolingFigures';
import { listCoolingFindings } from './coolingFindings';
import { COOLER_LABELS } from './coolingLabels';
import { COOLING_METHOD_NOTES } from './coolingMethod';
import { summarizeCooling } from './coolingStatus';
import { createQuantityColumn } from './createQuantityColumn';
import { evaluateCooling, type CircuitEvaluation } from './evaluateCooling';
import { listTankFigures } from './evaluateTank';
import type { CoolingRecords } from './readCoolingRecords';
import { calculateDesignFlow } from './resolveCircuits';
import { buildStatusSection } from './roundStatus';

function buildCircuitTables(circuits: readonly CircuitEvaluation[]): ReportSection[] {
  const readings: ReportSection = {
    kind: 'table',
    title: 'Last reading of each circuit',
    columns: [
      { label: 'Circuit', weight: 2.2 },
      { label: 'Read', weight: 1.6 },
      createQuantityColumn('Flow', 'm³/h'),
      createQuantityColumn('Rise', '°C difference'),
      createQuantityColumn('Load', 'kW heat'),
      { ...createQuantityColumn('Flux', 'kW/m²'), weight: 1.3 },
      { label: 'Uncertainty', weight: 1.8 },
      { label: 'Status', weight: 1.8 },
    ],
    rows: circuits.map((evaluation) => {
      const { latest } = evaluation.condition;
      return [
        evaluation.circuit.name,
        latest ? formatDayTime(latest.reading.atMs) : MISSING_VALUE_TEXT,
        formatValue(latest?.reading.flowM3h ?? null, 0, 'm³/h'),
        formatValue(latest?.riseC ?? null, 1, '°C difference'),
        formatValue(evaluation.loadKw, 0, 'kW heat'),
        formatValue(evaluation.fluxKwPerM2, 1, 'kW/m²'),
        describeUncertainty(evaluation),
        evaluation.statusLabel,
      ];
    }),
  };
  const design: ReportSection = {
    kind: 'table',
    title: 'Areas, limits and required flow',
    columns: [
      { label: 'Circuit', weight: 1.8 },
      { label: 'Cooler', weight: 1.8 },
      createQuantityColumn('Area', 'm²'),
      createQuantityColumn('Amber', 'kW/m²'),
      createQuantityColumn('Red', 'kW/m²'),
      createQuantityColumn('Required flow', 'm³/h'),
    ],
    rows: circuits.map((evaluation) => {
      const { circuit, model } = evaluation;
      return [
        circuit.name,
        COOLER_LABELS[circuit.cooler],
        formatValue(model.areaM2, 1, 'm²'),
        formatValue(model.limits.fluxAmberKwPerM2, 0, 'kW/m²'),
        formatValue(model.limits.fluxRedKwPerM2, 0, 'kW/m²'),
        formatValue(calculateDesignFlow(evaluation)?.flowM3h ?? null, 0, 'm³/h'),
      ];
    }),
  };
  return [readings, design];
}

function listMapSections(circuits: readonly CircuitEvaluation[]): ReportSection[] {
  return [UPPER_ZONES, HEARTH_ZONES]
    .map((zones) => listMapRings(circuits, zones))
    .filter((rings) => rings.length > 0)
    .map((rings) => ({
      kind: 'chart',
      title: describeMapScale(rings),
      buildDrawing: (width) => buildCoolingMap(rings, width),
    }));
}

export function buildCoolingReport(records: CoolingRecords, nowMs: number): Report {
  const evaluation = evaluateCooling(records, nowMs);
  const { circuits, zones, total, loops, tank } = evaluation;
  const findings = listCoolingFindings(evaluation, records);
  return {
    title: 'Cooling',
    subject: records.furnace.name,
    sections: [
      buildStatusSection('Status', { ...summarizeCooling(evaluation, findings, records), findings }),
      {
        kind: 'figures',
        title: 'Totals',
        figures: [...listTotalFigures(total), ...(tank.holdUp ? listTankFigures(tank) : [])],
      },
      { kind: 'text', title: 'Loss', paragraphs: total ? [describeLoss(total)] : [] },
      {
        kind: 'advice',
        title: 'Leak balance',
        items: loops.map(({ loop, statusLabel, text }) => ({
          tone: statusLabel.tone,
          text: `${loop.name}. ${text}`,
        })),
      },
      ...listMapSections(circuits),
      { kind: 'table', title: 'Zones', ...buildZoneTable(total ? zones : []) },
      ...buildCircuitTables(circuits),
      buildMethodSection(COOLING_METHOD_NOTES),
    ],
  };
}
