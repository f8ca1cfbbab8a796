import { buildPolygonPath, buildPolylinePath, type Drawing, type Shape } from '@/lib/charts/drawing';
import { clampValue, roundToDecimals } from '@/lib/core/arithmetic';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import { HEARTH_AMBER_FRACTION, HEARTH_RED_FRACTION } from '@/lib/engine/operations/hearth/liquidHeight';

const HEIGHT = 212;
const BOSH_TOP_Y = 8;
const TUYERE_Y = 42;
const TAPHOLE_Y = 180;
const SUMP_BOTTOM_Y = 198;
const WALL_THICKNESS = 16;
/** The x of the inner face of the left wall. */
const LEFT_X = 28;
const LABEL_COLUMN_WIDTH = 88;
const LEADER_LENGTH = 36;
/** Liquid above the tuyeres is drawn up to this fraction of their height. */
const MAX_DRAWN_FRACTION = 1.06;
const MIN_LABELED_LAYER_HEIGHT = 17;
const COKE_PITCH = 17;

/** Returns the y of `fraction` of the taphole-to-tuyere height. */
function getY(fraction: number): number {
  return TAPHOLE_Y - Math.min(fraction, MAX_DRAWN_FRACTION) * (TAPHOLE_Y - TUYERE_Y);
}

const RED_Y = getY(HEARTH_RED_FRACTION);
const AMBER_Y = getY(HEARTH_AMBER_FRACTION);

/** Returns a polygon on each wall. A point is `[distance outward from the inner face, y]`. */
function buildWallPaths(points: [number, number][], rightX: number): string {
  return (
    buildPolygonPath(points.map(([offset, y]) => ({ x: LEFT_X - offset, y }))) +
    buildPolygonPath(points.map(([offset, y]) => ({ x: rightX + offset, y })))
  );
}

/** Returns staggered rows of circles as one path. */
function buildCokePath(rightX: number): string {
  const columnCount = Math.floor((rightX - LEFT_X) / COKE_PITCH);
  const pitch = (rightX - LEFT_X) / columnCount;
  const circles: string[] = [];
  for (let rowIndex = 0, y = BOSH_TOP_Y + 8; y < TAPHOLE_Y + 6; rowIndex += 1, y += 15) {
    const stagger = rowIndex % 2;
    for (let columnIndex = 0; columnIndex < columnCount - stagger; columnIndex += 1) {
      const radius = 5 + ((columnIndex * 7 + rowIndex * rowIndex) % 5) / 2;
      const x = Math.round(LEFT_X + (columnIndex + 0.5 + stagger / 2) * pitch);
      circles.push(`M${x - radius},${y}a${radius},${radius} 0 1 0 0,-0.01Z`);
    }
  }
  return circles.join('');
}

function buildLiningShapes(rightX: number): Shape[] {
  const wall: [number, number][] = [
    [0, SUMP_BOTTOM_Y + 1],
    [0, TUYERE_Y - 10],
    [9, BOSH_TOP_Y],
    [9 + WALL_THICKNESS, BOSH_TOP_Y],
    [WALL_THICKNESS, TUYERE_Y - 10],
    [WALL_THICKNESS, SUMP_BOTTOM_Y + 4],
  ];
  const tuyere: [number, number][] = [
    [-11, TUYERE_Y - 3.5],
    [LEFT_X, TUYERE_Y - 7],
    [LEFT_X, TUYERE_Y + 7],
    [-11, TUYERE_Y + 3.5],
  ];
  const width = rightX - LEFT_X;
  return [
    { kind: 'rect', x: LEFT_X, y: TAPHOLE_Y, width, height: SUMP_BOTTOM_Y - TAPHOLE_Y, fill: 'hotMetalDark' },
    {
      kind: 'rect',
      x: LEFT_X - WALL_THICKNESS,
      y: SUMP_BOTTOM_Y,
      width: width + 2 * WALL_THICKNESS,
      height: HEIGHT - SUMP_BOTTOM_Y,
      radius: 3,
      fill: 'shell',
    },
    { kind: 'path', d: buildWallPaths(wall, rightX), fill: 'shell' },
    { kind: 'path', d: buildWallPaths(tuyere, rightX), fill: 'steel' },
  ];
}

function buildTapholeShape(rightX: number, isCasting: boolean): Shape {
  return isCasting
    ? { kind: 'path', d: `M${rightX},${TAPHOLE_Y - 3}h15q12,0 14,31`, stroke: 'hotMetal', strokeWidth: 5 }
    : { kind: 'rect', x: rightX, y: TAPHOLE_Y - 4, width: 24, height: 7, fill: 'steel' };
}

