import type { ThreeElements } from '@react-three/fiber';
import type { ReactElement } from 'react';
import { DoubleSide, type InstancedMesh } from 'three';
import type { InstancedSolid, SolidGeometry } from '@/lib/scenes/mergeSolids';
import { useDisposal } from './useDisposal';

function SolidMaterial({ finish = 'matte' }: Pick<SolidGeometry, 'finish'>): ReactElement {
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
}: Omit<ThreeElements['mesh'], 'geometry'> & SolidGeometry): ReactElement {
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

export function InstancedSolidMeshes({ meshes }: { meshes: readonly InstancedSolid[] }): ReactElement[] {
  return meshes.map((mesh, index) => <InstancedSolidMesh key={index} {...mesh} />);
}
