import { buildPolygonPath, type Point, type Shape } from '@/lib/charts/drawing';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import {
  calculateDiameterAt,
  calculateInnerHeight,
  getFurnaceSections,
} from '@/lib/engine/furnace/setup/furnaceGeometry';

export const WALL_THICKNESS = 7;
const VERTICAL_MARGIN = 10;

/** A vertical section of a furnace, with one scale for both axes. Elevations are from the taphole. */
export interface FurnaceOutline {
  getY: (elevationM: number) => number;
  /** Returns the inner radius in pixels. */
  getRadius: (elevationM: number) => number;
  /** Returns the path of the interior between two elevations. */
  buildBandPath: (bottomElevationM: number, topElevationM: number) => string;
  /** The wall and the empty interior, to draw below any content. */
  bodyShapes: Shape[];
  tuyereShapes: Shape[];
}

interface OutlineFrame {
  centerX: number;
  /** The most that the belly may measure, without its wall. */
  maxWidth: number;
  height: number;
}

/** Fits the section of `profile`, from the bottom of its sump to its stockline, into `frame`. */
export function buildFurnaceOutline(
  profile: FurnaceProfile,
  { centerX, maxWidth, height }: OutlineFrame,
): FurnaceOutline {
  const innerHeightM = calculateInnerHeight(profile);
  const totalHeightM = innerHeightM + profile.sumpDepthM;
  const pixelsPerM = Math.min(
    (height - 2 * VERTICAL_MARGIN) / totalHeightM,
    maxWidth / profile.bellyDiameterM,
  );
  const topY = (height - totalHeightM * pixelsPerM) / 2;
  const cornerElevationsM = getFurnaceSections(profile).map((section) => section.bottomElevationM);
  const getY = (elevationM: number): number => topY + (innerHeightM - elevationM) * pixelsPerM;
  const getRadius = (elevationM: number): number =>
    (calculateDiameterAt(profile, elevationM) * pixelsPerM) / 2;

  /** Returns the right edge from the bottom up, with x measured from the axis. */
  function listEdgePoints(bottomM: number, topM: number): Point[] {
    const corners = cornerElevationsM.filter((elevationM) => elevationM > bottomM && elevationM < topM);
    return [bottomM, ...corners, topM].map((elevationM) => ({
      x: getRadius(elevationM),
      y: getY(elevationM),
    }));
  }

  function buildMirroredPath(edge: Point[]): string {
    const rightEdge = edge.map(({ x, y }) => ({ x: centerX + x, y }));
    const leftEdge = edge.map(({ x, y }) => ({ x: centerX - x, y })).reverse();
    return buildPolygonPath([...rightEdge, ...leftEdge]);
  }

  const interior = listEdgePoints(-profile.sumpDepthM, innerHeightM);
  const shell = interior.map(({ x, y }, index) => ({
    x: x + WALL_THICKNESS,
    y: index === 0 ? y + WALL_THICKNESS : y,
  }));
  const tuyereY = getY(profile.tapholeToTuyereM);
  return {
    getY,
    getRadius,
    buildBandPath: (bottomM, topM) => buildMirroredPath(listEdgePoints(bottomM, topM)),
    bodyShapes: [
      { kind: 'path', d: buildMirroredPath(shell), fill: 'shell' },
      { kind: 'path', d: buildMirroredPath(interior), fill: 'surfaceMuted', stroke: 'surfaceMuted' },
    ],
    tuyereShapes: [-1, 1].map((side) => ({
      kind: 'line',
      x1: centerX + side * (getRadius(0) - 3),
      x2: centerX + side * (getRadius(0) + 12),
      y1: tuyereY,
      y2: tuyereY,
      stroke: 'steel',
      strokeWidth: 3.5,
    })),
  };
}
