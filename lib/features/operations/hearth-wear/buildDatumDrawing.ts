import type { Drawing, Paint, Shape } from '@/lib/charts/drawing';
import { getKeys } from '@/lib/core/records';
import type { ColorName } from '@/lib/display/tokens';
import type { HearthPart } from '@/lib/storage/tables/operations/wearSetup';

export type DepthDatum = 'coldFace' | 'shell';

const STRIP = { top: 40, height: 52 };
const ARROW_GAP = 26;
const OUTER_LABELS: Record<HearthPart, string> = { wall: 'Shell, stave', bottom: 'Plate, pipes' };
/** The end of each band as a fraction of the width, from outside in. */
const BANDS: readonly { end: number; fill: Paint }[] = [
  { end: 0.04, fill: 'steel' },
  { end: 0.18, fill: 'primarySurface' },
  { end: 0.27, fill: 'rangeBand' },
  { end: 0.76, fill: 'coke' },
  { end: 0.88, fill: 'flux' },
  { end: 1, fill: 'hotMetalGradient' },
];
const SENSORS = [
  { label: 'Cold sensor', position: 0.38 },
  { label: 'Hot sensor', position: 0.54 },
];

/** Lays out a cut through the lining that shows where sensor depths start. A null `datum` shows both faces. */
export function buildDatumDrawing(part: HearthPart, datum: DepthDatum | null, width: number): Drawing {
  const bottom = STRIP.top + STRIP.height;
  const faceX = { shell: 1, coldFace: BANDS[2].end * width };
  const outerName = part === 'wall' ? 'shell' : 'base plate';
  const height = bottom + (datum ? SENSORS.length * ARROW_GAP + 4 : 22);
  const buildLabel = (text: string, position: number, y: number, color?: ColorName): Shape => ({
    kind: 'text',
    x: position * width,
    y,
    text,
    anchor: 'middle',
    color,
  });
  const bandShapes = BANDS.map(({ end, fill }, index): Shape => {
    const start = BANDS[index - 1]?.end ?? 0;
    return {
      kind: 'rect',
      x: start * width,
      y: STRIP.top,
      width: (end - start) * width,
      height: STRIP.height,
      fill,
    };
  });
  const sensorShapes = SENSORS.flatMap(({ label, position }, index): Shape[] => {
    const [x, y] = [position * width, bottom + (index + 0.7) * ARROW_GAP];
    const dot: Shape = { kind: 'circle', x, y: bottom - 16, radius: 4, fill: 'onDarkMaterial' };
    if (!datum) return [dot];
    return [
      { kind: 'line', x1: x, y1: bottom - 16, x2: x, y2: y, stroke: 'inputBorder', isDashed: true },
      dot,
      { kind: 'path', d: `M${faceX[datum]},${y}H${x}m-6,-4l6,4l-6,4`, stroke: 'primary', strokeWidth: 2 },
      {
        kind: 'text',
        x: SENSORS[SENSORS.length - 1].position * width + 8,
        y: y + 4,
        text: `${label} depth`,
        color: 'primary',
      },
    ];
  });
  const faceShapes = (datum ? [datum] : getKeys(faceX)).map((face): Shape => ({
    kind: 'line',
    x1: faceX[face],
    y1: face === datum ? 18 : STRIP.top - 4,
    x2: faceX[face],
    y2: height - 2,
    stroke: 'primary',
    strokeWidth: 2,
  }));
  const faceLabels: Shape[] = datum
    ? [
        {
          kind: 'text',
          x: faceX[datum] - 1,
          y: 12,
          text: datum === 'shell' ? `Zero: outside of the ${outerName}` : 'Zero: the carbon’s cold face',
          color: 'primary',
          isBold: true,
        },
      ]
    : [
        { kind: 'text', x: faceX.shell + 6, y: height - 5, text: 'Outside', color: 'primary', isBold: true },
        {
          kind: 'text',
          x: faceX.coldFace + 6,
          y: height - 5,
          text: 'Carbon’s cold face',
          color: 'primary',
          isBold: true,
        },
      ];
  return {
    width,
    height,
    description: `A cut through the ${part}: ${outerName}, cooling, ramming, carbon with two sensors, cup and iron.${datum ? ` Depths start at ${datum === 'shell' ? `the outside of the ${outerName}` : 'the carbon’s cold face'}.` : ''}`,
    shapes: [
      ...bandShapes,
      {
        kind: 'rect',
        x: 0.5,
        y: STRIP.top,
        width: width - 1,
        height: STRIP.height,
        stroke: 'inputBorder',
        strokeWidth: 0.75,
      },
      { kind: 'text', x: 5, y: STRIP.top - 7, text: OUTER_LABELS[part], fontSize: 11 },
      buildLabel('Carbon', 0.515, STRIP.top + 20, 'onDarkMaterial'),
      buildLabel('Cup', 0.82, STRIP.top - 7),
      buildLabel('Iron', 0.94, STRIP.top - 7),
      ...faceShapes,
      ...faceLabels,
      ...sensorShapes,
    ],
  };
}
