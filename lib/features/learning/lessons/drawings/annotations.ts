import { buildPolylinePath, type Point, type Shape } from '@/lib/charts/drawing';
import type { ColorName } from '@/lib/display/tokens';

const ARROWHEAD_LENGTH = 7;
const ARROWHEAD_ANGLE_RAD = 0.55;

export function buildArrow(start: Point, end: Point, stroke: ColorName): Shape {
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const calculateBarb = (offsetRad: number): Point => ({
    x: end.x - ARROWHEAD_LENGTH * Math.cos(angleRad + offsetRad),
    y: end.y - ARROWHEAD_LENGTH * Math.sin(angleRad + offsetRad),
  });
  const head = [calculateBarb(-ARROWHEAD_ANGLE_RAD), end, calculateBarb(ARROWHEAD_ANGLE_RAD)];
  return {
    kind: 'path',
    d: buildPolylinePath([start, end]) + buildPolylinePath(head),
    stroke,
    strokeWidth: 2,
  };
}

/** Returns bold text that is centered on `position.x` and has its baseline at `position.y`. */
export function buildLabel(text: string, position: Point, color: ColorName = 'text'): Shape {
  return { kind: 'text', ...position, text, color, isBold: true, anchor: 'middle' };
}

/** Returns `text` starting at `textX`, with a horizontal leader to `target` on its left. */
export function buildCallout(text: string, target: Point, textX: number): Shape[] {
  return [
    { kind: 'line', x1: target.x, y1: target.y, x2: textX - 6, y2: target.y, stroke: 'steel' },
    { kind: 'circle', ...target, radius: 2.5, fill: 'onDarkMaterial', stroke: 'onLightMaterial' },
    { kind: 'text', x: textX, y: target.y + 4, text, color: 'text', isBold: true },
  ];
}
