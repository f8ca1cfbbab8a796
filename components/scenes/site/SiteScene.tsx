import type { ReactElement } from 'react';
import { SolidMesh } from '@/components/scenes/SolidMesh';
import type { SiteLayout } from '@/lib/engine/project/calculateSiteLayout';
import { buildSiteGeometry } from './buildSiteGeometry';

export default function SiteScene({ layout }: { layout: SiteLayout }): ReactElement {
  return (
    <>
      {buildSiteGeometry(layout).map((mesh, index) => (
        <SolidMesh key={index} {...mesh} />
      ))}
    </>
  );
}
