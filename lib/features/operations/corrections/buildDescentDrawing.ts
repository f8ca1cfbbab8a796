import { buildPolylinePath, truncateText, type Drawing, type Shape } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { interpolateLinear } from '@/lib/core/interpolation';
import { formatDuration } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { formatCount } from '@/lib/display/formatNumber';
import {
  calculateInnerHeight,
  calculateVolumeBelow,
  solveElevation,
} from '@/lib/engine/furnace/setup/furnaceGeometry';
import { buildFurnaceOutline, WALL_THICKNESS } from '@/lib/features/furnace/setup/furnaceOutline';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { CorrectionContext } from './correctionContext';
import type { CorrectionTrack } from './correctionLog';
import { formatCorrectionLabel } from './describeCorrection';

const HEIGHT = 216;
const LAYER_COUNT = 16;
const MIN_BAND_FRACTION = 0.035;
const LABEL_HEIGHT = 36;
const FIRST_LABEL_Y = 18;
/** The labels that fit above that of the tuyeres. */
const MAX_BAND_COUNT = 4;
/** The width from which the labels have room for their long form. */
const WIDE_WIDTH = 310;

interface ShaftLabel {
  title: string;
  note: string;
  elevationM: number;
}

function describeBand(track: CorrectionTrack, nowMs: number, isWide: boolean): string {
  const { startMs, arrivalMs, clearMs } = track;
  if (nowMs < startMs && !isWide) return `Starts ${formatTime(startMs)}`;
  if (nowMs < arrivalMs) return `${isWide ? 'At the tuyeres' : 'Arrives'} from ${formatTime(arrivalMs)}`;
  return clearMs === null ? 'At the tuyeres now' : `Burning until ${formatTime(clearMs)}`;
}

/** Draws the shaft with the corrections of `tracks` where they are at `nowMs`, and `proposed` dashed at the stockline. */
export function buildDescentDrawing(
  {
    furnaceBurden,
    tracks,
    transit,
    nowMs,
  }: Pick<CorrectionContext, 'furnaceBurden' | 'tracks' | 'transit' | 'nowMs'>,
  proposed: CorrectionTrack | null,
  width: number,
): Drawing {
  const profile = resolveFurnaceProfile(furnaceBurden.furnace);
  const isWide = width >= WIDE_WIDTH;
  const centerX = isWide ? 64 : 50;
  const labelX = 2 * centerX + (isWide ? 14 : 10);
  const outline = buildFurnaceOutline(profile, { centerX, maxWidth: 2 * (centerX - 14), height: HEIGHT });
  const tuyereM3 = calculateVolumeBelow(profile, profile.tapholeToTuyereM);
  const topM3 = calculateVolumeBelow(profile, calculateInnerHeight(profile));
  const getElevation = (fraction: number): number =>
    solveElevation(profile, interpolateLinear(topM3, tuyereM3, fraction));

  const layerShapes = Array.from({ length: LAYER_COUNT }, (_, index): Shape => {
    const elevationM = interpolateLinear(
      getElevation(0),
      getElevation(1),
      (index + 0.5) / (LAYER_COUNT + 0.5),
    );
    const [y, radius] = [outline.getY(elevationM), outline.getRadius(elevationM) - 3];
    const points = [
      { x: centerX - radius, y },
      { x: centerX, y: y + 5 },
      { x: centerX + radius, y },
    ];
    return {
      kind: 'path',
      d: buildPolylinePath(points),
      stroke: index % 2 === 0 ? 'steel' : 'ore',
      strokeWidth: 4,
      opacity: 0.5,
    };
  });

  const descending = tracks.filter(({ isDescending }) => isDescending);
  const bands = [...descending, ...(proposed?.isDescending ? [proposed] : [])]
    .slice(-MAX_BAND_COUNT)
    .map((track) => {
      const frontFraction = Math.max(MIN_BAND_FRACTION, track.frontFraction);
      // A lasting change fills the shaft above its first charge, so only that charge is drawn.
      const tailFraction = Math.min(
        frontFraction - MIN_BAND_FRACTION,
        track.correction.isLasting ? 1 : track.tailFraction,
      );
      return { track, bottomM: getElevation(frontFraction), topM: getElevation(tailFraction) };
    });
  const bandShapes = bands.map(({ track, bottomM, topM }): Shape => {
    const d = outline.buildBandPath(bottomM, topM);
    return track === proposed || nowMs < track.startMs
      ? { kind: 'path', d, fill: 'primarySurface', stroke: 'primary', strokeWidth: 1.5, isDashed: true }
      : { kind: 'path', d, fill: 'primary', stroke: 'surface', opacity: 0.85 };
  });

  const transitText = formatDuration(transit.transitH * MS_PER_HOUR);
  const labels: ShaftLabel[] = [
    ...bands
      .map(({ track, bottomM, topM }) => ({
        title: track === proposed ? 'This correction' : formatCorrectionLabel(track.correction),
        note: describeBand(track, nowMs, isWide),
        elevationM: (bottomM + topM) / 2,
      }))
      .reverse()
      .sort((first, second) => second.elevationM - first.elevationM),
    {
      title: `Tuyeres, ${transitText}`,
      note: `${formatCount(Math.round(transit.chargeCount), 'charge')} down`,
      elevationM: profile.tapholeToTuyereM,
    },
  ];
  let previousY = FIRST_LABEL_Y - LABEL_HEIGHT;
  const labelShapes = labels.flatMap(({ title, note, elevationM }, index): Shape[] => {
    const pointY = outline.getY(elevationM);
    const lowestY = HEIGHT - 24 - (labels.length - 1 - index) * LABEL_HEIGHT;
    const y = clampValue(pointY, previousY + LABEL_HEIGHT, lowestY);
    previousY = y;
    const x1 = centerX + outline.getRadius(elevationM) + WALL_THICKNESS + 8;
    return [
      { kind: 'line', x1, y1: pointY, x2: labelX - 5, y2: y, stroke: 'inputBorder' },
      {
        kind: 'text',
        x: labelX,
        y: y + 1,
        text: truncateText(title, width - labelX),
        color: 'text',
        isBold: true,
      },
      { kind: 'text', x: labelX, y: y + 16, text: note },
    ];
  });

  return {
    width,
    height: HEIGHT,
    description: `The shaft. ${labels.map(({ title, note }) => `${title}: ${note}.`).join(' ')}`,
    shapes: [
      ...outline.bodyShapes,
      {
        kind: 'path',
        d: outline.buildBandPath(-profile.sumpDepthM, profile.tapholeToTuyereM / 3),
        fill: 'hotMetalGradient',
      },
      ...layerShapes,
      ...bandShapes,
      ...outline.tuyereShapes,
      ...labelShapes,
    ],
  };
}
