import type { Rectangle, SiteLayout, SitePlot } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { Position } from '@/lib/scenes/cameraPose';
import { buildFacilityModel } from '@/lib/scenes/projects/studies/models/buildFacilityModel';
import { BED_MATERIALS } from '@/lib/scenes/projects/studies/models/buildYardModel';
import type { FacilityModel } from '@/lib/scenes/projects/studies/models/facilityModel';

/** Keeps the site within the triangle budget of a scene. */
const MAX_MODEL_COUNT = 8;
const CELL_FILL_FRACTION = 0.96;
const MAX_HEIGHT_PER_SITE_WIDTH = 0.15;

interface Grid {
  columnCount: number;
  rowCount: number;
  /** Whether the models are turned a quarter turn, to face positive x. */
  isRotated: boolean;
  /** Site metres per model unit. Models are enlarged to fill their plots, so that they are legible. */
  scale: number;
}

interface ModelPlacement extends Pick<Grid, 'isRotated' | 'scale'> {
  model: FacilityModel;
  centers: Position[];
  /** The scale along the model's own x axis. Stockpile beds are stretched to the length of their plot. */
  lengthScale: number;
}

/** Returns the center of `rectangle` at height `y` in scene coordinates, whose origin is the center of the site. */
export function getCenter(layout: SiteLayout, rectangle: Rectangle, y = 0): Position {
  return [
    rectangle.x + (rectangle.width - layout.widthM) / 2,
    y,
    rectangle.y + (rectangle.depth - layout.depthM) / 2,
  ];
}

function findLargestGrid(
  plot: Rectangle,
  modelCount: number,
  { bounds: [width, , depth] }: FacilityModel,
): Grid {
  const grids = Array.from({ length: modelCount }, (_, index) => index + 1).flatMap((columnCount) =>
    [false, true].map((isRotated) => {
      const rowCount = Math.ceil(modelCount / columnCount);
      const [cellWidth, cellDepth] = isRotated ? [depth, width] : [width, depth];
      const scale = Math.min(plot.width / columnCount / cellWidth, plot.depth / rowCount / cellDepth);
      return { columnCount, rowCount, isRotated, scale: CELL_FILL_FRACTION * scale };
    }),
  );
  return grids.reduce((largest, grid) => (grid.scale > largest.scale ? grid : largest));
}

/** Arranges one model per unit inside `plot`. One yard model holds several beds. */
export function placeModels(layout: SiteLayout, plot: SitePlot): ModelPlacement {
  const model = buildFacilityModel(plot);
  const isYard = plot.type === 'rawMaterialYard';
  const unitsPerModel = isYard ? BED_MATERIALS.length : 1;
  const modelCount = Math.min(MAX_MODEL_COUNT, Math.ceil(plot.count / unitsPerModel));
  const { columnCount, rowCount, isRotated, scale } = findLargestGrid(plot, modelCount, model);
  const [width, depth] = [plot.width / columnCount, plot.depth / rowCount];
  const centers = Array.from({ length: modelCount }, (_, index) =>
    getCenter(layout, {
      x: plot.x + (index % columnCount) * width,
      y: plot.y + Math.floor(index / columnCount) * depth,
      width,
      depth,
    }),
  );
  const [modelWidth, modelHeight] = model.bounds;
  const limitedScale = Math.min(scale, (MAX_HEIGHT_PER_SITE_WIDTH * layout.widthM) / modelHeight);
  const lengthScale = isYard ? (CELL_FILL_FRACTION * (isRotated ? depth : width)) / modelWidth : limitedScale;
  return { model, centers, isRotated, scale: limitedScale, lengthScale };
}
