import { mergeParts } from '@/components/scenes/geometry/solids';
import type { SiteLayout, SitePlot } from '@/lib/engine/project/calculateSiteLayout';
import { buildPartGeometry, type FinishGeometry } from './buildPartGeometry';
import { buildSiteGround } from './buildSiteGround';
import type { Part } from './parts';
import { placeModels } from './placeModels';

const TREE_SEGMENT_COUNT = 6;
/** Repeated models are drawn smaller, so they lose their thinnest members and some facets. */
const DETAIL_LEVELS = [
  { maxModelCount: 1, segmentCount: 14, minThickness: 0 },
  { maxModelCount: 3, segmentCount: 8, minThickness: 0.9 },
  { maxModelCount: Infinity, segmentCount: 6, minThickness: 2.7 },
];

/** Returns the width of `part` in model units, as seen across its length. */
function measureThickness(part: Part): number {
  switch (part.kind) {
    case 'box':
    case 'ridge':
      return [...part.size].sort((first, second) => first - second)[1];
    case 'lathe':
      return 2 * Math.max(...part.profile.map(([radius]) => radius));
    case 'rod':
      return 2 * part.radius;
    case 'beam':
      return Math.max(part.width, part.height);
  }
}

function buildPlotGeometry(layout: SiteLayout, plot: SitePlot): FinishGeometry[] {
  const { model, centers, isRotated, scale, lengthScale } = placeModels(layout, plot);
  const [{ segmentCount, minThickness }] = DETAIL_LEVELS.filter(
    (level) => centers.length <= level.maxModelCount,
  );
  const parts = model.parts.filter((part) => measureThickness(part) >= minThickness);
  return buildPartGeometry(parts, segmentCount).map(({ finish, geometry }) => {
    geometry.scale(lengthScale, scale, scale);
    if (isRotated) geometry.rotateY(Math.PI / 2);
    return { finish, geometry: mergeParts(centers.map((center) => geometry.clone().translate(...center))) };
  });
}

/** Returns the ground of `layout` and the models on its plots, in metres from the center of the site. */
export function buildSiteGeometry(layout: SiteLayout): FinishGeometry[] {
  return [
    ...buildPartGeometry(buildSiteGround(layout), TREE_SEGMENT_COUNT),
    ...layout.plots.flatMap((plot) => buildPlotGeometry(layout, plot)),
  ];
}
