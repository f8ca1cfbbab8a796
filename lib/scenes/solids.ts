import {
  BoxGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  LatheGeometry,
  Matrix4,
  SphereGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
  type BufferGeometry,
} from 'three';
import { convertToRadians } from '@/lib/core/geometry';
import type { Position } from './cameraPose';
import { mergeIndexedGeometries } from './mergeGeometries';
import type { SceneColor } from './sceneColors';

export type Size = readonly [width: number, height: number, depth: number];

/** A point of an outline that is revolved around the y axis. */
export type OutlinePoint = readonly [radius: number, y: number];

/** A range of azimuth, as in `CameraPose`, and the number of facets along it. */
export interface Arc {
  startDeg: number;
  lengthDeg: number;
  segmentCount: number;
}

/** A 3D primitive. Its geometry is created by `mergeSolids`, at the level of detail of the scene. */
export interface Solid {
  color: SceneColor;
  /** The width across the solid's length. A distant view omits thin solids. */
  thickness: number;
  createGeometry: (segmentCount: number) => BufferGeometry;
}

const ORIGIN: Position = [0, 0, 0];
/** An outline that turns by more than this angle has a sharp edge there. */
const CREASE_ANGLE_RAD = 0.5;
const PIPE_LENGTH_SAMPLE_COUNT = 40;

/** Returns the transformation of a centered unit length along y onto `from` to `to`, with x kept horizontal. */
function getAxisMatrix(from: Position, to: Position): Matrix4 {
  const axis = new Vector3(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
  const isVertical = axis.x === 0 && axis.z === 0;
  const xAxis = isVertical ? new Vector3(1, 0, 0) : new Vector3(axis.z, 0, -axis.x).normalize();
  return new Matrix4()
    .makeBasis(xAxis, axis, xAxis.clone().cross(axis).normalize())
    .setPosition(new Vector3(...from).addScaledVector(axis, 0.5));
}

/** Returns a box whose bottom face is centered on `base`. */
export function createBox(color: SceneColor, [x, y, z]: Position, size: Size): Solid {
  return {
    color,
    thickness: [...size].sort((first, second) => first - second)[1],
    createGeometry: () => new BoxGeometry(...size).translate(x, y + size[1] / 2, z),
  };
}

/** Returns a triangular prism along x, whose top edge ends `hipLength` short of each end. */
export function createRidge(color: SceneColor, base: Position, size: Size, hipLength = 0): Solid {
  const [width, height] = size;
  function createGeometry(): BufferGeometry {
    const geometry = new BoxGeometry(...size);
    const positions = geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index += 1) {
      const x = Math.sign(positions.getX(index)) * (width / 2 - hipLength);
      if (positions.getY(index) > 0) positions.setXYZ(index, x, height / 2, 0);
    }
    geometry.computeVertexNormals();
    return geometry.translate(base[0], base[1] + height / 2, base[2]);
  }
  return { ...createBox(color, base, size), createGeometry };
}

export function createBeam(
  color: SceneColor,
  from: Position,
  to: Position,
  width: number,
  height = width,
): Solid {
  return {
    color,
    thickness: Math.max(width, height),
    createGeometry: () => new BoxGeometry(width, 1, height).applyMatrix4(getAxisMatrix(from, to)),
  };
}

/** Returns a closed cylinder from `from` to `to`, tapered when `endRadius` differs from `radius`. */
export function createRod(
  color: SceneColor,
  from: Position,
  to: Position,
  radius: number,
  endRadius = radius,
): Solid {
  return {
    color,
    thickness: 2 * radius,
    createGeometry: (segmentCount) => {
      const facetCount = Math.min(segmentCount, Math.ceil(segmentCount / 2 + 2 * radius));
      return new CylinderGeometry(endRadius, radius, 1, facetCount).applyMatrix4(getAxisMatrix(from, to));
    },
  };
}

export function createCylinder(color: SceneColor, base: Position, radius: number, height: number): Solid {
  return createRod(color, base, [base[0], base[1] + height, base[2]], radius);
}

export function createSphere(color: SceneColor, center: Position, radius: number): Solid {
  return {
    color,
    thickness: 2 * radius,
    createGeometry: (segmentCount) =>
      new SphereGeometry(radius, Math.min(segmentCount, 12), Math.min(segmentCount / 2, 6)).translate(
        ...center,
      ),
  };
}

/** Splits `outline` at its sharp edges into strips that are shaded smoothly. */
function listSmoothStrips(outline: readonly OutlinePoint[]): Vector2[][] {
  const points = outline.map(([radius, y]) => new Vector2(radius, y));
  const edges = points.slice(1).map((point, index) => point.clone().sub(points[index]));
  const strips: Vector2[][] = [];
  edges.forEach((edge, index) => {
    if (index === 0 || edge.angleTo(edges[index - 1]) > CREASE_ANGLE_RAD) strips.push([points[index]]);
    strips[strips.length - 1].push(points[index + 1]);
  });
  return strips;
}

/** Revolves `outline`, which runs from the bottom up the outside, around the vertical through `base`. */
export function createLathe(
  color: SceneColor,
  outline: readonly OutlinePoint[],
  { base = ORIGIN, arc }: { base?: Position; arc?: Arc } = {},
): Solid {
  function createGeometry(circleSegmentCount: number): BufferGeometry {
    const { startDeg = 0, lengthDeg = 360, segmentCount = circleSegmentCount } = arc ?? {};
    const strips = listSmoothStrips(outline).map(
      (points) =>
        new LatheGeometry(points, segmentCount, convertToRadians(startDeg), convertToRadians(lengthDeg)),
    );
    return mergeIndexedGeometries(strips).translate(...base);
  }
  return { color, thickness: 2 * Math.max(...outline.map(([radius]) => radius)), createGeometry };
}

export function createCone(color: SceneColor, base: Position, radius: number, height: number): Solid {
  return createLathe(
    color,
    [
      [radius, 0],
      [0, height],
    ],
    { base },
  );
}

/** Returns an annular wall of rectangular section, centered on `radius`. */
export function createRing(
  color: SceneColor,
  base: Position,
  radius: number,
  width: number,
  height: number,
): Solid {
  const [inner, outer] = [radius - width / 2, radius + width / 2];
  return createLathe(
    color,
    [
      [outer, 0],
      [outer, height],
      [inner, height],
      [inner, 0],
    ],
    { base },
  );
}

/** Returns straight pipes through `points`, with a rounded elbow at each bend. */
export function createDuct(color: SceneColor, radius: number, ...points: Position[]): Solid[] {
  return [
    ...points.slice(1).map((point, index) => createRod(color, points[index], point, radius)),
    ...points.slice(1, -1).map((point) => createSphere(color, point, 1.04 * radius)),
  ];
}

/** Returns an open pipe along a smooth curve through `points`. */
export function createPipe(color: SceneColor, points: readonly Position[], radius: number): Solid {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  curve.arcLengthDivisions = PIPE_LENGTH_SAMPLE_COUNT;
  return {
    color,
    thickness: 2 * radius,
    createGeometry: () => new TubeGeometry(curve, 4 * points.length, radius, 10),
  };
}

export function transformSolid(solid: Solid, matrix: Matrix4): Solid {
  return {
    ...solid,
    createGeometry: (segmentCount) => solid.createGeometry(segmentCount).applyMatrix4(matrix),
  };
}
