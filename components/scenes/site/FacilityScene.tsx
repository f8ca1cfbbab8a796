import type { ReactElement } from 'react';
import type { FacilitySize } from '@/lib/engine/project/facilityTypes';
import { buildFacilityGeometry } from './buildFacilityGeometry';
import { PartMeshes } from './PartMeshes';

export default function FacilityScene({ type, count, size }: FacilitySize): ReactElement {
  return <PartMeshes meshes={buildFacilityGeometry({ type, count, size })} />;
}
