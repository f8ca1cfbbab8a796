import {
  BoxGeometry,
  BufferAttribute,
  CatmullRomCurve3,
  Color,
  CylinderGeometry,
  LatheGeometry,
  Quaternion,
  TubeGeometry,
  Vector2,
  Vector3,
  type BufferGeometry,
  type ColorRepresentation,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { convertToRadians } from '@/lib/engine/math/angles';
import type { Position } from '@/lib/scenes/cameraPose';

/** A point of an outline that is revolved around the y axis, in metres. */
export type OutlinePoint = readonly [radiusM: number, y: number];

/** A range of azimuth, as in `CameraPose`, and the number of facets along it. */
export interface Arc {
  startDeg: number;
  lengthDeg: number;
  segmentCount: number;
}

const FULL_CIRCLE: Arc = { startDeg: 0, lengthDeg: 360, segmentCount: 24 };
const UP = new Vector3(0, 1, 0);

/** Gives every vertex of `geometry` the same `color`, so that `mergeParts` accepts it. */
export function paintGeometry(geometry: BufferGeometry, color: ColorRepresentation): BufferGeometry {
  const vertexColor = new Color(color);
  const colors = new Float32Array(geometry.getAttribute('position').count * 3);
  for (let offset = 0; offset < colors.length; offset += 3) vertexColor.toArray(colors, offset);
  return geometry.deleteAttribute('uv').setAttribute('color', new BufferAttribute(colors, 3));
}

/** Joins painted, indexed `parts` into one geometry, which takes one draw call. `parts` must not be empty. */
export function mergeParts(parts: BufferGeometry[]): BufferGeometry {
  return mergeGeometries(parts);
}

/** Returns a box whose bottom face is centered on `base`. */
export function createBox(base: Position, size: Position, color: ColorRepresentation): BufferGeometry {
  return paintGeometry(new BoxGeometry(...size).translate(base[0], base[1] + size[1] / 2, base[2]), color);
}

/** Returns a closed cylinder from `start` to `end`, or a cone when `endRadiusM` differs from `radiusM`. */
export function createCylinder(
  start: Position,
  end: Position,
  radiusM: number,
  color: ColorRepresentation,
  { endRadiusM = radiusM, segmentCount = 12 } = {},
): BufferGeometry {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  const geometry = new CylinderGeometry(endRadiusM, radiusM, axis.length(), segmentCount)
    .translate(0, axis.length() / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(UP, axis.normalize()))
    .translate(...start);
  return paintGeometry(geometry, color);
}

/** Returns an open pipe along a smooth curve through `points`. */
export function createPipe(
  points: readonly Position[],
  radiusM: number,
  color: ColorRepresentation,
): BufferGeometry {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  return paintGeometry(new TubeGeometry(curve, 4 * points.length, radiusM, 10), color);
}

/** Revolves `outline` around the y axis. Each corner of the outline stays a sharp edge. */
export function createLathe(
  outline: readonly OutlinePoint[],
  color: ColorRepresentation,
  { startDeg, lengthDeg, segmentCount }: Arc = FULL_CIRCLE,
): BufferGeometry {
  const points = outline.map((point) => new Vector2(...point));
  const bands = points
    .slice(1)
    .map(
      (point, index) =>
        new LatheGeometry(
          [points[index], point],
          segmentCount,
          convertToRadians(startDeg),
          convertToRadians(lengthDeg),
        ),
    );
  const geometry = mergeGeometries(bands);
  // LatheGeometry leaves the normals of its last point unnormalized.
  geometry.normalizeNormals();
  return paintGeometry(geometry, color);
}
