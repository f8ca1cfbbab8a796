import { BufferAttribute, Color, Matrix4, type BufferGeometry } from 'three';
import type { InstancedSolid } from '@/components/viewport/SolidMesh';
import { buildRecord, getKeys } from '@/lib/core/records';
import { createGeometry, fillColor, type MeshArrays } from '@/lib/scenes/meshArrays';
import { PART_COLORS, type Part, type PartColor } from './parts';
import { tessellatePart } from './tessellatePart';

const LINEAR_COLORS = buildRecord(getKeys(PART_COLORS), (name) => new Color(PART_COLORS[name]));
const UNLIT_COLORS: readonly PartColor[] = ['highlight', 'hotMetal', 'hotMetalBright'];

function tessellateParts(parts: readonly Part[], segmentCount: number): BufferGeometry {
  const mesh: MeshArrays = { positions: [], normals: [], indexes: [] };
  const offsets = [0];
  for (const part of parts) {
    tessellatePart(mesh, part, segmentCount);
    offsets.push(mesh.positions.length);
  }
  const colors = new Float32Array(mesh.positions.length);
  parts.forEach((part, index) =>
    fillColor(colors.subarray(offsets[index], offsets[index + 1]), LINEAR_COLORS[part.color]),
  );
  return createGeometry(mesh).setAttribute('color', new BufferAttribute(colors, 3));
}

/** Returns one solid for each finish that `parts` use, with one copy for each of `matrices`. */
export function buildPartGeometry(
  parts: readonly Part[],
  segmentCount: number,
  matrices: readonly Matrix4[] = [new Matrix4()],
): InstancedSolid[] {
  return (['matte', 'unlit'] as const).flatMap((finish) => {
    const finishParts = parts.filter((part) => UNLIT_COLORS.includes(part.color) === (finish === 'unlit'));
    return finishParts.length > 0
      ? [{ finish, geometry: tessellateParts(finishParts, segmentCount), matrices }]
      : [];
  });
}
