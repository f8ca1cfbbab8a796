import type { BufferGeometry } from 'three';
import type { Point } from '@/lib/charts/drawing';
import { convertToRadians } from '@/lib/core/geometry';
import { interpolateLinear } from '@/lib/core/interpolation';
import { buildBand } from '@/lib/scenes/furnace/charging/buildBurdenSection';
import type { SectionLayer, SectionParticles } from '@/lib/scenes/furnace/charging/sectionLayers';
import { FACE_AZIMUTHS_DEG, getOuterRadius } from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp, createEllipse, createGrid, createRibbon, sampleEvenly } from '@/lib/scenes/grids';
import { mergeIndexedGeometries } from '@/lib/scenes/mergeGeometries';
import { SCENE_COLORS } from '@/lib/scenes/sceneColors';
import { MOLTEN_RAMP } from './buildHearthLayers';
import type { InteriorLayout } from './interiorLayout';
import type { ScenarioEffect } from './scenarioEffect';
import { getJetPoint } from './scenarioLayout';

const CHILL_RAMP = createColorRamp([0, '#1E2734', 0], [0.35, '#2E2430', 0.6], [1, '#1F2C40', 0.9]);
const FROZEN_RAMP = createColorRamp([0, '#D5E4F5'], [0.2, '#8BA0BA'], [0.75, '#4C5A70'], [1, '#5E3632']);
const EMBER_RAMP = createColorRamp([0, '#FF6A2A'], [0.4, '#B5260E', 0.8], [1, '#7A1A0C', 0]);
const QUENCH_RAMP = createColorRamp([0, '#0C1B2E'], [0.6, '#16283F', 0.92], [1, '#1E2734', 0]);
const POOL_RAMP = createColorRamp(
  [0, '#FFF4CF'],
  [0.5, SCENE_COLORS.hotMetalBright],
  [0.87, SCENE_COLORS.hotMetal],
  [1, '#8A1F08'],
);
const HOT_SPOT_RAMP = createColorRamp([0, '#FF3B14'], [0.5, '#E8260C', 0.65], [1, '#C81E0A', 0]);

/** Returns soft puffs that rise from `source` by `heightM` and drift sideways by `driftM`. */
function createCloud(
  id: string,
  color: string,
  source: Point,
  heightM: number,
  driftM: number,
): SectionParticles {
  return {
    id,
    side: 'right',
    color,
    opacity: 0.3,
    count: 30,
    lifetimeS: 3,
    getParticle: (age, [spread]) => ({
      x: source.x + age * (driftM + (spread - 0.5) * 0.35 * heightM),
      y: source.y + age * heightM,
      size: 0.13 * heightM * Math.sin(Math.PI * age ** 1.3),
    }),
  };
}

export function buildChilledHearthEffect(layout: InteriorLayout): ScenarioEffect {
  const { hearthRadiusM, tuyereY, racewayDepthM } = layout;
  const bottomY = -layout.profile.sumpDepthM;
  const getSeverity = (timeS: number): number => 0.5 + 0.5 * Math.cos(0.7 * timeS);
  const getCrustY = (fraction: number): number =>
    tuyereY + hearthRadiusM * (0.2 * fraction ** 3 - 0.24 + 0.015 * Math.sin(19 * fraction));
  const chillBand = {
    getTopY: (fraction: number) => layout.getSofteningY(fraction) + hearthRadiusM,
    getBottomY: () => bottomY,
  };
  return {
    hiddenLayerIds: ['gas', 'drips', 'heat-glow', 'taphole', 'raceway-left', 'raceway-right'],
    innerLayers: [
      {
        id: 'chill',
        geometry: buildBand(layout, chillBand, CHILL_RAMP),
        getState: (timeS) => ({ opacity: 0.75 + 0.25 * getSeverity(timeS) }),
      },
      {
        id: 'ember',
        geometry: createEllipse(
          { x: 0.88 * hearthRadiusM, y: tuyereY },
          0.55 * racewayDepthM,
          0.55 * racewayDepthM,
          EMBER_RAMP,
        ),
        getState: (timeS) => ({ opacity: 0.9 - 0.3 * getSeverity(timeS) + 0.1 * Math.sin(7 * timeS) }),
      },
      {
        id: 'frozen-mass',
        geometry: buildBand(layout, { getTopY: getCrustY, getBottomY: () => bottomY }, FROZEN_RAMP),
        lumpSizeM: 0.12 * hearthRadiusM,
        pivot: { x: 0, y: bottomY },
        getState: (timeS) => ({ scaleY: 0.65 + 0.35 * getSeverity(timeS) }),
      },
    ],
  };
}

