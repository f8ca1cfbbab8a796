import type { Drawing, Point } from './drawing';

/** A drawing whose items can be selected by touch. */
export interface PointChart {
  drawing: Drawing;
  /** The positions of each item. An item can be drawn in several panels. */
  targets: Point[][];
}

/** Returns the index of the item that is drawn nearest to `touch`. */
export function findNearestTarget({ targets }: PointChart, touch: Point): number {
  const distances = targets.map((points) =>
    Math.min(...points.map(({ x, y }) => Math.hypot(x - touch.x, y - touch.y))),
  );
  return distances.reduce((nearest, distance, index) => (distance < distances[nearest] ? index : nearest), 0);
}
