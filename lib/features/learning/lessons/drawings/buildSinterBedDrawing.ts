import { buildPolygonPath, type Drawing, type Paint, type Shape } from '@/lib/charts/drawing';
import { buildArrow, buildLabel } from './annotations';

const BED_TOP = 62;
const BED_BOTTOM = 182;
const WIND_BOX_BOTTOM = 208;
const WIND_BOX_COUNT = 8;
const AIR_ARROW_FRACTIONS = [0.42, 0.58, 0.74, 0.9];

/** A schematic section along a sinter strand, from ignition to burn-through. */
export function buildSinterBedDrawing(width: number): Drawing {
  const ignitionX = 0.1 * width;
  /** The part of the bed between a front and the discharge end. Later zones cover earlier ones. */
  const buildZone = (topFraction: number, bottomFraction: number, fill: Paint): Shape => ({
    kind: 'path',
    fill,
    d: buildPolygonPath([
      { x: topFraction * width, y: BED_TOP },
      { x: width, y: BED_TOP },
      { x: width, y: BED_BOTTOM },
      { x: bottomFraction * width, y: BED_BOTTOM },
    ]),
  });
  const boxWidth = width / WIND_BOX_COUNT;
  const windBoxes = Array.from({ length: WIND_BOX_COUNT }, (_, index): Shape => ({
    kind: 'path',
    fill: 'rangeBand',
    d: buildPolygonPath([
      { x: index * boxWidth + 1, y: BED_BOTTOM + 7 },
      { x: (index + 1) * boxWidth - 1, y: BED_BOTTOM + 7 },
      { x: (index + 0.62) * boxWidth, y: WIND_BOX_BOTTOM },
      { x: (index + 0.38) * boxWidth, y: WIND_BOX_BOTTOM },
    ]),
  }));
  return {
    width,
    height: WIND_BOX_BOTTOM + 26,
    description:
      'Section along a sinter strand. The flame front starts at the surface under the ignition hood and reaches the grate near the discharge, with sinter above it and wet mix below.',
    shapes: [
      buildZone(0, 0, 'ore'),
      buildZone(0.05, 0.72, 'slag'),
      buildZone(0.1, 0.81, 'hotMetalGradient'),
      buildZone(0.18, 0.96, 'shell'),
      {
        kind: 'rect',
        x: ignitionX - 22,
        y: BED_TOP - 30,
        width: 66,
        height: 26,
        radius: 6,
        fill: 'hotMetalBright',
      },
      buildLabel('Ignition', { x: ignitionX + 11, y: BED_TOP - 13 }, 'onLightMaterial'),
      buildLabel('Air', { x: 0.66 * width, y: BED_TOP - 14 }, 'primary'),
      ...AIR_ARROW_FRACTIONS.map((fraction) =>
        buildArrow(
          { x: fraction * width, y: BED_TOP - 28 },
          { x: fraction * width, y: BED_TOP - 6 },
          'primary',
        ),
      ),
      { kind: 'text', x: 0, y: 14, text: 'Strand travel' },
      buildArrow({ x: 80, y: 10 }, { x: 130, y: 10 }, 'textSecondary'),
      buildLabel('Wet mix', { x: 0.16 * width, y: BED_BOTTOM - 24 }, 'onDarkMaterial'),
      buildLabel('Sinter, cooling', { x: 0.76 * width, y: BED_TOP + 24 }, 'onDarkMaterial'),
      buildLabel('Flame front', { x: 0.84 * width, y: BED_TOP + 62 }, 'hotMetalBright'),
      buildArrow(
        { x: 0.84 * width - 38, y: BED_TOP + 58 },
        { x: 0.59 * width, y: BED_TOP + 58 },
        'hotMetalBright',
      ),
      {
        kind: 'line',
        x1: 0,
        y1: BED_BOTTOM + 3,
        x2: width,
        y2: BED_BOTTOM + 3,
        stroke: 'steel',
        strokeWidth: 2,
        isDashed: true,
      },
      ...windBoxes,
      { kind: 'rect', x: 0, y: WIND_BOX_BOTTOM, width, height: 24, radius: 12, fill: 'surfaceMuted' },
      buildLabel('Wind boxes draw gas to the fan', { x: width / 2, y: WIND_BOX_BOTTOM + 16 }),
    ],
  };
}
