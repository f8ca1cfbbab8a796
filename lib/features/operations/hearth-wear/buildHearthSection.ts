import { buildLegend } from '@/lib/charts/buildLegend';
import type { Drawing, Shape } from '@/lib/charts/drawing';
import { MM_PER_M } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import { formatHeading, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { TONE_COLORS } from '@/lib/display/tokens';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { HEARTH_PARTS } from '@/lib/storage/tables/operations/wearSetup';
import type { WearPointEvaluation, WearSector } from './evaluateWear';
import { formatSectorName } from './wearFigures';

const ROW_HEIGHT = 28;
const BAR_THICKNESS = 18;
const TOP = 20;
const AXIS_X = 2;
const SHELL_WIDTH = 7;
const LABEL_WIDTH = 62;
const WALL_WIDTH_FRACTION = 0.46;
const MIN_POOL_HEIGHT = 84;
const BOTTOM_HEIGHT = { withPoints: 84, empty: 26 };
const BOTTOM_LABEL = { width: 42, height: 15 };
const ZONE_COLORS = { Carbon: 'coke', Uncertain: 'steel', Skull: 'wood', Worn: 'hotMetal' } as const;

/** Maps a span of depths in metres to the rectangle that shows it. */
type BarLayout = (startM: number, endM: number) => { x: number; y: number; width: number; height: number };

/** Returns one point's lining from its cold face inward. Without its history none of it is drawn as certain. */
function buildBar({ model, condition, statusLabel }: WearPointEvaluation, layOut: BarLayout): Shape[] {
  const { remaining, skullM, isHistoryComplete } = condition;
  const wornFaceM = remaining?.wornFaceM ?? 0;
  const carbonM = remaining && isHistoryComplete ? remaining.carbonMm / MM_PER_M : 0;
  const skullFaceM = Math.min(model.builtLiningM, wornFaceM + (skullM ?? 0));
  const spans = [
    [0, carbonM, ZONE_COLORS.Carbon],
    [carbonM, wornFaceM, ZONE_COLORS.Uncertain],
    [wornFaceM, skullFaceM, ZONE_COLORS.Skull],
    [skullFaceM, model.builtLiningM, ZONE_COLORS.Worn],
  ] as const;
  const sensorShapes = [model.coldDepthM ?? [], model.hotDepthM].flat().map((depthM): Shape => {
    const { x, y, width, height } = layOut(depthM, depthM);
    return {
      kind: 'circle',
      x: x + width / 2,
      y: y + height / 2,
      radius: 2.8,
      fill: isAlarm(statusLabel) ? 'hotMetalBright' : 'onDarkMaterial',
      stroke: 'coke',
      strokeWidth: 0.8,
    };
  });
  return [
    ...(remaining ? spans : []).flatMap(([startM, endM, fill]): Shape[] =>
      endM > startM ? [{ kind: 'rect', ...layOut(startM, endM), fill }] : [],
    ),
    {
      kind: 'rect',
      ...layOut(0, model.builtLiningM),
      stroke: 'inputBorder',
      strokeWidth: 0.75,
      isDashed: !remaining,
    },
    ...sensorShapes,
  ];
}

function buildLabel(
  { condition, statusLabel }: WearPointEvaluation,
  x: number,
  y: number,
  anchor: 'start' | 'middle',
): Shape {
  const { remaining, isHistoryComplete } = condition;
  const text =
    formatValue(remaining?.carbonMm ?? null, 0, 'mm') + (remaining && !isHistoryComplete ? '?' : '');
  const isMarked = isAlarm(statusLabel);
  return {
    kind: 'text',
    x,
    y,
    text,
    anchor,
    fontSize: 13,
    isBold: isMarked,
    color: isMarked ? TONE_COLORS[statusLabel.tone].foreground : 'text',
  };
}

function buildZoneLegend(top: number, width: number): { shapes: Shape[]; height: number } {
  return buildLegend(
    getKeys(ZONE_COLORS).map((label) => ({ label, color: ZONE_COLORS[label] })),
    top,
    width,
  );
}

/**
 * Lays out half of the hearth at `sector`, with its axis at the left. Each point is a bar of its own, in order
 * and not to scale, because nothing is known about the lining between two points.
 */
export function buildHearthSection(sector: WearSector, width: number): Drawing {
  const [wallPoints, bottomPoints] = HEARTH_PARTS.map((part) =>
    sector.points.filter(({ point }) => point.part === part),
  );
  const abovePoints = wallPoints.filter(({ point }) => (point.inputs.levelM ?? 0) > 0);
  // Null is the row of the taphole's level.
  const rows = [...abovePoints, null, ...wallPoints.slice(abovePoints.length)];
  const shellX = width - LABEL_WIDTH - SHELL_WIDTH;
  const wallWidth = WALL_WIDTH_FRACTION * shellX;
  const poolWidth = shellX - wallWidth - AXIS_X;
  const poolHeight = Math.max(MIN_POOL_HEIGHT, rows.length * ROW_HEIGHT + 8);
  const bottomHeight = BOTTOM_HEIGHT[bottomPoints.length > 0 ? 'withPoints' : 'empty'];
  const baseY = TOP + poolHeight + bottomHeight;
  const labelX = shellX + SHELL_WIDTH + 7;
  const getScale = (points: readonly WearPointEvaluation[], length: number): number =>
    length / Math.max(...points.map(({ model }) => model.builtLiningM));

  const wallShapes = rows.flatMap((evaluation, index): Shape[] => {
    const y = TOP + ((index + 0.5) * poolHeight) / rows.length;
    if (!evaluation) {
      const line = {
        kind: 'line',
        x1: shellX - wallWidth,
        y1: y,
        x2: shellX + SHELL_WIDTH + 2,
        y2: y,
      } as const;
      return [
        sector.tapholeNo
          ? { ...line, stroke: 'hotMetal', strokeWidth: 5 }
          : { ...line, stroke: 'inputBorder', isDashed: true },
        { kind: 'text', x: labelX, y: y + 4, text: 'Taphole' },
      ];
    }
    const scale = getScale(wallPoints, wallWidth);
    const layOut: BarLayout = (startM, endM) => ({
      x: shellX - endM * scale,
      y: y - BAR_THICKNESS / 2,
      width: (endM - startM) * scale,
      height: BAR_THICKNESS,
    });
    return [...buildBar(evaluation, layOut), buildLabel(evaluation, labelX, y + 5, 'start')];
  });

  const step = Math.min(BOTTOM_LABEL.width + 10, (poolWidth - 8) / bottomPoints.length);
  const labelRowCount = bottomPoints.length > 0 ? Math.ceil(BOTTOM_LABEL.width / step) : 0;
  const bottomShapes = bottomPoints.flatMap((evaluation, index) => {
    const x = AXIS_X + 8 + (index + 0.5) * step;
    const [scale, thickness] = [getScale(bottomPoints, bottomHeight), Math.min(BAR_THICKNESS, step - 2)];
    const layOut: BarLayout = (startM, endM) => ({
      x: x - thickness / 2,
      y: baseY - endM * scale,
      width: thickness,
      height: (endM - startM) * scale,
    });
    const labelY = baseY + SHELL_WIDTH + (1 + (index % labelRowCount)) * BOTTOM_LABEL.height;
    return [
      ...buildBar(evaluation, layOut),
      buildLabel(evaluation, Math.max(x, BOTTOM_LABEL.width / 2), labelY, 'middle'),
    ];
  });

  const legendTop = baseY + SHELL_WIDTH + labelRowCount * BOTTOM_LABEL.height + 10;
  const legend = buildZoneLegend(legendTop, width);
  const carbons = sector.points.map(
    ({ point, condition: { remaining } }) =>
      `${point.name} ${remaining ? formatQuantity(remaining.carbonMm, 0, 'mm') : 'not read'}`,
  );
  return {
    width,
    height: legendTop + legend.height,
    description: `Section of the hearth at ${formatSectorName(sector)}. Carbon at each sensor: ${carbons.join('; ')}.`,
    shapes: [
      { kind: 'rect', x: AXIS_X, y: TOP, width: shellX - AXIS_X, height: baseY - TOP, fill: 'surfaceMuted' },
      { kind: 'rect', x: AXIS_X, y: TOP, width: poolWidth, height: poolHeight, fill: 'hotMetalGradient' },
      {
        kind: 'path',
        d: `M${shellX},${TOP}h${SHELL_WIDTH}V${baseY + SHELL_WIDTH}H${AXIS_X}V${baseY}H${shellX}Z`,
        fill: 'shell',
      },
      {
        kind: 'line',
        x1: AXIS_X,
        y1: TOP - 14,
        x2: AXIS_X,
        y2: baseY + SHELL_WIDTH + 4,
        stroke: 'inputBorder',
        isDashed: true,
      },
      { kind: 'text', x: AXIS_X + 8, y: TOP - 7, text: `Sector ${formatSectorName(sector)}` },
      { kind: 'text', x: labelX, y: TOP - 7, text: formatHeading('Left', 'mm') },
      ...wallShapes,
      ...bottomShapes,
      ...legend.shapes,
    ],
  };
}
