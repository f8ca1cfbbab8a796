import { buildLegend } from '@/lib/charts/buildLegend';
import { buildPolygonPath, type Drawing, type Point, type Shape } from '@/lib/charts/drawing';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  getZoneBounds,
  RADIAL_ZONES,
  type RadialZone,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import {
  listOreBands,
  type BurdenDistribution,
} from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { ZONE_LABELS } from '@/lib/features/furnace/charging/describeCharging';
import type { PermeabilityEvaluation } from './evaluatePermeability';

const CHARGE_COUNT = 3;
const WALL_WIDTH = 6;
const ARROW_BASE_Y = 62;
const MAX_ARROW_LENGTH = 42;
const LAYERS_TOP_Y = 68;
const LAYERS_BOTTOM_Y = 190;
const LEGEND_TOP_Y = LAYERS_BOTTOM_Y + 24;

function buildLayerShapes(distribution: BurdenDistribution, width: number): Shape[] {
  const { surfaceM, chargeThicknessM } = distribution;
  const highestM = Math.max(...surfaceM);
  const pixelsPerM =
    (LAYERS_BOTTOM_Y - LAYERS_TOP_Y) / (highestM - Math.min(...surfaceM) + CHARGE_COUNT * chargeThicknessM);
  const listPoints = (getDepthM: (cell: number) => number): Point[] =>
    surfaceM.map((heightM, cell) => ({
      x: (width * cell) / (surfaceM.length - 1),
      y: LAYERS_TOP_Y + (highestM - heightM + getDepthM(cell)) * pixelsPerM,
    }));
  const buildBandPath = (
    getTopDepthM: (cell: number) => number,
    getThicknessM: (cell: number) => number,
  ): string =>
    buildPolygonPath([
      ...listPoints(getTopDepthM),
      ...listPoints((cell) => getTopDepthM(cell) + getThicknessM(cell)).reverse(),
    ]);
  return [
    {
      kind: 'path',
      d: buildBandPath(
        () => 0,
        () => CHARGE_COUNT * chargeThicknessM,
      ),
      fill: 'coke',
      stroke: 'rangeBand',
    },
    ...listOreBands(distribution).flatMap(({ depthM, thicknessM }) =>
      Array.from({ length: CHARGE_COUNT }, (_, index): Shape => ({
        kind: 'path',
        d: buildBandPath(
          (cell) => index * chargeThicknessM + depthM[cell],
          (cell) => thicknessM[cell],
        ),
        fill: 'ore',
      })),
    ),
  ];
}

function buildZoneShapes(zone: RadialZone, gasSharePct: number, maxSharePct: number, width: number): Shape[] {
  const [startX, endX] = getZoneBounds(zone).map((fraction) => fraction * width);
  const x = (startX + endX) / 2;
  const scale = gasSharePct / maxSharePct;
  const tipY = ARROW_BASE_Y - MAX_ARROW_LENGTH * scale;
  const headY = tipY + 16 * scale;
  const rightEdge = [
    { x: 15 * scale, y: headY },
    { x: 7 * scale, y: headY },
    { x: 7 * scale, y: ARROW_BASE_Y },
  ];
  const arrow = [
    { x: 0, y: tipY },
    ...rightEdge,
    ...rightEdge.map((point) => ({ ...point, x: -point.x })).reverse(),
  ];
  return [
    {
      kind: 'line',
      x1: startX,
      y1: ARROW_BASE_Y - 20,
      x2: startX,
      y2: LAYERS_BOTTOM_Y + 16,
      stroke: 'rangeBand',
      isDashed: true,
    },
    {
      kind: 'path',
      d: buildPolygonPath(arrow.map((point) => ({ ...point, x: x + point.x }))),
      fill: 'primary',
    },
    {
      kind: 'text',
      x,
      y: tipY - 6,
      text: formatQuantity(gasSharePct, 0, '%'),
      color: 'text',
      fontSize: 14,
      isBold: true,
      anchor: 'middle',
    },
    { kind: 'text', x, y: LAYERS_BOTTOM_Y + 14, text: ZONE_LABELS[zone], anchor: 'middle' },
  ];
}

/** Returns the top three charges from the axis to the wall, under an arrow for each zone's gas share. */
export function buildGasFlowDrawing(
  { distribution, permeability }: PermeabilityEvaluation,
  width: number,
): Drawing {
  const layersWidth = width - WALL_WIDTH;
  const maxSharePct = Math.max(...RADIAL_ZONES.map((zone) => permeability[zone].gasSharePct));
  const legend = buildLegend(
    [
      { label: 'Ore', color: 'ore' },
      { label: 'Coke', color: 'coke' },
      { label: 'Share of the gas', color: 'primary' },
    ],
    LEGEND_TOP_Y,
    width,
  );
  const shares = RADIAL_ZONES.map(
    (zone) => `${zone} ${formatQuantity(permeability[zone].gasSharePct, 0, '%')}`,
  );
  return {
    width,
    height: LEGEND_TOP_Y + legend.height,
    description: `Layers from the centre to the wall. Gas share: ${shares.join(', ')}`,
    shapes: [
      ...buildLayerShapes(distribution, layersWidth),
      {
        kind: 'rect',
        x: layersWidth,
        y: ARROW_BASE_Y - 20,
        width: WALL_WIDTH,
        height: LAYERS_BOTTOM_Y - ARROW_BASE_Y + 36,
        fill: 'steel',
      },
      ...RADIAL_ZONES.flatMap((zone) =>
        buildZoneShapes(zone, permeability[zone].gasSharePct, maxSharePct, layersWidth),
      ),
      ...legend.shapes,
    ],
  };
}
