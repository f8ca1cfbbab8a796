import { buildPolygonPath, type Drawing, type Point, type Shape } from '@/lib/charts/drawing';
import type { FurnaceProfile } from '@/lib/engine/profile/estimateFurnaceProfile';
import {
  calculateInnerHeight,
  getFurnaceSections,
  type FurnaceSection,
} from '@/lib/engine/profile/furnaceGeometry';
import { formatQuantity } from '@/lib/inputs/formatNumber';

const HEIGHT = 232;
const WALL_THICKNESS = 7;
const MARGIN = 10;
const SECTION_LABELS = { hearth: 'Hearth', bosh: 'Bosh', belly: 'Belly', stack: 'Stack', throat: 'Throat' };
const MIN_LABEL_SPACING = 15;

interface Projection {
  width: number;
  getX: (radiusM: number) => number;
  getY: (elevationM: number) => number;
}

/** Returns the closed outline that has `rightEdge` and its mirror image. */
function buildMirroredPath(rightEdge: Point[], width: number): string {
  return buildPolygonPath([...rightEdge, ...rightEdge.map(({ x, y }) => ({ x: width - x, y })).reverse()]);
}

function buildBodyShapes(
  profile: FurnaceProfile,
  sections: FurnaceSection[],
  { width, getX, getY }: Projection,
): Shape[] {
  const hearthX = getX(profile.hearthDiameterM / 2);
  const bottom = { x: hearthX, y: getY(-profile.sumpDepthM) };
  const wall = sections.map((section) => ({
    x: getX(section.topDiameterM / 2),
    y: getY(section.bottomElevationM + section.heightM),
  }));
  const shell = [{ ...bottom, y: bottom.y + WALL_THICKNESS }, ...wall].map(({ x, y }) => ({
    x: x + WALL_THICKNESS,
    y,
  }));
  const tuyereY = getY(profile.tapholeToTuyereM);
  const tuyere = { kind: 'line', y1: tuyereY, y2: tuyereY, stroke: 'steel', strokeWidth: 3.5 } as const;
  return [
    { kind: 'path', d: buildMirroredPath(shell, width), fill: 'shell' },
    {
      kind: 'path',
      d: buildMirroredPath([bottom, ...wall], width),
      fill: 'surfaceMuted',
      stroke: 'surfaceMuted',
    },
    {
      kind: 'path',
      d: buildMirroredPath([bottom, { x: hearthX, y: getY(0) }], width),
      fill: 'hotMetalGradient',
    },
    { ...tuyere, x1: hearthX - 3, x2: hearthX + 12 },
    { ...tuyere, x1: width - hearthX + 3, x2: width - hearthX - 12 },
  ];
}

/** Heights are labelled at the left, and the diameters of the cylindrical sections at the right. */
function buildLabelShapes(sections: FurnaceSection[], { width, getX, getY }: Projection): Shape[] {
  const shapes: Shape[] = [];
  let labelY = Infinity;
  for (const { name, bottomElevationM, heightM, bottomDiameterM } of sections) {
    const bottomY = getY(bottomElevationM);
    labelY = Math.min(getY(bottomElevationM + heightM / 2) + 4, labelY - MIN_LABEL_SPACING);
    shapes.push(
      {
        kind: 'line',
        x1: 90,
        y1: bottomY,
        x2: Math.max(90, getX(-bottomDiameterM / 2) - MARGIN),
        y2: bottomY,
        stroke: 'rangeBand',
      },
      { kind: 'text', x: 0, y: labelY, text: SECTION_LABELS[name] },
      { kind: 'text', x: 82, y: labelY, text: formatQuantity(heightM, 1, 'm'), color: 'text', anchor: 'end' },
    );
    if (name === 'bosh' || name === 'stack') continue;
    const leaderX = getX(bottomDiameterM / 2) + MARGIN + 4;
    shapes.push(
      {
        kind: 'line',
        x1: leaderX,
        y1: labelY - 4,
        x2: Math.max(leaderX, width - 68),
        y2: labelY - 4,
        stroke: 'rangeBand',
      },
      {
        kind: 'text',
        x: width,
        y: labelY,
        text: `Ø ${formatQuantity(bottomDiameterM, 2, 'm')}`,
        color: 'text',
        isBold: true,
        anchor: 'end',
      },
    );
  }
  return shapes;
}

/** Returns a dimensioned section of `profile`, with one scale for both axes. */
export function buildProfileDrawing(profile: FurnaceProfile, width: number): Drawing {
  const innerHeightM = calculateInnerHeight(profile);
  const pixelsPerM = Math.min(
    (HEIGHT - 2 * MARGIN) / (innerHeightM + profile.sumpDepthM),
    (width - 184) / profile.bellyDiameterM,
  );
  const topY = (HEIGHT - (innerHeightM + profile.sumpDepthM) * pixelsPerM) / 2;
  const projection: Projection = {
    width,
    getX: (radiusM) => width / 2 + radiusM * pixelsPerM,
    getY: (elevationM) => topY + (innerHeightM - elevationM) * pixelsPerM,
  };
  const sections = getFurnaceSections(profile);
  return {
    width,
    height: HEIGHT,
    description: `Scale drawing of the furnace, ${formatQuantity(innerHeightM, 1, 'm')} from taphole to stockline`,
    shapes: [...buildBodyShapes(profile, sections, projection), ...buildLabelShapes(sections, projection)],
  };
}
