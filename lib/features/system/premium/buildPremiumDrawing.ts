import { buildPolygonPath, buildPolylinePath, type Drawing, type Shape } from '@/lib/charts/drawing';

const HEIGHT = 96;
const BASELINE_Y = 60;
/** The height of each step of the blast ramp, as a fraction of the plot. */
const RAMP_LEVELS = [0.2, 0.36, 0.52, 0.46, 0.68, 0.84, 0.96];
/** The start and end of each schedule bar, as fractions of the width. */
const SCHEDULE_SPANS = [
  [0, 0.34],
  [0.26, 0.72],
  [0.62, 1],
];

/** Returns the illustration of the Premium screen: a blast ramp above a schedule. */
export function buildPremiumDrawing(width: number): Drawing {
  const stepWidth = width / RAMP_LEVELS.length;
  const rampPoints = RAMP_LEVELS.flatMap((level, index) =>
    [index, index + 1].map((edge) => ({ x: edge * stepWidth, y: BASELINE_Y * (1 - level) })),
  );
  const areaPoints = [{ x: 0, y: BASELINE_Y }, ...rampPoints, { x: width, y: BASELINE_Y }];
  const scheduleBars = SCHEDULE_SPANS.map(([start, end], index): Shape => ({
    kind: 'rect',
    x: start * width,
    y: BASELINE_Y + 9 + index * 10,
    width: (end - start) * width,
    height: 7,
    radius: 3.5,
    fill: end === 1 ? 'hotMetalGradient' : 'rangeBand',
  }));
  return {
    width,
    height: HEIGHT,
    description: 'A blast ramp and a schedule',
    shapes: [
      { kind: 'path', d: buildPolygonPath(areaPoints), fill: 'primarySurface' },
      { kind: 'path', d: buildPolylinePath(rampPoints), stroke: 'primary', strokeWidth: 2.5 },
      ...scheduleBars,
    ],
  };
}
