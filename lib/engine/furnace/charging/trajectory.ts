import { convertToRadians } from '@/lib/core/geometry';

const GRAVITY_M_PER_S2 = 9.81;
/** The slope of a large bell, 53° from horizontal. Evidence level: practice. */
export const BELL_ANGLE_FROM_VERTICAL_DEG = 37;
/** The part of the bell's slant length over which the burden accelerates from rest. */
const BELL_SLIDE_FRACTION = 0.25;
const BELL_FRICTION = 0.45;

export interface Chute {
  chuteLengthM: number;
  chuteFriction: number;
  entrySpeedMps: number;
  rotationRpm: number;
}

/** The state of the stream where it leaves the chute or the bell. */
export interface Trajectory {
  startRadiusM: number;
  /** The height above the mean stock surface. */
  startHeightM: number;
  radialSpeedMps: number;
  tangentialSpeedMps: number;
  downwardSpeedMps: number;
}

/**
 * Returns the stream from a chute at `angleDeg` from vertical. `stocklineDepthM` is measured from the
 * tip of the vertical chute. v² = v0² + 2gL(cos θ − μ sin θ) + ω²L² sin θ (sin θ + μ cos θ).
 */
export function calculateChuteTrajectory(
  chute: Chute,
  angleDeg: number,
  stocklineDepthM: number,
): Trajectory {
  const { chuteLengthM, chuteFriction, entrySpeedMps } = chute;
  const sine = Math.sin(convertToRadians(angleDeg));
  const cosine = Math.cos(convertToRadians(angleDeg));
  const rotationRadPerS = (chute.rotationRpm * 2 * Math.PI) / 60;
  const squaredSpeed =
    entrySpeedMps ** 2 +
    2 * GRAVITY_M_PER_S2 * chuteLengthM * (cosine - chuteFriction * sine) +
    (rotationRadPerS * chuteLengthM) ** 2 * sine * (sine + chuteFriction * cosine);
  const speedMps = Math.sqrt(Math.max(0, squaredSpeed));
  return {
    startRadiusM: chuteLengthM * sine,
    startHeightM: stocklineDepthM + chuteLengthM * (1 - cosine),
    radialSpeedMps: speedMps * sine,
    tangentialSpeedMps: rotationRadPerS * chuteLengthM * sine,
    downwardSpeedMps: speedMps * cosine,
  };
}

/** Returns the stream from the rim of an open bell, which is `stocklineDepthM` above the stock. */
export function calculateBellTrajectory(bellDiameterM: number, stocklineDepthM: number): Trajectory {
  const slantLengthM = bellDiameterM / 2 / Math.sin(convertToRadians(BELL_ANGLE_FROM_VERTICAL_DEG));
  const slide: Chute = {
    chuteLengthM: BELL_SLIDE_FRACTION * slantLengthM,
    chuteFriction: BELL_FRICTION,
    entrySpeedMps: 0,
    rotationRpm: 0,
  };
  return {
    ...calculateChuteTrajectory(slide, BELL_ANGLE_FROM_VERTICAL_DEG, stocklineDepthM),
    startRadiusM: bellDiameterM / 2,
    startHeightM: stocklineDepthM,
  };
}

/** Returns the time in seconds of free fall to `heightM` above the mean stock surface. */
export function calculateFallTime({ startHeightM, downwardSpeedMps }: Trajectory, heightM = 0): number {
  const dropM = Math.max(0, startHeightM - heightM);
  return (
    (Math.sqrt(downwardSpeedMps ** 2 + 2 * GRAVITY_M_PER_S2 * dropM) - downwardSpeedMps) / GRAVITY_M_PER_S2
  );
}

export function calculateStreamRadius(trajectory: Trajectory, timeS: number): number {
  return Math.hypot(
    trajectory.startRadiusM + trajectory.radialSpeedMps * timeS,
    trajectory.tangentialSpeedMps * timeS,
  );
}

export function calculateStreamHeight(trajectory: Trajectory, timeS: number): number {
  return trajectory.startHeightM - trajectory.downwardSpeedMps * timeS - (GRAVITY_M_PER_S2 * timeS ** 2) / 2;
}

/** Returns the radius in metres at which the stream reaches the mean stock surface, ignoring the wall. */
export function calculateLandingRadius(trajectory: Trajectory): number {
  return calculateStreamRadius(trajectory, calculateFallTime(trajectory));
}
