import { BufferAttribute, Color, type BufferGeometry, type Matrix4 } from 'three';
import { createSolidGeometry } from './createSolidGeometry';
import { mergeIndexedGeometries } from './mergeGeometries';
import { SCENE_COLORS, type SceneColor } from './sceneColors';
import type { Solid } from './solids';

export interface SolidGeometry {
  /** A geometry with vertex colors. It is disposed when replaced or unmounted. */
  geometry: BufferGeometry;
  /** `unlit` shows the vertex colors unchanged, for glowing material and markings. */
  finish?: 'matte' | 'metal' | 'unlit';
}

export interface InstancedSolid extends SolidGeometry {
  /** One transformation for each copy of `geometry`. */
  matrices: readonly Matrix4[];
}

/** Sets every vertex of `geometry` to `color`. Each copy doubles the filled length of the array. */
export function paintGeometry(geometry: BufferGeometry, color: SceneColor): BufferGeometry {
  const colors = new Float32Array(geometry.getAttribute('position').count * 3);
  new Color(SCENE_COLORS[color]).toArray(colors);
  for (let length = 3; length < colors.length; length *= 2) colors.copyWithin(length, 0, length);
  return geometry.deleteAttribute('uv').setAttribute('color', new BufferAttribute(colors, 3));
}

/** Returns `solids` as one geometry with vertex colors. A full circle has `segmentCount` facets. */
export function mergeSolids(solids: readonly Solid[], segmentCount = 24): BufferGeometry {
  const geometries = solids.map((solid) => {
    const geometry = paintGeometry(createSolidGeometry(solid, segmentCount), solid.color);
    return solid.matrix ? geometry.applyMatrix4(solid.matrix) : geometry;
  });
  return mergeIndexedGeometries(geometries);
}
