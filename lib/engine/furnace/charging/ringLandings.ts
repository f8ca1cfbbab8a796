import { roundToStep } from '@/lib/core/arithmetic';
import { findRoot } from '@/lib/core/findRoot';
import { BATCH_MATERIALS, type BatchMaterial } from './batches';
import {
  calculateBellTrajectory,
  calculateChuteTrajectory,
  calculateLandingRadius,
  type Chute,
  type Trajectory,
} from './trajectory';

export const MAX_ANGLE_DEG = 55;
export const MAX_TURNS = 20;
export const MAX_RINGS_PER_BATCH = 12;
const ANGLE_STEP_DEG = 0.5;

export interface ChargingRing {
  material: BatchMaterial;
  /** From vertical. */
  angleDeg: number;
  turns: number;
}

interface Throat {
  throatDiameterM: number;
  stocklineDepthM: number;
}

export interface BelllessTop extends Throat, Chute {
  topType: 'bellless';
  /** The rings of each batch are charged in this order. */
  rings: readonly ChargingRing[];
}

export interface BellTop extends Throat {
  topType: 'bell';
  bellDiameterM: number;
  /** The distance that the movable armor stands in from the wall for each batch. */
  cokeArmorM: number;
  oreArmorM: number;
}

export type FurnaceTop = BelllessTop | BellTop;
export type ChuteGeometry = Throat & Chute;

export interface RingLanding {
  material: BatchMaterial;
  /** The position of the ring in its batch, from 1. */
  ringNumber: number;
  /** Null for a bell. */
  angleDeg: number | null;
  turns: number;
  trajectory: Trajectory;
  /** Limited by the wall or the armor. */
  radiusM: number;
  isHittingWall: boolean;
}

function listChuteLandings(top: BelllessTop, material: BatchMaterial): RingLanding[] {
  const wallRadiusM = top.throatDiameterM / 2;
  return top.rings
    .filter((ring) => ring.material === material)
    .map(({ angleDeg, turns }, index) => {
      const trajectory = calculateChuteTrajectory(top, angleDeg, top.stocklineDepthM);
      const freeRadiusM = calculateLandingRadius(trajectory);
      const radiusM = Math.min(freeRadiusM, wallRadiusM);
      const isHittingWall = freeRadiusM > wallRadiusM;
      return { material, ringNumber: index + 1, angleDeg, turns, trajectory, radiusM, isHittingWall };
    });
}

function getBellLanding(top: BellTop, material: BatchMaterial): RingLanding {
  const wallRadiusM = top.throatDiameterM / 2;
  const armorM = material === 'coke' ? top.cokeArmorM : top.oreArmorM;
  const trajectory = calculateBellTrajectory(top.bellDiameterM, top.stocklineDepthM);
  const freeRadiusM = calculateLandingRadius(trajectory);
  const radiusM = Math.max(0, Math.min(freeRadiusM, wallRadiusM - armorM));
  const isHittingWall = armorM === 0 && freeRadiusM > wallRadiusM;
  return { material, ringNumber: 1, angleDeg: null, turns: 1, trajectory, radiusM, isHittingWall };
}

/** Returns where each ring lands, in charging order. A bell has one ring per batch. */
export function listRingLandings(top: FurnaceTop): RingLanding[] {
  return BATCH_MATERIALS.flatMap((material) =>
    top.topType === 'bell' ? getBellLanding(top, material) : listChuteLandings(top, material),
  );
}

/** Returns the landing radius of `angleDeg` as a fraction of the throat radius. Above 1, it hits the wall. */
export function calculateLandingFraction(geometry: ChuteGeometry, angleDeg: number): number {
  const trajectory = calculateChuteTrajectory(geometry, angleDeg, geometry.stocklineDepthM);
  return calculateLandingRadius(trajectory) / (geometry.throatDiameterM / 2);
}

/** Returns the chute angle, to 0.5°, that lands nearest to `radiusFraction` of the throat radius. */
export function solveChuteAngle(geometry: ChuteGeometry, radiusFraction: number): number {
  const getError = (angleDeg: number): number =>
    calculateLandingFraction(geometry, angleDeg) - radiusFraction;
  return roundToStep(findRoot(getError, 0, MAX_ANGLE_DEG) ?? MAX_ANGLE_DEG, ANGLE_STEP_DEG);
}
