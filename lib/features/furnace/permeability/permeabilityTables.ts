import type { Figure, TableData } from '@/lib/display/figures';
import { formatHeading, formatQuantity, formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import type { Unit } from '@/lib/display/unitTable';
import { INDEX_DECIMALS, type MatrixAssessment } from '@/lib/engine/furnace/charging/assessMatrix';
import {
  RADIAL_ZONES,
  type Permeability,
  type ZonePermeability,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import type { BelllessTop, ChargingRing } from '@/lib/engine/furnace/charging/ringLandings';
import { getRingName, ZONE_LABELS } from '@/lib/features/furnace/charging/describeCharging';
import type { PermeabilityEvaluation } from './evaluatePermeability';

export function buildZoneTable(permeability: Permeability): TableData {
  const buildRow = (label: string, key: keyof ZonePermeability, decimals: number, unit: Unit): string[] => [
    formatHeading(label, unit),
    ...RADIAL_ZONES.map((zone) => formatValue(permeability[zone][key], decimals, unit)),
  ];
  return {
    columns: [
      { label: 'Zone', weight: 2.3 },
      ...RADIAL_ZONES.map((zone) => ({ label: ZONE_LABELS[zone], isNumeric: true })),
    ],
    rows: [
      buildRow('Coke layer', 'cokeThicknessM', 2, 'm'),
      buildRow('Ore layer', 'oreThicknessM', 2, 'm'),
      buildRow('Resistance', 'resistancePerM', 0, 'per m'),
      buildRow('Gas share', 'gasSharePct', 1, '%'),
    ],
  };
}

/** Returns the rings that differ between `top` and `suggestedRings`, as angle × turns. */
export function buildRingChangeTable(top: BelllessTop, suggestedRings: readonly ChargingRing[]): TableData {
  const describeRing = (ring?: ChargingRing): string =>
    ring ? `${formatQuantity(ring.angleDeg, 1, '°')} × ${ring.turns}` : MISSING_VALUE_TEXT;
  return {
    columns: [
      { label: 'Angle × turns', weight: 1.2 },
      { label: 'Now', isNumeric: true },
      { label: 'Suggested', isNumeric: true },
    ],
    rows: suggestedRings
      .map((ring, index) => [
        getRingName({ ...top, rings: suggestedRings }, index),
        describeRing(top.rings.at(index)),
        describeRing(ring),
      ])
      .filter(([, currentText, suggestedText]) => currentText !== suggestedText),
  };
}

/** Returns each zone's index under `suggestion`, with its status and its current value. */
export function listSuggestedFigures(
  { checks }: PermeabilityEvaluation,
  suggestion: MatrixAssessment,
  hasWarnings: boolean,
): Figure[] {
  return RADIAL_ZONES.map((zone) =>
    describeRangeCheck({
      ...checks[zone],
      value: suggestion.permeability[zone].indexMm,
      unratedLabel: hasWarnings ? 'See warning' : undefined,
      note: `Now ${formatValue(checks[zone].value, INDEX_DECIMALS, 'mm')}`,
    }),
  );
}
