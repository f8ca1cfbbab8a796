import type { SiteLayout, SitePlot } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import type { CameraPose, Position } from '@/lib/scenes/cameraPose';
import type { SceneLabel } from '@/lib/scenes/layOutLabels';
import { fitPose, listCorners } from '@/lib/scenes/projects/studies/fitPose';
import { getCenter, placeModels } from '@/lib/scenes/projects/studies/placeModels';
import { formatDimensions } from './buildSitePlan';
import { FACILITY_LABELS } from './facilityLabels';

const ORIGIN: Position = [0, 0, 0];
const SITE_VIEW = { azimuthDeg: 0, elevationDeg: 50 };
const PLOT_VIEW = { azimuthDeg: 20, elevationDeg: 42 };

/** Returns the position in front of `plot` by `fraction` of its longer side. */
function getFrontPosition(layout: SiteLayout, plot: SitePlot, fraction: number): Position {
  const [x, , z] = getCenter(layout, plot);
  return [x, 0, z + plot.depth / 2 + fraction * Math.max(plot.width, plot.depth)];
}

/** Returns the pose that shows the plot of `focusedType`, or the whole site when there is no such plot. */
export function getSitePose(layout: SiteLayout, focusedType: FacilityType | null): CameraPose {
  const plot = layout.plots.find(({ type }) => type === focusedType);
  if (!plot) return fitPose(SITE_VIEW, ORIGIN, listCorners(ORIGIN, layout.widthM, layout.depthM));
  const { model, scale } = placeModels(layout, plot);
  const center = getCenter(layout, plot);
  return fitPose(PLOT_VIEW, center, [
    ...listCorners(center, plot.width, plot.depth),
    // Leaves room for the label, which perspective moves toward the edge of the picture.
    getFrontPosition(layout, plot, 0.2),
    getCenter(layout, plot, scale * model.bounds[1]),
  ]);
}

/** Returns a position in the green belt. A plot in the middle of a row is pinned behind its neighbor. */
function getPinPosition(layout: SiteLayout, plot: SitePlot): Position {
  const [x, , z] = getCenter(layout, plot);
  const edgeX = 0.44 * layout.widthM;
  switch (plot.type) {
    case 'sinterPlant':
    case 'stoves':
    case 'gasCleaning':
      return [-edgeX, 0, z];
    case 'pelletPlant':
      return [-edgeX, 0, z - 0.7 * plot.depth];
    case 'blastFurnace':
      return [edgeX, 0, z - plot.depth];
    case 'powerPlant':
      return [x, 0, 0.45 * layout.depthM];
    default:
      return [edgeX, 0, z];
  }
}

/** Returns the name and dimensions of the plot of `focusedType`, or without one a label for every plot. */
export function listSiteLabels(layout: SiteLayout, focusedType: FacilityType | null): SceneLabel[] {
  const focusedPlot = layout.plots.find(({ type }) => type === focusedType);
  if (focusedPlot) {
    const { type, width, depth } = focusedPlot;
    const title = `${FACILITY_LABELS[type].name} · ${formatDimensions(width, depth)}`;
    return [
      {
        id: type,
        title,
        anchor: getFrontPosition(layout, focusedPlot, 0),
        pinPosition: getFrontPosition(layout, focusedPlot, 0.06),
      },
    ];
  }
  const labels = layout.plots.map((plot) => ({
    id: plot.type,
    title: FACILITY_LABELS[plot.type].shortName,
    anchor: getCenter(layout, plot),
    pinPosition: getPinPosition(layout, plot),
  }));
  // A pin without room moves up the picture, so the nearest is placed first and the pins keep their order.
  return labels.sort((first, second) => second.pinPosition[2] - first.pinPosition[2]);
}
