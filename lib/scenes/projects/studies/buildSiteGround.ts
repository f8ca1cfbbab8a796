import type { Rectangle, SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { Position } from '@/lib/scenes/cameraPose';
import type { SceneColor } from '@/lib/scenes/sceneColors';
import { createBox, type Solid } from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import { getCenter } from './placeModels';

/** The height between flat layers as a fraction of the site's depth. It exceeds a 16-bit depth step. */
const LAYER_FRACTION = 0.0012;
/** The width of a plot's outline as a fraction of its longer side. */
const OUTLINE_FRACTION = 0.006;
const TREES_PER_SITE_DEPTH = 30;
const TREE_ROW_COUNT = 3;
/** Multiples of it, modulo 1, scatter evenly and repeatably. */
const GOLDEN_RATIO = 1.618034;

/** Returns the part of `corridor` that covers the fractions `along` of its length and `across` of its width. */
function sliceCorridor(corridor: Rectangle, along: [number, number], across: [number, number]): Rectangle {
  const [[left, right], [top, bottom]] = corridor.width > corridor.depth ? [along, across] : [across, along];
  return {
    x: corridor.x + left * corridor.width,
    y: corridor.y + top * corridor.depth,
    width: (right - left) * corridor.width,
    depth: (bottom - top) * corridor.depth,
  };
}

interface Tree {
  base: Position;
  radiusM: number;
  heightM: number;
}

function listStripTrees(layout: SiteLayout, strip: Rectangle): Tree[] {
  const spacingM = layout.depthM / TREES_PER_SITE_DEPTH;
  const radiusM = Math.min(0.4 * spacingM, Math.min(strip.width, strip.depth) / 6);
  const treeCount = TREE_ROW_COUNT * Math.ceil(Math.max(strip.width, strip.depth) / spacingM);
  return distributeEvenly(treeCount, 0.02, 0.98).map((along, index) => {
    const across = 0.17 + 0.66 * ((index * GOLDEN_RATIO) % 1);
    const base = getCenter(layout, sliceCorridor(strip, [along, along], [across, across]));
    return { base, radiusM, heightM: radiusM * (1.7 + 0.3 * (index % 3)) };
  });
}

export function listTrees(layout: SiteLayout): Tree[] {
  return layout.greenBelt.flatMap((strip) => listStripTrees(layout, strip));
}

/** Returns the plots, roads, railways and green belt of `layout`, to scale. The plots' tops are at y = 0. */
export function buildSiteGround(layout: SiteLayout): Solid[] {
  const layerM = LAYER_FRACTION * layout.depthM;
  const createSlab = (
    color: SceneColor,
    rectangle: Rectangle,
    bottomLayer: number,
    topLayer: number,
  ): Solid =>
    createBox(color, getCenter(layout, rectangle, bottomLayer * layerM), [
      rectangle.width,
      (topLayer - bottomLayer) * layerM,
      rectangle.depth,
    ]);
  const buildTrain = (railway: Rectangle, color: SceneColor): Solid[] =>
    distributeEvenly(12, 0.3, 0.74).map((along) =>
      createSlab(color, sliceCorridor(railway, [along, along + 0.034], [0.54, 0.86]), 0, 5),
    );
  return [
    ...layout.greenBelt.map((strip) => createSlab('grass', strip, -12, 0)),
    ...layout.plots.map((plot) => createSlab('plot', plot, -3, 0)),
    ...layout.roads.flatMap((road) => [
      createSlab('road', road, -3, -2),
      createSlab('steel', sliceCorridor(road, [0.02, 0.98], [0.46, 0.54]), -2, -1),
    ]),
    ...layout.railways.flatMap((railway) => [
      createSlab('ballast', railway, -3, -1),
      ...[0.24, 0.64].map((across) =>
        createSlab('slag', sliceCorridor(railway, [0, 1], [across, across + 0.12]), -1, 0),
      ),
    ]),
    ...buildTrain(layout.railways[0], 'ore'),
    ...buildTrain(layout.railways[layout.railways.length - 1], 'hotMetal'),
  ];
}

/** Returns four strips along the edges of `plot`. Their width suits the view that shows the whole plot. */
export function buildPlotOutline(layout: SiteLayout, plot: Rectangle): Solid[] {
  const stripM = OUTLINE_FRACTION * Math.max(plot.width, plot.depth);
  const heightM = 2 * LAYER_FRACTION * layout.depthM;
  const [x, , z] = getCenter(layout, plot);
  return [-0.5, 0.5].flatMap((side) => [
    createBox('highlight', [x, 0, z + side * plot.depth], [plot.width + stripM, heightM, stripM]),
    createBox('highlight', [x + side * plot.width, 0, z], [stripM, heightM, plot.depth + stripM]),
  ]);
}
