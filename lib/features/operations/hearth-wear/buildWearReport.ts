import { formatDateTime, formatDayTime } from '@/lib/display/formatDate';
import { formatEnteredQuantity, formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { floorToCarbonStep } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import { createQuantityColumn } from '@/lib/features/operations/cooling/createQuantityColumn';
import { buildStatusSection } from '@/lib/features/operations/cooling/roundStatus';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { HEARTH_PARTS, type StoredLining } from '@/lib/storage/tables/operations/wearSetup';
import { buildHearthSection } from './buildHearthSection';
import { evaluateWear, type WearPointEvaluation } from './evaluateWear';
import { getDefaultWearLimits } from './resolveWearPoints';
import { BETWEEN_SENSORS_TEXT, describeWearEvent, formatSectorName } from './wearFigures';
import { listMeasures, listWearFindings } from './wearFindings';
import { LINING_INPUTS } from './wearInputs';
import { describePosition, LINING_MATERIAL_LABELS, PART_LABELS } from './wearLabels';
import { LIMIT_GROUPS, listGroupLimits, WEAR_LIMIT_INPUTS } from './wearLimitInputs';
import { WEAR_METHOD_NOTES } from './wearMethod';
import type { WearRecords } from './wearRecords';
import { summarizeWear } from './wearStatus';

function buildPointTable(points: readonly WearPointEvaluation[]): ReportSection {
  return {
    kind: 'table',
    title: 'At each sensor',
    columns: [
      { label: 'Point', weight: 2.4 },
      { label: 'Read', weight: 1.4 },
      createQuantityColumn('Hot', '°C'),
      { ...createQuantityColumn('Highest', '°C'), weight: 1.2 },
      { ...createQuantityColumn('Flux', 'kW/m²'), weight: 1.3 },
      createQuantityColumn('Carbon', 'mm'),
      createQuantityColumn('Skull', 'mm'),
      { label: 'Status', weight: 1.9 },
    ],
    rows: points.map(
      ({
        point,
        history,
        statusLabel,
        nearbyRisks,
        condition: { latest, remaining, skullM, isHistoryComplete },
      }) => [
        [
          point.name,
          describePosition(point),
          !isHistoryComplete && 'History missing',
          nearbyRisks.length > 0 && 'May be thinner nearby',
        ]
          .filter(Boolean)
          .join('. '),
        latest ? formatDayTime(latest.reading.atMs) : MISSING_VALUE_TEXT,
        formatValue(latest?.reading.hotC ?? null, 0, '°C'),
        formatValue(history.hottest?.hotC ?? null, 0, '°C'),
        formatValue(latest?.fluxKwPerM2 ?? null, 1, 'kW/m²'),
        formatValue(remaining?.carbonMm ?? null, 0, 'mm'),
        formatValue(skullM && floorToCarbonStep(skullM), 0, 'mm'),
        statusLabel,
      ],
    ),
  };
}

/** Returns a line such as "Micropore carbon 1,200 mm, Ceramic cup 300 mm. Depths from the carbon's cold face." */
export function describeStoredLining({ layers, datumOffsetMm }: StoredLining): string {
  const layerTexts = layers.map(
    ({ material, thicknessMm }) =>
      `${LINING_MATERIAL_LABELS[material]} ${formatEnteredQuantity(thicknessMm, LINING_INPUTS.thicknessMm)}`,
  );
  const datum =
    datumOffsetMm === 0
      ? 'the carbon’s cold face'
      : `${formatEnteredQuantity(datumOffsetMm, LINING_INPUTS.datumOffsetMm)} outside the carbon`;
  return `${layerTexts.join(', ')}. Depths from ${datum}.`;
}

function buildLimitsSection(records: WearRecords): ReportSection {
  const defaults = getDefaultWearLimits(records);
  const entries = LIMIT_GROUPS.filter(({ parts }) => parts.some((part) => records.settings[part])).flatMap(
    (group) =>
      listGroupLimits(group).map(({ level, key }) => ({
        definition: WEAR_LIMIT_INPUTS[key],
        value: records.settings.inputs[key],
        defaultValue: defaults[group.parts[0]][group.kind][level] ?? NaN,
      })),
  );
  return buildInputsSection('Limits', entries);
}

export function buildWearReport(records: WearRecords, nowMs: number): Report {
  const evaluation = evaluateWear(records, nowMs);
  const { points, sectors, level } = evaluation;
  const findings = listWearFindings(evaluation, records);
  const liningTexts = HEARTH_PARTS.flatMap((part) => {
    const lining = records.settings[part];
    return lining ? `${PART_LABELS[part]}: ${describeStoredLining(lining)}` : [];
  });
  return {
    title: 'Hearth wear',
    subject: records.furnace.name,
    sections: [
      buildStatusSection('Status', { ...summarizeWear(evaluation, findings, records), findings }),
      { kind: 'advice', title: 'Measures', items: level ? listMeasures(level) : [] },
      {
        kind: 'text',
        title: 'Lining',
        paragraphs: [...liningTexts, `Carbon is the low bound at each sensor. ${BETWEEN_SENSORS_TEXT}`],
      },
      buildPointTable(points),
      ...sectors.map((sector): ReportSection => ({
        kind: 'chart',
        title: `Section at ${formatSectorName(sector)}`,
        buildDrawing: (width) => buildHearthSection(sector, width),
      })),
      {
        kind: 'table',
        title: 'Repairs, measurements and corrections',
        columns: [{ label: 'When' }, { label: 'What', weight: 1.4 }, { label: 'Details', weight: 2.6 }],
        rows: records.events.map((event) => [
          formatDateTime(event.at),
          ...Object.values(describeWearEvent(event, records.points)),
        ]),
      },
      buildLimitsSection(records),
      buildMethodSection(WEAR_METHOD_NOTES),
    ],
  };
}
