import type { Matrix4 } from 'three';
import type { Position } from './cameraPose';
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

/** A 3D primitive as plain data, so that a scene can be framed before three is loaded. */
export type Solid = { color: SceneColor; matrix?: Matrix4 } & (
  | { kind: 'box'; base: Position; size: Size }
  | { kind: 'ridge'; base: Position; size: Size; hipLength: number }
  | { kind: 'beam'; from: Position; to: Position; width: number; height: number }
  | { kind: 'rod'; from: Position; to: Position; radius: number; endRadius: number }
  | { kind: 'sphere'; center: Position; radius: number }
  | { kind: 'lathe'; base: Position; outline: readonly OutlinePoint[]; arc?: Arc }
  | { kind: 'pipe'; points: readonly Position[]; radius: number }
);

const ORIGIN: Position = [0, 0, 0];

/** Returns a box whose bottom face is centered on `base`. */
export function createBox(color: SceneColor, base: Position, size: Size): Solid {
  return { kind: 'box', color, base, size };
}

/** Returns a triangular prism along x, whose top edge ends `hipLength` short of each end. */
export function createRidge(color: SceneColor, base: Position, size: Size, hipLength = 0): Solid {
  return { kind: 'ridge', color, base, size, hipLength };
}

export function createBeam(
  color: SceneColor,
  from: Position,
  to: Position,
  width: number,
  height = width,
): Solid {
  return { kind: 'beam', color, from, to, width, height };
}

/** Returns a closed cylinder from `from` to `to`, tapered when `endRadius` differs from `radius`. */
export function createRod(
  color: SceneColor,
  from: Position,
  to: Position,
  radius: number,
  endRadius = radius,
): Solid {
  return { kind: 'rod', color, from, to, radius, endRadius };
}

export function createSphere(color: SceneColor, center: Position, radius: number): Solid {
  return { kind: 'sphere', color, center, radius };
}

/** Revolves `outline`, which runs from the bottom up the outside, around the vertical through `base`. */
export function createLathe(
  color: SceneColor,
  outline: readonly OutlinePoint[],
  { base = ORIGIN, arc }: { base?: Position; arc?: Arc } = {},
): Solid {
  return { kind: 'lathe', color, outline, base, arc };
}

/** Returns an open pipe along a smooth curve through `points`. */
export function createPipe(color: SceneColor, points: readonly Position[], radius: number): Solid {
  return { kind: 'pipe', color, points, radius };
}

export function createCylinder(color: SceneColor, base: Position, radius: number, height: number): Solid {
  return createRod(color, base, [base[0], base[1] + height, base[2]], radius);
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

/** Returns the width of `solid` across its length. A distant view omits thin solids. */
export function measureThickness(solid: Solid): number {
  switch (solid.kind) {
    case 'box':
    case 'ridge':
      return [...solid.size].sort((first, second) => first - second)[1];
    case 'beam':
      return Math.max(solid.width, solid.height);
    case 'lathe':
      return 2 * Math.max(...solid.outline.map(([radius]) => radius));
    default:
      return 2 * solid.radius;
  }
}
