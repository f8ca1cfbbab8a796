import { BufferAttribute, BufferGeometry, Color } from 'three';
import { buildRecord, getKeys } from '@/lib/engine/records';
import type { Position } from '@/lib/scenes/cameraPose';
import { PART_COLORS, type Part, type PartColor } from './parts';
import { tessellatePart, type MeshArrays } from './tessellatePart';

const LINEAR_COLORS = buildRecord(getKeys(PART_COLORS), (name) => new Color(PART_COLORS[name]));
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

function repeatPositions(positions: readonly number[], offsets: readonly Position[]): BufferAttribute {
  const array = new Float32Array(positions.length * offsets.length);
  offsets.forEach(([x, y, z], copyIndex) => {
    const start = copyIndex * positions.length;
    for (let index = 0; index < positions.length; index += 3) {
      array[start + index] = positions[index] + x;
      array[start + index + 1] = positions[index + 1] + y;
      array[start + index + 2] = positions[index + 2] + z;
    }
  });
  return new BufferAttribute(array, 3);
}

function repeatIndexes({ indexes, positions }: MeshArrays, copyCount: number): BufferAttribute {
  const vertexCount = positions.length / 3;
  const array = new Uint32Array(indexes.length * copyCount);
  array.set(indexes);
  for (let index = indexes.length; index < array.length; index += 1)
    array[index] = array[index - indexes.length] + vertexCount;
  return new BufferAttribute(array, 1);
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
    const { r, g, b } = LINEAR_COLORS[part.color];
    while (colors.length < mesh.positions.length) colors.push(r, g, b);
  }

  return new BufferGeometry()
    .setAttribute('position', repeatPositions(mesh.positions, offsets))
    .setAttribute('normal', repeatAttribute(mesh.normals, offsets.length))
    .setAttribute('color', repeatAttribute(colors, offsets.length))
    .setIndex(repeatIndexes(mesh, offsets.length));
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
