import type { BufferGeometry } from 'three';
import type { Point } from '@/lib/charts/drawing';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import {
  buildBand,
  buildLayeredBand,
  BURDEN_COLORS,
  getDescentState,
} from '@/lib/scenes/furnace/charging/buildBurdenSection';
import type { SectionParticles, SectionShape, ShapeState } from '@/lib/scenes/furnace/charging/sectionLayers';
import { createColorRamp, createGrid } from '@/lib/scenes/grids';
import type { InteriorLayout } from './interiorLayout';
import type { ScenarioEffect } from './scenarioEffect';
import { getArchY, getBleederPoint, getSectionPoint } from './scenarioLayout';

const COLD_COKE_RAMP = createColorRamp([0, BURDEN_COLORS.coke], [1, '#454852']);
const COLD_ORE_RAMP = createColorRamp([0, BURDEN_COLORS.ore], [1, '#DA6F3C']);
const VOID_RAMP = createColorRamp([0, '#05070A'], [0.75, '#0D0909'], [1, '#4A1A0C']);
const BRIDGE_RAMP = createColorRamp([0, '#FF5A4A', 0], [0.6, '#FF5A4A', 0.75], [1, '#FFD9C9']);
const ARROW_RAMP = createColorRamp([0, '#FFFFFF', 0.25], [0.4, '#FFFFFF']);
// prettier-ignore
const ARROW_OUTLINE: [halfWidth: number, position: number][] = [[0.09, 0], [0.09, 0.58], [0.28, 0.58], [0, 1]];

// Keyframes of [seconds, value].
const HANG_DURATION_S = 9;
// prettier-ignore
const HANG_VOID_SIZES: InterpolationTable = [[0, 0.9], [1, 1], [3.5, 1], [3.51, 0.1], [HANG_DURATION_S, 0.9]];
const SLIP_DURATION_S = 6.5;
// prettier-ignore
const SLIP_KEYFRAMES: Record<'drop' | 'refill' | 'voidSize' | 'burst', InterpolationTable> = {
  drop: [[0, 0.85], [0.06, 1], [1.6, 1], [3.2, 0], [6.15, 0], [6.3, 0.2], [SLIP_DURATION_S, 0.85]],
  refill: [[1.6, 0], [3.2, 1]],
  voidSize: [[0, 0.15], [0.06, 0], [3.2, 0], [5.6, 1], [6.15, 1], [6.3, 0.8], [SLIP_DURATION_S, 0.15]],
  burst: [[0, 1], [1.2, 1], [2.2, 0], [6.25, 0], [SLIP_DURATION_S, 1]],
};
/** The height of the void in throat radii. */
const VOID_HEIGHT = 1.05;

/** Returns an arrow that starts at `tail` and points up for a positive `lengthM`. */
function buildArrow(tail: Point, lengthM: number): BufferGeometry {
  return createGrid([-1, 1], ARROW_OUTLINE, (side, [halfWidth, position]) => ({
    x: tail.x + side * halfWidth * lengthM,
    y: tail.y + position * lengthM,
    color: ARROW_RAMP(position),
  }));
}

/** Returns the void, which grows downward from the crown of the arch, and the burden that hangs over it. */
function buildHangingBurden(
  layout: InteriorLayout,
  getVoidState: (timeS: number) => ShapeState,
  getBurdenState?: (timeS: number) => ShapeState,
): SectionShape[] {
  const crownY = getArchY(layout, 0);
  const getFloorY = (fraction: number): number =>
    crownY - layout.throatRadiusM * (VOID_HEIGHT - 0.2 * fraction ** 2);
  return [
    {
      id: 'void',
      geometry: buildBand(layout, { getTopY: () => crownY, getBottomY: getFloorY }, VOID_RAMP),
      pivot: { x: 0, y: crownY },
      getState: getVoidState,
    },
    ...buildLayeredBand(layout, layout.distribution, {
      id: 'hanging',
      getTopY: layout.getSurfaceY,
      getBottomY: (fraction) => getArchY(layout, fraction),
      cokeRamp: COLD_COKE_RAMP,
      oreRamp: COLD_ORE_RAMP,
      getState: getBurdenState,
    }),
  ];
}

