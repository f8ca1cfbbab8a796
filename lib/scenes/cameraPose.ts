import type { Point } from '@/lib/charts/drawing';
import { convertToRadians } from '@/lib/engine/math/angles';
import { clampValue } from '@/lib/engine/math/arithmetic';
import { interpolateLinear } from '@/lib/engine/math/interpolation';

/** Scene coordinates in metres. The y axis points up. */
export type Position = readonly [x: number, y: number, z: number];

export interface ViewportSize {
  width: number;
  height: number;
}

export interface CameraPose {
  target: Position;
  /** 0 places the camera on the +z axis, and 90 on the +x axis. */
  azimuthDeg: number;
  elevationDeg: number;
  /** The extent around `target` that must fit the viewport. */
  widthM: number;
  heightM: number;
  /** Shifts the picture left by this fraction of the viewport width, to clear a column of labels. */
  leftShift?: number;
}

/** The user's rotation and zoom, relative to a `CameraPose`. */
export interface CameraAdjustment {
  azimuthDeg: number;
  elevationDeg: number;
  zoom: number;
}

export const FIELD_OF_VIEW_DEG = 26;
export const NO_ADJUSTMENT: CameraAdjustment = { azimuthDeg: 0, elevationDeg: 0, zoom: 1 };
export const ELEVATION_LIMITS_DEG = { min: 2, max: 80 };
export const ZOOM_LIMITS = { min: 0.7, max: 4 };

const HALF_VIEW_TANGENT = Math.tan(convertToRadians(FIELD_OF_VIEW_DEG / 2));

/** Returns the position at `radiusM` from the y axis. `azimuthDeg` is as in `CameraPose`. */
export function getPolarPosition(radiusM: number, y: number, azimuthDeg: number): Position {
  const azimuthRad = convertToRadians(azimuthDeg);
  return [radiusM * Math.sin(azimuthRad), y, radiusM * Math.cos(azimuthRad)];
}

/** Adds the angles of `change` to `adjustment` and multiplies its zoom, within the limits for `pose`. */
export function combineAdjustments(
  pose: CameraPose,
  adjustment: CameraAdjustment,
  change: Partial<CameraAdjustment>,
): CameraAdjustment {
  const { azimuthDeg, elevationDeg, zoom } = { ...NO_ADJUSTMENT, ...change };
  return {
    azimuthDeg: adjustment.azimuthDeg + azimuthDeg,
    elevationDeg: clampValue(
      adjustment.elevationDeg + elevationDeg,
      ELEVATION_LIMITS_DEG.min - pose.elevationDeg,
      ELEVATION_LIMITS_DEG.max - pose.elevationDeg,
    ),
    zoom: clampValue(adjustment.zoom * zoom, ZOOM_LIMITS.min, ZOOM_LIMITS.max),
  };
}

export function applyAdjustment(pose: CameraPose, adjustment: CameraAdjustment): CameraPose {
  return {
    ...pose,
    azimuthDeg: pose.azimuthDeg + adjustment.azimuthDeg,
    elevationDeg: pose.elevationDeg + adjustment.elevationDeg,
    widthM: pose.widthM / adjustment.zoom,
    heightM: pose.heightM / adjustment.zoom,
  };
}

/** Returns the rotation from `startDeg` to `endDeg`, between −180 and 180. */
export function getAzimuthDifference(startDeg: number, endDeg: number): number {
  return endDeg - startDeg - 360 * Math.round((endDeg - startDeg) / 360);
}

/** Returns `start` at `fraction` 0 and `end` at 1. The camera takes the shorter rotation. */
export function interpolatePose(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  const [x, y, z] = start.target.map((value, axis) => interpolateLinear(value, end.target[axis], fraction));
  return {
    target: [x, y, z],
    azimuthDeg: start.azimuthDeg + fraction * getAzimuthDifference(start.azimuthDeg, end.azimuthDeg),
    elevationDeg: interpolateLinear(start.elevationDeg, end.elevationDeg, fraction),
    widthM: interpolateLinear(start.widthM, end.widthM, fraction),
    heightM: interpolateLinear(start.heightM, end.heightM, fraction),
    leftShift: interpolateLinear(start.leftShift ?? 0, end.leftShift ?? 0, fraction),
  };
}

/** Returns the distance in metres from `pose.target` at which the extent of `pose` fits `size`. */
export function getCameraDistance(pose: CameraPose, size: ViewportSize): number {
  const usableWidth = size.width * (1 - 2 * (pose.leftShift ?? 0));
  return Math.max(pose.heightM, (pose.widthM * size.height) / usableWidth) / 2 / HALF_VIEW_TANGENT;
}

/** Returns the viewport coordinates of `position`, or null when it is behind the camera or out of view. */
export function projectPosition(position: Position, pose: CameraPose, size: ViewportSize): Point | null {
  const [offsetX, offsetY, offsetZ] = position.map((value, axis) => value - pose.target[axis]);
  const azimuthRad = convertToRadians(pose.azimuthDeg);
  const elevationRad = convertToRadians(pose.elevationDeg);
  const rightM = offsetX * Math.cos(azimuthRad) - offsetZ * Math.sin(azimuthRad);
  const frontM = offsetX * Math.sin(azimuthRad) + offsetZ * Math.cos(azimuthRad);
  const upM = offsetY * Math.cos(elevationRad) - frontM * Math.sin(elevationRad);
  const depthM =
    getCameraDistance(pose, size) - offsetY * Math.sin(elevationRad) - frontM * Math.cos(elevationRad);
  const pixelsPerM = size.height / 2 / HALF_VIEW_TANGENT / depthM;
  const x = size.width * (0.5 - (pose.leftShift ?? 0)) + rightM * pixelsPerM;
  const y = size.height / 2 - upM * pixelsPerM;
  return depthM > 0 && x >= 0 && x <= size.width && y >= 0 && y <= size.height ? { x, y } : null;
}
