import { convertToRadians } from '@/lib/core/geometry';
import { getPolarPosition, type CameraPose, type Position } from '@/lib/scenes/cameraPose';

type ViewDirection = Pick<CameraPose, 'azimuthDeg' | 'elevationDeg'>;

/** Metres in the picture plane, from a reference point. */
interface PictureOffset {
  right: number;
  up: number;
}

/** Allows for perspective, which enlarges what is nearer than the target. */
const MARGIN_FACTOR = 1.1;

/** Returns the scene directions that appear as right and up. */
function getPictureAxes({ azimuthDeg, elevationDeg }: ViewDirection): Record<keyof PictureOffset, Position> {
  const elevationRad = convertToRadians(elevationDeg);
  return {
    right: getPolarPosition(1, 0, azimuthDeg + 90),
    up: getPolarPosition(-Math.sin(elevationRad), Math.cos(elevationRad), azimuthDeg),
  };
}

/** Projects `point` without perspective, relative to `origin`. */
export function getPictureOffset(view: ViewDirection, origin: Position, point: Position): PictureOffset {
  const axes = getPictureAxes(view);
  const projectOnto = (direction: Position): number =>
    direction.reduce((total, component, axis) => total + component * (point[axis] - origin[axis]), 0);
  return { right: projectOnto(axes.right), up: projectOnto(axes.up) };
}

/** Returns the position that appears at `offset` from the center of the picture. */
export function getPicturePosition(pose: CameraPose, offset: PictureOffset): Position {
  const axes = getPictureAxes(pose);
  const [x, y, z] = pose.target.map(
    (value, axis) => value + offset.right * axes.right[axis] + offset.up * axes.up[axis],
  );
  return [x, y, z];
}

/** Returns the pose that shows all `points` from `view`. It rotates about a target above `center`. */
export function fitPose(view: ViewDirection, center: Position, points: readonly Position[]): CameraPose {
  const offsets = points.map((point) => getPictureOffset(view, center, point));
  const ups = offsets.map(({ up }) => up);
  const [bottom, top] = [Math.min(...ups), Math.max(...ups)];
  return {
    ...view,
    target: [center[0], (top + bottom) / 2 / Math.cos(convertToRadians(view.elevationDeg)), center[2]],
    widthM: MARGIN_FACTOR * 2 * Math.max(...offsets.map(({ right }) => Math.abs(right))),
    heightM: MARGIN_FACTOR * (top - bottom),
  };
}

/** Returns the corners of a horizontal rectangle around `center`. */
export function listCorners([x, y, z]: Position, width: number, depth: number): Position[] {
  return [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((along): Position => [x + across * width, y, z + along * depth]),
  );
}
