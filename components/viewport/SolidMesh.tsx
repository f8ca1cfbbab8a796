import type { ThreeElements } from '@react-three/fiber';
import type { ReactElement } from 'react';
import { DoubleSide, type BufferGeometry, type InstancedMesh, type Matrix4 } from 'three';
import { useDisposal } from './useDisposal';

interface Solid {
  /** A geometry with vertex colors. It is disposed when replaced or unmounted. */
  geometry: BufferGeometry;
  /** `unlit` shows the vertex colors unchanged, for glowing material and markings. */
  finish?: 'matte' | 'metal' | 'unlit';
}

export interface InstancedSolid extends Solid {
  /** One transformation for each copy of `geometry`. */
  matrices: readonly Matrix4[];
}

function SolidMaterial({ finish = 'matte' }: Pick<Solid, 'finish'>): ReactElement {
  switch (finish) {
    case 'matte':
      return <meshLambertMaterial vertexColors side={DoubleSide} />;
    case 'metal':
      return <meshPhongMaterial vertexColors side={DoubleSide} specular="#353D49" shininess={26} />;
    case 'unlit':
      return <meshBasicMaterial vertexColors side={DoubleSide} />;
  }
}

/** Draws `geometry` in one draw call. */
export function SolidMesh({
  geometry,
  finish,
  ...meshProps
}: Omit<ThreeElements['mesh'], 'geometry'> & Solid): ReactElement {
  useDisposal(geometry);
  return (
    <mesh geometry={geometry} frustumCulled={false} {...meshProps}>
      <SolidMaterial finish={finish} />
    </mesh>
  );
}

/** Draws every copy of `geometry` in one draw call. */
export function InstancedSolidMesh({ geometry, finish, matrices }: InstancedSolid): ReactElement {
  useDisposal(geometry);

  function setInstanceMatrices(mesh: InstancedMesh | null): void {
    if (!mesh) return;
    matrices.forEach((matrix, index) => mesh.setMatrixAt(index, matrix));
    mesh.instanceMatrix.needsUpdate = true;
  }

  return (
    <instancedMesh
      key={matrices.length}
      ref={setInstanceMatrices}
      args={[undefined, undefined, matrices.length]}
      geometry={geometry}
      frustumCulled={false}
    >
      <SolidMaterial finish={finish} />
    </instancedMesh>
  );
}
