import { BufferAttribute, BufferGeometry, Color } from 'three';
import type { Point } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/engine/math/arithmetic';
import { interpolateLinear } from '@/lib/engine/math/interpolation';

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

/** Returns a surface of `columnCount` × `rowCount` quads. `getVertex` takes two parameters from 0 to 1. */
export function createGrid(
  columnCount: number,
  rowCount: number,
  getVertex: (across: number, along: number) => GridVertex,
): BufferGeometry {
  const rowLength = columnCount + 1;
  const createAttribute = (itemSize: number): BufferAttribute =>
    new BufferAttribute(new Float32Array(rowLength * (rowCount + 1) * itemSize), itemSize);
  const [positions, colors, lumpUvs, layerUvs] = [3, 4, 2, 2].map(createAttribute);
  const indices: number[] = [];
  for (let index = 0; index < positions.count; index += 1) {
    const column = index % rowLength;
    const row = Math.floor(index / rowLength);
    const { x, y, z = 0, color, lumpUv = [x, y], layerUv } = getVertex(column / columnCount, row / rowCount);
    positions.setXYZ(index, x, y, z);
    colors.set(color, 4 * index);
    lumpUvs.set(lumpUv, 2 * index);
    if (layerUv) layerUvs.set(layerUv, 2 * index);
    if (column > 0 && row > 0)
      indices.push(index, index - 1, index - rowLength, index - 1, index - rowLength - 1, index - rowLength);
  }
  return new BufferGeometry()
    .setIndex(indices)
    .setAttribute('position', positions)
    .setAttribute('color', colors)
    .setAttribute('uv', lumpUvs)
    .setAttribute('uv1', layerUvs);
}

/** Returns a flat ellipse. `ramp` runs from its center to its edge. */
export function createEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  ramp: ColorRamp,
  { segmentCount = 28, ringCount = 10 } = {},
): BufferGeometry {
  return createGrid(segmentCount, ringCount, (turn, distance) => ({
    x: center.x + radiusX * distance * Math.cos(2 * Math.PI * turn),
    y: center.y + radiusY * distance * Math.sin(2 * Math.PI * turn),
    color: ramp(distance),
  }));
}

/** Returns a flat band around the curve `getPoint`. `ramp` runs from its center line to its edges. */
export function createRibbon(
  getPoint: (along: number) => Point & { halfWidth: number },
  ramp: ColorRamp,
  segmentCount = 32,
): BufferGeometry {
  return createGrid(8, segmentCount, (across, along) => {
    const { x, y, halfWidth } = getPoint(along);
    const start = getPoint(Math.max(0, along - 1 / segmentCount));
    const end = getPoint(Math.min(1, along + 1 / segmentCount));
    const directionRad = Math.atan2(end.y - start.y, end.x - start.x);
    const offset = 2 * across - 1;
    return {
      x: x - offset * halfWidth * Math.sin(directionRad),
      y: y + offset * halfWidth * Math.cos(directionRad),
      color: ramp(Math.abs(offset)),
    };
  });
}
