import type { ReactElement } from 'react';
import { InstancedSolidMesh, type InstancedSolid } from '@/components/viewport/SolidMesh';

export function PartMeshes({ meshes }: { meshes: readonly InstancedSolid[] }): ReactElement[] {
  return meshes.map((mesh, index) => <InstancedSolidMesh key={index} {...mesh} />);
}
