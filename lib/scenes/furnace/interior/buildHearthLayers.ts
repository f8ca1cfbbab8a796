import type { BufferGeometry } from 'three';
import { interpolateLinear } from '@/lib/core/interpolation';
import { buildBand, LUMP_FRACTIONS } from '@/lib/scenes/furnace/charging/buildBurdenSection';
import { LINING_RAMP } from '@/lib/scenes/furnace/charging/buildVessel';
import type { SectionShape } from '@/lib/scenes/furnace/charging/sectionLayers';
import { getOuterRadius, type FaceSide } from '@/lib/scenes/furnace/charging/vesselLayout';
import {
  createColorRamp,
  createEllipse,
  createGrid,
  createRibbon,
  sampleEvenly,
  type ColorRamp,
} from '@/lib/scenes/grids';
import { mergeIndexedGeometries } from '@/lib/scenes/mergeGeometries';
import { SCENE_COLORS } from '@/lib/scenes/sceneColors';
import type { InteriorLayout } from './interiorLayout';

export const MOLTEN_RAMP = createColorRamp(
  [0, '#FFF4CF'],
  [0.45, SCENE_COLORS.hotMetalBright],
  [1, SCENE_COLORS.hotMetal],
);
const DEADMAN_RAMP = createColorRamp(
  [0, '#33201D'],
  [0.6, '#55231A'],
  [0.88, '#8A2C12'],
  [1, '#C8440E', 0.25],
);
const SLAG_RAMP = createColorRamp([0, '#E3C48F'], [1, SCENE_COLORS.slag]);
const IRON_RAMP = createColorRamp(
  [0, '#FFE08A'],
  [0.25, SCENE_COLORS.hotMetalBright],
  [1, SCENE_COLORS.hotMetal],
);
const RACEWAY_RAMP = createColorRamp(
  [0, '#FFFFFF'],
  [0.3, '#FFFBEA'],
  [0.5, '#FFDD85', 0.9],
  [0.7, '#FFB23E', 0.4],
  [1, '#FF9226', 0],
);

function buildDeadman(layout: InteriorLayout): SectionShape {
  const { deadmanApexY, tuyereY, hearthRadiusM, racewayDepthM } = layout;
  const tuyereLevelRadiusM = 0.9 * hearthRadiusM - racewayDepthM;
  const columns = sampleEvenly(10, (fraction) => ({ fraction, color: DEADMAN_RAMP(fraction) }));
  const edgePoints = sampleEvenly(20, (depth) => {
    const y = deadmanApexY * (1 - depth ** 2);
    const radiusM = tuyereLevelRadiusM * ((deadmanApexY - y) / (deadmanApexY - tuyereY)) ** 0.62;
    return { x: Math.min(hearthRadiusM, radiusM), y };
  });
  return {
    id: 'deadman',
    lumpSizeM: 1.2 * LUMP_FRACTIONS.coke * layout.throatRadiusM,
    geometry: createGrid(columns, edgePoints, ({ fraction, color }, edge) => ({
      x: fraction * edge.x,
      y: fraction * edge.y,
      color,
    })),
  };
}

/** Returns the deadman, and over it the slag, the iron and the hearth bottom. */
export function buildHearthLayers(layout: InteriorLayout): SectionShape[] {
  const { slagY, ironY, baseY, profile } = layout;
  const buildLevelBand = (topY: number, bottomY: number, ramp: ColorRamp): BufferGeometry =>
    buildBand(layout, { getTopY: () => topY, getBottomY: () => bottomY }, ramp);
  const bands = [
    buildLevelBand(slagY, ironY, SLAG_RAMP),
    buildLevelBand(ironY, -profile.sumpDepthM, IRON_RAMP),
    buildLevelBand(-profile.sumpDepthM, baseY, LINING_RAMP),
  ];
  return [buildDeadman(layout), { id: 'liquids', geometry: mergeIndexedGeometries(bands) }];
}

/** The bright core is as long as the raceway depth, measured from the tuyere nose. */
export function buildRaceway(
  { hearthRadiusM, racewayDepthM, tuyereY }: InteriorLayout,
  side: FaceSide,
): SectionShape {
  const nose = { x: 0.94 * hearthRadiusM, y: tuyereY };
  const center = { x: nose.x - racewayDepthM / 2, y: tuyereY + 0.18 * racewayDepthM };
  return {
    id: `raceway-${side}`,
    side,
    geometry: createEllipse(center, racewayDepthM, 1.05 * racewayDepthM, RACEWAY_RAMP),
    pivot: nose,
    getState: (timeS) => ({
      scaleX: 1 + 0.04 * Math.sin(9 * timeS),
      scaleY: 1 + 0.05 * Math.sin(6.3 * timeS),
    }),
  };
}

export function buildTapholeSection(layout: InteriorLayout): SectionShape {
  const { hearthRadiusM } = layout;
  const geometry = createRibbon(
    (along) => ({
      x: interpolateLinear(0.99 * hearthRadiusM, getOuterRadius(layout, 0), along),
      y: -0.05 * hearthRadiusM * (1 - along),
      halfWidth: 0.025 * hearthRadiusM,
    }),
    MOLTEN_RAMP,
    1,
  );
  return { id: 'taphole', side: 'left', geometry };
}
