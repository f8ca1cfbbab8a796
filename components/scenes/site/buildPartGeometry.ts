import { BufferAttribute, BufferGeometry, Color } from 'three';
import type { Position } from '@/lib/scenes/cameraPose';
import { PART_COLORS, type Part, type PartColor } from './parts';
import { tessellatePart, type MeshArrays } from './tessellatePart';

const UNLIT_COLORS: readonly PartColor[] = ['hotMetal', 'hotMetalBright'];

/** The props of a `SolidMesh`. */
export interface PartMesh {
  finish: 'matte' | 'unlit';
  geometry: BufferGeometry;
  scale?: Position | number;
  rotation?: Position;
}

function repeatAttribute(values: readonly number[], copyCount: number): BufferAttribute {
  const array = new Float32Array(values.length * copyCount);
  for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) array.set(values, copyIndex * values.length);
  return new BufferAttribute(array, 3);
}

function createGeometry(
  parts: readonly Part[],
  segmentCount: number,
  offsets: readonly Position[],
): BufferGeometry {
  const mesh: MeshArrays = { positions: [], normals: [], indexes: [] };
  const colors: number[] = [];
  for (const part of parts) {
    tessellatePart(mesh, part, segmentCount);
    const { r, g, b } = new Color(PART_COLORS[part.color]);
    while (colors.length < mesh.positions.length) colors.push(r, g, b);
  }

  const positions = new Float32Array(mesh.positions.length * offsets.length);
  const indexes = new Uint32Array(mesh.indexes.length * offsets.length);
  for (const [copyIndex, offset] of offsets.entries()) {
    const start = copyIndex * mesh.positions.length;
    positions.set(
      mesh.positions.map((value, index) => value + offset[index % 3]),
      start,
    );
    indexes.set(
      mesh.indexes.map((vertex) => vertex + start / 3),
      copyIndex * mesh.indexes.length,
    );
  }
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', repeatAttribute(mesh.normals, offsets.length))
    .setAttribute('color', repeatAttribute(colors, offsets.length))
    .setIndex(new BufferAttribute(indexes, 1));
}

/** Returns one mesh for each finish that `parts` use. It holds a copy of them at each of `offsets`. */
export function buildPartGeometry(
  parts: readonly Part[],
  segmentCount: number,
  offsets: readonly Position[] = [[0, 0, 0]],
): PartMesh[] {
  return (['matte', 'unlit'] as const).flatMap((finish) => {
    const finishParts = parts.filter((part) => UNLIT_COLORS.includes(part.color) === (finish === 'unlit'));
    return finishParts.length > 0
      ? [{ finish, geometry: createGeometry(finishParts, segmentCount, offsets) }]
      : [];
  });
}