export function buildHangingEffect(layout: InteriorLayout): ScenarioEffect {
  const { throatRadiusM } = layout;
  const getBlockageY = (fraction: number): number => getArchY(layout, fraction);
  const getVoidSize = (timeS: number): number => interpolateTable(HANG_VOID_SIZES, timeS % HANG_DURATION_S);
  const bridgeBand = {
    getTopY: (fraction: number) => getBlockageY(fraction) + 0.26 * throatRadiusM,
    getBottomY: getBlockageY,
  };
  return {
    getBlockageY,
    innerLayers: [
      ...buildHangingBurden(layout, (timeS) => ({ scaleY: getVoidSize(timeS) })),
      {
        id: 'bridge',
        geometry: buildBand(layout, bridgeBand, BRIDGE_RAMP),
        getState: (timeS) => ({ opacity: 0.8 + 0.2 * Math.cos(4 * timeS) }),
      },
      {
        id: 'pressure-arrow',
        geometry: buildArrow(
          getSectionPoint(layout, 0.36, getBlockageY(0.36) - 0.72 * throatRadiusM),
          0.6 * throatRadiusM,
        ),
        getState: (timeS) => ({
          opacity: getVoidSize(timeS),
          dropM: -0.07 * throatRadiusM * Math.cos(4 * timeS),
        }),
      },
    ],
  };
}

function createBurst(
  layout: InteriorLayout,
  getBurst: (timeS: number) => number,
): Record<'dust' | 'debris' | 'smoke' | 'flame', SectionParticles> {
  const { throatRadiusM, stockY, neckY } = layout;
  const surfaceY = stockY - VOID_HEIGHT * throatRadiusM;
  const bleeder = getBleederPoint(layout);
  const createPlume = (id: string, color: string, opacity: number, scale: number): SectionParticles => ({
    id,
    color,
    opacity,
    count: 22,
    lifetimeS: 0.8 * scale,
    getParticle: (age, [spread], timeS) => ({
      x: bleeder.x + (spread - 0.5) * 0.6 * scale * age * throatRadiusM,
      y: bleeder.y + 1.1 * scale * age * throatRadiusM,
      size: 0.3 * scale * throatRadiusM * getBurst(timeS) * Math.sin(Math.PI * (0.1 + 0.9 * age)),
      stretch: 1.3,
    }),
  });
  return {
    dust: {
      id: 'dust',
      color: '#C9A48A',
      opacity: 0.4,
      count: 26,
      lifetimeS: 1.3,
      getParticle: (age, [fraction], timeS) => ({
        ...getSectionPoint(layout, 0.78 * fraction, surfaceY + 0.9 * age * (neckY - surfaceY)),
        size: 0.36 * throatRadiusM * getBurst(timeS) * Math.sin(Math.PI * age),
      }),
    },
    debris: {
      id: 'debris',
      color: '#FFB35C',
      count: 30,
      lifetimeS: 0.9,
      getParticle: (age, [fraction, height], timeS) => ({
        ...getSectionPoint(
          layout,
          0.9 * fraction,
          surfaceY + (0.4 + 0.5 * height) * (neckY - surfaceY) * Math.sin(Math.PI * age),
        ),
        size: 0.05 * throatRadiusM * getBurst(timeS),
      }),
    },
    smoke: createPlume('bleeder-smoke', '#A08A7A', 0.45, 1.2),
    flame: createPlume('bleeder-flame', '#FFB347', 0.85, 0.65),
  };
}

/** Builds a slip. After the fall, the surface returns to the stockline over unmoved layers. */
export function buildSlipEffect(layout: InteriorLayout): ScenarioEffect {
  const { throatRadiusM, distribution } = layout;
  const fallM = VOID_HEIGHT * throatRadiusM;
  const getValue = (name: keyof typeof SLIP_KEYFRAMES, timeS: number): number =>
    interpolateTable(SLIP_KEYFRAMES[name], timeS % SLIP_DURATION_S);
  const getStockDropM = (timeS: number): number => fallM * getValue('drop', timeS);
  const archY = getArchY(layout, 1);
  const getFallState = (timeS: number): ShapeState => ({
    dropM: getStockDropM(timeS),
    scaleX: getSectionPoint(layout, 1, archY - getStockDropM(timeS)).x / getSectionPoint(layout, 1, archY).x,
  });
  const getBurdenState = (timeS: number): ShapeState => {
    const refillCount = Math.floor(timeS / SLIP_DURATION_S) + getValue('refill', timeS);
    return {
      ...getFallState(timeS),
      ...getDescentState(distribution, (refillCount * fallM) / distribution.chargeThicknessM),
    };
  };
  const { dust, debris, smoke, flame } = createBurst(layout, (timeS) => getValue('burst', timeS));
  return {
    getBlockageY: (fraction) => getArchY(layout, fraction),
    getStockDropM,
    innerLayers: [
      ...buildHangingBurden(
        layout,
        (timeS) => ({ ...getFallState(timeS), scaleY: getValue('voidSize', timeS) }),
        getBurdenState,
      ),
      dust,
      debris,
      {
        id: 'fall-arrow',
        geometry: buildArrow(
          getSectionPoint(layout, 0.45, layout.stockY - 0.45 * throatRadiusM),
          -throatRadiusM,
        ),
        getState: (timeS) => ({ dropM: getStockDropM(timeS), opacity: getValue('burst', timeS) }),
      },
    ],
    outerLayers: [smoke, flame],
  };
}
