import type { ReactElement } from 'react';
import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildFacilityGeometry } from '@/lib/scenes/projects/studies/buildFacilityGeometry';
import { PartMeshes } from './PartMeshes';

export default function FacilityScene({ type, count, size }: FacilitySize): ReactElement {
  return <PartMeshes meshes={buildFacilityGeometry({ type, count, size })} />;
}
