import { BufferAttribute, BufferGeometry } from 'three';
import { sumBy } from '@/lib/core/arithmetic';
/**
 * Joins indexed `parts` with the same attributes into one geometry, which takes one draw call. `parts`
 * must not be empty. three's `mergeGeometries` makes a call per index, which is slow without a JIT.
 */
export function mergeIndexedGeometries(parts: BufferGeometry[]): BufferGeometry {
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
