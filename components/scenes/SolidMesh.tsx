import type { ThreeElements } from '@react-three/fiber';
import type { ReactElement } from 'react';
import { DoubleSide, type BufferGeometry } from 'three';
import { useDisposal } from './useDisposal';

type SolidMeshProps = Omit<ThreeElements['mesh'], 'geometry'> & {
  /** A geometry with vertex colors. It is disposed when replaced or unmounted. */
  geometry: BufferGeometry;
  /** `unlit` shows the vertex colors unchanged, for glowing material and markings. */
  finish?: 'matte' | 'metal' | 'unlit';
};

/** Draws `geometry` in one draw call. */
export function SolidMesh({ geometry, finish = 'matte', ...meshProps }: SolidMeshProps): ReactElement {
  useDisposal(geometry);
  return (
    <mesh geometry={geometry} {...meshProps}>
      {finish === 'matte' && <meshLambertMaterial vertexColors side={DoubleSide} />}
      {finish === 'metal' && (
        <meshPhongMaterial vertexColors side={DoubleSide} specular="#353D49" shininess={26} />
      )}
      {finish === 'unlit' && <meshBasicMaterial vertexColors side={DoubleSide} />}
    </mesh>
  );
}
