import {
  BoxGeometry,
  BufferAttribute,
  BufferGeometry,
  CatmullRomCurve3,
  Color,
  CylinderGeometry,
  Matrix4,
  Quaternion,
  SphereGeometry,
  TubeGeometry,
  Vector3,
  type ColorRepresentation,
} from 'three';
import { convertToRadians } from '@/lib/core/angles';
import { sumBy } from '@/lib/core/arithmetic';
import type { Position } from './cameraPose';
import { sampleEvenly } from './grids';
import { createGeometry, fillColor } from './meshArrays';

/** A point of an outline that is revolved around the y axis, in metres. */
export type OutlinePoint = readonly [radiusM: number, y: number];

/** A range of azimuth, as in `CameraPose`, and the number of facets along it. */
export interface Arc {
  startDeg: number;
  lengthDeg: number;
  segmentCount: number;
}

const FULL_CIRCLE: Arc = { startDeg: 0, lengthDeg: 360, segmentCount: 24 };
const PIPE_LENGTH_SAMPLE_COUNT = 40;
const UP = new Vector3(0, 1, 0);

/** Gives every vertex of `geometry` the same `color`, so that `mergeParts` accepts it. */
export function paintGeometry(geometry: BufferGeometry, color: ColorRepresentation): BufferGeometry {
  const colors = new Float32Array(geometry.getAttribute('position').count * 3);
  fillColor(colors, new Color(color));
  return geometry.deleteAttribute('uv').setAttribute('color', new BufferAttribute(colors, 3));
}

/**
 * Joins indexed `parts` with the same attributes into one geometry, which takes one draw call. `parts`
 * must not be empty. three's `mergeGeometries` makes a call per index, which is slow without a JIT.
 */
export function mergeParts(parts: BufferGeometry[]): BufferGeometry {
  const merged = new BufferGeometry();
  for (const [name, { itemSize }] of Object.entries(parts[0].attributes)) {
    const values = new Float32Array(sumBy(parts, (part) => part.attributes[name].array.length));
    let offset = 0;
    for (const { attributes } of parts) {
      values.set(attributes[name].array, offset);
      offset += attributes[name].array.length;
    }
    merged.setAttribute(name, new BufferAttribute(values, itemSize));
  }

  const indexes = new Uint32Array(sumBy(parts, (part) => part.index?.count ?? 0));
  let indexCount = 0;
  let vertexCount = 0;
  for (const part of parts) {
    const partIndexes = part.index?.array ?? [];
    const { length } = partIndexes;
    for (let index = 0; index < length; index += 1)
      indexes[indexCount + index] = partIndexes[index] + vertexCount;
    indexCount += length;
    vertexCount += part.attributes.position.count;
  }
  return merged.setIndex(new BufferAttribute(indexes, 1));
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
  const lengthM = axis.length();
  const center = new Vector3(...start).addScaledVector(axis, 0.5);
  const rotation = new Quaternion().setFromUnitVectors(UP, axis.normalize());
  const geometry = new CylinderGeometry(endRadiusM, radiusM, lengthM, segmentCount).applyMatrix4(
    new Matrix4().makeRotationFromQuaternion(rotation).setPosition(center),
  );
  return paintGeometry(geometry, color);
}

export function createSphere(center: Position, radiusM: number, color: ColorRepresentation): BufferGeometry {
  return paintGeometry(new SphereGeometry(radiusM, 10, 6).translate(...center), color);
}

/** Returns straight pipes through `points`, with a rounded elbow at each bend. */
export function createDuct(
  points: readonly Position[],
  radiusM: number,
  color: ColorRepresentation,
): BufferGeometry {
  return mergeParts([
    ...points.slice(1).map((point, index) => createCylinder(points[index], point, radiusM, color)),
    ...points.slice(1, -1).map((point) => createSphere(point, 1.03 * radiusM, color)),
  ]);
}

/** Returns an open pipe along a smooth curve through `points`. */
export function createPipe(
  points: readonly Position[],
  radiusM: number,
  color: ColorRepresentation,
): BufferGeometry {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  curve.arcLengthDivisions = PIPE_LENGTH_SAMPLE_COUNT;
  return paintGeometry(new TubeGeometry(curve, 4 * points.length, radiusM, 10), color);
}

/** Revolves `outline` around the y axis. Each corner of the outline stays a sharp edge. */
export function createLathe(
  outline: readonly OutlinePoint[],
  color: ColorRepresentation,
  { startDeg, lengthDeg, segmentCount }: Arc = FULL_CIRCLE,
): BufferGeometry {
  const azimuthsRad = sampleEvenly(segmentCount, (turn) => convertToRadians(startDeg + turn * lengthDeg));
  const sines = azimuthsRad.map(Math.sin);
  const cosines = azimuthsRad.map(Math.cos);
  const positions: number[] = [];
  const normals: number[] = [];
  const indexes: number[] = [];
  for (let band = 1; band < outline.length; band += 1) {
    const [startRadiusM, startY] = outline[band - 1];
    const [endRadiusM, endY] = outline[band];
    const normalAngleRad = Math.atan2(startRadiusM - endRadiusM, endY - startY);
    const outward = Math.cos(normalAngleRad);
    const upward = Math.sin(normalAngleRad);
    for (let segment = 0; segment <= segmentCount; segment += 1) {
      const sine = sines[segment];
      const cosine = cosines[segment];
      const vertex = positions.length / 3;
      positions.push(
        startRadiusM * sine,
        startY,
        startRadiusM * cosine,
        endRadiusM * sine,
        endY,
        endRadiusM * cosine,
      );
      normals.push(outward * sine, upward, outward * cosine, outward * sine, upward, outward * cosine);
      if (segment < segmentCount)
        indexes.push(vertex, vertex + 2, vertex + 1, vertex + 3, vertex + 1, vertex + 2);
    }
  }
  return paintGeometry(createGeometry({ positions, normals, indexes }), color);
}
