import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { FacilitySize, FacilityType } from './facilityTypes';

const M2_PER_HECTARE = 10_000;

/** Plot rows from the receiving sidings to the dispatch sidings, each from left to right. */
const PLOT_ROWS: readonly (readonly FacilityType[])[] = [
  ['rawMaterialYard'],
  ['sinterPlant', 'pelletPlant', 'cokeOvens'],
  ['stoves', 'blastFurnace', 'castHouse'],
  ['gasCleaning', 'powerPlant', 'waterTreatment'],
];

// Widths as fractions of the side of a square with the total plot area. Evidence level: practice.
const ROAD_WIDTH_FRACTION = 0.04;
const RAIL_WIDTH_FRACTION = 0.04;
const ROW_WIDTH_FRACTION = 0.95;
const MIN_GREEN_BELT_FRACTION = 0.02;

/** A rectangle in metres from the site's corner. `y` increases in the direction of material flow. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  depth: number;
}

interface PlotRequest extends FacilitySize {
  areaHa: number;
}

export type SitePlot = FacilitySize & Rectangle;

export interface SiteLayout {
  widthM: number;
  depthM: number;
  plots: SitePlot[];
  /** Corridors for a road with its verges, pipe racks and conveyors. */
  roads: Rectangle[];
  railways: Rectangle[];
  greenBelt: Rectangle[];
}

export function sumAreaHa(rectangles: readonly Rectangle[]): number {
  return sumBy(rectangles, ({ width, depth }) => width * depth) / M2_PER_HECTARE;
}

/** Tiles a rectangle at the origin with the plots, a road around each, and rail on three sides. */
function arrangeWorks(requests: readonly PlotRequest[], sideM: number): Omit<SiteLayout, 'greenBelt'> {
  const roadM = ROAD_WIDTH_FRACTION * sideM;
  const railM = RAIL_WIDTH_FRACTION * sideM;
  const rowWidthM = ROW_WIDTH_FRACTION * sideM;
  const rows = PLOT_ROWS.map((types) =>
    types.flatMap((type) => requests.filter((request) => request.type === type)),
  ).filter((row) => row.length > 0);

  const plots: SitePlot[] = [];
  const roads: Rectangle[] = [{ x: roadM, y: railM, width: rowWidthM, depth: roadM }];
  let y = railM + roadM;
  for (const row of rows) {
    const depth =
      (sumBy(row, ({ areaHa }) => areaHa) * M2_PER_HECTARE) / (rowWidthM - (row.length - 1) * roadM);
    let x = roadM;
    for (const [index, { type, count, size, areaHa }] of row.entries()) {
      const width = (areaHa * M2_PER_HECTARE) / depth;
      if (index > 0) roads.push({ x: x - roadM, y, width: roadM, depth });
      plots.push({ type, count, size, x, y, width, depth });
      x += width + roadM;
    }
    roads.push({ x: roadM, y: y + depth, width: rowWidthM, depth: roadM });
    y += depth + roadM;
  }
  const sideStrip = { y: railM, depth: y - railM };
  roads.push({ ...sideStrip, x: 0, width: roadM }, { ...sideStrip, x: roadM + rowWidthM, width: roadM });

  const widthM = rowWidthM + 2 * roadM + railM;
  const railways = [
    { x: 0, y: 0, width: widthM, depth: railM },
    { ...sideStrip, x: widthM - railM, width: railM },
    { x: 0, y, width: widthM, depth: railM },
  ];
  return { widthM, depthM: y + railM, plots, roads, railways };
}

/**
 * Lays out one plot per entry of `requests` on a rectangular site of `siteAreaHa`, to scale and
 * without overlaps. The green belt is the border that remains around the plots, roads and railways.
 */
export function calculateSiteLayout(
  requests: readonly PlotRequest[],
  siteAreaHa: number,
): Result<SiteLayout, { minAreaHa: number }> {
  const sideM = Math.sqrt(sumBy(requests, ({ areaHa }) => areaHa) * M2_PER_HECTARE);
  const works = arrangeWorks(requests, sideM);
  const minBorderM = 2 * MIN_GREEN_BELT_FRACTION * sideM;
  const minAreaHa = ((works.widthM + minBorderM) * (works.depthM + minBorderM)) / M2_PER_HECTARE;
  if (siteAreaHa < minAreaHa) return createFailure({ minAreaHa });

  // The positive root of (works.widthM + 2 × beltM) × (works.depthM + 2 × beltM) = site area.
  const discriminant = (works.widthM - works.depthM) ** 2 + 4 * siteAreaHa * M2_PER_HECTARE;
  const beltM = (Math.sqrt(discriminant) - works.widthM - works.depthM) / 4;
  const widthM = works.widthM + 2 * beltM;
  const offsetByBelt = <Item extends Rectangle>(item: Item): Item => ({
    ...item,
    x: item.x + beltM,
    y: item.y + beltM,
  });
  return createSuccess({
    widthM,
    depthM: works.depthM + 2 * beltM,
    plots: works.plots.map(offsetByBelt),
    roads: works.roads.map(offsetByBelt),
    railways: works.railways.map(offsetByBelt),
    greenBelt: [
      { x: 0, y: 0, width: widthM, depth: beltM },
      { x: 0, y: beltM, width: beltM, depth: works.depthM },
      { x: beltM + works.widthM, y: beltM, width: beltM, depth: works.depthM },
      { x: 0, y: beltM + works.depthM, width: widthM, depth: beltM },
    ],
  });
}
