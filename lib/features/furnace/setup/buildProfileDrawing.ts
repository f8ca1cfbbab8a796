import type { Drawing, Shape } from '@/lib/charts/drawing';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateInnerHeight, getFurnaceSections } from '@/lib/engine/furnace/setup/furnaceGeometry';
import { buildFurnaceOutline, type FurnaceOutline } from './furnaceOutline';

const HEIGHT = 232;
const LABEL_COLUMNS_WIDTH = 184;
const LEADER_GAP = 10;
const SECTION_LABELS = { hearth: 'Hearth', bosh: 'Bosh', belly: 'Belly', stack: 'Stack', throat: 'Throat' };
const MIN_LABEL_SPACING = 15;

/** Heights are labelled at the left, and the diameters of the cylindrical sections at the right. */
function buildLabelShapes(
  profile: FurnaceProfile,
  { getY, getRadius }: FurnaceOutline,
  width: number,
): Shape[] {
  const shapes: Shape[] = [];
  let labelY = Infinity;
  for (const { name, bottomElevationM, heightM, bottomDiameterM } of getFurnaceSections(profile)) {
    const bottomY = getY(bottomElevationM);
    const radius = getRadius(bottomElevationM);
    labelY = Math.min(getY(bottomElevationM + heightM / 2) + 4, labelY - MIN_LABEL_SPACING);
    shapes.push(
      {
        kind: 'line',
        x1: 90,
        y1: bottomY,
        x2: Math.max(90, width / 2 - radius - LEADER_GAP),
        y2: bottomY,
        stroke: 'rangeBand',
      },
      { kind: 'text', x: 0, y: labelY, text: SECTION_LABELS[name] },
      { kind: 'text', x: 82, y: labelY, text: formatQuantity(heightM, 1, 'm'), color: 'text', anchor: 'end' },
    );
    if (name === 'bosh' || name === 'stack') continue;
    const leaderX = width / 2 + radius + LEADER_GAP + 4;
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
  const outline = buildFurnaceOutline(profile, {
    centerX: width / 2,
    maxWidth: width - LABEL_COLUMNS_WIDTH,
    height: HEIGHT,
  });
  return {
    width,
    height: HEIGHT,
    description: `Scale drawing of the furnace, ${formatQuantity(calculateInnerHeight(profile), 1, 'm')} from taphole to stockline`,
    shapes: [
      ...outline.bodyShapes,
      { kind: 'path', d: outline.buildBandPath(-profile.sumpDepthM, 0), fill: 'hotMetalGradient' },
      ...outline.tuyereShapes,
      ...buildLabelShapes(profile, outline, width),
    ],
  };
}
