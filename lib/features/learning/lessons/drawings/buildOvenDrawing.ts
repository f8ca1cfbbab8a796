import type { Drawing, Paint, Point, Shape } from '@/lib/charts/drawing';
import { buildArrow, buildCallout } from './annotations';

const OVEN_HEIGHT = 232;
const CHARGE_TOP = 44;
const CHARGE_BOTTOM = 220;
const LABEL_COLUMN_WIDTH = 92;
/** The layers from the wall inward, each with its width as a fraction of the section's. */
const CHARGE_LAYERS: readonly { widthFraction: number; fill: Paint }[] = [
  { widthFraction: 0.6, fill: 'hotMetalDark' },
  { widthFraction: 0.3, fill: 'hotMetalBright' },
  { widthFraction: 0.2, fill: 'coke' },
];

/** A schematic section across one coke oven, partway through its cycle. */
export function buildOvenDrawing(width: number): Drawing {
  const sectionWidth = width - LABEL_COLUMN_WIDTH;
  const textX = sectionWidth + 14;
  const getPoint = (widthFraction: number, y: number): Point => ({ x: widthFraction * sectionWidth, y });
  const buildFlue = (leftFraction: number): Shape => ({
    kind: 'rect',
    ...getPoint(leftFraction, 34),
    width: 0.1 * sectionWidth,
    height: CHARGE_BOTTOM - 34,
    radius: 8,
    fill: 'hotMetalGradient',
  });
  return {
    width,
    height: OVEN_HEIGHT,
    description:
      'Section across a coke oven. Heat from the flues on both sides has made coke at the walls. Two plastic layers move toward the raw coal in the centre.',
    shapes: [
      { kind: 'rect', x: 0, y: 0, width: sectionWidth, height: OVEN_HEIGHT, radius: 10, fill: 'flux' },
      buildFlue(0.03),
      buildFlue(0.87),
      {
        kind: 'rect',
        ...getPoint(0.2, 14),
        width: 0.6 * sectionWidth,
        height: CHARGE_TOP,
        radius: 8,
        fill: 'surfaceMuted',
      },
      ...CHARGE_LAYERS.map(({ widthFraction, fill }): Shape => ({
        kind: 'rect',
        ...getPoint((1 - widthFraction) / 2, CHARGE_TOP),
        width: widthFraction * sectionWidth,
        height: CHARGE_BOTTOM - CHARGE_TOP,
        fill,
      })),
      ...[82, 154].flatMap((y) => [
        buildArrow(getPoint(0.22, y), getPoint(0.33, y), 'onDarkMaterial'),
        buildArrow(getPoint(0.78, y), getPoint(0.67, y), 'onDarkMaterial'),
      ]),
      ...buildCallout('Gas space', getPoint(0.5, 28), textX),
      ...buildCallout('Heating flue', getPoint(0.92, 64), textX),
      ...buildCallout('Silica wall', getPoint(0.835, 100), textX),
      ...buildCallout('Hot coke', getPoint(0.73, 136), textX),
      ...buildCallout('Plastic layer', getPoint(0.625, 172), textX),
      ...buildCallout('Raw coal', getPoint(0.5, 206), textX),
    ],
  };
}
