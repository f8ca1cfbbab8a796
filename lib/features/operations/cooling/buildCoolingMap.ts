import type { Drawing, Point, Shape } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/core/arithmetic';
import { THOUSAND } from '@/lib/core/constants';
import { interpolateLinear } from '@/lib/core/interpolation';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { TONE_COLORS, type Tone } from '@/lib/display/tokens';
import { convertToDisplayUnit, getUnitLabel } from '@/lib/display/units';
import { QUADRANTS, type CoolingZone, type Quadrant } from '@/lib/engine/operations/cooling/coolingZones';
import { COOLING_ZONE_LABELS, formatPlace } from './coolingLabels';
import type { CircuitEvaluation } from './evaluateCooling';
import { compareUrgency, isAlarm } from './roundStatus';

/** One quadrant of a ring, or with a null `quadrant` the whole ring. */
export interface MapCell {
  zone: CoolingZone;
  quadrant: Quadrant | null;
  /** The highest flux of its circuits, because a mean hides a hot stave. */
  fluxKwPerM2: number | null;
  tone: Tone;
  isCurrent: boolean;
}

const MAX_DIAMETER = 300;
const COMPASS_MARGIN = 15;
const CENTER_RADIUS = 22;
const CELL_GAP = 2;
/** The light theme's amber is a text color, which reads as brown over a whole cell. */
const ALARM_COLORS = {
  amber: { fill: 'hotMetalBright', color: 'onLightMaterial' },
  red: { fill: 'danger', color: 'surface' },
} as const;
const SHADE_OPACITY = { min: 0.12, max: 0.45 };
/** The flux in kW/m² that takes the darkest shade. */
const FULL_SHADE_FLUX = 50;

/** Returns the cells of those of `zones` that have a circuit, a ring per zone. */
export function listMapRings(
  circuits: readonly CircuitEvaluation[],
  zones: readonly CoolingZone[],
): MapCell[][] {
  return zones.flatMap((zone) => {
    const members = circuits.filter(({ circuit }) => circuit.zone === zone);
    if (members.length === 0) return [];
    const quadrants = members.some(({ circuit }) => circuit.quadrant) ? QUADRANTS : [null];
    const cells = quadrants.map((quadrant) => {
      const covering = members.filter(
        ({ circuit }) => circuit.quadrant === null || circuit.quadrant === quadrant,
      );
      const fluxes = covering.flatMap(({ fluxKwPerM2 }) => fluxKwPerM2 ?? []);
      return {
        zone,
        quadrant,
        fluxKwPerM2: fluxes.length > 0 ? Math.max(...fluxes) : null,
        tone:
          covering
            .map(({ statusLabel }) => statusLabel)
            .sort(compareUrgency)
            .at(0)?.tone ?? 'neutral',
        isCurrent: covering.some(({ condition }) => condition.age === 'current'),
      };
    });
    return [cells];
  });
}

/** Returns the factor by which the map divides its numbers, so that they fit their cells in any unit. */
function getDisplayDivisor(): number {
  return convertToDisplayUnit(1, 'kW/m²') > 1 ? THOUSAND : 1;
}

function formatCellValue(fluxKwPerM2: number | null): string {
  const value = fluxKwPerM2 && convertToDisplayUnit(fluxKwPerM2, 'kW/m²') / getDisplayDivisor();
  return formatNumber(value, value !== null && value < 9.95 ? 1 : 0);
}

export function describeMapScale(rings: readonly (readonly MapCell[])[]): string {
  const zoneNames = rings.map(([{ zone }]) => COOLING_ZONE_LABELS[zone].toLowerCase()).join(', ');
  return `${getDisplayDivisor() > 1 ? 'Thousands of' : 'Flux in'} ${getUnitLabel('kW/m²')}. From the centre: ${zoneNames}.`;
}

