import type { SiteLayout, SitePlot } from '@/lib/engine/project/calculateSiteLayout';
import type { Position } from '@/lib/scenes/cameraPose';
import { buildPartGeometry, type PartMesh } from './buildPartGeometry';
import { buildSiteGround } from './buildSiteGround';
import type { Part } from './parts';
import { placeModels } from './placeModels';

const TREE_SEGMENT_COUNT = 6;
/** Repeated models are drawn smaller, so they lose their thinnest members and some facets. */
const DETAIL_LEVELS = [
  { maxModelCount: 1, segmentCount: 14, minThickness: 0 },
  { maxModelCount: 3, segmentCount: 8, minThickness: 0.9 },
  { maxModelCount: Infinity, segmentCount: 6, minThickness: 3.1 },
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

/** Returns the models on `plot`, in metres from the center of the site. */
export function buildPlotGeometry(layout: SiteLayout, plot: SitePlot): PartMesh[] {
  const { model, centers, isRotated, scale, lengthScale } = placeModels(layout, plot);
  const [{ segmentCount, minThickness }] = DETAIL_LEVELS.filter(
    (level) => centers.length <= level.maxModelCount,
  );
  const parts = model.parts.filter((part) => measureThickness(part) >= minThickness);
  // Offsets are in the model's own coordinates, to which the mesh applies its scale and rotation.
  const offsets = centers.map(([x, , z]): Position =>
    isRotated ? [-z / lengthScale, 0, x / scale] : [x / lengthScale, 0, z / scale],
  );
  return buildPartGeometry(parts, segmentCount, offsets).map((mesh) => ({
    ...mesh,
    scale: [lengthScale, scale, scale],
    rotation: [0, isRotated ? Math.PI / 2 : 0, 0],
  }));
}

/** Returns the ground of `layout`, in metres from the center of the site. */
export function buildGroundGeometry(layout: SiteLayout): PartMesh[] {
  return buildPartGeometry(buildSiteGround(layout), TREE_SEGMENT_COUNT);
}
