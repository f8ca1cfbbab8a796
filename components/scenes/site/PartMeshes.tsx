import type { ReactElement } from 'react';
import { SolidMesh } from '@/components/scenes/SolidMesh';
import type { PartMesh } from './buildPartGeometry';

export function PartMeshes({ meshes }: { meshes: readonly PartMesh[] }): ReactElement {
  return (
    <>
      {meshes.map((mesh, index) => (
        <SolidMesh key={index} {...mesh} />
      ))}
    </>
  );
}
