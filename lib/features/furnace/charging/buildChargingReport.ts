import { formatNumber, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';
import { buildOreCokeChart } from './buildOreCokeChart';
import { TOP_INPUTS } from './chargingInputs';
import { CHARGING_METHOD_NOTES } from './chargingMethod';
import { BATCH_LABELS, listBatchFigures, listOreCokeFigures, listWallWarnings } from './describeCharging';
import { TOP_INPUT_KEYS } from './editMatrix';
import type { ChargingEvaluation } from './evaluateCharging';
import { getTopDefaults } from './resolveCharging';

export function buildRingsSection({ landings }: ChargingEvaluation): ReportSection {
  return {
    kind: 'table',
    title: 'Rings in charging order',
    columns: [
      { label: 'Ring' },
      { label: 'Angle from vertical, °', isNumeric: true, weight: 1.5 },
      { label: 'Turns', isNumeric: true },
      { label: 'Landing radius, m', isNumeric: true, weight: 1.5 },
      { label: 'Stream', weight: 1.2 },
    ],
    rows: landings.map(({ material, ringNumber, angleDeg, turns, radiusM, isHittingWall }) => [
      `${BATCH_LABELS[material]} ${ringNumber}`,
      angleDeg === null ? MISSING_VALUE_TEXT : formatNumber(angleDeg, 1),
      angleDeg === null ? MISSING_VALUE_TEXT : formatNumber(turns, 0),
      formatNumber(radiusM, 2),
      isHittingWall ? { tone: 'amber', label: 'Hits wall' } : { tone: 'green', label: 'Clears wall' },
    ]),
  };
}

/** Returns the rings, their wall warnings and the ore/coke chart. */
export function listMatrixSections(charging: ChargingEvaluation): ReportSection[] {
  const { distribution } = charging;
  const sections: ReportSection[] = [
    buildRingsSection(charging),
    { kind: 'advice', title: 'Warnings', items: listWallWarnings(charging) },
  ];
  if (distribution.isOk) {
    sections.push({
      kind: 'chart',
      title: 'Ore / coke by radius',
      buildDrawing: (width) => buildOreCokeChart(charging, distribution.value, width),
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
      ...listMatrixSections(charging),
      buildTopInputsSection(settings, charging),
      buildMethodSection(CHARGING_METHOD_NOTES[charging.top.topType]),
    ],
  };
}
