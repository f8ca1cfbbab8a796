import { BufferAttribute, BufferGeometry, Color } from 'three';
import type { Point } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';

/** Linear red, green, blue and alpha. */
export type Rgba = readonly [number, number, number, number];
export type ColorRamp = (position: number) => Rgba;
type ColorStop = readonly [position: number, color: string, alpha?: number];

export interface GridVertex extends Point {
  z?: number;
  color: Rgba;
  /** Coordinates in the lump texture, in metres. Default: `x` and `y`. */
  lumpUv?: readonly [number, number];
  /** Coordinates in the ore mask: the radius fraction, and the number of charges above the vertex. */
  layerUv?: readonly [number, number];
}

/** Returns the gradient through at least two `stops`, in ascending order. It holds the end colors. */
export function createColorRamp(...stops: ColorStop[]): ColorRamp {
  const points = stops.map(([position, color, alpha = 1]) => ({ position, alpha, color: new Color(color) }));
  return (position) => {
    let index = 1;
    while (index < points.length - 1 && points[index].position < position) index += 1;
    const start = points[index - 1];
    const end = points[index];
    const fraction = clampValue((position - start.position) / (end.position - start.position), 0, 1);
    return [
      interpolateLinear(start.color.r, end.color.r, fraction),
      interpolateLinear(start.color.g, end.color.g, fraction),
      interpolateLinear(start.color.b, end.color.b, fraction),
      interpolateLinear(start.alpha, end.alpha, fraction),
    ];
  };
}

/** Returns `getValue` at the `intervalCount` + 1 equally spaced fractions from 0 to 1. */
export function sampleEvenly<Value>(intervalCount: number, getValue: (fraction: number) => Value): Value[] {
  return Array.from({ length: intervalCount + 1 }, (_, index) => getValue(index / intervalCount));
}

/** Returns a surface of quads with one vertex for each pair of an item of `columns` and an item of `rows`. */
export function createGrid<Column, Row>(
  columns: readonly Column[],
  rows: readonly Row[],
  getVertex: (column: Column, row: Row) => GridVertex,
): BufferGeometry {
  const rowLength = columns.length;
  const vertexCount = rowLength * rows.length;
  const [positions, colors, lumpUvs, layerUvs] = [3, 4, 2, 2].map(
    (size) => new Float32Array(size * vertexCount),
  );
  const indexes: number[] = [];
  for (let index = 0; index < vertexCount; index += 1) {
    const column = index % rowLength;
    const row = (index - column) / rowLength;
    const { x, y, z = 0, color, lumpUv, layerUv } = getVertex(columns[column], rows[row]);
    positions[3 * index] = x;
    positions[3 * index + 1] = y;
    positions[3 * index + 2] = z;
    colors.set(color, 4 * index);
    lumpUvs[2 * index] = lumpUv ? lumpUv[0] : x;
    lumpUvs[2 * index + 1] = lumpUv ? lumpUv[1] : y;
    if (layerUv) layerUvs.set(layerUv, 2 * index);
    if (column > 0 && row > 0)
      indexes.push(index, index - 1, index - rowLength, index - 1, index - rowLength - 1, index - rowLength);
  }
  return new BufferGeometry()
    .setIndex(new BufferAttribute(new Uint32Array(indexes), 1))
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('color', new BufferAttribute(colors, 4))
    .setAttribute('uv', new BufferAttribute(lumpUvs, 2))
    .setAttribute('uv1', new BufferAttribute(layerUvs, 2));
}

/** Returns a flat ellipse. `ramp` runs from its center to its edge. */
export function createEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  ramp: ColorRamp,
  { segmentCount = 28, ringCount = 10 } = {},
): BufferGeometry {
  const spokes = sampleEvenly(segmentCount, (turn) => ({
    x: radiusX * Math.cos(2 * Math.PI * turn),
    y: radiusY * Math.sin(2 * Math.PI * turn),
  }));
  const rings = sampleEvenly(ringCount, (distance) => ({ distance, color: ramp(distance) }));
  return createGrid(spokes, rings, (spoke, { distance, color }) => ({
    x: center.x + distance * spoke.x,
    y: center.y + distance * spoke.y,
    color,
  }));
}

/** Returns a flat band around the curve `getPoint`. `ramp` runs from its center line to its edges. */
export function createRibbon(
  getPoint: (along: number) => Point & { halfWidth: number },
  ramp: ColorRamp,
  segmentCount = 32,
): BufferGeometry {
  const lanes = sampleEvenly(8, (across) => ({
    offset: 2 * across - 1,
    color: ramp(Math.abs(2 * across - 1)),
  }));
  const sections = sampleEvenly(segmentCount, getPoint).map(({ x, y, halfWidth }, index, points) => {
    const start = points[Math.max(0, index - 1)];
    const end = points[Math.min(segmentCount, index + 1)];
    const directionRad = Math.atan2(end.y - start.y, end.x - start.x);
    return { x, y, edgeX: -halfWidth * Math.sin(directionRad), edgeY: halfWidth * Math.cos(directionRad) };
  });
  return createGrid(lanes, sections, ({ offset, color }, { x, y, edgeX, edgeY }) => ({
    x: x + offset * edgeX,
    y: y + offset * edgeY,
    color,
  }));
}
