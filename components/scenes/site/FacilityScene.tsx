import type { ReactElement } from 'react';
import { SolidMesh } from '@/components/scenes/SolidMesh';
import type { FacilitySize } from '@/lib/engine/project/facilityTypes';
import { buildFacilityGeometry } from './buildFacilityGeometry';

export default function FacilityScene({ type, count, size }: FacilitySize): ReactElement {
  return (
    <>
      {buildFacilityGeometry({ type, count, size }).map((mesh, index) => (
        <SolidMesh key={index} {...mesh} />
      ))}
    </>
  );
}
