import { Matrix4, Vector3 } from 'three';
import type { SiteLayout, SitePlot } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { InstancedSolid } from '@/lib/scenes/mergeSolids';
import { createCone, measureThickness } from '@/lib/scenes/solids';
import { buildPartGeometry } from './buildPartGeometry';
import { buildPlotOutline, buildSiteGround, listTrees } from './buildSiteGround';
import { placeModels } from './placeModels';

const GROUND_SEGMENT_COUNT = 6;
/** Repeated models are drawn smaller, so they lose their thinnest members and some facets. */
const DETAIL_LEVELS = [
  { maxModelCount: 1, segmentCount: 14, minThickness: 0 },
  { maxModelCount: 3, segmentCount: 8, minThickness: 0.9 },
  { maxModelCount: Infinity, segmentCount: 6, minThickness: 3.1 },
];

/** Returns the models on `plot`, in metres from the center of the site. */
export function buildPlotGeometry(layout: SiteLayout, plot: SitePlot): InstancedSolid[] {
  const { model, centers, isRotated, scale, lengthScale } = placeModels(layout, plot);
  const [{ segmentCount, minThickness }] = DETAIL_LEVELS.filter(
    (level) => centers.length <= level.maxModelCount,
  );
  const parts = model.parts.filter((part) => measureThickness(part) >= minThickness);
  const matrices = centers.map((center) =>
    new Matrix4()
      .makeRotationY(isRotated ? Math.PI / 2 : 0)
      .scale(new Vector3(lengthScale, scale, scale))
      .setPosition(...center),
  );
  return buildPartGeometry(parts, segmentCount, matrices);
}

/** Returns the ground of `layout`, in metres from the center of the site. */
export function buildGroundGeometry(layout: SiteLayout): InstancedSolid[] {
  const treeMatrices = listTrees(layout).map(({ base, radiusM, heightM }) =>
    new Matrix4().makeScale(radiusM, heightM, radiusM).setPosition(base[0], base[1], base[2]),
  );
  return [
    ...buildPartGeometry(buildSiteGround(layout), GROUND_SEGMENT_COUNT),
    ...buildPartGeometry([createCone('tree', [0, 0, 0], 1, 1)], GROUND_SEGMENT_COUNT, treeMatrices),
  ];
}

export function buildOutlineGeometry(layout: SiteLayout, plot: SitePlot): InstancedSolid[] {
  return buildPartGeometry(buildPlotOutline(layout, plot), GROUND_SEGMENT_COUNT);
}
