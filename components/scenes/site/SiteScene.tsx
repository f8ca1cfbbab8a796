import { useDeferredValue, type ReactElement } from 'react';
import type { SiteLayout, SitePlot } from '@/lib/engine/project/calculateSiteLayout';
import { buildGroundGeometry, buildPlotGeometry } from './buildSiteGeometry';
import { PartMeshes } from './PartMeshes';

function GroundMeshes({ layout }: { layout: SiteLayout }): ReactElement {
  return <PartMeshes meshes={buildGroundGeometry(layout)} />;
}

function PlotMeshes({ layout, plot }: { layout: SiteLayout; plot: SitePlot }): ReactElement {
  return <PartMeshes meshes={buildPlotGeometry(layout, plot)} />;
}

/** A changed `layout` is rebuilt in a deferred render, which can yield to input after each plot. */
export default function SiteScene(props: { layout: SiteLayout }): ReactElement {
  const layout = useDeferredValue(props.layout);
  return (
    <>
      <GroundMeshes layout={layout} />
      {layout.plots.map((plot) => (
        <PlotMeshes key={plot.type} layout={layout} plot={plot} />
      ))}
    </>
  );
}
