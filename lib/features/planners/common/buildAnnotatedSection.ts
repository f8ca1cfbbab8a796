import { buildPolylinePath, type Drawing, type Shape } from '@/lib/charts/drawing';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateInnerHeight } from '@/lib/engine/furnace/setup/furnaceGeometry';
import {
  buildFurnaceOutline,
  WALL_THICKNESS,
  type FurnaceOutline,
} from '@/lib/features/furnace/setup/furnaceOutline';

/** A two-line label at the right of the section. */
export interface Callout {
  elevationM: number;
  title: string;
  detail: string;
  isHighlighted?: boolean;
}

interface AnnotatedSection {
  profile: FurnaceProfile;
  description: string;
  /** The callouts, from the bottom up. */
  callouts: readonly Callout[];
  buildContent: (outline: FurnaceOutline) => Shape[];
}

const MAX_HEIGHT = 400;
const CALLOUT_WIDTH = 124;
const CALLOUT_HEIGHT = 33;
const LEADER_WIDTH = 20;
const MAX_FURNACE_WIDTH = 170;

/** Returns the y of each callout: as near to `anchorYs` as their height and the frame allow. */
function spreadCallouts(anchorYs: number[], height: number): number[] {
  const ys: number[] = [];
  for (const [index, anchorY] of anchorYs.entries()) {
    const maxY = index === 0 ? height - CALLOUT_HEIGHT / 2 : ys[index - 1] - CALLOUT_HEIGHT;
    const minY = (anchorYs.length - index - 0.5) * CALLOUT_HEIGHT;
    ys.push(Math.max(minY, Math.min(anchorY, maxY)));
  }
  return ys;
}

/** Returns a scale section of the furnace with its content, and callouts joined to it by leaders. */
export function buildAnnotatedSection(
  { profile, description, callouts, buildContent }: AnnotatedSection,
  width: number,
): Drawing {
  const fixedWidth = 2 * WALL_THICKNESS + LEADER_WIDTH + CALLOUT_WIDTH;
  const aspectRatio = (calculateInnerHeight(profile) + profile.sumpDepthM) / profile.bellyDiameterM;
  const furnaceWidth = Math.min(MAX_FURNACE_WIDTH, width - fixedWidth, MAX_HEIGHT / aspectRatio);
  const height = Math.max(furnaceWidth * aspectRatio + 3 * WALL_THICKNESS, callouts.length * CALLOUT_HEIGHT);
  const centerX = (width - fixedWidth) / 2 + WALL_THICKNESS;
  const elbowX = centerX + furnaceWidth / 2 + WALL_THICKNESS + 2;
  const textX = elbowX + LEADER_WIDTH - 2;
  const outline = buildFurnaceOutline(profile, { centerX, maxWidth: furnaceWidth, height });
  const calloutYs = spreadCallouts(
    callouts.map((callout) => outline.getY(callout.elevationM)),
    height,
  );

  const calloutShapes = callouts.flatMap(({ elevationM, title, detail, isHighlighted }, index): Shape[] => {
    const anchor = { x: centerX + outline.getRadius(elevationM) - 9, y: outline.getY(elevationM) };
    const y = calloutYs[index];
    return [
      {
        kind: 'path',
        d: buildPolylinePath([anchor, { x: elbowX, y: anchor.y }, { x: textX - 5, y }]),
        stroke: 'steel',
      },
      { kind: 'circle', ...anchor, radius: 2.5, fill: 'surface', stroke: 'steel' },
      {
        kind: 'text',
        x: textX,
        y: y - 3,
        text: title,
        color: isHighlighted ? 'primary' : 'text',
        isBold: true,
      },
      { kind: 'text', x: textX, y: y + 11, text: detail },
    ];
  });
  return {
    width,
    height,
    description,
    shapes: [...outline.bodyShapes, ...buildContent(outline), ...outline.tuyereShapes, ...calloutShapes],
  };
}
