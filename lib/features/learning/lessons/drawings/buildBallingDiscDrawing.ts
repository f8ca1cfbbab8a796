import type { Drawing, Point, Shape } from '@/lib/charts/drawing';
import { buildCallout } from './annotations';

const CENTER = { x: 82, y: 88 };
const DISC_RADIUS = 78;
const BALL_COUNT = 34;
const SPIRAL_TURNS = 2.2;

/** Returns a ball on the growth path. `progress` runs from 0 for a seed to 1 at the rim. */
function calculateBall(progress: number): Point & { radius: number } {
  const angleRad = 2 * Math.PI * SPIRAL_TURNS * progress;
  const pathRadius = 12 + 54 * progress;
  return {
    x: CENTER.x + pathRadius * Math.cos(angleRad),
    y: CENTER.y + pathRadius * Math.sin(angleRad),
    radius: 1.5 + 7 * progress,
  };
}

/** A schematic face view of a balling disc. */
export function buildBallingDiscDrawing(width: number): Drawing {
  const textX = Math.max(CENTER.x + DISC_RADIUS + 14, width - 116);
  const balls = Array.from({ length: BALL_COUNT }, (_, index) => calculateBall(index / (BALL_COUNT - 1)));
  const dischargedBalls = [
    { x: 84, y: 180 },
    { x: 104, y: 190 },
    { x: 124, y: 190 },
  ].map((position) => ({ ...position, radius: calculateBall(1).radius }));
  return {
    width,
    height: 206,
    description:
      'A balling disc. Small seeds roll through damp concentrate, grow layer by layer and leave over the rim as green balls.',
    shapes: [
      {
        kind: 'circle',
        ...CENTER,
        radius: DISC_RADIUS,
        fill: 'surfaceMuted',
        stroke: 'steel',
        strokeWidth: 4,
      },
      ...[...balls, ...dischargedBalls].map((ball): Shape => ({ kind: 'circle', ...ball, fill: 'ore' })),
      { kind: 'line', x1: 66, y1: 201, x2: 156, y2: 201, stroke: 'steel', strokeWidth: 4 },
      ...buildCallout('Tilted disc', { x: CENTER.x + 34, y: CENTER.y - 70 }, textX),
      ...buildCallout('Seeds', balls[0], textX),
      ...buildCallout('Growing balls', balls[BALL_COUNT - 2], textX),
      ...buildCallout('Green balls', dischargedBalls[2], textX),
    ],
  };
}
