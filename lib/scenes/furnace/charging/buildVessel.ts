import type { BufferGeometry } from 'three';
import { interpolateLinear } from '@/lib/core/interpolation';
import { createColorRamp, createGrid, type ColorRamp } from '@/lib/scenes/grids';
import { SCENE_COLORS } from '@/lib/scenes/sceneColors';
import { createLathe, mergeParts, type Arc, type OutlinePoint } from '@/lib/scenes/solids';
import type { SectionShape } from './sectionLayers';
import { FACE_AZIMUTHS_DEG, getInnerRadius, getOuterRadius, type VesselLayout } from './vesselLayout';

/** The part of the furnace that the cutaway leaves. */
export const SOLID_ARC: Arc = {
  startDeg: FACE_AZIMUTHS_DEG.right,
  lengthDeg: 360 - FACE_AZIMUTHS_DEG.right + FACE_AZIMUTHS_DEG.left,
  segmentCount: 36,
};

export const LINING_RAMP = createColorRamp([0, '#A8937A'], [1, '#756A5E']);
const SHELL_RAMP = createColorRamp([0, '#77879B'], [1, '#8FA0B5']);
const INNER_WALL_COLOR = '#414A58';
/** The cone faces away from the lights, so it needs a lighter color to match the wall. */
const INNER_CONE_COLOR = '#6B7A92';
const SHELL_THICKNESS_FRACTION = 0.024;

function listWallElevations(layout: VesselLayout, bottomY: number): number[] {
  return [bottomY, ...layout.innerWall.map(([y]) => y).filter((y) => y > bottomY)];
}

/** Returns a ring of rectangular section that projects by `widthM` from the shell. */
export function buildShellRing(
  layout: VesselLayout,
  y: number,
  widthM: number,
  heightM: number,
  color: string,
): BufferGeometry {
  const radiusM = getOuterRadius(layout, y);
  const outline: OutlinePoint[] = [
    [radiusM, y],
    [radiusM + widthM, y],
    [radiusM + widthM, y + heightM],
    [getOuterRadius(layout, y + heightM), y + heightM],
  ];
  return createLathe(outline, color, SOLID_ARC);
}

/** Revolves `outline`, given in throat radii above the neck, into a part of the top equipment. */
export function buildTopPart(
  { throatRadiusM, neckY }: VesselLayout,
  outline: OutlinePoint[],
  color: string,
): BufferGeometry {
  return createLathe(
    outline.map(([radius, height]) => [radius * throatRadiusM, neckY + height * throatRadiusM]),
    color,
  );
}

/** Returns the shell above `bottomY`, with its stiffening rings, its inner face and the gearbox on its neck. */
export function buildShell(layout: VesselLayout, bottomY: number): BufferGeometry {
  const elevations = listWallElevations(layout, bottomY);
  const innerOutline = elevations.map((y): OutlinePoint => [getInnerRadius(layout, y), y]);
  const ringSpacingM = Math.max(0.36 * layout.bellyRadiusM, layout.stockY / 20);
  const ringCount = Math.floor((layout.zeroLevelY - bottomY) / ringSpacingM) + 1;
  const rings = Array.from({ length: ringCount }, (_, index) =>
    buildShellRing(
      layout,
      layout.zeroLevelY - index * ringSpacingM,
      0.022 * layout.bellyRadiusM,
      0.035 * layout.bellyRadiusM,
      SCENE_COLORS.darkSteel,
    ),
  );
  // prettier-ignore
  const gearboxOutline: OutlinePoint[] = [[0, 0], [0.44, 0], [0.44, 0.05], [0.34, 0.05], [0.34, 0.2], [0.16, 0.25], [0.16, 0.32], [0, 0.32]];
  return mergeParts([
    createLathe(
      elevations.map((y) => [getOuterRadius(layout, y), y]),
      SCENE_COLORS.shellSteel,
      SOLID_ARC,
    ),
    createLathe(innerOutline.slice(0, -1), INNER_WALL_COLOR, SOLID_ARC),
    createLathe(innerOutline.slice(-2), INNER_CONE_COLOR, SOLID_ARC),
    buildTopPart(layout, gearboxOutline, SCENE_COLORS.shellSteel),
    ...rings,
  ]);
}

/** Returns the cut edge of the lining and the shell above `bottomY`. */
export function buildWallSection(layout: VesselLayout, bottomY: number): SectionShape {
  const elevations = listWallElevations(layout, bottomY);
  const getShellRadius = (y: number): number =>
    getOuterRadius(layout, y) - SHELL_THICKNESS_FRACTION * layout.bellyRadiusM;
  const buildStrip = (
    getStart: (y: number) => number,
    getEnd: (y: number) => number,
    ramp: ColorRamp,
  ): BufferGeometry =>
    createGrid([0, 1], elevations, (across, y) => ({
      x: interpolateLinear(getStart(y), getEnd(y), across),
      y,
      color: ramp(across),
    }));
  return {
    id: 'wall',
    geometry: mergeParts([
      buildStrip((y) => getInnerRadius(layout, y), getShellRadius, LINING_RAMP),
      buildStrip(getShellRadius, (y) => getOuterRadius(layout, y), SHELL_RAMP),
    ]),
  };
}