/** The label of a layer that is too thin for it goes in the sump (iron) or above the liquid (slag). */
function buildLiquidShapes(
  level: HearthLevel,
  tuyereHeightM: number,
  rightX: number,
): { layers: Shape[]; labels: Shape[] } {
  const ironY = getY(level.ironLevelM / tuyereHeightM);
  const topY = getY(level.topLevelM / tuyereHeightM);
  const layers = [
    {
      y: ironY,
      height: TAPHOLE_Y - ironY,
      fill: 'hotMetalGradient',
      text: `Iron ${formatQuantity(level.ironLevelM, 2, 'm')}`,
    },
    { y: topY, height: ironY - topY, fill: 'slag', text: `Slag ${formatQuantity(level.slagLayerM, 2, 'm')}` },
  ] as const;
  const label = {
    kind: 'text',
    x: (LEFT_X + rightX) / 2,
    anchor: 'middle',
    isBold: true,
    fontSize: 13,
  } as const;
  const outsideLabels = [
    { y: SUMP_BOTTOM_Y - 4.5, color: 'onDarkMaterial' },
    { y: topY - 6, color: 'text' },
  ] as const;
  return {
    layers: layers.map(({ y, height, fill }) => ({
      kind: 'rect',
      x: LEFT_X,
      y,
      width: rightX - LEFT_X,
      height,
      fill,
    })),
    labels: layers.map(({ y, height, text }, index) =>
      height >= MIN_LABELED_LAYER_HEIGHT
        ? { ...label, text, y: y + height / 2 + 4.5, color: 'onLightMaterial' }
        : { ...label, text, ...outsideLabels[index] },
    ),
  };
}

/** A submerged limit is drawn only outside the wall, so that it crosses no layer label. */
function buildLimitLine(y: number, stroke: 'danger' | 'warning', topY: number, rightX: number): Shape {
  const x1 = y < topY ? LEFT_X : rightX + WALL_THICKNESS + 1;
  return {
    kind: 'line',
    x1,
    y1: y,
    x2: rightX + LEADER_LENGTH - 6,
    y2: y,
    stroke,
    strokeWidth: 1.25,
    isDashed: true,
  };
}

/** The current level is labeled beside the liquid, or above the tuyeres once it passes the danger line. */
function buildScaleShapes(level: HearthLevel | null, tuyereHeightM: number, rightX: number): Shape[] {
  const label = { kind: 'text', x: rightX + LEADER_LENGTH } as const;
  const topY = getY((level?.topLevelM ?? 0) / tuyereHeightM);
  const labelY = topY <= RED_Y ? 8 : clampValue(topY, RED_Y + 18, TAPHOLE_Y - 32);
  const shapes: Shape[] = [
    buildLimitLine(RED_Y, 'danger', topY, rightX),
    { ...label, y: TUYERE_Y + 1, text: `Tuyeres ${formatQuantity(tuyereHeightM, 2, 'm')}` },
    { ...label, y: RED_Y + 4, text: 'Danger 90 %', color: 'danger' },
    { ...label, y: TAPHOLE_Y + 4, text: 'Taphole' },
  ];
  if (!level || labelY > AMBER_Y + 16 || labelY < RED_Y)
    shapes.push(buildLimitLine(AMBER_Y, 'warning', topY, rightX), {
      ...label,
      y: AMBER_Y + 4,
      text: 'Amber 70 %',
      color: 'warning',
    });
  if (!level) return shapes;
  const leader = [
    { x: rightX, y: topY },
    { x: rightX + WALL_THICKNESS + 4, y: topY },
    { x: label.x - 6, y: labelY },
  ];
  if (labelY > RED_Y)
    shapes.push({ kind: 'path', d: buildPolylinePath(leader), stroke: 'steel', strokeWidth: 1.5 });
  const displayedTotalM = roundToDecimals(level.ironLevelM, 2) + roundToDecimals(level.slagLayerM, 2);
  const color = labelY > RED_Y ? 'text' : 'danger';
  return [
    ...shapes,
    {
      ...label,
      y: labelY + 6,
      text: formatQuantity(displayedTotalM, 2, 'm'),
      color,
      isBold: true,
      fontSize: 18,
    },
    { ...label, y: labelY + 20, text: `${formatQuantity(level.levelPct, 0, '%')} now`, color },
  ];
}

function describeLevel(level: HearthLevel | null): string {
  if (!level) return 'Hearth cross-section. The level is unknown.';
  return `Hearth cross-section. Iron ${formatQuantity(level.ironLevelM, 2, 'm')}, slag ${formatQuantity(level.slagLayerM, 2, 'm')}, ${formatQuantity(level.levelPct, 0, '%')} of the tuyere height.`;
}

/** Returns a schematic cross-section whose vertical scale is true from the taphole to the tuyeres. */
export function buildHearthDrawing(level: HearthLevel | null, tuyereHeightM: number, width: number): Drawing {
  const rightX = width - LABEL_COLUMN_WIDTH - LEADER_LENGTH;
  const unknownLabel: Shape = {
    kind: 'text',
    x: (LEFT_X + rightX) / 2,
    y: 134,
    text: 'Level unknown',
    anchor: 'middle',
    isBold: true,
    fontSize: 13,
  };
  const liquid = level
    ? buildLiquidShapes(level, tuyereHeightM, rightX)
    : { layers: [], labels: [unknownLabel] };
  return {
    width,
    height: HEIGHT,
    description: describeLevel(level),
    shapes: [
      { kind: 'path', d: buildCokePath(rightX), fill: 'surfaceMuted' },
      ...liquid.layers,
      ...buildLiningShapes(rightX),
      buildTapholeShape(rightX, level?.isCasting ?? false),
      ...buildScaleShapes(level, tuyereHeightM, rightX),
      ...liquid.labels,
    ],
  };
}
