import { roundToStep } from '@/lib/core/arithmetic';
import { findRoot } from '@/lib/core/findRoot';
import type { BatchMaterial } from './chargeMixes';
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
export const MAX_BATCH_COUNT = 6;
const ANGLE_STEP_DEG = 0.5;

export interface ChargingBatch {
  material: BatchMaterial;
  /** Changes only the name of the batch. */
  isCenterCoke: boolean;
  /** The fraction of its material. The shares of a material total 1. */
  share: number;
  /** The distance that a bell's movable armor stands in from the wall. */
  armorM: number;
}

export interface ChargingRing {
  batchIndex: number;
  /** The chute angle from vertical. */
  angleDeg: number;
  turns: number;
}

interface Throat {
  throatDiameterM: number;
  stocklineDepthM: number;
}

interface Sequence {
  /** The batches in charging order. */
  batches: readonly ChargingBatch[];
}

export interface BelllessTop extends Throat, Sequence, Chute {
  topType: 'bellless';
  /** The rings of each batch are charged in this order. */
  rings: readonly ChargingRing[];
}

export interface BellTop extends Throat, Sequence {
  topType: 'bell';
  bellDiameterM: number;
}

export type FurnaceTop = BelllessTop | BellTop;
export type ChuteGeometry = Throat & Chute;

export interface RingLanding {
  batchIndex: number;
  material: BatchMaterial;
  /** The position of the ring in its batch, from 1. */
  ringNumber: number;
  /** The chute angle, or null for a bell. */
  angleDeg: number | null;
  /** 0 in a batch without a share. */
  turns: number;
  trajectory: Trajectory;
  /** Limited by the wall or the armor. */
  radiusM: number;
  isHittingWall: boolean;
}

function listChuteLandings(top: BelllessTop, batchIndex: number): RingLanding[] {
  const wallRadiusM = top.throatDiameterM / 2;
  const { material, share } = top.batches[batchIndex];
  return top.rings
    .filter((ring) => ring.batchIndex === batchIndex)
    .map(({ angleDeg, turns }, index) => {
      const trajectory = calculateChuteTrajectory(top, angleDeg, top.stocklineDepthM);
      const freeRadiusM = calculateLandingRadius(trajectory);
      const radiusM = Math.min(freeRadiusM, wallRadiusM);
      const isHittingWall = freeRadiusM > wallRadiusM;
      return {
        batchIndex,
        material,
        ringNumber: index + 1,
        angleDeg,
        turns: share > 0 ? turns : 0,
        trajectory,
        radiusM,
        isHittingWall,
      };
    });
}

function getBellLanding(top: BellTop, batchIndex: number): RingLanding {
  const wallRadiusM = top.throatDiameterM / 2;
  const { material, share, armorM } = top.batches[batchIndex];
  const trajectory = calculateBellTrajectory(top.bellDiameterM, top.stocklineDepthM);
  const freeRadiusM = calculateLandingRadius(trajectory);
  const radiusM = Math.max(0, Math.min(freeRadiusM, wallRadiusM - armorM));
  // The armor guards only the normal stock level, so it does not save a stream that falls past it.
  const isHittingWall = freeRadiusM > wallRadiusM;
  return {
    batchIndex,
    material,
    ringNumber: 1,
    angleDeg: null,
    turns: share > 0 ? 1 : 0,
    trajectory,
    radiusM,
    isHittingWall,
  };
}

/**
 * Returns where each ring lands, in charging order. A bell has one ring per batch.
 * The stream leaves the chute at v² = v₀² + 2gL(cos θ − μ sin θ) + ω²L² sin θ (sin θ + μ cos θ), and falls
 * freely. Valid for 0 to 55°. Evidence level: derived.
 */
export function listRingLandings(top: FurnaceTop): RingLanding[] {
  return top.batches.flatMap((_, index) =>
    top.topType === 'bell' ? getBellLanding(top, index) : listChuteLandings(top, index),
  );
}

/** Returns the landing radius of `angleDeg` as a fraction of the throat radius. Above 1, it hits the wall. */
export function calculateLandingFraction(geometry: ChuteGeometry, angleDeg: number): number {
  const trajectory = calculateChuteTrajectory(geometry, angleDeg, geometry.stocklineDepthM);
  return calculateLandingRadius(trajectory) / (geometry.throatDiameterM / 2);
}

/** Returns the chute angle, to 0.5°, that lands nearest to `radiusFraction` of the throat radius, or the largest angle. */
export function solveChuteAngle(geometry: ChuteGeometry, radiusFraction: number): number {
  const getError = (angleDeg: number): number =>
    calculateLandingFraction(geometry, angleDeg) - radiusFraction;
  return roundToStep(findRoot(getError, 0, MAX_ANGLE_DEG) ?? MAX_ANGLE_DEG, ANGLE_STEP_DEG);
}
