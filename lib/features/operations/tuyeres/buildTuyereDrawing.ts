import { buildPolygonPath, type Drawing, type Point, type Shape } from '@/lib/charts/drawing';
import { TONE_COLORS, type ColorName } from '@/lib/display/tokens';
import { TUYERE_OBSERVATIONS, type TuyereObservation } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { listTuyereNumbers, OBSERVATION_LABELS, type TuyereState } from './evaluateTuyeres';

const MAX_DIAMETER = 324;
const NUMBER_MARGIN = 20;
const SEGMENT_DEPTH = 30;
const SEGMENT_GAP = 4;
const LEGEND_ROW_HEIGHT = 17;

/** Relative path data of a mark about 9 units wide, starting at its center. */
const MARK_PATHS: Record<TuyereObservation, string> = {
  bright: 'm-3.5,0l2.5,3l4.5,-6',
  dark: 'm-3,0a3,3 0 1 0 0,-0.01z',
  blocked: 'm-3,-3l6,6m0,-6l-6,6',
  flooded: 'm-4,-2q2,-2.5 4,0t4,0m-8,4.5q2,-2.5 4,0t4,0',
  leaking: 'm0,-4.5l2.6,4.6a2.9,2.9 0 1 1 -5.2,0z',
  plugged: 'm-3.5,0h7',
};

function buildMark(observation: TuyereObservation | null, { x, y }: Point, color: ColorName): Shape[] {
  if (!observation) return [];
  const fill = observation === 'dark' || observation === 'leaking' ? color : undefined;
  return [
    {
      kind: 'path',
      d: `M${x.toFixed(1)},${y.toFixed(1)}${MARK_PATHS[observation]}`,
      stroke: color,
      strokeWidth: 1.6,
      fill,
    },
  ];
}

/** A fault is a solid segment, and any other state a tinted one. */
function getSegmentColors({ tone }: TuyereState): { fill: ColorName; mark: ColorName } {
  const { foreground, background } = TONE_COLORS[tone];
  return tone === 'red' || tone === 'amber'
    ? { fill: foreground, mark: 'surface' }
    : { fill: background, mark: foreground };
}

function buildTuyereShapes(tuyere: TuyereState, tuyereCount: number, center: Point): Shape[] {
  const outerRadius = center.y - NUMBER_MARGIN;
  const innerRadius = outerRadius - SEGMENT_DEPTH;
  const pitchAngle = (2 * Math.PI) / tuyereCount;
  const centerAngle = (tuyere.tuyereNo - 1) * pitchAngle;
  const getPoint = (radius: number, angle = centerAngle): Point => ({
    x: center.x + radius * Math.sin(angle),
    y: center.y - radius * Math.cos(angle),
  });
  const listArcPoints = (radius: number): Point[] =>
    [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((step) =>
      getPoint(radius, centerAngle + (step / 8) * (pitchAngle - SEGMENT_GAP / radius)),
    );
  const { fill, mark } = getSegmentColors(tuyere);
  const isFault = mark === 'surface';
  const numberPoint = getPoint(outerRadius + 11);
  return [
    {
      kind: 'path',
      d: buildPolygonPath([...listArcPoints(outerRadius), ...listArcPoints(innerRadius).reverse()]),
      fill,
      stroke: fill,
      strokeWidth: 2,
    },
    ...buildMark(tuyere.observation, getPoint(outerRadius - SEGMENT_DEPTH / 2), mark),
    {
      kind: 'text',
      x: numberPoint.x,
      y: numberPoint.y + 4,
      text: String(tuyere.tuyereNo),
      anchor: 'middle',
      fontSize: outerRadius * pitchAngle < 17 ? 9.5 : 12,
      isBold: isFault,
      color: isFault ? fill : 'textSecondary',
    },
  ];
}

/** Returns one entry per observation that occurs, with a tuyere that has it. */
function listLegendEntries(tuyeres: readonly TuyereState[]): { text: string; tuyere: TuyereState }[] {
  return [...TUYERE_OBSERVATIONS, null].flatMap((observation) => {
    const numbers = listTuyereNumbers(tuyeres, observation);
    const name = observation ? OBSERVATION_LABELS[observation].toLowerCase() : 'unchecked';
    return numbers.length > 0 ? { text: `${numbers.length} ${name}`, tuyere: tuyeres[numbers[0] - 1] } : [];
  });
}

/** Returns the number of the tuyere at `point` in a drawing of `width`, or null inside the ring. */
export function findTuyereAt(point: Point, tuyereCount: number, width: number): number | null {
  const radius = Math.min(width, MAX_DIAMETER) / 2;
  const [offsetX, offsetY] = [point.x - width / 2, point.y - radius];
  if (Math.hypot(offsetX, offsetY) < radius / 2) return null;
  const turns = Math.atan2(offsetX, -offsetY) / (2 * Math.PI);
  return (Math.round((turns + 1) * tuyereCount) % tuyereCount) + 1;
}

/** Returns the plan view, numbered clockwise from the top, with the count of each observation inside it. */
export function buildTuyereDrawing(tuyeres: readonly TuyereState[], width: number): Drawing {
  const height = Math.min(width, MAX_DIAMETER);
  const center = { x: width / 2, y: height / 2 };
  const entries = listLegendEntries(tuyeres);
  const legendX = center.x - 3.3 * Math.max(...entries.map(({ text }) => text.length)) - 3;
  const legendShapes = entries.flatMap(({ text, tuyere }, index): Shape[] => {
    const point = { x: legendX, y: center.y + (index - (entries.length - 1) / 2) * LEGEND_ROW_HEIGHT };
    const { fill, mark } = getSegmentColors(tuyere);
    return [
      { kind: 'circle', ...point, radius: 7.5, fill },
      ...buildMark(tuyere.observation, point, mark),
      { kind: 'text', x: point.x + 14, y: point.y + 4.5, text, color: 'text', fontSize: 13 },
    ];
  });
  return {
    width,
    height,
    description: `Plan view of the tuyeres: ${entries.map(({ text }) => text).join(', ')}`,
    shapes: [
      {
        kind: 'circle',
        ...center,
        radius: center.y - NUMBER_MARGIN - SEGMENT_DEPTH - 7,
        stroke: 'shell',
        strokeWidth: 5,
      },
      ...tuyeres.flatMap((tuyere) => buildTuyereShapes(tuyere, tuyeres.length, center)),
      ...legendShapes,
    ],
  };
}
