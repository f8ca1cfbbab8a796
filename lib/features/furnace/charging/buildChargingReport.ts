import type { Advice, TableData } from '@/lib/display/figures';
import {
  formatHeading,
  formatNumber,
  formatQuantity,
  formatValue,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';
import { buildOreCokeChart } from './buildOreCokeChart';
import { TOP_INPUTS } from './chargingInputs';
import { CHARGING_METHOD_NOTES } from './chargingMethod';
import { listChargingWarnings } from './chargingWarnings';
import { getBatchName, listBatchFigures, listOreCokeFigures } from './describeCharging';
import { TOP_INPUT_KEYS } from './editMatrix';
import type { ChargingEvaluation } from './evaluateCharging';
import { getTopDefaults } from './resolveCharging';

export function buildRingsSection({ top, landings }: ChargingEvaluation): ReportSection {
  return {
    kind: 'table',
    title: 'Where the rings land',
    columns: [
      { label: 'Ring', weight: 2 },
      { label: 'Angle from vertical, °', isNumeric: true, weight: 1.5 },
      { label: 'Turns', isNumeric: true },
      { label: formatHeading('Landing radius', 'm'), isNumeric: true, weight: 1.5 },
      { label: 'Stream', weight: 1.2 },
    ],
    rows: landings.map(({ batchIndex, ringNumber, angleDeg, turns, radiusM, isHittingWall }) => [
      `${getBatchName(top.batches, batchIndex)}, ring ${ringNumber}`,
      angleDeg === null ? MISSING_VALUE_TEXT : formatNumber(angleDeg, 1),
      angleDeg === null ? MISSING_VALUE_TEXT : formatNumber(turns, 0),
      formatValue(radiusM, 2, 'm'),
      isHittingWall ? { tone: 'amber', label: 'Hits wall' } : { tone: 'green', label: 'Clears wall' },
    ]),
  };
}

/** Returns the batches in charging order as an operator keys them in: a row of angles above a row of turns. */
function buildSequenceTable({ top, mixes, landings }: ChargingEvaluation): TableData {
  const ringCount =
    top.topType === 'bell' ? 0 : Math.max(0, ...landings.map((landing) => landing.ringNumber));
  const ringNumbers = Array.from({ length: ringCount }, (_, index) => index + 1);
  const rows = top.batches.flatMap(({ material, share, armorM }, batchIndex) => {
    if (share === 0) return [];
    const batchCells = [
      getBatchName(top.batches, batchIndex),
      formatQuantity(100 * share, 0, '%'),
      formatQuantity(share * mixes[material].massT, 2, 't'),
    ];
    if (top.topType === 'bell') return [[...batchCells, `Armour ${formatQuantity(armorM, 2, 'm')}`]];
    const rings = top.rings.filter((ring) => ring.batchIndex === batchIndex);
    const listCells = (key: 'angleDeg' | 'turns', decimals: number): string[] =>
      ringNumbers.map((ringNumber) =>
        ringNumber > rings.length ? '' : formatNumber(rings[ringNumber - 1][key], decimals),
      );
    return [
      [...batchCells, 'Angle, °', ...listCells('angleDeg', 1)],
      ['', '', '', 'Turns', ...listCells('turns', 0)],
    ];
  });
  return {
    columns: [
      { label: 'Batch', weight: 2.2 },
      { label: 'Share', isNumeric: true, weight: 1.3 },
      { label: 'Weight', isNumeric: true, weight: 1.7 },
      { label: 'Setting', weight: 1.7 },
      ...ringNumbers.map((ringNumber) => ({ label: String(ringNumber), isNumeric: true })),
    ],
    rows,
  };
}

/** Returns the sequence, the rings, the `warnings` and the ore/coke chart. */
export function listMatrixSections(charging: ChargingEvaluation, warnings: Advice[]): ReportSection[] {
  const { distribution } = charging;
  const sections: ReportSection[] = [
    { kind: 'table', title: 'Charging sequence', ...buildSequenceTable(charging) },
    { kind: 'advice', title: 'Warnings', items: warnings },
    buildRingsSection(charging),
  ];
  if (distribution.isOk) {
    sections.push({
      kind: 'chart',
      title: 'Ore / coke by radius',
      buildDrawing: (width) => buildOreCokeChart(charging, width),
    });
  }
  return sections;
}

function buildTopInputsSection(settings: MatrixSettings, { top }: ChargingEvaluation): ReportSection {
  const defaults = getTopDefaults(top.throatDiameterM);
  const entries = TOP_INPUT_KEYS[top.topType].map((key) => ({
    definition: TOP_INPUTS[key],
    value: settings.inputs[key],
    defaultValue: defaults[key],
  }));
  return buildInputsSection('Furnace top', entries);
}

export function buildChargingReport(
  furnaceName: string,
  settings: MatrixSettings,
  charging: ChargingEvaluation,
): Report {
  return {
    title: 'Charging matrix',
    subject: furnaceName,
    sections: [
      {
        kind: 'figures',
        title: 'One charge',
        figures: listBatchFigures(charging),
      },
      { kind: 'figures', title: 'Ore / coke by weight', figures: listOreCokeFigures(charging) },
      ...listMatrixSections(charging, listChargingWarnings(charging)),
      buildTopInputsSection(settings, charging),
      buildMethodSection(CHARGING_METHOD_NOTES[charging.top.topType]),
    ],
  };
}
