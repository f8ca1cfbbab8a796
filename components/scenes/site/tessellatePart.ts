import { Vector3 } from 'three';
import type { Position } from '@/lib/scenes/cameraPose';
import { listDirections, type Part, type Profile } from './parts';

/**
 * Flat vertex arrays that many parts append to. A site has over a thousand parts, and creating,
 * transforming and merging a three.js geometry for each is too slow without a JIT compiler.
 */
export interface MeshArrays {
  positions: number[];
  normals: number[];
  indexes: number[];
}

/** A right-handed frame whose `yAxis` runs along the part. */
interface Frame {
  origin: Position;
  xAxis: Vector3;
  yAxis: Vector3;
  zAxis: Vector3;
}

/** A circle of a revolved surface, with its normal in the plane of the profile. */
interface Ring {
  radius: number;
  y: number;
  normalAngleRad: number;
}

type Section = readonly [width: number, depth: number];

const UPRIGHT_AXES = {
  xAxis: new Vector3(1, 0, 0),
  yAxis: new Vector3(0, 1, 0),
  zAxis: new Vector3(0, 0, 1),
};
/** A profile that turns by more than this has a sharp edge there. */
const CREASE_ANGLE_RAD = 0.9;
/** Counterclockwise from above. */
const CORNER_SIGNS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];
/** Indexes into four bottom and four top corners, counterclockwise from outside. */
const PRISM_FACES = [
  [0, 1, 5, 4],
  [1, 2, 6, 5],
  [2, 3, 7, 6],
  [3, 0, 4, 7],
  [4, 5, 6, 7],
  [3, 2, 1, 0],
];

/** Returns the frame from `from` toward `to`, with a horizontal `xAxis`, and the distance between them. */
function createFrame(from: Position, to: Position): Frame & { length: number } {
  const direction = new Vector3(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
  const yAxis = direction.clone().normalize();
  const isVertical = direction.x === 0 && direction.z === 0;
  const xAxis = isVertical ? UPRIGHT_AXES.xAxis : new Vector3(yAxis.z, 0, -yAxis.x).normalize();
  return { origin: from, xAxis, yAxis, zAxis: xAxis.clone().cross(yAxis), length: direction.length() };
}

function appendPrism(mesh: MeshArrays, frame: Frame, length: number, bottom: Section, top: Section): void {
  const listCorners = ([width, depth]: Section, y: number): Vector3[] =>
    CORNER_SIGNS.map((signs) =>
      new Vector3()
        .fromArray(frame.origin)
        .addScaledVector(frame.xAxis, (signs[0] * width) / 2)
        .addScaledVector(frame.yAxis, y)
        .addScaledVector(frame.zAxis, (signs[1] * depth) / 2),
    );
  const corners = [...listCorners(bottom, 0), ...listCorners(top, length)];
  const normal = new Vector3();
  const diagonal = new Vector3();
  for (const face of PRISM_FACES) {
    diagonal.subVectors(corners[face[3]], corners[face[1]]);
    normal.subVectors(corners[face[2]], corners[face[0]]).cross(diagonal).normalize();
    const first = mesh.positions.length / 3;
    for (const index of face) {
      mesh.positions.push(corners[index].x, corners[index].y, corners[index].z);
      mesh.normals.push(normal.x, normal.y, normal.z);
    }
    mesh.indexes.push(first, first + 1, first + 2, first, first + 2, first + 3);
  }
}

/** Splits `profile` at its sharp edges into strips that are shaded smoothly. */
function listSmoothStrips(profile: Profile): Ring[][] {
  const strips: Ring[][] = [];
  for (let index = 1; index < profile.length; index += 1) {
    const [startRadius, startY] = profile[index - 1];
    const [radius, y] = profile[index];
    const normalAngleRad = Math.atan2(startRadius - radius, y - startY);
    const lastRing = strips.at(-1)?.at(-1);
    if (lastRing && Math.abs(normalAngleRad - lastRing.normalAngleRad) < CREASE_ANGLE_RAD) {
      lastRing.normalAngleRad = (lastRing.normalAngleRad + normalAngleRad) / 2;
    } else {
      strips.push([{ radius: startRadius, y: startY, normalAngleRad }]);
    }
    strips[strips.length - 1].push({ radius, y, normalAngleRad });
  }
  return strips;
}

function appendRevolution(mesh: MeshArrays, frame: Frame, profile: Profile, segmentCount: number): void {
  const { origin, xAxis, yAxis, zAxis } = frame;
  const spokes = listDirections(segmentCount).map((direction) =>
    new Vector3().addScaledVector(xAxis, direction[0]).addScaledVector(zAxis, direction[1]),
  );
  for (const strip of listSmoothStrips(profile)) {
    const first = mesh.positions.length / 3;
    for (const { radius, y, normalAngleRad } of strip) {
      const center = new Vector3().fromArray(origin).addScaledVector(yAxis, y);
      const outward = Math.cos(normalAngleRad);
      const along = Math.sin(normalAngleRad);
      for (const spoke of spokes) {
        mesh.positions.push(
          center.x + radius * spoke.x,
          center.y + radius * spoke.y,
          center.z + radius * spoke.z,
        );
        mesh.normals.push(
          outward * spoke.x + along * yAxis.x,
          outward * spoke.y + along * yAxis.y,
          outward * spoke.z + along * yAxis.z,
        );
      }
    }
    for (let offset = 0; offset < (strip.length - 1) * segmentCount; offset += 1) {
      const vertex = first + offset;
      const neighbor = (offset + 1) % segmentCount === 0 ? vertex + 1 - segmentCount : vertex + 1;
      mesh.indexes.push(
        vertex,
        vertex + segmentCount,
        neighbor,
        neighbor,
        vertex + segmentCount,
        neighbor + segmentCount,
      );
    }
  }
}

/** Appends the triangles of `part` to `mesh`. A lathe gets `segmentCount` facets, and a thin rod fewer. */
export function tessellatePart(mesh: MeshArrays, part: Part, segmentCount: number): void {
  switch (part.kind) {
    case 'box':
    case 'ridge': {
      const [width, height, depth] = part.size;
      const top: Section = part.kind === 'box' ? [width, depth] : [width - 2 * part.hipLength, 0];
      return appendPrism(mesh, { origin: part.base, ...UPRIGHT_AXES }, height, [width, depth], top);
    }
    case 'beam': {
      const frame = createFrame(part.from, part.to);
      return appendPrism(mesh, frame, frame.length, [part.width, part.height], [part.width, part.height]);
    }
    case 'lathe':
      return appendRevolution(mesh, { origin: part.base, ...UPRIGHT_AXES }, part.profile, segmentCount);
    case 'rod': {
      const frame = createFrame(part.from, part.to);
      const profile: Profile = [
        [0, 0],
        [part.radius, 0],
        [part.radius, frame.length],
        [0, frame.length],
      ];
      return appendRevolution(mesh, frame, profile, Math.min(segmentCount, Math.ceil(4 + 3 * part.radius)));
    }
  }
}
