import type { Point } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/core/arithmetic';
import { convertToRadians } from '@/lib/core/geometry';
import { interpolateLinear } from '@/lib/core/interpolation';

/** Scene coordinates in metres. The y axis points up. */
export type Position = readonly [x: number, y: number, z: number];

export interface ViewportSize {
  width: number;
  height: number;
}

export interface CameraPose {
  target: Position;
  /** The camera's azimuth: 0 on the +z axis, and 90 on the +x axis. */
  azimuthDeg: number;
  elevationDeg: number;
  /** The extent around `target` that must fit the viewport. */
  widthM: number;
  heightM: number;
  /** Shifts the picture left by this fraction of the viewport width, to clear a column of labels. */
  leftShift?: number;
  /** Magnifies the picture about `target` without moving the camera. Default: 1. */
  zoom?: number;
  /** Moves the magnified picture right and down, in fractions of the viewport. */
  pan?: Point;
}

/** The user's rotation, zoom and pan, relative to a `CameraPose`. */
export interface CameraAdjustment {
  azimuthDeg: number;
  elevationDeg: number;
  zoom: number;
  pan: Point;
}

export interface CameraChange extends Partial<CameraAdjustment> {
  /** The point that `zoom` leaves in place, in fractions of the viewport. Default: the middle of the picture. */
  focus?: Point;
}

export const FIELD_OF_VIEW_DEG = 26;
const NO_PAN: Point = { x: 0, y: 0 };
export const NO_ADJUSTMENT: CameraAdjustment = { azimuthDeg: 0, elevationDeg: 0, zoom: 1, pan: NO_PAN };
export const ELEVATION_LIMITS_DEG = { min: 2, max: 80 };
export const ZOOM_LIMITS = { min: 0.7, max: 4 };

const HALF_VIEW_TANGENT = Math.tan(convertToRadians(FIELD_OF_VIEW_DEG / 2));

/** Returns the position at `radiusM` from the y axis. `azimuthDeg` is as in `CameraPose`. */
export function getPolarPosition(radiusM: number, y: number, azimuthDeg: number): Position {
  const azimuthRad = convertToRadians(azimuthDeg);
  return [radiusM * Math.sin(azimuthRad), y, radiusM * Math.cos(azimuthRad)];
}

/** Returns where `pose.target` appears, in fractions of the viewport. */
export function getTargetPoint({
  leftShift = 0,
  pan = NO_PAN,
}: Pick<CameraPose, 'leftShift' | 'pan'>): Point {
  return { x: 0.5 - leftShift + pan.x, y: 0.5 + pan.y };
}

/**
 * Adds the angles and pan of `change` to `adjustment` and multiplies its zoom, within the limits for
 * `pose`. The pan never goes beyond the edges of the unmagnified picture.
 */
export function combineAdjustments(
  pose: CameraPose,
  adjustment: CameraAdjustment,
  change: CameraChange,
): CameraAdjustment {
  const middle = getTargetPoint({ leftShift: pose.leftShift });
  const { azimuthDeg, elevationDeg, zoom: zoomFactor, pan, focus = middle } = { ...NO_ADJUSTMENT, ...change };
  const zoom = clampValue(adjustment.zoom * zoomFactor, ZOOM_LIMITS.min, ZOOM_LIMITS.max);
  const overflow = Math.max(0, zoom - 1);
  const getPan = (axis: keyof Point): number => {
    const zoomedPan = interpolateLinear(
      focus[axis] - middle[axis],
      adjustment.pan[axis],
      zoom / adjustment.zoom,
    );
    return clampValue(zoomedPan + pan[axis], overflow * (middle[axis] - 1), overflow * middle[axis]);
  };
  return {
    azimuthDeg: adjustment.azimuthDeg + azimuthDeg,
    elevationDeg: clampValue(
      adjustment.elevationDeg + elevationDeg,
      ELEVATION_LIMITS_DEG.min - pose.elevationDeg,
      ELEVATION_LIMITS_DEG.max - pose.elevationDeg,
    ),
    zoom,
    pan: { x: getPan('x'), y: getPan('y') },
  };
}

export function applyAdjustment(pose: CameraPose, adjustment: CameraAdjustment): CameraPose {
  const { zoom = 1, pan = NO_PAN } = pose;
  return {
    ...pose,
    azimuthDeg: pose.azimuthDeg + adjustment.azimuthDeg,
    elevationDeg: pose.elevationDeg + adjustment.elevationDeg,
    zoom: zoom * adjustment.zoom,
    pan: { x: pan.x + adjustment.pan.x, y: pan.y + adjustment.pan.y },
  };
}

/** Returns the rotation from `startDeg` to `endDeg`, between −180 and 180. */
export function getAzimuthDifference(startDeg: number, endDeg: number): number {
  return endDeg - startDeg - 360 * Math.round((endDeg - startDeg) / 360);
}

/** Returns `start` at `fraction` 0 and `end` at 1. The camera takes the shorter rotation. */
export function interpolatePose(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  const [x, y, z] = start.target.map((value, axis) => interpolateLinear(value, end.target[axis], fraction));
  const [startPan, endPan] = [start.pan ?? NO_PAN, end.pan ?? NO_PAN];
  return {
    target: [x, y, z],
    azimuthDeg: start.azimuthDeg + fraction * getAzimuthDifference(start.azimuthDeg, end.azimuthDeg),
    elevationDeg: interpolateLinear(start.elevationDeg, end.elevationDeg, fraction),
    widthM: interpolateLinear(start.widthM, end.widthM, fraction),
    heightM: interpolateLinear(start.heightM, end.heightM, fraction),
    leftShift: interpolateLinear(start.leftShift ?? 0, end.leftShift ?? 0, fraction),
    zoom: interpolateLinear(start.zoom ?? 1, end.zoom ?? 1, fraction),
    pan: {
      x: interpolateLinear(startPan.x, endPan.x, fraction),
      y: interpolateLinear(startPan.y, endPan.y, fraction),
    },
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
  const pixelsPerM = ((pose.zoom ?? 1) * size.height) / 2 / HALF_VIEW_TANGENT / depthM;
  const targetPoint = getTargetPoint(pose);
  const x = size.width * targetPoint.x + rightM * pixelsPerM;
  const y = size.height * targetPoint.y - upM * pixelsPerM;
  return depthM > 0 && x >= 0 && x <= size.width && y >= 0 && y <= size.height ? { x, y } : null;
}
