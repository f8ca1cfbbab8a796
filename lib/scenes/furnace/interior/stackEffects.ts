import { interpolateLinear } from '@/lib/core/interpolation';
import { buildLayeredBand } from '@/lib/scenes/furnace/charging/buildBurdenSection';
import { getInnerRadius } from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp, createEllipse, createGrid, createRibbon, sampleEvenly } from '@/lib/scenes/grids';
import { mergeIndexedGeometries } from '@/lib/scenes/mergeGeometries';
import type { InteriorLayout } from './interiorLayout';
import type { ScenarioEffect } from './scenarioEffect';
import { getChannelPoint, getScaffoldPoint } from './scenarioLayout';

const CHANNEL_RAMP = createColorRamp(
  [0, '#FFF0BE'],
  [0.25, '#FFC24D'],
  [0.5, '#FF6A13', 0.8],
  [1, '#FF4A0A', 0],
);
const SCAFFOLD_RAMP = createColorRamp([0, '#FFFFFF'], [0.2, '#DCE3DA'], [1, '#8E9C9A']);
const STAGNANT_COKE_RAMP = createColorRamp([0, '#2E353F'], [1, '#2A3039']);
const STAGNANT_ORE_RAMP = createColorRamp([0, '#77645F'], [1, '#6A6268']);

export function buildChannellingEffect(layout: InteriorLayout): ScenarioEffect {
  const { throatRadiusM } = layout;
  const mouth = getChannelPoint(layout, 1);
  const channel = createRibbon(
    (along) => ({
      ...getChannelPoint(layout, along),
      halfWidth: throatRadiusM * (0.3 - 0.08 * along) * Math.min(1, 0.3 + 8 * along),
    }),
    CHANNEL_RAMP,
    64,
  );
  const mouthGlow = createEllipse(mouth, 0.34 * throatRadiusM, 0.5 * throatRadiusM, CHANNEL_RAMP);
  return {
    hiddenLayerIds: ['gas'],
    innerLayers: [
      {
        id: 'channel',
        side: 'right',
        geometry: mergeIndexedGeometries([mouthGlow, channel]),
        getState: (timeS) => ({ opacity: 0.92 + 0.08 * Math.cos(11 * timeS) }),
      },
      {
        id: 'channel-gas',
        side: 'right',
        color: '#FFFFFF',
        count: 44,
        lifetimeS: 1.2,
        getParticle(age, [offset]) {
          const { x, y } = getChannelPoint(layout, age);
          return { x: x + (offset - 0.5) * 0.2 * throatRadiusM, y, size: 0.026 * throatRadiusM, stretch: 6 };
        },
      },
      {
        id: 'fountain',
        side: 'right',
        color: '#FFC76B',
        count: 70,
        lifetimeS: 1.3,
        getParticle: (age, [direction, height, size]) => ({
          x: mouth.x + (0.85 * direction - 0.62) * age * throatRadiusM,
          y: mouth.y + (0.3 + 0.55 * height) * throatRadiusM * 4 * age * (1 - age),
          size: (0.025 + 0.03 * size) * throatRadiusM * (1 - 0.6 * age),
        }),
      },
    ],
  };
}

export function buildScaffoldEffect(layout: InteriorLayout): ScenarioEffect {
  const { throatRadiusM } = layout;
  const columns = sampleEvenly(6, (across) => ({ across, color: SCAFFOLD_RAMP(across) }));
  const edgePoints = sampleEvenly(48, (along) => getScaffoldPoint(layout, along));
  const scaffold = createGrid(columns, edgePoints, ({ across, color }, { x, y }) => ({
    x: interpolateLinear(x, 1.02 * getInnerRadius(layout, y), across),
    y,
    color,
  }));
  return {
    innerLayers: [
      ...buildLayeredBand(layout, layout.distribution, {
        id: 'stagnant',
        side: 'right',
        startFraction: 0.6,
        getTopY: layout.getSurfaceY,
        getBottomY: () => getScaffoldPoint(layout, 0.7).y,
        cokeRamp: STAGNANT_COKE_RAMP,
        oreRamp: STAGNANT_ORE_RAMP,
      }),
      { id: 'scaffold', side: 'right', geometry: scaffold, lumpSizeM: 0.13 * throatRadiusM },
      {
        id: 'diverted-gas',
        side: 'right',
        color: '#FFE2A6',
        count: 22,
        lifetimeS: 1.8,
        getParticle(age, [offset]) {
          const { x, y } = getScaffoldPoint(layout, 0.72 * age);
          return {
            x: x * (0.62 + 0.3 * offset),
            y,
            size: 0.032 * throatRadiusM * Math.sin(Math.PI * age),
            stretch: 4,
          };
        },
      },
    ],
  };
}
