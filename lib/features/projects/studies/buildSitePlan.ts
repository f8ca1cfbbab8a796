import { scaleLinear } from 'd3-scale';
import { buildLegend } from '@/lib/charts/buildLegend';
import { estimateTextWidth, type Drawing, type Shape } from '@/lib/charts/drawing';
import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import type { ColorName } from '@/lib/display/tokens';
import type { Rectangle, SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import { FACILITY_LABELS } from './facilityLabels';

const FONT_SIZE = 10;
const MAX_PLAN_HEIGHT = 470;
const SCALE_BAR_HEIGHT = 26;
const LEGEND_ITEMS = [
  { label: 'Plots', color: 'primary' },
  { label: 'Roads', color: 'rangeBand' },
  { label: 'Rail', color: 'slag' },
  { label: 'Green belt', color: 'success' },
] as const;

export function formatDimensions(widthM: number, depthM: number): string {
  return `${formatValue(widthM, 0, 'm')} × ${formatQuantity(depthM, 0, 'm')}`;
}

export function describeSiteLayout(layout: SiteLayout): string {
  const names = layout.plots.map((plot) => FACILITY_LABELS[plot.type].name).join(', ');
  return `Site layout of ${formatDimensions(layout.widthM, layout.depthM)} with roads, rail and a green belt. In flow order: ${names}`;
}

/** Centers the longest name that fits in `box`. In a narrow box the letters run downward. */
function buildPlotLabel(type: FacilityType, box: Rectangle): Shape[] {
  const { name, shortName } = FACILITY_LABELS[type];
  const fittingName = [name, shortName].find((label) => estimateTextWidth(label, FONT_SIZE) <= box.width);
  const lines = fittingName ? [fittingName] : [...shortName].slice(0, Math.max(1, box.depth / FONT_SIZE));
  return lines.map((text, index) => ({
    kind: 'text',
    x: box.x + box.width / 2,
    y: box.y + box.depth / 2 + FONT_SIZE * (index + 0.85 - lines.length / 2),
    text,
    color: 'text',
    fontSize: FONT_SIZE,
    anchor: 'middle',
  }));
}

/** Draws `layout` from above, to scale. */
export function buildSitePlan(layout: SiteLayout, width: number): Drawing {
  const scale = Math.min((width - 2) / layout.widthM, MAX_PLAN_HEIGHT / layout.depthM);
  const left = (width - layout.widthM * scale) / 2;
  const scaleRectangle = (rectangle: Rectangle): Rectangle => ({
    x: left + rectangle.x * scale,
    y: 1 + rectangle.y * scale,
    width: rectangle.width * scale,
    depth: rectangle.depth * scale,
  });
  const createRectangle = (rectangle: Rectangle, fill: ColorName, stroke: ColorName): Shape => {
    const { depth, ...box } = scaleRectangle(rectangle);
    return { kind: 'rect', ...box, height: depth, fill, stroke };
  };
  const plotLabels = layout.plots.flatMap((plot) => buildPlotLabel(plot.type, scaleRectangle(plot)));
  const barY = layout.depthM * scale + SCALE_BAR_HEIGHT / 2;
  const [, barM] = scaleLinear([0, layout.widthM], [0, 1]).ticks(4);
  const legend = buildLegend(LEGEND_ITEMS, barY + SCALE_BAR_HEIGHT / 2, width);
  return {
    width,
    height: barY + SCALE_BAR_HEIGHT / 2 + legend.height,
    description: describeSiteLayout(layout),
    shapes: [
      createRectangle(
        { x: 0, y: 0, width: layout.widthM, depth: layout.depthM },
        'successSurface',
        'success',
      ),
      ...layout.roads.map((road) => createRectangle(road, 'rangeBand', 'rangeBand')),
      ...layout.railways.map((railway) => createRectangle(railway, 'slag', 'slag')),
      ...layout.plots.map((plot) => createRectangle(plot, 'primarySurface', 'primary')),
      ...plotLabels,
      { kind: 'line', x1: left, y1: barY, x2: left + barM * scale, y2: barY, stroke: 'text', strokeWidth: 2 },
      { kind: 'text', x: left + barM * scale + 8, y: barY + 4, text: formatQuantity(barM, 0, 'm') },
      ...legend.shapes,
    ],
  };
}
