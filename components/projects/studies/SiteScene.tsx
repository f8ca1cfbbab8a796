import { useDeferredValue, type ReactElement } from 'react';
import { InstancedSolidMeshes } from '@/components/viewport/SolidMesh';
import type { SiteLayout, SitePlot } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import {
  buildGroundGeometry,
  buildOutlineGeometry,
  buildPlotGeometry,
} from '@/lib/scenes/projects/studies/buildSiteGeometry';

function GroundMeshes({ layout }: { layout: SiteLayout }): ReactElement {
  return <InstancedSolidMeshes meshes={buildGroundGeometry(layout)} />;
}

function PlotMeshes({ layout, plot }: { layout: SiteLayout; plot: SitePlot }): ReactElement {
  return <InstancedSolidMeshes meshes={buildPlotGeometry(layout, plot)} />;
}

function OutlineMeshes({ layout, plot }: { layout: SiteLayout; plot: SitePlot }): ReactElement {
  return <InstancedSolidMeshes meshes={buildOutlineGeometry(layout, plot)} />;
}

interface SiteSceneProps {
  layout: SiteLayout;
  /** The plot that is outlined. */
  focusedType: FacilityType | null;
}

/** The site is built in a deferred render, which can yield to input after each plot. */
export default function SiteScene(props: SiteSceneProps): ReactElement | null {
  const layout = useDeferredValue<SiteLayout | null>(props.layout, null);
  if (!layout) return null;
  const focusedPlot = layout.plots.find(({ type }) => type === props.focusedType);
  return (
    <>
      <GroundMeshes layout={layout} />
      {layout.plots.map((plot) => (
        <PlotMeshes key={plot.type} layout={layout} plot={plot} />
      ))}
      {focusedPlot && <OutlineMeshes layout={layout} plot={focusedPlot} />}
    </>
  );
}
