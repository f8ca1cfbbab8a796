import { Vector3, type Vector3Like } from 'three';
import type { Position } from '@/lib/scenes/cameraPose';
import type { MeshArrays } from '@/lib/scenes/meshArrays';
import type { Part, Profile } from './parts';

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
/** The four bottom corners of a prism and its four top corners, each counterclockwise from above. */
const CORNER_SIGNS = [0, 1].flatMap((y) => [
  { x: 1, y, z: 1 },
  { x: 1, y, z: -1 },
  { x: -1, y, z: -1 },
  { x: -1, y, z: 1 },
]);
/** Indexes into `CORNER_SIGNS`, counterclockwise from outside. */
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
  const { origin, xAxis, yAxis, zAxis } = frame;
  const corners = CORNER_SIGNS.map((signs) => {
    const section = signs.y === 0 ? bottom : top;
    const x = (signs.x * section[0]) / 2;
    const y = signs.y * length;
    const z = (signs.z * section[1]) / 2;
    return {
      x: origin[0] + x * xAxis.x + y * yAxis.x + z * zAxis.x,
      y: origin[1] + x * xAxis.y + y * yAxis.y + z * zAxis.y,
      z: origin[2] + x * xAxis.z + y * yAxis.z + z * zAxis.z,
    };
  });
  const normal = new Vector3();
  const diagonal = new Vector3();
  for (const face of PRISM_FACES) {
    const a = corners[face[0]];
    const b = corners[face[1]];
    const c = corners[face[2]];
    const d = corners[face[3]];
    const { x, y, z } = normal.subVectors(c, a).cross(diagonal.subVectors(d, b)).normalize();
    const first = mesh.positions.length / 3;
    mesh.positions.push(a.x, a.y, a.z, b.x, b.y, b.z, c.x, c.y, c.z, d.x, d.y, d.z);
    mesh.normals.push(x, y, z, x, y, z, x, y, z, x, y, z);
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

/** Returns `count` unit vectors at equal angles in the plane across the `yAxis` of a frame. */
function listSpokes({ xAxis, zAxis }: Frame, count: number): Vector3Like[] {
  const spokes: Vector3Like[] = [];
  for (let index = 1; index <= count; index += 1) {
    const cosine = Math.cos((2 * Math.PI * index) / count);
    const sine = Math.sin((2 * Math.PI * index) / count);
    spokes.push({
      x: cosine * xAxis.x + sine * zAxis.x,
      y: cosine * xAxis.y + sine * zAxis.y,
      z: cosine * xAxis.z + sine * zAxis.z,
    });
  }
  return spokes;
}

function appendRevolution(mesh: MeshArrays, frame: Frame, profile: Profile, segmentCount: number): void {
  const { positions, normals, indexes } = mesh;
  const { origin, yAxis } = frame;
  const spokes = listSpokes(frame, segmentCount);
  for (const strip of listSmoothStrips(profile)) {
    const first = positions.length / 3;
    for (const { radius, y: height, normalAngleRad } of strip) {
      const centerX = origin[0] + height * yAxis.x;
      const centerY = origin[1] + height * yAxis.y;
      const centerZ = origin[2] + height * yAxis.z;
      const outward = Math.cos(normalAngleRad);
      const along = Math.sin(normalAngleRad);
      const alongX = along * yAxis.x;
      const alongY = along * yAxis.y;
      const alongZ = along * yAxis.z;
      for (let index = 0; index < segmentCount; index += 1) {
        const { x, y, z } = spokes[index];
        positions.push(centerX + radius * x, centerY + radius * y, centerZ + radius * z);
        normals.push(outward * x + alongX, outward * y + alongY, outward * z + alongZ);
      }
    }
    for (let offset = 0; offset < (strip.length - 1) * segmentCount; offset += 1) {
      const vertex = first + offset;
      const neighbor = (offset + 1) % segmentCount === 0 ? vertex + 1 - segmentCount : vertex + 1;
      indexes.push(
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
