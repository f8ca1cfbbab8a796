import type { BufferGeometry } from 'three';
import { convertToRadians } from '@/lib/core/geometry';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import {
  BELL_ANGLE_FROM_VERTICAL_DEG,
  calculateFallTime,
  calculateStreamHeight,
  calculateStreamRadius,
} from '@/lib/engine/furnace/charging/trajectory';
import { getPolarPosition } from '@/lib/scenes/cameraPose';
import { mergeSolids } from '@/lib/scenes/mergeSolids';
import type { ParticleMotion } from '@/lib/scenes/particleMotion';
import { createLathe, createRod, type Arc } from '@/lib/scenes/solids';
import { SOLID_ARC } from './buildVessel';
import { getMarkerSurface } from './chargingSequence';
import { createCellCurve, type RadialCurve, type VesselLayout } from './vesselLayout';

/** The trough is open toward +x, which faces up once the chute is tilted. */
const TROUGH_ARC: Arc = { startDeg: 165, lengthDeg: 210, segmentCount: 12 };
const RIB_POSITIONS = [0.25, 0.6, 0.96];
/** The part of a particle's lifetime that it spends sliding in the chute. */
const SLIDE_FRACTION = 0.4;

/** Returns a vertical chute that hangs from a pivot at the origin. */
export function buildChute(lengthM: number): BufferGeometry {
  const radiusM = 0.085 * lengthM;
  const ribs = RIB_POSITIONS.map((position) =>
    createLathe(
      'shellSteel',
      [
        [radiusM, -(position + 0.04) * lengthM],
        [1.18 * radiusM, -(position + 0.04) * lengthM],
        [1.18 * radiusM, -position * lengthM],
        [radiusM, -position * lengthM],
      ],
      { arc: TROUGH_ARC },
    ),
  );
  return mergeSolids([
    createLathe(
      'text',
      [
        [radiusM, -lengthM],
        [radiusM, 0],
      ],
      { arc: TROUGH_ARC },
    ),
    createRod('shellSteel', [0, 0, -1.5 * radiusM], [0, 0, 1.5 * radiusM], 0.8 * radiusM),
    ...ribs,
  ]);
}

/** Returns a bell with its rod. The center of its rim is at the origin. */
export function buildBell(diameterM: number): BufferGeometry {
  const radiusM = diameterM / 2;
  const heightM = radiusM / Math.tan(convertToRadians(BELL_ANGLE_FROM_VERTICAL_DEG));
  const circle: Arc = { startDeg: 0, lengthDeg: 360, segmentCount: 48 };
  return mergeSolids([
    createLathe(
      'brightSteel',
      [
        [radiusM, -0.05 * radiusM],
        [radiusM, 0],
        [0.86 * radiusM, 0.14 * heightM],
      ],
      { arc: circle },
    ),
    createLathe(
      'inputBorder',
      [
        [0.86 * radiusM, 0.14 * heightM],
        [0.05 * radiusM, 0.95 * heightM],
      ],
      { arc: circle },
    ),
    createRod('brightSteel', [0, 0.85 * heightM, 0], [0, 1.45 * heightM, 0], 0.07 * radiusM),
  ]);
}

/** Returns the radius and elevation of the stream of `landing` at `progress` of its free fall. */
function createFallPath(
  layout: VesselLayout,
  { trajectory, radiusM }: RingLanding,
  getSurfaceY: RadialCurve,
): (progress: number) => [number, number] {
  const fallTimeS = calculateFallTime(
    trajectory,
    getSurfaceY(radiusM / layout.throatRadiusM) - layout.stockY,
  );
  return (progress) => [
    Math.min(radiusM, 0.97 * layout.throatRadiusM, calculateStreamRadius(trajectory, progress * fallTimeS)),
    layout.stockY + calculateStreamHeight(trajectory, progress * fallTimeS),
  ];
}

/** Returns lumps that slide down a chute tilted toward +x and then follow the calculated trajectory. */
export function createChuteStream(
  layout: VesselLayout,
  chuteLengthM: number,
  landing: RingLanding,
  getSurfaceY: RadialCurve,
): ParticleMotion {
  const getFallPoint = createFallPath(layout, landing, getSurfaceY);
  const [tipRadiusM, tipY] = getFallPoint(0);
  const pivotY = layout.zeroLevelY + chuteLengthM;
  const lumpRadiusM = (landing.material === 'coke' ? 0.022 : 0.017) * layout.throatRadiusM;
  return {
    count: 240,
    lifetimeS: 1.1,
    getParticle(age, seeds) {
      const slide = age / SLIDE_FRACTION;
      const fall = Math.max(0, (age - SLIDE_FRACTION) / (1 - SLIDE_FRACTION));
      const [x, y] = slide < 1 ? [slide * tipRadiusM, pivotY + slide * (tipY - pivotY)] : getFallPoint(fall);
      const spreadM = (0.085 + 0.09 * fall) * chuteLengthM;
      return {
        x: x + (seeds[0] - 0.5) * spreadM,
        y,
        z: (seeds[1] - 0.5) * spreadM,
        size: lumpRadiusM * (0.6 + 0.8 * seeds[2]),
      };
    },
  };
}

/** Returns the curtain of lumps that falls from the rim of a bell, behind the cutaway. */
export function createBellStream(
  layout: VesselLayout,
  landing: RingLanding,
  getSurfaceY: RadialCurve,
): ParticleMotion {
  const getFallPoint = createFallPath(layout, landing, getSurfaceY);
  return {
    count: 520,
    lifetimeS: 0.7,
    getParticle(age, seeds) {
      const [radiusM, elevationM] = getFallPoint(age);
      const azimuthDeg = SOLID_ARC.startDeg + seeds[0] * SOLID_ARC.lengthDeg;
      const [x, y, z] = getPolarPosition(radiusM * (1 - 0.06 * seeds[1]), elevationM, azimuthDeg);
      return { x, y, z, size: 0.022 * layout.throatRadiusM * (0.6 + 0.8 * seeds[2]) };
    },
  };
}

/** Returns a circle on the stock for each ring in the batch of `landings[ringIndex]`, which is highlighted. */
export function buildRingMarkers(
  { throatRadiusM, stockY }: VesselLayout,
  distribution: BurdenDistribution,
  landings: readonly RingLanding[],
  ringIndex: number,
): BufferGeometry {
  const getSurfaceY = createCellCurve(getMarkerSurface(distribution, ringIndex), stockY);
  const activeLanding = landings[ringIndex];
  const batchLandings = landings.filter(({ batchIndex }) => batchIndex === activeLanding.batchIndex);
  const markers = batchLandings.map((landing) => {
    const isActive = landing === activeLanding;
    const halfWidthM = (isActive ? 0.015 : 0.005) * throatRadiusM;
    const radiusM = Math.min(landing.radiusM, 0.985 * throatRadiusM);
    const y = getSurfaceY(radiusM / throatRadiusM) + 0.01 * throatRadiusM;
    const clearColor = isActive ? 'primary' : 'text';
    return createLathe(
      landing.isHittingWall ? 'warning' : clearColor,
      [
        [radiusM + halfWidthM, y],
        [radiusM, y + 1.5 * halfWidthM],
        [radiusM - halfWidthM, y],
      ],
      { arc: SOLID_ARC },
    );
  });
  return mergeSolids(markers);
}