/** Lays out the furnace from above, north at the top, with one ring per entry of `rings` from the center outward. */
export function buildCoolingMap(rings: readonly (readonly MapCell[])[], width: number): Drawing {
  const diameter = Math.min(width, rings.length > 2 ? MAX_DIAMETER : 0.8 * MAX_DIAMETER);
  const center = { x: width / 2, y: diameter / 2 };
  const outerRadius = diameter / 2 - COMPASS_MARGIN;
  const ringWidth = (outerRadius - CENTER_RADIUS) / rings.length;
  const fontSize = clampValue(0.52 * ringWidth, 10, 15);
  const getPoint = (angle: number, radius: number): Point => ({
    x: center.x + radius * Math.sin(angle),
    y: center.y - radius * Math.cos(angle),
  });
  const getAngle = (quadrant: Quadrant | null): number =>
    (QUADRANTS.indexOf(quadrant ?? 'north') * Math.PI) / 2;

  function buildCellPath(quadrant: Quadrant | null, innerRadius: number, radius: number): string {
    const buildArc = (arcRadius: number, direction: 1 | -1): string => {
      const halfAngle = quadrant ? Math.PI / 4 - CELL_GAP / 2 / arcRadius : Math.PI - 1e-3;
      const [start, middle, end] = [-1, 0, 1].map((step) =>
        getPoint(getAngle(quadrant) + direction * step * halfAngle, arcRadius),
      );
      const buildSegment = ({ x, y }: Point): string =>
        `A${arcRadius},${arcRadius} 0 0 ${direction === 1 ? 1 : 0} ${x},${y}`;
      return `${start.x},${start.y}${buildSegment(middle)}${buildSegment(end)}`;
    };
    return `M${buildArc(radius, 1)}L${buildArc(innerRadius, -1)}Z`;
  }

  const cellShapes = rings.flatMap((cells, ringIndex) =>
    cells.flatMap((cell): Shape[] => {
      const innerRadius = CENTER_RADIUS + ringIndex * ringWidth;
      const d = buildCellPath(
        cell.quadrant,
        innerRadius + CELL_GAP / 2,
        innerRadius + ringWidth - CELL_GAP / 2,
      );
      const { x, y } = getPoint(getAngle(cell.quadrant), innerRadius + ringWidth / 2);
      const text = {
        kind: 'text',
        x,
        y: y + 0.36 * fontSize,
        text: formatCellValue(cell.fluxKwPerM2),
        fontSize,
        anchor: 'middle',
        isBold: true,
      } as const;
      const { fill, color } = ALARM_COLORS[cell.tone === 'red' ? 'red' : 'amber'];
      if (isAlarm(cell))
        return [
          { kind: 'path', d, fill, stroke: TONE_COLORS[cell.tone].foreground },
          { ...text, text: cell.fluxKwPerM2 === null ? '!' : text.text, color },
        ];
      if (cell.fluxKwPerM2 === null || !cell.isCurrent)
        return [
          { kind: 'path', d, fill: 'surfaceMuted' },
          { ...text, isBold: false },
        ];
      const opacity = interpolateLinear(
        SHADE_OPACITY.min,
        SHADE_OPACITY.max,
        Math.min(1, cell.fluxKwPerM2 / FULL_SHADE_FLUX),
      );
      return [
        { kind: 'path', d, fill: 'primary', opacity },
        { ...text, color: 'text' },
      ];
    }),
  );
  const compassShapes = QUADRANTS.map((quadrant): Shape => {
    const { x, y } = getPoint(getAngle(quadrant), outerRadius + COMPASS_MARGIN / 2 + 1);
    return { kind: 'text', x, y: y + 4, text: quadrant[0].toUpperCase(), anchor: 'middle' };
  });
  const descriptions = rings
    .flat()
    .map(
      (cell) =>
        `${formatPlace(cell.zone, cell.quadrant)} ${cell.fluxKwPerM2 === null ? 'no value' : formatQuantity(cell.fluxKwPerM2, 0, 'kW/m²')}${isAlarm(cell) ? `, ${cell.tone}` : ''}`,
    );
  return {
    width,
    height: diameter,
    description: `Map of the heat flux. ${descriptions.join('; ')}.`,
    shapes: [...cellShapes, ...compassShapes],
  };
}
