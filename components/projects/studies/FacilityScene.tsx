import type { ReactElement } from 'react';
import { InstancedSolidMeshes } from '@/components/viewport/SolidMesh';
import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildFacilityGeometry } from '@/lib/scenes/projects/studies/buildFacilityGeometry';

export default function FacilityScene({ type, count, size }: FacilitySize): ReactElement {
  return <InstancedSolidMeshes meshes={buildFacilityGeometry({ type, count, size })} />;
}
