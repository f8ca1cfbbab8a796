import { BufferAttribute, BufferGeometry, type Color } from 'three';

/**
 * Flat vertex arrays that many parts append to. A scene has up to a thousand parts, and creating,
 * transforming and merging a three.js geometry for each is too slow without a JIT compiler.
 */
export interface MeshArrays {
  positions: number[];
  normals: number[];
  indexes: number[];
}

export function createGeometry({ positions, normals, indexes }: MeshArrays): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(new Float32Array(positions), 3))
    .setAttribute('normal', new BufferAttribute(new Float32Array(normals), 3))
    .setIndex(new BufferAttribute(new Uint32Array(indexes), 1));
}

/** Repeats the red, green and blue of `color` through `values`. Each copy doubles the filled length. */
export function fillColor(values: Float32Array, color: Color): void {
  color.toArray(values);
  for (let length = 3; length < values.length; length *= 2) values.copyWithin(length, 0, length);
}