export function buildWaterLeakEffect(layout: InteriorLayout): ScenarioEffect {
  const { hearthRadiusM, tuyereY, baseY } = layout;
  const noseX = 0.92 * hearthRadiusM;
  const quenchCenter = { x: 0.76 * hearthRadiusM, y: tuyereY - 0.12 * hearthRadiusM };
  const water = { side: 'right', color: SCENE_COLORS.water } as const;
  return {
    hiddenLayerIds: ['raceway-right'],
    innerLayers: [
      {
        id: 'quenched-coke',
        side: 'right',
        geometry: createEllipse(quenchCenter, 0.5 * hearthRadiusM, 0.78 * hearthRadiusM, QUENCH_RAMP),
        pivot: quenchCenter,
        getState: (timeS) => ({ scaleY: 0.94 + 0.06 * Math.cos(1.5 * timeS) }),
      },
      createCloud('steam', '#E6F3FF', { x: 0.74 * hearthRadiusM, y: tuyereY }, 1.4 * hearthRadiusM, 0),
    ],
    outerLayers: [
      {
        ...water,
        id: 'spray',
        count: 110,
        lifetimeS: 1.1,
        getParticle: (age, [reach, lift, size]) => ({
          x: noseX - (0.04 + 0.42 * reach) * age * hearthRadiusM,
          y: tuyereY + hearthRadiusM * (0.4 * lift * age - 0.7 * age ** 2),
          size: (0.014 + 0.014 * size) * hearthRadiusM,
          stretch: 1.5,
        }),
      },
      {
        ...water,
        id: 'shell-drips',
        count: 14,
        lifetimeS: 1.4,
        getParticle: (age, [offset]) => ({
          x: getOuterRadius(layout, baseY) + (0.03 + 0.05 * offset) * hearthRadiusM,
          y: interpolateLinear(tuyereY - 0.06 * hearthRadiusM, baseY, age ** 2),
          size: 0.018 * hearthRadiusM,
          stretch: 2,
        }),
      },
    ],
  };
}

function createJetParticles(layout: InteriorLayout): SectionLayer[] {
  const { hearthRadiusM } = layout;
  const impact = getJetPoint(layout, 1);
  return [
    {
      id: 'jet-flow',
      side: 'right',
      color: '#FFFFFF',
      count: 16,
      lifetimeS: 0.7,
      getParticle(age, [offset]) {
        const { x, y } = getJetPoint(layout, age);
        return { x, y: y + (offset - 0.5) * 0.06 * hearthRadiusM, size: 0.024 * hearthRadiusM };
      },
    },
    {
      id: 'sparks',
      side: 'right',
      color: '#FFD98A',
      count: 70,
      lifetimeS: 1,
      getParticle: (age, [direction, height, size]) => ({
        x: impact.x + (direction - 0.5) * 0.9 * age * hearthRadiusM,
        y: impact.y + (0.1 + 0.55 * height) * hearthRadiusM * 4 * age * (1 - age),
        size: (0.012 + 0.016 * size) * hearthRadiusM * (1 - 0.7 * age),
      }),
    },
  ];
}

/** Returns a lobed pool of iron on the floor, which spreads from `impact` toward the front. */
function buildPool(impact: Point, hearthRadiusM: number): BufferGeometry {
  const anglesRad = sampleEvenly(72, (turn) => 2 * Math.PI * turn);
  const rings = sampleEvenly(8, (distance) => ({ distance, color: POOL_RAMP(distance) }));
  const pool = createGrid(anglesRad, rings, (angleRad, { distance, color }) => {
    const reachM =
      hearthRadiusM * distance * (1 + 0.13 * Math.sin(5 * angleRad) + 0.08 * Math.cos(8 * angleRad));
    const z = 0.3 * hearthRadiusM + 0.75 * reachM * Math.sin(angleRad);
    return {
      x: impact.x - 0.3 * z + 0.28 * reachM * Math.cos(angleRad),
      y: impact.y + 0.02 * hearthRadiusM,
      z,
      color,
    };
  });
  return pool.rotateY(convertToRadians(FACE_AZIMUTHS_DEG.right - 90));
}

export function buildBreakoutEffect(layout: InteriorLayout): ScenarioEffect {
  const { hearthRadiusM } = layout;
  const breach = getJetPoint(layout, 0);
  const impact = getJetPoint(layout, 1);
  const jetRadiusM = 0.05 * hearthRadiusM;
  const erosion = createRibbon(
    (along) => ({
      x: interpolateLinear(0.98 * hearthRadiusM, breach.x, along),
      y: breach.y,
      halfWidth: jetRadiusM + 0.2 * hearthRadiusM * (1 - along) ** 1.6,
    }),
    MOLTEN_RAMP,
    8,
  );
  const jet = createRibbon(
    (along) => ({ ...getJetPoint(layout, along), halfWidth: jetRadiusM * (1 + 0.4 * along) }),
    MOLTEN_RAMP,
  );
  const hotSpotCenter = { x: (hearthRadiusM + breach.x) / 2, y: breach.y };
  return {
    outerLayers: [
      {
        id: 'hot-spot',
        side: 'right',
        geometry: createEllipse(hotSpotCenter, 0.24 * hearthRadiusM, 0.6 * hearthRadiusM, HOT_SPOT_RAMP),
        getState: (timeS) => ({ opacity: 0.85 + 0.15 * Math.cos(5 * timeS) }),
      },
      createCloud('fume', '#C98A66', impact, 1.2 * hearthRadiusM, 0.1 * hearthRadiusM),
      { id: 'jet', side: 'right', geometry: mergeIndexedGeometries([erosion, jet]) },
      ...createJetParticles(layout),
    ],
    spill: buildPool(impact, hearthRadiusM),
  };
}
