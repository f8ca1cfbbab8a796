import type { BufferGeometry } from 'three';
import { interpolateLinear } from '@/lib/core/interpolation';
import { createColorRamp, createGrid, type ColorRamp } from '@/lib/scenes/grids';
import { mergeIndexedGeometries } from '@/lib/scenes/mergeGeometries';
import type { SceneColor } from '@/lib/scenes/sceneColors';
import { createLathe, type Arc, type OutlinePoint, type Solid } from '@/lib/scenes/solids';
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
  color: SceneColor,
): Solid {
  const radiusM = getOuterRadius(layout, y);
  const outline: OutlinePoint[] = [
    [radiusM, y],
    [radiusM + widthM, y],
    [radiusM + widthM, y + heightM],
    [getOuterRadius(layout, y + heightM), y + heightM],
  ];
  return createLathe(color, outline, { arc: SOLID_ARC });
}

/** Revolves `outline`, given in throat radii above the neck, into a part of the top equipment. */
export function buildTopPart(
  { throatRadiusM, neckY }: VesselLayout,
  outline: OutlinePoint[],
  color: SceneColor,
): Solid {
  return createLathe(
    color,
    outline.map(([radius, height]) => [radius * throatRadiusM, neckY + height * throatRadiusM]),
  );
}

/** Returns the shell above `bottomY`, with its stiffening rings, its inner face and the gearbox on its neck. */
export function buildShell(layout: VesselLayout, bottomY: number): Solid[] {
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
      'darkSteel',
    ),
  );
  // prettier-ignore
  const gearboxOutline: OutlinePoint[] = [[0, 0], [0.44, 0], [0.44, 0.05], [0.34, 0.05], [0.34, 0.2], [0.16, 0.25], [0.16, 0.32], [0, 0.32]];
  return [
    createLathe(
      'shellSteel',
      elevations.map((y) => [getOuterRadius(layout, y), y]),
      { arc: SOLID_ARC },
    ),
    createLathe('innerWall', innerOutline.slice(0, -1), { arc: SOLID_ARC }),
    createLathe('innerCone', innerOutline.slice(-2), { arc: SOLID_ARC }),
    buildTopPart(layout, gearboxOutline, 'shellSteel'),
    ...rings,
  ];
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
    geometry: mergeIndexedGeometries([
      buildStrip((y) => getInnerRadius(layout, y), getShellRadius, LINING_RAMP),
      buildStrip(getShellRadius, (y) => getOuterRadius(layout, y), SHELL_RAMP),
    ]),
  };
}
